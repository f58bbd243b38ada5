term: APL
variants:
  - aide personnalisée au logement
explanations:
  fr: Une aide qui paie une partie de votre loyer. Son montant dépend de vos revenus, de votre famille et de votre loyer.
  en: A benefit that pays part of your rent. The amount depends on your income, your family and your rent.
  uk: Допомога, що покриває частину орендної плати. Сума залежить від доходів, складу сім’ї та вартості оренди.
  ar: مساعدة تدفع جزءًا من إيجارك. يتوقف مبلغها على دخلك وأسرتك وإيجارك.
  ps: هغه مرسته چې ستاسو د کور د کرایې یوه برخه ورکوي. اندازه یې ستاسو په عاید، کورنۍ او کرایې پورې اړه لري.
  fa: کمکی که بخشی از کرایهٔ خانهٔ شما را می‌پردازد. مبلغ آن به عاید، خانواده و کرایهٔ شما بستگی دارد.
  ti: ክፋል ናይ ክራይ ገዛኹም ዝኸፍል ሓገዝ። መጠኑ ኣብ ኣታዊኹም፣ ስድራቤትኩምን ክራይኩምን ይምርኮስ።
  ru: Пособие, которое покрывает часть арендной платы. Сумма зависит от доходов, состава семьи и стоимости аренды.

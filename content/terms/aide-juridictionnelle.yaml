term: aide juridictionnelle
variants: []
explanations:
  fr: Si vous avez peu d’argent, l’État paie votre avocat et vos frais de justice, en entier ou en partie.
  en: If you have little money, the State pays all or part of your lawyer’s fees and court costs.
  uk: Якщо у вас мало грошей, держава повністю або частково оплачує адвоката й судові витрати.
  ar: إذا كان مالك قليلًا، تدفع الدولة أتعاب محاميك ومصاريف القضاء، كلها أو بعضها.
  ps: که لږې پیسې لرئ، دولت ستاسو د وکیل او محکمې ټول لګښت یا یوه برخه یې ورکوي.
  fa: اگر پول کم دارید، دولت تمام یا بخشی از مصارف وکیل و محکمهٔ شما را می‌پردازد.
  ti: ውሑድ ገንዘብ እንተለኩም፣ መንግስቲ ወጻኢታት ጠበቓኹምን ቤት ፍርድን ብምሉእ ወይ ብኸፊል ይኸፍል።
  ru: Если у вас мало денег, государство полностью или частично оплачивает адвоката и судебные расходы.

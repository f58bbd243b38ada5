term: ADA
variants:
  - allocation pour demandeur d’asile
explanations:
  fr: Une aide en argent versée chaque mois, sous conditions, aux demandeurs d’asile et aux personnes sous protection temporaire.
  en: Money paid each month, under conditions, to asylum seekers and to people with temporary protection.
  uk: Щомісячна грошова допомога, яку за певних умов отримують шукачі притулку та люди з тимчасовим захистом.
  ar: مساعدة مالية شهرية تُدفع بشروط لطالبي اللجوء وللمستفيدين من الحماية المؤقتة.
  ps: میاشتنۍ نغدي مرسته چې په ځینو شرطونو پناه غوښتونکو او د لنډمهاله حمایت لرونکو ته ورکول کېږي.
  fa: کمک پولی ماهانه که با شرایطی به پناهجویان و دارندگان حمایت موقت پرداخت می‌شود.
  ti: ንሓተትቲ ዑቕባን ግዝያዊ ዑቕባ ንዘለዎምን፣ ብቅድመ ኩነት ወርሒ ወርሒ ዝኽፈል ገንዘባዊ ሓገዝ።
  ru: Ежемесячное пособие, которое при определённых условиях получают просители убежища и люди с временной защитой.

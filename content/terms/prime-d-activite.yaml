term: prime d’activité
variants: []
explanations:
  fr: Une aide versée chaque mois, sous conditions, aux personnes qui travaillent et gagnent peu.
  en: A benefit paid each month, under conditions, to people who work and earn little.
  uk: Щомісячна доплата, яку за певних умов отримують ті, хто працює й мало заробляє.
  ar: مساعدة شهرية تُدفع بشروط لمن يعمل ويكسب قليلًا.
  ps: میاشتنۍ مرسته چې په ځینو شرطونو هغو کسانو ته ورکول کېږي چې کار کوي او لږ عاید لري.
  fa: کمک ماهانه‌ای که با شرایطی به کسانی که کار می‌کنند و عاید کم دارند پرداخت می‌شود.
  ti: እናሰርሑ ውሑድ ንዝረኽቡ ሰባት፣ ብቅድመ ኩነት ወርሒ ወርሒ ዝኽፈል ሓገዝ።
  ru: Ежемесячная доплата, которую при определённых условиях получают те, кто работает и мало зарабатывает.

term: ANEF
variants:
  - Administration numérique des étrangers en France
explanations:
  fr: Le site internet de l’État pour les étrangers. Vous y demandez un titre de séjour ou un titre de voyage.
  en: The State’s website for foreigners. You use it to apply for a residence permit or a travel document.
  uk: Державний сайт для іноземців. На ньому подають заяву на посвідку на проживання або проїзний документ.
  ar: موقع الدولة الإلكتروني للأجانب. تطلب فيه تصريح الإقامة أو وثيقة السفر.
  ps: د بهرنیانو لپاره د دولت وېبپاڼه. هلته د اقامت د جواز یا د سفر د سند غوښتنه کوئ.
  fa: سایت دولت برای خارجی‌ها. در آن جواز اقامت یا سند سفر درخواست می‌کنید.
  ti: ንወጻእተኛታት ዘገልግል መርበብ ሓበሬታ መንግስቲ። ኣብኡ መንበሪ ፍቓድ ወይ ናይ መገሻ ሰነድ ትሓቱ።
  ru: Государственный сайт для иностранцев. На нём подают заявление на вид на жительство или проездной документ.

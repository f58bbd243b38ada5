term: France services
variants:
  - maison de services au public
explanations:
  fr: Un guichet où des conseillers vous aident pour vos démarches de tous les jours, y compris sur internet.
  en: A desk where advisers help you with everyday paperwork, including online.
  uk: Пункт, де консультанти допомагають із повсякденними адміністративними справами, зокрема через інтернет.
  ar: مكتب يساعدك فيه مستشارون في معاملاتك اليومية، ومنها المعاملات عبر الإنترنت.
  ps: هغه دفتر چې مشاوران یې په ورځنیو اداري کارونو کې، د انټرنېټي کارونو په ګډون، درسره مرسته کوي.
  fa: دفتری که مشاوران آن در کارهای اداری روزمره، به شمول کارهای انترنتی، به شما کمک می‌کنند.
  ti: ኣማኸርቲ ኣብ መዓልታዊ ምምሕዳራዊ ጉዳያትኩም፣ ናይ ኢንተርነት ሓዊሱ፣ ዝሕግዙሉ ቤት ጽሕፈት።
  ru: Пункт, где консультанты помогают с повседневными административными делами, в том числе через интернет.

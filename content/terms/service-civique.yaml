term: service civique
variants: []
explanations:
  fr: Une mission volontaire et utile aux autres, surtout pour les jeunes. Vous recevez une indemnité chaque mois, pas un salaire.
  en: Voluntary work that helps others, mainly for young people. You receive a monthly allowance, not a wage.
  uk: Добровільна суспільно корисна робота, переважно для молоді. Ви отримуєте щомісячну виплату, а не зарплату.
  ar: مهمة تطوعية تنفع الآخرين، وهي للشباب خصوصًا. تتلقى فيها منحة شهرية لا راتبًا.
  ps: د نورو لپاره ګټور رضاکارانه خدمت، زیاتره د ځوانانو لپاره. هره میاشت مالي مرسته اخلئ، نه معاش.
  fa: خدمت داوطلبانه و مفید برای دیگران، بیشتر برای جوانان. هر ماه کمک‌هزینه می‌گیرید، نه معاش.
  ti: ንኻልኦት ዝጠቅም ወለንታዊ ዕዮ፣ ብፍላይ ንመንእሰያት። ወርሓዊ ኣበል እምበር ደሞዝ ኣይኮንኩምን ትቕበሉ።
  ru: Добровольная общественно полезная работа, в основном для молодёжи. Вы получаете ежемесячную выплату, а не зарплату.

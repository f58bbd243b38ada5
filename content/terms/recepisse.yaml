term: récépissé
variants:
  - récépissés
explanations:
  fr: Un reçu officiel. Celui de la préfecture est un document provisoire, en attendant votre carte de séjour.
  en: An official receipt. The one from the préfecture is a temporary document while you wait for your residence card.
  uk: Офіційна довідка про прийняття заяви. У префектурі це тимчасовий документ на час очікування посвідки на проживання.
  ar: إيصال رسمي. والإيصال الذي تعطيه المحافظة وثيقة مؤقتة في انتظار بطاقة إقامتك.
  ps: رسمي رسید. هغه رسید چې د ولایت اداره یې ورکوي، ستاسو د اقامت کارت تر راتلو پورې لنډمهاله سند دی.
  fa: رسید رسمی. رسیدی که ادارهٔ ولایت می‌دهد، سند موقت تا آمدن کارت اقامت شما است.
  ti: ወግዓዊ ቅብሊት። እቲ ካብ ናይ ኣውራጃ ቤት ጽሕፈት መንግስቲ ዝወሃብ፣ መንበሪ ካርድኹም ክሳብ ዝመጽእ ዘገልግል ግዝያዊ ሰነድ እዩ።
  ru: Официальная справка о приёме заявления. В префектуре это временный документ на время ожидания вида на жительство.

term: titre de séjour
variants:
  - titres de séjour
  - carte de séjour
  - cartes de séjour
explanations:
  fr: Le document qui prouve qu’un étranger a le droit de vivre en France.
  en: The document that proves a foreigner has the right to live in France.
  uk: Посвідка на проживання — документ, який підтверджує право іноземця жити у Франції.
  ar: الوثيقة التي تثبت حق الأجنبي في الإقامة في فرنسا.
  ps: د اقامت جواز، هغه سند چې ثابتوي یو بهرنی په فرانسه کې د اوسېدو حق لري.
  fa: جواز اقامت، سندی که ثابت می‌کند یک خارجی حق زندگی در فرانسه را دارد.
  ti: ሓደ ወጻእተኛ ኣብ ፈረንሳ ናይ ምንባር መሰል ከም ዘለዎ ዘረጋግጽ ሰነድ።
  ru: Вид на жительство — документ, который подтверждает право иностранца жить во Франции.

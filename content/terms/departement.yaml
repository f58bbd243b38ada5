term: département
variants:
  - départements
explanations:
  fr: Une partie du territoire français, qui regroupe des communes. Le département a ses propres services sociaux.
  en: An area of France that groups towns and villages. The département has its own social services.
  uk: Частина території Франції, що об’єднує громади. Департамент має власні соціальні служби.
  ar: المقاطعة جزء من الأراضي الفرنسية يضم عدة بلديات. ولها خدماتها الاجتماعية الخاصة.
  ps: د فرانسې یوه سیمه، لکه ولایت، چې ښارونه او کلي پکې شامل دي. خپل ټولنیز خدمتونه لري.
  fa: بخشی از خاک فرانسه، مانند ولایت، که شهرها و قریه‌ها را در بر می‌گیرد. خدمات اجتماعی خود را دارد.
  ti: ከተማታትን ዓድታትን ዝሓቁፍ ኣውራጃ ፈረንሳ። ናይ ገዛእ ርእሱ ማሕበራዊ ኣገልግሎታት ኣለዎ።
  ru: Часть территории Франции, объединяющая коммуны. У департамента есть свои социальные службы.

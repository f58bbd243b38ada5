term: carte de séjour pluriannuelle
variants:
  - cartes de séjour pluriannuelles
  - carte pluriannuelle
explanations:
  fr: Un titre de séjour de plusieurs années. Avec la protection subsidiaire, il dure 4 ans au maximum.
  en: A residence permit for several years. With subsidiary protection, it lasts up to 4 years.
  uk: Посвідка на проживання на кілька років. За додаткового захисту діє щонайбільше 4 роки.
  ar: بطاقة إقامة لعدة سنوات. مع الحماية الفرعية، مدتها 4 سنوات كحد أقصى.
  ps: د اقامت څو کلن کارت. له فرعي حمایت سره زیات نه زیات 4 کاله اعتبار لري.
  fa: کارت اقامت چندساله. با حمایت فرعی، حداکثر 4 سال اعتبار دارد.
  ti: ናይ ብዙሕ ዓመታት መንበሪ ፍቓድ። ምስ ንኡስ ዑቕባ፣ እንተበዝሐ 4 ዓመት የገልግል።
  ru: Вид на жительство на несколько лет. При дополнительной защите действует максимум 4 года.

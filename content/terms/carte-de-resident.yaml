term: carte de résident
variants:
  - cartes de résident
explanations:
  fr: Un titre de séjour de 10 ans. Il permet de vivre et de travailler en France.
  en: A 10-year residence permit. It lets you live and work in France.
  uk: Посвідка на проживання на 10 років. Дає право жити й працювати у Франції.
  ar: بطاقة إقامة لمدة 10 سنوات. تسمح بالعيش والعمل في فرنسا.
  ps: د 10 کلونو د اقامت کارت. په دې کارت په فرانسه کې ژوند او کار کولای شئ.
  fa: کارت اقامت 10 ساله. با آن می‌توانید در فرانسه زندگی و کار کنید.
  ti: ናይ 10 ዓመት መንበሪ ፍቓድ። ኣብ ፈረንሳ ክትነብሩን ክትሰርሑን የፍቅድ።
  ru: Вид на жительство на 10 лет. Даёт право жить и работать во Франции.

term: CECRL
variants:
  - A1
  - A2
  - B1
  - B2
  - Cadre européen commun de référence pour les langues
explanations:
  fr: 'L’échelle européenne des niveaux de langue. Du plus simple au plus avancé : A1, A2, B1, B2, C1, C2.'
  en: 'The European scale of language levels. From lowest to highest: A1, A2, B1, B2, C1, C2.'
  uk: 'Європейська шкала рівнів мови. Від найнижчого до найвищого: A1, A2, B1, B2, C1, C2.'
  ar: 'السلّم الأوروبي لمستويات اللغة. من الأدنى إلى الأعلى: A1 ثم A2 ثم B1 ثم B2 ثم C1 ثم C2.'
  ps: 'د ژبې د کچو اروپايي درجه بندي. له ټیټې تر لوړې: A1 بیا A2 بیا B1 بیا B2 بیا C1 بیا C2.'
  fa: 'درجه‌بندی اروپایی سطح زبان. از پایین به بالا: A1 بعد A2 بعد B1 بعد B2 بعد C1 بعد C2.'
  ti: ኤውሮጳዊ መለክዒ ደረጃታት ቋንቋ። ካብ ዝተሓተ ናብ ዝለዓለ፦ A1፣ A2፣ B1፣ B2፣ C1፣ C2።
  ru: 'Европейская шкала уровней языка. От низшего к высшему: A1, A2, B1, B2, C1, C2.'

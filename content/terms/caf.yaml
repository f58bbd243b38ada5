term: CAF
variants:
  - caisse d’allocations familiales
explanations:
  fr: L’organisme qui verse les aides pour la famille et le logement, le RSA et la prime d’activité.
  en: The office that pays family and housing benefits, the RSA (minimum income benefit) and the prime d’activité (top-up for low earnings).
  uk: Каса, що виплачує допомогу на сім’ю та житло, RSA (мінімальний дохід) і доплату до заробітку.
  ar: الصندوق الذي يدفع إعانات الأسرة والسكن، وإعانة RSA (الحد الأدنى للدخل)، وتكملة الأجر.
  ps: هغه اداره چې د کورنۍ او کور مرستې، RSA (د لږ تر لږه عاید مرسته) او د معاش بشپړونکې مرسته ورکوي.
  fa: اداره‌ای که کمک‌های خانواده و مسکن، RSA (کمک حداقل عاید) و کمک تکمیل معاش را می‌پردازد.
  ti: ናይ ስድራቤትን ናይ ገዛን ሓገዛት፣ RSA (ዝተሓተ ኣታዊ) ከምኡውን መመላእታ ደሞዝ ዝኸፍል ትካል።
  ru: Касса, которая выплачивает семейные и жилищные пособия, RSA (минимальный доход) и доплату к заработку.

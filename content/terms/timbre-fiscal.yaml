term: timbre fiscal
variants:
  - timbres fiscaux
explanations:
  fr: Un moyen de payer une taxe à l’État, par exemple pour un titre de séjour. Ce n’est pas un timbre pour le courrier.
  en: A way to pay a fee to the State, for example for a residence permit. It is not a postage stamp.
  uk: Марка для сплати державного збору, наприклад за посвідку на проживання. Це не поштова марка.
  ar: طابع لدفع رسم للدولة، مثلًا من أجل تصريح الإقامة. وهو ليس طابعًا بريديًا.
  ps: دولت ته د محصول ورکولو ټکټ، لکه د اقامت د جواز لپاره. دا پوستي ټکټ نه دی.
  fa: تکت مالیاتی برای پرداخت محصول به دولت، مثلاً برای جواز اقامت. این تکت پستی نیست.
  ti: ንመንግስቲ ክፍሊት ዝኽፈለሉ ቴምብር፣ ንኣብነት ንመንበሪ ፍቓድ። ናይ ፖስታ ቴምብር ኣይኮነን።
  ru: Марка для уплаты госпошлины, например за вид на жительство. Это не почтовая марка.

term: titre de voyage
variants:
  - titres de voyage
  - document de voyage
  - titre d’identité et de voyage
explanations:
  fr: Le document qui permet à une personne protégée de voyager hors de France. Les pays interdits sont écrits dessus.
  en: The document that lets a protected person travel outside France. The countries you must not visit are written on it.
  uk: Документ, з яким особа під захистом може виїжджати з Франції. У ньому зазначено заборонені країни.
  ar: وثيقة تسمح للحاصل على الحماية بالسفر خارج فرنسا. البلدان الممنوعة مكتوبة فيها.
  ps: هغه سند چې تر حمایت لاندې کس ته له فرانسې بهر د سفر اجازه ورکوي. منع شوي هېوادونه پکې لیکل شوي وي.
  fa: سندی که به شخص تحت حمایت اجازهٔ سفر به خارج از فرانسه را می‌دهد. کشورهای ممنوع در آن نوشته شده است.
  ti: ዑቕባ ዘለዎ ሰብ ካብ ፈረንሳ ወጻኢ ክገይሽ ዘፍቅድ ሰነድ። እተን ክልኩላት ሃገራት ኣብኡ ተጻሒፈን ኣለዋ።
  ru: Документ, с которым человек под защитой может выезжать из Франции. В нём указаны запрещённые страны.

term: autorisation provisoire de séjour
variants:
  - autorisations provisoires de séjour
  - APS
explanations:
  fr: Un document qui permet de rester en France pour un temps limité. Les personnes sous protection temporaire le reçoivent.
  en: A document that lets you stay in France for a limited time. People with temporary protection receive it.
  uk: Документ, що дозволяє перебувати у Франції обмежений час. Його отримують люди з тимчасовим захистом.
  ar: وثيقة تسمح بالبقاء في فرنسا لمدة محدودة. يحصل عليها المستفيدون من الحماية المؤقتة.
  ps: هغه سند چې د محدودې مودې لپاره په فرانسه کې د پاتې کېدو اجازه ورکوي. د لنډمهاله حمایت لرونکي یې ترلاسه کوي.
  fa: سندی که اجازه می‌دهد برای مدت محدود در فرانسه بمانید. دارندگان حمایت موقت آن را دریافت می‌کنند.
  ti: ንውሱን ግዜ ኣብ ፈረንሳ ክትጸንሑ ዘፍቅድ ሰነድ። ግዝያዊ ዑቕባ ዘለዎም ሰባት ይወሃቦም።
  ru: Документ, который разрешает находиться во Франции ограниченное время. Его получают люди с временной защитой.

term: attestation de dépôt sécurisée
variants: []
explanations:
  fr: Pendant l’échange de votre permis étranger, ce document vous permet de conduire en France. Il est valable 4 mois, et seulement tant que votre permis étranger est reconnu.
  en: While your foreign licence is being exchanged, this document lets you drive in France. It is valid for 4 months, and only while your foreign licence is recognised.
  uk: Під час обміну іноземного посвідчення водія цей документ дозволяє керувати авто у Франції. Він дійсний 4 місяці й лише доти, доки визнається ваше іноземне посвідчення.
  ar: أثناء استبدال رخصتك الأجنبية، تسمح لك هذه الوثيقة بالقيادة في فرنسا. وهي صالحة 4 أشهر، بشرط أن تبقى رخصتك الأجنبية معترفًا بها.
  ps: ستاسو د بهرني لایسنس د بدلولو پر مهال، په دې سند په فرانسه کې موټر چلولای شئ. اعتبار یې 4 میاشتې دی، او یوازې تر هغه چې ستاسو بهرنی لایسنس په رسمیت پېژندل کېږي.
  fa: در جریان تبدیل لایسنس رانندگی خارجی‌تان، با این سند می‌توانید در فرانسه رانندگی کنید. اعتبار آن 4 ماه است، و تنها تا وقتی که لایسنس خارجی شما به رسمیت شناخته شود.
  ti: ናይ ወጻኢ መዘወሪ ፍቓድኩም ኣብ ዝቕየረሉ ግዜ፣ እዚ ሰነድ ኣብ ፈረንሳ ክትዝውሩ የፍቅደልኩም። ን4 ወርሒ የገልግል፣ ናይ ወጻኢ መዘወሪ ፍቓድኩም ተቐባልነት ክሳብ ዘለዎ ጥራይ።
  ru: Во время обмена иностранных прав этот документ разрешает водить во Франции. Он действует 4 месяца и только пока признаются ваши иностранные права.

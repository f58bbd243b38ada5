term: attestation de dépôt sécurisée
variants: []
explanations:
  fr: Pendant l’échange de votre permis étranger, ce document vous permet de conduire en France. Il est valable 4 mois.
  en: While your foreign licence is being exchanged, this document lets you drive in France. It is valid for 4 months.
  uk: Під час обміну іноземного посвідчення водія цей документ дозволяє керувати авто у Франції. Він дійсний 4 місяці.
  ar: أثناء استبدال رخصتك الأجنبية، تسمح لك هذه الوثيقة بالقيادة في فرنسا. وهي صالحة 4 أشهر.
  ps: ستاسو د بهرني جواز د بدلولو پر مهال، په دې سند په فرانسه کې موټر چلولی شئ. اعتبار یې 4 میاشتې دی.
  fa: در جریان تبدیل جواز رانندگی خارجی‌تان، با این سند می‌توانید در فرانسه رانندگی کنید. اعتبار آن 4 ماه است.
  ti: ናይ ወጻኢ መዘወሪ ፍቓድኩም ኣብ ዝቕየረሉ ግዜ፣ እዚ ሰነድ ኣብ ፈረንሳ ክትዝውሩ የፍቅደልኩም። ን4 ወርሒ የገልግል።
  ru: Во время обмена иностранных прав этот документ разрешает водить во Франции. Он действует 4 месяца.

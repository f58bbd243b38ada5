term: mise en demeure
variants:
  - mises en demeure
explanations:
  fr: Une lettre officielle qui exige de payer ou de faire quelque chose. Si vous ne faites rien, vous risquez une sanction ou un procès.
  en: An official letter that requires you to pay or to do something. If you do nothing, you risk a penalty or a court case.
  uk: Офіційний лист із вимогою заплатити або щось зробити. Якщо нічого не робити, можливе покарання або суд.
  ar: رسالة رسمية تطالبك بالدفع أو بالقيام بأمر ما. إذا لم تفعل شيئًا فقد تتعرض لعقوبة أو لدعوى أمام المحكمة.
  ps: رسمي لیک چې له تاسو د پیسو ورکول یا د یو کار کول غواړي. که هېڅ ونه کړئ، ښايي له جزا یا محکمې سره مخ شئ.
  fa: نامهٔ رسمی که از شما می‌خواهد پولی بپردازید یا کاری انجام دهید. اگر هیچ کاری نکنید، ممکن است با جزا یا محکمه روبه‌رو شوید.
  ti: ክትከፍሉ ወይ ገለ ነገር ክትገብሩ ዝጠልብ ወግዓዊ ደብዳበ። ዋላ ሓንቲ እንተዘይገይርኩም፣ መቕጻዕቲ ወይ ክሲ ኣብ ቤት ፍርዲ ከጋጥመኩም ይኽእል።
  ru: Официальное письмо с требованием заплатить или что-то сделать. Если ничего не делать, возможно наказание или суд.

term: attestation de dépôt
variants:
  - confirmation de dépôt
explanations:
  fr: La preuve que votre demande est envoyée. Pour un titre de séjour, elle ne prouve pas votre droit de rester ou de travailler.
  en: Proof that your application has been sent. For a residence permit, it does not prove your right to stay or work.
  uk: Підтвердження, що заяву подано. Для посвідки на проживання воно не доводить права перебувати чи працювати.
  ar: إثبات أن طلبك قد أُرسل. في طلب الإقامة، لا تثبت هذه الوثيقة حقك في البقاء أو العمل.
  ps: د دې ثبوت چې ستاسو غوښتنه لېږل شوې ده. د اقامت په غوښتنه کې، ستاسو د پاتې کېدو یا کار حق نه ثابتوي.
  fa: ثبوت این‌که درخواست شما فرستاده شده است. در درخواست اقامت، حق ماندن یا کار کردن شما را ثابت نمی‌کند.
  ti: ማመልከቻኹም ከም ዝተላእከ ዘርኢ መረጋገጺ። ኣብ ሕቶ መንበሪ ፍቓድ፣ ናይ ምጽናሕ ወይ ናይ ምስራሕ መሰልኩም ኣየረጋግጽን።
  ru: Подтверждение, что заявление подано. Для вида на жительство оно не доказывает право находиться в стране или работать.

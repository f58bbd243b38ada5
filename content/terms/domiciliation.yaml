term: domiciliation
variants:
  - élection de domicile
  - attestation d’élection de domicile
explanations:
  fr: Une adresse officielle pour recevoir votre courrier quand vous n’avez pas de logement stable. Une attestation la prouve.
  en: An official address for your post when you have no stable home. A certificate proves it.
  uk: Офіційна адреса для листів, коли у вас немає постійного житла. Її підтверджує довідка.
  ar: عنوان رسمي تستلم فيه بريدك عندما لا يكون لديك سكن ثابت. وتُعطى شهادة تثبته.
  ps: د لیکونو د ترلاسه کولو رسمي پته، کله چې ثابت کور نه لرئ. یو تصدیق یې ثابتوي.
  fa: آدرس رسمی برای دریافت نامه‌ها، وقتی خانهٔ ثابت ندارید. یک تصدیق آن را ثابت می‌کند.
  ti: ቀዋሚ መንበሪ ኣብ ዘይብልኩም ግዜ፣ ደብዳበ እትቕበሉሉ ወግዓዊ ኣድራሻ። ብምስክር ወረቐት ይረጋገጽ።
  ru: Официальный адрес для писем, когда у вас нет постоянного жилья. Его подтверждает справка.

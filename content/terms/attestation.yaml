term: attestation
variants:
  - attestations
explanations:
  fr: 'Un document écrit qui confirme un fait : votre adresse, vos droits ou une demande, par exemple.'
  en: 'A written document that confirms a fact: your address, your rights or an application, for example.'
  uk: 'Письмова довідка, що підтверджує факт: наприклад, вашу адресу, права чи подання заяви.'
  ar: شهادة مكتوبة تؤكد أمرًا ما، مثل عنوانك أو حقوقك أو تقديمك لطلب.
  ps: 'لیکلی تصدیق چې یو څه تاییدوي: لکه ستاسو پته، حقونه یا غوښتنه.'
  fa: 'تصدیق کتبی که چیزی را تأیید می‌کند: مثلاً آدرس، حقوق یا درخواست شما را.'
  ti: ሓደ ነገር ዘረጋግጽ ናይ ምስክር ወረቐት፦ ንኣብነት ኣድራሻኹም፣ መሰላትኩም ወይ ዘቕረብኩምዎ ማመልከቻ።
  ru: 'Письменная справка, которая подтверждает факт: например, ваш адрес, права или подачу заявления.'

term: DALO
variants:
  - droit au logement opposable
explanations:
  fr: Un recours quand vous attendez un logement social et êtes sans logement ou mal logé. Une commission peut vous déclarer prioritaire.
  en: An appeal when you are waiting for social housing and are homeless or badly housed. A committee can give you priority.
  uk: Звернення для тих, хто чекає на соціальне житло й не має житла або живе в поганих умовах. Комісія може надати вам пріоритет.
  ar: تظلّم تقدّمه إذا كنت تنتظر سكنًا اجتماعيًا وأنت بلا سكن أو في سكن سيئ. ويمكن للجنة أن تمنحك الأولوية.
  ps: د هغه وخت لپاره غوښتنه چې ټولنیز کور ته انتظار باسئ او کور نه لرئ یا مو کور مناسب نه وي. یو کمېسیون درته لومړیتوب درکولای شي.
  fa: درخواستی برای وقتی که منتظر خانهٔ اجتماعی هستید و خانه ندارید یا خانه‌تان نامناسب است. یک کمیسیون می‌تواند به شما اولویت بدهد.
  ti: ማሕበራዊ ገዛ እናተጸበኹም ገዛ ዘይብልኩም ወይ ኣብ ሕማቕ ገዛ እትነብሩ ምስ እትኾኑ ዝቐርብ ጥርዓን። ሓደ ኮሚሽን ቀዳምነት ክህበኩም ይኽእል።
  ru: Обращение для тех, кто ждёт социальное жильё и не имеет жилья или живёт в плохих условиях. Комиссия может дать вам приоритет.

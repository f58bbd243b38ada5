term: convocation
variants:
  - convocations
explanations:
  fr: Une lettre ou un message qui vous demande de venir à un rendez-vous. Lisez la date, le lieu et les documents à apporter.
  en: A letter or message that asks you to come to an appointment. Read the date, the place and the documents to bring.
  uk: Лист або повідомлення з викликом на зустріч. Прочитайте дату, місце та перелік потрібних документів.
  ar: رسالة تستدعيك إلى موعد. اقرأ التاريخ والمكان والوثائق التي يجب إحضارها.
  ps: هغه لیک یا پیغام چې تاسو لیدنې ته غواړي. نېټه، ځای او اړین اسناد پکې ولولئ.
  fa: نامه یا پیامی که شما را به یک ملاقات فرا می‌خواند. تاریخ، محل و اسناد لازم را بخوانید.
  ti: ናብ ቆጸራ ክትመጹ ዝጽውዓኩም ደብዳበ ወይ መልእኽቲ። ዕለትን ቦታን እትማልእዎም ሰነዳትን ኣንብቡ።
  ru: Письмо или сообщение с вызовом на встречу. Прочитайте дату, место и список нужных документов.

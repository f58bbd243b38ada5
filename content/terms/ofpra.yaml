term: OFPRA
variants:
  - Office français de protection des réfugiés et apatrides
explanations:
  fr: L’office qui étudie les demandes d’asile. Il accorde le statut de réfugié ou la protection subsidiaire.
  en: The office that examines asylum applications. It grants refugee status or subsidiary protection.
  uk: Установа, що розглядає заяви про притулок. Надає статус біженця або додатковий захист.
  ar: المكتب الذي يدرس طلبات اللجوء. يمنح صفة اللاجئ أو الحماية الفرعية.
  ps: هغه اداره چې د پناه غوښتنې څېړي. د کډوال حیثیت یا فرعي حمایت ورکوي.
  fa: اداره‌ای که درخواست‌های پناهندگی را بررسی می‌کند. وضعیت پناهنده یا حمایت فرعی را می‌دهد.
  ti: ሕቶታት ዑቕባ ዘጽንዕ ቤት ጽሕፈት። ናይ ስደተኛ ኣፍልጦ ወይ ንኡስ ዑቕባ ይህብ።
  ru: Ведомство, которое рассматривает прошения об убежище. Даёт статус беженца или дополнительную защиту.

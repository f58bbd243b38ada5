term: protection subsidiaire
variants: []
explanations:
  fr: Une forme d’asile, différente du statut de réfugié. Elle protège une personne qui risque un danger grave dans son pays, comme la torture.
  en: A form of asylum, different from refugee status. It protects a person who faces serious danger in their country, such as torture.
  uk: Додатковий захист — вид притулку, відмінний від статусу біженця. Його надають людині, якій на батьківщині загрожує серйозна небезпека, наприклад катування.
  ar: الحماية الفرعية نوع من اللجوء يختلف عن صفة اللاجئ. تحمي من يواجه خطرًا جسيمًا في بلده، كالتعذيب.
  ps: فرعي حمایت د پناه یو ډول دی چې د کډوال له حیثیت سره توپیر لري. د هغه چا لپاره دی چې په خپل هېواد کې له جدي خطر، لکه شکنجې، سره مخ وي.
  fa: حمایت فرعی نوعی پناه است که با وضعیت پناهنده فرق دارد. برای کسی است که در کشورش با خطر جدی، مانند شکنجه، روبرو است.
  ti: ንኡስ ዑቕባ ካብ ናይ ስደተኛ ኣፍልጦ ዝፍለ ዓይነት ዑቕባ እዩ። ኣብ ሃገሩ ከም ስቅያት ዝኣመሰለ ከቢድ ሓደጋ ንዘስግኦ ሰብ ይወሃብ።
  ru: Дополнительная защита — вид убежища, отличный от статуса беженца. Её дают человеку, которому на родине грозит серьёзная опасность, например пытки.

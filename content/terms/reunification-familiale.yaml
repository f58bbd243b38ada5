term: réunification familiale
variants: []
explanations:
  fr: La démarche d’une personne protégée pour faire venir sa famille proche, formée avant sa demande d’asile. Ce n’est pas le regroupement familial.
  en: The procedure for a protected person to bring close family, formed before the asylum application. It is not the same as “regroupement familial”.
  uk: Процедура, за якою особа під захистом викликає близьку родину, створену до заяви про притулок. Це не те саме, що «regroupement familial».
  ar: إجراء يستقدم به الحاصل على الحماية أسرته القريبة التي تكوّنت قبل طلب لجوئه. وهو يختلف عن «regroupement familial».
  ps: هغه بهیر چې تر حمایت لاندې کس پرې خپله نږدې کورنۍ، چې د پناه له غوښتنې مخکې جوړه شوې، راولي. له «regroupement familial» سره توپیر لري.
  fa: روندی که شخص تحت حمایت با آن خانوادهٔ نزدیک خود را، که پیش از درخواست پناهندگی تشکیل شده، می‌آورد. با «regroupement familial» فرق دارد.
  ti: ዑቕባ ዘለዎ ሰብ፣ ቅድሚ ሕቶ ዑቕባኡ ዝመስረቶ ናይ ቀረባ ስድራቤቱ ዘምጽኣሉ መስርሕ። ካብ «regroupement familial» ይፍለ።
  ru: Процедура, по которой человек под защитой вызывает близких членов семьи, созданной до прошения об убежище. Это не то же самое, что «regroupement familial».

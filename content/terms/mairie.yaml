term: mairie
variants:
  - mairies
explanations:
  fr: L’administration de votre ville ou de votre village. Vous y allez, par exemple, pour inscrire un enfant à l’école primaire.
  en: The town hall of your town or village. You go there, for example, to enrol a child in primary school.
  uk: Адміністрація вашого міста чи села. Туди звертаються, наприклад, щоб записати дитину до початкової школи.
  ar: بلدية مدينتك أو قريتك. تذهب إليها مثلًا لتسجيل طفل في المدرسة الابتدائية.
  ps: ستاسو د ښار یا کلي ښاروالي. د بېلګې په توګه، په لومړني ښوونځي کې د ماشوم د نوم لیکنې لپاره ورځئ.
  fa: شاروالی شهر یا قریهٔ شما. مثلاً برای ثبت نام طفل در مکتب ابتدایی به آن‌جا می‌روید.
  ti: ምምሕዳር ከተማኹም ወይ ዓድኹም። ንኣብነት ቆልዓ ኣብ መባእታ ቤት ትምህርቲ ንምምዝጋብ ናብኡ ትኸዱ።
  ru: Администрация вашего города или деревни. Туда обращаются, например, чтобы записать ребёнка в начальную школу.

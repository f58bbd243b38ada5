term: complémentaire santé solidaire
variants:
  - C2S
  - CMU-C
explanations:
  fr: Une aide pour les personnes qui ont peu de revenus. Elle paie la part des soins que l’Assurance maladie ne rembourse pas.
  en: Help for people on a low income. It pays the share of health costs that public health insurance does not cover.
  uk: Допомога для людей із малими доходами. Оплачує ту частину лікування, яку не відшкодовує державне страхування.
  ar: مساعدة لذوي الدخل القليل. تدفع الجزء الذي لا يعوّضه التأمين الصحي من تكاليف العلاج.
  ps: د لږ عاید لرونکو لپاره مرسته. د درملنې د لګښت هغه برخه ورکوي چې روغتیايي بیمه یې نه ورکوي.
  fa: کمکی برای افراد کم‌عاید. آن بخش از مصارف تداوی را که بیمهٔ صحی پس نمی‌دهد می‌پردازد.
  ti: ውሑድ ኣታዊ ንዘለዎም ሰባት ዝወሃብ ሓገዝ። ነቲ መድሕን ጥዕና ዘይሽፍኖ ክፋል ወጻኢታት ሕክምና ይኸፍል።
  ru: Помощь для людей с низкими доходами. Оплачивает ту часть лечения, которую не возмещает государственная страховка.

term: médecin traitant
variants: []
explanations:
  fr: Le médecin que vous choisissez et déclarez à l’Assurance maladie. Voyez-le en premier pour être mieux remboursé.
  en: The doctor you choose and register with the health insurance. See this doctor first to be paid back more.
  uk: Лікар, якого ви обираєте й указуєте в медичному страхуванні. Звертайтеся спершу до нього, щоб отримати більше відшкодування.
  ar: الطبيب الذي تختاره وتسجّله لدى التأمين الصحي. راجعه أولًا لتحصل على تعويض أفضل.
  ps: هغه ډاکټر چې تاسو یې ټاکئ او روغتیايي بیمې ته یې ورپېژنئ. لومړی هغه ته ورشئ، څو ډېرې پیسې بېرته ترلاسه کړئ.
  fa: داکتری که انتخاب و به بیمهٔ صحی معرفی می‌کنید. اول نزد او بروید تا پول بیشتری پس بگیرید.
  ti: ንስኹም መሪጽኩም ኣብ መድሕን ጥዕና እተመዝግብዎ ሓኪም። ዝበዝሐ ገንዘብ ንኽምለሰልኩም፣ መጀመርታ ናብኡ ኪዱ።
  ru: Врач, которого вы выбираете и указываете в медицинской страховке. Обращайтесь сначала к нему, чтобы возмещение было больше.

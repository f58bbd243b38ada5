term: tribunal administratif
variants: []
explanations:
  fr: Le tribunal où vous pouvez contester une décision de l’administration, par exemple de la préfecture.
  en: The court where you can challenge a decision by a public authority, such as the préfecture.
  uk: Суд, у якому можна оскаржити рішення органу влади, наприклад префектури.
  ar: المحكمة التي يمكنك أن تطعن أمامها في قرار إداري، كقرار المحافظة.
  ps: هغه محکمه چې پکې د دولتي ادارې، لکه د ولایت د ادارې، پر پرېکړه اعتراض کولای شئ.
  fa: محکمه‌ای که در آن می‌توانید به تصمیم یک ادارهٔ دولتی، مثلاً ادارهٔ ولایت، اعتراض کنید.
  ti: ውሳነ መንግስታዊ ቤት ጽሕፈት፣ ንኣብነት ናይ préfecture፣ እትቃወሙሉ ቤት ፍርዲ።
  ru: Суд, в котором можно обжаловать решение органа власти, например префектуры.

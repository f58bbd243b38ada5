term: déclaration de revenus
variants:
  - déclarations de revenus
explanations:
  fr: Le formulaire où vous dites aux impôts, chaque année, combien vous avez gagné.
  en: The form on which you tell the tax office, each year, how much you earned.
  uk: Форма, у якій ви щороку повідомляєте податковій, скільки заробили.
  ar: الاستمارة التي تخبر بها إدارة الضرائب كل سنة بمقدار دخلك.
  ps: هغه فورمه چې پکې هر کال د مالیې ادارې ته وایئ چې څومره عاید مو درلود.
  fa: فورمه‌ای که در آن هر سال به ادارهٔ مالیات می‌گویید چقدر عاید داشته‌اید.
  ti: ዓመት ዓመት ክንደይ ኣታዊ ከም ዝረኸብኩም ንቤት ጽሕፈት ግብሪ እትሕብሩሉ ቅጥዒ።
  ru: Форма, в которой вы каждый год сообщаете налоговой, сколько заработали.

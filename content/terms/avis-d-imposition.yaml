term: avis d’imposition
variants:
  - avis d’impôt
  - avis de non-imposition
explanations:
  fr: Le document envoyé par les impôts après votre déclaration. Il montre vos revenus et dit si vous devez payer un impôt.
  en: The document the tax office sends after your tax return. It shows your income and says if you have tax to pay.
  uk: Документ, який податкова надсилає після вашої декларації. У ньому вказано доходи й чи треба сплатити податок.
  ar: الوثيقة التي ترسلها إدارة الضرائب بعد تصريحك. تبيّن دخلك وهل عليك دفع ضريبة.
  ps: هغه سند چې د مالیې اداره یې ستاسو له اظهارلیک وروسته لېږي. ستاسو عاید ښيي او وايي چې مالیه درباندې شته که نه.
  fa: سندی که ادارهٔ مالیات پس از اظهارنامهٔ شما می‌فرستد. عاید شما را نشان می‌دهد و می‌گوید باید مالیه بدهید یا نه.
  ti: ኣታዊኹም ምስ ኣፍለጥኩም ቤት ጽሕፈት ግብሪ ዝሰዶ ሰነድ። ኣታዊኹምን ግብሪ ክትከፍሉ ዘለኩም እንተኾይኑን የርኢ።
  ru: Документ, который налоговая присылает после вашей декларации. В нём указаны доходы и нужно ли платить налог.

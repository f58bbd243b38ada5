term: préfecture
variants:
  - préfectures
  - sous-préfecture
  - sous-préfectures
explanations:
  fr: Le service de l’État dans votre département. Il s’occupe notamment des titres de séjour.
  en: The State’s office in your département. Among other things, it deals with residence permits.
  uk: Представництво держави у вашому департаменті. Займається, зокрема, посвідками на проживання.
  ar: المحافظة، وهي إدارة الدولة في مقاطعتك. تتولى أمورًا منها تصاريح الإقامة.
  ps: ستاسو په ولایت کې د دولت اداره. د نورو کارونو ترڅنګ د اقامت جوازونه ورکوي.
  fa: ادارهٔ دولت در ولایت شما. از جمله به جوازهای اقامت رسیدگی می‌کند.
  ti: ኣብ ኣውራጃኹም ዘሎ ቤት ጽሕፈት መንግስቲ። ካብ ዝከታተሎም ጉዳያት ሓደ መንበሪ ፍቓድ እዩ።
  ru: Представительство государства в вашем департаменте. Занимается, в частности, видами на жительство.

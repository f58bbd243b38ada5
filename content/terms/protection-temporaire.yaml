term: protection temporaire
variants: []
explanations:
  fr: Une protection décidée par l’Union européenne quand beaucoup de personnes fuient un pays, comme l’Ukraine. Les droits sont différents de ceux d’un réfugié.
  en: Protection decided by the European Union when many people flee a country, such as Ukraine. The rights differ from those of a refugee.
  uk: Тимчасовий захист, який Європейський Союз запроваджує, коли багато людей тікають із країни, як-от з України. Права відрізняються від прав біженця.
  ar: حماية مؤقتة يقرّرها الاتحاد الأوروبي عندما يفرّ كثيرون من بلد ما، مثل أوكرانيا. حقوقها تختلف عن حقوق اللاجئ.
  ps: لنډمهاله حمایت چې اروپايي ټولنه یې هغه وخت ورکوي چې ډېر خلک له یوه هېواد، لکه اوکراین، وتښتي. حقونه یې د کډوال له حقونو توپیر لري.
  fa: حمایت موقتی که اتحادیهٔ اروپا هنگام فرار شمار زیادی از یک کشور، مانند اوکراین، می‌دهد. حقوق آن با حقوق پناهنده فرق دارد.
  ti: ብዙሓት ሰባት ካብ ሓንቲ ሃገር፣ ከም ዩክሬን፣ ክሃድሙ ከለዉ ኤውሮጳዊ ሕብረት ዝውስኖ ግዝያዊ ዑቕባ። መሰላቱ ካብ መሰላት ስደተኛ ይፍለ።
  ru: Временная защита, которую Европейский союз вводит, когда много людей бегут из страны, например из Украины. Права отличаются от прав беженца.

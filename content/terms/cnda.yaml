term: CNDA
variants:
  - Cour nationale du droit d’asile
explanations:
  fr: Le tribunal de l’asile. Vous pouvez y contester une décision de l’OFPRA.
  en: The asylum court. You can challenge an OFPRA decision there.
  uk: Суд у справах притулку. Там можна оскаржити рішення OFPRA.
  ar: محكمة اللجوء. يمكنك أن تطعن أمامها في قرار OFPRA.
  ps: د پناه محکمه. هلته د OFPRA پر پرېکړه اعتراض کولای شئ.
  fa: محکمهٔ پناهندگی. در آن می‌توانید به تصمیم OFPRA اعتراض کنید.
  ti: ቤት ፍርዲ ዑቕባ። ኣብኡ ኣንጻር ውሳነ OFPRA ይግባይ ክትብሉ ትኽእሉ።
  ru: Суд по делам об убежище. Там можно обжаловать решение OFPRA.

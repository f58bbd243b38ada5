term: Crous
variants:
  - centre régional des œuvres universitaires et scolaires
explanations:
  fr: L’organisme qui s’occupe des bourses et des logements des étudiants.
  en: The office that handles grants and housing for students.
  uk: Установа, що займається стипендіями та житлом для студентів.
  ar: الجهة التي تتولى منح الطلاب وسكنهم.
  ps: هغه اداره چې د محصلانو د بورسونو او لیلیو چارې پر مخ وړي.
  fa: اداره‌ای که به بورس و لیلیهٔ محصلان رسیدگی می‌کند.
  ti: ንተመሃሮ ዩኒቨርሲቲ ዝወሃብ ገንዘባዊ ሓገዝን መንበሪን ዝከታተል ትካል።
  ru: Организация, которая занимается стипендиями и жильём для студентов.

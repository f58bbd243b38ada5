term: CEJ
variants:
  - contrat d’engagement jeune
explanations:
  fr: Un programme qui accompagne un jeune vers l’emploi, avec un conseiller. Ce n’est pas un contrat de travail.
  en: A programme that guides a young person towards work, with an adviser. It is not a work contract.
  uk: Програма, у якій консультант допомагає молодій людині знайти роботу. Це не трудовий договір.
  ar: برنامج يرافق الشاب نحو العمل بمساعدة مستشار. وهو ليس عقد عمل.
  ps: هغه پروګرام چې د مشاور په مرسته ځوان ته د کار په موندلو کې لارښوونه کوي. دا د کار قرارداد نه دی.
  fa: برنامه‌ای که با کمک یک مشاور، جوان را به سوی کار راهنمایی می‌کند. این قرارداد کار نیست.
  ti: ንመንእሰይ ብሓገዝ ኣማኻሪ ናብ ስራሕ ዝመርሕ መደብ። ውዕል ስራሕ ኣይኮነን።
  ru: Программа, в которой консультант помогает молодому человеку найти работу. Это не трудовой договор.

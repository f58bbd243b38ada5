term: France Travail
variants:
  - Pôle emploi
explanations:
  fr: Le service public qui aide à chercher un travail et verse l’allocation chômage. Avant, il s’appelait Pôle emploi.
  en: The public service that helps people look for work and pays unemployment benefit. It used to be called Pôle emploi.
  uk: Державна служба, що допомагає шукати роботу й виплачує допомогу з безробіття. Раніше називалася Pôle emploi.
  ar: الجهة الحكومية التي تساعد في البحث عن عمل وتدفع إعانة البطالة. كان اسمها سابقًا Pôle emploi.
  ps: هغه دولتي اداره چې د کار په لټون کې مرسته کوي او د بېکارۍ معاش ورکوي. پخوا Pôle emploi نومېده.
  fa: ادارهٔ دولتی که در جستجوی کار کمک می‌کند و معاش بیکاری می‌پردازد. نام قبلی آن Pôle emploi بود.
  ti: ስራሕ ኣብ ምድላይ ዝሕግዝን ናይ ሽቕለት ኣልቦነት ሓገዝ ዝኸፍልን መንግስታዊ ቤት ጽሕፈት። ቀደም Pôle emploi ይበሃል ነይሩ።
  ru: Государственная служба, которая помогает искать работу и выплачивает пособие по безработице. Раньше называлась Pôle emploi.

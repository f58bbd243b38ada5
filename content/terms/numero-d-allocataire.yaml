term: numéro d’allocataire
variants:
  - numéro allocataire
explanations:
  fr: Le numéro de votre dossier à la CAF. Un allocataire est une personne qui reçoit une aide.
  en: The number of your file at the CAF. An “allocataire” is a person who receives a benefit.
  uk: Номер вашої справи в CAF. «Allocataire» — це людина, яка отримує допомогу.
  ar: رقم ملفك في CAF. وكلمة «allocataire» تعني الشخص الذي يتلقى إعانة.
  ps: په CAF کې ستاسو د دوسیې شمېره. د «allocataire» مانا هغه څوک دی چې مرسته اخلي.
  fa: شمارهٔ دوسیهٔ شما در CAF. کلمهٔ «allocataire» یعنی کسی که کمک دریافت می‌کند.
  ti: ኣብ CAF ዘሎ ቁጽሪ መዝገብኩም። «allocataire» ማለት ሓገዝ ዝቕበል ሰብ እዩ።
  ru: Номер вашего дела в CAF. «Allocataire» — это человек, который получает пособие.

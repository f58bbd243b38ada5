term: Assurance maladie
variants: []
explanations:
  fr: L’assurance publique pour la santé. Elle rembourse une partie de vos soins et de vos médicaments.
  en: Public health insurance. It pays back part of the cost of your care and medicines.
  uk: Державне медичне страхування. Відшкодовує частину витрат на лікування та ліки.
  ar: التأمين الصحي الحكومي. يعوّضك عن جزء من تكاليف العلاج والأدوية.
  ps: دولتي روغتیايي بیمه. ستاسو د درملنې او درملو د لګښت یوه برخه بېرته درکوي.
  fa: بیمهٔ صحی دولتی. بخشی از مصارف تداوی و دوای شما را پس می‌دهد.
  ti: መንግስታዊ መድሕን ጥዕና። ካብ ወጻኢታት ሕክምናኹምን መድሃኒትኩምን ገለ ክፋል ይመልሰልኩም።
  ru: Государственное медицинское страхование. Возмещает часть расходов на лечение и лекарства.

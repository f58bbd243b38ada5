term: CPAM
variants:
  - caisse primaire d’assurance maladie
  - caisse d’assurance maladie
explanations:
  fr: Le bureau local de l’Assurance maladie. Il ouvre vos droits et rembourse vos soins.
  en: The local health insurance office. It registers you and pays back your health costs.
  uk: Місцева каса медичного страхування. Оформлює страховку та відшкодовує витрати на лікування.
  ar: المكتب المحلي للتأمين الصحي. يسجّلك في التأمين ويعوّضك عن تكاليف العلاج.
  ps: د روغتیايي بیمې سیمه ییز دفتر. ستاسو بیمه فعالوي او د درملنې لګښت بېرته درکوي.
  fa: دفتر محلی بیمهٔ صحی. بیمهٔ شما را فعال می‌کند و مصارف تداوی را پس می‌دهد.
  ti: ናይ ከባቢ ቤት ጽሕፈት መድሕን ጥዕና። ይምዝግበኩምን ወጻኢታት ሕክምና ይመልሰልኩምን።
  ru: Местная касса медицинского страхования. Оформляет страховку и возмещает расходы на лечение.

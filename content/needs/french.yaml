- id: find-french-class
  themeId: french
  order: 1
  names:
    fr: Trouver un cours de français
    en: Find a French class
    uk: Знайти курси французької
    ar: أبحث عن دورة لغة فرنسية
    ps: د فرانسوي ژبې کورس موندل
    fa: پیدا کردن کورس زبان فرانسوی
    ti: ትምህርቲ ፈረንሳይኛ ምርካብ
    ru: Найти курсы французского
- id: sign-integration-contract
  themeId: french
  order: 2
  names:
    fr: Signer mon contrat d’intégration
    en: Sign my integration contract
    uk: Підписати договір про інтеграцію
    ar: أريد توقيع عقد الاندماج
    ps: د ادغام قرارداد لاسلیکول
    fa: امضای قرارداد ادغام
    ti: ውዕል ምውህሃድ ምፍራም
    ru: Подписать договор об интеграции
- id: prove-french-level
  themeId: french
  order: 3
  names:
    fr: Prouver mon niveau de français
    en: Prove my level of French
    uk: Підтвердити свій рівень французької
    ar: أريد إثبات مستواي في الفرنسية
    ps: د خپلې فرانسوي ژبې کچه ثابتول
    fa: ثابت کردن سطح زبان فرانسوی‌ام
    ti: ደረጃ ፈረንሳይኛይ ምርግጋጽ
    ru: Подтвердить свой уровень французского

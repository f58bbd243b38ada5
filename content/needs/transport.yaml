- id: use-foreign-licence
  themeId: transport
  order: 1
  names:
    fr: Conduire avec le permis de mon pays
    en: Drive with my country’s licence
    uk: Їздити з посвідченням водія своєї країни
    ar: أريد القيادة برخصة بلدي
    ps: د خپل هېواد په لایسنس موټر چلول
    fa: رانندگی با لایسنس کشور خودم
    ti: ብናይ ሃገረይ መዘወሪ ፍቓድ ምዝዋር
    ru: Водить с правами своей страны
- id: learn-to-drive
  themeId: transport
  order: 2
  names:
    fr: Passer le permis de conduire
    en: Get a driving licence
    uk: Отримати посвідчення водія
    ar: أريد الحصول على رخصة قيادة
    ps: د موټر چلولو لایسنس اخیستل
    fa: گرفتن لایسنس رانندگی
    ti: መዘወሪ ፍቓድ ምውጻእ
    ru: Сдать на водительские права
- id: pay-less-for-transport
  themeId: transport
  order: 3
  names:
    fr: Payer les transports moins cher
    en: Pay less for transport
    uk: Платити менше за проїзд
    ar: أريد خفض تكلفة المواصلات
    ps: د ترانسپورت لږه کرایه ورکول
    fa: پرداخت کرایهٔ کمتر برای ترانسپورت
    ti: ንመጓዓዝያ ውሑድ ምኽፋል
    ru: Платить меньше за проезд

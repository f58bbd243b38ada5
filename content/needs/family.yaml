- id: escape-violence
  themeId: family
  order: 1
  names:
    fr: Je subis des violences à la maison
    en: I’m facing violence at home
    uk: Я зазнаю насильства вдома
    ar: أتعرّض للعنف في البيت
    ps: په کور کې راسره تاوتریخوالی کېږي
    fa: در خانه با من خشونت می‌شود
    ti: ኣብ ገዛ ዓመጽ ይወርደኒ ኣሎ
    ru: Я страдаю от насилия дома
- id: bring-family
  themeId: family
  order: 2
  names:
    fr: Faire venir ma famille
    en: Bring my family to France
    uk: Перевезти сім’ю до Франції
    ar: إحضار عائلتي إلى فرنسا
    ps: خپله کورنۍ فرانسې ته راوستل
    fa: آوردن خانواده‌ام به فرانسه
    ti: ስድራቤተይ ናብ ፈረንሳ ምምጻእ
    ru: Перевезти семью во Францию
- id: enrol-child
  themeId: family
  order: 3
  names:
    fr: Inscrire mon enfant à l’école
    en: Enrol my child in school
    uk: Записати дитину до школи
    ar: تسجيل طفلي في المدرسة
    ps: خپل ماشوم په ښوونځي کې شاملول
    fa: شامل کردن طفلم در مکتب
    ti: ውላደይ ኣብ ቤት ትምህርቲ ምምዝጋብ
    ru: Записать ребёнка в школу
- id: get-family-benefits
  themeId: family
  order: 4
  names:
    fr: Recevoir des aides pour mes enfants
    en: Get benefits for my children
    uk: Отримати виплати на дітей
    ar: الحصول على مساعدات لأطفالي
    ps: د خپلو ماشومانو لپاره مالي مرسته اخیستل
    fa: گرفتن کمک مالی برای اطفالم
    ti: ንደቀይ ገንዘባዊ ሓገዝ ምርካብ
    ru: Получить пособия на детей

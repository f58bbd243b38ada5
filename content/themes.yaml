- id: papers
  slug: papers
  order: 1
  icon: file-text
  names:
    fr: Papiers et droits
    en: Papers and rights
    uk: Документи і права
    ar: الأوراق والحقوق
    ps: اسناد او حقونه
    fa: اسناد و حقوق
    ti: ሰነዳትን መሰላትን
    ru: Документы и права
- id: french
  slug: french
  order: 2
  icon: messages-square
  names:
    fr: Apprendre le français
    en: Learning French
    uk: Вивчення французької
    ar: تعلّم الفرنسية
    ps: د فرانسوي زده کړه
    fa: آموزش زبان فرانسوی
    ti: ፈረንሳይኛ ምምሃር
    ru: Французский язык
- id: training
  slug: training
  order: 3
  icon: wrench
  names:
    fr: Se former à un métier
    en: Job training
    uk: Професійне навчання
    ar: التدريب المهني
    ps: مسلکي روزنه
    fa: آموزش مسلکی
    ti: ሞያዊ ስልጠና
    ru: Обучение профессии
- id: work
  slug: work
  order: 4
  icon: briefcase-business
  names:
    fr: Trouver un travail
    en: Finding work
    uk: Пошук роботи
    ar: البحث عن عمل
    ps: د کار موندل
    fa: پیدا کردن کار
    ti: ስራሕ ምድላይ
    ru: Поиск работы
- id: housing
  slug: housing
  order: 5
  icon: house
  names:
    fr: Logement
    en: Housing
    uk: Житло
    ar: السكن
    ps: کور او سرپناه
    fa: خانه و مسکن
    ti: መንበሪ ገዛ
    ru: Жильё
- id: transport
  slug: transport
  order: 6
  icon: bus
  names:
    fr: Transports
    en: Transport
    uk: Транспорт
    ar: المواصلات
    ps: ترانسپورت
    fa: ترانسپورت
    ti: መጓዓዝያ
    ru: Транспорт
- id: health
  slug: health
  order: 7
  icon: heart-pulse
  names:
    fr: Santé
    en: Health
    uk: Здоров’я
    ar: الصحة
    ps: روغتیا
    fa: صحت
    ti: ጥዕና
    ru: Здоровье
- id: family
  slug: family
  order: 8
  icon: users
  names:
    fr: Famille
    en: Family
    uk: Сім’я
    ar: العائلة
    ps: کورنۍ
    fa: خانواده
    ti: ስድራቤት
    ru: Семья
- id: studies
  slug: studies
  order: 9
  icon: graduation-cap
  names:
    fr: Faire des études
    en: Studying
    uk: Вища освіта
    ar: الدراسة
    ps: لوړې زده کړې
    fa: تحصیل
    ti: ላዕለዋይ ትምህርቲ
    ru: Учёба в вузе
- id: culture
  slug: culture
  order: 10
  icon: palette
  names:
    fr: Activités et culture
    en: Activities and culture
    uk: Дозвілля і культура
    ar: الأنشطة والثقافة
    ps: فعالیتونه او کلتور
    fa: فعالیت‌ها و فرهنگ
    ti: ንጥፈታትን ባህልን
    ru: Досуг и культура

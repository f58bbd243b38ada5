- id: use-library
  themeId: culture
  order: 1
  names:
    fr: Aller à la bibliothèque
    en: Go to the library
    uk: Піти до бібліотеки
    ar: الذهاب إلى المكتبة
    ps: کتابتون ته تلل
    fa: رفتن به کتابخانه
    ti: ናብ ቤተ መጻሕፍቲ ምኻድ
    ru: Пойти в библиотеку
- id: enjoy-culture
  themeId: culture
  order: 2
  names:
    fr: Faire des sorties culturelles
    en: Go on cultural outings
    uk: Відвідувати культурні заходи
    ar: حضور أنشطة ثقافية
    ps: کلتوري پروګرامونو ته تلل
    fa: رفتن به برنامه‌های فرهنگی
    ti: ኣብ ባህላዊ ንጥፈታት ምስታፍ
    ru: Посещать культурные мероприятия
- id: volunteer
  themeId: culture
  order: 3
  names:
    fr: Être volontaire et aider les autres
    en: Volunteer and help others
    uk: Стати волонтером і допомагати іншим
    ar: التطوع ومساعدة الآخرين
    ps: رضاکار کېدل او له نورو سره مرسته
    fa: داوطلب شدن و کمک به دیگران
    ti: ብወለንታ ንኻልኦት ምሕጋዝ
    ru: Стать волонтёром и помогать другим

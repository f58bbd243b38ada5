- id: get-emergency-help
  themeId: health
  order: 1
  names:
    fr: C’est une urgence
    en: It’s an emergency
    uk: Потрібна екстрена допомога
    ar: لديّ حالة طارئة
    ps: بېړنۍ مرستې ته اړتیا لرم
    fa: به کمک عاجل ضرورت دارم
    ti: ህጹጽ ሓገዝ የድልየኒ
    ru: Нужна экстренная помощь
- id: see-doctor
  themeId: health
  order: 2
  names:
    fr: Voir un médecin
    en: See a doctor
    uk: Потрапити до лікаря
    ar: زيارة طبيب
    ps: ډاکټر ته تلل
    fa: رفتن نزد داکتر
    ti: ናብ ሓኪም ምኻድ
    ru: Попасть к врачу
- id: get-health-cover
  themeId: health
  order: 3
  names:
    fr: Avoir une assurance maladie
    en: Get health insurance
    uk: Отримати медичне страхування
    ar: الحصول على تأمين صحي
    ps: روغتیايي بیمه ترلاسه کول
    fa: گرفتن بیمهٔ صحی
    ti: መድሕን ጥዕና ምርካብ
    ru: Получить медицинскую страховку
- id: talk-to-psychologist
  themeId: health
  order: 4
  names:
    fr: Parler à un psychologue
    en: Talk to a psychologist
    uk: Поговорити з психологом
    ar: التحدث إلى أخصائي نفسي
    ps: له ارواپوه سره خبرې کول
    fa: صحبت با روان‌شناس
    ti: ምስ ክኢላ ስነ-ልቦና ምዝርራብ
    ru: Поговорить с психологом
- id: expect-baby
  themeId: health
  order: 5
  names:
    fr: J’attends un bébé
    en: I’m expecting a baby
    uk: Я чекаю на дитину
    ar: أنا حامل
    ps: زه امیندواره یم
    fa: من حامله هستم
    ti: ነፍሰ-ጾር እየ
    ru: Я жду ребёнка

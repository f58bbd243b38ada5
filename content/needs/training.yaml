- id: learn-a-trade
  themeId: training
  order: 1
  names:
    fr: Apprendre un métier
    en: Learn a trade
    uk: Здобути професію
    ar: أريد تعلّم مهنة
    ps: یو کسب زده کول
    fa: یاد گرفتن یک حرفه
    ti: ሞያ ምምሃር
    ru: Получить профессию
- id: pay-for-training
  themeId: training
  order: 2
  names:
    fr: Payer ma formation
    en: Pay for my training
    uk: Оплатити навчання
    ar: أريد تمويل تدريبي
    ps: د خپلې روزنې لګښت ورکول
    fa: پرداخت مصارف آموزشم
    ti: ንስልጠናይ ምኽፋል
    ru: Оплатить обучение
- id: recognise-skills
  themeId: training
  order: 3
  names:
    fr: Faire reconnaître mon diplôme ou mon expérience
    en: Get my diploma or experience recognised
    uk: Підтвердити свій диплом або досвід
    ar: أريد الاعتراف بشهادتي أو خبرتي
    ps: خپل ډیپلوم یا تجربه تاییدول
    fa: تأیید دیپلوم یا تجربهٔ کاری‌ام
    ti: ንዲፕሎማይ ወይ ተመኩሮይ ኣፍልጦ ምርካብ
    ru: Подтвердить свой диплом или опыт

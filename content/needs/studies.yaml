- id: start-studies
  themeId: studies
  order: 1
  names:
    fr: Commencer ou reprendre des études
    en: Start or go back to studying
    uk: Почати або відновити навчання
    ar: بدء الدراسة أو استئنافها
    ps: لوړې زده کړې پیلول یا بیا پیلول
    fa: شروع یا ادامه تحصیل
    ti: ላዕለዋይ ትምህርቲ ምጅማር ወይ ምቕጻል
    ru: Начать или возобновить учёбу
- id: fund-studies
  themeId: studies
  order: 2
  names:
    fr: Avoir une bourse pour mes études
    en: Get a grant for my studies
    uk: Отримати стипендію на навчання
    ar: الحصول على منحة لدراستي
    ps: د زده کړو لپاره بورس ترلاسه کول
    fa: گرفتن بورسیه برای تحصیل
    ti: ንትምህርተይ ገንዘባዊ ሓገዝ ምርካብ
    ru: Получить стипендию на учёбу

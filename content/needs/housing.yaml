- id: find-shelter
  themeId: housing
  order: 1
  names:
    fr: Je n’ai pas d’endroit où dormir
    en: I have nowhere to sleep
    uk: Мені ніде ночувати
    ar: ليس لديّ مكان أنام فيه
    ps: د ویده کېدو ځای نه لرم
    fa: جایی برای خوابیدن ندارم
    ti: ዝሓድረሉ ቦታ የብለይን
    ru: Мне негде ночевать
- id: find-social-housing
  themeId: housing
  order: 2
  names:
    fr: Trouver un logement social
    en: Find social housing
    uk: Знайти соціальне житло
    ar: البحث عن سكن اجتماعي
    ps: ارزانه ټولنیز کور موندل
    fa: پیدا کردن خانهٔ اجتماعی ارزان
    ti: ማሕበራዊ መንበሪ ገዛ ምርካብ
    ru: Найти социальное жильё
- id: pay-rent
  themeId: housing
  order: 3
  names:
    fr: J’ai besoin d’aide pour payer mon loyer
    en: I need help paying my rent
    uk: Мені потрібна допомога з оплатою оренди
    ar: أحتاج إلى مساعدة لدفع الإيجار
    ps: د کور کرایې لپاره مرستې ته اړتیا لرم
    fa: برای پرداخت کرایهٔ خانه کمک می‌خواهم
    ti: ክራይ ገዛ ንምኽፋል ሓገዝ የድልየኒ
    ru: Мне нужна помощь с оплатой аренды
- id: rent-a-home
  themeId: housing
  order: 4
  names:
    fr: Louer un logement
    en: Rent a home
    uk: Орендувати житло
    ar: استئجار مسكن
    ps: کور په کرایه نیول
    fa: کرایه گرفتن خانه
    ti: ገዛ ምክራይ
    ru: Снять жильё

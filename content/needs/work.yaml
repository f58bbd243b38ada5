- id: look-for-job
  themeId: work
  order: 1
  names:
    fr: Je cherche un travail
    en: I am looking for a job
    uk: Я шукаю роботу
    ar: أبحث عن عمل
    ps: زه کار لټوم
    fa: دنبال کار می‌گردم
    ti: ስራሕ እደሊ ኣለኹ
    ru: Я ищу работу
- id: know-right-to-work
  themeId: work
  order: 2
  names:
    fr: Est-ce que j’ai le droit de travailler ?
    en: Am I allowed to work?
    uk: Чи маю я право працювати?
    ar: هل يحق لي العمل؟
    ps: ایا زه د کار حق لرم؟
    fa: آیا حق کار دارم؟
    ti: ናይ ምስራሕ መሰል ኣለኒ ድዩ?
    ru: Есть ли у меня право работать?
- id: get-job-support
  themeId: work
  order: 3
  names:
    fr: J’ai besoin d’aide pour trouver un travail
    en: I need help to find a job
    uk: Мені потрібна допомога в пошуку роботи
    ar: أحتاج إلى مساعدة لإيجاد عمل
    ps: د کار په موندلو کې مرستې ته اړتیا لرم
    fa: برای پیدا کردن کار به کمک ضرورت دارم
    ti: ስራሕ ንምርካብ ሓገዝ የድልየኒ
    ru: Мне нужна помощь в поиске работы
- id: top-up-wage
  themeId: work
  order: 4
  names:
    fr: Mon salaire ne suffit pas
    en: My wage is not enough
    uk: Моєї зарплати не вистачає
    ar: راتبي لا يكفي
    ps: زما معاش بس نه دی
    fa: معاشم کافی نیست
    ti: ደሞዘይ ኣይኣኽለንን
    ru: Моей зарплаты не хватает

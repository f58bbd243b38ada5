term: Visale
variants:
  - garantie Visale
explanations:
  fr: Une garantie gratuite pour louer un logement. Si vous ne payez pas le loyer, Action Logement paie, puis vous devez rembourser.
  en: A free guarantee for renting a home. If you do not pay the rent, Action Logement pays, and then you must pay it back.
  uk: Безкоштовна гарантія для оренди житла. Якщо ви не платите за оренду, платить Action Logement, а потім ви маєте повернути гроші.
  ar: كفالة مجانية لاستئجار سكن. إذا لم تدفع الإيجار، تدفعه Action Logement، ثم يجب عليك ردّ المبلغ.
  ps: د کور د کرایه کولو لپاره وړیا ضمانت. که کرایه ورنه کړئ، Action Logement یې ورکوي او بیا یې تاسو باید بېرته ورکړئ.
  fa: ضمانت رایگان برای کرایه کردن خانه. اگر کرایه را نپردازید، Action Logement می‌پردازد و سپس شما باید آن را پس بدهید.
  ti: ገዛ ንምክራይ ዝወሃብ ናጻ ዋሕስ። ክራይ እንተዘይከፊልኩም፣ Action Logement ይኸፍል፣ ድሕሪኡ ንስኹም ክትመልስዎ ኣለኩም።
  ru: Бесплатная гарантия для аренды жилья. Если вы не платите за аренду, платит Action Logement, а затем вы должны вернуть деньги.

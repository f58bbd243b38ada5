- id: get-residence-card
  themeId: papers
  order: 1
  names:
    fr: Obtenir ma carte de séjour
    en: Get my residence card
    uk: Отримати посвідку на проживання
    ar: الحصول على بطاقة إقامتي
    ps: د اقامت کارت ترلاسه کول
    fa: گرفتن کارت اقامت
    ti: ናይ መንበሪ ካርደይ ምውጻእ
    ru: Получить вид на жительство
- id: replace-lost-card
  themeId: papers
  order: 2
  names:
    fr: J’ai perdu ma carte de séjour
    en: I have lost my residence card
    uk: У мене загубилася посвідка на проживання
    ar: فقدت بطاقة إقامتي
    ps: زما د اقامت کارت ورک شوی دی
    fa: کارت اقامتم را گم کرده‌ام
    ti: ናይ መንበሪ ካርደይ ጠፊኡኒ
    ru: У меня потерялся вид на жительство
- id: get-income
  themeId: papers
  order: 3
  names:
    fr: Avoir de l’argent pour vivre
    en: Get money to live on
    uk: Отримати гроші на життя
    ar: الحصول على مال للمعيشة
    ps: د ژوند لپاره پیسې ترلاسه کول
    fa: گرفتن پول برای مصارف زندگی
    ti: ንመነባብሮ ዝኸውን ገንዘብ ምርካብ
    ru: Получить деньги на жизнь
- id: renew-residence-card
  themeId: papers
  order: 4
  names:
    fr: Renouveler ma carte de séjour
    en: Renew my residence card
    uk: Продовжити посвідку на проживання
    ar: تجديد بطاقة إقامتي
    ps: د اقامت کارت نوی کول
    fa: تمدید کارت اقامت
    ti: ናይ መንበሪ ካርደይ ምሕዳስ
    ru: Продлить вид на жительство
- id: get-paperwork-help
  themeId: papers
  order: 5
  names:
    fr: Trouver de l’aide pour mes papiers
    en: Find someone to help with my papers
    uk: Знайти допомогу з документами
    ar: إيجاد من يساعدني في أوراقي
    ps: د اسنادو په کارونو کې مرسته موندل
    fa: یافتن کمک برای کارهای اداری
    ti: ብሰነዳተይ ዝሕግዘኒ ሰብ ምርካብ
    ru: Найти помощь с документами
- id: understand-protection
  themeId: papers
  order: 6
  names:
    fr: Comprendre ma protection et mes droits
    en: Understand my protection and my rights
    uk: Зрозуміти свій статус захисту і права
    ar: فهم نوع حمايتي وحقوقي
    ps: په خپل حمایت او حقونو پوهېدل
    fa: فهمیدن نوع حمایت و حقوقم
    ti: ዑቕባይን መሰላተይን ምርዳእ
    ru: Понять свой статус защиты и права
- id: understand-letter
  themeId: papers
  order: 7
  names:
    fr: J’ai reçu une lettre de la CAF
    en: I have received a letter from the CAF
    uk: Мені надійшов лист від CAF
    ar: وصلتني رسالة من CAF
    ps: له CAF څخه لیک راته راغلی دی
    fa: از CAF برایم نامه آمده است
    ti: ካብ CAF ደብዳበ መጺኡኒ
    ru: Мне пришло письмо из CAF
- id: travel-abroad
  themeId: papers
  order: 8
  names:
    fr: Voyager hors de France
    en: Travel outside France
    uk: Поїхати за межі Франції
    ar: السفر خارج فرنسا
    ps: له فرانسې بهر سفر کول
    fa: سفر به خارج از فرانسه
    ti: ካብ ፈረንሳ ወጻኢ ምጉዓዝ
    ru: Поехать за пределы Франции
- id: get-address
  themeId: papers
  order: 9
  names:
    fr: Avoir une adresse pour mon courrier
    en: Get an address for my post
    uk: Отримати адресу для листів
    ar: الحصول على عنوان لبريدي
    ps: د لیکونو لپاره پته ترلاسه کول
    fa: گرفتن آدرس برای نامه‌هایم
    ti: ንደብዳበታተይ ኣድራሻ ምርካብ
    ru: Получить адрес для писем
- id: open-bank-account
  themeId: papers
  order: 10
  names:
    fr: Ouvrir un compte en banque
    en: Open a bank account
    uk: Відкрити рахунок у банку
    ar: فتح حساب بنكي
    ps: بانکي حساب پرانیستل
    fa: باز کردن حساب بانکی
    ti: ናይ ባንክ ሕሳብ ምኽፋት
    ru: Открыть счёт в банке
- id: ask-for-asylum
  themeId: papers
  order: 11
  names:
    fr: Demander l’asile
    en: Ask for asylum
    uk: Попросити притулку
    ar: طلب اللجوء
    ps: د پناه غوښتنه کول
    fa: درخواست پناهندگی
    ti: ዑቕባ ምሕታት
    ru: Попросить убежище
- id: declare-income
  themeId: papers
  order: 12
  names:
    fr: Déclarer mes revenus aux impôts
    en: Declare my income to the tax office
    uk: Подати податкову декларацію
    ar: التصريح بدخلي لمصلحة الضرائب
    ps: د مالیې ادارې ته خپل عاید ښودل
    fa: اظهار عایدم به اداره مالیات
    ti: ኣታዊየይ ንቤት ጽሕፈት ግብሪ ምሕባር
    ru: Подать налоговую декларацию
- id: defend-rights
  themeId: papers
  order: 13
  names:
    fr: Avoir un avocat pour défendre mes droits
    en: Get a lawyer to defend my rights
    uk: Знайти адвоката для захисту моїх прав
    ar: الحصول على محامٍ للدفاع عن حقوقي
    ps: د خپلو حقونو د دفاع لپاره وکیل نیول
    fa: گرفتن وکیل برای دفاع از حقوقم
    ti: ንመሰላተይ ዝጣበቕ ጠበቓ ምርካብ
    ru: Найти адвоката для защиты моих прав

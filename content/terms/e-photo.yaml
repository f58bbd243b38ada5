term: e-photo
variants: []
explanations:
  fr: Une photo d’identité avec un code pour les démarches en ligne. Faites-la chez un photographe ou dans une cabine agréés.
  en: An ID photo with a code for online procedures. Get it from an approved photographer or photo booth.
  uk: Фото на документи з кодом для онлайн-заяв. Його роблять в уповноваженого фотографа або в уповноваженій фотокабіні.
  ar: صورة شخصية معها رمز للمعاملات عبر الإنترنت. التقطها عند مصوّر معتمد أو في كشك تصوير معتمد.
  ps: د هویت عکس چې د آنلاین اداري کارونو لپاره کوډ لري. له تایید شوي عکاس یا غرفې یې واخلئ.
  fa: عکس هویتی با یک کود برای کارهای اداری آنلاین. آن را نزد عکاس یا در غرفهٔ عکس تأییدشده بگیرید.
  ti: ንናይ ኢንተርነት ጉዳያት ዝኸውን ኮድ ዘለዎ ናይ መንነት ስእሊ። ፍቓድ ኣብ ዘለዎ ሰኣላይ ወይ መስኣሊ ማሽን ተሰኣሉ።
  ru: Фото на документы с кодом для онлайн-заявлений. Его делают у аккредитованного фотографа или в аккредитованной фотокабине.

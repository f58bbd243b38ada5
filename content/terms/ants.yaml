term: ANTS
variants:
  - France Titres
  - Agence nationale des titres sécurisés
explanations:
  fr: Le service de l’État où vous demandez, sur internet, un permis de conduire ou son échange.
  en: The State service where you apply online for a driving licence or to exchange one.
  uk: Державна служба, де через інтернет подають заяву на посвідчення водія або його обмін.
  ar: الجهة الحكومية التي تطلب منها عبر الإنترنت رخصة القيادة أو استبدالها.
  ps: هغه دولتي اداره چې په انټرنېټ کې ترې د موټر چلولو لایسنس یا د هغه بدلول غواړئ.
  fa: ادارهٔ دولتی که از طریق انترنت، لایسنس رانندگی یا تبدیل آن را از آن درخواست می‌کنید.
  ti: ብኢንተርነት መዘወሪ ፍቓድ ወይ ምቕያሩ እትሓቱሉ መንግስታዊ ኣገልግሎት።
  ru: Государственная служба, где через интернет подают заявление на водительские права или их обмен.

term: SPADA
variants:
  - structure de premier accueil pour demandeurs d’asile
explanations:
  fr: Le premier lieu où aller pour demander l’asile. On vous y donne un rendez-vous pour enregistrer votre demande.
  en: The first place to go to ask for asylum. It gives you an appointment to register your application.
  uk: Перше місце, куди треба звернутися по притулок. Там призначають зустріч для реєстрації заяви.
  ar: أول مكان تذهب إليه لطلب اللجوء. يعطيك موعدًا لتسجيل طلبك.
  ps: لومړی ځای چې د پناه غوښتنې لپاره ورځئ. هلته د غوښتنې د ثبت لپاره وخت درکوي.
  fa: نخستین جایی که برای درخواست پناهندگی می‌روید. آن‌جا برای ثبت درخواست به شما وقت می‌دهند.
  ti: ዑቕባ ንምሕታት መጀመርታ እትኸድዎ ቦታ። ሕቶኹም ንምምዝጋብ ቆጸራ ይህበኩም።
  ru: Первое место, куда нужно обратиться за убежищем. Там назначают встречу для регистрации прошения.

term: assistante sociale
variants:
  - assistantes sociales
  - assistant social
  - travailleur social
  - travailleurs sociaux
explanations:
  fr: Une personne dont le métier est de vous aider dans vos difficultés et vos démarches. Demandez à la mairie ou à la CAF.
  en: A social worker, whose job is to help you with your problems and paperwork. Ask at the town hall or the CAF.
  uk: Соціальний працівник, який допомагає з труднощами та документами. Запитайте в мерії або в CAF.
  ar: مساعِدة اجتماعية مهنتها أن تساعدك في مشكلاتك ومعاملاتك. اسأل في البلدية أو في CAF.
  ps: ټولنیز مرستندوی چې دنده یې ستاسو په ستونزو او اداري کارونو کې مرسته ده. له ښاروالۍ یا CAF وپوښتئ.
  fa: مددکار اجتماعی که وظیفه‌اش کمک در مشکلات و کارهای اداری شما است. از شاروالی یا CAF بپرسید.
  ti: ኣብ ጸገማትኩምን ጉዳያትኩምን ዝሕግዘኩም ማሕበራዊ ሰራሕተኛ። ኣብ ምምሕዳር ከተማ ወይ ኣብ CAF ሕተቱ።
  ru: Социальный работник, который помогает с трудностями и документами. Спросите в мэрии или в CAF.

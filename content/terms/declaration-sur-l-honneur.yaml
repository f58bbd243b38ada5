term: déclaration sur l’honneur
variants:
  - attestation sur l’honneur
explanations:
  fr: Un texte que vous signez pour affirmer qu’une information est vraie.
  en: A statement that you sign to declare that something is true.
  uk: Заява, яку ви підписуєте, щоб засвідчити правдивість відомостей.
  ar: إقرار توقّعه لتؤكد أن معلومة ما صحيحة.
  ps: هغه اقرارلیک چې تاسو یې د یوې خبرې د رښتیاوالي د تایید لپاره لاسلیک کوئ.
  fa: اقرارنامه‌ای که امضا می‌کنید تا درست بودن یک موضوع را تأیید کنید.
  ti: ሓደ ሓበሬታ ሓቂ ምዃኑ ንምርግጋጽ እትፍርምዎ ጽሑፍ።
  ru: Заявление, которое вы подписываете, чтобы подтвердить правдивость сведений.

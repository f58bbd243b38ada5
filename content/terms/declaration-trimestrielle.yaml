term: déclaration trimestrielle
variants:
  - déclaration trimestrielle de ressources
explanations:
  fr: Tous les 3 mois, vous confirmez vos revenus à la CAF. C’est nécessaire pour garder le RSA ou la prime d’activité.
  en: Every 3 months, you confirm your income to the CAF. You must do this to keep the RSA or the prime d’activité.
  uk: Кожні 3 місяці ви підтверджуєте свої доходи в CAF. Це потрібно, щоб зберегти RSA або prime d’activité.
  ar: كل 3 أشهر، تؤكد دخلك لدى CAF. هذا ضروري للاستمرار في تلقي RSA أو prime d’activité.
  ps: په هرو 3 میاشتو کې CAF ته خپل عاید تاییدوئ. دا کار د RSA یا prime d’activité د دوام لپاره اړین دی.
  fa: هر 3 ماه، عاید خود را به CAF تأیید می‌کنید. این کار برای ادامهٔ RSA یا prime d’activité لازم است.
  ti: ኣብ ነፍሲ ወከፍ 3 ወርሒ፣ ኣታዊኹም ን CAF ተረጋግጹ። RSA ወይ prime d’activité ንኸይቋረጽ የድሊ።
  ru: Каждые 3 месяца вы подтверждаете свои доходы в CAF. Это нужно, чтобы сохранить RSA или prime d’activité.

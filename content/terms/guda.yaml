term: GUDA
variants:
  - guichet unique pour demandeurs d’asile
explanations:
  fr: Le guichet de la préfecture où votre demande d’asile est enregistrée.
  en: The desk at the préfecture where your asylum application is registered.
  uk: Відділ префектури, де реєструють вашу заяву про притулок.
  ar: الشباك الذي يُسجَّل فيه طلب لجوئك في المحافظة.
  ps: د ولایت په اداره کې هغه څانګه چې ستاسو د پناه غوښتنه پکې ثبتېږي.
  fa: بخشی در ادارهٔ ولایت که درخواست پناهندگی شما در آن ثبت می‌شود.
  ti: ኣብ ናይ ኣውራጃ ቤት ጽሕፈት መንግስቲ፣ ሕቶ ዑቕባኹም ዝምዝገበሉ ክፍሊ።
  ru: Отдел префектуры, где регистрируют ваше прошение об убежище.

term: attestation de prolongation d’instruction
variants:
  - attestation de prolongation
explanations:
  fr: Un document qui prouve votre droit au séjour pendant que la préfecture étudie votre dossier. Regardez sa date de fin.
  en: A document that proves your right to stay while the préfecture examines your file. Check its end date.
  uk: Документ, що підтверджує право на перебування, поки префектура розглядає вашу справу. Перевірте дату закінчення.
  ar: وثيقة تثبت حقك في الإقامة أثناء دراسة المحافظة لملفك. انتبه إلى تاريخ انتهائها.
  ps: هغه سند چې د ولایت په اداره کې ستاسو د دوسیې د څېړلو پر مهال، ستاسو د اقامت حق ثابتوي. د پای نېټه یې وګورئ.
  fa: سندی که در جریان بررسی دوسیهٔ شما در ادارهٔ ولایت، حق اقامت‌تان را ثابت می‌کند. تاریخ ختم آن را ببینید.
  ti: ናይ ኣውራጃ ቤት ጽሕፈት መንግስቲ ጉዳይኩም ኣብ ዘጽንዓሉ ግዜ፣ ናይ ምንባር መሰልኩም ዘረጋግጽ ሰነድ። ዝውድኣሉ ዕለት ርኣዩ።
  ru: Документ, который подтверждает право на пребывание, пока префектура рассматривает ваше дело. Проверьте дату окончания.

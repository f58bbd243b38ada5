term: carte Vitale
variants:
  - cartes Vitale
explanations:
  fr: Votre carte d’assurance maladie. Montrez-la chez le médecin pour être remboursé plus vite.
  en: Your health insurance card. Show it at the doctor’s to be paid back faster.
  uk: Ваша картка медичного страхування. Показуйте її лікареві, щоб швидше отримати відшкодування.
  ar: بطاقة تأمينك الصحي. قدّمها عند الطبيب لتسترد المال أسرع.
  ps: ستاسو د روغتیايي بیمې کارت. ډاکټر ته یې وښایئ، څو پیسې مو ژر بېرته درکړل شي.
  fa: کارت بیمهٔ صحی شما. آن را به داکتر نشان بدهید تا پول‌تان زودتر پس داده شود.
  ti: ካርድ መድሕን ጥዕናኹም። ገንዘብኩም ቀልጢፉ ንኽምለሰልኩም፣ ንሓኪም ኣርእይዎ።
  ru: Ваша карта медицинского страхования. Показывайте её врачу, чтобы быстрее получить возмещение.

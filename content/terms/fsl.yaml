term: FSL
variants:
  - fonds de solidarité pour le logement
explanations:
  fr: Une aide pour payer l’entrée dans un logement ou des dettes de loyer. Elle est donnée ou prêtée.
  en: Help to pay the cost of moving into a home, or unpaid rent. It is a grant or a loan.
  uk: Допомога на витрати під час заселення або на борги за оренду. Її надають безповоротно або як позику.
  ar: مساعدة لدفع تكاليف الدخول إلى سكن أو ديون الإيجار. تكون منحة أو قرضًا.
  ps: کور ته د ننوتلو د لګښت یا د پاتې کرایې د ورکولو لپاره مرسته. وړیا یا د پور په بڼه ورکول کېږي.
  fa: کمکی برای پرداخت مصارف ورود به خانه یا کرایه‌های باقی‌مانده. به شکل بلاعوض یا قرضه داده می‌شود.
  ti: ወጻኢታት መእተዊ ገዛ ወይ ዕዳ ክራይ ንምኽፋል ዝወሃብ ሓገዝ። ብህያብ ወይ ብልቓሕ ይወሃብ።
  ru: Помощь на расходы при заселении или на долги по аренде. Её дают безвозмездно или в виде займа.

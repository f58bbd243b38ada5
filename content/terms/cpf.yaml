term: CPF
variants:
  - compte personnel de formation
explanations:
  fr: Un compte qui reçoit des euros quand vous travaillez. Cet argent sert seulement à payer une formation.
  en: An account that is credited with euros when you work. This money can only pay for training.
  uk: Рахунок, на який нараховують євро, коли ви працюєте. Цими грошима можна оплатити лише навчання.
  ar: حساب يُضاف إليه رصيد باليورو عندما تعمل. لا يُستعمل هذا المال إلا لدفع تكاليف تدريب.
  ps: هغه حساب چې ستاسو د کار پر مهال پکې یورو جمع کېږي. دا پیسې یوازې د مسلکي زده کړې لپاره دي.
  fa: حسابی که هنگام کار کردن شما در آن یورو جمع می‌شود. این پول فقط برای پرداخت مصارف آموزش است.
  ti: ክትሰርሑ ከለኹም ዩሮ ዝእከበሉ ሕሳብ። እዚ ገንዘብ ንኽፍሊት ስልጠና ጥራይ የገልግል።
  ru: Счёт, на который начисляют евро, когда вы работаете. Этими деньгами можно оплатить только обучение.

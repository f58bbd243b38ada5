term: RSA
variants:
  - revenu de solidarité active
explanations:
  fr: Un revenu minimum versé chaque mois, sous conditions, aux personnes qui ont très peu d’argent. Il va avec une aide vers l’emploi.
  en: A minimum income paid each month, under conditions, to people with very little money. It comes with support towards work.
  uk: Мінімальний дохід, який за певних умов щомісяця виплачують людям із дуже малими доходами. Передбачає супровід у пошуку роботи.
  ar: حد أدنى من الدخل يُدفع شهريًا، بشروط، لمن دخلهم قليل جدًا. وترافقه مساعدة على إيجاد عمل.
  ps: لږ تر لږه عاید چې په ځینو شرطونو هره میاشت ډېر کم عاید لرونکو ته ورکول کېږي. د کار موندلو مرسته هم ورسره وي.
  fa: حداقل عایدی که با شرایطی هر ماه به افراد بسیار کم‌عاید پرداخت می‌شود. همراه با کمک برای یافتن کار است.
  ti: ኣዝዩ ውሑድ ገንዘብ ንዘለዎም ሰባት፣ ብቅድመ ኩነት ወርሒ ወርሒ ዝኽፈል ዝተሓተ ኣታዊ። ስራሕ ንምርካብ ዝግበር ደገፍ የሰንዮ።
  ru: Минимальный доход, который при определённых условиях ежемесячно платят людям с очень низкими доходами. Предполагает сопровождение в поиске работы.

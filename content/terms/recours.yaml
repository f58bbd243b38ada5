term: recours
variants: []
explanations:
  fr: Une demande pour contester une décision ou faire respecter un droit, auprès d’une administration ou d’un juge. Attention à la date limite.
  en: An appeal to an office or a judge, to challenge a decision or enforce a right. Watch the deadline.
  uk: Звернення до установи чи суду, щоб оскаржити рішення або домогтися свого права. Стежте за строком.
  ar: طلب يُقدَّم إلى إدارة أو قاضٍ للطعن في قرار أو للمطالبة بحق. انتبه إلى آخر أجل.
  ps: ادارې یا قاضي ته غوښتنه، پر یوې پرېکړې د اعتراض یا د یوه حق د اخیستلو لپاره. وروستۍ نېټې ته پام وکړئ.
  fa: درخواست به یک اداره یا قاضی برای اعتراض به یک تصمیم یا گرفتن یک حق. متوجه مهلت آن باشید.
  ti: ውሳነ ንምቅዋም ወይ መሰል ንምኽባር፣ ናብ ቤት ጽሕፈት ወይ ዳኛ ዝቐርብ ይግባይ። ንናይ መወዳእታ ዕለት ኣስተውዕሉ።
  ru: Обращение в ведомство или суд, чтобы обжаловать решение или добиться своего права. Следите за сроком.

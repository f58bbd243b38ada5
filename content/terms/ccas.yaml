term: CCAS
variants:
  - centre communal d’action sociale
  - CIAS
  - centre intercommunal d’action sociale
explanations:
  fr: Le service social d’une commune ou d’un groupe de communes. Vous pouvez y demander de l’aide ou une adresse pour votre courrier.
  en: The social service of a town or group of towns. You can ask it for help or for an address for your post.
  uk: Соціальна служба громади чи об’єднання громад. Там можна попросити допомогу або адресу для листів.
  ar: الخدمة الاجتماعية لبلدية أو لمجموعة بلديات. يمكنك أن تطلب منها مساعدة أو عنوانًا لبريدك.
  ps: د یوې یا څو ښاروالیو د ټولنیزو خدمتونو څانګه. هلته مرسته یا د خپلو لیکونو لپاره پته غوښتلای شئ.
  fa: بخش خدمات اجتماعی یک یا چند شاروالی. از آن می‌توانید کمک یا آدرس برای نامه‌های‌تان بخواهید.
  ti: ማሕበራዊ ኣገልግሎት ናይ ሓንቲ ወይ ብዙሓት ከተማታት። ኣብኡ ሓገዝ ወይ ንደብዳበታትኩም ዝኸውን ኣድራሻ ክትሓቱ ትኽእሉ።
  ru: Социальная служба коммуны или объединения коммун. Там можно попросить помощь или адрес для писем.

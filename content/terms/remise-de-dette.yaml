term: remise de dette
variants: []
explanations:
  fr: Vous demandez à la CAF d’annuler votre dette, en entier ou en partie. Elle peut refuser.
  en: You ask the CAF to cancel all or part of your debt. It can refuse.
  uk: Ви просите CAF списати ваш борг повністю або частково. Вона може відмовити.
  ar: تطلب من CAF إلغاء دَينك كله أو بعضه. وقد يُرفض طلبك.
  ps: له CAF غواړئ چې ستاسو ټول پور یا یوه برخه یې وبښي. کېدای شي رد یې کړي.
  fa: از CAF می‌خواهید که تمام یا بخشی از قرض شما را ببخشد. ممکن است رد کند.
  ti: ዕዳኹም ብምሉእ ወይ ብኸፊል ክስርዘልኩም ን CAF ትሓቱ። ክነጽጎ ይኽእል እዩ።
  ru: Вы просите CAF списать ваш долг полностью или частично. Она может отказать.

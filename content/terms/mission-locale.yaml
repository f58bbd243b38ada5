term: mission locale
variants:
  - missions locales
explanations:
  fr: Un lieu qui aide les jeunes de 16 à 25 ans à trouver un travail ou une formation.
  en: A centre that helps young people aged 16 to 25 find work or training.
  uk: Центр, що допомагає молоді від 16 до 25 років знайти роботу або навчання.
  ar: مكتب يساعد الشباب من 16 إلى 25 سنة على إيجاد عمل أو تدريب.
  ps: هغه مرکز چې له 16 تر 25 کلنو ځوانانو سره د کار یا زده کړې په موندلو کې مرسته کوي.
  fa: مرکزی که به جوانان 16 تا 25 ساله در یافتن کار یا آموزش کمک می‌کند.
  ti: ካብ 16 ክሳብ 25 ዓመት ንዝዕድሚኦም መንእሰያት ስራሕ ወይ ስልጠና ክረኽቡ ዝሕግዝ ማእከል።
  ru: Центр, который помогает молодёжи от 16 до 25 лет найти работу или обучение.

term: collège
variants:
  - collèges
explanations:
  fr: L’école après l’école élémentaire et avant le lycée. Ce n’est pas l’université.
  en: The school after primary school and before the lycée (high school). It is not a college or university.
  uk: 'Середня школа: після початкової та перед ліцеєм. Це не коледж і не університет.'
  ar: المدرسة الإعدادية، بعد الابتدائية وقبل الثانوية. وهي ليست كلية جامعية.
  ps: منځنی ښوونځی، له لومړني ښوونځي وروسته او له لېسې مخکې. دا پوهنتون نه دی.
  fa: مکتب متوسطه، پس از ابتداییه و پیش از لیسه. این پوهنتون نیست.
  ti: ማእከላይ ደረጃ ቤት ትምህርቲ፣ ድሕሪ መባእታን ቅድሚ ካልኣይ ደረጃን። ኮለጅ ወይ ዩኒቨርሲቲ ኣይኮነን።
  ru: 'Средняя школа: после начальной и перед лицеем. Это не колледж и не университет.'

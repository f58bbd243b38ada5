term: UPE2A
variants:
  - unité pédagogique pour élèves allophones arrivants
explanations:
  fr: À l’école, une classe où les élèves qui arrivent de l’étranger apprennent le français.
  en: At school, a class where pupils who come from abroad learn French.
  uk: Клас у школі, де учні, які приїхали з-за кордону, вивчають французьку.
  ar: صف في المدرسة يتعلم فيه التلاميذ القادمون من الخارج اللغة الفرنسية.
  ps: په ښوونځي کې هغه ټولګی چې له بهره راغلي زده کوونکي پکې فرانسوي زده کوي.
  fa: صنفی در مکتب که شاگردان تازه‌آمده از خارج در آن فرانسوی می‌آموزند.
  ti: ኣብ ቤት ትምህርቲ፣ ካብ ወጻኢ ዝመጹ ተመሃሮ ፈረንሳይኛ ዝመሃሩሉ ክፍሊ።
  ru: Класс в школе, где ученики, приехавшие из-за границы, учат французский.

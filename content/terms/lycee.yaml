term: lycée
variants:
  - lycées
explanations:
  fr: L’école après le collège. Les élèves y préparent le baccalauréat ou un diplôme professionnel.
  en: High school, after the collège. Pupils prepare for the baccalauréat (school-leaving exam) or a vocational diploma.
  uk: Старша школа після collège. Учні готуються до випускного іспиту baccalauréat або до професійного диплома.
  ar: المدرسة الثانوية، بعد الإعدادية. يستعد فيها التلاميذ للبكالوريا أو لشهادة مهنية.
  ps: لېسه، له منځني ښوونځي وروسته. زده کوونکي پکې د بکلوریا ازموینې یا مسلکي ډیپلوم ته چمتو کېږي.
  fa: لیسه، پس از مکتب متوسطه. شاگردان در آن برای امتحان بکلوریا یا دیپلوم مسلکی آماده می‌شوند.
  ti: ካልኣይ ደረጃ ቤት ትምህርቲ፣ ድሕሪ ማእከላይ ደረጃ። ተመሃሮ ንመልቀቒ ፈተና ወይ ንሞያዊ ዲፕሎማ ይዳለዉሉ።
  ru: Старшая школа после collège. Ученики готовятся к выпускному экзамену baccalauréat или к профессиональному диплому.

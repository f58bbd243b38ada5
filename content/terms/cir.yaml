term: CIR
variants:
  - contrat d’intégration républicaine
explanations:
  fr: Le contrat d’intégration que vous signez avec l’État, à l’OFII. Il prévoit une formation sur la vie en France et, si besoin, des cours de français.
  en: The integration contract that you sign with the State, at OFII. It includes a course on life in France and, if needed, French classes.
  uk: Договір про інтеграцію, який ви підписуєте з державою в OFII. Передбачає курс про життя у Франції та, за потреби, уроки французької.
  ar: عقد الاندماج الذي توقّعه مع الدولة في OFII. يشمل دورة عن الحياة في فرنسا، ودروسًا في الفرنسية عند الحاجة.
  ps: د ادغام قرارداد چې په OFII کې یې له دولت سره لاسلیک کوئ. په فرانسه کې د ژوند په اړه زده کړه او د اړتیا په صورت کې د فرانسوي کورس پکې شامل دی.
  fa: قرارداد ادغام که در OFII با دولت امضا می‌کنید. شامل آموزش دربارهٔ زندگی در فرانسه و در صورت ضرورت، کورس فرانسوی است.
  ti: ኣብ OFII ምስ መንግስቲ እትፍርምዎ ውዕል ምውህሃድ። ብዛዕባ ህይወት ኣብ ፈረንሳ ስልጠና፣ እንተድልዩ ድማ ትምህርቲ ፈረንሳይኛ የጠቓልል።
  ru: Договор об интеграции, который вы подписываете с государством в OFII. Включает курс о жизни во Франции и, если нужно, уроки французского.

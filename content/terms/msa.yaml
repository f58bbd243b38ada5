term: MSA
variants:
  - Mutualité sociale agricole
explanations:
  fr: La caisse des personnes qui travaillent dans l’agriculture. Pour elles, elle remplace la CAF et la caisse d’assurance maladie.
  en: The fund for people who work in farming. For them, it replaces the CAF and the health insurance office.
  uk: Каса для працівників сільського господарства. Для них вона замінює CAF і касу медичного страхування.
  ar: صندوق العاملين في الزراعة. يحلّ عندهم محل CAF وصندوق التأمين الصحي.
  ps: د هغو کسانو اداره چې په کرنه کې کار کوي. د هغوی لپاره د CAF او د روغتیايي بیمې د ادارې ځای نیسي.
  fa: صندوق کسانی که در زراعت کار می‌کنند. برای آن‌ها جای CAF و ادارهٔ بیمهٔ صحی را می‌گیرد.
  ti: ኣብ ሕርሻ ንዝሰርሑ ሰባት ዘገልግል ትካል። ንዓኣቶም ኣብ ክንዲ CAF ከምኡውን ቤት ጽሕፈት መድሕን ጥዕና የገልግል።
  ru: Касса для работников сельского хозяйства. Для них она заменяет CAF и кассу медицинского страхования.

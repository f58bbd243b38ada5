term: FLE
variants:
  - français langue étrangère
explanations:
  fr: Des cours de français pour les personnes qui ont une autre langue maternelle.
  en: French classes for people whose first language is not French.
  uk: Уроки французької для людей з іншою рідною мовою.
  ar: دروس في الفرنسية لمن لغتهم الأم غير الفرنسية.
  ps: د هغو کسانو لپاره د فرانسوي درسونه چې مورنۍ ژبه یې بله ده.
  fa: درس فرانسوی برای کسانی که زبان مادری دیگری دارند.
  ti: ቋንቋ ኣደኦም ካልእ ንዝኾነ ሰባት ዝወሃብ ትምህርቲ ፈረንሳይኛ።
  ru: Уроки французского для людей с другим родным языком.

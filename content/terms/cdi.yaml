term: CDI
variants:
  - contrat à durée indéterminée
explanations:
  fr: Un contrat de travail sans date de fin.
  en: A work contract with no end date.
  uk: Безстроковий трудовий договір.
  ar: عقد عمل ليس له تاريخ انتهاء.
  ps: د کار هغه قرارداد چې د پای نېټه نه لري.
  fa: قرارداد کار بدون تاریخ ختم.
  ti: መወዳእታ ዕለት ዘይብሉ ውዕል ስራሕ።
  ru: Бессрочный трудовой договор.

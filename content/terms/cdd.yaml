term: CDD
variants:
  - contrat à durée déterminée
explanations:
  fr: Un contrat de travail pour un temps limité.
  en: A work contract for a limited time.
  uk: Трудовий договір на обмежений строк.
  ar: عقد عمل لمدة محددة.
  ps: د ټاکلې مودې لپاره د کار قرارداد.
  fa: قرارداد کار برای مدت معین.
  ti: ንውሱን ግዜ ዝጸንሕ ውዕል ስራሕ።
  ru: Трудовой договор на ограниченный срок.

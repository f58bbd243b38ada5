term: apatride
variants:
  - apatrides
explanations:
  fr: Une personne qui n’a la nationalité d’aucun pays.
  en: A person who is not a national of any country.
  uk: Людина, яка не має громадянства жодної країни.
  ar: شخص لا يحمل جنسية أي بلد.
  ps: هغه څوک چې د هېڅ هېواد تابعیت نه لري.
  fa: کسی که تابعیت هیچ کشوری را ندارد.
  ti: ናይ ዝኾነት ሃገር ዜግነት ዘይብሉ ሰብ።
  ru: Человек, у которого нет гражданства ни одной страны.

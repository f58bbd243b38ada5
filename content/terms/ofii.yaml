term: OFII
variants:
  - Office français de l’immigration et de l’intégration
explanations:
  fr: L’office de l’immigration et de l’intégration. Il s’occupe de l’accueil des demandeurs d’asile et du contrat d’intégration.
  en: The immigration and integration office. It handles the reception of asylum seekers and the integration contract.
  uk: Управління з питань імміграції та інтеграції. Відповідає за прийом шукачів притулку та договір про інтеграцію.
  ar: مكتب الهجرة والاندماج. يتولى استقبال طالبي اللجوء وعقد الاندماج.
  ps: د کډوالۍ او ادغام اداره. د پناه غوښتونکو د هرکلي او د ادغام د قرارداد چارې پر مخ وړي.
  fa: ادارهٔ مهاجرت و ادغام. مسئول پذیرش پناهجویان و قرارداد ادغام است.
  ti: ቤት ጽሕፈት ኢሚግሬሽንን ምውህሃድን። ንኣቀባብላ ሓተትቲ ዑቕባን ንውዕል ምውህሃድን ይከታተል።
  ru: Управление по вопросам иммиграции и интеграции. Отвечает за приём просителей убежища и договор об интеграции.

term: acte de naissance
variants:
  - actes de naissance
explanations:
  fr: Le document officiel qui dit quand et où une personne est née, et qui sont ses parents.
  en: The official document that says when and where a person was born, and who their parents are.
  uk: Офіційний документ про те, коли й де народилася людина та хто її батьки.
  ar: الوثيقة الرسمية التي تذكر متى وأين وُلد الشخص ومن هما والداه.
  ps: رسمي سند چې ښيي یو څوک کله او چېرته زېږېدلی او مور او پلار یې څوک دي.
  fa: سند رسمی که نشان می‌دهد شخص چه وقت و کجا تولد شده و والدینش کی هستند.
  ti: ሓደ ሰብ መዓስን ኣበይን ከም ዝተወልደ፣ ወለዱ ድማ መን ምዃኖም ዝገልጽ ወግዓዊ ሰነድ።
  ru: Официальный документ о том, когда и где родился человек и кто его родители.

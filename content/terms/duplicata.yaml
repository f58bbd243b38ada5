term: duplicata
variants: []
explanations:
  fr: Un nouvel exemplaire officiel d’un document, par exemple après une perte.
  en: A new official copy of a document, for example after you lose it.
  uk: Новий офіційний примірник документа, наприклад після втрати.
  ar: نسخة رسمية جديدة من وثيقة، مثلًا بعد فقدانها.
  ps: د یوه سند نوې رسمي کاپي (مثنی)، لکه له ورکېدو وروسته.
  fa: نسخهٔ رسمی جدید (مثنی) از یک سند، مثلاً پس از گم شدن آن.
  ti: ሓድሽ ወግዓዊ ቅዳሕ ናይ ሓደ ሰነድ፣ ንኣብነት ምስ ዝጠፍእ።
  ru: Новый официальный экземпляр документа, например после утери.

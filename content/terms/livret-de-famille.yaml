term: livret de famille
variants: []
explanations:
  fr: 'Un petit livre officiel qui prouve les liens de votre famille : votre mariage et vos enfants.'
  en: 'A small official book that proves your family ties: your marriage and your children.'
  uk: 'Офіційна книжка, що підтверджує родинні зв’язки: ваш шлюб і дітей.'
  ar: 'دفتر رسمي يثبت روابط أسرتك: زواجك وأطفالك.'
  ps: 'رسمي کتابچه چې ستاسو کورنۍ اړیکې ثابتوي: ستاسو واده او اولادونه.'
  fa: 'کتابچهٔ رسمی که روابط خانوادگی شما را ثابت می‌کند: ازدواج و فرزندان‌تان.'
  ti: ዝምድና ስድራቤትኩም፣ ማለት መርዓኹምን ደቅኹምን፣ ዘረጋግጽ ወግዓዊ ደብተር።
  ru: 'Официальная книжка, которая подтверждает семейные связи: ваш брак и детей.'

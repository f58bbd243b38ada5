term: trop-perçu
variants:
  - trop-perçus
explanations:
  fr: De l’argent que vous avez reçu en trop, par exemple de la CAF. On peut vous demander de le rendre.
  en: Money that you were overpaid, for example by the CAF. You can be asked to pay it back.
  uk: Гроші, які вам виплатили понад належне, наприклад у CAF. Їх можуть вимагати повернути.
  ar: مال دُفع لك زيادة على حقك، من CAF مثلًا. وقد يُطلب منك إرجاعه.
  ps: هغه پیسې چې اضافه درکړل شوې دي، لکه د CAF له خوا. کېدای شي بېرته یې درڅخه وغواړي.
  fa: پولی که اضافه به شما پرداخت شده، مثلاً از طرف CAF. ممکن است از شما بخواهند آن را پس بدهید.
  ti: ካብ ዝግባእ ንላዕሊ ዝተኸፍለኩም ገንዘብ፣ ንኣብነት ካብ CAF። ክትመልስዎ ክትሕተቱ ትኽእሉ።
  ru: Деньги, которые вам выплатили сверх положенного, например в CAF. Их могут потребовать вернуть.

term: justificatif de domicile
variants:
  - justificatifs de domicile
explanations:
  fr: Un document récent qui prouve votre adresse. Par exemple, une facture d’électricité ou un reçu de loyer.
  en: A recent document that proves your address. For example, an electricity bill or a rent receipt.
  uk: Нещодавній документ, що підтверджує вашу адресу. Наприклад, рахунок за електроенергію або квитанція про оплату оренди.
  ar: وثيقة حديثة تثبت عنوانك، مثل فاتورة كهرباء أو إيصال إيجار.
  ps: یو تازه سند چې ستاسو پته ثابتوي. لکه د برېښنا بېل یا د کرایې رسید.
  fa: سند تازه‌ای که آدرس شما را ثابت می‌کند. مثلاً بل برق یا رسید کرایه.
  ti: ኣድራሻኹም ዘረጋግጽ ናይ ቀረባ ግዜ ሰነድ። ንኣብነት ፋቱራ ኤሌክትሪክ ወይ ቅብሊት ክራይ።
  ru: Недавний документ, подтверждающий ваш адрес. Например, счёт за электричество или квитанция об оплате аренды.

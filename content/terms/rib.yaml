term: RIB
variants:
  - relevé d’identité bancaire
explanations:
  fr: Un document avec votre nom, votre banque et votre numéro de compte. On vous le demande pour vous verser de l’argent.
  en: A document with your name, your bank and your account number. You are asked for it so that money can be paid to you.
  uk: Документ із вашим ім’ям, назвою банку та номером рахунку. Його просять, щоб переказати вам гроші.
  ar: وثيقة فيها اسمك واسم بنكك ورقم حسابك. تُطلب منك لتحويل المال إليك.
  ps: هغه سند چې ستاسو نوم، بانک او د حساب شمېره پکې وي. تاسو ته د پیسو د لېږلو لپاره یې غواړي.
  fa: سندی با نام شما، نام بانک و شمارهٔ حساب‌تان. برای انتقال پول به شما آن را می‌خواهند.
  ti: ስምኩም፣ ባንክኹምን ቁጽሪ ሕሳብኩምን ዘለዎ ሰነድ። ገንዘብ ከእትዉልኩም ምእንቲ ይሓቱኹም።
  ru: Документ с вашим именем, названием банка и номером счёта. Его просят, чтобы перевести вам деньги.

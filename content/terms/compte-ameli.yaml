term: compte ameli
variants: []
explanations:
  fr: Votre espace personnel sur le site de l’Assurance maladie. Vous y faites vos démarches de santé.
  en: Your personal account on the health insurance website. You use it for your health paperwork.
  uk: Ваш особистий кабінет на сайті медичного страхування. Там подають заяви щодо страховки.
  ar: حسابك الشخصي في موقع التأمين الصحي. تُجري فيه معاملات تأمينك.
  ps: د روغتیايي بیمې په وېبپاڼه کې ستاسو شخصي حساب. د خپلې بیمې اداري کارونه پکې کوئ.
  fa: حساب شخصی شما در سایت بیمهٔ صحی. کارهای اداری بیمهٔ خود را در آن انجام می‌دهید.
  ti: ኣብ መርበብ ሓበሬታ መድሕን ጥዕና ዘሎ ውልቃዊ ኣካውንትኩም። ጉዳያት መድሕንኩም ኣብኡ ትፍጽሙ።
  ru: Ваш личный кабинет на сайте медицинского страхования. Там подают заявления по страховке.

term: numéro de sécurité sociale
variants: []
explanations:
  fr: Votre numéro personnel pour l’assurance maladie. Il est écrit sur votre carte Vitale.
  en: Your personal number for health insurance. It is written on your carte Vitale.
  uk: Ваш особистий номер для медичного страхування. Він указаний на вашій carte Vitale.
  ar: رقمك الشخصي في التأمين الصحي. وهو مكتوب على بطاقة carte Vitale.
  ps: د روغتیايي بیمې لپاره ستاسو شخصي شمېره. ستاسو پر carte Vitale لیکل شوې ده.
  fa: شمارهٔ شخصی شما برای بیمهٔ صحی. روی carte Vitale شما نوشته شده است.
  ti: ንመድሕን ጥዕና ዘገልግል ውልቃዊ ቁጽርኹም። ኣብ ናትኩም carte Vitale ተጻሒፉ ኣሎ።
  ru: Ваш личный номер для медицинского страхования. Он указан на вашей carte Vitale.

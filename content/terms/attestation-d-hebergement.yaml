term: attestation d’hébergement
variants: []
explanations:
  fr: Une lettre signée par la personne qui vous loge. Elle dit que vous habitez chez elle.
  en: A letter signed by the person who houses you. It says that you live in their home.
  uk: Заява, підписана людиною, яка надає вам житло. У ній сказано, що ви живете в неї.
  ar: رسالة يوقّعها الشخص الذي يستضيفك، ويذكر فيها أنك تسكن عنده.
  ps: هغه لیک چې ستاسو کوربه یې لاسلیک کوي. پکې لیکل شوي وي چې تاسو د هغه په کور کې اوسېږئ.
  fa: نامه‌ای با امضای کسی که به شما جای داده است. در آن آمده که شما در خانهٔ او زندگی می‌کنید.
  ti: እቲ ዘንብረኩም ሰብ ዝፍርሞ ደብዳበ። ኣብ ገዝኡ ከም እትነብሩ ይገልጽ።
  ru: Заявление, подписанное человеком, который предоставляет вам жильё. В нём сказано, что вы живёте у него.

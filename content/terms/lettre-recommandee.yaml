term: lettre recommandée
variants:
  - lettres recommandées
  - lettre recommandée avec accusé de réception
  - courrier recommandé
explanations:
  fr: Une lettre avec une preuve d’envoi. L’accusé de réception prouve qu’elle est arrivée.
  en: A letter with proof of posting. The “accusé de réception” (return receipt) proves that it arrived.
  uk: Рекомендований лист із підтвердженням відправлення. Повідомлення «accusé de réception» доводить, що його вручено.
  ar: رسالة مسجّلة معها إثبات إرسال. وإشعار الاستلام «accusé de réception» يثبت أنها وصلت.
  ps: راجستر لیک چې د لېږلو ثبوت لري. د «accusé de réception» رسید ثابتوي چې لیک رسېدلی دی.
  fa: نامهٔ راجستری با ثبوت ارسال. رسید «accusé de réception» ثابت می‌کند که نامه رسیده است.
  ti: ከም ዝተላእከ መረጋገጺ ዘለዎ ደብዳበ። እቲ «accusé de réception» ዝበሃል ቅብሊት ከም ዝበጽሐ የረጋግጽ።
  ru: Заказное письмо с подтверждением отправки. Уведомление «accusé de réception» доказывает, что оно вручено.

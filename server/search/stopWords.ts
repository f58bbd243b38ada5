import { stopwords as arabic } from '@orama/stopwords/arabic';
import { stopwords as english } from '@orama/stopwords/english';
import { stopwords as french } from '@orama/stopwords/french';
import { stopwords as russian } from '@orama/stopwords/russian';
import { foldText, splitWords } from '../../domain/folding';
import type { Language } from '../../domain/languages';

interface StopList {
  library?: string[];
  /** Function words that the library's list lacks, and the words that frame any question. */
  added: string;
  /** Entries of the library's list, or of the French one, that name something in this language. */
  removed?: string;
}

function buildStopWords(lang: Language, list: StopList): Set<string> {
  const foldWords = (text: string): string[] =>
    splitWords(text).map(word => foldText(word.text, lang));
  // French is part of every list, because French terms stay in French inside translations.
  const words = new Set(foldWords([...french, ...(list.library ?? []), list.added].join(' ')));
  for (const word of foldWords(list.removed ?? '')) words.delete(word);
  return words;
}

const STOP_WORDS: Record<Language, Set<string>> = {
  fr: buildStopWords('fr', {
    added: `comment quand combien pourquoi quoi dont si elles être avoir faire fait faut peut peux
      puis peuvent pouvez dois doit doivent devez veux voudrais lorsque chez près trouver obtenir
      existe signifie type types quelque chose disponible disponibles`,
  }),
  en: buildStopWords('en', {
    library: english,
    added: 'get want need find obtain mean near kind type types available',
    removed: 'son',
  }),
  uk: buildStopWords('uk', {
    added: `і й та а але або чи що щоб як який яка яке які якого якої яких якому якщо де коли куди
      хто кого кому чому чого скільки це цей ця ці той таке в у на з із зі за до від для про по
      при під після через не ні я мені мене мій моя моє мої мою мого моєї ти ви вам вас ваш ваша
      ваші ми нам він вона воно вони його її їх свій свою є бути був була було буде можна можу
      може можуть можете треба потрібно хочу знайти отримати означає існують доступні`,
  }),
  ar: buildStopWords('ar', {
    library: arabic,
    added:
      'هل لماذا يمكنني يمكنك يجب يتم أريد أستطيع عندي أجد العثور الحصول للحصول يعني نوع أنواع المتاحة',
    removed: 'أب أم أخ زيارة عين سنة سنوات يوم ايام لقاء اعادة باسم شخصا عام عامة عدد الوقت',
  }),
  ps: buildStopWords('ps', {
    added: `د په له ته او یا چې کې څخه سره لپاره پر تر باندې دا دغه هغه دې هغوی زه ما زما مې موږ
      تاسو ستاسو یې خپل خپله خپلې دی ده دي و وو وه وي شي شو شوه شوی شوې شم کوي کړي کړم کوم کومه
      کولی کولای کېږي به نه هم یو یوه څه څنګه څوک چېرته کله ولې څومره آیا که خو باید غواړم اړه`,
  }),
  fa: buildStopWords('fa', {
    added: `و یا در به از که را با برای بر تا این آن من ما شما او آنها خود هم یک است هست هستند بود
      باشد شد شده شود می نمی میشود کند کنم کنید کرد کرده کردن دارد دارم ها های ای ام چه چی چیست
      کیست کجا کجاست کی چرا چگونه چطور چند چقدر کدام آیا اگر اما باید میتوانم توانم میخواهم`,
  }),
  ti: buildStopWords('ti', {
    added: `ኣብ ናብ ካብ ምስ ናይ ከም ስለ ብዛዕባ እቲ እታ እቶም ነቲ ነታ ኣብቲ እዚ እዛ እዩ እያ እዮም እየ ኣሎ ኣለዎ ነይሩ ድማ ከኣ
      ግን ወይ እውን ኣነ ናተይ ንሕና ንሱ ንሳ ንሶም እንታይ ከመይ ብኸመይ ኣበይ መዓስ መን ስለምንታይ ክንደይ ኣየናይ ዶ ድዩ እኽእል እደሊ`,
  }),
  ru: buildStopWords('ru', {
    library: russian,
    added:
      'это такое какие какое каком каких каков сколько почему могу нужно хочу мои мою моего моей найти получить',
    removed: 'жизнь человек',
  }),
};

export function isStopWord(foldedWord: string, lang: Language): boolean {
  return STOP_WORDS[lang].has(foldedWord);
}

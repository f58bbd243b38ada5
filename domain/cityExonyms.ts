import { foldText } from './folding';

/** Model-written spellings of large cities in the Cyrillic, Arabic and Ethiopic scripts. */
const EXONYMS: Record<string, string[]> = {
  Paris: ['Париж', 'باريس', 'پاریس', 'ፓሪስ'],
  Marseille: ['Марсель', 'مرسيليا', 'مارسيليا', 'مارسی', 'ማርሰይ', 'ማርሴይ'],
  Lyon: ['Лион', 'ليون', 'ሊዮን', 'ልዮን'],
  Toulouse: ['Тулуза', 'تولوز', 'ቱሉዝ'],
  Nice: ['Ницца', 'نيس', 'ኒስ'],
  Nantes: ['Нант', 'نانت', 'ናንት'],
  Montpellier: ['Монпелье', 'مونبلييه', 'مونپلیه', 'ሞንፐልየ'],
  Strasbourg: ['Страсбург', 'ستراسبورغ', 'استراسبورگ', 'ስትራስቡርግ'],
  Bordeaux: ['Бордо', 'بوردو', 'ቦርዶ'],
  Lille: ['Лилль', 'Лиль', 'ليل', 'ሊል'],
  Rennes: ['Ренн', 'رين', 'رن', 'ረን'],
  Toulon: ['Тулон', 'تولون', 'ቱሎን'],
  Reims: ['Реймс', 'رانس', 'رنس', 'ራንስ'],
  Dijon: ['Дижон', 'ديجون', 'دیژون', 'ዲጆን'],
  Grenoble: ['Гренобль', 'غرونوبل', 'گرنوبل', 'ግረኖብል'],
  Rouen: ['Руан', 'روان', 'ሩዋን'],
  Metz: ['Мец', 'ميتز', 'متز', 'ሜትዝ'],
  Nancy: ['Нанси', 'نانسي', 'ናንሲ'],
  Orléans: ['Орлеан', 'أورليان', 'اورلئان', 'ኦርለያን'],
  Calais: ['Кале', 'كاليه', 'کاله', 'ካለ', 'ካሌ'],
};

// Pashto's folding includes that of every other language written in Arabic script.
function foldExonym(text: string): string {
  return foldText(text.trim(), 'ps');
}

/** The French names of the cities that have an exonym starting with `query`. */
export function findCityNamesByExonym(query: string): string[] {
  const prefix = foldExonym(query);
  if (prefix.length < 2 || /[a-z\d]/.test(prefix)) return [];
  return Object.keys(EXONYMS).filter(name =>
    EXONYMS[name].some(exonym => foldExonym(exonym).startsWith(prefix)),
  );
}

import type { Bundle, Names, Sheet } from '../../../domain/content';
import { type Language, LANGUAGES } from '../../../domain/languages';
import { listTranslationNotices, localize, localizeField } from '../../../domain/localize';
import { groupBy } from '../../collections';
import { buildTextProfile, listDifferences, type TextProfile } from './compareTexts';

const CATEGORY_TITLES = {
  untranslated: 'Untranslated, wholly or in part',
  outdated: 'Outdated (older than the French)',
  different: 'Different from the French',
  machine: 'Machine-made, to be checked by a person',
} as const;

type Category = keyof typeof CATEGORY_TITLES;

interface Finding {
  category: Category;
  /** A sheet's id, or the kind and id of another record. */
  subject: string;
  lang: Language;
  detail?: string;
}

function compareLanguages(subject: string, getProfile: (lang: Language) => TextProfile): Finding[] {
  const frenchProfile = getProfile('fr');
  return LANGUAGES.flatMap(lang =>
    listDifferences(getProfile(lang), frenchProfile).map((detail): Finding => ({
      category: 'different',
      subject,
      lang,
      detail,
    })),
  );
}

function reviewSheet({ id: subject, translations }: Sheet): Finding[] {
  const notices = LANGUAGES.flatMap(lang =>
    listTranslationNotices(translations, lang, false)
      // A missing translation is not machine-made, even when its French fallback is.
      .filter(notice => notice !== 'machine' || translations[lang]?.origin === 'machine')
      .map((category): Finding => ({ category, subject, lang })),
  );
  const differences = compareLanguages(subject, lang => {
    const [title, summary, body] = (['title', 'summary', 'body'] as const).map(
      field => localizeField(translations, field, lang).text,
    );
    return buildTextProfile(`${title}\n${summary}`, body);
  });
  return [...notices, ...differences];
}

function reviewTexts(subject: string, texts: Names): Finding[] {
  const untranslated = LANGUAGES.filter(lang => localize(texts, lang).lang !== lang).map(
    (lang): Finding => ({ category: 'untranslated', subject, lang }),
  );
  const differences = compareLanguages(subject, lang =>
    buildTextProfile('', localize(texts, lang).text),
  );
  return [...untranslated, ...differences];
}

/** Lists the translators' work. A place is covered by its template. */
export function reviewTranslations({ themes, needs, sheets, pages, terms }: Bundle): Finding[] {
  return [
    ...sheets.filter(sheet => sheet.templateId === undefined).flatMap(reviewSheet),
    ...themes.flatMap(({ id, names }) => reviewTexts(`theme ${id}`, names)),
    ...needs.flatMap(({ id, names }) => reviewTexts(`need ${id}`, names)),
    ...pages.flatMap(({ slug, bodies }) => reviewTexts(`page ${slug}`, bodies)),
    ...terms.flatMap(({ id, explanations }) => reviewTexts(`term ${id}`, explanations)),
  ];
}

/** One line for all the subjects that have the same finding in the same languages. */
function formatCategory(findings: Finding[]): string[] {
  const bySubject = groupBy(findings, ({ subject, detail }) => [`${subject} ${detail}`]);
  const entries = Array.from(bySubject.values(), group => ({
    ...group[0],
    languages: group.map(({ lang }) => lang).join(' '),
  }));
  const byFinding = groupBy(entries, ({ languages, detail }) => [`${languages} ${detail}`]);
  return Array.from(byFinding.values(), group => {
    const { languages, detail } = group[0];
    const line = `  [${languages}] ${group.map(({ subject }) => subject).join(', ')}`;
    return detail ? `${line}: ${detail}` : line;
  });
}

export function formatFindings(findings: Finding[]): string[] {
  return Object.entries(CATEGORY_TITLES).flatMap(([category, title]) => {
    const lines = formatCategory(findings.filter(finding => finding.category === category));
    return lines.length > 0 ? [`${title}:`, ...lines] : [`${title}: none`];
  });
}

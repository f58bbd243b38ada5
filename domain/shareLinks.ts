import type { Language } from './languages';

/** The address of the shared page. It holds sheet ids and a language, nothing about the person. */
export function buildShareLink(publicUrl: string, sheetIds: string[], lang: Language): string {
  return `${publicUrl}/s/${sheetIds.join(',')}?lang=${lang}`;
}

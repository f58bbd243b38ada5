import * as v from 'valibot';
import { idSchema } from './content';
import type { Language } from './languages';
import { LIMITS } from './limits';

/** The address of the shared page. It holds sheet ids and a language, nothing about the person. */
export function buildShareLink(publicUrl: string, sheetIds: string[], lang: Language): string {
  return `${publicUrl}/s/${sheetIds.join(',')}?lang=${lang}`;
}

/** The same page at an address that the app does not claim, so that phones open it in a browser. */
export function buildPrintLink(publicUrl: string, sheetIds: string[], lang: Language): string {
  return `${publicUrl}/print/${sheetIds.join(',')}?lang=${lang}`;
}

/** The distinct sheet ids in a link's `ids` segment, or undefined when the segment is invalid. */
export function parseSheetIds(idsSegment: string): string[] | undefined {
  const sheetIds = [...new Set(idsSegment.replace(/\/$/, '').split(','))];
  const isValid = sheetIds.length <= LIMITS.handoutSize && sheetIds.every(id => v.is(idSchema, id));
  return isValid ? sheetIds : undefined;
}

import { createHash } from 'node:crypto';
import { LIMITS } from '../../../domain/limits';
import { foldKey, stripNumberFormat } from '../values';

// Favourites and shared links hold these ids: any change to their form breaks both.
const SEPARATOR = '--';
const HASH_LENGTH = 12;

function buildHashedId(templateId: string, parts: string[]): string {
  const hash = createHash('sha256')
    .update([templateId, ...parts].join('\n'))
    .digest('hex');
  const suffix = SEPARATOR + hash.slice(0, HASH_LENGTH);
  return templateId.slice(0, LIMITS.idLength - suffix.length) + suffix;
}

/** "007", "7" and "7.0" give one id, because a spreadsheet turns each into the others. */
export function buildIdFromRowId(templateId: string, rowId: string): string {
  const key = stripNumberFormat(rowId)
    .replace(/^0+(?=\d+$)/, '')
    .toLowerCase();
  const id = templateId + SEPARATOR + key;
  const isUsable = /^[\w-]+$/.test(key) && id.length <= LIMITS.idLength;
  return isUsable ? id : buildHashedId(templateId, [key]);
}

export function buildIdFromAddress(
  templateId: string,
  name: string,
  street: string,
  cityCode: string,
): string {
  return buildHashedId(templateId, [foldKey(name), foldKey(street), cityCode]);
}

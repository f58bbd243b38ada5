import type { Language } from '../../domain/languages';
import type { LocalizedText } from '../../domain/localize';
import type { ContentDatabase } from '../db/database';
import { prepare } from '../db/sqlite';

const SELECT_TEXT_FIELD = 'SELECT translations ->> ? FROM texts WHERE id = ?';
const SELECT_ADDRESS = `SELECT attributes ->> '$.contact.address' FROM sheets WHERE id = ?`;
const POSTAL_TOWN_PATTERN = /\b\d{5} .+$/;

/** Extracts in SQL, which is faster than parsing all the translations. */
export function readBody(database: ContentDatabase, textId: string, lang: Language): LocalizedText {
  const select = prepare<string | null>(database, SELECT_TEXT_FIELD).pluck();
  return { text: select.get(`$.${lang}.body`, textId) ?? '', lang };
}

/** The postal code and town of the sheet's address, or an empty string. */
export function readPostalTown(database: ContentDatabase, sheetId: string): string {
  const address = prepare<string | null>(database, SELECT_ADDRESS).pluck().get(sheetId);
  return address?.match(POSTAL_TOWN_PATTERN)?.[0] ?? '';
}

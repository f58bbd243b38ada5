import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import type { Need, Sheet, Term, Theme } from '../../../domain/content';
import { buildSheet } from '../../fixtures/builders';
import { getRunPath } from './runDirectory';

/** Imported sheets go under a need and in a city that no other test lists. */
const IMPORT_TARGET = { needId: 'volunteer', cityCode: '48095' };

export const getServerUrl = (): string => process.env.PUBLIC_URL!;
export const getAppUrl = (): string => process.env.JALON_APP_URL!;

async function fetchJson(path: string) {
  const response = await fetch(getServerUrl() + path);
  if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
  return response.json();
}

async function fetchListItem(path: string, id: string) {
  const { items } = await fetchJson(path);
  const item = items.find(candidate => candidate.id === id);
  if (!item) throw new Error(`GET ${path} has no item with id "${id}"`);
  return item;
}

export const fetchTheme = (id: string): Promise<Theme> => fetchListItem('/themes', id);
export const fetchNeed = (id: string): Promise<Need> => fetchListItem('/needs', id);
export const fetchTerm = (id: string): Promise<Term> => fetchListItem('/terms', id);
export const fetchSheet = (id: string): Promise<Sheet> => fetchJson(`/sheets/${id}`);

export async function runContentCommand(...commandArguments: string[]): Promise<void> {
  await promisify(execFile)('npm', ['run', 'content', '--', ...commandArguments]);
}

/** Publishes a sheet that belongs to the calling test alone, and returns its id. */
export async function importSheet(overrides: Partial<Sheet> = {}): Promise<string> {
  const need = await fetchNeed(IMPORT_TARGET.needId);
  const sheet = buildSheet({
    id: `test-${randomUUID()}`,
    themeId: need.themeId,
    needIds: [need.id],
    scope: 'city',
    cityCodes: [IMPORT_TARGET.cityCode],
    ...overrides,
  });
  const bundlePath = getRunPath(`${sheet.id}.json`);
  writeFileSync(bundlePath, JSON.stringify({ sheets: [sheet] }));
  await runContentCommand('import', bundlePath);
  return sheet.id;
}

export function readStoredEventNames(installId: string): unknown[] {
  const database = new Database(process.env.EVENTS_DATABASE_PATH, { readonly: true });
  try {
    return database.prepare('SELECT name FROM events WHERE install_id = ?').pluck().all(installId);
  } finally {
    database.close();
  }
}

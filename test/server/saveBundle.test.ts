import { summarizeSheet } from '../../domain/sheetList';
import { listThemes } from '../../server/db/records';
import { saveBundle } from '../../server/db/saveBundle';
import { setSheetStatus } from '../../server/db/saveSheets';
import { findSheet, iterateSheets, listSummaries } from '../../server/db/sheets';
import { buildBundle, buildSheet, buildTheme, buildTranslation } from '../fixtures/builders';
import { createTestDatabase } from '../support/server';

let database;
let close;

beforeEach(() => {
  ({ database, close } = createTestDatabase());
});
afterEach(() => close());

const saveSheets = (...sheets) => saveBundle(database, buildBundle({ sheets }));
const buildText = title => ({ fr: buildTranslation({ title }) });
const countTexts = () => database.prepare('SELECT count(*) FROM texts').pluck().get();
const getSummaryRecord = id => listSummaries(database, [id])[0];

const fullSheet = buildSheet({
  scope: 'city',
  cityCodes: ['69123'],
  organiser: 'Organisme de test',
  lat: 45.75,
  lng: 4.85,
  contact: { phone: '01 99 00 12 34' },
  source: { name: 'Source de test', date: '2026-01-01' },
  translations: { ...buildText('Cours'), ar: buildTranslation({ title: 'دروس' }) },
});

test('a saved sheet reads back whole', () => {
  saveSheets(fullSheet);
  expect([...iterateSheets(database)]).toEqual([fullSheet]);
});

test('a stored summary equals the one that the phone derives', () => {
  saveSheets(fullSheet);
  expect(getSummaryRecord('class').summary).toEqual(summarizeSheet(fullSheet, 'Lyon'));
});

test('counts added, changed and unchanged records per kind', () => {
  saveSheets(buildSheet({ id: 'a' }), buildSheet({ id: 'b' }));
  const { counts } = saveSheets(
    buildSheet({ id: 'a' }),
    buildSheet({ id: 'b', status: 'draft' }),
    buildSheet({ id: 'c' }),
  );
  expect(counts.sheets).toEqual({ added: 1, changed: 1, unchanged: 1 });
  expect(counts.themes).toEqual({ added: 0, changed: 0, unchanged: 1 });
});

test('another key order is not a change', () => {
  saveSheets(fullSheet);
  const reordered = Object.fromEntries(Object.entries(fullSheet).reverse());
  expect(saveSheets(reordered).counts.sheets.unchanged).toBe(1);
});

test('an archived sheet takes new text, stays archived and is reported', () => {
  saveSheets(buildSheet());
  setSheetStatus(database, 'class', 'archived');
  const translations = buildText('Nouveau');
  expect(saveSheets(buildSheet({ translations })).keptArchivedIds).toEqual(['class']);
  expect(findSheet(database, 'class')).toMatchObject({ status: 'archived', translations });
});

test('setSheetStatus returns the previous status, or undefined for an unknown id', () => {
  saveSheets(buildSheet());
  expect(setSheetStatus(database, 'class', 'archived')).toBe('published');
  expect(setSheetStatus(database, 'unknown', 'archived')).toBeUndefined();
});

test('a failing record rolls the whole bundle back', () => {
  const sheets = [buildSheet(), buildSheet({ id: 'place', templateId: 'missing' })];
  const bundle = buildBundle({ themes: [buildTheme()], sheets });
  expect(() => saveBundle(database, bundle)).toThrow('no sheet "missing"');
  expect([listThemes(database), [...iterateSheets(database)]]).toEqual([[], []]);
});

test('the code of a merged commune is stored as today’s', () => {
  saveSheets(buildSheet({ scope: 'city', cityCodes: ['74011', '74010'] }));
  expect(findSheet(database, 'class').cityCodes).toEqual(['74010']);
});

test.each([
  [{ scope: 'national' }, null],
  [{ scope: 'department', departments: ['23', '2A'] }, 'Creuse, Corse-du-Sud'],
  [
    { scope: 'city', cityCodes: ['75118', '69123', '59350', '31555', '06088'] },
    'Paris 18e, Lyon, Lille +2',
  ],
])('names the area of %j', (area, areaName) => {
  saveSheets(buildSheet(area));
  expect(getSummaryRecord('class').summary.areaName).toBe(areaName);
});

describe('templates', () => {
  const template = buildSheet({ id: 'library', status: 'draft', translations: buildText('Avant') });
  const editedTemplate = { ...template, translations: buildText('Après') };

  beforeEach(() => {
    saveSheets(...['a', 'b'].map(id => buildSheet({ id, templateId: 'library' })), template);
  });

  test('instances share one stored text', () => {
    expect(findSheet(database, 'a').translations).toEqual(template.translations);
    expect(countTexts()).toBe(1);
  });

  test('instances follow a template that is saved alone', () => {
    const { revision } = getSummaryRecord('a');
    saveSheets(editedTemplate);
    expect(findSheet(database, 'a').translations).toEqual(editedTemplate.translations);
    expect(getSummaryRecord('a').revision).not.toBe(revision);
  });

  test('a replaced text is deleted', () => {
    saveSheets(editedTemplate);
    expect(countTexts()).toBe(1);
  });

  test('an instance cannot serve as a template', () => {
    expect(() => saveSheets(buildSheet({ templateId: 'a' }))).toThrow('has a templateId itself');
  });
});

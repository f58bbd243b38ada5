import type { Bundle } from '../../domain/content';
import type { ContentDatabase } from '../db/database';
import { listStoredPlaces } from '../db/sheets';
import { buildPlaces } from './places/buildPlaces';
import { createCityLookup } from './places/cityLookup';
import { findMissingPlaces } from './places/missingPlaces';
import { listIdConflicts, listPlacesToUpdate } from './places/storedPlaces';
import type { Diagnostics } from './problems';
import { readBundleFile } from './readers/bundleFile';
import { isDirectory, readContentDirectory } from './readers/contentDirectory';
import { type LocatedBundle, stripLocations } from './records';
import { addRecord, validateRecords } from './validation/validateRecords';
import { validateReferences } from './validation/validateReferences';

/** Reads bundles and content directories. Throws on any fault that needs no database to find. */
export function readContent(paths: string[], diagnostics: Diagnostics): LocatedBundle {
  const records = paths.flatMap(path => {
    const read = isDirectory(path) ? readContentDirectory : readBundleFile;
    return diagnostics.catchFileError(() => read(path, diagnostics)) ?? [];
  });
  const content = validateRecords(records, diagnostics);
  diagnostics.throwOnErrors();
  return content;
}

/** Adds the places of each sheet's `places.csv`. The table is ours, so a bad row is an error. */
function addPlaces(
  content: LocatedBundle,
  database: ContentDatabase,
  diagnostics: Diagnostics,
): void {
  const cities = createCityLookup(database);
  for (const { value: template, placesFile: file } of [...content.sheets.values()]) {
    const result = file && diagnostics.catchFileError(() => buildPlaces(file, template, cities));
    if (!result) continue;
    diagnostics.errors.push(
      ...result.unusableRows.map(({ problem }) => problem),
      ...listIdConflicts(database, template.id, result.places),
    );
    diagnostics.warnings.push(...result.warnings);
    for (const place of result.places) addRecord(content, 'sheets', place, diagnostics);

    const { absent } = findMissingPlaces(template.id, listStoredPlaces(database, template), result);
    if (absent.length > 0) {
      const message = `Published places of "${template.id}" that are not in this file: ${absent.length}. They stay published; the places command lists or archives them`;
      diagnostics.warnings.push({ file, message });
    }
  }
}

/** Validates `content` against `database`, which it only reads, and returns the records to save. */
export function resolveContent(
  content: LocatedBundle,
  database: ContentDatabase,
  diagnostics: Diagnostics,
): Bundle {
  validateReferences(content, database, diagnostics);
  addPlaces(content, database, diagnostics);
  diagnostics.throwOnErrors();

  const bundle = stripLocations(content);
  const updatedPlaces = bundle.sheets
    .flatMap(sheet => listPlacesToUpdate(database, sheet))
    .filter(place => !content.sheets.has(place.id));
  return { ...bundle, sheets: [...bundle.sheets, ...updatedPlaces] };
}

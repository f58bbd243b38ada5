import * as v from 'valibot';
import { type Sheet, sheetSchema } from '../../../domain/content';
import { hasCoordinates } from '../../../domain/distance';
import type { ContentDatabase } from '../../db/database';
import { saveBundle, type SaveReport } from '../../db/saveBundle';
import { setSheetStatus } from '../../db/saveSheets';
import { findSheet, listStoredPlaces } from '../../db/sheets';
import { writeAtomically } from '../../db/sqlite';
import { OperatorError } from '../../errors';
import { buildPlaces, type PlaceOptions, type PlacesResult } from '../places/buildPlaces';
import { createCityLookup } from '../places/cityLookup';
import { findMissingPlaces, type MissingPlaces } from '../places/missingPlaces';
import { listIdConflicts } from '../places/storedPlaces';
import { formatProblem, formatProblems, quoteValue } from '../problems';
import { describeIssue, getIssuePath } from '../validation/schemaIssues';
import { type CommandContext, withExistingDatabase } from './context';
import { printColumns, printList, printSaveReport, printWarnings } from './summary';

interface ImportPlacesOptions extends PlaceOptions {
  templateId: string;
  archiveMissing?: boolean;
  sourceName?: string;
  sourceDate?: string;
}

interface PlacesReport {
  result: PlacesResult;
  missingPlaces: MissingPlaces;
  saveReport: SaveReport;
}

function loadTemplate(database: ContentDatabase, options: ImportPlacesOptions): Sheet {
  const { templateId, sourceName, sourceDate } = options;
  const template = findSheet(database, templateId);
  if (!template) throw new OperatorError(`--like: No sheet ${quoteValue(templateId)}`);
  if (template.templateId) {
    throw new OperatorError(`--like: "${templateId}" is a place. Use "${template.templateId}"`);
  }
  if (sourceName === undefined && sourceDate === undefined) return template;

  const source = { ...(sourceName ? { name: sourceName } : template.source), date: sourceDate };
  const { success, output, issues } = v.safeParse(sheetSchema.entries.source, source);
  if (success) return { ...template, source: output };
  throw new OperatorError(`--source-${getIssuePath(issues[0])[0]}: ${describeIssue(issues[0])}`);
}

function savePlaces(
  database: ContentDatabase,
  file: string,
  options: ImportPlacesOptions,
  context: CommandContext,
): PlacesReport {
  const template = loadTemplate(database, options);
  context.printNotice(`Reading ${file}…`);
  const result = buildPlaces(file, template, createCityLookup(database), options);
  printColumns(result.headersByField, context);
  if (result.places.length === 0) {
    const rowProblems = result.unusableRows.map(({ problem }) => problem);
    throw new OperatorError(formatProblems([{ file, message: 'No usable row' }, ...rowProblems]));
  }
  const conflicts = listIdConflicts(database, template.id, result.places);
  if (conflicts.length > 0) throw new OperatorError(formatProblems(conflicts));

  context.printNotice(`Saving (places: ${result.places.length})…`);
  const storedPlaces = listStoredPlaces(database, template);
  const missingPlaces = findMissingPlaces(template.id, storedPlaces, result);
  if (options.archiveMissing) {
    for (const { id } of missingPlaces.absent) setSheetStatus(database, id, 'archived');
  }
  const sheets = result.places.map(({ value }) => value);
  const bundle = { themes: [], needs: [], sheets, pages: [], terms: [], synonyms: [] };
  return { result, missingPlaces, saveReport: saveBundle(database, bundle) };
}

function describePlace({ id, organiser, contact }: Sheet): string {
  return `${id}: ${[organiser, contact?.address].filter(Boolean).join(', ')}`;
}

export function importPlaces(
  file: string,
  options: ImportPlacesOptions,
  context: CommandContext,
): void {
  const { result, missingPlaces, saveReport } = withExistingDatabase(
    context.databasePath,
    database => writeAtomically(database, () => savePlaces(database, file, options, context)),
  );
  const absentTitle = options.archiveMissing
    ? 'Missing from the file, now archived'
    : 'Missing from the file, still published (--archive-missing archives them)';
  const uncertainTitle = 'Still published, because an unusable row may be theirs';
  const unusableLines = result.unusableRows.map(({ problem }) => formatProblem(problem));
  const unlocatedCount = result.places.filter(({ value }) => !hasCoordinates(value)).length;

  printWarnings(result.warnings, context);
  printList('Unusable rows', unusableLines, context);
  printList(absentTitle, missingPlaces.absent.map(describePlace), context);
  printList(uncertainTitle, missingPlaces.uncertain.map(describePlace), context);
  options.exclusions?.forEach(({ column, value }, index) => {
    context.print(`Rows left out by ${column}=${value}: ${result.excludedRowCounts[index]}`);
  });
  if (unlocatedCount > 0) context.print(`Places without coordinates: ${unlocatedCount}`);
  printSaveReport(saveReport, context);
}

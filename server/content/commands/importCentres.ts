import { replaceCityCentres } from '../../db/cities';
import type { ContentDatabase } from '../../db/database';
import { prepare } from '../../db/sqlite';
import { OperatorError } from '../../errors';
import { createCityLookup } from '../places/cityLookup';
import { formatProblem, formatProblems } from '../problems';
import { type CentreField, readCentresFile } from '../readers/centresFile';
import type { ColumnOverrides } from '../readers/table';
import { type CommandContext, withExistingDatabase } from './context';
import { printColumns, printList } from './summary';

function countInexactCentres(database: ContentDatabase): number {
  const sql = 'SELECT count(*) FROM cities WHERE is_centre_estimated OR lat IS NULL';
  return prepare(database, sql).pluck().get() as number;
}

export function importCentres(
  file: string,
  columns: ColumnOverrides<CentreField> | undefined,
  context: CommandContext,
): void {
  withExistingDatabase(context.databasePath, database => {
    context.printNotice(`Reading ${file}…`);
    const cities = createCityLookup(database);
    const { centres, unusableRows, headersByField } = readCentresFile(file, cities, columns);
    printColumns(headersByField, context);
    if (centres.length === 0) {
      throw new OperatorError(
        formatProblems([{ file, message: 'No usable row' }, ...unusableRows]),
      );
    }
    const changedCount = replaceCityCentres(database, centres);
    printList('Unusable rows', unusableRows.map(formatProblem), context);
    context.print(`centres: ${changedCount} changed, ${centres.length - changedCount} unchanged`);
    context.print(
      `Cities whose centre is still estimated or unknown: ${countInexactCentres(database)}`,
    );
  });
}

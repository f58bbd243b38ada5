import { setSheetStatus } from '../../db/saveSheets';
import { findSheet, listTemplateInstances } from '../../db/sheets';
import { writeAtomically } from '../../db/sqlite';
import { OperatorError } from '../../errors';
import { quoteValue } from '../problems';
import { listAreaProblems } from '../validation/validateReferences';
import { type CommandContext, withExistingDatabase } from './context';

export interface StatusOptions {
  /** Changes the places that share the sheet’s text, instead of the sheet. */
  places?: boolean;
}

export function changeStatus(
  id: string,
  status: 'archived' | 'published',
  { places: targetsPlaces }: StatusOptions,
  context: CommandContext,
): void {
  const lines = withExistingDatabase(context.databasePath, database =>
    writeAtomically(database, () => {
      const sheet = findSheet(database, id);
      if (!sheet) throw new OperatorError(`No sheet ${quoteValue(id)} in ${context.databasePath}`);
      const places = listTemplateInstances(database, id).filter(place => place.status !== status);
      if (targetsPlaces) {
        for (const place of places) setSheetStatus(database, place.id, status);
        return [`Places of "${id}" now ${status}: ${places.length}`];
      }

      const [problem] = status === 'published' ? listAreaProblems(sheet) : [];
      if (problem) throw new OperatorError(`sheet "${id}": ${problem.field}: ${problem.message}`);
      setSheetStatus(database, id, status);
      const summary = `Sheet "${id}" ${sheet.status === status ? 'was already' : 'is now'} ${status}`;
      const hint = `Its places that are not ${status}: ${places.length}. Change them with --places`;
      return places.length > 0 ? [summary, hint] : [summary];
    }),
  );
  context.print(lines.join('\n'));
}

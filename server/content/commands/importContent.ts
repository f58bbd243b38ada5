import { saveBundle } from '../../db/saveBundle';
import { writeAtomically } from '../../db/sqlite';
import { readContent, resolveContent } from '../loadContent';
import { Diagnostics } from '../problems';
import { type CommandContext, hasDatabase, withDatabase } from './context';
import { printSaveReport, printWarnings } from './summary';

export function importContent(paths: string[], context: CommandContext): void {
  const { databasePath } = context;
  const diagnostics = new Diagnostics();
  context.printNotice(`Reading ${paths.join(', ')}…`);
  const content = readContent(paths, diagnostics);

  if (!hasDatabase(databasePath)) context.printNotice(`Creating ${databasePath}…`);
  const report = withDatabase(databasePath, database =>
    writeAtomically(database, () => {
      const bundle = resolveContent(content, database, diagnostics);
      context.printNotice(`Saving (sheets: ${bundle.sheets.length})…`);
      return saveBundle(database, bundle);
    }),
  );
  printWarnings(diagnostics.warnings, context);
  printSaveReport(report, context);
}

import { readSnapshot } from '../../db/sqlite';
import { readContent, resolveContent } from '../loadContent';
import { Diagnostics } from '../problems';
import { RECORD_KINDS } from '../records';
import { formatFindings, reviewTranslations } from '../review/reviewTranslations';
import { type CommandContext, hasDatabase, withDatabase } from './context';
import { printWarnings } from './summary';

/** Accepts what `import` would accept, so references may resolve to an existing database. */
export function checkContent(paths: string[], context: CommandContext): void {
  const diagnostics = new Diagnostics();
  const content = readContent(paths, diagnostics);
  const databasePath = hasDatabase(context.databasePath) ? context.databasePath : ':memory:';
  const bundle = withDatabase(databasePath, database =>
    readSnapshot(database, () => resolveContent(content, database, diagnostics)),
  );
  printWarnings(diagnostics.warnings, context);
  context.print(formatFindings(reviewTranslations(bundle)).join('\n'));
  context.print(`Valid. ${RECORD_KINDS.map(kind => `${kind}: ${bundle[kind].length}`).join(', ')}`);
}

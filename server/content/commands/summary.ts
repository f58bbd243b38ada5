import type { SaveReport } from '../../db/saveBundle';
import { formatProblems, type Problem } from '../problems';
import { RECORD_KINDS } from '../records';
import type { CommandContext } from './context';

export function printWarnings(warnings: Problem[], context: CommandContext): void {
  if (warnings.length > 0) context.printNotice(`Warnings:\n${formatProblems(warnings)}`);
}

/** Prints `title` with a count and then `lines`, or nothing when there are no lines. */
export function printList(title: string, lines: string[], context: CommandContext): void {
  if (lines.length > 0) context.print([`${title}: ${lines.length}`, ...lines].join('\n  '));
}

export function printSaveReport(report: SaveReport, context: CommandContext): void {
  const lines = RECORD_KINDS.flatMap(kind => {
    const { added, changed, unchanged } = report.counts[kind];
    if (added + changed + unchanged === 0) return [];
    return [`${kind}: ${added} added, ${changed} changed, ${unchanged} unchanged`];
  });
  printList('Left archived (only "publish ID" brings one back)', report.keptArchivedIds, context);
  context.print(lines.join('\n') || 'The input holds no record');
}

export function printColumns(headersByField: Map<string, string>, context: CommandContext): void {
  const columns = Array.from(headersByField, ([field, header]) => `${field}=${header}`);
  context.printNotice(`Columns: ${columns.join(', ')}`);
}

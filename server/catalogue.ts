import type { ContentDatabase } from './db/database';
import { listDepartmentRevisions, listTopicRevisions, type Topic } from './db/publishedSheets';
import { listSummaries, type SheetRevision, type SummaryRecord } from './db/sheets';

/**
 * The one in-memory copy of the sheets' summaries, shared by lists, the offline guide and search.
 * SQL selects the sheets, and after an import only those with a new revision are read again.
 */
export class Catalogue {
  private readonly database: ContentDatabase;
  private readonly records = new Map<string, SummaryRecord>();

  constructor(database: ContentDatabase) {
    this.database = database;
  }

  listTopicRecords(topic: Topic): SummaryRecord[] {
    return this.loadRecords(listTopicRevisions(this.database, topic));
  }

  listDepartmentRecords(departmentCode: string | undefined): SummaryRecord[] {
    return this.loadRecords(listDepartmentRevisions(this.database, departmentCode));
  }

  /** Outside `readSnapshot`, a record can be newer than its entry in `revisions`. */
  loadRecords(revisions: SheetRevision[]): SummaryRecord[] {
    const staleIds = revisions
      .filter(({ id, revision }) => this.records.get(id)?.revision !== revision)
      .map(({ id }) => id);
    for (const record of listSummaries(this.database, staleIds)) {
      this.records.set(record.id, record);
    }
    return revisions.flatMap(({ id }) => this.records.get(id) ?? []);
  }
}

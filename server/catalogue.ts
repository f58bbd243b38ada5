import { cacheByContentVersion, type ContentDatabase } from './db/database';
import { listDepartmentRevisions, listTopicRevisions, type Topic } from './db/publishedSheets';
import { listSummaries, type SheetRevision, type SummaryRecord } from './db/sheets';
import { SheetIndex } from './sheetIndex';

/**
 * The one in-memory copy of the sheets' summaries, shared by lists, the offline guide and search.
 * SQL selects the sheets, and after an import only those with a new revision are read again.
 */
export class Catalogue {
  private readonly database: ContentDatabase;
  private readonly records = new Map<string, SummaryRecord>();
  private readonly getIndexes: () => Map<string, SheetIndex>;

  constructor(database: ContentDatabase) {
    this.database = database;
    this.getIndexes = cacheByContentVersion(database, () => new Map());
  }

  /** Call it inside `readSnapshot`. */
  getIndex(topic: Topic): SheetIndex {
    const key = `${topic.needId ?? ''} ${topic.themeId ?? ''}`;
    const indexes = this.getIndexes();
    let index = indexes.get(key);
    if (!index) {
      const records = this.loadRecords(listTopicRevisions(this.database, topic));
      index = new SheetIndex(records.map(({ summary }) => summary));
      // Keeping empty indexes would let requests for unknown ids fill the memory.
      if (records.length > 0) indexes.set(key, index);
    }
    return index;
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

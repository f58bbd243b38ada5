import { type Language, LANGUAGES } from '../../domain/languages';
import { getOrCreate } from '../collections';
import { analyzeFields, type Fields } from './fields';
import {
  type AnalyzedDocument,
  createEmptyIndex,
  type InvertedIndex,
  updateIndex,
} from './invertedIndex';
import { Vocabulary } from './vocabulary';

/** Organisers and towns are apart: thousands of them would distort the rarity of French words. */
type IndexName = Language | 'names';

const INDEX_NAMES: IndexName[] = [...LANGUAGES, 'names'];

export type Document = Partial<Record<IndexName, Fields>>;

/** The inverted indexes. A document has the same id in all of them. */
export interface Corpus {
  indexes: Record<IndexName, InvertedIndex>;
  idsByKey: Map<string, number>;
  /** Greater than every document id. */
  idLimit: number;
}

function createEmptyCorpus(): Corpus {
  const entries = INDEX_NAMES.map(name => [
    name,
    createEmptyIndex(new Vocabulary(name === 'names' ? 'fr' : name)),
  ]);
  return { indexes: Object.fromEntries(entries), idsByKey: new Map(), idLimit: 0 };
}

/** Builds the successor of a corpus, analyzing only the documents that are new. */
export class CorpusBuilder {
  private readonly previous: Corpus;
  private readonly previousIds: Set<number>;
  private readonly idsByKey = new Map<string, number>();
  private readonly addedByIndex = new Map<IndexName, AnalyzedDocument[]>();
  private nextId = 0;

  constructor(previous: Corpus = createEmptyCorpus()) {
    this.previous = previous;
    this.previousIds = new Set(previous.idsByKey.values());
  }

  /** Returns the document's id. `key` must change with its content: a known one is not analyzed. */
  addDocument(key: string, document: Document): number {
    return getOrCreate(
      this.idsByKey,
      key,
      () => this.previous.idsByKey.get(key) ?? this.analyzeDocument(document),
    );
  }

  keepDocument(key: string, id: number): void {
    this.idsByKey.set(key, id);
  }

  /** The result holds the added and the kept documents only. */
  async buildCorpus(): Promise<Corpus> {
    const { previous, idsByKey, addedByIndex } = this;
    const idLimit = Math.max(previous.idLimit, this.nextId);
    const isKept = new Uint8Array(idLimit);
    for (const id of idsByKey.values()) isKept[id] = 1;
    const indexes = { ...previous.indexes };
    for (const name of INDEX_NAMES) {
      indexes[name] = await updateIndex(indexes[name], isKept, addedByIndex.get(name) ?? []);
      addedByIndex.delete(name);
    }
    return { indexes, idsByKey, idLimit };
  }

  private analyzeDocument(document: Document): number {
    while (this.previousIds.has(this.nextId)) this.nextId++;
    const id = this.nextId++;
    for (const name of INDEX_NAMES) {
      if (!document[name]) continue;
      const postings = analyzeFields(document[name], this.previous.indexes[name].vocabulary);
      if (postings.length > 0)
        getOrCreate(this.addedByIndex, name, () => []).push({ id, postings });
    }
    return id;
  }
}

import type { AsyncStorage } from '@react-native-async-storage/async-storage';

function sumLengths(values: Map<string, string>) {
  return [...values.values()].reduce((sum, value) => sum + value.length, 0);
}

/** Sizes count the UTF-16 code units of the values. As on a phone, `setMany` is a transaction. */
export class InMemoryStorage implements AsyncStorage {
  values: Map<string, string>;
  maxValueSize = 2_000_000;
  capacity = Infinity;

  constructor(entries: Record<string, string> = {}) {
    this.values = new Map(Object.entries(entries));
  }

  getUsedSize() {
    return sumLengths(this.values);
  }

  limitFreeSpace(freeSize: number) {
    this.capacity = this.getUsedSize() + freeSize;
  }

  listKeys(prefix = '') {
    return [...this.values.keys()].filter(key => key.startsWith(prefix));
  }

  /** Every key and value, as one text. */
  dumpContents() {
    return [...this.values].flat().join('\n');
  }

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async getAllKeys() {
    return this.listKeys();
  }

  setItem(key: string, value: string) {
    return this.setMany({ [key]: value });
  }

  async setMany(entries: Record<string, string>) {
    const nextValues = new Map(this.values);
    for (const [key, value] of Object.entries(entries)) {
      if (value.length > this.maxValueSize) throw new Error(`"${key}" exceeds maxValueSize`);
      nextValues.set(key, value);
    }
    if (sumLengths(nextValues) > this.capacity) throw new Error('Write exceeds capacity');
    this.values = nextValues;
  }

  removeItem(key: string) {
    return this.removeMany([key]);
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }

  async clear() {
    this.values.clear();
  }
}

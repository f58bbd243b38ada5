import type { Page } from '@playwright/test';

/** Every key and value in the page's IndexedDB databases, local storage and session storage. */
export function readStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const awaitResult = request =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });

    const entries = { ...localStorage, ...sessionStorage };
    for (const { name } of await indexedDB.databases()) {
      const database = await awaitResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all(
          [store.getAllKeys(), store.getAll()].map(awaitResult),
        );
        keys.forEach((key, index) => (entries[key] = values[index]));
      }
      database.close();
    }
    return entries;
  });
}

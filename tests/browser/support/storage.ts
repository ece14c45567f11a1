import type { Page } from '@playwright/test';

/** Every key and value that the page's origin has stored, as one text. */
export const storedText = (page: Page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const found = Object.entries(localStorage);
    for (const { name } of await indexedDB.databases()) {
      const db = await result(indexedDB.open(name));
      for (const store of db.objectStoreNames) {
        const values = () => db.transaction(store).objectStore(store);
        found.push(await result(values().getAllKeys()), await result(values().getAll()));
      }
      db.close();
    }
    return JSON.stringify(found);
  });

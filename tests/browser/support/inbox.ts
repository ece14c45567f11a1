import { createRecord } from '@gtd/core/records/edits';
import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { NodeDevice } from '../../support/nodeDevice';

export const sheet = (page: Page) => page.getByRole('dialog');
export const captureField = (page: Page) => page.getByRole('textbox', { name: 'Capture' });

/** Fills the Inbox from another device. The items show in this order. */
export async function seedInbox(account: NodeDevice, ...titles: string[]) {
  const edits = titles.map((title, sortOrder) =>
    createRecord('item', randomUUID(), { title, sortOrder }),
  );
  await account.save(...edits);
  await account.inStep();
  return edits.map(({ id }) => id);
}

/** Waits until the item of this title has reached the account's other device, with these fields. */
export function expectItem(account: NodeDevice, title: string, fields: Record<string, unknown>) {
  const item = () => account.all('item').find((other) => other.title === title) ?? {};
  return expect.poll(item, { intervals: [50] }).toMatchObject({ title, ...fields });
}

export async function pressKeys(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Makes every write to the browser's store fail as on a full disk, or work again. */
export function setDiskFull(page: Page, full: boolean) {
  return page.evaluate(`{
    window.realPut ??= IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = ${full}
      ? () => { throw new DOMException('', 'QuotaExceededError'); }
      : window.realPut;
    undefined;
  }`);
}

import { createRecord } from '@gtd/core/records/edits';
import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import type { NodeDevice } from '../../support/nodeDevice';

export const rows = (page: Page) => page.locator('[data-row]');
export const row = (page: Page, title: string) => rows(page).filter({ hasText: title });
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

/** Drags from the middle of a target, with a finger or with the mouse. */
export async function slide(target: Locator, by: 'touch' | 'mouse', right: number, down = 0) {
  const page = target.page();
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const path = Array.from({ length: 11 }, (_, step) => ({
    x: box.x + box.width / 2 + (right * step) / 10,
    y: box.y + box.height / 2 + (down * step) / 10,
  }));

  if (by === 'mouse') {
    for (const point of path) {
      await page.mouse.move(point.x, point.y);
      if (point === path[0]) await page.mouse.down();
    }
    return page.mouse.up();
  }
  const browser = await page.context().newCDPSession(page);
  for (const point of path) {
    const type = point === path[0] ? 'touchStart' : 'touchMove';
    await browser.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Makes every write to the browser's store fail as on a full disk, or work again. */
export function setDiskFull(page: Page, full: boolean) {
  return page.evaluate(`{
    window.realPut ??= IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = ${full}
      ? () => { throw new DOMException('The disk is full.', 'QuotaExceededError'); }
      : window.realPut;
    undefined;
  }`);
}

import { expect, type Locator, type Page } from '@playwright/test';
import type { FieldsInput } from '@gtd/core/records/types';
import type { NodeDevice } from '../../support/nodeDevice';

type ActionFields = Partial<FieldsInput<'item'>>;

/** Adds open actions in this order, and returns their ids once the backend has them. */
export async function seedActions(
  account: NodeDevice,
  titles: string[],
  fields: ActionFields = {},
) {
  const ids = await Promise.all(
    titles.map((title, at) =>
      account.create('item', { kind: 'action', title, sortOrder: at * 1024, ...fields }),
    ),
  );
  await account.inStep();
  return ids;
}

export async function seedAction(account: NodeDevice, title: string, fields: ActionFields = {}) {
  const [id] = await seedActions(account, [title], fields);
  return id!;
}

export const checkbox = (page: Page, title: string) =>
  page.getByRole('checkbox', { name: title, exact: true });

/** The button that opens an action's detail. */
export const rowOf = (page: Page, title: string) =>
  page.locator('[data-row]').filter({ has: page.getByText(title, { exact: true }) });

export const handleOf = (page: Page, title: string) =>
  checkbox(page, title).locator('..').getByRole('button', { name: 'Reorder' });

/** The titles of the drawn actions, from the top. */
export const titlesOn = (page: Page) =>
  page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));

export const expectOrder = (page: Page, titles: string[]) =>
  expect.poll(() => titlesOn(page)).toEqual(titles);

/** Presses on the middle of `from` and moves up or down by `distance`, as a finger or a mouse. */
export async function slide(
  from: Locator,
  distance: number,
  by: 'touch' | 'mouse',
  hold?: () => Promise<void>,
) {
  const page = from.page();
  // The list tidies up after a drop once the page is idle, which a hand is too slow to outrun.
  await page.evaluate(() => new Promise((idle) => requestIdleCallback(() => setTimeout(idle))));
  const box = (await from.boundingBox())!;
  const [x, top] = [box.x + box.width / 2, box.y + box.height / 2];
  const input = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', y?: number) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: y === undefined ? [] : [{ x, y }],
    });
  const nextFrame = () => page.evaluate(() => new Promise(requestAnimationFrame));

  if (by === 'mouse') await page.mouse.move(x, top);
  await (by === 'mouse' ? page.mouse.down() : touch('touchStart', top));
  const steps = Math.ceil(Math.abs(distance) / 16);
  for (let step = 1; step <= steps; step++) {
    const y = top + (distance * step) / steps;
    await (by === 'mouse' ? page.mouse.move(x, y) : touch('touchMove', y));
    await nextFrame();
  }
  await (hold ?? nextFrame)();
  await (by === 'mouse' ? page.mouse.up() : touch('touchEnd'));
}

/** Drags an action by its handle to where another one is. */
export async function dragTo(page: Page, title: string, target: string, by: 'touch' | 'mouse') {
  const from = await checkbox(page, title).boundingBox();
  const to = await checkbox(page, target).boundingBox();
  await slide(handleOf(page, title), to!.y - from!.y, by);
}

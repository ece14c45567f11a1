import { createRecord, deleteRecord } from '@gtd/core/records/edits';
import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { launchOptions } from '../support/chromium';
import { handleOf, seedActions } from './support/actionRows';
import { button, expect, field, goTo, row, test } from './support/fixtures';
import { slide } from './support/slide';

test.use({ launchOptions: { ...launchOptions, ignoreDefaultArgs: ['--hide-scrollbars'] } });

/** Every other row is taller than the list guesses. */
const titleAt = (at: number) => `Action ${at}.${at % 2 ? '' : ' with many words'.repeat(8)}`;

const topOf = async (target: Locator) => (await target.boundingBox())?.y;
const scroller = (page: Page) => page.locator('main .scroller:not([data-hidden] *)');
const scrollTo = (page: Page, top: number) =>
  scroller(page).evaluate(async (view, top) => {
    view.scroll(0, top);
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  }, top);

/** The first row that is wholly in view. */
async function firstInView(page: Page) {
  const id = await scroller(page).evaluate((view) => {
    const top = (element: Element) => element.getBoundingClientRect().top;
    const rows = [...view.querySelectorAll<HTMLElement>('[data-row]')];
    return rows.find((row) => top(row) >= top(view))?.dataset.row;
  });
  return page.locator(`[data-row="${id}"]`);
}

test('a long list keeps its place, and keys and fields work far down in it', async ({
  account,
  openDevice,
}) => {
  const ids = await seedActions(
    account,
    Array.from({ length: 300 }, (_, at) => titleAt(at)),
  );
  const page = await openDevice();
  const { keyboard } = page;
  await goTo(page, 'Next');

  await test.step("the scrollbar's thumb keeps up with the mouse", async () => {
    await expect(row(page, 'Action 0.')).toBeVisible();
    const { x, y, width, height } = (await scroller(page).boundingBox())!;
    await page.mouse.move(x + width - 7, y + 24);
    await page.mouse.down();
    for (let down = 24; down <= height; down += 40) {
      await page.mouse.move(x + width - 7, y + down + 30);
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await page.mouse.up();
    await expect(row(page, 'Action 299.')).toBeInViewport({ ratio: 1 });
    // End, below, is to meet rows that have never been drawn.
    await page.reload();
    await expect(row(page, 'Action 0.')).toBeVisible();
  });

  await scrollTo(page, 8000);
  const first = await firstInView(page);
  const top = await topOf(first);
  const indexOfFirst = () =>
    first.evaluate((row) => Number(row.closest<HTMLElement>('[data-index]')?.dataset.index));
  const index = await indexOfFirst();

  await test.step('rows come and go above the view', async () => {
    const newAction = (at: number) =>
      createRecord('item', randomUUID(), {
        kind: 'action',
        title: `New ${at}`,
        sortOrder: -at - 1,
      });
    await account.save(...Array.from({ length: 40 }, (_, at) => newAction(at)));
    await expect.poll(indexOfFirst).toBe(index + 40);
    expect(await topOf(first)).toBe(top);

    await goTo(page, 'Today');
    await account.save(...ids.slice(0, 50).map((id) => deleteRecord('item', id)));
    await account.inStep();
    await goTo(page, 'Next');
    await expect.poll(indexOfFirst).toBe(index - 10);
    expect(await topOf(first)).toBe(top);
  });

  await test.step('J starts in view, and the view follows a row that is moved', async () => {
    await keyboard.press('j');
    await expect(first).toBeFocused();
    for (let step = 1; step <= 12; step++) {
      await keyboard.press('Alt+ArrowDown');
      await expect.poll(indexOfFirst).toBe(index - 10 + step);
    }
    await expect(first).toBeInViewport({ ratio: 0.9 });
  });

  await test.step('End reaches the last row', async () => {
    await keyboard.press('End');
    await expect(row(page, 'Action 299.')).toBeInViewport({ ratio: 1 });
  });

  await test.step('a row dragged to the edge lands in view', async () => {
    await slide(handleOf(page, 'Action 299.'), 'mouse', {
      down: -560,
      hold: async () => {
        await expect(page.locator(':focus-visible')).toHaveCount(0);
        await expect(row(page, 'Action 285.')).toBeInViewport();
      },
    });
    await expect(row(page, 'Action 299.')).toBeInViewport();
  });

  await test.step('a field that scrolls back into view leaves the focus alone', async () => {
    await scrollTo(page, 0);
    await button(page, 'Add an action to No context').click();
    await keyboard.type('Half a th');
    await scrollTo(page, 8000);
    await (await firstInView(page)).click();
    await field(page, 'Title').click();
    await scrollTo(page, 9000);
    await expect(field(page, 'New action')).toHaveCount(0);
    await scrollTo(page, 0);
    await expect(field(page, 'New action')).toHaveValue('Half a th');
    await expect(field(page, 'Title')).toBeFocused();
  });
});

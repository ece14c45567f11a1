import { deleteRecord } from '@gtd/core/records/edits';
import type { Page } from '@playwright/test';
import { checkbox, dragTo, expectOrder, handleOf, rowOf } from './support/actionRows';
import { seedAction, seedActions, titlesOn } from './support/actionRows';
import { button, expect, expectAccessible, field, goTo, PHONE } from './support/fixtures';
import { setOffline, synced, test } from './support/fixtures';
import { slide } from './support/slide';
import { unfold } from './support/folds';

const header = (page: Page, name: string) =>
  page.getByRole('button').filter({ has: page.getByRole('heading', { name, exact: true }) });

test('groups collapse, filter and take new actions', async ({ account, openDevice }) => {
  const contextId = await account.create('context', { name: 'Phone' });
  await account.create('context', { name: 'Errands', sortOrder: 1 });
  const projectId = await account.create('project', { name: 'Move', status: 'onhold' });
  await seedActions(account, ['Call Ann', 'Call bank'], { contextId, priority: 3 });
  await seedAction(account, 'Think', { dueDate: '2020-01-01', repeatRule: 'FREQ=DAILY' });
  await seedAction(account, 'Later', { contextId, startDate: '2999-01-01' });
  await seedAction(account, 'Pack', { projectId });
  const page = await openDevice(PHONE);
  await goTo(page, 'Next');

  await expectOrder(page, ['Call Ann', 'Call bank', 'Think']);
  await expect(header(page, 'Phone')).toContainText('2');
  await header(page, 'Scheduled').tap();
  await expectAccessible(page);
  await header(page, 'Phone').tap();
  await page.reload();
  await expectOrder(page, ['Think', 'Later']);

  await button(page, 'Phone').tap();
  await expectOrder(page, ['Call Ann', 'Call bank', 'Later']);
  await button(page, 'Add an action to Phone').tap();
  await expect(field(page, 'New action')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText("The title can't be empty.");
  await page.keyboard.type('Call Bo\nCall Cy\n');
  await expectOrder(page, ['Call Cy', 'Call Bo', 'Call Ann', 'Call bank', 'Later']);

  await button(page, 'Errands').tap();
  await button(page, 'Add an action').tap();
  await field(page, 'New action').fill('Buy milk');
  await button(page, 'Add').tap();
  await expect(header(page, 'Errands')).toContainText('1');
});

for (const by of ['touch', 'mouse'] as const) {
  test(`a drag by ${by} writes one record, also far down a long list`, async ({
    account,
    openDevice,
  }) => {
    const contextId = await account.create('context', { name: 'Phone' });
    await seedActions(account, ['A', 'B', 'C'], { contextId });
    const tasks = Array.from({ length: 150 }, (_, at) => `Task ${at}`);
    const ids = await seedActions(account, tasks);
    const page = await openDevice(by === 'touch' ? PHONE : {});
    await goTo(page, 'Next');
    const top = async () => (await titlesOn(page)).slice(0, 5).join();

    // A press that goes nowhere must not leave the list holding a row.
    await (by === 'touch' ? handleOf(page, 'B').tap() : handleOf(page, 'B').click());
    await handleOf(page, 'A').click({ trial: true });
    await dragTo(page, 'C', 'A', by);
    await expect.poll(top).toBe('C,A,B,Task 0,Task 1');
    await account.until(() => account.all('item').some(({ version }) => version > 1));
    expect(account.all('item').filter(({ version }) => version > 1)).toMatchObject([
      { title: 'C' },
    ]);

    // Carried past the end of its group, an action stops there.
    await dragTo(page, 'A', 'Task 1', by);
    await expect.poll(top).toBe('C,B,A,Task 0,Task 1');

    if (by === 'touch') {
      await slide(rowOf(page, 'Task 2'), by, { down: -400 });
      await expect(checkbox(page, 'C')).not.toBeInViewport();
    }
    await expect(async () => {
      await page.mouse.move(300, 400);
      await page.mouse.wheel(0, 400);
      await expect(checkbox(page, 'Task 45')).toBeAttached({ timeout: 100 });
    }).toPass({ intervals: [0] });
    await checkbox(page, 'Task 42').evaluate((box) => box.scrollIntoView({ block: 'center' }));
    await handleOf(page, 'Task 41').hover();
    await dragTo(page, 'Task 41', 'Task 43', by);
    await expect
      .poll(async () => (await titlesOn(page)).join())
      .toContain('Task 40,Task 42,Task 43,Task 41,Task 44');
    expect((await titlesOn(page)).length).toBeLessThan(100);

    // Held at the top edge, a row scrolls the list, and lands among rows that were out of sight.
    const { y } = (await handleOf(page, 'Task 44').boundingBox())!;
    await expect(checkbox(page, 'Task 30')).not.toBeInViewport();
    await slide(handleOf(page, 'Task 44'), by, {
      down: 150 - y,
      hold: () => expect(checkbox(page, 'Task 30')).toBeInViewport(),
    });
    const orderOf = (task: number) => account.item(ids[task]!)!.sortOrder;
    await expect.poll(() => orderOf(44)).toBeLessThan(orderOf(34));
  });
}

test('a long list can be scrolled straight to its end, and keys go on from the row that was left', async ({
  account,
  openDevice,
}) => {
  await seedActions(
    account,
    Array.from({ length: 400 }, (_, at) => `Task ${at}`),
  );
  const page = await openDevice();
  await goTo(page, 'Next');
  await rowOf(page, 'Task 3').focus();

  await page.mouse.move(600, 400);
  await page.mouse.wheel(0, 100_000);
  await expect(checkbox(page, 'Task 399')).toBeInViewport();
  expect((await titlesOn(page)).length).toBeLessThan(50);

  await page.keyboard.press('j');
  await expect(rowOf(page, 'Task 4')).toBeFocused();
  await expect(rowOf(page, 'Task 4')).toBeInViewport();
});

test('Esc gives up a drag, and an edit from elsewhere waits for the drop', async ({
  account,
  openDevice,
}) => {
  const [a] = await seedActions(account, ['A', 'B', 'C']);
  const page = await openDevice();
  await goTo(page, 'Next');
  const place = await checkbox(page, 'B').boundingBox();

  await slide(handleOf(page, 'A'), 'mouse', {
    down: 130,
    hold: () => page.keyboard.press('Escape'),
  });
  await expect.poll(() => checkbox(page, 'B').boundingBox()).toEqual(place);
  await expectOrder(page, ['A', 'B', 'C']);

  async function changeElsewhere() {
    await seedAction(account, 'First', { sortOrder: -5000 });
    await account.editItem(a!, { title: 'A renamed' });
    await expectOrder(page, ['A renamed', 'B', 'C']);
  }
  await slide(handleOf(page, 'A'), 'mouse', { down: 64, hold: changeElsewhere });
  await expectOrder(page, ['First', 'B', 'A renamed', 'C']);
});

test('reorder, add, finish, undo and delete by keyboard alone', async ({ account, openDevice }) => {
  await seedActions(account, ['A', 'B', 'C']);
  const page = await openDevice();
  await goTo(page, 'Next');
  await rowOf(page, 'A').focus();
  const { keyboard } = page;

  await keyboard.press('Alt+ArrowDown');
  await keyboard.press('Alt+ArrowDown');
  await expectOrder(page, ['B', 'C', 'A']);
  await keyboard.press('Tab');
  await keyboard.press('ArrowUp');
  await expectOrder(page, ['B', 'A', 'C']);

  await keyboard.press('Shift+Tab');
  await keyboard.press('x');
  await expectOrder(page, ['B', 'C']);
  await expect(rowOf(page, 'C')).toBeFocused();
  await expect(button(page, 'Undo')).toBeVisible();
  await keyboard.press('Control+z');
  await expectOrder(page, ['B', 'A', 'C']);
  await keyboard.press('Delete');
  await expectOrder(page, ['B', 'A']);

  await keyboard.press('a');
  await expect(field(page, 'New action')).toBeFocused();
  await keyboard.type('D\n');
  await keyboard.press('Escape');
  await expect(field(page, 'New action')).toBeHidden();
  await expectOrder(page, ['D', 'B', 'A']);
});

test('offline drags, edits and a deleted context all meet', async ({ account, openDevice }) => {
  const contextId = await account.create('context', { name: 'Phone' });
  const [, y, z] = await seedActions(account, ['X', 'Y', 'Z']);
  const [a, b] = await Promise.all([openDevice(), openDevice(PHONE)]);
  await Promise.all([goTo(a, 'Next'), goTo(b, 'Next')]);
  await Promise.all([setOffline(a, true), setOffline(b, true)]);

  await dragTo(a, 'Z', 'X', 'mouse');
  await expectOrder(a, ['Z', 'X', 'Y']);
  await account.save(deleteRecord('context', contextId));
  await checkbox(b, 'Y').tap();
  await rowOf(b, 'Z').tap();
  await field(b, 'Title').fill('Zed');
  await unfold(b, 'Context');
  await button(b.getByRole('dialog'), 'Phone').tap();
  await button(b, 'Close').tap();
  await expect(header(b, 'Phone')).toContainText('1');

  await Promise.all([setOffline(a, false), setOffline(b, false)]);
  for (const page of [a, b]) {
    await synced(page);
    await expectOrder(page, ['Zed', 'X']);
    await expect(header(page, 'No context')).toContainText('2');
  }
  await account.until(() => account.item(z!)?.contextId === contextId);
  expect(account.item(y!)?.status).toBe('done');
  expect(account.all('conflict')).toEqual([]);
});

test("finishing a project's last action offers to add the next", async ({
  account,
  openDevice,
}) => {
  const projectId = await account.create('project', { name: 'Fix the roof' });
  await seedActions(account, ['Get a quote', 'Pick tiles'], { projectId });
  const page = await openDevice(PHONE);
  await goTo(page, 'Next');

  await checkbox(page, 'Get a quote').tap();
  await expect(button(page, 'Undo')).toBeVisible();
  await expect(button(page, 'Add next action')).toBeHidden();
  await checkbox(page, 'Pick tiles').tap();
  await expect(page.getByText('No next actions')).toBeVisible();
  await button(page, 'Add next action').tap();
  await field(page, 'New action').fill('Order tiles');
  await page.keyboard.press('Enter');
  await button(page, 'Close').tap();
  await expect(rowOf(page, 'Order tiles')).toContainText('Fix the roof');
});

import { deleteRecord } from '@gtd/core/records/edits';
import {
  checkbox,
  expectOrder,
  handleOf,
  rowOf,
  seedAction,
  seedActions,
} from './support/actionRows';
import { button, expect, field, goTo, PHONE, row, rows, synced, test } from './support/fixtures';
import { seedInbox, sheet } from './support/inbox';
import { slide } from './support/slide';
import { doubleTap, tapQuickly } from './support/taps';

for (const [by, device] of [
  ['finger', PHONE],
  ['mouse', {}],
] as const) {
  test(`quick and double taps by ${by} change only what they aim at`, async ({
    account,
    openDevice,
  }) => {
    const inbox = await seedInbox(account, ...[...'123456789'].map((n) => `Idea ${n}`));
    await seedAction(account, 'Run', {
      sortOrder: -1,
      repeatRule: 'FREQ=WEEKLY',
      dueDate: '2047-01-07',
    });
    const [, , , , e, f] = await seedActions(account, [...'ABCDEFG']);
    await account.save(deleteRecord('item', e!), deleteRecord('item', f!));
    const page = await openDevice(device);
    const done = () =>
      account
        .all('item')
        .filter(({ status }) => status === 'done')
        .map(({ title }) => title)
        .sort();

    await test.step('in Process', async () => {
      await doubleTap(row(page, 'Idea 4'));
      await expect(field(sheet(page), 'Title')).toHaveValue('Idea 4');
      for (const [at, name] of ['Save', 'Trash', 'Done now'].entries()) {
        await doubleTap(button(sheet(page), name));
        await expect(field(sheet(page), 'Title')).toHaveValue(`Idea ${at + 5}`);
      }
      await doubleTap(button(sheet(page), 'Close'));
      await expect(rows(page)).toHaveCount(6);
    });

    await test.step('in a list', async () => {
      await goTo(page, 'Next');
      await doubleTap(checkbox(page, 'Run'));
      await expect(page.getByText(/^Marked done: “Run”. Next: .*Jan 14/)).toBeVisible();
      await expect(checkbox(page, 'Run')).not.toBeChecked();
      await tapQuickly(page, checkbox(page, 'A'), checkbox(page, 'C'));
      await expectOrder(page, ['Run', 'B', 'D', 'G', 'Idea 4']);
    });

    await test.step('in a detail', async () => {
      await rowOf(page, 'B').click();
      await doubleTap(button(page, 'Start work'));
      await expect(button(page, 'Stop work').last()).toBeVisible();
      await button(page, 'Close').click();
      await doubleTap(button(page, 'Pause'));
      await expect(button(page, 'Resume')).toBeVisible();
      await rowOf(page, 'D').click();
      await doubleTap(button(page, 'Done'));
      await expectOrder(page, ['Run', 'B', 'G', 'Idea 4']);
      await expect(page).toHaveURL(/\/next$/);
    });

    await test.step('in the Trash and the review', async () => {
      await goTo(page, 'Trash');
      await doubleTap(button(page, 'Restore Idea 5'));
      await expect(rows(page)).toHaveCount(2);
      await goTo(page, 'Weekly review');
      await row(page, 'Go through someday items').click();
      await doubleTap(button(page, 'Next step'));
      await expect(page.getByText('Step 5 of 5')).toBeVisible();
    });

    await synced(page);
    await expect.poll(done).toEqual(['A', 'C', 'D', 'Idea 6', 'Run']);
    expect(account.all('workSession')).toMatchObject([{ paused: true }]);
    expect(inbox.filter((id) => account.item(id)?.kind === 'inbox')).toHaveLength(7);
  });
}

test('a finished row keeps its place and height while taps go on', async ({
  account,
  openDevice,
}) => {
  const tall = {
    notes: 'x',
    priority: 3,
    dueDate: '2020-01-01',
    reminderAt: '2047-01-01T09:00:00Z',
  };
  const [a] = await seedActions(account, ['A', 'B', 'C'], tall);
  await account.editItem(a!, { reminderAt: new Date().toISOString() });
  const page = await openDevice({ ...PHONE, prepare: (page) => page.clock.install() });
  await goTo(page, 'Today');
  await expect(button(page, 'Dismiss')).toBeVisible();
  const placeOfC = () => checkbox(page, 'C').boundingBox();
  const before = await placeOfC();
  await page.clock.pauseAt(Date.now() + 60_000);

  for (const title of ['A', 'B']) {
    await checkbox(page, title).tap();
    await page.clock.runFor(700);
    await expect(checkbox(page, 'A')).toBeChecked();
    expect(await placeOfC()).toEqual(before);
    await expect(button(page, 'Dismiss')).toBeVisible();
  }
  await page.clock.runFor(400);
  await expectOrder(page, ['C']);
  await expect(button(page, 'Dismiss')).toBeHidden();
});

test('a row that is let go above the scrolled list lands there', async ({
  account,
  openDevice,
}) => {
  const ids = await seedActions(
    account,
    Array.from({ length: 60 }, (_, at) => `Task ${at + 1}`),
  );
  const page = await openDevice();
  await goTo(page, 'Next');
  await expect(async () => {
    await page.mouse.move(600, 400);
    await page.mouse.wheel(0, 300);
    await expect(checkbox(page, 'Task 40')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await handleOf(page, 'Task 40').evaluate((handle) => handle.scrollIntoView({ block: 'center' }));
  await handleOf(page, 'Task 40').hover();

  const { y } = (await handleOf(page, 'Task 40').boundingBox())!;
  await slide(handleOf(page, 'Task 40'), 'mouse', {
    down: 20 - y,
    async hold() {
      await account.create('item', { kind: 'action', title: 'From the phone', sortOrder: 2 ** 40 });
      await expect(page.getByRole('heading', { name: 'No context' })).toBeInViewport({
        timeout: 30_000,
      });
    },
  });
  await expect.poll(() => account.item(ids[39]!)!.sortOrder).toBeLessThan(0);
  await checkbox(page, 'Task 2').click();
  await expect.poll(() => account.item(ids[1]!)!.status).toBe('done');
});

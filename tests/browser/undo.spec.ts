import { successorId } from '@gtd/core/records/derivedIds';
import { updateRecord } from '@gtd/core/records/edits';
import { checkbox, expectOrder, rowOf, seedAction, seedActions } from './support/actionRows';
import { button, expect, field, goTo, row, rows, synced, test } from './support/fixtures';
import { captureField, expectItem, pressKeys, seedInbox, sheet } from './support/inbox';
import { unfold } from './support/folds';

test('Undo goes back twenty actions, and stops at later work', async ({ account, openDevice }) => {
  const titles = Array.from({ length: 21 }, (_, at) => `Task ${at}`);
  const ids = await seedActions(account, titles);
  const page = await openDevice();
  const open = () => account.all('item').filter(({ status }) => status === 'open').length;
  await goTo(page, 'Next');

  await rowOf(page, 'Task 0').focus();
  await page.keyboard.type('x'.repeat(21), { delay: 30 });
  await expect.poll(open).toBe(0);
  await page.keyboard.type('u'.repeat(21));
  await expect(page.getByText('Nothing to undo')).toBeVisible();
  await expect.poll(open).toBe(20);

  const id = ids[1]!;
  await rowOf(page, 'Task 1').click();
  await field(page, 'Notes').pressSequentially('Ask');
  await expect.poll(() => account.item(id)?.notes).toBe('Ask');
  await field(page, 'Notes').pressSequentially(' Max');
  await unfold(page, 'Priority', 'Due date');
  await button(page, 'High').click();
  await button(page, 'Tomorrow').click();
  await expect.poll(() => account.item(id)?.dueDate).not.toBeNull();
  await account.save(updateRecord('item', id, { dueDate: '2047-01-01', title: 'Renamed' }));
  await expect(rowOf(page, 'Renamed')).toBeVisible();

  await pressKeys(page, 'Control+z');
  await expect(page.getByText('Left as it is: there is later work on “Renamed”.')).toBeVisible();
  await pressKeys(page, 'u', 'u');
  await expect(field(page, 'Notes')).toHaveValue('');
  await expect
    .poll(() => account.item(id))
    .toMatchObject({ title: 'Renamed', dueDate: '2047-01-01', priority: 0, notes: '' });
  await button(page, 'Redo').click();
  await expect(field(page, 'Notes')).toHaveValue('Ask Max');
});

test('Undo leaves no copies, and messages are true', async ({ account, openDevice }) => {
  await seedInbox(account, 'Roof');
  const projectId = await account.create('project', { name: 'Move', status: 'onhold' });
  await seedAction(account, 'Pack', { projectId, status: 'done' });
  const run = await seedAction(account, 'Run', { repeatRule: 'FREQ=DAILY', dueDate: '2047-01-07' });
  const page = await openDevice();

  await captureField(page).fill('- Milk\n- Eggs');
  await button(page, 'Add 2 items').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('Undone: adding 2 items')).toBeVisible();
  for (const outcome of ['Project', 'Appointment']) {
    await row(page, 'Roof').click();
    await button(sheet(page), outcome).click();
    await button(sheet(page), 'Save').click();
    await button(page, 'Undo').click();
    await expect(page.getByText('Undone: processing “Roof”')).toBeVisible();
  }
  await goTo(page, 'Trash');
  await synced(page);
  await page.reload();
  await expect(page.getByText('The Trash is empty')).toBeVisible();

  await goTo(page, 'Next');
  await checkbox(page, 'Run').click();
  await expect(checkbox(page, 'Run')).not.toBeChecked();
  await rowOf(page, 'Run').click();
  await field(page, 'Notes').pressSequentially('By the river');
  await goTo(page, 'Done');
  await checkbox(page, 'Run').click();
  await expect(rows(page)).toHaveCount(1);

  await rowOf(page, 'Pack').click();
  await unfold(page, 'List');
  await button(page, 'Next Actions').click();
  await expect(
    page.getByText('It is hidden from Next Actions while “Move” is on hold.'),
  ).toBeVisible();
  await expect(page.getByText('Nothing finished yet')).toBeVisible();

  await goTo(page, 'Next');
  await expectOrder(page, ['Run', 'Run']);
  await rowOf(page, 'Run').filter({ hasNotText: 'Note' }).press('x');
  await expect(page.getByText(/^Marked done: “Run”. Next: .*Jan 8/)).toBeVisible();
  await expect.poll(() => account.item(run)?.status).toBe('done');
  expect(account.item(successorId(run))).toMatchObject({ notes: 'By the river', status: 'open' });
  expect(account.all('conflict')).toEqual([]);
});

test('the key after an Undo in Process reaches the item that came back, with its line and picks', async ({
  account,
  openDevice,
}) => {
  const [, bystander] = await seedInbox(account, 'Pay rent 2047-02-01', 'Bystander', 'Last');
  const page = await openDevice();
  await pressKeys(page, 'p', 'i');
  // All in one task of the page, as when the disk is slower than the typist.
  await page.evaluate(async () => {
    for (const key of ['7', 'u', 'i']) {
      document.activeElement!.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
      for (let turn = 0; turn < 10; turn++) await Promise.resolve();
    }
  });
  await synced(page);
  await expect(field(page, 'Title')).toHaveValue('Pay rent');
  await pressKeys(page, 'Enter');
  await expectItem(account, 'Pay rent', { kind: 'action', dueDate: '2047-02-01', priority: 2 });
  expect(account.item(bystander!)).toMatchObject({ kind: 'inbox', version: 1 });

  // A form that comes back must not swallow the second U.
  await page.keyboard.type('e two\n4Max\n');
  await expectItem(account, 'Bystander two', { kind: 'waiting', waitingOn: 'Max' });
  await page.keyboard.type('uu');
  await expectItem(account, 'Bystander', { kind: 'inbox' });
  await expect(field(page, 'Waiting on')).toHaveValue('Max');
});

import { projectIdFor } from '@gtd/core/records/derivedIds';
import { createRecord, deleteRecord } from '@gtd/core/records/edits';
import { rowOf, seedAction } from './support/actionRows';
import { button, expect, expectAccessible, field, goTo, row } from './support/fixtures';
import { synced, test } from './support/fixtures';
import { expectItem, pressKeys, seedInbox, setDiskFull, sheet } from './support/inbox';
import { typeInto } from './support/typing';
import { unfold } from './support/folds';

test('a detail stays on a record that is deleted under it, and keeps every word', async ({
  account,
  openDevice,
}) => {
  const id = await seedAction(account, 'Alpha');
  const projectId = await account.create('project', { name: 'Move' });
  const times = { startsAt: '2047-01-10T09:00:00.000Z', endsAt: '2047-01-10T10:00:00.000Z' };
  const visitId = await account.create('appointment', { title: 'Visit', ...times });
  const stored = (entity, recordId) => () => account.engine.records.get(entity, recordId);
  const page = await openDevice();
  const detail = page.getByRole('complementary');
  await goTo(page, 'Next');
  await rowOf(page, 'Alpha').click();

  await typeInto(field(page, 'Notes'), 'call Max a');
  await expectItem(account, 'Alpha', { notes: 'call Max a' });
  await account.save(deleteRecord('item', id));
  await expect(detail).toContainText('Deleted on another device.');
  await page.keyboard.type('bout the fix on Friday');
  const words = { title: 'Alpha', notes: 'call Max about the fix on Friday' };
  await expect.poll(stored('item', id)).toMatchObject({ ...words, deleted: true });
  await expect(field(page, 'Notes')).toBeFocused();
  await expectAccessible(page);
  await button(detail, 'Restore').click();
  await expectItem(account, 'Alpha', words);

  // A line added elsewhere in mid-sentence is kept beside the sentence.
  await field(page, 'Notes').click();
  await pressKeys(page, 'ControlOrMeta+End', 'Enter');
  await page.keyboard.type('and Eva');
  await expectItem(account, 'Alpha', { notes: `${words.notes}\nand Eva` });
  await account.editItem(id, { notes: `Urgent\n${words.notes}\nand Eva`, priority: 3 });
  await expect(button(detail, 'Priority: High')).toBeVisible();
  await page.keyboard.type(' too');
  await expectItem(account, 'Alpha', { notes: `Urgent\n${words.notes}\nand Eva too` });
  expect(account.all('conflict')).toEqual([]);

  for (const [list, title, entity, recordId] of [
    ['Projects', 'Move', 'project', projectId],
    ['Appointments', 'Visit', 'appointment', visitId],
  ] as const) {
    await goTo(page, list);
    await row(page, title).click();
    await typeInto(field(page, 'Notes'), 'Last words');
    await button(detail, 'Delete').click();
    await expect(detail).toBeHidden();
    await synced(page);
    await expect
      .poll(stored(entity, recordId))
      .toMatchObject({ notes: 'Last words', deleted: true });
  }
});

test('Process stays on an item that is taken away, and typing never runs as shortcuts', async ({
  account,
  openDevice,
}) => {
  const [first, second] = await seedInbox(account, 'Dentist', 'Roof', 'Bystander');
  const id = await seedAction(account, 'Water plants', { repeatRule: 'FREQ=DAILY' });
  const page = await openDevice();
  await row(page, 'Dentist').click();

  await typeInto(field(page, 'Notes'), 'ring 0');
  await expectItem(account, 'Dentist', { notes: 'ring 0' });
  await account.editItem(first!, { kind: 'someday' });
  await expect(sheet(page)).toContainText('Moved to Someday on another device.');
  await page.keyboard.type('7567');
  await pressKeys(page, 'Escape', '7');
  await expect(sheet(page).getByRole('alert')).toContainText('this has left the Inbox');
  await expectItem(account, 'Dentist', { kind: 'someday', notes: 'ring 07567' });
  await button(page, 'Put back').click();
  await page.keyboard.press('6');
  await expectItem(account, 'Dentist', { kind: 'reference' });

  await field(page, 'Notes').click();
  const made = createRecord('project', projectIdFor(second!), { name: 'Roof' });
  await account.save(deleteRecord('item', second!), made);
  await expect(sheet(page)).toContainText('Made a project on another device.');
  await page.keyboard.type('3 quotes');
  await pressKeys(page, 'Escape', 'Escape');
  await expect.poll(() => account.all('project')).toMatchObject([{ notes: '3 quotes' }]);

  // A field can still go from under the typist, and the keys that follow must do nothing.
  await goTo(page, 'Next');
  await rowOf(page, 'Water plants').click();
  await unfold(page, 'Repeat');
  await field(page, 'Repeat interval').click();
  await account.editItem(id, { repeatRule: null });
  await field(page, 'Repeat interval').waitFor({ state: 'detached' });
  await page.keyboard.type('p7');
  await expect(page.getByText('The field that you were typing in has closed.')).toBeVisible();

  await goTo(page, 'Inbox');
  await page.keyboard.type('phone dad\n');
  await expectItem(account, 'phone dad', { kind: 'inbox' });
  await expectItem(account, 'Bystander', { kind: 'inbox', notes: '' });
});

test('text that could not be saved outlasts a restart, and an emptied title stays whole', async ({
  account,
  openDevice,
}) => {
  await seedAction(account, 'Tax');
  const page = await openDevice({ prepare: (blank) => blank.clock.install() });
  page.on('dialog', (dialog) => void dialog.accept());
  const title = field(page, 'Title');
  const alert = page.getByRole('complementary').getByRole('alert');
  await goTo(page, 'Next');
  await rowOf(page, 'Tax').click();

  await title.click();
  for (const left of ['Ta', 'T']) {
    await page.keyboard.press('Backspace');
    await expectItem(account, left, {});
  }
  await pressKeys(page, 'Backspace', 'Escape', 'Escape');
  await expect(page.getByText("The title can't be empty. The old text stands.")).toBeVisible();
  await expectItem(account, 'Tax', {});

  await rowOf(page, 'Tax').click();
  await setDiskFull(page, true);
  await typeInto(field(page, 'Notes'), 'Receipts');
  await expect(alert).toContainText('Not saved');
  await setDiskFull(page, false);
  await page.clock.runFor(10_000);
  await expectItem(account, 'Tax', { notes: 'Receipts' });

  const tooLong = 'word '.repeat(120);
  await title.fill(tooLong);
  await expect(alert).toContainText('at most 500 characters');
  await page.reload();
  await expect(title).toHaveValue(tooLong);
  await expect(alert).toContainText('at most 500 characters');
  await title.fill('Tax return');
  await expectItem(account, 'Tax return', {});
  await page.reload();
  await expect(title).toHaveValue('Tax return');
});

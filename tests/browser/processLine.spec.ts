import { button, capture, expect, expectAccessible, field, PHONE, row } from './support/fixtures';
import { setOffline, test } from './support/fixtures';
import { foldOf, unfold } from './support/folds';
import { expectItem, pressKeys, seedInbox, sheet } from './support/inbox';

const CONTEXTS =
  'Phone,Computer,Errands,Home,Office,Anywhere,Agenda: Sam,Garden,Reading,Low energy';

test('on a phone a line needs only Save, and the usual case fits the screen', async ({
  account,
  openDevice,
}) => {
  const [contextId] = await Promise.all(
    CONTEXTS.split(',').map((name) => account.create('context', { name })),
  );
  const projectId = await account.create('project', { name: 'Bathroom' });
  await seedInbox(account, 'Stamps', 'Learn piano next week @home', 'Refund');
  const page = await openDevice(PHONE);
  await setOffline(page, true);
  await capture(page, 'Call plumber tomorrow 9am @phone #Bathroom');

  await row(page, 'Call plumber').tap();
  await expect(field(page, 'Title')).toHaveValue('Call plumber');
  await expect(foldOf(page, 'Reminder')).toHaveAccessibleName(/Tomorrow, 9:00/);
  await expectAccessible(page);
  await button(page, 'Save').tap();

  await expect(field(page, 'Title')).toHaveValue('Stamps');
  for (const shown of [field(page, 'Title'), foldOf(page, 'Reminder')]) {
    await expect(shown).toBeInViewport({ ratio: 1 });
  }
  await button(page, 'Phone').tap();
  await button(page, 'Save').tap();
  await expect(field(page, 'Title')).toHaveValue('Learn piano');
  await button(page, 'Someday').tap();

  await button(page, 'Waiting for').tap();
  await page.keyboard.type('The shop');
  await button(page, 'Next week').tap();
  await unfold(page, 'Project');
  await button(page, 'Bathroom').tap();
  await button(page, 'Save').tap();

  await setOffline(page, false);
  const dueDate = expect.any(String);
  await expectItem(account, 'Refund', { waitingOn: 'The shop', dueDate, projectId });
  const reminderAt = expect.stringContaining('T09:00');
  await expectItem(account, 'Call plumber', { contextId, projectId, dueDate, reminderAt });
  await expectItem(account, 'Stamps', { kind: 'action', contextId });
  await expectItem(account, 'Learn piano next week @home', { kind: 'someday', dueDate: null });
});

test('by keys: the title is edited, chips go, fields unfold, and all of it outlasts a reload', async ({
  account,
  openDevice,
}) => {
  await seedInbox(account, 'Pay rent 2047-02-01 !high @bank', 'Roof');
  const page = await openDevice();
  const title = field(page, 'Title');

  await pressKeys(page, 'p', 'e', 'Home');
  await page.keyboard.type('Do ');
  await expect(title).toHaveValue('Do Pay rent @bank');
  await pressKeys(page, 'Enter');
  await button(page, 'Remove priority: High').press('Enter');
  await expect(title).toHaveValue('Do Pay rent @bank !high');
  expect(account.all('context')).toEqual([]);
  await button(page, 'New context “bank”').press('Enter');
  await expect(title).toHaveValue('Do Pay rent !high');

  await page.keyboard.type('b03012047');
  await pressKeys(page, 'Control+Enter');
  await expect(sheet(page).getByRole('alert')).toContainText("can't be before the start date");
  await field(page, 'Start date').fill('2047-01-25');
  await button(page, 'Start date: Jan 25, 2047').press('Enter');
  await pressKeys(page, 'r', 'Tab', 'Tab', 'Enter');
  await expect(button(page, 'Repeat: Every day')).toBeVisible();
  await expectAccessible(page);
  await pressKeys(page, 's', '2');
  await page.keyboard.type('Get quotes');
  await page.waitForTimeout(300);

  await page.reload();
  await row(page, 'Roof').click();
  await expect(field(page, 'First action')).toHaveValue('Get quotes');
  await pressKeys(page, 'Enter');
  await expect(title).toHaveValue('Do Pay rent !high');
  await pressKeys(page, 'Enter');
  await expectItem(account, 'Do Pay rent !high', {
    kind: 'action',
    priority: 0,
    startDate: '2047-01-25',
    dueDate: '2047-02-01',
    repeatRule: 'FREQ=DAILY',
    contextId: account.all('context')[0]!.id,
  });
  await expectItem(account, 'Get quotes', { kind: 'action' });
});

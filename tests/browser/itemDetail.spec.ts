import { checkbox, expectOrder, rowOf, seedAction } from './support/actionRows';
import { button, expect, expectAccessible, field, goTo, PHONE } from './support/fixtures';
import { test, TWO_SECONDS } from './support/fixtures';
import { unfold } from './support/folds';

test('Acceptance check 4: two-device sync', async ({ account, openDevice }) => {
  await seedAction(account, 'Call plumber');
  const [a, b] = await Promise.all([openDevice(), openDevice(PHONE)]);
  await Promise.all([goTo(a, 'Next'), goTo(b, 'Next')]);
  await rowOf(a, 'Call plumber').click();
  await expect(checkbox(b, 'Call plumber')).toBeVisible();

  await field(a, 'Title').fill('Call the plumber about the sink');
  await expect(checkbox(b, 'Call the plumber about the sink')).toBeVisible(TWO_SECONDS);
  await expect(field(a, 'Title')).toBeFocused();
  await expectAccessible(a);
});

test("another device's change leaves the draft, caret and focus alone", async ({
  account,
  openDevice,
}) => {
  const id = await seedAction(account, 'Plan trip');
  const page = await openDevice();
  await goTo(page, 'Next');
  await rowOf(page, 'Plan trip').click();
  const notes = field(page, 'Notes');

  await notes.pressSequentially('Trains hotels');
  await account.until(() => account.item(id)?.notes === 'Trains hotels');
  for (let left = 0; left < 'hotels'.length; left++) await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('and ');
  await account.editItem(id, { priority: 3, title: 'Plan the trip' });
  await expect(button(page, 'Priority: High')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Plan the trip');
  await page.keyboard.type('cheap ');

  await expect(notes).toBeFocused();
  await expect(notes).toHaveValue('Trains and cheap hotels');
  await expect
    .poll(() => account.item(id))
    .toMatchObject({ notes: 'Trains and cheap hotels', priority: 3 });
  expect(account.all('conflict')).toEqual([]);
});

test('every field saves, and bad input is refused inline and stays', async ({
  account,
  openDevice,
}) => {
  const contextId = await account.create('context', { name: 'Phone' });
  const projectId = await account.create('project', { name: 'Move' });
  const id = await seedAction(account, 'Book van');
  const page = await openDevice(PHONE);
  await goTo(page, 'Next');
  await rowOf(page, 'Book van').tap();
  const sheet = page.getByRole('dialog');
  const alert = sheet.getByRole('alert');

  await field(sheet, 'Title').fill('   ');
  await expect(alert).toHaveText("The title can't be empty.");
  await field(sheet, 'Title').fill('Book a van');

  await unfold(
    page,
    'Start date',
    'Due date',
    'Context',
    'Project',
    'Priority',
    'Repeat',
    'Reminder',
  );
  await field(sheet, 'Start date').fill('2047-03-10');
  await field(sheet, 'Due date').fill('2047-03-05');
  await expect(alert).toHaveText("The due date can't be before the start date.");
  await expect(field(sheet, 'Due date')).toHaveValue('2047-03-05');
  await field(sheet, 'Start date').fill('2047-03-01');
  await expect(alert).toHaveCount(0);

  for (const choice of ['Phone', 'Move', 'Medium', 'Monthly']) await button(sheet, choice).tap();
  await field(sheet, 'Repeat interval').fill('0');
  await page.keyboard.press('Enter');
  await expect(alert).toHaveText('The interval must be a whole number from 1 to 999.');
  await expect(field(sheet, 'Repeat interval')).toHaveValue('0');
  await expectAccessible(page);
  await field(sheet, 'Repeat interval').fill('2');
  await page.keyboard.press('Enter');
  await expect(sheet).toContainText('May 5, 2047');
  await field(sheet, 'Reminder').fill('2047-03-04T09:30');

  // Back comes sooner than the pause after which typing is saved.
  await field(sheet, 'Notes').fill('Big enough for the sofa');
  await page.goBack();
  await expect(sheet).toBeHidden();
  await expect
    .poll(() => account.item(id))
    .toMatchObject({
      title: 'Book a van',
      notes: 'Big enough for the sofa',
      contextId,
      projectId,
      priority: 2,
      startDate: '2047-03-01',
      dueDate: '2047-03-05',
      repeatRule: 'FREQ=MONTHLY;INTERVAL=2',
      reminderAt: '2047-03-04T09:30:00.000Z',
    });
});

test('an item moves to another list, and a deletion can be undone', async ({
  account,
  openDevice,
}) => {
  const id = await seedAction(account, 'Get quote');
  const page = await openDevice();
  await goTo(page, 'Next');
  await rowOf(page, 'Get quote').click();
  const detail = page.getByRole('complementary');

  await unfold(page, 'List');
  await button(detail, 'Waiting').click();
  await expectOrder(page, []);
  await field(detail, 'Waiting on').fill('The roofer');
  await goTo(page, 'Waiting');
  await expect(rowOf(page, 'Get quote')).toContainText('The roofer');

  await rowOf(page, 'Get quote').click();
  await field(detail, 'Notes').fill('Last words');
  await button(detail, 'Delete').click();
  await expect(detail).toBeHidden();
  await expect.poll(() => account.item(id)).toBeUndefined();
  await button(page, 'Undo').click();
  await expect.poll(() => account.item(id)).toMatchObject({ kind: 'waiting', notes: 'Last words' });
});

import { updateRecord } from '@gtd/core/records/edits';
import { addDaysTo } from '@gtd/core/time/dates';
import {
  button,
  expect,
  expectAccessible,
  field,
  goTo,
  mainRows,
  PHONE,
  setOffline,
  test,
} from './support/fixtures';

const inDays = (days: number) => addDaysTo(new Date().toISOString().slice(0, 10), days);
const END_ERROR = 'The end must be after the start.';

test('a new appointment keeps what was typed when refused, and is on both sides of midnight', async ({
  account,
  openDevice,
}) => {
  const settings = { timezone: 'Asia/Tokyo', defaultReminderMin: 15 };
  await account.save(updateRecord('user', account.session.user.id, settings));
  await account.inStep();
  const page = await openDevice(PHONE);
  await goTo(page, 'Appointments');
  await setOffline(page, true);
  await button(page, 'New').click();
  const sheet = page.getByRole('dialog', { name: 'New appointment' });

  await button(sheet, 'Save').click();
  await expect(sheet.getByText("The title can't be empty.")).toBeVisible();
  await field(sheet, 'Title').fill('Night train');
  await field(sheet, 'Location').fill('Platform 4');
  await field(sheet, 'Notes').fill('Coach 12');
  await field(sheet, 'Start').fill(`${inDays(5)}T22:30`);
  await expect(field(sheet, 'End')).toHaveValue(`${inDays(5)}T23:30`);
  await field(sheet, 'End').fill(`${inDays(5)}T06:00`);
  await button(sheet, 'Save').click();
  await expect(sheet.getByText(END_ERROR)).toBeVisible();
  await expect(sheet.getByText('Not saved. Check the marked field.')).toBeInViewport();
  await expectAccessible(page);

  await button(sheet, 'Close').click();
  await button(page, 'New').click();
  await expect(field(sheet, 'Title')).toHaveValue('Night train');
  await expect(field(sheet, 'End')).toHaveValue(`${inDays(5)}T06:00`);
  await field(sheet, 'End').fill(`${inDays(6)}T06:00`);
  await button(sheet, 'Save').click();
  await expect(mainRows(page)).toHaveText([/Night train.*Ends.*6:00/, /Night train.*From.*10:30/]);

  await button(page, 'New').click();
  await expect(field(sheet, 'Title')).toHaveValue('');
  await button(sheet, 'Discard').click();
  await setOffline(page, false);
  await account.until(() => account.all('appointment').length > 0);
  expect(account.all('appointment')).toMatchObject([
    {
      title: 'Night train',
      startsAt: `${inDays(5)}T13:30:00.000Z`,
      endsAt: `${inDays(5)}T21:00:00.000Z`,
      location: 'Platform 4',
      notes: 'Coach 12',
      reminderOffsetMin: 15,
    },
  ]);
});

test('the editor saves as you go, refuses an early end, and shows a lost conflict', async ({
  account,
  openDevice,
}) => {
  const at = (days: number, hour: number) => `${inDays(days)}T${hour}:00:00.000Z`;
  const add = (title: string, days: number, hour: number) =>
    account.create('appointment', { title, startsAt: at(days, hour), endsAt: at(days, hour + 1) });
  const id = await add('Dentist', 3, 14);
  await add('Haircut', 3, 11);
  await add('Viewing', -3, 10);
  const page = await openDevice();
  await goTo(page, 'Appointments');
  await button(page, 'Past').click();
  await expect(mainRows(page)).toHaveText(['Viewing']);
  await button(page, 'Upcoming').click();
  await expect(mainRows(page)).toHaveText(['Haircut', 'Dentist']);

  await mainRows(page).last().click();
  const editor = page.getByRole('complementary', { name: 'Appointment' });
  await field(editor, 'End').fill(`${inDays(3)}T13:00`);
  await expect(editor.getByText(END_ERROR)).toBeVisible();
  await expect(field(editor, 'End')).toHaveValue(`${inDays(3)}T13:00`);
  await field(editor, 'Start').fill(`${inDays(3)}T10:00`);
  await expect(editor.getByText(END_ERROR)).toBeHidden();
  await expect(mainRows(page)).toHaveText(['Dentist', 'Haircut']);
  await account.until(() => account.all('appointment').some((one) => one.endsAt === at(3, 13)));

  await setOffline(page, true);
  await account.save(updateRecord('appointment', id, { location: 'Old town' }));
  await field(editor, 'Location').fill('High Street');
  await expect(mainRows(page).first()).toContainText('High Street');
  await setOffline(page, false);
  await expect(button(editor, 'Changed on another device')).toBeVisible();
  await expect(button(page.getByRole('main'), 'Changed on another device')).toBeVisible();
  await expectAccessible(page);

  await button(editor, 'Delete').click();
  await expect(editor).toBeHidden();
  await expect(mainRows(page)).toHaveText(['Haircut']);
});

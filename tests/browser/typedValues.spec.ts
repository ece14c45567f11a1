import { updateRecord } from '@gtd/core/records/edits';
import { rowOf, seedAction } from './support/actionRows';
import { button, expect, field, goTo, row, synced, test } from './support/fixtures';
import { expectItem, pressKeys, seedInbox, sheet } from './support/inbox';
import { everyValue, typeInto } from './support/typing';
import { unfold } from './support/folds';

test('a date, reminder, interval or name in the detail is saved only once it is finished', async ({
  account,
  openDevice,
}) => {
  const dates = { startDate: '2020-01-05', dueDate: '2047-01-20' };
  const id = await seedAction(account, 'Book van', { ...dates, repeatRule: 'FREQ=WEEKLY' });
  const [dues, rules, reminders] = (['dueDate', 'repeatRule', 'reminderAt'] as const).map((name) =>
    everyValue(account, () => account.item(id)?.[name]),
  );
  const page = await openDevice();
  const detail = page.getByRole('complementary');
  const alert = detail.getByRole('alert');
  await goTo(page, 'Next');
  await rowOf(page, 'Book van').click();

  await unfold(page, 'Due date');
  await typeInto(field(page, 'Due date'), '01252047\n');
  await expectItem(account, 'Book van', { dueDate: '2047-01-25' });
  await typeInto(field(page, 'Due date'), '12152019\n');
  await expect(alert).toHaveText("The due date can't be before the start date.");
  await expect(field(page, 'Due date')).toHaveValue('2019-12-15');
  await button(detail, 'Close').click();
  await expect(page.getByText(/^Due date was not saved\. The due date can't/)).toBeVisible();

  await rowOf(page, 'Book van').click();
  await unfold(page, 'Context', 'Project', 'Reminder', 'Repeat');
  await typeInto(field(page, 'Repeat interval'), '1000\n');
  await expect(alert).toHaveText('The interval must be a whole number from 1 to 999.');
  await typeInto(field(page, 'Repeat interval'), '12\t');
  await typeInto(field(page, 'Reminder'), '010620470930A');
  await field(page, 'Notes').click();
  await expectItem(account, 'Book van', { reminderAt: '2047-01-06T09:30:00.000Z' });
  await typeInto(field(page, 'Reminder'), '11072047\n');
  await button(page, 'Clear reminder').click();

  await typeInto(field(page, 'Reminder'), '01072047');
  await field(page, 'Notes').click();
  await expect(alert).toContainText('Enter the whole date');
  await button(page, 'Clear reminder').click();
  await expect(alert).toBeHidden();

  await typeInto(field(page, 'New context'), 'Garage');
  await typeInto(field(page, 'Find or add a project'), 'Move');
  await page.goBack();
  await expect.poll(() => account.item(id)?.projectId).toBeTruthy();
  expect(account.all('context')).toMatchObject([
    { name: 'Garage', id: account.item(id)?.contextId },
  ]);
  expect(account.all('project')).toMatchObject([{ name: 'Move', id: account.item(id)?.projectId }]);

  // A tap beside a half-typed value takes its place.
  await rowOf(page, 'Book van').click();
  await unfold(page, 'Repeat');
  await typeInto(field(page, 'Repeat interval'), '3');
  await button(detail, 'Never').click();
  await synced(page);
  await account.inStep();
  expect(dues).toEqual(['2047-01-20', '2047-01-25']);
  expect(rules).toEqual(['FREQ=WEEKLY', 'FREQ=WEEKLY;INTERVAL=12', null]);
  const meant = [null, '2047-01-06T09:30:00.000Z', '2047-11-07T09:30:00.000Z'];
  expect(meant).toEqual(expect.arrayContaining(reminders!));
});

test("an appointment's times, a context's name and the zone are saved only once they are finished", async ({
  account,
  openDevice,
}) => {
  const at = (time: string) => `2047-01-10T${time}:00.000Z`;
  const times = { startsAt: at('09:00'), endsAt: at('10:00') };
  const id = await account.create('appointment', { title: 'Dentist', ...times });
  await account.create('context', { name: 'Errands' });
  const home = await account.create('context', { name: 'Home' });
  const dentist = () => account.all('appointment').find((one) => one.id === id);
  const ends = everyValue(account, () => dentist()?.endsAt);
  const names = everyValue(account, () => account.all('context').find((c) => c.id === home)?.name);
  const page = await openDevice({ prepare: (blank) => blank.clock.install() });
  await goTo(page, 'Appointments');
  await row(page, 'Dentist').click();

  const toTheHour = '\t\t\t';
  await typeInto(field(page, 'End'), `${toTheHour}1130\n`);
  await expect.poll(dentist).toMatchObject({ endsAt: at('11:30') });
  await typeInto(field(page, 'End'), `${toTheHour}0600\n`);
  await expect(page.getByText('The end must be after the start.')).toBeVisible();
  await account.save(updateRecord('appointment', id, { startsAt: at('08:00') }));
  await expect(page.getByText('Moved to another time on another device.')).toBeVisible();
  await typeInto(field(page, 'End'), `${toTheHour}1045\n`);
  await expect.poll(dentist).toMatchObject({ startsAt: at('08:00'), endsAt: at('10:45') });
  expect(ends).toEqual([at('10:00'), at('11:30'), at('10:45')]);

  await button(page, 'New').click();
  await page.keyboard.type('Viewing');
  await typeInto(field(sheet(page), 'End'), '012020470300P');
  await typeInto(field(sheet(page), 'Start'), '012020470200P');
  await page.keyboard.press('Control+Enter');
  await expect
    .poll(() => account.all('appointment').find(({ title }) => title === 'Viewing'))
    .toMatchObject({ startsAt: '2047-01-20T14:00:00.000Z', endsAt: '2047-01-20T15:00:00.000Z' });

  await goTo(page, 'Settings');
  await row(page, 'Home').click();
  await typeInto(field(page, 'Name'), 'Err');
  await page.clock.runFor(1000);
  await page.keyboard.type('ands');
  await button(sheet(page), 'Done').click();
  await expect(sheet(page).getByRole('alert')).toContainText('already exists');
  await button(sheet(page), 'Close').click();
  await expect(page.getByText(/^Name was not saved\./)).toBeVisible();
  await row(page, 'Home').click();
  await typeInto(field(page, 'Name'), 'House');
  await pressKeys(page, 'Escape', 'Escape');
  await expect.poll(() => names).toEqual(['Home', 'House']);

  await typeInto(field(page, 'Time zone'), 'Honolulu');
  await goTo(page, 'Today');
  await expect.poll(() => account.all('user')).toMatchObject([{ timezone: 'Pacific/Honolulu' }]);
});

test('Process takes only a whole date, and a name that is exact or was offered', async ({
  account,
  openDevice,
}) => {
  const phone = await account.create('context', { name: 'Phone' });
  const garden = await account.create('project', { name: 'Garden' });
  await seedInbox(account, 'Sofa', 'Call Max', 'Weed', 'Stamps', 'Last');
  const page = await openDevice();
  const alert = sheet(page).getByRole('alert');
  const project = field(page, 'Find or add a project');
  const nameOf = (entity: 'project' | 'context') => account.all(entity).map(({ name }) => name);
  await row(page, 'Sofa').click();

  await unfold(page, 'Project', 'Due date');
  await typeInto(field(page, 'Due date'), '0125');
  await button(page, 'Save').click();
  await expect(alert).toHaveText('Enter the whole date, with a four-digit year.');
  await typeInto(field(page, 'Due date'), '01252047');
  await typeInto(project, 'Den');
  await button(page, 'Save').click();
  await expectItem(account, 'Sofa', { kind: 'action', dueDate: '2047-01-25' });
  const den = account.all('project').find(({ name }) => name === 'Den');
  await expectItem(account, 'Sofa', { projectId: den!.id });

  await page.keyboard.type('aPho');
  await expect(sheet(page)).toContainText('Enter chooses “Phone”.');
  await pressKeys(page, 'Enter', 'Enter');
  await expectItem(account, 'Call Max', { kind: 'action', contextId: phone });

  await unfold(page, 'Priority', 'Project');
  await typeInto(project, 'Gar');
  await button(page, 'Save').click();
  await expect(alert).toHaveText('Choose a project that matches, or add this one as new.');
  await button(page, 'Garden').click();
  await button(page, 'High').click();
  await page.keyboard.press('Enter');
  await expectItem(account, 'Weed', { kind: 'action', projectId: garden, priority: 3 });

  // A fast typist fills three fields, goes on with keys after each, and files the next item too.
  await page.keyboard.type('aErrands\nipGarden\nib01252047\ni\n5');
  await expectItem(account, 'Last', { kind: 'someday' });
  const errands = account.all('context').find(({ name }) => name === 'Errands');
  await expectItem(account, 'Stamps', {
    kind: 'action',
    contextId: errands!.id,
    projectId: garden,
    startDate: '2047-01-25',
    priority: 3,
  });
  expect(nameOf('context').sort()).toEqual(['Errands', 'Phone']);
  expect(nameOf('project').sort()).toEqual(['Den', 'Garden']);
});

import { deleteRecord } from '@gtd/core/records/edits';
import { DAY_MS } from '@gtd/core/time/units';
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
  TWO_SECONDS,
} from './support/fixtures';

const HOUR = { startsAt: '2020-01-07T09:00:00.000Z', endsAt: '2020-01-07T10:00:00.000Z' };

test('More leads to every list, each says when it is empty, and Back and reload work', async ({
  openDevice,
}) => {
  const page = await openDevice(PHONE);
  const places = [
    ['Projects', '/projects', 'No active projects'],
    ['Waiting', '/waiting', 'Not waiting on anyone'],
    ['Someday', '/someday', 'Nothing saved for someday'],
    ['Reference', '/reference', 'Nothing filed yet'],
    ['Appointments', '/appointments', 'No upcoming appointments'],
    ['Weekly review', '/review', 'No review yet'],
    ['Done', '/done', 'Nothing finished yet'],
    ['Trash', '/trash', 'The Trash is empty'],
    ['Search', '/search', 'Find anything you have saved'],
  ] as const;
  await goTo(page, 'More');
  await expectAccessible(page);
  for (const [name, path, empty] of places) {
    await page.getByRole('link', { name, exact: true }).click();
    await expect(page).toHaveURL(new RegExp(`${path}$`));
    await expect(page.getByText(empty)).toBeVisible();
    await page.goBack();
  }
  await goTo(page, 'Trash');
  await page.reload();
  await expect(page.getByText('The Trash is empty')).toBeVisible();
});

test('each item is in its own list, and ticks made offline move it and sync', async ({
  account,
  openDevice,
}) => {
  const quote = await account.create('item', {
    kind: 'waiting',
    title: 'Roof quote',
    waitingOn: 'The roofer',
  });
  await account.create('item', { kind: 'someday', title: 'Learn the cello' });
  await account.create('item', { kind: 'reference', title: 'Boiler manual' });
  const fence = await account.create('item', {
    kind: 'someday',
    title: 'Paint the fence',
    status: 'cancelled',
  });
  const page = await openDevice();
  await expect(page.getByText('Inbox zero')).toBeVisible();
  await setOffline(page, true);

  await goTo(page, 'Reference');
  await expect(mainRows(page)).toHaveText([/Boiler manual/]);
  await goTo(page, 'Waiting');
  await expect(mainRows(page)).toHaveText([/Roof quote.*The roofer/]);
  await page.getByRole('checkbox', { name: 'Roof quote' }).click();
  await goTo(page, 'Done');
  await expect(mainRows(page)).toHaveText([/Roof quote.*Finished/, /Paint the fence.*Cancelled/]);
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Paint the fence' }).click();
  await goTo(page, 'Someday');
  await expect(mainRows(page)).toHaveCount(2);

  await setOffline(page, false);
  await account.until(
    () => account.item(quote)?.status === 'done' && account.item(fence)?.status === 'open',
  );
});

test('the Trash restores items, projects and appointments, offline too, for 30 days', async ({
  account,
  openDevice,
}) => {
  const item = await account.create('item', { title: 'Milk', notes: 'Two litres' });
  const project = await account.create('project', { name: 'Move house' });
  const appointment = await account.create('appointment', { title: 'Dentist', ...HOUR });
  await account.save(
    deleteRecord('item', item),
    deleteRecord('project', project),
    deleteRecord('appointment', appointment),
    deleteRecord('item', await account.create('item', { title: 'Old idea' })),
  );
  const page = await openDevice();
  await goTo(page, 'Trash');
  await expect(mainRows(page)).toHaveText(Array(4).fill(/30 days left/));
  await setOffline(page, true);

  await mainRows(page).filter({ hasText: 'Milk' }).click();
  const detail = page.getByRole('complementary');
  await expect(detail.getByText('Two litres')).toBeVisible();
  await expectAccessible(page);
  await button(detail, 'Restore').click();
  await expect(field(detail, 'Title')).toHaveValue('Milk');
  await button(page, 'Restore Move house').click();
  await button(page, 'Restore Dentist').click();
  await expect(mainRows(page)).toHaveText([/Old idea/]);

  await setOffline(page, false);
  await account.until(
    () => account.item(item) && account.all('project')[0] && account.all('appointment')[0],
  );
  await page.clock.setFixedTime(Date.now() + 30 * DAY_MS);
  await page.reload();
  await expect(page.getByText('The Trash is empty')).toBeVisible();
});

test('search matches titles and notes without case or accents, live and offline', async ({
  account,
  openDevice,
}) => {
  await account.create('item', { kind: 'reference', title: 'Menu', notes: 'From the CAFÉ' });
  await account.create('project', { name: 'Open a cafe' });
  await account.create('item', { title: 'Unrelated' });
  const page = await openDevice(PHONE);
  await goTo(page, 'Search');
  await expect(field(page, 'Search')).toBeFocused();
  await page.keyboard.type('Café ');
  await expect(mainRows(page)).toHaveText([/Open a cafe.*Project/, /Menu.*Reference/]);

  await account.create('appointment', { title: 'Cafe viewing', ...HOUR });
  await expect(page.getByText('3 results')).toBeVisible(TWO_SECONDS);
  await expectAccessible(page);

  await setOffline(page, true);
  await mainRows(page).filter({ hasText: 'Menu' }).click();
  await expect(field(page.getByRole('dialog'), 'Notes')).toHaveValue('From the CAFÉ');
  await page.goBack();
  await expect(field(page, 'Search')).toHaveValue('Café ');
  await field(page, 'Search').fill('.*');
  await expect(page.getByText('No matches')).toBeVisible();
});

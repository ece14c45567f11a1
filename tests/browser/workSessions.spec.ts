import { changeGreenSettings } from '@gtd/core/greenDays/edits';
import { updateRecord } from '@gtd/core/records/edits';
import type { Page } from '@playwright/test';
import {
  PHONE,
  TWO_SECONDS,
  button,
  expect,
  expectAccessible,
  field,
  goTo,
  test,
} from './support/fixtures';

const bar = (page: Page) => page.getByRole('region', { name: 'Work session' });

test('one session runs at a time, on every device and through a restart', async ({
  account,
  openDevice,
}) => {
  for (const title of ['Write report', 'File taxes'])
    await account.create('item', { kind: 'action', title });
  const [desktop, phone] = await Promise.all([openDevice(), openDevice(PHONE)]);
  await goTo(desktop, 'Next');
  await desktop.getByText('Write report').click();
  await button(desktop, 'Start work').click();
  await expect(bar(phone)).toContainText('Write report', TWO_SECONDS);

  await phone.reload();
  await button(bar(phone), 'Pause').click();
  await expect(bar(desktop)).toContainText('Paused after 00:', TWO_SECONDS);
  await button(bar(desktop), 'Resume').click();
  await expect(button(bar(phone), 'Pause')).toBeVisible(TWO_SECONDS);

  await desktop.getByText('File taxes').click();
  await button(desktop, 'Start work').click();
  await expect(bar(phone)).toContainText('File taxes', TWO_SECONDS);
  await account.until(() => account.all('workSession').length === 3);
  expect(account.all('workSession').filter(({ endedAt }) => !endedAt)).toHaveLength(1);

  await desktop.getByRole('checkbox', { name: 'File taxes', exact: true }).click();
  await expect(bar(phone)).toBeHidden(TWO_SECONDS);
});

test('a running session turns the day green, and is split at midnight', async ({
  account,
  openDevice,
}) => {
  await account.save(
    updateRecord('user', account.session.user.id, { greenRule: 'minutes', greenThreshold: 60 }),
  );
  await account.create('workSession', { startedAt: '2026-03-12T23:00:00Z' });
  const page = await openDevice({
    prepare: ({ clock }) => clock.install({ time: '2026-03-12T23:45:00Z' }),
  });
  await goTo(page, 'Green Days');
  await expect(page.getByText('15 more minutes to make today green.')).toBeVisible();
  await page.clock.fastForward('45:00');
  await expect(page.getByRole('timer')).toContainText('1:30:');
  await button(bar(page), 'Stop').click();

  await expect(bar(page)).toBeHidden();
  await expect(button(page, '2026-03-13, not green')).toBeVisible();
  await expect(page.getByText('30 minutes of work')).toBeVisible();
  await button(page, '2026-03-12, green').click();
  await expect(page.getByText('60 minutes of work')).toBeVisible();
});

test('a forgotten session asks for its end, and can be corrected or deleted later', async ({
  account,
  openDevice,
}) => {
  await account.create('workSession', { startedAt: '2026-03-12T08:00:25Z' });
  await account.create('item', { kind: 'action', title: 'File taxes' });
  const page = await openDevice({
    prepare: ({ clock }) => clock.install({ time: '2026-03-12T19:58:00Z' }),
  });
  await goTo(page, 'Next');
  await page.clock.fastForward('02:00:00');

  const question = page.getByRole('dialog', { name: 'When did you stop?' });
  await button(question, 'Close').click();
  await page.getByText('File taxes').click();
  await button(page, 'Start work').click();
  await page.getByRole('checkbox', { name: 'File taxes', exact: true }).click();
  await goTo(page, 'Green Days');
  await expect(page.getByText('0 minutes of work', { exact: true })).toBeVisible();
  await button(page, 'Set end time').click();
  await expect(field(question, 'End')).toHaveValue('2026-03-12T20:00');
  await field(question, 'End').fill('2026-03-12T07:00');
  await button(question, 'Confirm end time').click();
  await expect(question).toContainText("The end can't be before the start.");
  await expectAccessible(page);
  await field(question, 'End').fill('2026-03-12T09:30');
  await button(question, 'Confirm end time').click();
  await expect(button(page, 'Set end time')).toBeHidden();
  await expect(page.getByText('90 minutes of work')).toBeVisible();

  const row = page.getByRole('button', { name: /^Edit work session: Work/ });
  await row.click();
  await field(page, 'Start').fill('2026-03-12T09:00');
  await row.click();
  await expect(page.getByText('The times you entered are not saved')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('30 minutes of work')).toBeVisible();
  await row.click();
  await button(page, 'Delete session').click();
  await expect(page.getByText('0 minutes of work', { exact: true })).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('30 minutes of work')).toBeVisible();
});

test('a session is corrected on the clocks where it was worked, and a running one runs on', async ({
  account,
  openDevice,
}) => {
  const { id } = account.session.user;
  await account.save(updateRecord('user', id, { timezone: 'Europe/Berlin' }));
  await account.create('workSession', {
    startedAt: '2026-03-12T08:00:00Z',
    endedAt: '2026-03-12T09:00:00Z',
  });
  const itemId = await account.create('item', { kind: 'action', title: 'Write report' });
  await account.create('workSession', { itemId, startedAt: '2026-03-12T19:30:00Z' });
  const input = {
    records: account.engine.records,
    user: account.all('user')[0]!,
    now: '2026-03-12T18:00:00.000Z',
    newId: () => id,
  };
  await account.save(...changeGreenSettings(input, { timezone: 'America/New_York' }));
  const page = await openDevice({
    timezoneId: 'America/New_York',
    viewport: { width: 900, height: 800 },
    prepare: ({ clock }) => clock.install({ time: '2026-03-12T20:00:00Z' }),
  });
  await goTo(page, 'Green Days');

  await page.getByRole('button', { name: /^Edit work session: Work, 9:00/ }).click();
  await expect(field(page, 'Start')).toHaveValue('2026-03-12T09:00');
  await field(page, 'End').fill('2026-03-12T10:30');
  await expect(page.getByText('Length: 1 h 30 min · Berlin time')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText(/10:30\sAM · 1 h 30 min/)).toBeVisible();

  await page.getByRole('button', { name: /^Edit work session: Write report/ }).click();
  await field(page, 'Start').fill('2026-03-12T15:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('timer')).toContainText(/^1:0\d:/);
  await expect(button(bar(page), 'Pause')).toBeVisible();

  // At this width the detail leaves the calendar its narrowest column.
  await bar(page).getByText('Write report').click();
  const detail = (await page.getByRole('complementary').boundingBox())!;
  const saturday = (await button(page, '2026-03-14, not green').boundingBox())!;
  expect(saturday.x + saturday.width).toBeLessThan(detail.x - 16);
});

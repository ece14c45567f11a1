import {
  TWO_SECONDS,
  button,
  expect,
  expectAccessible,
  field,
  goTo,
  test,
} from './support/fixtures';

test('earlier weekends are marked in one tap, and Undo takes back rest days and goals everywhere', async ({
  account,
  openDevice,
}) => {
  for (const day of ['02-27', '03-02', '03-03', '03-04', '03-05', '03-06', '03-09']) {
    const date = `2026-${day}`;
    await account.create('dayRecord', { date, green: true, source: 'manual' });
  }
  await account.inStep();
  const monday = { prepare: (page) => page.clock.install({ time: '2026-03-09T12:00:00Z' }) };
  const [page, other] = await Promise.all([openDevice(monday), openDevice(monday)]);
  const seen = (name: string) => expect(field(other, name)).toBeVisible(TWO_SECONDS);
  const undo = () => page.keyboard.press('Control+z');
  await goTo(other, 'Green Days');
  await goTo(page, 'Green Days');
  await button(page, 'Goal and rest days').click();

  await button(page, 'Minutes').click();
  await expect(other.getByText('Marked green by hand, with 0 of 60 minutes.')).toBeVisible();
  await button(page, 'Saturday').click();
  await button(page, 'Sunday').click();
  await seen('2026-03-15, rest day');
  await seen('Current streak: 1');
  await expectAccessible(page);
  await button(page, 'Also mark 4 earlier days, from Feb 28').click();
  await seen('Current streak: 7');

  await button(page, 'Undo').click();
  await expect(page.getByText('Undone: the change to 4 days')).toBeVisible();
  await seen('Current streak: 1');
  await undo();
  await seen('2026-03-15, not green');
  await seen('2026-03-14, rest day');
  await button(page, 'Redo').click();
  await seen('2026-03-15, rest day');
  await undo();
  await undo();
  await seen('2026-03-14, not green');
  await undo();
  await expect(field(page, 'Threshold')).toHaveValue('3');
  await expect(other.getByText('Marked green by hand, with 0 of 3 actions.')).toBeVisible();
});

import { DAY_MS } from '@gtd/core/time/units';
import {
  button,
  expect,
  mainRows,
  expectAccessible,
  field,
  goTo,
  setOffline,
  test,
} from './support/fixtures';

const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

test('the weekly review goes through its five steps offline, and stamps lastReviewAt', async ({
  account,
  openDevice,
}) => {
  await account.create('item', { title: 'Learn the cello' });
  await account.create('project', { name: 'Garden' });
  await account.create('project', { name: 'Attic', status: 'onhold' });
  const projectId = await account.create('project', { name: 'Move house' });
  await account.create('item', { kind: 'action', title: 'Book a van', projectId });
  await account.create('item', { kind: 'waiting', title: 'Roof quote' });
  for (const [title, days] of Object.entries({ Past: -3, Dentist: 13, Later: 16 })) {
    const startsAt = `${inDays(days).slice(0, 10)}T09:00:00Z`;
    await account.create('appointment', {
      title,
      startsAt,
      endsAt: startsAt.replace('T09', 'T10'),
    });
  }
  const page = await openDevice();
  const rows = mainRows(page);
  const step = (name: string) => expect(page.getByRole('heading', { name })).toBeVisible();

  await goTo(page, 'Weekly review');
  await expect(rows).toHaveText([/1 item$/, /1 project$/, /1 item$/, /0 items$/, /1 appointment$/]);
  await expectAccessible(page);
  await button(page, 'Start review').click();
  await page.reload();
  await step('Clear the inbox');
  await setOffline(page, true);
  await rows.click();
  await button(page.getByRole('dialog'), 'Someday').click();
  await expect(page.getByRole('main').getByText('Inbox zero')).toBeVisible();

  await button(page, 'Next step').click();
  await step('Check projects that have no next action');
  await expect(rows).toHaveText([/Garden/]);
  await rows.click();
  await field(page, 'New action').fill('Buy seeds');
  await button(page, 'Add').click();
  await expect(page.getByText('Every project has a next action')).toBeVisible();
  await page.getByRole('complementary').getByText('Buy seeds').click();
  await expect(field(page, 'Title')).toHaveValue('Buy seeds');

  await button(page, 'Next step').click();
  await step('Go through waiting-for items');
  await expect(page.getByRole('complementary')).toBeHidden();
  await page.getByRole('checkbox', { name: 'Roof quote' }).click();
  await expect(rows).toHaveCount(0);

  await button(page, 'Next step').click();
  await step('Go through someday items');
  await expect(rows).toHaveText([/Learn the cello/]);

  await button(page, 'Next step').click();
  await step('Look at the coming two weeks of appointments');
  await expect(rows).toHaveText(['Dentist']);
  await expectAccessible(page);

  const before = new Date().toISOString();
  await button(page, 'Finish review').click();
  await expect(page.getByText(/^Last review: Today/)).toBeVisible();
  await setOffline(page, false);
  await account.until(() => account.all('user')[0]?.lastReviewAt);
  expect(account.all('user')[0]!.lastReviewAt! >= before).toBe(true);
});

import { button, expect, field, goTo, PHONE, row, test } from './support/fixtures';

test('the frame holds still between screens, and a long title stays inside it', async ({
  account,
  openDevice,
}) => {
  const title = `https://example.com/${'x'.repeat(200)}`;
  const completedAt = new Date().toISOString();
  await account.create('item', { kind: 'action', title, status: 'done', completedAt });
  const page = await openDevice(PHONE);
  const frame = async () => ({
    title: (await page.getByRole('heading', { level: 1 }).boundingBox())?.y,
    tool: await button(page, 'Dark mode').boundingBox(),
  });

  const onInbox = await frame();
  await goTo(page, 'Today');
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  expect(await frame()).toEqual(onInbox);

  await goTo(page, 'Green Days');
  await button(page, `${completedAt.slice(0, 10)}, not green`).click();
  await expect(page.getByText(title)).toBeInViewport({ ratio: 1 });
});

test('Close puts the detail away, whatever was opened beside the list before', async ({
  account,
  openDevice,
}) => {
  await account.create('item', { kind: 'reference', title: 'Garden plan' });
  await account.create('project', { name: 'Garden shed' });
  const page = await openDevice();
  await goTo(page, 'Search');
  await page.getByPlaceholder('Search titles and notes').fill('garden');
  await row(page, 'Garden plan').click();
  await row(page, 'Garden shed').click();
  await expect(field(page, 'Name')).toHaveValue('Garden shed');
  await button(page, 'Close').click();
  await expect(page.getByRole('complementary')).toBeHidden();
});

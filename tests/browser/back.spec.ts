import { NodeDevice } from '../support/nodeDevice';
import { rowOf, seedAction } from './support/actionRows';
import {
  button,
  expect,
  field,
  goTo,
  mainRows,
  PHONE,
  row,
  submitSignIn,
  synced,
  test,
} from './support/fixtures';
import { pressKeys, seedInbox } from './support/inbox';

test('Back closes the top sheet and nothing else', async ({ account, backend, newDevice }) => {
  const [roof] = await seedInbox(account, 'Roof');
  const id = await seedAction(account, 'Call');
  // Each item gets a notice, whose sheet opens over another.
  const other = await NodeDevice.start(backend.url, { email: account.email });
  await other.until(() => other.item(id));
  other.goOffline();
  for (const item of [roof!, id]) {
    await other.editItem(item, { priority: 1 });
    await account.editItem(item, { priority: 2 });
  }
  await account.inStep();
  other.goOnline();
  await account.until(() => account.all('conflict').length === 2);
  await other.close();
  const page = await newDevice(PHONE);
  const sheets = page.locator('[aria-modal]');
  async function back(sheetsLeft: number, address: RegExp) {
    await page.goBack();
    await expect(sheets).toHaveCount(sheetsLeft);
    await expect(page).toHaveURL(address);
  }
  const openNotice = () => button(page.getByRole('dialog'), 'Changed on another device').tap();

  await page.goto(backend.url);
  await button(page, 'Continue').tap();
  await expect(field(page, 'E-mail')).toBeVisible();
  await back(0, /\/backend$/);
  await button(page, 'Continue').tap();
  await submitSignIn(page, account.email);
  await synced(page);

  await row(page, 'Roof').tap();
  await openNotice();
  await expect(sheets).toHaveCount(2);
  await back(1, /\/inbox$/);
  await page.waitForFunction(() => history.state.spare);
  await back(0, /\/inbox$/);

  // A sheet that was closed by its button leaves no idle step of history.
  await row(page, 'Roof').tap();
  await button(page, 'Close').tap();
  await goTo(page, 'Next');
  await rowOf(page, 'Call').tap();
  await openNotice();
  await back(1, /\/next\?open=/);
  await openNotice();
  await button(page.getByRole('dialog'), 'Close').tap();
  await button(page, 'Close').tap();
  await expect(page).toHaveURL(/\/next$/);
  await rowOf(page, 'Call').tap();
  await openNotice();
  await button(page.getByRole('dialog'), 'Close').tap();
  await back(0, /\/next$/);
  await back(0, /\/inbox$/);
  await expect(row(page, 'Roof')).toBeVisible();
});

test('Close closes the pane, and Search keeps its query', async ({ account, openDevice }) => {
  const projectId = await account.create('project', { name: 'Garden' });
  await account.create('project', { name: 'Garage' });
  await seedAction(account, 'Garlic', { projectId });
  const page = await openDevice();
  const pane = page.getByRole('complementary');
  const result = (title: string) =>
    mainRows(page)
      .filter({ has: page.getByText(title, { exact: true }) })
      .first();
  const query = field(page.getByRole('main'), 'Search');

  await goTo(page, 'Search');
  await page.keyboard.type('gar', { delay: 30 });
  await expect(mainRows(page)).toHaveCount(3);
  await pressKeys(page, 'ArrowDown');
  await expect(mainRows(page).first()).toBeFocused();
  await query.press('Escape');
  await goTo(page, 'Today');
  await page.goBack();
  await expect(query).toHaveValue('gar');
  await page.reload();
  await expect(query).toHaveValue('gar');

  await result('Garden').click();
  await rowOf(page, 'Garlic').last().click();
  await button(pane, 'Close').click();
  await expect(field(pane, 'Name')).toHaveValue('Garden');
  for (const other of ['Garage', 'Garlic']) {
    await result('Garden').click();
    await rowOf(page, 'Garlic').last().click();
    await expect(field(pane, 'Title')).toBeVisible();
    await result(other).click();
    await button(pane, 'Close').click();
    await expect(pane).toBeHidden();
    await expect(page).toHaveURL(/\/search$/);
  }
});

import { readFileSync } from 'node:fs';
import { addDaysTo } from '@gtd/core/time/dates';
import { expectOrder } from './support/actionRows';
import { button, expect, expectAccessible, field, goTo, PHONE, row } from './support/fixtures';
import { setOffline, submitSignIn, test } from './support/fixtures';
import { captureField, expectItem, pressKeys } from './support/inbox';

const tomorrow = () => addDaysTo(new Date().toISOString().slice(0, 10), 1);

test('one line and one key make a complete action, offline too', async ({
  account,
  openDevice,
}) => {
  const contextId = await account.create('context', { name: 'Phone' });
  const projectId = await account.create('project', { name: 'Bathroom' });
  await account.create('project', { name: 'Back garden' });
  await account.inStep();
  const page = await openDevice();
  const capture = captureField(page);
  const chips = page.getByRole('button', { name: /^Remove / });

  await setOffline(page, true);
  await capture.pressSequentially('Call plumber tomorrow 9am @phone #Bathroom');
  await expect(chips).toHaveText([/Tomorrow/, /9:00\sAM/, /Phone/, /Bathroom/]);
  await expectAccessible(page);
  await capture.press('Control+Enter');
  await expect(capture).toHaveValue('');
  await expect(page.getByText('Inbox zero')).toBeVisible();
  await setOffline(page, false);
  await expectItem(account, 'Call plumber', {
    ...{ kind: 'action', contextId, projectId },
    ...{ dueDate: tomorrow(), reminderAt: `${tomorrow()}T09:00:00.000Z` },
  });

  await test.step('names are suggested, and a new one is made only by choosing to', async () => {
    await capture.pressSequentially('Ring vet @ph');
    await capture.press('Tab');
    await page.keyboard.type('#ba');
    await expectAccessible(page);
    await pressKeys(page, 'ArrowDown', 'ArrowDown', 'Enter');
    await expect(capture).toHaveValue('Ring vet @Phone #Bathroom ');
    await capture.fill('Post it @ph');
    await capture.press('Enter');
    await expectItem(account, 'Post it @ph', { kind: 'inbox', contextId: null });
    expect(account.all('context')).toHaveLength(1);
    await capture.fill('Post it @Town');
    await button(page, 'New context “Town”').click();
    await expect(chips).toHaveText([/Town/]);
    await expect(capture).toBeFocused();
  });

  await test.step('a removed chip stays removed, and the title as typed', async () => {
    await capture.fill('Read Friday !low');
    await pressKeys(page, 'Tab', 'Tab', 'Enter');
    await expect(chips).toHaveText([/Low/]);
    await page.reload();
    await expect(chips).toHaveText([/Low/]);
    await capture.press('Enter');
    await expectItem(account, 'Read Friday !low', { kind: 'inbox', plainWords: ['Friday'] });
  });

  await test.step("Next's and a project's add fields understand the same, and lists", async () => {
    await goTo(page, 'Next');
    await page.getByRole('button', { name: /^Add .*Phone/ }).click();
    await page.keyboard.type('Ring tiler tomorrow !high\n');
    await expectItem(account, 'Ring tiler', { contextId, dueDate: tomorrow(), priority: 3 });

    await goTo(page, 'Projects');
    await row(page, 'Back garden').click();
    await field(page, 'New action').fill('- [ ] Dig @phone\n- [x] Measure\n- [ ] Sow');
    await expect(page.getByText('Leaves out 1 ticked line.')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Add 2 items').click();
    await expectOrder(page, ['Dig', 'Sow']);
    await expectItem(account, 'Dig', { contextId });
  });
});

test('a link fills the capture field, through a sign-in, and leaves no trace', async ({
  account,
  backend,
  newDevice,
}) => {
  const page = await newDevice(PHONE);
  const capture = captureField(page);
  const url = 'https://example.org/tiles?a=1&b=%20#top';
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url() + request.headers().referer));

  const manifest = await (await page.request.get(`${backend.url}/manifest.webmanifest`)).json();
  const { action, params } = manifest.share_target;
  const query = new URLSearchParams({ [params.title]: '50% off tiles', [params.text]: url });
  await page.goto(`${backend.url}${action}?${query}`);
  await button(page, 'Continue').click();
  await field(page, 'E-mail').waitFor();
  await page.reload();
  await submitSignIn(page, account.email);
  await expect(capture).toHaveValue(`50% off tiles ${url}`);
  await expect(capture).toBeFocused();
  expect(account.all('item')).toEqual([]);
  await page.keyboard.press('Enter');
  await expectItem(account, `50% off tiles ${url}`, { kind: 'inbox' });

  await page.goto(backend.url + manifest.shortcuts[0].url);
  await expect(capture).toBeFocused();
  await page.keyboard.type('Unsent');

  const manual = readFileSync('docs/capture.md', 'utf8');
  const bookmarklet = /^javascript:(.*)$/m.exec(manual)![1]!;
  const article = await page.context().newPage();
  await article.setContent('<title>On tiles</title>');
  const opening = page.context().waitForEvent('page');
  await article.evaluate(bookmarklet.replace('https://your.backend', backend.url));
  const opened = await opening;
  await expect(captureField(opened)).toHaveValue('Unsent\nOn tiles about:blank');
  await expect(captureField(opened)).toBeFocused();

  for (const tab of [page, opened]) {
    const session = await tab.context().newCDPSession(tab);
    const { entries } = await session.send('Page.getNavigationHistory');
    expect(entries.map((entry) => entry.url).join()).not.toContain('tiles');
  }
  expect(requests.slice(1).join()).not.toContain('tiles');
});

import { rowOf, seedAction } from './support/actionRows';
import { expect, field, goTo, synced, test } from './support/fixtures';

test('a page that is left in mid-word asks first, and keeps the word', async ({
  account,
  openDevice,
}) => {
  const id = await seedAction(account, 'Plan trip');
  const page = await openDevice({ prepare: (blank) => blank.clock.install() });
  const questions: string[] = [];
  page.on('dialog', (dialog) => {
    questions.push(dialog.type());
    void dialog.accept();
  });
  await goTo(page, 'Next');
  await rowOf(page, 'Plan trip').click();
  await field(page, 'Notes').click();

  // With the clock stopped, the pause in typing that would save the word never comes.
  await page.clock.pauseAt(Date.now() + 5000);
  await page.keyboard.type('Trains');
  await page.reload();
  await page.clock.resume();
  await expect.poll(() => account.item(id)?.notes).toBe('Trains');

  await page.reload();
  expect(questions).toEqual(['beforeunload']);
});

test('a new tab says so while another will not hand over, and opens when it does', async ({
  openDevice,
}) => {
  const holder = await openDevice();
  const address = holder.url();
  await holder.goto(new URL('/health', address).href);
  await holder.evaluate(
    `new Promise((held) => navigator.locks.request('gtd-organizer-writer', () => new Promise(() => held())))`,
  );
  const page = await holder.context().newPage();
  await page.goto(address);
  await expect(page.getByText('Your lists are open in another tab')).toBeVisible({
    timeout: 20_000,
  });
  await holder.close();
  await synced(page);
});

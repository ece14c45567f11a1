import { checkbox, rowOf, seedAction } from './support/actionRows';
import { button, expect, expectAccessible, field, goTo, row, test } from './support/fixtures';
import { expectItem, pressKeys, sheet } from './support/inbox';

test('links open and boxes tick, in every editor', async ({ account, backend, openDevice }) => {
  const url = `${backend.url}/health`;
  const notes = 'javascript:alert(1)\n- [ ] eggs\n* [x] milk\n- [ ] eggs';
  const id = await seedAction(account, 'Shop', { notes });
  const many = Array.from({ length: 3000 }, (_, at) => `- [ ] example.com/${at}`).join('\n');
  await account.create('project', { name: 'Reading', notes: many });
  const times = { startsAt: '2047-01-10T09:00:00.000Z', endsAt: '2047-01-10T10:00:00.000Z' };
  await account.create('appointment', { title: 'Talk', location: 'jo@example.com', ...times });
  await account.create('item', { title: `Read ${url}`, notes: '- [ ] a page\n'.repeat(20) });
  const page = await openDevice();
  const detail = page.getByRole('complementary');

  // Enter on a link opens it, and does not save the form around it.
  await expect(row(page, 'Read')).toContainText('Link');
  await row(page, 'Read').click();
  await expect(sheet(page).getByRole('checkbox')).toHaveCount(3);
  const opened = page.context().waitForEvent('page');
  await sheet(page).getByRole('link').press('Enter');
  await expect(await opened).toHaveURL(url);
  await (await opened).close();
  await button(page, 'Close').click();
  await expectItem(account, `Read ${url}`, { kind: 'inbox' });

  await goTo(page, 'Next');
  await expect(rowOf(page, 'Shop')).toContainText('1 of 3');
  await rowOf(page, 'Shop').click();
  await checkbox(page, 'milk').press('Space');
  await expect(detail.getByRole('link')).toHaveCount(0);
  await expectItem(account, 'Shop', { notes: notes.replace('[x]', '[ ]') });
  await expectAccessible(page);

  await field(page, 'Notes').click();
  await pressKeys(page, 'ControlOrMeta+End');
  await page.keyboard.type(', six');
  await account.editItem(id, { notes: `Urgent\n${notes.replace('[x]', '[ ]')}` });
  await checkbox(page, 'eggs, six').click();
  await expectItem(account, 'Shop', {
    notes: 'Urgent\njavascript:alert(1)\n- [ ] eggs\n* [ ] milk\n- [x] eggs, six',
  });
  expect(account.all('conflict')).toEqual([]);

  await goTo(page, 'Appointments');
  await expect(row(page, 'Talk')).toContainText('E-mail link');
  await row(page, 'Talk').click();
  await expect(detail.getByRole('link')).toHaveAttribute('href', 'mailto:jo@example.com');

  await goTo(page, 'Projects');
  await expect(row(page, 'Reading')).toContainText('0 of 3000');
  await row(page, 'Reading').click();
  await expect(detail.getByRole('link')).toHaveCount(4);
  await expect(detail.getByRole('checkbox')).toHaveCount(25);
  await button(page, 'More links').click();
  await expect(detail.getByRole('link')).toHaveCount(54);
});

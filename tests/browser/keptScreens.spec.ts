import { seedActions } from './support/actionRows';
import { button, expect, goTo, mainRows, PHONE, row, test } from './support/fixtures';
import { seedInbox } from './support/inbox';
import { slide } from './support/slide';

test('a tab is kept as it was left, unseen and deaf meanwhile, and is current on return', async ({
  account,
  openDevice,
}) => {
  const titles = Array.from({ length: 30 }, (_, at) => `Action ${at}.`);
  const ids = await seedActions(account, titles, { notes: 'Words' });
  await seedInbox(account, 'A thought');
  const page = await openDevice();
  const kept = row(page, 'Action 15.');

  await goTo(page, 'Next');
  await kept.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const [element, place] = [await kept.elementHandle(), await kept.boundingBox()];

  await goTo(page, 'Inbox');
  await expect(mainRows(page)).toHaveText([/A thought/]);
  await expect(page.getByText('Action 15.')).toBeHidden();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  // In Next Actions, A opens a field.
  await page.keyboard.press('Escape');
  await page.keyboard.press('a');
  await page.keyboard.press('j');
  await expect(row(page, 'A thought')).toBeFocused();
  for (let stop = 0; stop < 3; stop++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[data-hidden] :focus')).toHaveCount(0);
  }

  await account.editItem(ids[15]!, { title: 'Action 15. Renamed' });
  await seedInbox(account, 'Another thought');
  await expect(row(page, 'Another thought')).toBeVisible();
  expect(await element!.textContent()).not.toContain('Renamed');

  await goTo(page, 'Next');
  await expect(kept.getByText('Renamed')).toBeVisible();
  expect(await kept.evaluate((now, before) => now === before, element)).toBe(true);
  expect((await kept.boundingBox())?.y).toBe(place!.y);
  await expect(page.getByRole('textbox', { name: 'New action' })).toHaveCount(0);

  // A fact lies deep in its row, where a hidden tree would miss the new colours.
  const fact = mainRows(page).first().getByText('Note', { exact: true });
  await goTo(page, 'Inbox');
  await button(page, 'Dark mode').click();
  await goTo(page, 'Next');
  await expect(fact).toHaveCSS('color', 'rgb(152, 152, 157)');
  await button(page, 'Light mode').click();
  await expect(fact).toHaveCSS('color', 'rgb(102, 102, 102)');
});

test('a tab that is left under a sheet or a drawer comes back without it', async ({
  account,
  openDevice,
}) => {
  await seedActions(account, ['Mend the bike']);
  const page = await openDevice(PHONE);
  await goTo(page, 'Next');
  await slide(row(page, 'Mend the bike'), 'touch', { right: -150 });
  await expect(button(page, 'Next week')).toBeVisible();
  await goTo(page, 'Today');
  await goTo(page, 'Next');
  await expect(row(page, 'Mend the bike')).toBeVisible();
  await expect(button(page, 'Next week')).toHaveCount(0);

  await goTo(page, 'Green Days');
  const day = page.locator('[aria-current=date]');
  await day.tap();
  await expect(page.getByRole('dialog')).toBeVisible();

  // As a tapped notification would, which the sheet does not cover.
  await page.locator('[role=tab][aria-label=Today]').dispatchEvent('click');
  await expect(page.getByRole('heading', { name: 'Today', level: 1 })).toBeVisible();
  await goTo(page, 'Green Days');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await day.tap();
  await button(page.getByRole('dialog'), 'Close').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

import { expect } from '@playwright/test';
import { button, goTo } from '../support/device';
import { captureField } from '../support/inbox';
import { inDays, type Scene } from './scene';

export async function capture(scene: Scene) {
  const { page, hands, dice, oracle } = scene;
  const title = `${dice.pick(['phone dad', 'new pedals', 'unpack 7 boxes'])} ${dice.between(100, 999)}`;
  await goTo(page, 'Next');
  await hands.tap(page.getByRole('tab', { name: 'Inbox', exact: true }));
  if (hands.touch) await hands.tap(captureField(page));
  else await captureField(page).waitFor();
  await hands.type(title);
  if (dice.chance(0.3)) {
    await page.waitForTimeout(500);
    await page.reload();
    await expect(captureField(page)).toHaveValue(title);
    await hands.tap(captureField(page));
  }
  oracle.aimAtNew('item', { title, kind: 'inbox' });
  await hands.press('Enter');
}

export async function addAsAction(scene: Scene) {
  const { page, hands, dice, oracle, elsewhere } = scene;
  const title = `${dice.pick(['ring the tiler', 'order pegs'])} ${dice.between(100, 999)}`;
  const contextId = elsewhere.all('context').find(({ name }) => name === 'Phone')!.id;
  const keepsDate = dice.chance(0.7);
  await goTo(page, 'Inbox');
  await hands.tap(captureField(page));
  await hands.type(`${title} tomorrow !high @pho`);
  await (hands.touch ? hands.tapCarelessly(button(page, 'Phone')) : hands.press('Tab'));
  if (!keepsDate) await hands.tapCarelessly(button(page, 'Remove due date: Tomorrow'));
  oracle.aimAtNew('item', {
    ...(keepsDate ? { title, dueDate: inDays(1) } : { title: `${title} tomorrow`, dueDate: null }),
    kind: 'action',
    priority: 3,
    contextId,
  });
  if (hands.touch || dice.chance(0.5)) await hands.tapCarelessly(button(page, 'Add as action'));
  else await hands.press('Control+Enter');
  await expect(captureField(page)).toHaveValue('');
}

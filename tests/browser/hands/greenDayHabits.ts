import { expect } from '@playwright/test';
import { button, field, goTo, synced } from '../support/device';
import { Typed } from './oracle';
import { inDays, leaveEditor, SENTENCES, type Scene } from './scene';

export async function markRestDay(scene: Scene) {
  const { page, hands, dice, oracle, elsewhere } = scene;
  // Today is left to the note across midnight, which expects to make its record.
  const taken = [inDays(0), ...elsewhere.all('dayRecord').map(({ date }) => date)];
  const days = Array.from({ length: 19 }, (_, at) => `${inDays(0).slice(0, 8)}${at + 10}`);
  const date = dice.pick(days.filter((day) => !taken.includes(day)));
  await goTo(page, 'Green Days');
  await hands.tapCarelessly(page.getByRole('button', { name: date }));
  oracle.aimAtNew('dayRecord', { date, rest: true, green: false, source: 'auto' });
  await hands.tapCarelessly(page.getByRole('switch', { name: 'Rest day' }));
  if (hands.touch) await leaveEditor(scene);
  await expect(button(page, `${date}, rest day`)).toBeVisible();
}

/** Ends a story, as it leaves the device's clock in another day. */
export async function writeAcrossMidnight(scene: Scene) {
  const { page, hands, dice, oracle } = scene;
  const today = inDays(0);
  await page.clock.install({ time: `${today}T23:55:00Z` });
  await page.reload();
  await synced(page);
  await goTo(page, 'Green Days');
  await hands.tap(page.getByRole('button', { name: today }));
  const sentence = dice.pick(SENTENCES);
  oracle.aimAtNew('dayRecord', { date: today, note: new Typed(sentence) });
  await hands.tap(field(page, 'Note'));
  await hands.type(sentence, () => page.clock.fastForward('06:00'));
}

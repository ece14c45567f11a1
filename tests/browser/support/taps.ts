import type { Locator, Page } from '@playwright/test';

const APART_MS = 150;

async function middleOf(target: Locator) {
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/**
 * Taps where the targets are now, 150 ms apart, without looking again. Each tap carries its own
 * time, so that a loaded machine does not stretch the interval.
 */
export async function tapQuickly(page: Page, ...targets: Locator[]) {
  const spots = [];
  for (const target of targets) spots.push(await middleOf(target));
  const input = await page.context().newCDPSession(page);
  const byFinger = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const start = Date.now();

  for (const [at, spot] of spots.entries()) {
    const time = start + at * APART_MS;
    await new Promise((due) => setTimeout(due, time - Date.now()));
    const timestamp = time / 1000;
    if (byFinger) {
      const touch = 'Input.dispatchTouchEvent';
      await input.send(touch, { type: 'touchStart', touchPoints: [spot], timestamp });
      await input.send(touch, { type: 'touchEnd', touchPoints: [], timestamp });
    } else {
      const press = { ...spot, button: 'left', clickCount: 1, timestamp } as const;
      await input.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...press });
      await input.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...press });
    }
  }
}

export const doubleTap = (target: Locator) => tapQuickly(target.page(), target, target);

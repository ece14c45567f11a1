import type { Locator } from '@playwright/test';

interface Slide {
  right?: number;
  down?: number;
  /** Moves as fast as it can and lets go at speed, not a step to each frame. */
  flick?: boolean;
  /** What to wait for at the end, before letting go. */
  hold?: () => Promise<void>;
}

const STEP_PX = 16;

/** Presses on the middle of a target and drags from there, with a finger or with the mouse. */
export async function slide(
  target: Locator,
  by: 'touch' | 'mouse',
  { right = 0, down = 0, flick, hold }: Slide,
) {
  const page = target.page();
  // A list tidies up after a drop once the page is idle, which a hand is too slow to outrun.
  await page.evaluate(
    () => new Promise((idle) => requestIdleCallback(() => setTimeout(idle), { timeout: 1000 })),
  );
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const pointAt = (share: number) => ({
    x: box.x + box.width / 2 + right * share,
    y: box.y + box.height / 2 + down * share,
  });
  const input = await page.context().newCDPSession(page);
  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: { x: number; y: number }[]
  ) => input.send('Input.dispatchTouchEvent', { type, touchPoints });
  const nextFrame = () => page.evaluate(() => new Promise(requestAnimationFrame));

  const start = pointAt(0);
  if (by === 'mouse') await page.mouse.move(start.x, start.y);
  await (by === 'mouse' ? page.mouse.down() : touch('touchStart', start));
  const steps = Math.ceil(Math.hypot(right, down) / STEP_PX);
  for (let step = 1; step <= steps; step++) {
    const point = pointAt(step / steps);
    await (by === 'mouse' ? page.mouse.move(point.x, point.y) : touch('touchMove', point));
    if (!flick) await nextFrame();
  }
  if (!flick) await (hold ?? nextFrame)();
  await (by === 'mouse' ? page.mouse.up() : touch('touchEnd'));
}

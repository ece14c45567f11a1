import { setTimeout as pause } from 'node:timers/promises';
import type { CDPSession, Locator, Page } from '@playwright/test';
import type { Dice } from '../../sync/simulation/dice';
import { slide } from '../support/slide';

type Point = { x: number; y: number };

/** Longer than the pause after which a text field saves. */
const HESITATION_MS = 550;
/** Longer than a double tap: the time it takes to see what has come up. */
const LOOK_MS = 450;

async function pointOn(target: Locator, inset?: number): Promise<Point> {
  const box = (await target.boundingBox())!;
  return { x: box.x + (inset ?? box.width / 2), y: box.y + box.height / 2 };
}

/** Types and taps as a person does: at a place on the screen, whatever is there by then. */
export class Hands {
  private constructor(
    private readonly page: Page,
    private readonly input: CDPSession,
    private readonly dice: Dice,
    readonly touch: boolean,
  ) {}

  static async on(page: Page, dice: Dice, touch: boolean) {
    return new Hands(page, await page.context().newCDPSession(page), dice, touch);
  }

  /** Types in one burst, or with hesitations. `midway` happens between two of the keys. */
  async type(text: string, midway?: () => Promise<unknown>) {
    const hesitant = this.dice.chance(0.5);
    const middle = this.dice.between(1, Math.max(1, Math.floor(text.length / 2)));
    for (const [at, key] of [...text].entries()) {
      if (at === middle) await midway?.();
      await this.page.keyboard.press(key);
      if (hesitant) await pause(this.dice.chance(0.2) ? HESITATION_MS : 30);
    }
  }

  async press(...keys: string[]) {
    for (const key of keys) await this.page.keyboard.press(key);
  }

  /** One tap. `inset` aims that far from the left edge, and not at the middle. */
  async tap(target: Locator, inset?: number) {
    await this.tapAt([await this.find(target, inset)]);
  }

  /** A tap that, half of the time, bounces. */
  async tapCarelessly(target: Locator) {
    const point = await this.find(target);
    await this.tapAt(this.dice.chance(0.5) ? [point, point] : [point]);
  }

  /** Quick taps on several things, all aimed at before the first. */
  async tapEach(targets: Locator[]) {
    // Finding one may scroll the others, so they are measured only afterwards.
    for (const target of targets) await this.find(target);
    await this.tapAt(await Promise.all(targets.map((target) => pointOn(target))));
  }

  /** A sideways swipe, to the right if positive, that strays a little up or down. */
  async swipe(target: Locator, right: number) {
    await this.find(target);
    const down = this.dice.between(0, 16) - 8;
    await slide(target, this.touch ? 'touch' : 'mouse', {
      right,
      down,
      flick: this.dice.chance(0.5),
    });
  }

  private async find(target: Locator, inset?: number): Promise<Point> {
    await target.waitFor();
    await pause(LOOK_MS);
    // Waits until it stands still, in view and uncovered.
    await target.click({ trial: true });
    return pointOn(target, inset);
  }

  /** A finger does not wait for the page, so each tap carries its own time and is sent unanswered. */
  private async tapAt(points: Point[]) {
    const gapMs = this.dice.between(100, 200);
    const began = Date.now();
    const sent = [];
    for (const [at, point] of points.entries()) {
      if (at > 0) await pause(gapMs);
      const timestamp = (began + at * gapMs) / 1000;
      const clickCount = point === points[at - 1] ? 2 : 1;
      const mouse = { ...point, timestamp, clickCount, button: 'left' as const };
      const touch = (type: 'touchStart' | 'touchEnd', ...touchPoints: Point[]) =>
        this.input.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
      const click = (type: 'mousePressed' | 'mouseReleased') =>
        this.input.send('Input.dispatchMouseEvent', { type, ...mouse });
      sent.push(
        ...(this.touch
          ? [touch('touchStart', point), touch('touchEnd')]
          : [click('mousePressed'), click('mouseReleased')]),
      );
    }
    await Promise.all(sent);
  }
}

import { expect, type Page } from '@playwright/test';
import { addDaysTo } from '@gtd/core/time/dates';
import type { NodeDevice } from '../../support/nodeDevice';
import type { Dice } from '../../sync/simulation/dice';
import { button, synced } from '../support/device';
import type { Hands } from './hands';
import type { Oracle } from './oracle';

/** One person at one device, and what goes on around them. */
export interface Scene {
  page: Page;
  hands: Hands;
  dice: Dice;
  oracle: Oracle;
  /** The same person's other device. */
  elsewhere: NodeDevice;
}

export const inDays = (days: number) => addDaysTo(new Date().toISOString().slice(0, 10), days);

/** Sentences full of letters and digits that are shortcuts outside a field. */
export const SENTENCES = [
  'call Max about the fix on Friday',
  'gate 7, seat 15d, pack 3 bags',
  'ask Jo to pick up 6 spades',
  'undo the 2 extra nuts',
];

const CHORES = 'Sweep Paint Mend Wash Sort Polish Measure Oil'.split(' ');

/** Fills a new account with enough of everything for one story. */
export async function furnish(device: NodeDevice) {
  const many = (thing: string, count: number, fields: (at: number) => object) =>
    CHORES.slice(0, count).map((chore, at) =>
      device.create('item', { title: `${chore} the ${thing}`, sortOrder: at, ...fields(at) }),
    );
  const binned = await Promise.all(many('crate', 3, () => ({ kind: 'someday' })));
  await Promise.all([
    ...many('porch', 8, () => ({})),
    ...many('gate', 8, (at) => ({
      kind: 'action',
      startDate: inDays(-10),
      dueDate: inDays(20),
      repeatRule: at === 1 ? 'FREQ=WEEKLY' : null,
    })),
    ...['Errands', 'Phone', 'Studio'].map((name) => device.create('context', { name })),
    ...['Garden', 'Move house'].map((name) => device.create('project', { name })),
    device.create('appointment', {
      title: 'Dentist',
      startsAt: `${inDays(3)}T09:00:00Z`,
      endsAt: `${inDays(3)}T10:00:00Z`,
    }),
    device.save(...binned.map((id) => ({ op: 'delete' as const, entity: 'item' as const, id }))),
  ]);
  await device.inStep();
}

/** The open items of one kind, as the other device has them. */
export const openItems = ({ elsewhere }: Scene, kind: string) =>
  elsewhere
    .all('item')
    .filter((item) => item.kind === kind && item.status === 'open')
    .sort((a, b) => a.title.localeCompare(b.title));

/** The sheet, or the detail beside its list. */
export const editor = ({ page }: Scene) =>
  page.getByRole('dialog').or(page.getByRole('complementary')).last();

/** Gets out of the editor in one of the ways that people do. A reload only if `orReload`. */
export async function leaveEditor(scene: Scene, { orReload = false } = {}) {
  const { page, hands, dice } = scene;
  const way = dice.weighted({ close: 3, back: 2, escape: hands.touch ? 0 : 2, reload: +orReload });
  if (way === 'reload') {
    await page.waitForTimeout(1000);
    await page.reload();
    await synced(page);
  }
  if (way === 'back') await page.evaluate(() => history.back());
  else if (way === 'escape') await hands.press('Escape', 'Escape');
  else await hands.tapCarelessly(button(editor(scene), 'Close'));
  await expect(editor(scene)).toBeHidden();
}

/** A refusal has to be where it can be seen, also after its editor has closed. */
export const expectRefusal = ({ page }: Scene, words: RegExp) =>
  expect(page.getByText(words).first()).toBeVisible();

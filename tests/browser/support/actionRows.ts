import { expect, type Page } from '@playwright/test';
import type { FieldsInput } from '@gtd/core/records/types';
import type { NodeDevice } from '../../support/nodeDevice';
import { rows } from './device';
import { slide } from './slide';

type ActionFields = Partial<FieldsInput<'item'>>;

/** Adds open actions in this order, and returns their ids once the backend has them. */
export async function seedActions(
  account: NodeDevice,
  titles: string[],
  fields: ActionFields = {},
) {
  const ids = await Promise.all(
    titles.map((title, at) =>
      account.create('item', { kind: 'action', title, sortOrder: at * 1024, ...fields }),
    ),
  );
  await account.inStep();
  return ids;
}

export async function seedAction(account: NodeDevice, title: string, fields: ActionFields = {}) {
  const [id] = await seedActions(account, [title], fields);
  return id!;
}

export const checkbox = (page: Page, title: string) =>
  page.getByRole('checkbox', { name: title, exact: true });

/** The button that opens an action's detail. */
export const rowOf = (page: Page, title: string) =>
  rows(page).filter({ has: page.getByText(title, { exact: true }) });

export const handleOf = (page: Page, title: string) =>
  checkbox(page, title).locator('..').getByRole('button', { name: 'Reorder' });

/** The titles of the drawn actions, from the top. */
export const titlesOn = (page: Page) =>
  page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));

export const expectOrder = (page: Page, titles: string[]) =>
  expect.poll(() => titlesOn(page)).toEqual(titles);

/** Drags an action by its handle to where another one is. */
export async function dragTo(page: Page, title: string, target: string, by: 'touch' | 'mouse') {
  const from = await checkbox(page, title).boundingBox();
  const to = await checkbox(page, target).boundingBox();
  await slide(handleOf(page, title), by, { down: to!.y - from!.y });
}

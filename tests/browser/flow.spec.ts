import type { Page } from '@playwright/test';
import type { NodeDevice } from '../support/nodeDevice';
import { checkbox } from './support/actionRows';
import {
  button,
  expect,
  field,
  goTo,
  PHONE,
  row,
  rows,
  setOffline,
  synced,
  test,
} from './support/fixtures';
import { captureField, pressKeys, sheet } from './support/inbox';
import { slide } from './support/slide';

// One sitting, from a full head to finished work. The Inbox shows Thought 20 first.

const thoughts = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, at) => `Thought ${from + at}\n`).join('');

const expectOrder = (page: Page, titles: string[]) => expect(rows(page)).toContainText(titles);

async function captureTwenty(page: Page) {
  await page.keyboard.type(thoughts(1, 10));
  await synced(page);
  await setOffline(page, true);
  await page.keyboard.type(thoughts(11, 20));
  await expect(page.getByText('Offline – 10 changes pending')).toBeVisible();
  await expect(rows(page).first()).toHaveText('Thought 20');
}

async function expectAllFiled(account: NodeDevice) {
  const today = new Date().toISOString().slice(0, 10);
  const summary = () => {
    const items = account.all('item');
    const titles = (kind: string, status = 'open') =>
      items
        .filter((item) => item.kind === kind && item.status === status)
        .sort((a, b) => a.sortOrder - b.sortOrder)
        .map(({ title }) => title);
    return {
      inbox: titles('inbox'),
      actions: titles('action'),
      done: titles('action', 'done').sort(),
      someday: titles('someday').length,
      reference: titles('reference').length,
      waitingOn: items.flatMap(({ waitingOn }) => waitingOn ?? []),
      withContext: items.filter(({ contextId }) => contextId).length,
      dueByToday: items.filter(({ dueDate }) => dueDate && dueDate <= today).length,
      projects: account.all('project').map(({ name }) => name),
      appointments: account.all('appointment').map(({ title }) => title),
      notices: account.all('conflict'),
    };
  };
  await expect.poll(summary).toEqual({
    inbox: [],
    actions: ['Thought 18', 'Thought 20', 'Get quotes'],
    done: ['Thought 14', 'Thought 19'],
    someday: 5,
    reference: 4,
    waitingOn: ['The bank'],
    withContext: 3,
    dueByToday: 1,
    projects: ['Thought 17'],
    appointments: ['Thought 16'],
    notices: [],
  });
}

test('twenty thoughts to Inbox zero and on to finished work, by touch', async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(PHONE);
  const tap = async (...names: string[]) => {
    for (const name of names) await button(sheet(page), name).tap();
  };
  await captureField(page).tap();
  await captureTwenty(page);

  await row(page, 'Thought 20').tap();
  await field(page, 'New context').fill('Phone');
  await tap('Add context', 'Save');
  await tap('Phone', 'Save');
  await tap('Phone', 'Today', 'Save');
  await tap('Project');
  await page.keyboard.type('Get quotes');
  await tap('Save', 'Appointment', 'Save', 'Waiting for');
  await page.keyboard.type('The bank');
  await tap('Save', 'Done now', 'Trash');
  await expect(page.getByText('Moved to Trash')).toBeVisible();
  await tap('Undo', 'Someday');

  await setOffline(page, false);
  for (let round = 0; round < 4; round++) await tap('Someday', 'Reference', 'Trash');
  await expect(page.getByText('Inbox zero')).toBeVisible();

  await goTo(page, 'Next');
  await setOffline(page, true);
  await slide(button(page, 'Reorder').nth(2), 'touch', { down: -130 });
  await expectOrder(page, ['Thought 18', 'Thought 20', 'Thought 19', 'Get quotes']);
  await checkbox(page, 'Thought 20').tap();
  await expect(page.getByText('Moved to Trash')).toBeHidden();
  await button(page, 'Undo').tap();
  await checkbox(page, 'Thought 19').tap();
  await setOffline(page, false);
  await expectAllFiled(account);
});

test('twenty thoughts to Inbox zero and on to finished work, by keyboard', async ({
  openDevice,
  account,
}) => {
  const page = await openDevice();
  await pressKeys(page, 'n');
  await captureTwenty(page);

  await pressKeys(page, 'Escape', 'p', 'a');
  await page.keyboard.type('Phone\n');
  await pressKeys(page, 'ControlOrMeta+Enter');
  await page.keyboard.type(
    ['c\n', 'ct\n', '2Get quotes\n', '3\n', '4The bank\n', 'd', '7'].join(''),
  );
  await expect(page.getByText('Moved to Trash')).toBeVisible();
  await pressKeys(page, 'u', '5');

  await setOffline(page, false);
  await page.keyboard.type('567'.repeat(4));
  await expect(page.getByText('Inbox zero')).toBeVisible();

  await pressKeys(page, 'g', 'n');
  await setOffline(page, true);
  await pressKeys(page, 'j', 'j', 'j', 'Alt+ArrowUp', 'Alt+ArrowUp');
  await expectOrder(page, ['Thought 18', 'Thought 20', 'Thought 19', 'Get quotes']);
  await pressKeys(page, 'j', 'x');
  await expect(row(page, 'Thought 19')).toBeFocused();
  await expect(page.getByText('Moved to Trash')).toBeHidden();
  await pressKeys(page, 'u', 'x');
  await setOffline(page, false);
  await expectAllFiled(account);
});

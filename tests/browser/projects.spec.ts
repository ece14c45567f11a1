import { updateRecord } from '@gtd/core/records/edits';
import { checkbox, dragTo, expectOrder, rowOf, seedActions, titlesOn } from './support/actionRows';
import {
  button,
  expect,
  expectAccessible,
  field,
  goTo,
  mainRows,
  PHONE,
  setOffline,
  test,
  TWO_SECONDS,
} from './support/fixtures';

test('a project is made, described and given actions offline, and its count follows', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice();
  await goTo(page, 'Projects');
  await setOffline(page, true);

  const name = field(page, 'New project');
  await name.press('Enter');
  await expect(page.getByText("The name can't be empty.")).toBeVisible();
  await name.fill('x'.repeat(121));
  await name.press('Enter');
  await expect(page.getByText('The name can have at most 120 characters.')).toBeVisible();
  await expect(name).toHaveValue('x'.repeat(121));
  await name.fill('Move house');
  await name.press('Enter');
  await expect(mainRows(page)).toHaveText([/Move house.*0 open actions.*No next action/]);

  await mainRows(page).click();
  const detail = page.getByRole('complementary', { name: 'Project' });
  await expect(field(detail, 'New action')).toBeFocused();
  await page.keyboard.type('Book a van\nPack the books\n');
  await field(detail, 'Outcome').fill('Living in the new flat');
  await field(detail, 'Notes').fill('Keys on the 1st');
  await expect(detail.locator('[data-row]')).toHaveText(['Book a van', 'Pack the books']);
  await detail.getByRole('checkbox', { name: 'Book a van' }).click();
  await expect(mainRows(page)).toHaveText([/Living in the new flat.*1 open action$/]);
  await detail.getByRole('button', { name: /Done 1/ }).click();
  await expect(detail.getByRole('checkbox', { name: 'Book a van' })).toBeChecked();
  await expectAccessible(page);

  await setOffline(page, false);
  await account.until(() => account.all('item').some(({ status }) => status === 'done'));
  await account.until(() => account.all('project')[0]?.notes === 'Keys on the 1st');
  const [project] = account.all('project');
  expect(project).toMatchObject({ name: 'Move house', outcome: 'Living in the new flat' });
  expect(account.all('item')).toMatchObject(
    Array(2).fill({ kind: 'action', projectId: project!.id }),
  );

  await account.save(updateRecord('project', project!.id, { name: 'Move flat' }));
  await expect(field(detail, 'Name')).toHaveValue('Move flat', TWO_SECONDS);
});

test('projects on hold or finished stay reachable, and deleting one keeps its actions', async ({
  account,
  openDevice,
}) => {
  const projectId = await account.create('project', { name: 'Garden' });
  const action = await account.create('item', { kind: 'action', title: 'Buy seeds', projectId });
  await account.create('item', { kind: 'waiting', title: 'Soil delivery', projectId });
  const page = await openDevice(PHONE);
  await goTo(page, 'Projects');
  await expect(mainRows(page)).toHaveText([/Garden.*1 open action$/]);
  const sheet = page.getByRole('dialog', { name: 'Project' });

  for (const status of ['On hold', 'Finished']) {
    await mainRows(page).click();
    await button(sheet, status).click();
    if (status === 'Finished') await button(page, 'Keep in Next Actions').click();
    await button(sheet, 'Close').click();
    await expect(sheet).toBeHidden();
    await expect(mainRows(page)).toHaveCount(0);
    await button(page, status).click();
  }

  await mainRows(page).click();
  await sheet.getByRole('button', { name: 'Soil delivery' }).click();
  await expect(field(page, 'Title')).toHaveValue('Soil delivery');
  await button(page, 'Close').click();
  await button(sheet, 'Delete').click();
  await expect(sheet).toBeHidden();
  await account.until(() => account.all('project').length === 0);
  expect(account.item(action)?.status).toBe('open');
  await button(page, 'Undo').click();
  await expect(mainRows(page)).toHaveText([/Garden.*1 open action$/]);
});

test('ten projects show one action each, in the order that was dragged', async ({
  account,
  openDevice,
}) => {
  const names = [...'ABCDEFGHIJ'];
  for (const [at, name] of names.entries()) {
    const projectId = await account.create('project', { name, oneAtATime: at > 0 });
    const steps = Array.from({ length: at === 0 ? 5 : 4 }, (_, step) => `${name}${step}`);
    await Promise.all(
      steps.map((title, step) =>
        account.create('item', { kind: 'action', title, projectId, sortOrder: at * 99 + step * 9 }),
      ),
    );
  }
  await account.inStep();
  const page = await openDevice({ viewport: { width: 1280, height: 1000 } });
  await goTo(page, 'Projects');
  await mainRows(page).first().click();
  await page.getByRole('switch', { name: 'One action at a time' }).click();
  await dragTo(page, 'A2', 'A0', 'mouse');
  await expectOrder(page, ['A2', 'A0', 'A1', 'A3', 'A4']);
  await rowOf(page, 'A0').press('Alt+ArrowDown');
  await expectOrder(page, ['A2', 'A1', 'A0', 'A3', 'A4']);

  await goTo(page, 'Next');
  const others = names.slice(1).map((name) => `${name}0`);
  await expectOrder(page, ['A2', ...others]);
  await checkbox(page, 'A2').click();
  await expectOrder(page, ['A1', ...others]);
});

test('a long project keeps its fields in reach, and finishing it asks about its actions', async ({
  account,
  openDevice,
}) => {
  const projectId = await account.create('project', { name: 'Move house' });
  const steps = Array.from({ length: 60 }, (_, at) => `Box ${at}`);
  await seedActions(account, steps, { projectId });
  const count = (status: string) => account.all('item').filter((i) => i.status === status).length;
  const page = await openDevice(PHONE);
  await goTo(page, 'Projects');
  await mainRows(page).tap();

  await field(page, 'New action').pressSequentially('Hand in the keys\n');
  await expect(rowOf(page, 'Hand in the keys')).toBeInViewport();
  await expect(field(page, 'New action')).toBeInViewport();
  await dragTo(page, 'Box 58', 'Box 55', 'touch');
  await expect
    .poll(async () => (await titlesOn(page)).slice(-6, -2))
    .toEqual(['Box 58', 'Box 55', 'Box 56', 'Box 57']);
  await button(page, 'Details').tap();
  await expect(field(page, 'Notes')).toBeInViewport();

  await button(page.getByRole('dialog'), 'Finished').tap();
  await expect(page.getByText('What becomes of its 61 open actions?')).toBeVisible();
  await button(page, 'Mark as cancelled').tap();
  await expect.poll(() => count('cancelled')).toBe(61);
  await button(page, 'Undo').tap();
  await expect.poll(() => count('open')).toBe(61);
  expect(account.all('project')).toMatchObject([{ status: 'active' }]);
});

import { updateRecord } from '@gtd/core/records/edits';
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

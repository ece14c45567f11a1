import { expect } from '@playwright/test';
import { deleteRecord, updateRecord } from '@gtd/core/records/edits';
import { addDaysTo } from '@gtd/core/time/dates';
import { checkbox, rowOf } from '../support/actionRows';
import { button, field, goTo, rows } from '../support/device';
import { addAsAction, capture } from './captureHabits';
import { markRestDay } from './greenDayHabits';
import { ANY, Typed } from './oracle';
import { editor, expectRefusal, inDays, leaveEditor, openItems } from './scene';
import { SENTENCES, type Scene } from './scene';
import { foldOf } from '../support/folds';

const FINISHED = { status: 'done', completedAt: ANY };

/** Near enough to a date input's left edge to be in its first part, the month. */
const FIRST_PART_PX = 20;

const oneOffActions = (scene: Scene) =>
  openItems(scene, 'action').filter((a) => !a.repeatRule && a.startDate! <= inDays(0));

async function openAction(scene: Scene) {
  const action = scene.dice.pick(oneOffActions(scene));
  await goTo(scene.page, 'Next');
  await scene.hands.tapCarelessly(rowOf(scene.page, action.title));
  await expect(field(editor(scene), 'Title')).toHaveValue(action.title);
  return action;
}

async function openInProcess(scene: Scene) {
  const item = scene.dice.pick(openItems(scene, 'inbox'));
  await goTo(scene.page, 'Inbox');
  await scene.hands.tapCarelessly(rowOf(scene.page, item.title));
  await expect(field(editor(scene), 'Title')).toHaveValue(item.title);
  return item;
}

/** Puts the caret at the end of a text field. */
async function enter(scene: Scene, name: string) {
  await scene.hands.tap(field(editor(scene), name));
  await scene.hands.press('Control+End');
}

/** A phone has a picker for a date or time. At a desk, the first `keys` of its digits are typed. */
async function setDate(scene: Scene, name: string, value: string, keys?: number) {
  const input = field(editor(scene), name);
  if (scene.hands.touch) return input.fill(value);
  const [year, month, day, ...time] = value.split(/\D/);
  await scene.hands.tap(input, FIRST_PART_PX);
  await scene.hands.type([month, day, year, ...time].join('').slice(0, keys));
}

async function tickOff(scene: Scene) {
  const { page, hands, dice, oracle } = scene;
  await goTo(page, 'Next');
  await rows(page).nth(3).waitFor();
  const ids = await rows(page).evaluateAll((all) => all.map((row) => row.dataset.row!));
  const actions = ids.map((id) => scene.elsewhere.item(id)!);
  const first = dice.between(0, 1);
  const aimed = [actions[first]!, ...(dice.chance(0.5) ? [actions[first + 2]!] : [])];
  for (const { id, title, repeatRule, dueDate } of aimed) {
    oracle.aim('item', id, FINISHED);
    if (repeatRule) oracle.aimAtNew('item', { title, dueDate: addDaysTo(dueDate!, 7) });
  }
  const circles = aimed.map(({ title }) => checkbox(page, title));
  await (circles[1] ? hands.tapEach(circles) : hands.tapCarelessly(circles[0]!));
}

async function finishAndUndo(scene: Scene) {
  const { page, hands, oracle } = scene;
  const action = await openAction(scene);
  oracle.aim('item', action.id, FINISHED);
  await hands.tapCarelessly(button(editor(scene), 'Done'));
  await oracle.verify();
  if (await editor(scene).isVisible()) await hands.tap(button(editor(scene), 'Close'));
  oracle.aim('item', action.id, { status: 'open', completedAt: null });
  await (hands.touch ? hands.tapCarelessly(button(page, 'Undo')) : hands.press('u'));
}

/** Types notes into the open editor, while the other device may do something to the same item. */
async function typeNotes(scene: Scene, item: { id: string; notes: string }, meddling: object[]) {
  const { hands, dice, oracle, elsewhere } = scene;
  const sentence = dice.pick(SENTENCES);
  const change = dice.pick([null, ...meddling]);
  oracle.aim('item', item.id, { notes: new Typed(item.notes + sentence, item.notes) });
  await enter(scene, 'Notes');
  await hands.type(sentence, async () => {
    if (!change) return;
    const deletes = 'deleted' in change;
    // Words typed after a deletion may bring the item back, and a notice may tell of that.
    oracle.aim('item', item.id, deletes ? { deleted: ANY } : { ...change });
    if (deletes) oracle.allowNoticesAbout(item.id);
    await elsewhere.save(
      deletes ? deleteRecord('item', item.id) : updateRecord('item', item.id, change),
    );
    await elsewhere.inStep();
  });
  await expect(field(editor(scene), 'Notes')).toHaveValue(item.notes + sentence);
  await leaveEditor(scene, { orReload: !change && 'kind' in item && item.kind !== 'inbox' });
}

async function writeNotes(scene: Scene) {
  const action = await openAction(scene);
  const title = `${action.title} soon`;
  await typeNotes(scene, action, [{ title }, { priority: 3 }, { deleted: true }]);
}

async function writeNotesInProcess(scene: Scene) {
  await typeNotes(scene, await openInProcess(scene), [{ kind: 'someday' }, { deleted: true }]);
}

/** Ticks one line of a checklist, after the other device may have ticked the next. */
async function tickALine(scene: Scene) {
  const { page, hands, dice, oracle, elsewhere } = scene;
  const { id } = await openAction(scene);
  for (const eggs of dice.pick([[' '], [' ', 'x']])) {
    const notes = `- [ ] milk\n- [${eggs}] eggs`;
    oracle.aim('item', id, { notes });
    await elsewhere.editItem(id, { notes });
    await expect(field(editor(scene), 'Notes')).toHaveValue(notes);
  }
  oracle.aim('item', id, { notes: elsewhere.item(id)!.notes.replace('[ ]', '[x]') });
  await hands.tapCarelessly(checkbox(page, 'milk'));
  await leaveEditor(scene, { orReload: true });
}

async function typeDueDate(scene: Scene) {
  const { hands, dice, oracle } = scene;
  const action = await openAction(scene);
  const kind = dice.weighted({ good: 2, beforeStart: 1, halfTyped: hands.touch ? 0 : 1 });
  const date = inDays(kind === 'beforeStart' ? -dice.between(20, 60) : dice.between(1, 400));
  if (kind === 'good') oracle.aim('item', action.id, { dueDate: date });
  await hands.tapCarelessly(foldOf(scene.page, 'Due date'));
  await setDate(scene, 'Due date', date, kind === 'halfTyped' ? 6 : undefined);
  await leaveEditor(scene);
  if (kind !== 'good') await expectRefusal(scene, /due date/i);
}

async function typeEndTime(scene: Scene) {
  const { page, hands, dice, oracle, elsewhere } = scene;
  const { id, title, startsAt } = elsewhere.all('appointment')[0]!;
  const [time, good] = dice.pick([
    ['11:30', true],
    ['10:45', true],
    ['08:15', false],
  ] as const);
  const day = startsAt.slice(0, 10);
  if (good) oracle.aim('appointment', id, { endsAt: `${day}T${time}:00.000Z` });
  await goTo(page, 'Appointments');
  await hands.tapCarelessly(rowOf(page, title));
  await setDate(scene, 'End', `${day}T${time}`);
  await leaveEditor(scene);
  if (!good) await expectRefusal(scene, /after the start/);
}

async function renameContext(scene: Scene) {
  const { page, hands, dice, oracle, elsewhere } = scene;
  const context = elsewhere.all('context').find(({ name }) => name.startsWith('Studio'))!;
  const taken = dice.chance(0.5);
  const name = taken ? 'Errands' : `Studio ${dice.between(10, 99)}`;
  if (!taken) oracle.aim('context', context.id, { name });
  await goTo(page, 'Settings');
  await hands.tapCarelessly(rowOf(page, context.name));
  await enter(scene, 'Name');
  await hands.press('Control+a');
  await hands.type(name);
  await leaveEditor(scene);
  if (taken) await expectRefusal(scene, /already/);
}

async function processAtOnce(scene: Scene) {
  const [choice, values] = scene.dice.pick([
    ['Save', { kind: 'action' }],
    ['Someday', { kind: 'someday' }],
    ['Trash', { deleted: true }],
    ['Done now', { kind: 'action', ...FINISHED }],
  ] as const);
  const { id } = await openInProcess(scene);
  scene.oracle.aim('item', id, values);
  await scene.hands.tapCarelessly(editor(scene).getByRole('button', { name: choice }));
  await scene.oracle.verify();
  await scene.hands.tap(button(editor(scene), 'Close'));
}

async function processIntoProject(scene: Scene) {
  const { hands, dice, oracle, elsewhere } = scene;
  const { id } = await openInProcess(scene);
  const name = dice.pick(['garden', 'Den', 'move house']);
  const known = elsewhere.all('project').find((p) => p.name.toLowerCase() === name.toLowerCase());
  if (!known) oracle.aimAtNew('project', { name });
  oracle.aim('item', id, { kind: 'action', projectId: known?.id ?? ANY });
  await hands.tapCarelessly(foldOf(scene.page, 'Project'));
  await hands.tap(field(editor(scene), 'Find or add a project'));
  await hands.type(name);
  await hands.tapCarelessly(button(editor(scene), 'Save'));
  await oracle.verify();
  const project = elsewhere.all('project').find((p) => p.id === elsewhere.item(id)?.projectId);
  expect(project?.name.toLowerCase()).toBe(name.toLowerCase());
  await hands.tap(button(editor(scene), 'Close'));
}

/** Puts an action off until tomorrow. It is only planned, so its deadline must stay. */
async function postpone(scene: Scene) {
  const { page, hands, dice, oracle, elsewhere } = scene;
  const { id, title } = dice.pick(oneOffActions(scene));
  await goTo(page, 'Today');
  const row = rowOf(page, title);
  if (hands.touch) await hands.swipe(row, -120);
  else await hands.tapCarelessly(button(row.locator('..'), 'Plan or move'));
  if (dice.chance(0.5)) {
    oracle.aim('item', id, { priority: 2 });
    await elsewhere.save(updateRecord('item', id, { priority: 2 }));
    await elsewhere.inStep();
  }
  oracle.aim('item', id, { startDate: inDays(1) });
  await (hands.touch ? hands.tapCarelessly(button(page, 'Tomorrow')) : hands.press('2'));
}

/** Takes an action off Today, and plans it again from Next. */
async function changeMind(scene: Scene) {
  const { page, hands, dice, oracle } = scene;
  const { id, title } = dice.pick(oneOffActions(scene));
  for (const [place, key, startDate] of [
    ['Today', 'l', null],
    ['Next', 'd', inDays(0)],
  ] as const) {
    await goTo(page, place);
    oracle.aim('item', id, { startDate });
    await (hands.touch ? hands.swipe(rowOf(page, title), 110) : rowOf(page, title).press(key));
    await oracle.verify();
  }
}

async function restore(scene: Scene) {
  const { page, hands, oracle } = scene;
  await goTo(page, 'Trash');
  const id = await rows(page).filter({ hasText: 'crate' }).first().getAttribute('data-row');
  oracle.aim('item', id!, { deleted: false });
  await hands.tapCarelessly(page.getByRole('button', { name: /^Restore .* crate/ }).first());
}

/** What a person does. Each may come twice in a story. */
export const HABITS = {
  capture,
  addAsAction,
  tickOff,
  finishAndUndo,
  writeNotes,
  writeNotesInProcess,
  tickALine,
  typeDueDate,
  typeEndTime,
  renameContext,
  processAtOnce,
  processIntoProject,
  postpone,
  changeMind,
  restore,
  markRestDay,
};

import { randomUUID } from 'node:crypto';
import { successorId } from '@gtd/core/records/derivedIds';
import { createRecord } from '@gtd/core/records/edits';
import { getLive } from '@gtd/core/records/reader';
import { addDaysTo } from '@gtd/core/time/dates';
import { act, screen } from 'expo-router/testing-library';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import SwipeLine from '@/components/swipe/SwipeLine';
import { backFromSheet, fire, press, sheets, type } from '../support/gestures';
import { renderApp } from '../support/renderApp';

const action = (title: string, fields = {}) =>
  createRecord('item', randomUUID(), { kind: 'action', title, ...fields });
const order = () =>
  screen
    .getAllByRole('checkbox')
    .map(({ props }) => props.accessibilityLabel)
    .join('');

test('actions are reordered within their group, ticked off and brought back', async () => {
  const phone = createRecord('context', randomUUID(), { name: 'Phone' });
  const calls = [...'ABC'].map((title, at) =>
    action(title, { contextId: phone.id, sortOrder: at * 8 }),
  );
  await renderApp('/next', [phone, ...calls, action('D')]);
  const drop = (from: number, to: number) =>
    act(async () => screen.UNSAFE_getByType(DraggableFlatList).props.onDragEnd({ from, to }));

  // On the handles' strip a drag starts before a scroll would, with no render in between.
  const list = () => screen.UNSAFE_getByType(DraggableFlatList).props;
  await act(async () => list().onContainerLayout({ layout: { width: 1000 } }));
  expect(list()).toMatchObject({ activationDistance: 4, dragHitSlop: { right: -141, width: 44 } });

  await drop(3, 1);
  expect(order()).toBe('CABD');
  await drop(1, 5);
  expect(order()).toBe('ABCD');
  const [handle] = screen.getAllByRole('button', { name: 'Reorder' });
  const moveDown = { nativeEvent: { actionName: 'moveDown' } };
  await fire(handle!, 'accessibilityAction', moveDown);
  expect(order()).toBe('BACD');

  await press('A', 'checkbox');
  expect(order()).toBe('BCD');
  await press('Undo');
  expect(order()).toBe('BACD');
});

test('from Today, words still being typed survive Back, Done and Delete', async () => {
  const daily = action('Water plants', { dueDate: '2020-01-01', repeatRule: 'FREQ=DAILY' });
  const { records } = await renderApp('/today', [daily]);
  const openAndType = async (notes: string) => {
    await fire(screen.getByText('Water plants'), 'press');
    await type('Notes', notes);
  };

  await openAndType('Ferns');
  await backFromSheet();
  expect(screen.queryByLabelText('Notes')).toBeNull();
  expect(getLive(records, 'item', daily.id)?.notes).toBe('Ferns');

  await openAndType('Ferns and figs');
  await press('Done');
  const next = () => records.get('item', successorId(daily.id));
  expect(next()).toMatchObject({ dueDate: '2020-01-02', notes: 'Ferns and figs' });

  await openAndType('No more');
  await press('Delete');
  expect(next()).toMatchObject({ deleted: true, notes: 'No more' });
  expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
});

/** Swipes the only row. A phone hands the touch to the row, then to each view around it. */
async function swipe(translationX: number) {
  const line = screen.UNSAFE_getByType(SwipeLine).find(({ type }) => typeof type === 'string');
  await act(async () => {
    for (let view: typeof line | null = line; view; view = view.parent) {
      if (typeof view.type !== 'string') continue;
      view.props.onTouchStart?.({ nativeEvent: {} });
    }
  });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('row swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: Math.sign(translationX) * 11 },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
}

test('an action is planned by a swipe, and postponed by a swipe or a long press', async () => {
  const report = action('Write report');
  const { records } = await renderApp('/next', [report]);
  const dates = () => getLive(records, 'item', report.id);

  await swipe(40);
  expect(dates()?.startDate).toBeNull();
  await swipe(100);
  const today = dates()!.startDate!;
  expect(screen.getByText('Planned for Today: “Write report”')).toBeOnTheScreen();

  await swipe(-100);
  await press('Tomorrow');
  expect(dates()).toMatchObject({ startDate: addDaysTo(today, 1), dueDate: null });
  await press('Undo');

  await fire(screen.getByText('Write report'), 'longPress');
  expect(sheets()).toEqual(['Plan or move']);
  await press('Not today');
  expect(sheets()).toEqual([]);
  expect(dates()).toMatchObject({ startDate: null, dueDate: null });
});

test('the same swipe offers Process and Delete in the Inbox', async () => {
  const flyer = action('Old flyer', { kind: 'inbox' });
  const { records } = await renderApp('/inbox', [flyer]);
  await swipe(-100);
  expect(screen.getByRole('button', { name: 'Process' })).toBeOnTheScreen();
  await press('Delete');
  expect(getLive(records, 'item', flyer.id)).toBeUndefined();
});

import { randomUUID } from 'node:crypto';
import { successorId } from '@gtd/core/records/derivedIds';
import { createRecord } from '@gtd/core/records/edits';
import { getLive } from '@gtd/core/records/reader';
import { act, screen } from 'expo-router/testing-library';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { backFromSheet, fire, press, type } from '../support/gestures';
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

import { randomUUID } from 'node:crypto';
import { createRecord, deleteRecord } from '@gtd/core/records/edits';
import { allLive } from '@gtd/core/records/reader';
import { screen, waitFor } from 'expo-router/testing-library';
import { fire, press, type } from '../support/gestures';
import { renderApp } from '../support/renderApp';

test('a project takes an action, and Search and the Trash find things', async () => {
  const deleted = randomUUID();
  const { records } = await renderApp('/projects', [
    createRecord('project', randomUUID(), { name: 'Café' }),
    createRecord('item', deleted, { title: 'Milk' }),
    deleteRecord('item', deleted),
  ]);
  await press(/Café/);
  await type('New action', 'Find a room');
  await fire(screen.getByLabelText('New action'), 'submitEditing');
  await screen.findByRole('checkbox', { name: 'Find a room' });
  await press('Close');
  await screen.findByText('1 open action');

  await press('More', 'tab');
  await press('Search', 'link');
  await type('Search', 'CAFE');
  await screen.findByText('1 result');

  await press('More', 'tab');
  await press('Trash', 'link');
  await press('Restore Milk');
  await waitFor(() => expect(allLive(records, 'item')).toHaveLength(2));
});

test('a new appointment is saved and opens in its editor', async () => {
  await renderApp('/appointments');
  await press('New');
  await type('Title', 'Dentist');
  await press('Save');
  await waitFor(() => expect(screen.queryByText('New appointment')).toBeNull());
  await fire(screen.getAllByRole('button', { name: /Dentist/ })[0]!, 'press');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Dentist');
});

test('the review draws each of its steps, and finishes', async () => {
  await renderApp('/review', [
    createRecord('item', randomUUID(), { kind: 'waiting', title: 'Quote', waitingOn: 'Roofer' }),
  ]);
  await press('Start review');
  await press('Next step');
  await press('Next step');
  expect(screen.getByText('Roofer')).toBeOnTheScreen();
  await press('Next step');
  await press('Next step');
  await press('Finish review');
  await screen.findByText(/^Last review: Today/);
});

test.each(['waiting', 'someday', 'reference', 'done'] as const)(
  '/%s lists its item',
  async (list) => {
    const filed = list === 'done' ? { status: list } : { kind: list };
    await renderApp(`/${list}`, [createRecord('item', randomUUID(), { title: 'Quote', ...filed })]);
    expect(screen.getByRole('button', { name: /Quote/ })).toBeOnTheScreen();
  },
);

import { randomUUID } from 'node:crypto';
import { createRecord, deleteRecord } from '@gtd/core/records/edits';
import { allLive } from '@gtd/core/records/reader';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { renderApp } from './support/renderApp';

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

test('a project takes an action, and Search and the Trash find things', async () => {
  const deleted = randomUUID();
  const { records } = await renderApp('/projects', [
    createRecord('project', randomUUID(), { name: 'Café' }),
    createRecord('item', deleted, { title: 'Milk' }),
    deleteRecord('item', deleted),
  ]);
  press(/Café/);
  fireEvent.changeText(await screen.findByLabelText('New action'), 'Find a room');
  fireEvent(screen.getByLabelText('New action'), 'submitEditing');
  await screen.findByRole('checkbox', { name: 'Find a room' });
  press('Close');
  await screen.findByText('1 open action');

  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  fireEvent.press(await screen.findByRole('link', { name: 'Search' }));
  fireEvent.changeText(await screen.findByLabelText('Search'), 'CAFE');
  await screen.findByText('1 result');

  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  fireEvent.press(await screen.findByRole('link', { name: 'Trash' }));
  press('Restore Milk');
  await waitFor(() => expect(allLive(records, 'item')).toHaveLength(2));
});

test('a new appointment is saved and opens in its editor', async () => {
  await renderApp('/appointments');
  press('New');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Dentist');
  press('Save');
  await waitFor(() => expect(screen.queryByText('New appointment')).toBeNull());
  fireEvent.press(screen.getAllByRole('button', { name: /Dentist/ })[0]!);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Dentist');
});

test('the review draws each of its steps, and finishes', async () => {
  await renderApp('/review', [
    createRecord('item', randomUUID(), { kind: 'waiting', title: 'Quote', waitingOn: 'Roofer' }),
  ]);
  press('Start review');
  press('Next step');
  press('Next step');
  expect(screen.getByText('Roofer')).toBeOnTheScreen();
  press('Next step');
  press('Next step');
  press('Finish review');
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

import { randomUUID } from 'node:crypto';
import { createRecord } from '@gtd/core/records/edits';
import { allLive } from '@gtd/core/records/reader';
import { screen } from 'expo-router/testing-library';
import { backFromSheet, enter, press, type } from '../support/gestures';
import { renderApp } from '../support/renderApp';

test('an item is captured, and processed to a next action', async () => {
  const { records } = await renderApp('/inbox');
  expect(screen.getByText('Inbox zero')).toBeOnTheScreen();
  expect(screen.getByLabelText('Capture')).toHaveProp('submitBehavior', 'submit');

  await enter('Capture', ' ');
  expect(screen.getByText("The title can't be empty.")).toBeOnTheScreen();
  await enter('Capture', 'Call plumber');
  expect(screen.getByLabelText('Capture')).toHaveDisplayValue('');
  expect(allLive(records, 'item')).toMatchObject([{ kind: 'inbox', title: 'Call plumber' }]);

  await press('Call plumber');
  await enter('New context', 'Phone');
  await press('Today');
  await press('Save');
  expect(screen.getByText('Inbox zero')).toBeOnTheScreen();
  expect(allLive(records, 'item')).toMatchObject([
    { kind: 'action', contextId: allLive(records, 'context')[0]!.id, dueDate: expect.any(String) },
  ]);
});

test('each form draws, a title still being typed is saved, and Back closes the sheet', async () => {
  const items = ['Roof', 'Flyer'].map((title, sortOrder) =>
    createRecord('item', randomUUID(), { title, sortOrder }),
  );
  const { records } = await renderApp('/inbox', items);

  await press('Roof');
  await press('Appointment');
  expect(screen.getByLabelText('Location')).toBeOnTheScreen();
  await press('Waiting for');
  expect(screen.getByLabelText('Waiting on')).toBeOnTheScreen();
  await press('Project');
  // On a phone, a tap on a button does not take the focus from a field.
  await type('Title', 'New roof');
  await enter('First action', 'Get quotes');
  expect(allLive(records, 'project')).toMatchObject([{ name: 'New roof' }]);
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();

  await backFromSheet();
  expect(screen.queryByText('1 of 1')).toBeNull();
  expect(
    allLive(records, 'item')
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Flyer', 'Get quotes']);
});

import { randomUUID } from 'node:crypto';
import { createRecord } from '@gtd/core/records/edits';
import { allLive } from '@gtd/core/records/reader';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from './support/renderApp';

const now = new Date().toISOString();
const today = now.slice(0, 10);
const finished = ['Call plumber', 'Book tickets', 'Renew passport'].map((title) =>
  createRecord('item', randomUUID(), { kind: 'action', title, status: 'done', completedAt: now }),
);

it('the calendar shows a green day, whose summary turns it off and back', async () => {
  await renderApp('/green-days', finished);
  expect(await screen.findByLabelText('Current streak: 1')).toBeTruthy();
  fireEvent.press(screen.getByLabelText(`${today}, green`));
  expect(screen.getByText('Renew passport')).toBeTruthy();

  fireEvent.press(screen.getByRole('switch', { name: 'Green Day', checked: true }));
  fireEvent.press(await screen.findByLabelText('Back to automatic'));
  expect(await screen.findByText('Green with 3 actions; the goal is 3.')).toBeTruthy();
});

it('Today shows the progress, and the work bar pauses and stops a session', async () => {
  const session = createRecord('workSession', randomUUID(), { startedAt: now });
  const { records } = await renderApp('/today', [...finished.slice(1), session]);
  expect(await screen.findByText('2 of 3 actions')).toBeTruthy();

  fireEvent.press(screen.getByLabelText('Pause'));
  expect(await screen.findByLabelText('Resume')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Stop'));
  expect(allLive(records, 'workSession')).toMatchObject([
    { endedAt: expect.any(String), paused: false },
  ]);
});

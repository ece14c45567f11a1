import { randomUUID } from 'node:crypto';
import { createRecord } from '@gtd/core/records/edits';
import { allLive } from '@gtd/core/records/reader';
import { addDaysTo } from '@gtd/core/time/dates';
import { screen } from 'expo-router/testing-library';
import { fire } from '../support/gestures';
import { renderApp } from '../support/renderApp';

const now = new Date().toISOString();
const today = now.slice(0, 10);
const finished = ['Call plumber', 'Book tickets', 'Renew passport'].map((title) =>
  createRecord('item', randomUUID(), { kind: 'action', title, status: 'done', completedAt: now }),
);

test('the calendar shows a green day, whose summary turns it off and back', async () => {
  await renderApp('/green-days', finished);
  expect(await screen.findByLabelText('Current streak: 1')).toBeTruthy();
  await fire(screen.getByLabelText(`${today}, green`), 'press');
  expect(screen.getByText('Renew passport')).toBeTruthy();

  await fire(screen.getByRole('switch', { name: 'Green Day', checked: true }), 'press');
  await fire(await screen.findByLabelText('Back to automatic'), 'press');
  expect(await screen.findByText('Green with 3 actions; the goal is 3.')).toBeTruthy();
});

test('Today shows the progress, and the work bar pauses and stops a session', async () => {
  const session = createRecord('workSession', randomUUID(), { startedAt: now });
  const { records } = await renderApp('/today', [...finished.slice(1), session]);
  expect(await screen.findByText('2 of 3 actions')).toBeTruthy();

  await fire(screen.getByLabelText('Pause'), 'press');
  expect(await screen.findByLabelText('Resume')).toBeTruthy();
  await fire(screen.getByLabelText('Stop'), 'press');
  expect(allLive(records, 'workSession')).toMatchObject([
    { endedAt: expect.any(String), paused: false },
  ]);
});

test('a day becomes a rest day, and time that is added to it shows in the week', async () => {
  const { records } = await renderApp('/green-days', []);
  await fire(await screen.findByLabelText(`${today}, not green`), 'press');
  await fire(screen.getByRole('switch', { name: 'Rest day' }), 'press');
  expect(
    await screen.findByText('Today is a rest day.', { includeHiddenElements: true }),
  ).toBeTruthy();

  await fire(screen.getByLabelText('Close'), 'press');
  await fire(screen.getByLabelText('Previous month'), 'press');
  await fire(screen.getByLabelText(/^\d{4}-\d\d-15, not green$/), 'press');
  await fire(screen.getByRole('button', { name: 'Add time' }), 'press');
  await fire(screen.getByLabelText('Save'), 'press');
  expect(await screen.findByText('30 minutes of work')).toBeTruthy();
  expect(allLive(records, 'workSession')).toMatchObject([{ added: true, minutes: 30 }]);
  await fire(screen.getByLabelText('Close'), 'press');
  expect(await screen.findByLabelText('Work: 30 min, the week before: 0 min')).toBeTruthy();
});

test('a weekly rest day is chosen under the calendar, and its last date marked with it', async () => {
  const greenDays = Array.from({ length: 8 }, (_, back) => addDaysTo(today, -back));
  const [dayOff] = greenDays.splice(3, 1);
  const marks = greenDays.map((date) =>
    createRecord('dayRecord', randomUUID(), { date, green: true, source: 'manual' }),
  );
  await renderApp('/green-days', marks);
  expect(await screen.findByLabelText('Current streak: 3')).toBeTruthy();

  await fire(screen.getByRole('button', { name: 'Goal and rest days' }), 'press');
  const weekday = new Date(dayOff).toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
  await fire(screen.getByLabelText(weekday), 'press');
  await fire(await screen.findByLabelText(/^Also mark 1 earlier day,/), 'press');
  await fire(screen.getByLabelText('Close'), 'press');
  expect(await screen.findByLabelText('Current streak: 7')).toBeTruthy();
});

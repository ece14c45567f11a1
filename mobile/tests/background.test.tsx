import { randomUUID } from 'node:crypto';
import { createRecord } from '@gtd/core/records/edits';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import { DAY_MS } from '@gtd/core/time/units';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { system } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { saveSession } from '@/services/session/savedSession';
import { currentAccount } from '@/stores/account/account';
import { runAccountCompanions } from '@/stores/account/accountCompanions';
import { switchSession } from '@/stores/account/session';
import { answer, answerSignIn, BACKEND_URL, newAccount } from './support/network';
import '../index';

// A file of its own, as the system starts the app for this task with no screen ever drawn.
jest.mock('expo-router/entry', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/src/BackgroundTask.types'),
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
}));

const [[taskName, runTask]] = defineTask.mock.calls;
const { user, ...tokens } = newAccount();
const backend = { url: BACKEND_URL, region: 'custom', mail: 'file' };
const scheduledTitles = () => [...system.scheduled.values()].map(({ content }) => content.title);

/** A backend on which the desktop has set a reminder. Returns the titles that are pushed to it. */
function answerSync(title: string, seq: number) {
  const reminderAt = new Date(Date.now() + DAY_MS).toISOString();
  const { createdAt, updatedAt } = user;
  const record = {
    ...FIELD_SCHEMAS.item.parse({ kind: 'action', title, reminderAt }),
    ...{ id: randomUUID(), userId: user.id, version: 1, createdAt, updatedAt, deleted: false },
  };
  const mark = `${seq}.tag`;
  const pushed = [];
  answerSignIn();
  answer({
    '/sync/pull': { changes: [{ entity: 'item', record }], cursor: `${seq}`, mark, more: false },
    '/sync/push': ({ entries }) => ({
      mark,
      results: entries.map(({ entryId, id, payload }) => {
        pushed.push(payload.title);
        return { entryId, status: 'applied', record: { ...payload, id, version: 1 } };
      }),
    }),
  });
  return pushed;
}

beforeAll(() => void (AppState.currentState = 'background'));
afterAll(() => switchSession({ backend: null, signedIn: null }));

test('with the app closed, the task opens the account, pulls and schedules reminders', async () => {
  await saveSession({ backend, signedIn: { user, tokens } });
  answerSync('Set on the desktop', 1);
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(scheduledTitles()).toEqual(['Set on the desktop']);
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('beside the paused app it uses the same engine, and sends what was captured offline', async () => {
  const closeScreens = runAccountCompanions();
  const { engine } = currentAccount();
  await engine.save([createRecord('item', randomUUID(), { title: 'Captured offline' })]);
  jest.useFakeTimers();
  const unreachable = runTask();
  await jest.advanceTimersByTimeAsync(25_000);
  expect(await unreachable).toBe(BackgroundTaskResult.Failed);
  jest.useRealTimers();

  const pushed = answerSync('Set later', 2);
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(currentAccount().engine).toBe(engine);
  expect([pushed, engine.status().pending]).toEqual([['Captured offline'], 0]);
  expect(scheduledTitles()).toEqual(['Set on the desktop', 'Set later']);

  // The screens' reminders outlive the task.
  const reminderAt = new Date(Date.now() + DAY_MS).toISOString();
  await engine.save([
    createRecord('item', randomUUID(), { kind: 'action', title: 'Own', reminderAt }),
  ]);
  await new Promise((resolve) => setTimeout(resolve));
  expect(scheduledTitles()).toContain('Own');
  closeScreens();
});

import { randomUUID } from 'node:crypto';
import { createRecord, deleteRecord } from '@gtd/core/records/edits';
import { allLive } from '@gtd/core/records/reader';
import { HOUR_MS } from '@gtd/core/time/units';
import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { act, screen, waitFor } from 'expo-router/testing-library';
import * as Sharing from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { press, type } from '../support/gestures';
import { answer } from '../support/network';
import { renderApp } from '../support/renderApp';

const { system } = Notifications;
const reminding = (title: string, inMs: number) =>
  createRecord('item', randomUUID(), {
    title,
    reminderAt: new Date(Date.now() + inMs).toISOString(),
  });

test('the phone schedules the soonest reminders, and cancels them', async () => {
  system.permission = { status: 'granted', canAskAgain: true };
  const later = Array.from({ length: 100 }, (_, n) => reminding(`Later ${n}`, (n + 1) * HOUR_MS));
  const engine = await renderApp('/settings', later);
  const titles = () => [...system.scheduled.values()].map(({ content }) => content.title);

  const soon = reminding('Soon', 60_000);
  await act(() => engine.save([soon]));
  await waitFor(() => expect(titles()).toContain('Soon'));
  expect(titles()).toHaveLength(64);
  expect(titles()).not.toContain('Later 63');
  const { trigger } = [...system.scheduled.values()].at(-1);
  const date = Math.ceil(Date.parse(soon.fields.reminderAt) / 1000) * 1000;
  expect(trigger).toEqual({ type: 'date', date, channelId: 'reminders' });
  const channels = Notifications.setNotificationChannelAsync.mock.calls;
  expect(channels.length > 0).toBe(Platform.OS === 'android');

  await act(() => engine.save([deleteRecord('item', soon.id)]));
  await waitFor(() => expect(titles()).toContain('Later 63'));
  expect(titles()).not.toContain('Soon');

  await press('Sign out');
  expect(screen.getByText(/101 changes pending\. /)).toBeOnTheScreen();
  await press('Sign out');
  await waitFor(() => expect(titles()).toEqual([]));
});

test('without permission Settings says so, and the export is shared from a file', async () => {
  system.permission = { status: 'denied', canAskAgain: false };
  const engine = await renderApp('/settings', [reminding('Call plumber', -1000)]);
  expect(await screen.findByText('Call plumber')).toBeOnTheScreen();
  expect(system.scheduled.size).toBe(0);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await type('New context', 'Phone');
  await press('Add');
  await waitFor(() => expect(allLive(engine.records, 'context')).toHaveLength(1));

  await press('Export data (JSON)');
  await screen.findByText(/^Exported from this device/);
  const file = new File(Sharing.shareAsync.mock.lastCall[0]);
  expect(JSON.parse(await file.text())).toMatchObject({
    devices: [{ platform: Platform.OS }],
    contexts: [{ name: 'Phone' }],
    items: [{ title: 'Call plumber' }],
  });

  await press('Sign out');
  await press('Sign out');
  await waitFor(() => expect(Paths.cache.list()).toEqual([]));
});

test("an export is imported through the system's picker, and only a copy of it is removed", async () => {
  answer({ '/sync/pull': { changes: [], cursor: '1', mark: '1.a', more: false } });
  const engine = await renderApp('/settings');
  await act(async () => engine.setConditions({ online: true, foreground: true }));
  await waitFor(() => expect(engine.status().hasAllRecords).toBe(true));
  // Where Expo's mock of the picker says that the chosen file is.
  const picked = new File('file:///mock/picked/file.txt');
  picked.create({ intermediates: true, overwrite: true });
  picked.write(
    `\ufeff${JSON.stringify(require('../../../tests/formats/samples/1.0.0/export.json'))}`,
  );
  await press('Import data (JSON)');
  expect(await screen.findByText('Work sessions')).toBeOnTheScreen();
  expect(picked.exists).toBe(Platform.OS === 'android');
  await press('Import');
  await screen.findByText(/^Imported on this device/);
  expect(allLive(engine.records, 'project')).toMatchObject([{ name: 'Move house' }]);
});

test('a notice is compared and restored', async () => {
  const id = randomUUID();
  const lost = { losingFields: { name: 'Calls' }, losingDeviceId: 'other' };
  const engine = await renderApp('/settings', [
    createRecord('context', id, { name: 'Phone' }),
    createRecord('conflict', randomUUID(), { entity: 'context', recordId: id, ...lost }),
  ]);
  await press('Changed on another device');
  expect(screen.getByLabelText('Replaced: Name')).toHaveTextContent('ReplacedCalls');
  await press('Use the other');
  await screen.findByText(/^Restored/);
  expect(engine.records.get('context', id)).toMatchObject({ name: 'Calls' });
  expect(screen.queryByText('Changed on another device')).toBeNull();
});

test('a tapped notification that launched the app opens its record', async () => {
  const item = reminding('Call plumber', -1000);
  const identifier = `item/${item.id}/${item.fields.reminderAt}`;
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { identifier } },
  });
  await renderApp('/', [item]);
  expect(await screen.findByDisplayValue('Call plumber')).toBeOnTheScreen();
});

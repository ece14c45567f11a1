import { randomUUID } from 'node:crypto';
import { createRecord } from '@gtd/core/records/edits';
import { DAY_MS } from '@gtd/core/time/units';
import DatePickerDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { closeProcess } from '@/stores/capture/process';
import { backFromSheet, enter, fire, press, sheets, unfold } from '../support/gestures';
import { renderApp } from '../support/renderApp';

const IOS = Platform.OS === 'ios';

test('a sheet that opens by itself stands over the one in view, and on iOS neither is a Modal', async () => {
  const engine = await renderApp('/inbox', [createRecord('item', randomUUID(), { title: 'Roof' })]);
  await press('Roof');
  const startedAt = new Date(Date.now() - DAY_MS).toISOString();
  await act(() => engine.save([createRecord('workSession', randomUUID(), { startedAt })]));
  expect(sheets()).toEqual(['When did you stop?', 'Process']);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(IOS ? 0 : 2);

  await act(async () => closeProcess());
  expect(sheets()).toEqual(['When did you stop?']);
  await backFromSheet();
  expect(sheets()).toEqual([]);
});

test('a sheet opens over the sheet that draws it', async () => {
  const id = randomUUID();
  const lost = { losingFields: { title: 'Gutter' }, losingDeviceId: 'other' };
  await renderApp('/inbox', [
    createRecord('item', id, { title: 'Roof' }),
    createRecord('conflict', randomUUID(), { entity: 'item', recordId: id, ...lost }),
  ]);
  await press('Roof');
  await press('Changed on another device');
  expect(sheets()).toEqual(['Process', 'Changed on another device']);
});

test("the system's picker sets a date, whatever the phone's zone", async () => {
  const item = createRecord('item', randomUUID(), { kind: 'action', title: 'Roof' });
  const { records } = await renderApp(`/next?open=item:${item.id}`, [item]);
  await unfold('Start date');
  const timestamp = Date.parse('2040-03-01T12:00:00Z');
  if (IOS) {
    await press('Start date');
    const picker = screen.UNSAFE_getByType('RNDateTimePicker');
    expect(picker.props.timeZoneName).toBe('UTC');
    await fire(picker, 'change', { nativeEvent: { timestamp } });
    expect(records.get('item', item.id)).toMatchObject({ startDate: null });
    await fire(picker, 'pickerDismiss');
  } else {
    DatePickerDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    await press('Start date');
    expect(DatePickerDialog.open.mock.lastCall[0].timeZoneName).toBe('UTC');
  }
  expect(records.get('item', item.id)).toMatchObject({ startDate: '2040-03-01' });
});

test('a screen reader is told of a refusal', async () => {
  await renderApp('/inbox');
  await enter('Capture', ' ');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "The title can't be empty.",
  );
});

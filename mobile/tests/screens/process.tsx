import { randomUUID } from 'node:crypto';
import { createRecord } from '@gtd/core/records/edits';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { backFromSheet, press, type, unfold } from '../support/gestures';
import { renderApp } from '../support/renderApp';

test('Process opens with what the line said, gives words back, and takes the folded fields', async () => {
  const phone = createRecord('context', randomUUID(), { name: 'Phone' });
  const item = createRecord('item', randomUUID(), { title: 'Call Max tomorrow @phone !high' });
  const { records } = await renderApp('/inbox', [phone, item]);

  await press(/^Call Max/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call Max');
  expect(screen.getByRole('button', { name: 'Context: Phone' })).toBeCollapsed();
  // On a phone the focus stays in the title while a chip is tapped.
  await type('Title', 'Call Eva');
  await press('Remove priority: High');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call Eva !high');
  await unfold('Repeat');
  await press('Weekly');
  await unfold('Reminder');
  await press(/^Remind me/);
  await press('Save');
  expect(records.get('item', item.id)).toMatchObject({
    kind: 'action',
    title: 'Call Eva !high',
    contextId: phone.id,
    priority: 0,
    repeatRule: 'FREQ=WEEKLY',
    dueDate: expect.any(String),
    reminderAt: expect.any(String),
  });
});

test('a link opens in one tap, and a tick joins the notes that are being typed', async () => {
  const notes = '- [ ] eggs\n- [ ] milk';
  const fields = { kind: 'action', title: 'Shop, or call +49 30 123456', notes } as const;
  const item = createRecord('item', randomUUID(), fields);
  const { records } = await renderApp(`/next?open=item:${item.id}`, [item]);
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No dialler'));

  await press('+49 30 123456', 'link');
  expect(openURL).toHaveBeenLastCalledWith('tel:+4930123456');
  expect(screen.getByText('No app on this device can open this link.')).toBeOnTheScreen();

  await type('Notes', `For Sunday\n${notes}`);
  await press('milk', 'checkbox');
  expect(records.get('item', item.id)).toMatchObject({
    notes: 'For Sunday\n- [ ] eggs\n- [x] milk',
  });
  await backFromSheet();
  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

import { randomUUID } from 'node:crypto';
import { createRecord } from '@gtd/core/records/edits';
import { allLive } from '@gtd/core/records/reader';
import { screen } from 'expo-router/testing-library';
import { phone } from 'expo-localization';
import { backFromSheet, press, type, unfold } from '../support/gestures';
import { renderApp } from '../support/renderApp';

// On a phone a tap on a button leaves the focus in the field, so no field here is ever left.
test('a name that is still in its field counts for Save and for Back', async () => {
  const roof = createRecord('item', randomUUID(), { title: 'Roof' });
  const { records } = await renderApp('/inbox', [roof]);
  const idOf = (entity) => allLive(records, entity)[0]?.id;

  await press('Roof');
  await type('New context', 'Pho');
  await type('New context', 'Phone');
  expect(idOf('context')).toBeUndefined();
  await press('Save');
  expect(records.get('item', roof.id)).toMatchObject({
    contextId: idOf('context'),
    kind: 'action',
  });

  await press('Next', 'tab');
  await press(/^Roof/);
  await unfold('Project');
  await type('Find or add a project', 'House');
  await backFromSheet();
  expect(allLive(records, 'project')).toMatchObject([{ name: 'House' }]);
  expect(records.get('item', roof.id)).toMatchObject({ projectId: idOf('project') });
});

test.each([
  [true, /^15:30/],
  [false, /^3:30\sPM/],
])("times follow the phone's 24-hour switch: %s", async (on, shown) => {
  phone.uses24hourClock = on;
  const today = new Date().toISOString().slice(0, 10);
  const times = { startsAt: `${today}T15:30:00.000Z`, endsAt: `${today}T16:00:00.000Z` };
  await renderApp('/appointments', [
    createRecord('appointment', randomUUID(), { title: 'Dentist', ...times }),
  ]);
  expect(screen.getByText(shown)).toBeOnTheScreen();
});

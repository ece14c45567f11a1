import { randomUUID } from 'node:crypto';
import { createRecord } from '@gtd/core/records/edits';
import { allLive } from '@gtd/core/records/reader';
import { act, screen } from 'expo-router/testing-library';
import { enter, press, type, unfold } from '../support/gestures';
import { renderApp, renderRoutes } from '../support/renderApp';

const { received } = jest.requireMock('expo-sharing');
const listen = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

/** Has the system hand the running app a link. */
async function openLink(url: string) {
  const [, listener] = listen.mock.lastCall as [string, (event: { url: string }) => void];
  await act(async () => listener({ url }));
}

test('a line shows its chips, takes a suggested name, and is added as an action', async () => {
  const contextId = randomUUID();
  const { records } = await renderApp('/inbox', [
    createRecord('context', contextId, { name: 'Phone' }),
  ]);

  await type('Capture', 'Call plumber every weekday !high @ph');
  await press('Phone');
  await press('Remove priority: High');
  await press('Add as action');
  expect(allLive(records, 'item')).toMatchObject([
    {
      ...{ kind: 'action', title: 'Call plumber !high', contextId, priority: 0 },
      repeatRule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
    },
  ]);
});

test("a project's add field takes a list, and the repeat field a wait after completion", async () => {
  const projectId = randomUUID();
  const project = createRecord('project', projectId, { name: 'Garden' });
  const { records } = await renderApp(`/projects?open=project:${projectId}`, [project]);

  await enter('New action', '☑ Measure\n☐ Water');
  await press('Water');
  await unfold('Repeat');
  await press('After I last did it');
  await press('3 days');
  expect(allLive(records, 'item')).toMatchObject([
    { title: 'Water', projectId, repeatRule: 'FREQ=DAILY;INTERVAL=3;X-FROM=COMPLETION' },
  ]);
});

test('a share and a capture link fill the capture field, and save nothing unasked', async () => {
  const { records } = await renderApp('/today');
  received.push(
    { shareType: 'url', value: 'https://example.org/tiles' },
    { shareType: 'text', value: 'Tiles' },
  );
  await openLink('gtdorganizer://expo-sharing');
  const shared = 'Tiles https://example.org/tiles';
  expect(await screen.findByDisplayValue(shared)).toHaveAccessibleName('Capture');
  expect(received).toEqual([]);

  await openLink('gtdorganizer://capture?text=50%25%20off%20%26%20more');
  expect(screen.getByLabelText('Capture')).toHaveProp('value', `${shared}\n50% off & more`);
  expect(allLive(records, 'item')).toEqual([]);
  await press('Add 2 items');
  expect(allLive(records, 'item')).toHaveLength(2);
});

test('a link that starts the app keeps its text through the sign-in', async () => {
  await renderRoutes('/capture?text=Call%20Sam');
  expect(screen).toHavePathname('/backend');
  screen.unmount();
  await renderApp('/inbox');
  expect(await screen.findByDisplayValue('Call Sam')).toHaveAccessibleName('Capture');
});

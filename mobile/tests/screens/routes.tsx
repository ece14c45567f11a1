import { readdirSync } from 'node:fs';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';

const TITLES = {
  appointments: 'Appointments',
  done: 'Done',
  'green-days': 'Green Days',
  inbox: 'Inbox',
  more: 'More',
  next: 'Next Actions',
  projects: 'Projects',
  reference: 'Reference',
  review: 'Weekly review',
  search: 'Search',
  settings: 'Settings',
  someday: 'Someday',
  today: 'Today',
  trash: 'Trash',
  waiting: 'Waiting',
};

test('every route behind sign-in draws', async () => {
  const files = readdirSync('app/(tabs)').filter((file) => !file.startsWith('_'));
  expect(files.sort()).toEqual(Object.keys(TITLES).map((route) => `${route}.tsx`));

  await renderApp('/inbox');
  for (const [route, name] of Object.entries(TITLES)) {
    await act(async () => router.navigate(`/${route}`));
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('an unknown address leads to the Inbox', async () => {
  await renderApp('/nowhere');
  expect(screen.getByText('Inbox zero')).toBeOnTheScreen();
});

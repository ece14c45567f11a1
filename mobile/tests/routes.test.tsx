import { screen } from 'expo-router/testing-library';
import { renderApp } from './support/renderApp';

test('the Inbox draws', async () => {
  await renderApp('/inbox');
  expect(screen.getByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

import { appLink } from '@gtd/core/wire/magicLinks';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { screen } from 'expo-router/testing-library';
import { enter, press, type } from '../support/gestures';
import { answerSignIn, BACKEND_URL } from '../support/network';
import { renderRoutes } from '../support/renderApp';

test('a first launch leads through Backend choice and Sign in to the Inbox', async () => {
  await renderRoutes('/');
  expect(screen.getAllByRole('radio')).toHaveLength(3);
  await enter('Backend URL', 'http://localhost');
  expect(screen.getByText(/must start with https/)).toBeOnTheScreen();
  await enter('Backend URL', BACKEND_URL);
  expect(screen.getByText('Backend not reachable')).toBeOnTheScreen();

  const sent = answerSignIn();
  await press('Continue');
  await type('E-mail', 'user@example.com');
  await enter('Password', 'a long password');
  expect(await screen.findByText('Inbox zero')).toBeOnTheScreen();
  expect(sent.get('/auth/signin')).toEqual({
    email: 'user@example.com',
    password: 'a long password',
  });
});

test("the mail's link signs in, as the router hands it over on a phone", async () => {
  const sent = answerSignIn();
  await renderRoutes(`/${extractExpoPathFromURL([], appLink(BACKEND_URL, { token: 'a-b_c' }))}`);
  expect(screen.getByText(BACKEND_URL)).toBeOnTheScreen();
  await press('Continue');
  expect(await screen.findByText('Inbox zero')).toBeOnTheScreen();
  expect(sent.get('/auth/magic-link/verify')).toEqual({ token: 'a-b_c', askFirst: true });
});

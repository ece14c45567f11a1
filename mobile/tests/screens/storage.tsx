import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { currentUserId } from '@/stores/account/account';
import { reloadSession, useSession } from '@/stores/account/session';
import { press } from '../support/gestures';
import { renderApp } from '../support/renderApp';

test('an emptied database is a wipe on Android, which is said, and a fresh install on iOS', async () => {
  await renderApp('/inbox');
  const userId = currentUserId();
  await AsyncStorage.clear();
  await act(reloadSession);
  if (Platform.OS === 'ios') return expect(useSession.getState().phase).toBe('signedOut');

  expect([useSession.getState().phase, currentUserId()]).toEqual(['signedIn', userId]);
  await act(reloadSession);
  expect(screen.getByText(/erased this app's storage/)).toBeOnTheScreen();
  await press('OK');
  expect(screen.queryByText(/erased this app's storage/)).toBeNull();
});

test('storage that cannot be opened can be signed out of', async () => {
  await renderApp('/inbox');
  await AsyncStorage.setItem('session', '{"format":99}');
  await act(reloadSession);
  expect(screen.getByText('Your lists could not be opened')).toBeOnTheScreen();
  await press('Sign out');
  expect(useSession.getState().phase).toBe('signedOut');
});

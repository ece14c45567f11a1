import { randomUUID } from 'node:crypto';
import type { Edit } from '@gtd/core/records/edits';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import axios from 'axios';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { currentAccount } from '@/stores/account';
import { switchSession } from '@/stores/session';

axios.defaults.adapter = () => Promise.reject(new Error('There is no network.'));
Object.assign(globalThis, {
  WebSocket: function noSocket() {
    throw new Error('There is no network.');
  },
});

afterEach(() => act(() => switchSession({ backend: null, signedIn: null })));

/** Draws the real routes at `path`, on an offline phone that is signed in to a new account. */
export async function renderApp(path: string, records: Edit[] = []) {
  const now = new Date().toISOString();
  const user = {
    ...FIELD_SCHEMAS.user.parse({ timezone: 'UTC' }),
    id: randomUUID(),
    email: 'user@example.com',
    region: 'custom' as const,
    deletionRequestedAt: null,
    version: 1,
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
  await switchSession({
    backend: { url: 'https://localhost:8443', region: 'custom', mail: 'file' },
    signedIn: { user, tokens: { accessToken: 'access', refreshToken: 'refresh' } },
  });
  const { engine } = currentAccount();
  if (records.length > 0) await engine.save(records);

  renderRouter('./app', { initialUrl: path });
  await screen.findByRole('tab', { name: 'Inbox', includeHiddenElements: true });
  return engine;
}

import type { Edit } from '@gtd/core/records/edits';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { currentAccount } from '@/stores/account/account';
import { switchSession } from '@/stores/account/session';
import { BACKEND_URL, newAccount } from './network';

afterEach(() => act(() => switchSession({ backend: null, signedIn: null })));

/** Draws the real routes at `path`, and lets start-up finish. */
export async function renderRoutes(path: string) {
  renderRouter('./app', { initialUrl: path });
  await act(async () => {});
}

/** The same, on an offline phone that is signed in to a new account. */
export async function renderApp(path: string, records: Edit[] = []) {
  const { user, ...tokens } = newAccount();
  await switchSession({
    backend: { url: BACKEND_URL, region: 'custom' },
    signedIn: { user, tokens },
  });
  const { engine } = currentAccount();
  if (records.length > 0) await engine.save(records);

  await renderRoutes(path);
  await screen.findAllByLabelText('Inbox', { includeHiddenElements: true });
  return engine;
}

import { InvalidInput, parseInput } from '@gtd/core/records/validation';
import { passwordChangeSchema } from '@gtd/core/wire/accounts';
import { create } from 'zustand';
import type { BackendClient } from '@/services/api/backendClient';
import { BackendError } from '@/services/api/backendError';
import { claimWriting } from '@/stores/editing/edits';
import { showToast } from '@/stores/shell/toasts';
import { currentAccount } from './account';

/** Counts the times that this device has signed others out, so that their list is fetched again. */
export const useCutOffs = create(() => 0);

async function ask<Reply>(call: (client: BackendClient) => Promise<Reply>): Promise<Reply> {
  try {
    return await call(currentAccount().client);
  } catch (error) {
    const isTooOld = error instanceof BackendError && error.code === 'not_found';
    throw isTooOld ? new InvalidInput('The backend needs updating for this.') : error;
  }
}

async function cutOffOthers(call: (client: BackendClient) => Promise<void>, message: string) {
  await claimWriting();
  await ask(call);
  useCutOffs.setState((count) => count + 1, true);
  showToast('note', { message });
}

/** Where the account is signed in. */
export const fetchSessions = () => ask((client) => client.listSessions());

export const signOutOthers = () =>
  cutOffOthers((client) => client.signOutOthers(), 'Your other devices are signed out');

/** Sets a new password. Just after a magic link, the old one may be ''. */
export async function changePassword(password: string, newPassword: string): Promise<void> {
  const change = parseInput(passwordChangeSchema, { password: password || undefined, newPassword });
  await cutOffOthers((client) => client.changePassword(change), 'Password changed');
}

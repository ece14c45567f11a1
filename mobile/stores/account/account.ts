import { getLive } from '@gtd/core/records/reader';
import type { User } from '@gtd/core/records/types';
import { create } from 'zustand';
import type { BackendClient } from '@/services/api/backendClient';
import type { SyncEngine, SyncStatus } from '@/services/sync/contract';

/** A signed-in account. It is replaced, not changed, when this tab takes over from another. */
export interface Account {
  engine: SyncEngine;
  client: BackendClient;
  deviceId: string;
  backendUrl: string;
  /** The user as of signing in; `userOf` gives the current record. */
  signedInUser: User;
  /** Resolves once this tab is the one that writes. */
  claim(): Promise<void>;
}

interface AccountState {
  /** The last account opened. It outlives sign-out, so that closing screens can still draw. */
  account: Account | null;
  /** Whether its engine is running: false after sign-out, and while another tab writes. */
  running: boolean;
  status: SyncStatus | null;
}

/** The open account and its sync status. `accountLifecycle` alone writes it. */
export const useAccountStore = create<AccountState>(() => ({
  account: null,
  running: false,
  status: null,
}));

function present<T>(value: T | null): T {
  if (value === null) throw new Error('No account is open.');
  return value;
}

/** The open account, outside React. */
export const currentAccount = () => present(useAccountStore.getState().account);

/** Whose account is open, or was last. */
export const currentUserId = () => currentAccount().signedInUser.id;

/** The open account. Only screens behind sign-in may ask. */
export const useAccount = () => useAccountStore((state) => present(state.account));

/** One part of the sync status. */
export const useSyncStatus = <T>(select: (status: SyncStatus) => T) =>
  useAccountStore((state) => select(present(state.status)));

/** Whether the backend answers just now. */
export const useIsReachable = () =>
  useSyncStatus(({ link }) => link === 'live' || link === 'polling');

/** An account's user record as it now stands. */
export function userOf({ engine, signedInUser }: Account): User {
  return getLive(engine.records, 'user', signedInUser.id) ?? signedInUser;
}

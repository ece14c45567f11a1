import { randomUUID } from 'node:crypto';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import { SERVICE_NAME } from '@gtd/core/wire/accounts';
import axios from 'axios';

export const BACKEND_URL = 'https://localhost:8443';

let replies = {};
const sent = new Map();

// There is no network, but for the calls that a test has answered.
axios.defaults.adapter = async (config) => {
  const reply = replies[config.url];
  const data = reply instanceof Function ? reply(config.data && JSON.parse(config.data)) : reply;
  if (!data) throw new Error('There is no network.');
  sent.set(config.url, config.data && JSON.parse(config.data));
  return { status: 200, statusText: 'OK', headers: {}, config, data: JSON.stringify(data) };
};
Object.assign(globalThis, {
  WebSocket: function noSocket() {
    throw new Error('There is no network.');
  },
});

afterEach(() => {
  replies = {};
  sent.clear();
});

/** A new account, as the backend describes it at sign-in. */
export function newAccount() {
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
  return { user, accessToken: 'access', refreshToken: 'refresh' };
}

/** Answers calls by their path, each with a value or with what a function makes of the body. */
export function answer(more: object) {
  Object.assign(replies, more);
}

/** Answers the calls that signing in makes. Returns what each is sent, by its path. */
export function answerSignIn() {
  replies = {
    '/health': { status: 'ok', service: SERVICE_NAME, version: '1.1.0', region: 'custom' },
    '/auth/signin': newAccount(),
    '/auth/magic-link/verify': newAccount(),
  };
  return sent;
}

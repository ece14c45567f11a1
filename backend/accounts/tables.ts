import type { DeviceRegistration } from '@gtd/core/wire/accounts';
import type { Database } from '../database/database';

/** Who may sign in. Times are milliseconds since 1970. */
export interface AccountTables {
  secrets: { name: string; value: string };
  accounts: {
    id: string;
    /** A keyed hash of the address, which is all that a deleted account keeps of it. */
    emailHash: string;
    /** Null, like the password's hash, once the account is deleted and purged. */
    email: string | null;
    passwordHash: string | null;
    /** When a magic link first showed that the address is the user's. */
    provenAt: number | null;
    deletedAt: number | null;
    /** When the purge finished with a deleted account. */
    purgedAt: number | null;
  };
  sessions: {
    id: string;
    userId: string;
    keyHash: string;
    /** The latest refresh token that was used. Earlier ones are refused. */
    generation: number;
    lastUsedAt: number;
    /** When and how the user signed in. Sessions from 1.0.0 have neither. */
    startedAt: number | null;
    startedBy: 'password' | 'link' | null;
    /** Set when it was ended from elsewhere. The row stays, so that its device can be told. */
    cutOffAt: number | null;
  };
  devices: {
    userId: string;
    /** This and `pushToken` are JSON, as PostgreSQL refuses some characters in text. */
    id: string;
    pushToken: string;
    platform: DeviceRegistration['platform'];
    sessionId: string;
    lastSeenAt: number;
  };
  magicLinks: { tokenHash: string; userId: string; expiresAt: number };
  rateLimits: { key: string; count: number; resetsAt: number };
}

/** The migration that makes the account tables. */
export async function createAccountTables({ schema }: Database): Promise<void> {
  await schema
    .createTable('secrets')
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();

  await schema
    .createTable('accounts')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('emailHash', 'text', (column) => column.notNull())
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('passwordHash', 'text')
    .addColumn('deletedAt', 'bigint')
    .addColumn('purgedAt', 'bigint')
    .execute();
  await schema.createIndex('accountsByEmailHash').on('accounts').column('emailHash').execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', (column) => column.notNull())
    .addColumn('keyHash', 'text', (column) => column.notNull())
    .addColumn('generation', 'integer', (column) => column.notNull())
    .addColumn('lastUsedAt', 'bigint', (column) => column.notNull())
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await schema
    .createTable('devices')
    .addColumn('userId', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('pushToken', 'text', (column) => column.notNull())
    .addColumn('platform', 'text', (column) => column.notNull())
    .addColumn('sessionId', 'text', (column) => column.notNull())
    .addColumn('lastSeenAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('devicesKey', ['userId', 'id'])
    .execute();

  await schema
    .createTable('magicLinks')
    .addColumn('tokenHash', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', (column) => column.notNull())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .execute();

  await schema
    .createTable('rateLimits')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('count', 'integer', (column) => column.notNull())
    .addColumn('resetsAt', 'bigint', (column) => column.notNull())
    .execute();
}

/** The migration for proven addresses, recent sign-ins and sessions that were cut off. */
export async function addSessionFacts({ schema }: Database): Promise<void> {
  await schema.alterTable('accounts').addColumn('provenAt', 'bigint').execute();
  await schema.alterTable('sessions').addColumn('startedAt', 'bigint').execute();
  await schema.alterTable('sessions').addColumn('startedBy', 'text').execute();
  await schema.alterTable('sessions').addColumn('cutOffAt', 'bigint').execute();
}

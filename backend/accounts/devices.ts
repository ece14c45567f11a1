import type { ExportedDevice } from '@gtd/core/export/buildExport';
import { latestFirst } from '@gtd/core/records/order';
import type { DeviceRegistration, ListedSession } from '@gtd/core/wire/accounts';
import type { Database } from '../database/database';
import type { Services } from '../services';
import type { Session } from './auth';

/** Past this many sessions, or devices, the one that was used longest ago is forgotten. */
export const SESSIONS_PER_ACCOUNT = 100;

/** Adds a device to the caller's account, or updates it. */
export async function registerDevice(
  { db, now }: Services,
  { userId, sessionId }: Session,
  { id, platform, pushToken }: DeviceRegistration,
) {
  const details = { platform, pushToken: JSON.stringify(pushToken), sessionId, lastSeenAt: now() };
  await db
    .insertInto('devices')
    .values({ userId, id: JSON.stringify(id), ...details })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(details))
    .execute();
  const latest = db
    .selectFrom('devices')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('lastSeenAt', 'desc')
    .limit(SESSIONS_PER_ACCOUNT);
  await db
    .deleteFrom('devices')
    .where('userId', '=', userId)
    .where('id', 'not in', latest)
    .execute();
}

/** A user's signed-in devices, the latest seen first. */
export async function listDevices(db: Database, userId: string): Promise<ExportedDevice[]> {
  const rows = await db
    .selectFrom('devices')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('lastSeenAt', 'desc')
    .execute();
  return rows.map(({ id, platform, pushToken, lastSeenAt }) => ({
    id: JSON.parse(id),
    userId,
    platform,
    pushToken: JSON.parse(pushToken),
    lastSeenAt: new Date(lastSeenAt).toISOString(),
  }));
}

/** Where a user is signed in. It lists sessions, since one that registers no device can read all too. */
export async function listSessions(db: Database, caller: Session): Promise<ListedSession[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'lastUsedAt'])
    .where('userId', '=', caller.userId)
    .where('cutOffAt', 'is', null)
    .execute();
  const devices = await db
    .selectFrom('devices')
    .select(['sessionId', 'platform', 'lastSeenAt'])
    .where('userId', '=', caller.userId)
    .execute();
  return sessions
    .map(({ id, lastUsedAt }) => {
      const device = devices.find(({ sessionId }) => sessionId === id);
      const lastSeenAt = new Date(Math.max(lastUsedAt, device?.lastSeenAt ?? 0)).toISOString();
      return {
        id,
        platform: device?.platform ?? null,
        lastSeenAt,
        current: id === caller.sessionId,
      };
    })
    .sort(latestFirst(({ lastSeenAt }) => lastSeenAt));
}

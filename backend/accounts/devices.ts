import type { ExportedDevice } from '@gtd/core/export/buildExport';
import type { DeviceRegistration } from '@gtd/core/wire/accounts';
import type { Database } from '../database/database';
import type { Services } from '../services';
import type { Session } from './auth';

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

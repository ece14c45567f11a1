import { live } from '../records/reader';
import type { Entity, Stored } from '../records/types';
import { addMsTo } from '../time/instants';
import { MINUTE_MS } from '../time/units';

/**
 * The instant at which a record reminds, or null. A finished or deleted record never does, so the
 * server and every device cancel a reminder by this one rule.
 */
export function reminderOf(entity: Entity, record: Stored | undefined): string | null {
  const found = live(record);
  if (!found) return null;
  if (entity === 'item' && 'reminderAt' in found) {
    return found.status === 'open' ? found.reminderAt : null;
  }
  if (entity === 'appointment' && 'startsAt' in found && found.reminderOffsetMin !== null) {
    return addMsTo(found.startsAt, -found.reminderOffsetMin * MINUTE_MS);
  }
  return null;
}

import { NOTICE_WORDS } from '@gtd/core/notices/describe';
import { isReadable, markedRecord } from '@gtd/core/notices/notice';
import { compareText } from '@gtd/core/records/order';
import type { Conflict, Entity } from '@gtd/core/records/types';
import type { Account } from '@/stores/account/account';
import { defineGroups, defineList } from '@/stores/records/liveIndex';
import { dismissToast, showToast, useToasts } from '@/stores/shell/toasts';

const newestFirst = (a: Conflict, b: Conflict) => compareText(b.createdAt, a.createdAt);

/** Every notice that waits for an answer. */
export const ALL_NOTICES = defineList({
  entity: 'conflict',
  where: isReadable,
  order: newestFirst,
});

/** The key of one record's group in `NOTICES_BY_RECORD`. */
export const noticeGroup = (entity: Entity, id: string) => `${entity}/${id}`;

/** The same notices, by the record that they are marked on. */
export const NOTICES_BY_RECORD = defineGroups({
  entity: 'conflict',
  groupOf(conflict) {
    const { entity, id } = markedRecord(conflict);
    return noticeGroup(entity, id);
  },
  order: newestFirst,
});

/** Says in passing when a write of this device met another's, until the returned function is called. */
export function announceStaleWrites({ engine }: Account): () => void {
  return engine.subscribe((event) => {
    if (event.type === 'staleWrite') showToast('note', { message: NOTICE_WORDS });
  });
}

/** Takes the passing word away, once the user is looking at the notice itself. */
export function hushStaleWrite(): void {
  if (useToasts.getState().note?.message === NOTICE_WORDS) dismissToast('note');
}

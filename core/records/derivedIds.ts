import { v5 as uuidV5 } from 'uuid';

// Where two offline devices can make "the same" record, both compute one id, so they make one.

/** The next instance of a repeating action. */
export const successorId = (finishedId: string) => derive(finishedId, 'next');

/** The project that an inbox item becomes. */
export const projectIdFor = (itemId: string) => derive(itemId, 'project');

/** The appointment that an inbox item becomes. */
export const appointmentIdFor = (itemId: string) => derive(itemId, 'appointment');

/** The second notice that one entry raises. The first has the entry's id. */
export const furtherNoticeId = (noticeId: string) => derive(noticeId, 'notice');

/** A user's record for one date. */
export const dayRecordId = (userId: string, date: string) => derive(userId, `day:${date}`);

/** The form in which context names are compared. */
export const contextKey = (name: string) => name.trim().normalize('NFC').toLowerCase();

/** A user's context of this name. */
export const contextIdFor = (userId: string, name: string) =>
  derive(userId, `context:${contextKey(name)}`);

// Bytes, because `uuid` refuses a namespace of an unknown UUID version and a name with half an emoji.
function derive(namespace: string, name: string): string {
  const pairs = namespace.replaceAll('-', '').match(/../g) ?? [];
  const bytes = Uint8Array.from(pairs, (pair) => parseInt(pair, 16));
  return uuidV5(new TextEncoder().encode(name), bytes);
}

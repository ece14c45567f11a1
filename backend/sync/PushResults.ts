import { LIMITS } from '@gtd/core/limits';
import type { InvalidInput } from '@gtd/core/records/validation';
import type { PushResult } from '@gtd/core/wire/sync';
import type { Accepted } from './applyEntry';

// Room for every record of the largest request. Small entries can name far more than that.
const REPLY_BYTES = LIMITS.requestBytes + LIMITS.pageBytes;

/** The results of a push, as JSON text. Once the reply is full, they come without their records. */
export class PushResults {
  private readonly results: string[] = [];
  private bytes = 0;

  accept(entryId: string, { status, record, losingFields }: Accepted) {
    const full = this.bytes > REPLY_BYTES;
    const known = { entryId, status, losingFields: full ? losingFields && {} : losingFields };
    const text = JSON.stringify(known satisfies PushResult);
    this.bytes += Buffer.byteLength(text) + Buffer.byteLength(record ?? '');
    this.results.push(full || !record ? text : `${text.slice(0, -1)},"record":${record}}`);
  }

  reject(entryId: string, { message, field }: InvalidInput) {
    this.add({ entryId, status: 'rejected', error: { code: 'invalid', message, field } });
  }

  hold(entryId: string) {
    this.add({ entryId, status: 'held' });
  }

  copy(): PushResults {
    const copy = new PushResults();
    copy.results.push(...this.results);
    copy.bytes = this.bytes;
    return copy;
  }

  toReply(mark: string): string {
    return `{"mark":"${mark}","results":[${this.results.join()}]}`;
  }

  private add(result: PushResult) {
    this.results.push(JSON.stringify(result));
  }
}

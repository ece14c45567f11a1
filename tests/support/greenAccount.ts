import { randomUUID } from 'node:crypto';
import { GreenLedger, type LedgerChange } from '@gtd/core/greenDays/GreenLedger';
import { createRecord, type Edit } from '@gtd/core/records/edits';
import type { RecordReader, RuleInput } from '@gtd/core/records/reader';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import type { Entity, FieldsInput, Stored, User } from '@gtd/core/records/types';

const USER_ID = '00000000-0000-4000-8000-000000000001';

/** One device's records in memory, with a clock and a ledger that follows each change. */
export class GreenAccount implements RecordReader {
  now = '2020-01-01T00:00:00.000Z';
  private readonly stored = new Map<string, { entity: Entity; record: Stored }>();
  private kept: GreenLedger | undefined;

  constructor(user: FieldsInput<'user'>) {
    this.save([createRecord('user', USER_ID, user)]);
  }

  get<E extends Entity>(entity: E, id: string) {
    return this.stored.get(entity + id)?.record as Stored<E> | undefined;
  }

  all<E extends Entity>(entity: E) {
    const found = [...this.stored.values()].filter((entry) => entry.entity === entity);
    return found.map(({ record }) => record as Stored<E>);
  }

  get user() {
    return this.get('user', USER_ID) as User;
  }

  get ledger() {
    this.kept ??= new GreenLedger(this, this.user, this.now);
    this.kept.setNow(this.now);
    return this.kept;
  }

  /** Sets the clock, and gives what a rule needs. */
  at(now: string): RuleInput {
    this.now = new Date(now).toISOString();
    return { records: this, user: this.user, now: this.now, newId: randomUUID };
  }

  save(edits: Edit[]) {
    for (const edit of edits) {
      const { entity, id } = edit;
      const meta = { id, version: 0, createdAt: this.now, deleted: false };
      const change = edit.op === 'delete' ? { deleted: true } : edit.fields;
      const record = { ...meta, ...this.get(entity, id), ...change, updatedAt: this.now };
      this.put(entity, { ...record, ...FIELD_SCHEMAS[entity].parse(record) } as Stored);
    }
  }

  /** Takes a record as it comes from the server. */
  put(entity: Entity, record: Stored) {
    const change: LedgerChange = { entity, before: this.get(entity, record.id), after: record };
    this.stored.set(entity + record.id, { entity, record });
    if (entity === 'user') this.kept = undefined;
    this.kept?.apply([change]);
  }

  /** Adds finished actions, and gives their ids. */
  finish(completedAt: string, count = 1) {
    const ids = Array.from({ length: count }, () => randomUUID());
    const fields = { kind: 'action', title: 'Call plumber', status: 'done', completedAt } as const;
    this.save(ids.map((id) => createRecord('item', id, fields)));
    return ids;
  }

  /** Adds a work session, and gives its id. */
  work(startedAt: string, endedAt: string | null, id: string = randomUUID()) {
    this.save([createRecord('workSession', id, { startedAt, endedAt })]);
    return id;
  }
}

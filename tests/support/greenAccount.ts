import { randomUUID } from 'node:crypto';
import { GreenLedger } from '@gtd/core/greenDays/GreenLedger';
import { createRecord, updateRecord } from '@gtd/core/records/edits';
import type { RuleInput } from '@gtd/core/records/reader';
import type { Entity, FieldsInput, Stored } from '@gtd/core/records/types';
import { MemoryAccount } from './memoryAccount';

const USER_ID = '00000000-0000-4000-8000-000000000001';

/** An account in memory, with a ledger that follows each change. Two of them are one user's devices. */
export class GreenAccount extends MemoryAccount {
  private kept: GreenLedger | undefined;

  constructor(user: FieldsInput<'user'>) {
    super('2020-01-01T00:00:00.000Z', user.timezone, USER_ID);
    this.save([updateRecord('user', USER_ID, user)]);
  }

  get ledger() {
    this.kept ??= new GreenLedger(this.records, this.user, this.now);
    this.kept.setNow(this.now);
    return this.kept;
  }

  /** Sets the clock, and gives what a rule needs. */
  at(now: string): RuleInput {
    this.now = new Date(now).toISOString();
    return { records: this.records, user: this.user, now: this.now, newId: this.newId };
  }

  override put(entity: Entity, record: Stored) {
    const before = this.records.get(entity, record.id);
    super.put(entity, record);
    if (entity === 'user') this.kept = undefined;
    this.kept?.apply([{ entity, before, after: record }]);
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

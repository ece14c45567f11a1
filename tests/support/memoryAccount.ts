import { randomUUID } from 'node:crypto';
import { createRecord, type Edit } from '@gtd/core/records/edits';
import { live, whole, type RecordReader, type RuleInput } from '@gtd/core/records/reader';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import type { Entity, FieldsInput, Records, Stored, User } from '@gtd/core/records/types';
import { parseInput } from '@gtd/core/records/validation';
import { takeBack, watchStep } from '@gtd/core/undo/steps';

/** One account's records in memory, to hand to a rule. Saving checks fields as the real engine does. */
export class MemoryAccount implements RuleInput {
  private readonly stored = new Map<string, Stored>();
  readonly newId = randomUUID;

  readonly records = {
    get: (entity: Entity, id: string) => this.stored.get(`${entity}/${id}`),
    all: (entity: Entity) =>
      [...this.stored].filter(([key]) => key.startsWith(`${entity}/`)).map(([, record]) => record),
  } as RecordReader;

  constructor(
    public now = '2027-01-06T12:00:00.000Z',
    timezone = 'UTC',
    readonly userId: string = randomUUID(),
  ) {
    this.save([createRecord('user', this.userId, { timezone })]);
  }

  get user(): User {
    return this.get('user', this.userId);
  }

  /** A record that the test expects to be there, and not deleted. */
  get<E extends Entity>(entity: E, id: string): Records[E] {
    const record = live<E>(this.records.get(entity, id));
    if (!record) throw new Error(`There is no live ${entity} ${id}.`);
    return record;
  }

  /** Creates a record and returns it. */
  add<E extends Entity>(entity: E, fields: FieldsInput<E>): Records[E] {
    const id = this.newId();
    this.save([createRecord(entity, id, fields)]);
    return this.get(entity, id);
  }

  save(edits: readonly Edit[]): void {
    for (const edit of edits) {
      const before = whole(this.records.get(edit.entity, edit.id));
      const kept = edit.op === 'create' ? {} : before;
      const fields = edit.op === 'delete' ? {} : edit.fields;
      const meta = {
        id: edit.id,
        userId: this.userId,
        version: (before?.version ?? 0) + 1,
        createdAt: before?.createdAt ?? this.now,
        updatedAt: this.now,
        deleted: edit.op === 'delete',
      };
      const checked = parseInput(FIELD_SCHEMAS[edit.entity], { ...kept, ...fields });
      this.put(edit.entity, { ...checked, ...meta } as Stored);
    }
  }

  /** Saves edits, and returns their Undo, which says whether it could be done. */
  saveUndoably(edits: readonly Edit[]): () => boolean {
    const stepMade = watchStep(edits, this.records);
    this.save(edits);
    const step = stepMade();
    return () => {
      const result = takeBack(step, this.records, this.now);
      if ('edits' in result) this.save(result.edits);
      return 'edits' in result;
    };
  }

  /** Takes a record as it comes from the server. */
  put(entity: Entity, record: Stored): void {
    this.stored.set(`${entity}/${record.id}`, record);
  }
}

import { ENTITIES } from '@gtd/core/records/entities';
import type { Entity, Stored } from '@gtd/core/records/types';
import type { RecordChange, RecordView } from './contract';
import { Emitter } from './emitter';
import type { RecordRef } from './entry';

/** Something for each record, by entity and id. */
export function createTables<Value>() {
  const tables = ENTITIES.map((entity) => [entity, new Map()]);
  return Object.fromEntries(tables) as Record<Entity, Map<string, Value>>;
}

/** The records on screen, kept ready so that reading them costs nothing. */
export class View implements RecordView {
  private readonly shown = createTables<Stored>();
  private readonly changes = new Emitter<readonly RecordChange[]>();
  readonly subscribe = this.changes.subscribe;

  constructor(private readonly lookUp: (ref: RecordRef) => Stored | undefined) {}

  get<E extends Entity>(entity: E, id: string) {
    return this.shown[entity].get(id) as Stored<E> | undefined;
  }

  all<E extends Entity>(entity: E) {
    return this.shown[entity].values() as Iterable<Stored<E>>;
  }

  /** Looks these records up again, and tells the listeners of those that changed. */
  refresh(refs: Iterable<RecordRef>): void {
    const changes: RecordChange[] = [];
    for (const ref of refs) {
      const { entity, id } = ref;
      const before = this.shown[entity].get(id);
      const after = this.lookUp(ref);
      if (after === before) continue;
      if (after) this.shown[entity].set(id, after);
      else this.shown[entity].delete(id);
      changes.push({ entity, id, before, after });
    }
    if (changes.length > 0) this.changes.emit(changes);
  }
}

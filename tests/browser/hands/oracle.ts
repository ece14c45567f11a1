import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { expect } from '@playwright/test';
import type { Entity } from '@gtd/core/records/types';
import type { NodeDevice } from '../../support/nodeDevice';

type Values = Record<string, unknown>;

/** Free text saves as it is typed, so any beginning of it may arrive on the way. */
export class Typed {
  constructor(
    readonly whole: string,
    readonly before = '',
  ) {}
}

/** A value that follows from what the person did, but that they did not choose. */
export const ANY = Symbol('any');

/** Fields that hold nothing a person types or picks. */
const BOOKKEEPING = ['version', 'updatedAt', 'sortOrder', 'repeatAnchor'];

/** Long enough for a save that was put off until a pause in typing. */
const QUIET_MS = 700;

const allows = (wanted: unknown, value: unknown) =>
  wanted instanceof Typed
    ? wanted.whole.startsWith(String(value)) && String(value).startsWith(wanted.before)
    : wanted === ANY || isDeepStrictEqual(wanted, value);

const finalValues = (values: Values) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== ANY)
      .map(([name, value]) => [name, value instanceof Typed ? value.whole : value]),
  );

/**
 * Watches every change that reaches the server, from a device of its own. It knows only what the
 * person meant to do: anything else that arrives is a fault, and so is anything meant that does not.
 */
export class Oracle {
  private aims: { entity: Entity; id: string; values: Values }[] = [];
  private newRecords: { entity: Entity; values: Values; id?: string }[] = [];
  private readonly contested = new Set<unknown>();
  private readonly strays: string[] = [];

  constructor(private readonly watcher: NodeDevice) {
    watcher.engine.records.subscribe((changes) => {
      for (const { entity, id, before, after } of changes) {
        if (after && 'recordId' in after && this.contested.has(after.recordId)) continue;
        if (before) this.sawChange(entity, id, { ...before }, { ...after });
        else this.sawNew(entity, id, { ...after });
      }
    });
  }

  /** A record is to get these values. A later aim at the same field has the last word. */
  aim(entity: Entity, id: string, values: Values) {
    this.aims.push({ entity, id, values });
  }

  /** Exactly one record with these values is to be made. */
  aimAtNew(entity: Entity, values: Values) {
    this.newRecords.push({ entity, values });
  }

  /** Two devices have contradicted each other about this record. */
  allowNoticesAbout(id: string) {
    this.contested.add(id);
  }

  /** Waits for all that was aimed at, and a little longer for anything that was not. */
  async verify() {
    const state = () => ({ strays: this.strays, missing: this.missing() });
    await expect.poll(state, { intervals: [50] }).toEqual({ strays: [], missing: [] });
    await pause(QUIET_MS);
    expect(state()).toEqual({ strays: [], missing: [] });
    this.aims = [];
    this.newRecords = [];
  }

  private missing() {
    const wanted = new Map<string, { entity: Entity; values: Values }>();
    for (const { entity, id, values } of this.aims) {
      wanted.set(id, { entity, values: { ...wanted.get(id)?.values, ...values } });
    }
    const unsaved = [...wanted].flatMap(([id, { entity, values }]) => {
      const record: Values = { ...this.watcher.engine.records.get(entity, id) };
      return Object.entries(finalValues(values))
        .filter(([name, value]) => !isDeepStrictEqual(record[name], value))
        .map(([name, value]) => `${nameOf(record)}: ${name} is ${record[name]}, not ${value}`);
    });
    const unmade = this.newRecords.filter(({ id }) => !id);
    return [...unsaved, ...unmade.map(({ values }) => `no ${JSON.stringify(values)}`)];
  }

  private sawChange(entity: Entity, id: string, before: Values, after: Values) {
    const aims = this.aims.filter((aim) => aim.id === id);
    for (const [name, value] of Object.entries(after)) {
      if (isDeepStrictEqual(value, before[name])) continue;
      const meant = BOOKKEEPING.includes(name)
        ? aims.length > 0
        : aims.some(({ values }) => name in values && allows(values[name], value));
      if (!meant) this.strays.push(`${entity} ${nameOf(before)}: ${name} became ${value}`);
    }
  }

  private sawNew(entity: Entity, id: string, record: Values) {
    const wanted = this.newRecords.find(
      (aim) =>
        !aim.id &&
        aim.entity === entity &&
        Object.entries(aim.values).every(([name, value]) => allows(value, record[name])),
    );
    if (!wanted) return void this.strays.push(`a new ${entity}: ${JSON.stringify(record)}`);
    wanted.id = id;
    this.aim(entity, id, wanted.values);
  }
}

const nameOf = (record: Values) => String(record.title ?? record.name ?? record.date ?? record.id);

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { contextKey } from '../records/derivedIds';
import { FIELD_SCHEMAS } from '../records/schemas';
import { freeContextName } from './contextNames';
import { withGroups } from './fieldGroups';
import { merge } from './merge';

const NOW = Date.parse('2027-01-31T12:00:00.000Z');
const uuid = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const at = (second: number) => new Date(NOW - 1e7 + second * 1000).toISOString();
const DEVICES = ['A', 'B', 'C'];

function deepFreeze(value) {
  if (value && typeof value === 'object') Object.values(Object.freeze(value)).forEach(deepFreeze);
  return value;
}

/** One record and its conflicts. Everything is frozen, so a merge that changes its input throws. */
class Server {
  tracked;
  conflicts = new Map();
  private entries = 0;

  constructor() {
    this.send('seed', { version: 0 }, { title: 'Seed' }, 0);
  }

  get record() {
    return this.tracked.record;
  }

  lost(field) {
    const live = [...this.conflicts.values()].filter(({ deleted }) => !deleted);
    return live.flatMap(({ losingFields }) => (field in losingFields ? [losingFields[field]] : []));
  }

  send(device, seen, patch, time, more = {}) {
    const entryId = uuid(++this.entries);
    const entry = deepFreeze({
      ...{ entryId, entity: 'item', id: uuid(0), version: seen.version },
      op: patch.deleted ? 'delete' : 'upsert',
      changed: Object.keys(patch),
      payload: { ...seen, ...patch, updatedAt: at(time) },
      ...more,
    });
    const sender = { userId: uuid(0), device, now: NOW, clockShift: 0 };
    const scene = {
      sender,
      noticeId: entryId,
      conflicts: this.conflicts,
      contextNames: new Map(),
    };
    const outcome = deepFreeze(merge(entry, this.tracked, scene));
    this.tracked = outcome;
    for (const conflict of [...outcome.notices, ...outcome.amended]) {
      this.conflicts.set(conflict.id, conflict);
    }
    return outcome;
  }
}

const day = fc.integer({ min: 1, max: 9 }).map((n) => `2027-02-0${n}`);
const patch = fc.oneof(
  fc.record({ title: fc.constantFrom('One', 'Two', 'Three') }),
  fc.record({ notes: fc.constantFrom('', 'Some', 'More'), priority: fc.nat(3) }),
  fc.record({ startDate: day }),
  fc.record({ dueDate: day }),
  fc.record({ sortOrder: fc.nat(9) }),
  fc.record({ status: fc.constant('done'), completedAt: fc.nat(99).map(at) }),
  fc.constant({ status: 'open', completedAt: null }),
);
const anyPatch = fc.oneof(patch, patch, fc.record({ deleted: fc.boolean() }));
const step = fc.record({
  device: fc.constantFrom(...DEVICES),
  pullsFirst: fc.boolean(),
  time: fc.nat(50),
  patch: anyPatch,
});
const isValid = (values) => FIELD_SCHEMAS.item.safeParse(values).success;

/** Plays edits as devices would make them: each on its own last edit, unless it has pulled since. */
function play(steps, check) {
  const server = new Server();
  const views = Object.fromEntries(DEVICES.map((device) => [device, server.record]));
  for (const { device, pullsFirst, time, patch, ...more } of steps) {
    const seen = pullsFirst ? server.record : views[device];
    const edited = { ...seen, deleted: false, ...patch };
    if (!isValid(edited)) continue;
    views[device] = edited;
    const before = server.record;
    const outcome = server.send(device, edited, patch, time, more);
    check({ server, outcome, before, seen, patch, pullsFirst });
  }
  return server;
}

const holds = (...args) => fc.assert(fc.property(...args), { numRuns: 500 });

describe('The merge', () => {
  test('a merged record is valid, its version rises only with a change, and its time never falls', () => {
    const recoverable = fc.tuple(step, fc.nat(4)).map(([one, n]) => ({ ...one, recover: n === 0 }));
    holds(fc.array(recoverable), (steps) => {
      play(steps, ({ outcome: { record }, before }) => {
        expect(isValid(record)).toBe(true);
        expect(record.completedAt !== null).toBe(record.status === 'done');
        expect(record.updatedAt >= before.updatedAt).toBe(true);
        if (record === before) return;
        expect(record.version).toBe(before.version + 1);
        expect({ ...record, version: 0, updatedAt: 0 }).not.toEqual({
          ...before,
          version: 0,
          updatedAt: 0,
        });
      });
    });
  });

  test('a device never conflicts with itself, whatever its clock says', () => {
    holds(fc.array(step), (steps) => {
      const alone = steps.map((one) => ({ ...one, device: 'A' }));
      const server = play(alone, ({ outcome }) => expect(outcome.status).toBe('applied'));
      expect(server.conflicts.size).toBe(0);
    });
  });

  test('a write that is not stale always applies', () => {
    holds(fc.array(step), (steps) => {
      play(steps, ({ outcome, patch, pullsFirst, before }) => {
        if (!pullsFirst || (before.deleted && 'sortOrder' in patch)) return;
        expect(outcome).toMatchObject({ status: 'applied', record: { deleted: false, ...patch } });
      });
    });
  });

  test('nothing typed is lost: it stands, was knowingly replaced, or is in a notice', () => {
    const typing = fc.tuple(step, fc.boolean());
    holds(fc.array(typing, { maxLength: 20, size: 'max' }), (pairs) => {
      const steps = pairs.map(([one, types], n) =>
        types ? { ...one, patch: { title: `Typed ${n}` } } : one,
      );
      const owed = new Set();
      play(steps, ({ server, seen, patch }) => {
        if ('title' in patch || patch.deleted) owed.delete(seen.title);
        if (patch.title?.startsWith('Typed')) owed.add(patch.title);
        const standing = server.record.deleted ? [] : [server.record.title];
        expect([...standing, ...server.lost('title')]).toEqual(expect.arrayContaining([...owed]));
      });
    });
  });

  test('the order in which offline edits arrive does not change the result', () => {
    const edits = fc.array(fc.tuple(patch, fc.nat(5)), { minLength: 2, maxLength: 2 });
    holds(edits, (pair) => {
      const seed = new Server().record;
      fc.pre(
        pair.every(([patch]) => Object.keys(patch).some((name) => patch[name] !== seed[name])),
      );
      const steps = pair.map(([patch, time], n) => ({ device: DEVICES[n], patch, time }));
      const [one, other] = [steps, steps.toReversed()].map((order) =>
        FIELD_SCHEMAS.item.parse(play(order, () => undefined).record),
      );
      expect(one).toEqual(other);
    });
  });

  test('edits to different fields never make a notice', () => {
    holds(patch, patch, fc.nat(9), fc.nat(9), (a, b, timeA, timeB) => {
      const taken = withGroups('item', Object.keys(a));
      fc.pre(!Object.keys(b).some((name) => taken.includes(name)));
      const steps = [
        { device: 'A', patch: a, time: timeA },
        { device: 'B', patch: b, time: timeB },
      ];
      const server = play(steps, () => undefined);
      expect(server.record).toMatchObject({ ...a, ...b });
      expect(server.conflicts.size).toBe(0);
    });
  });
});

test('a renamed context is always valid and unique', () => {
  const name = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 45 });
  holds(name, fc.integer({ min: 2, max: 12 }), (typed, copies) => {
    const parsed = FIELD_SCHEMAS.context.safeParse({ name: typed }).data;
    fc.pre(parsed !== undefined);
    const taken = new Map();
    for (let n = 0; n < copies; n++) {
      const free = freeContextName(parsed.name, uuid(n), taken);
      expect(FIELD_SCHEMAS.context.parse({ name: free }).name).toBe(free);
      taken.set(contextKey(free), uuid(n));
    }
    expect(taken.size).toBe(copies);
  });
});

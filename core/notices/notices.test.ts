import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { finishItem } from '../actions/edits';
import { projectIdFor, successorId } from '../records/derivedIds';
import { deleteRecord, deriveRecord } from '../records/edits';
import { allLive, getLive } from '../records/reader';
import { ENTITIES } from '../records/schemas';
import type { Entity } from '../records/types';
import { fieldGroups, missedValues, type Values } from '../sync/fieldGroups';
import { originOf } from '../sync/textOrigin';
import { compareNotice } from './describe';
import { wordsOf } from './fieldWords';
import { readNotice } from './notice';
import { canKeepBoth, effectOfTheOther, keepBoth, keepThis, takeTheOther } from './resolve';
import { differenceOf, joinTexts, sideOf } from './textDifference';

function lose(
  account: MemoryAccount,
  entity: Entity,
  recordId: string,
  losingFields: Values,
  more = {},
) {
  const { records } = account;
  const { id } = account.add('conflict', {
    entity,
    recordId,
    losingFields,
    losingDeviceId: 'b',
    ...more,
  });
  const moment = (at) => `<${at.slice(11, 16)}>`;
  const device = { id: 'a', platform: 'ios' };
  const wording = { records, device, date: (at) => `<${at}>`, moment, briefMoment: moment };
  const notice = () => readNotice(records, id)!;
  const rows = () =>
    compareNotice(notice(), wording).map(({ label, kept, replaced }) => [label, kept, replaced]);
  return { id, notice, rows, compared: () => compareNotice(notice(), wording) };
}

describe('a notice in words', () => {
  test('every field that can be missed has words', () => {
    for (const entity of ENTITIES.filter((name) => name !== 'conflict')) {
      for (const group of fieldGroups(entity)) {
        const missed = missedValues(entity, Object.fromEntries(group.map((name) => [name, 1])));
        const hasWords = wordsOf(entity).some(({ name }) => group.includes(name));
        expect([entity, group, hasWords]).toEqual([entity, group, Object.keys(missed).length > 0]);
      }
    }
  });

  test('ids become names, and the half of a pair that did not differ is left out', () => {
    const account = new MemoryAccount();
    const [phone, home] = ['Phone', 'Home'].map((name) => account.add('context', { name }));
    account.save([deleteRecord('context', home!.id)]);
    const item = account.add('item', { title: 'Call', contextId: phone!.id });
    const { rows } = lose(account, 'item', item.id, {
      contextId: home!.id,
      projectId: account.newId(),
      startDate: null,
      dueDate: '2027-02-01',
      repeatAnchor: '2027-02-01',
      repeatRule: 'FREQ=WEEKLY;INTERVAL=2',
      priority: 3,
      status: 'done',
      completedAt: '2027-01-06T09:30:00.000Z',
    });
    expect(rows()).toEqual([
      ['Status', 'Open', 'Done, <09:30>'],
      ['Context', 'Phone', 'Home (deleted)'],
      ['Project', 'None', 'A deleted project'],
      ['Priority', 'None', 'High'],
      ['Due date', 'None', '<2027-02-01>'],
      ['Repeat', 'Never', 'Every 2 weeks'],
    ]);
  });
});

describe('what a notice shows', () => {
  test('where and when each side was written', () => {
    const account = new MemoryAccount();
    const item = account.add('item', { title: 'Kept' });
    const kept = { deviceId: 'desk', platform: 'desktop', at: '2027-01-06T10:21:00.000Z' };
    const lost = { deviceId: 'a~1', platform: 'ios', at: '2027-01-06T10:20:00.000Z' };
    const { compared } = lose(
      account,
      'item',
      item.id,
      { title: 'Lost' },
      { sides: { title: { kept, lost } } },
    );
    expect(compared()[0].written).toEqual(['Desktop, <10:21>', 'This phone, <10:20>']);
  });

  test('only the lines that clashed, and putting them back keeps what was written since', () => {
    const account = new MemoryAccount();
    const [kept, lost] = ['new\nb\nnew too', 'old\nb\nold too'];
    const item = account.add('item', { title: 'List', notes: `top\n${kept}` });
    const origins = { notes: originOf(kept, lost) };
    const { id, compared } = lose(account, 'item', item.id, { notes: lost }, { origins });
    const [row] = compared();
    const marked = sideOf(differenceOf(row.kept, row.replaced), 1).filter(({ differs }) => differs);
    expect(marked.map(({ text }) => text.trim())).toEqual(['old', 'old too']);
    account.save(takeTheOther(account, id));
    expect(account.get('item', item.id).notes).toBe(`top\n${lost}`);
  });

  test('the text that a deletion took, or would take', () => {
    const account = new MemoryAccount();
    const item = account.add('item', { title: 'Call', notes: 'Ask for Sam' });
    const survived = lose(account, 'item', item.id, { deleted: true });
    expect(survived.rows()).toContainEqual(['Notes', 'Ask for Sam', '']);
    expect(effectOfTheOther(survived.notice())).toBe('Deleted');

    account.save([deleteRecord('item', item.id)]);
    const taken = lose(account, 'item', item.id, { notes: 'Ask for Sam' });
    expect(taken.rows()).toContainEqual(['Notes', '', 'Ask for Sam']);
    expect(effectOfTheOther(taken.notice())).toBe('Restored');
  });

  test('the project that its item has since become, where the answer then goes', () => {
    const account = new MemoryAccount();
    const item = account.add('item', { title: 'Roof', notes: 'Tiles' });
    const { id, rows } = lose(account, 'item', item.id, { title: 'Attic', notes: 'Slate' });
    const made = deriveRecord(
      'project',
      projectIdFor(item.id),
      { name: 'Roof', notes: 'Tiles' },
      [],
    );
    account.save([made, deleteRecord('item', item.id)]);
    expect(rows()).toEqual([
      ['Name', 'Roof', 'Attic'],
      ['Notes', 'Tiles', 'Slate'],
    ]);
    account.save(takeTheOther(account, id));
    expect(account.get('project', made.id)).toMatchObject({ name: 'Attic', notes: 'Slate' });
    expect(allLive(account.records, 'item')).toEqual([]);
  });

  test('a field from a later release, which can be put back', () => {
    const account = new MemoryAccount();
    const item = account.add('item', { title: 'Run' });
    const { id, rows } = lose(account, 'item', item.id, { energy: 'low' });
    expect(rows()).toEqual([['energy (from a newer version of the app)', '', 'low']]);
    expect(takeTheOther(account, id)[0]).toMatchObject({ fields: { energy: 'low' } });
  });

  test('nothing, if it is about a kind of record from a later release', () => {
    const account = new MemoryAccount();
    const { id, notice } = lose(account, 'item', account.newId(), { name: 'Swim' });
    account.put('conflict', { ...account.get('conflict', id), entity: 'habit' });
    expect([notice(), takeTheOther(account, id)]).toEqual([undefined, []]);
  });
});

describe('two outcomes of one item', () => {
  function clash() {
    const account = new MemoryAccount();
    const times = { startsAt: '2027-02-01T09:00:00.000Z', endsAt: '2027-02-01T10:00:00.000Z' };
    const project = account.add('project', { name: 'Roof', notes: 'Leaks\nGet a quote' });
    const meeting = account.add('appointment', { title: 'Roof', notes: 'Leaks', ...times });
    account.save([deleteRecord('appointment', meeting.id)]);
    const keptOutcome = { entity: 'project', id: project.id };
    const standing = () =>
      (['project', 'appointment'] as const).flatMap((one) => allLive(account.records, one));
    return {
      account,
      meeting,
      standing,
      ...lose(account, 'appointment', meeting.id, { title: 'Roof' }, { keptOutcome }),
    };
  }

  test('are both named', () => {
    expect(clash().rows()[0]).toEqual(['Became', 'A project', 'An appointment, <09:00>']);
  });

  test('Use the other swaps them, and the notes come along', () => {
    const { account, id, meeting, standing } = clash();
    account.save(takeTheOther(account, id));
    expect(standing()).toMatchObject([{ id: meeting.id, notes: 'Leaks\nGet a quote' }]);
  });

  test('Keep both leaves both', () => {
    const { account, id, standing } = clash();
    account.save(keepBoth(account, id));
    expect(standing()).toHaveLength(2);
  });
});

describe('dealing with a notice', () => {
  test('Keep this changes nothing but the notice', () => {
    const account = new MemoryAccount();
    const item = account.add('item', { title: 'Kept' });
    const { id, notice } = lose(account, 'item', item.id, { title: 'Lost' });
    account.save(keepThis(id));
    expect([account.get('item', item.id), notice()]).toEqual([item, undefined]);
    expect(takeTheOther(account, id)).toEqual([]);
  });

  test('an edit that lost to a deletion brings the record back with it', () => {
    const account = new MemoryAccount();
    const project = account.add('project', { name: 'Kitchen' });
    account.save([deleteRecord('project', project.id)]);
    const { id, rows } = lose(account, 'project', project.id, { outcome: 'Tiled' });
    expect(rows()).toEqual([
      ['Project', 'Deleted', 'Not deleted'],
      ['Outcome', '', 'Tiled'],
    ]);
    account.save(takeTheOther(account, id));
    expect(account.get('project', project.id).outcome).toBe('Tiled');
  });

  test('a deletion that lost is carried out', () => {
    const account = new MemoryAccount();
    const item = account.add('item', { title: 'Call', kind: 'action' });
    const { id, rows } = lose(account, 'item', item.id, { deleted: true });
    expect(rows()).toEqual([['Action', 'Not deleted', 'Deleted']]);
    account.save(takeTheOther(account, id));
    expect(getLive(account.records, 'item', item.id)).toBeUndefined();
  });

  test("a context's name that another has taken since is restored as Name (2)", () => {
    const account = new MemoryAccount();
    const context = account.add('context', { name: 'Calls' });
    account.add('context', { name: 'phone' });
    account.save(takeTheOther(account, lose(account, 'context', context.id, { name: 'Phone' }).id));
    expect(account.get('context', context.id).name).toBe('Phone (2)');
  });

  test('a restored Green Day rule applies from now on, and leaves the past alone', () => {
    const account = new MemoryAccount();
    const lost = { greenRule: 'minutes', greenThreshold: 60, defaultReminderMin: 5 };
    const { id } = lose(account, 'user', account.userId, lost);
    account.now = '2027-02-01T08:00:00.000Z';
    account.save(takeTheOther(account, id));
    expect(account.user).toMatchObject({
      ...lost,
      greenHistory: [
        { rule: 'actions', threshold: 3 },
        { rule: 'minutes', threshold: 60, since: account.now },
      ],
    });
  });

  test("restoring a repeating action's status makes or removes its next instance", () => {
    const account = new MemoryAccount();
    const repeating = { kind: 'action', repeatRule: 'FREQ=DAILY', dueDate: '2027-01-06' } as const;
    const { id } = account.add('item', { title: 'Water', ...repeating });
    const restore = (lost: Values) =>
      account.save(takeTheOther(account, lose(account, 'item', id, lost).id));
    account.save(finishItem(account, id));

    restore({ status: 'open', completedAt: null });
    expect(allLive(account.records, 'item')).toMatchObject([{ id, status: 'open' }]);
    restore({ status: 'done', completedAt: '2027-01-05T10:00:00.000Z' });
    expect(account.get('item', id).completedAt).toBe('2027-01-05T10:00:00.000Z');
    expect(account.get('item', successorId(id)).dueDate).toBe('2027-01-07');
  });
});

describe('Keep both', () => {
  test('keeps shared lines once, and a title that lost too', () => {
    const account = new MemoryAccount();
    const item = account.add('item', { title: 'Shop', notes: 'Milk\nEggs' });
    const { id, notice } = lose(account, 'item', item.id, { title: 'Market', notes: 'Milk\nJam' });
    expect(canKeepBoth(notice())).toBe(true);
    account.save(keepBoth(account, id));
    expect(account.get('item', item.id)).toMatchObject({
      title: 'Shop',
      notes: 'Milk\nEggs\nJam\n\nMarket',
    });
  });

  test('is refused, not cut short, past the limit on notes', () => {
    const account = new MemoryAccount();
    const item = account.add('item', { title: 'Long', notes: 'a'.repeat(60_000) });
    const { id } = lose(account, 'item', item.id, { notes: 'b'.repeat(60_000) });
    expect(() => keepBoth(account, id)).toThrow('over 100,000 characters');
  });

  const lines = fc.array(fc.constantFrom('', ' ', 'a', 'b', 'a b', 'ab', '😀', 'a\r'));
  const texts = lines.map((parts) => parts.join('\n'));

  test('holds every line of both texts, each in its order', () => {
    fc.assert(
      fc.property(texts, texts, (kept, other) => {
        for (const text of [kept, other].filter(Boolean)) {
          const missing = text.split('\n');
          for (const line of joinTexts(kept, other).split('\n')) {
            if (line === missing[0]) missing.shift();
          }
          expect(missing).toEqual([]);
        }
      }),
    );
  });

  test('the marked difference leaves both texts whole', () => {
    fc.assert(
      fc.property(texts, texts, (a, b) => {
        const sides = ([0, 1] as const).map((side) => sideOf(differenceOf(a, b), side));
        expect(sides.map((pieces) => pieces.map(({ text }) => text).join(''))).toEqual([a, b]);
      }),
    );
  });
});

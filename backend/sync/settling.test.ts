import { appointmentIdFor, projectIdFor, successorId } from '@gtd/core/records/derivedIds';
import { originOf } from '@gtd/core/sync/textOrigin';
import { beforeEach, describe, expect, test } from 'vitest';
import { at, create, edit, openAccount, remove, sharedApp } from '../../tests/support/wireAccount';

const server = sharedApp('memory');
let me;
beforeEach(async () => void (me = await openAccount(server())));

const live = async (entity) => (await me.all(entity)).filter(({ deleted }) => !deleted);
const lost = async () => (await me.notices()).map(({ losingFields }) => losingFields);
const type = (seen, notes: string, time: number, more = {}) =>
  edit(seen, { notes }, time, { origins: { notes: originOf(seen.notes, notes) }, ...more });

function derive(entity, id: string, fields, time: number, changed: string[] = []) {
  return create({ ...fields, updatedAt: at(time) }, { entity, id, changed });
}
const toProject = (item, time: number, changed?: string[]) => [
  remove(item, time),
  derive('project', projectIdFor(item.id), { name: item.title, notes: item.notes }, time, changed),
];
function toAppointment(item, time: number) {
  const fields = { title: item.title, notes: item.notes, startsAt: at(600), endsAt: at(900) };
  const id = appointmentIdFor(item.id);
  return [remove(item, time), derive('appointment', id, fields, time, ['startsAt', 'endsAt'])];
}
const finish = (item, time: number) => [
  edit(item, { status: 'done', completedAt: at(time) }, time),
  derive('item', successorId(item.id), { ...item, dueDate: '2027-01-13' }, time),
];

describe.each([
  ['A arrives first', false],
  ['B arrives first', true],
])('Two offline devices: %s', (_, reversed) => {
  async function meet(fromA: unknown[], fromB: unknown[]) {
    const pushes = [() => me.push('A', fromA), () => me.push('B', fromB)];
    for (const push of reversed ? pushes.reverse() : pushes) {
      for (const { status } of (await push()).results) expect(status).toMatch(/applied|conflict/);
    }
  }

  describe('notes', () => {
    test('a tick and a new last line both stand', async () => {
      const item = await me.add({ title: 'Shop', notes: '[ ] Milk\n[ ] Eggs' });
      await meet([type(item, '[x] Milk\n[ ] Eggs', 1)], [type(item, `${item.notes}\n[ ] Jam`, 2)]);
      expect(await live('item')).toMatchObject([{ notes: '[x] Milk\n[ ] Eggs\n[ ] Jam' }]);
      expect(await lost()).toEqual([]);
    });

    test('the newer wins only the line that both changed, and the notice says who and when', async () => {
      await server().post('/devices', { id: 'A', platform: 'ios' }, me.accessToken);
      const item = await me.add({ title: 'Shop', notes: 'a\nb\nc' });
      await meet([type(item, 'a1\nold\nc', 1)], [type(item, 'a\nnew\nc\nd', 2)]);
      expect(await live('item')).toMatchObject([{ notes: 'a1\nnew\nc\nd' }]);
      const sides = {
        kept: { deviceId: 'B', platform: null, at: at(2) },
        lost: { deviceId: 'A', platform: 'ios', at: at(1) },
      };
      expect(await me.notices()).toMatchObject([
        { losingFields: { notes: 'a1\nold\nc\nd' }, sides: { notes: sides } },
      ]);
    });

    test('typing on withdraws a lost line only if it retypes that line', async () => {
      const item = await me.add({ title: 'Shop', notes: 'a\nb' });
      const drafts = ['a\nb', 'mi\nb', 'mine\nb', 'mine\nb\nc'];
      const typed = [1, 2, 3].map((n) => type({ ...item, notes: drafts[n - 1] }, drafts[n], n));
      await meet(typed, [type(item, 'theirs\nb', 9)]);
      expect(await live('item')).toMatchObject([{ notes: 'theirs\nb\nc' }]);
      expect(await lost()).toEqual([{ notes: expect.stringMatching(/^mine\nb/) }]);
    });

    test('texts that would be too long together clash whole', async () => {
      const item = await me.add({ title: 'Essay' });
      const [a, b] = ['a'.repeat(60_000), 'b'.repeat(60_000)];
      await meet([type(item, a, 1)], [type(item, b, 2)]);
      expect([(await live('item'))[0].notes, await lost()]).toEqual([b, [{ notes: a }]]);
    });
  });

  describe.each([
    ['before', 1],
    ['after', 9],
  ])('an item is edited %s it is converted', (_, time) => {
    test.each([
      ['project', toProject, 'name'],
      ['appointment', toAppointment, 'title'],
    ])('its words reach the %s', async (entity, convert, title) => {
      const item = await me.add({ title: 'Roof', notes: 'Leaks' });
      const edits = [type(item, 'Leaks\nCall Sam', time), edit(item, { title: 'Fix roof' }, time)];
      await meet(edits, convert(item, 5));
      expect(await live(entity)).toMatchObject([{ [title]: 'Fix roof', notes: 'Leaks\nCall Sam' }]);
      expect([await live('item'), await lost()]).toEqual([[], []]);
    });

    test('they merge with what the converting device wrote before and after', async () => {
      const item = await me.add({ title: 'Roof', notes: 'Leaks' });
      const seen = { ...item, notes: 'First\nLeaks' };
      const project = { id: projectIdFor(item.id), version: 0, name: 'Roof', notes: seen.notes };
      await meet(
        [type(item, 'Leaks\nCall Sam', time), edit(item, { title: 'Fix roof' }, time)],
        [
          type(item, seen.notes, 4),
          ...toProject(seen, 5, ['name', 'notes']),
          type(project, 'Top\nFirst\nLeaks', 8, { entity: 'project' }),
        ],
      );
      const notes = 'Top\nFirst\nLeaks\nCall Sam';
      expect(await live('project')).toMatchObject([{ name: 'Fix roof', notes }]);
      expect(await lost()).toEqual([]);
    });

    test('a title too long for a name is kept whole in the outcome', async () => {
      const item = await me.add({ title: 'Roof' });
      const title = 'long '.repeat(40).trim();
      await meet([edit(item, { title }, time)], toProject(item, 5));
      expect(await live('project')).toMatchObject([{ name: title.slice(0, 119), outcome: title }]);
    });

    test('as an appointment, the newer outcome stands and one notice names both', async () => {
      const item = await me.add({ title: 'Roof' });
      await meet(toAppointment(item, time), toProject(item, 5));
      const [kept, other] = time > 5 ? ['appointment', 'project'] : ['project', 'appointment'];
      const [[{ id }], [gone]] = [await live(kept), await me.all(other)];
      expect([await live('item'), gone.deleted]).toEqual([[], true]);
      expect(await me.notices()).toMatchObject([
        { entity: other, recordId: gone.id, keptOutcome: { entity: kept, id } },
      ]);
    });

    test('as an action, the same', async () => {
      const item = await me.add({ title: 'Roof' });
      await meet([edit(item, { kind: 'action', sortOrder: 7 }, time)], toProject(item, 5));
      const [kept, other] = time > 5 ? ['item', 'project'] : ['project', 'item'];
      const [{ id }] = await live(kept);
      expect(await live(other)).toEqual([]);
      expect(await me.notices()).toMatchObject([
        { entity: other, keptOutcome: { entity: kept, id } },
      ]);
    });

    test('into the same project, nothing clashes', async () => {
      const item = await me.add({ title: 'Roof' });
      await meet(toProject(item, time), toProject(item, 5));
      expect([(await live('project')).length, await lost()]).toEqual([1, []]);
    });
  });

  describe('dates', () => {
    test('a start date and a later due date both stand', async () => {
      const item = await me.add({ title: 'Tax' });
      const [startDate, dueDate] = ['2027-02-01', '2027-03-01'];
      await meet([edit(item, { startDate }, 1)], [edit(item, { dueDate }, 2)]);
      expect([await live('item'), await lost()]).toMatchObject([[{ startDate, dueDate }], []]);
    });

    test('a start after the due date is a clash, and the newer pair stands', async () => {
      const item = await me.add({ title: 'Tax' });
      const [startDate, dueDate] = ['2027-03-01', '2027-02-01'];
      await meet([edit(item, { startDate }, 1)], [edit(item, { dueDate }, 2)]);
      expect(await live('item')).toMatchObject([{ startDate: null, dueDate }]);
      expect(await lost()).toEqual([{ startDate, dueDate: null }]);
    });
  });

  describe('a repeating action is finished', () => {
    const weekly = {
      title: 'Bins',
      kind: 'action',
      repeatRule: 'FREQ=WEEKLY',
      dueDate: '2027-01-06',
    };
    const open = async () => (await live('item')).filter(({ status }) => status === 'open');

    test.each([
      { title: 'Bins and glass' },
      { notes: 'Blue lid' },
      { repeatRule: null },
      { waitingOn: 'Sam', priority: 2 },
    ])('%j reaches the next instance', async (patch) => {
      const item = await me.add(weekly);
      await meet([edit(item, patch, 1)], finish(item, 2));
      expect(await open()).toMatchObject([
        { ...patch, id: successorId(item.id), dueDate: '2027-01-13' },
      ]);
      expect(await lost()).toEqual([]);
    });

    test('twice, and the edit reaches the instance that is open', async () => {
      const item = await me.add(weekly);
      const next = { ...item, id: successorId(item.id), version: 0 };
      await meet([edit(item, { title: 'Glass' }, 1)], [...finish(item, 2), ...finish(next, 3)]);
      expect(await open()).toMatchObject([{ id: successorId(next.id), title: 'Glass' }]);
    });

    test('and what was since written on the next instance stays', async () => {
      const item = await me.add({ ...weekly, notes: 'a' });
      const next = { ...item, id: successorId(item.id), version: 0 };
      await meet(
        [type(item, 'a\nb', 1), edit(item, { title: 'Old' }, 1)],
        [...finish(item, 2), type(next, 'top\na', 8), edit(next, { title: 'Own' }, 8)],
      );
      expect(await open()).toMatchObject([{ title: 'Own', notes: 'top\na\nb' }]);
    });

    test('into an instance with words of its own, which stay', async () => {
      const item = await me.add(weekly);
      const [tick] = finish(item, 2);
      const own = derive('item', successorId(item.id), { ...weekly, title: 'Own' }, 2, ['title']);
      await meet([edit(item, { title: 'Glass' }, 1)], [own, tick]);
      expect(await open()).toMatchObject([{ title: 'Own' }]);
    });

    test('on both, and a remark on the finished one stays there', async () => {
      const item = await me.add(weekly);
      const done = { ...item, status: 'done', completedAt: at(1) };
      await meet([...finish(item, 1), type(done, 'Was full', 3)], finish(item, 2));
      expect(await open()).toMatchObject([{ notes: '' }]);
    });

    test('and the tick is taken back, which leaves the edit and no notice', async () => {
      const item = await me.add(weekly);
      const next = { ...item, id: successorId(item.id), version: 0 };
      const undo = [edit(item, { status: 'open', completedAt: null }, 3), remove(next, 3)];
      await meet([edit(item, { title: 'Glass' }, 9)], [...finish(item, 2), ...undo]);
      expect([await open(), await lost()]).toMatchObject([[{ id: item.id, title: 'Glass' }], []]);
    });
  });

  describe('a work session is stopped', () => {
    const as = { entity: 'workSession' };
    const start = () => me.add({ startedAt: at(0) }, as);
    const stop = (session, time: number) => edit(session, { endedAt: at(time) }, time, as);

    test('twice, and the earlier stop stands', async () => {
      const session = await start();
      await meet([stop(session, 600)], [stop(session, 3000)]);
      expect([await live('workSession'), await lost()]).toMatchObject([[{ minutes: 10 }], []]);
    });

    test('and later corrected by hand, which wins', async () => {
      const session = await start();
      await meet([stop(session, 600)], [edit(session, { endedAt: at(1200) }, 3000, as)]);
      expect(await live('workSession')).toMatchObject([{ minutes: 20 }]);
      expect(await lost()).toEqual([{ startedAt: at(0), endedAt: at(600) }]);
    });

    test('while its start is corrected, and both stand', async () => {
      const session = await start();
      await meet([stop(session, 600)], [edit(session, { startedAt: at(-300) }, 900, as)]);
      expect([await live('workSession'), await lost()]).toMatchObject([[{ minutes: 15 }], []]);
    });
  });

  test('a field that the server does not know is merged like any other', async () => {
    const item = await me.add({ title: 'Run', energy: 'low', tags: ['a'] });
    await meet(
      [edit(item, { energy: 'high', place: 'Park' }, 1)],
      [edit(item, { energy: 'none' }, 2)],
    );
    expect(await live('item')).toMatchObject([{ energy: 'none', place: 'Park', tags: ['a'] }]);
    expect(await lost()).toEqual([{ energy: 'high' }]);
  });
});

describe('A field from a later release', () => {
  test('outlives the edits of a client that does not know it, and a restore', async () => {
    const item = await me.add({ title: 'Run', energy: 'low' }, { changed: [] });
    const older = create({ title: 'Jog', updatedAt: at(1) }, { id: item.id, version: 1 });
    expect((await me.send('B', older)).record).toMatchObject({ title: 'Jog', energy: 'low' });
    expect(await me.add(item, { recover: true })).toMatchObject({ energy: 'low' });
  });

  test.each([
    ['too large', { extra: 'x'.repeat(300_000) }],
    ['too many', Object.fromEntries(Array.from({ length: 33 }, (_, n) => [`extra${n}`, n]))],
    ['too deep', { extra: JSON.parse('['.repeat(50) + ']'.repeat(50)) }],
  ])('is refused, and not cut off, if %s', async (_, fields) => {
    const { status, error } = await me.send('A', create({ title: 'Run', ...fields }));
    expect([status, error.message]).toEqual([
      'rejected',
      expect.stringContaining('needs updating'),
    ]);
  });
});

test('an edit of a purged record is kept even without the rest of that record', async () => {
  const id = crypto.randomUUID();
  await me.send('A', create({}, { id, op: 'delete' }));
  const { record } = await me.send(
    'B',
    create({ notes: 'Typed', updatedAt: at(5) }, { id, changed: ['notes'] }),
  );
  expect(record).toMatchObject({ title: 'Untitled', notes: 'Typed', deleted: false });
});

test('notes that were merged just before a tick reach the next instance whole', async () => {
  const item = await me.add({ title: 'Bins', repeatRule: 'FREQ=WEEKLY', notes: 'a' });
  await me.send('A', type(item, 'top\na', 1));
  const { record } = await me.send('B', type(item, 'a\nend', 2));
  await me.push('B', finish({ ...record, notes: 'a\nend' }, 3));
  expect(await live('item')).toMatchObject([{ notes: 'top\na\nend' }, { notes: 'top\na\nend' }]);
});

test('an origin that does not fit its text rejects the entry', async () => {
  const item = await me.add({ title: 'Shop' });
  const result = await me.send(
    'A',
    edit(item, { notes: 'a' }, 1, { origins: { notes: [[5, 1, '']] } }),
  );
  expect(result).toMatchObject({ status: 'rejected', error: { field: 'origins' } });
});

test('a deletion names the unseen lines that a relayed edit has built on', async () => {
  const item = await me.add({ title: 'Bins', repeatRule: 'FREQ=WEEKLY', notes: 'a' });
  await me.push('A', finish(item, 1));
  const next = (await live('item')).find(({ id }) => id === successorId(item.id));
  await me.send('A', type(next, 'a\nfrom A', 2));
  await me.send('B', type(item, 'a\nfrom A', 3));
  await me.send('B', type({ ...item, notes: 'a\nfrom A' }, 'a\nfrom A\nfrom B', 4));
  await me.send('C', remove(next, 5));
  expect(await lost()).toEqual([{ notes: 'a\nfrom A\nfrom B' }]);
});

import { randomUUID } from 'node:crypto';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import { errorReplySchema } from '@gtd/core/wire/errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { connectStream } from '../../tests/support/streamClient';
import { at, openAccount, sharedApp } from '../../tests/support/wireAccount';
import { describeEachDatabase } from '../testing/eachDatabase';

// Raw JSON, since some of these can't be written as values.
const NASTY = [
  ...['"\\u0000"', '"\\ud800"', '"1.\\u0000"', '"__proto__"', '"constructor"', '""', '"\'; --"'],
  ...['{"__proto__":{"admin":1}}', '{"constructor":{"prototype":1}}', '{"toString":1}', '[]', '{}'],
  ...['1e999', '-1e999', '9007199254740993', '-1', '0.5', '"99999999999999999999"', 'null', 'true'],
  ...[
    '"0000-01-01T00:00:00.000Z"',
    '"9999-12-31T23:59:59.999-23:59"',
    '"2027-02-30T00:00:00.000Z"',
  ],
  ...['"9999-12-31T23:59:59.999Z"', '"0000-01-01T00:00:00.000+23:59"'],
  '['.repeat(20_000) + ']'.repeat(20_000),
  '{"a":'.repeat(8000) + '1' + '}'.repeat(8000),
  JSON.stringify('x'.repeat(50_000)),
];
const HOLE = '<hole>';
const nasty = fc.oneof(
  { arbitrary: fc.constantFrom(...NASTY), weight: 4 },
  { arbitrary: fc.json(), weight: 1 },
);

const PAYLOADS = {
  user: {
    timezone: 'UTC',
    greenHistory: [{ since: at(0), rule: 'manual', threshold: 1, timezone: 'UTC' }],
  },
  context: { name: 'Phone', color: '#000000', sortOrder: 1 },
  item: {
    title: 'Call',
    notes: 'Notes',
    kind: 'action',
    status: 'done',
    completedAt: at(0),
    reminderAt: at(9999),
  },
  project: { name: 'Roof', outcome: 'Dry' },
  appointment: { title: 'Meet', startsAt: at(0), endsAt: at(1), reminderOffsetMin: 5 },
  workSession: { startedAt: at(0), endedAt: at(1) },
  dayRecord: { date: '2027-01-31', note: 'Good' },
  conflict: {
    entity: 'item',
    recordId: randomUUID(),
    losingFields: { notes: 'Lost', extra: 1 },
    losingDeviceId: 'A',
  },
};

/** The JSON of a sound message in which one value, picked by `spot`, is replaced by raw text. */
function spoil(message: object, spot: number, raw: string) {
  let count = 0;
  JSON.stringify(message, (_, value) => (count++, value));
  let index = 0;
  const text = JSON.stringify(message, (_, value) => (index++ === spot % count ? HOLE : value));
  return text.replace(`"${HOLE}"`, () => raw);
}

function soundPush(userId: string) {
  const id = randomUUID();
  return fc
    .record({
      entity: fc.constantFrom(...Object.keys(PAYLOADS)),
      op: fc.constantFrom('upsert', 'upsert', 'delete'),
      version: fc.nat(3),
      recover: fc.boolean(),
      changed: fc.constantFrom(undefined, [], ['deleted'], ['title', 'name']),
      deviceId: fc.constantFrom('A', 'B'),
      isNew: fc.boolean(),
    })
    .map(({ deviceId, isNew, ...entry }) => {
      const payload = {
        ...PAYLOADS[entry.entity],
        updatedAt: at(1),
        createdAt: at(0),
        deleted: false,
      };
      const ids = {
        entryId: randomUUID(),
        id: entry.entity === 'user' ? userId : isNew ? randomUUID() : id,
      };
      return { deviceId, sentAt: at(1), mark: '', entries: [{ ...entry, ...ids, payload }] };
    });
}

describeEachDatabase('Malformed input', (_open, database) => {
  const server = sharedApp(database);
  const numRuns = database === 'memory' ? 1000 : 300;

  function expectClearAnswer(reply) {
    if (reply.statusCode === 200) return;
    expect([400, 409, 413]).toContain(reply.statusCode);
    errorReplySchema.parse(reply.json());
  }

  test('a push gets a 4xx or a result for each entry, and stores only valid records', async () => {
    const me = await openAccount(server());
    const headers = {
      authorization: `Bearer ${me.accessToken}`,
      'content-type': 'application/json',
    };
    const cut = fc.option(fc.nat(300), { freq: 2, nil: undefined });
    await fc.assert(
      fc.asyncProperty(
        soundPush(me.user.id),
        fc.nat(),
        nasty,
        cut,
        async (push, spot, raw, end) => {
          const text = spoil(push, spot, raw);
          const payload = end !== undefined && end % 5 === 0 ? text.slice(0, end) : text;
          expectClearAnswer(
            await server().app.inject({ method: 'POST', url: '/sync/push', headers, payload }),
          );
        },
      ),
      { numRuns },
    );
    const { changes } = await me.pull();
    expect(changes.length).toBeGreaterThan(20);
    for (const { entity, record } of changes)
      if (!record.purged) FIELD_SCHEMAS[entity].parse(record);
    expect({}).not.toHaveProperty('admin');
  });

  test('a pull gets a 4xx or a page', async () => {
    const me = await openAccount(server());
    const odd = fc.constantFrom(
      '%00',
      '1.%00',
      '%ED%A0%80',
      '%',
      '-1',
      '1e3',
      '9'.repeat(15),
      '9'.repeat(200),
      '0',
    );
    const name = fc.constantFrom('cursor', 'mark', 'limit', '__proto__');
    const query = fc.array(fc.tuple(name, fc.oneof(odd, fc.string().map(encodeURIComponent))), {
      maxLength: 3,
    });
    await fc.assert(
      fc.asyncProperty(query, async (pairs) => {
        const search = pairs.map((pair) => pair.join('=')).join('&');
        expectClearAnswer(await server().get(`/sync/pull?${search}`, me.accessToken));
      }),
      { numRuns: 200 },
    );
  });

  test('a hello gets a page or a close code', async () => {
    const { accessToken: token } = await openAccount(server());
    const hello = { type: 'hello', token, deviceId: 'A', cursor: '', mark: '' };
    const bytes = fc.uint8Array({ maxLength: 20 });
    const message = fc.oneof(
      bytes,
      fc.tuple(fc.nat(), nasty).map(([spot, raw]) => spoil(hello, spot, raw)),
    );
    await fc.assert(
      fc.asyncProperty(message, fc.boolean(), async (data, binary) => {
        const stream = await connectStream(server());
        stream.socket.send(data, { binary });
        const answer = await Promise.race([stream.closed, stream.next().then(({ type }) => type)]);
        expect(['changes', 4400, 4401, 4409, 1007]).toContain(answer);
      }),
    );
  });
});

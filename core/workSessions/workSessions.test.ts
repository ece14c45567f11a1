import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { GreenAccount } from '../../tests/support/greenAccount';
import { createRecord } from '../records/edits';
import { allLive, getLive } from '../records/reader';
import {
  correctSession,
  deleteSession,
  pauseWork,
  startWork,
  stopSessionsFor,
  stopWork,
} from './edits';
import { currentWork, needsEndTime } from './sessions';

const [report, taxes] = [randomUUID(), randomUUID()];
const time = (clock: string) => `2027-01-11T${clock}:00.000Z`;
let account: GreenAccount;
const at = (clock: string) => account.at(time(clock));
const minutesAt = (clock: string) => at(clock) && account.ledger.day('2027-01-11').minutes;
const ends = () => allLive(account.records, 'workSession').map(({ endedAt }) => endedAt);

beforeEach(() => {
  account = new GreenAccount({ timezone: 'UTC' });
  account.save(
    [report, taxes].map((id) => createRecord('item', id, { kind: 'action', title: id })),
  );
});

it('starting a session stops the one before', () => {
  account.save(startWork(at('09:00'), report));
  expect(startWork(at('09:10'), report)).toEqual([]);
  account.save(startWork(at('09:30'), taxes));
  expect(ends()).toEqual([time('09:30'), null]);
  expect(minutesAt('09:45')).toBe(45);
});

it('a pause counts nothing, and resuming carries the time on', () => {
  account.save(startWork(at('09:00'), report));
  account.save(pauseWork(at('09:20')));
  expect(currentWork(account.records)?.state).toBe('paused');
  account.save(startWork(at('10:00'), report));
  expect(currentWork(account.records)).toMatchObject({ state: 'running', earlierMs: 20 * 60_000 });
  account.save(pauseWork(at('10:05')));
  account.save(stopWork(at('10:30')));
  expect(currentWork(account.records)).toBeUndefined();
  expect(minutesAt('11:00')).toBe(25);
  account.save(startWork(at('11:00'), report));
  expect(currentWork(account.records)?.earlierMs).toBe(0);
});

it('finishing an action stops its session and no other', () => {
  account.save(startWork(at('09:00'), report));
  expect(stopSessionsFor(at('09:10'), taxes)).toEqual([]);
  account.save(stopSessionsFor(at('09:10'), report));
  expect(ends()).toEqual([time('09:10')]);
});

it('of two sessions started offline, the earlier ends where the later began, for good', () => {
  const earlier = account.work(time('09:00'), null);
  const later = account.work(time('10:00'), time('10:30'));
  expect(currentWork(account.records)).toBeUndefined();
  expect(minutesAt('15:00')).toBe(90);
  account.save(deleteSession(at('15:00'), later));
  expect(getLive(account.records, 'workSession', earlier)?.endedAt).toBe(time('10:00'));
});

it("a new session is the current one, though another device's clock was ahead", () => {
  account.work(time('09:01'), null);
  account.save(startWork(at('09:00'), taxes));
  expect(currentWork(account.records)).toMatchObject({
    state: 'running',
    session: { itemId: taxes },
  });
});

it('a forgotten session counts 12 hours, and then asks for its end', () => {
  const id = account.work(time('01:00'), null);
  const session = getLive(account.records, 'workSession', id)!;
  expect([needsEndTime(session, time('12:59')), needsEndTime(session, time('13:00'))]).toEqual([
    false,
    true,
  ]);
  expect(minutesAt('20:00')).toBe(720);
  account.save(
    correctSession(at('20:00'), id, { startedAt: time('01:00'), endedAt: time('14:00') }),
  );
  expect(minutesAt('20:00')).toBe(780);
});

it.each([
  [time('09:00'), time('08:00'), 'before the start'],
  [time('09:00'), time('12:01'), 'in the future'],
  ['2027-01-01T09:00:00.000Z', time('10:00'), 'seven days'],
])('refuses a correction from %s to %s', (startedAt, endedAt, message) => {
  const id = account.work(time('09:00'), time('10:00'));
  expect(() => correctSession(at('12:00'), id, { startedAt, endedAt })).toThrow(message);
});

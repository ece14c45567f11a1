import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { GreenAccount } from '../../tests/support/greenAccount';
import { finishItem } from '../actions/edits';
import { createRecord } from '../records/edits';
import { allLive, getLive } from '../records/reader';
import {
  addTime,
  correctSession,
  deleteSession,
  pauseWork,
  startWork,
  stopSessionsFor,
  stopWork,
  suggestTimes,
} from './edits';
import { currentWork, isForgotten, latestSession, unendedSessions } from './sessions';

const [report, taxes] = [randomUUID(), randomUUID()];
const time = (clock: string) => `2027-01-11T${clock}:00.000Z`;
let account: GreenAccount;
const at = (clock: string) => account.at(time(clock));
const minutesAt = (clock: string) => at(clock) && account.ledger.day('2027-01-11').minutes;
const ends = () => allLive(account.records, 'workSession').map(({ endedAt }) => endedAt);
const latestId = () => latestSession(account.records)!.id;
const asked = () =>
  unendedSessions(account.records).filter((each) => isForgotten(each, account.now));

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

it('a session forgotten for 12 hours asks for its end, and counts once it has one', () => {
  const id = account.work(time('01:00'), null);
  expect([minutesAt('12:59'), asked().length]).toEqual([719, 0]);
  expect([minutesAt('13:00'), asked().length]).toEqual([0, 1]);
  account.save(correctSession(at('20:00'), id, { endedAt: time('14:00') }));
  expect([minutesAt('20:00'), asked().length]).toEqual([780, 0]);
});

it.each([
  ['starting another action', () => startWork(at('20:00'), taxes)],
  ['starting the same action', () => startWork(at('20:00'), report)],
  ['finishing the action', () => finishItem(at('20:00'), report)],
])('a forgotten session is still asked about after %s', (_, edits) => {
  account.save(startWork(at('01:00'), report));
  const id = latestId();
  account.save(edits());
  account.save(pauseWork(at('20:00')));
  account.save(stopWork(at('20:00')));
  expect(asked()).toMatchObject([{ session: { id } }]);
  expect(minutesAt('21:00')).toBe(0);
});

it('a start at 9:00:25 and a confirmed end at 10:00 are 60 minutes', () => {
  const id = account.work('2027-01-11T09:00:25.300Z', null);
  account.save(correctSession(at('22:00'), id, { endedAt: time('10:00') }));
  expect(minutesAt('22:00')).toBe(60);
});

it("a day's rows add up to its total, with odd seconds and overlaps", () => {
  account.work(time('09:00'), '2027-01-11T09:10:40Z');
  account.work(time('10:00'), '2027-01-11T10:10:40Z');
  account.work(time('11:00'), time('12:00'));
  account.work(time('11:30'), time('12:15'));
  expect(minutesAt('13:00')).toBe(96);
  expect(account.ledger.workOn('2027-01-11')).toMatchObject([
    { minutes: 10 },
    { minutes: 11 },
    { minutes: 60, overlaps: false },
    { minutes: 15, overlaps: true },
  ]);
});

it.each([
  [
    'its start is corrected',
    (_: string, id: string) => correctSession(account, id, { startedAt: time('09:45') }),
    90,
  ],
  [
    'its start is put before an earlier session',
    (_: string, id: string) => correctSession(account, id, { startedAt: time('08:00') }),
    165,
  ],
  [
    'an earlier session is moved into it',
    (id: string) =>
      correctSession(account, id, { startedAt: time('10:05'), endedAt: time('10:15') }),
    45,
  ],
  [
    'time is added within it',
    () => addTime(account, report, { startedAt: time('10:05'), endedAt: time('10:15') }),
    75,
  ],
])('a session runs on when %s', (_, edits, minutes) => {
  const earlier = account.work(time('09:00'), time('09:30'));
  account.save(startWork(at('10:00'), taxes));
  const id = latestId();
  at('10:20');
  account.save(edits(earlier, id));
  expect(currentWork(account.records)).toMatchObject({ state: 'running', session: { id } });
  expect(minutesAt('10:45')).toBe(minutes);
});

it("deleting an earlier session never raises the bar's total", () => {
  const ids = (
    [
      ['09:00', '09:30', pauseWork],
      ['10:00', '10:10', stopWork],
      ['11:00', '11:05', pauseWork],
      ['12:00', '12:07', pauseWork],
    ] as const
  ).map(([from, to, end]) => {
    account.save(startWork(at(from), report));
    account.save(end(at(to)));
    return latestId();
  });
  account.save(startWork(at('13:00'), report));
  const totals = [1, 3, 2].map((which) => {
    account.save(deleteSession(at('13:10'), ids[which]!));
    return currentWork(account.records)!.earlierMs / 60_000;
  });
  expect(totals).toEqual([12, 5, 0]);
});

it('offers to add the half hour just gone, or the one after the last work of an earlier day', () => {
  account.work('2027-01-10T14:00:00Z', '2027-01-10T15:09:30Z');
  const offered = (date: string, clock: string) =>
    Object.values(suggestTimes(account.ledger, date, at(clock).now)).map((t) => t.slice(8, 16));
  at('12:00');
  expect(offered('2027-01-11', '12:00')).toEqual(['11T11:30', '11T12:00']);
  expect(offered('2027-01-11', '00:10')).toEqual(['11T00:00', '11T00:10']);
  expect(offered('2027-01-10', '12:00')).toEqual(['10T15:10', '10T15:40']);
  expect(offered('2027-01-09', '12:00')).toEqual(['09T09:00', '09T09:30']);
});

it.each([
  [time('09:00'), time('08:00'), 'before the start'],
  [time('09:00'), time('12:01'), 'in the future'],
  ['2027-01-01T09:00:00.000Z', time('10:00'), 'seven days'],
])('refuses a correction from %s to %s', (startedAt, endedAt, message) => {
  const id = account.work(time('09:00'), time('10:00'));
  expect(() => correctSession(at('12:00'), id, { startedAt, endedAt })).toThrow(message);
});

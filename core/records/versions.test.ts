import { describe, expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { successorOf } from '../actions/series';
import { isInInbox } from '../capture/inbox';
import { dateInZone } from '../time/zone';
import { checkChange, checkNew, withDefaults } from './versions';

const account = new MemoryAccount();
const chore = account.add('item', {
  ...{ kind: 'waiting', title: 'Rent', notes: 'Flat 2', waitingOn: 'Sam', priority: 2 },
  ...{ contextId: account.newId(), projectId: account.newId(), sortOrder: 7 },
  ...{ repeatRule: 'FREQ=MONTHLY', dueDate: '2027-01-06' },
});

test('the next instance has all that describes the action, and is open', () => {
  const { kind, title, notes, waitingOn, priority, contextId, projectId, sortOrder } = chore;
  const done = { ...chore, status: 'done', completedAt: account.now };
  expect(successorOf(done, account.now, 'UTC')).toMatchObject({
    ...{ kind, title, notes, waitingOn, priority, contextId, projectId, sortOrder },
    ...{ repeatRule: 'FREQ=MONTHLY', dueDate: '2027-02-06', status: 'open', completedAt: null },
  });
});

test('a record from an earlier release gets the defaults of the fields that it lacks', () => {
  const { withdrawn, priority, ...older } = chore;
  expect(withDefaults('item', older)).toEqual({ ...chore, withdrawn: false, priority: 0 });
  expect(withDefaults('item', chore)).toBe(chore);
});

describe('a record from a later release', () => {
  const later = { ...chore, kind: 'habit', energy: 'low' };

  test('is listed in the Inbox, and can be edited in the fields that this one knows', () => {
    const odd = { ...later, repeatRule: 'FREQ=HOURLY' };
    expect(isInInbox(odd)).toBe(true);
    expect(checkChange('item', odd, { title: ' Pay ' })).toEqual({ ...odd, title: 'Pay' });
    expect(() => checkChange('item', odd, { title: ' ' })).toThrow("can't be empty");
    expect(() => checkChange('item', odd, { startDate: '2027-03-01' })).toThrow('before the start');
  });

  test('hands its kind and its new field on to its next instance', () => {
    const next = checkNew('item', successorOf(later, account.now, 'UTC'));
    expect(next).toMatchObject({ kind: 'habit', energy: 'low' });
    expect(next).not.toHaveProperty('id');
  });

  test("may name a time zone that this device lacks, which is then read as the device's own", () => {
    const own = Intl.DateTimeFormat().resolvedOptions().timeZone;
    expect(dateInZone(account.now, 'Mars/Olympus')).toBe(dateInZone(account.now, own));
    const user = { ...account.user, timezone: 'Mars/Olympus' };
    expect(checkChange('user', user, { greenThreshold: 5 }).timezone).toBe('Mars/Olympus');
  });
});

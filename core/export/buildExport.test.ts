import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { deleteRecord } from '../records/edits';
import { buildExport } from './buildExport';

test('the export holds the trash, automatic green days and open notices, oldest first', () => {
  const account = new MemoryAccount();
  const done = { kind: 'action', status: 'done', completedAt: account.now } as const;
  const items = ['One', 'Two', 'Three'].map((title, minute) => {
    account.now = `2027-01-06T12:0${minute}:00.000Z`;
    return account.add('item', { ...done, title });
  });
  const lost = { entity: 'item', recordId: items[0]!.id, losingDeviceId: 'b' } as const;
  account.add('conflict', { ...lost, losingFields: { notes: 'Lost words' } });
  const dismissed = account.add('conflict', { ...lost, losingFields: { notes: 'Given up' } });
  account.save([deleteRecord('item', items[1]!.id), deleteRecord('conflict', dismissed.id)]);

  const { records, user, now } = account;
  expect(buildExport({ records, user, now, devices: [] })).toMatchObject({
    formatVersion: 1,
    exportedAt: now,
    user: { id: user.id },
    items: [{ title: 'One' }, { title: 'Two', deleted: true }, { title: 'Three' }],
    dayRecords: [{ date: '2027-01-06', green: true, source: 'auto' }],
    conflicts: [{ losingFields: { notes: 'Lost words' } }],
  });
});

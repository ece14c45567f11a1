import { randomUUID } from 'node:crypto';
import { finishItem } from '@gtd/core/actions/edits';
import { successorId } from '@gtd/core/records/derivedIds';
import { expect, test } from 'vitest';
import type { NodeDevice } from '../support/nodeDevice';
import { openPair, reconnect, useStandIn } from './devices';

const standIn = useStandIn();

function finish(device: NodeDevice, id: string, now: string) {
  const [user] = device.all('user');
  const input = { records: device.engine.records, user: user!, now, newId: randomUUID };
  return device.save(...finishItem(input, id));
}

test.each([
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', ['2027-01-04']],
  ['FREQ=DAILY;INTERVAL=3;X-FROM=COMPLETION', ['2027-01-05', '2027-01-07']],
])('two offline devices that finish %s on different days make one next', async (rule, dates) => {
  for (const laterFirst of [false, true]) {
    const { a, b, id } = await openPair(standIn.url);
    await a.editItem(id, { repeatRule: rule, dueDate: '2027-01-01' });
    await reconnect(a, b);
    a.goOffline();
    b.goOffline();
    await finish(a, id, '2027-01-02T12:00:00.000Z');
    await finish(b, id, '2027-01-04T12:00:00.000Z');
    await (laterFirst ? reconnect(b, a) : reconnect(a, b));

    const [onA, onB] = [a, b].map((each) => each.all('item').filter((i) => i.status === 'open'));
    expect(onA).toEqual([expect.objectContaining({ dueDate: expect.toBeOneOf(dates) })]);
    expect(onB).toEqual(onA);
    expect(a.all('conflict')).toEqual([]);
  }
});

test.each([false, true])(
  'a checklist comes back unticked, with a line added elsewhere (that one first: %s)',
  async (editFirst) => {
    const { a, b, id } = await openPair(standIn.url);
    await a.editItem(id, {
      repeatRule: 'FREQ=WEEKLY',
      notes: 'Bag [x]\r\n- [X] towel\n- [ ] soap',
    });
    await reconnect(a, b);
    a.goOffline();
    b.goOffline();
    await finish(a, id, '2027-01-02T12:00:00.000Z');
    const edited = 'Bag [x]\r\n- [X] towel\n- [x] soap\n- [ ] cap';
    await b.editItem(id, { notes: edited });
    await (editFirst ? reconnect(b, a) : reconnect(a, b));

    expect(a.item(id)).toMatchObject({ status: 'done', notes: edited });
    expect(b.item(successorId(id))?.notes).toBe('Bag [x]\r\n- [ ] towel\n- [ ] soap\n- [ ] cap');
    expect(a.all('conflict')).toEqual([]);
  },
);

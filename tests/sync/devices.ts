import { afterAll, afterEach, beforeAll, onTestFinished } from 'vitest';
import type { TestAppOptions } from '../../backend/testing/testApp';
import { NodeDevice, type DeviceOptions } from '../support/nodeDevice';
import { startStandIn, type StandIn } from '../support/standIn';

/** One stand-in backend for a test file. Its switches and clock are reset after each test. */
export function useStandIn(database?: TestAppOptions['database']) {
  const standIn = {} as StandIn;
  beforeAll(async () => void Object.assign(standIn, await startStandIn({ database })));
  afterEach(() => {
    standIn.reset();
    standIn.clock.set(Date.now());
    standIn.calls.length = 0;
  });
  afterAll(() => standIn.stop());
  return standIn;
}

/** A device that is in step, and that closes when the running test ends. */
export async function openDevice(url: string, options?: DeviceOptions) {
  const device = await NodeDevice.start(url, options);
  onTestFinished(() => device.close());
  if (!options?.offline) await device.inStep();
  return device;
}

/** Two devices on a new account, which both hold the action `id`. */
export async function openPair(url: string, optionsOfB?: DeviceOptions) {
  const a = await openDevice(url);
  const id = await a.create('item', { kind: 'action', title: 'Call plumber' });
  await a.inStep();
  const b = await openDevice(url, { email: a.email, ...optionsOfB });
  return { a, b, id };
}

/** Brings devices online one after the other, and waits until each has what the others sent. */
export async function reconnect(...devices: NodeDevice[]) {
  for (const device of devices) {
    device.goOnline();
    await device.inStep();
  }
  const { changes } = await devices[0]!.client.pull({});
  for (const device of devices) {
    const { records } = device.engine;
    await device.until(() =>
      changes.every(
        ({ entity, record }) => records.get(entity, record.id)?.version === record.version,
      ),
    );
  }
}

/** The titles of a device's live items, sorted. */
export const titlesOn = (device: NodeDevice) =>
  device
    .all('item')
    .map(({ title }) => title)
    .sort();

/** A switch's scope that catches any push holding this text. */
export const pushesWith = (text: string) => ({
  path: '/sync/push',
  when: (body: unknown) => JSON.stringify(body).includes(text),
});

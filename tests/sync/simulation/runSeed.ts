import { DAY_MS, HOUR_MS } from '@gtd/core/time/units';
import type { Services } from '../../../backend/services';
import { captureIdea, startShared } from './converting';
import { SimulatedDevice } from './device';
import { capture } from './editing';
import { Hands } from './hands';
import { Ledger } from './ledger';
import { findDisagreements, findLosses, findNoise, findStrayLines } from './oracle';
import { Person } from './person';
import { World } from './world';

const STEPS = 110;
const CLOCK_ERRORS = [0, 0, 20_000, -45_000, HOUR_MS, -DAY_MS, 365 * DAY_MS];
/** Longer than any timeout, backoff or late request. */
const QUIET_MS = 45_000;

/** One random story of three or four devices. It gives the broken promises, and the end state. */
export async function runSeed(services: Services, seed: number, log?: (line: string) => void) {
  const world = new World(services, seed, log);
  const { time, dice, server, trace } = world;
  const ledger = new Ledger();
  const user = await server.signUp();
  const names = ['A', 'B', 'C', 'D'].slice(0, dice.between(3, 4));
  const devices = names.map((name) => new SimulatedDevice(world, name, user));
  const people = devices.map((device, seat) => new Person(new Hands(world, ledger, device, seat)));

  for (const device of devices) await device.start();
  const dividedId = dice.uuid();
  ledger.divided.add(dividedId);
  capture(people[0]!.hands, dividedId);
  capture(people[1]!.hands);
  captureIdea(people[1]!.hands);
  startShared(people[2]!.hands);
  await server.backUp();

  const mishaps = {
    goOffline(device: SimulatedDevice) {
      device.network.cut();
      if (dice.chance(0.5)) device.online = false;
      device.tellConditions();
    },
    goOnline(device: SimulatedDevice) {
      device.network.up = true;
      if (device.online) return;
      device.online = true;
      device.tellConditions();
    },
    leave: (device: SimulatedDevice) => device.tellConditions(dice.chance(0.6)),
    blockSockets: ({ network }: SimulatedDevice) => (network.socketsBlocked = dice.chance(0.5)),
    kill: (device: SimulatedDevice) => device.kill(),
    killAtWrite: (device: SimulatedDevice) => (device.writesLeft = dice.between(1, 8)),
    fillDisk({ disk }: SimulatedDevice) {
      disk.full = true;
      time.after(dice.between(100, 4000), () => (disk.full = false));
    },
    /** As Android does after one failed open. */
    wipe(device: SimulatedDevice) {
      device.kill();
      device.disk.values.clear();
      // What had not been sent is gone, and the ledger can't tell which deeds those are.
      for (const deed of ledger.deeds) {
        if (deed.device === device.name && deed.outcome === 'saved') deed.outcome = 'unknown';
      }
      ledger.wiped.add(device.name);
      device.name += '+';
    },
    setClock: (device: SimulatedDevice) => (device.clockAheadMs = dice.pick(CLOCK_ERRORS)),
    async purge() {
      time.skipped += 31 * DAY_MS;
      ledger.purges++;
      await server.purge();
    },
    backUp: () => server.backUp(),
    async restore(device: SimulatedDevice) {
      ledger.restores++;
      await server.restore((backups) => dice.pick(backups));
      // Recovery is where the most writes follow one another.
      if (dice.chance(0.5)) device.writesLeft = dice.between(1, 12);
    },
  };
  const weights = {
    ...{ goOffline: 5, goOnline: 8, leave: 1, blockSockets: 1, kill: 1, killAtWrite: 3 },
    ...{ fillDisk: 0.7, setClock: dice.pick([0, 2]), purge: dice.pick([0, 0.5, 1.5]) },
    // A restore leaves devices with the only copies, so no story has both that and a wipe.
    ...dice.pick([
      ...[0, 0, 0.6, 1.5].map((restore) => ({ restore, backUp: restore * 2, wipe: 0 })),
      { restore: 0, backUp: 0, wipe: 1 },
    ]),
  };

  for (let step = 0; step < STEPS; step++) {
    if (dice.chance(0.22)) {
      const [mishap, device] = [dice.weighted(weights), dice.pick(devices)];
      trace?.(`${mishap} ${device.name}`);
      await mishaps[mishap](device);
    } else dice.pick(people).act();
    await time.run(dice.pick([0, 5, 40, 150, 600]));
  }

  trace?.('the faults end');
  world.faultRate = 0;
  for (const device of devices) {
    device.writesLeft = Infinity;
    device.network.socketsBlocked = false;
    mishaps.goOnline(device);
    device.tellConditions();
  }
  await time.run(QUIET_MS);
  // An entry that used up its attempts waits for the user.
  for (const { engine } of devices) {
    for (const { entryId } of engine!.status().failed) await engine!.retry(entryId);
  }
  await time.run(QUIET_MS);

  const final = await server.everything();
  const problems = [
    ...findLosses(ledger, final),
    ...findDisagreements(devices, final),
    ...findStrayLines(ledger, final),
    ...findNoise(ledger, devices, final),
  ];
  // What is on disk must say the same, with no help from the network.
  for (const device of devices) {
    device.network.cut();
    device.kill();
  }
  await time.run(1500);
  problems.push(
    ...findDisagreements(devices, final).map((problem) => `${problem}, after a restart`),
  );

  trace?.(`final ${final.map((change) => JSON.stringify(change.record)).join('\n')}`);
  return { problems, final, ledger };
}

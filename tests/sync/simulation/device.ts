import type { User } from '@gtd/core/records/types';
import type { KeyValueStore } from '@/services/storage/keyValue';
import { tearProof } from '@/services/storage/tearProof';
import type { SyncEngine, SyncEvent } from '@/services/sync/contract';
import { openSyncEngine } from '@/services/sync/engine';
import { MemoryStore } from '../../support/memoryStore';
import { SimulatedNetwork } from './network';
import type { World } from './world';

/** The real engine on a disk that takes time, fills up, and loses power in mid-write. */
export class SimulatedDevice {
  engine: SyncEngine | undefined;
  readonly disk = new MemoryStore();
  readonly network: SimulatedNetwork;
  readonly events: SyncEvent[] = [];
  clockAheadMs = 0;
  online = true;
  /** The app is killed when this many more writes have landed. */
  writesLeft = Infinity;
  /** Rises with each kill; all that an earlier run had begun is frozen. */
  run = 0;

  constructor(
    private readonly world: World,
    /** Its id, which changes when its storage is wiped. */
    public name: string,
    readonly user: User,
  ) {
    this.network = new SimulatedNetwork(world, name);
  }

  async start() {
    const { time, dice } = this.world;
    const { run } = this;
    const isAlive = () => run === this.run;
    this.engine = await openSyncEngine({
      storage: tearProof(this.storage(isAlive)),
      client: this.network.client(isAlive),
      backendUrl: 'https://example.org',
      user: this.user,
      deviceId: this.name,
      newId: () => dice.uuid(),
      clock: {
        now: () => new Date(time.now() + this.clockAheadMs),
        after: (ms, task) => time.after(ms, () => isAlive() && task()),
        random: () => dice.random(),
      },
    });
    this.engine.subscribe((event) => this.events.push(event));
    this.tellConditions();
  }

  tellConditions(foreground = true) {
    this.engine?.setConditions({ online: this.online, foreground });
  }

  kill() {
    if (!this.engine) return;
    const { time, dice, trace } = this.world;
    trace?.(`${this.name} is killed`);
    this.run++;
    this.engine = undefined;
    this.writesLeft = Infinity;
    time.after(dice.between(1, 1500), () => this.start());
  }

  private storage(isAlive: () => boolean): KeyValueStore {
    const { disk, world } = this;
    const slowly = (key: string, value?: string) =>
      new Promise<void>((resolve, reject) => {
        const delay = world.dice.between(0, world.faultStrikes() ? 500 : 8);
        world.time.after(delay, async () => {
          if (!isAlive()) return;
          if (this.writesLeft <= 1 && world.dice.chance(0.5) && disk.tear(key, value))
            return this.kill();
          const outcome = await (
            value === undefined ? disk.remove(key) : disk.set(key, value)
          ).then(
            () => resolve,
            (error) => () => reject(error),
          );
          if (--this.writesLeft <= 0) this.kill();
          else outcome();
        });
      });
    return {
      get: (key) => disk.get(key),
      getMany: (keys) => disk.getMany(keys),
      keys: () => disk.keys(),
      set: slowly,
      remove: slowly,
    };
  }
}

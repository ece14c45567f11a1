import type { Services } from '../../../backend/services';
import { Dice } from './dice';
import { SimulatedServer } from './server';
import { Timeline } from './timeline';

/** What all parts of one run share. */
export class World {
  readonly time = new Timeline();
  readonly dice: Dice;
  readonly server: SimulatedServer;
  /** How often a call or a write goes wrong. */
  faultRate: number;
  readonly trace: ((line: string) => void) | undefined;

  constructor(services: Services, seed: number, log?: (line: string) => void) {
    this.dice = new Dice(seed);
    this.server = new SimulatedServer(
      { ...services, now: () => this.time.now() },
      this.dice.uuid(),
    );
    this.faultRate = this.dice.pick([0, 0.03, 0.1, 0.25]);
    this.trace = log && ((line) => log(`${this.time.elapsed} ${line}`));
  }

  /** Never true once the faults are off. */
  faultStrikes(probability = this.faultRate) {
    return this.faultRate > 0 && this.dice.chance(probability);
  }
}

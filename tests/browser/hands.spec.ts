import { NodeDevice } from '../support/nodeDevice';
import { Dice } from '../sync/simulation/dice';
import { writeAcrossMidnight } from './hands/greenDayHabits';
import { HABITS } from './hands/habits';
import { Hands } from './hands/hands';
import { Oracle } from './hands/oracle';
import { furnish } from './hands/scene';
import { PHONE, test } from './support/fixtures';

// SEEDS=200 npx playwright test hands
const SEEDS = Number(process.env.SEEDS ?? 4);
const STEPS = 6;

for (let seed = 1; seed <= SEEDS; seed++) {
  test(`only what a person aims at changes, seed ${seed}`, async ({ account, openDevice }) => {
    test.slow();
    const dice = new Dice(seed);
    const touch = seed % 2 === 0;
    await furnish(account);
    const watcher = await NodeDevice.start(account.url, { email: account.email });
    try {
      await watcher.inStep();
      const page = await openDevice(touch ? PHONE : {});
      const hands = await Hands.on(page, dice, touch);
      const scene = { page, hands, dice, oracle: new Oracle(watcher), elsewhere: account };

      const unused = [...Object.values(HABITS), ...Object.values(HABITS)];
      const draw = () => unused.splice(dice.between(0, unused.length - 1), 1);
      const story = Array.from({ length: STEPS }).flatMap(draw);
      if (dice.chance(0.25)) story.push(writeAcrossMidnight);
      for (const habit of story) {
        await test.step(habit.name, async () => {
          await habit(scene);
          await scene.oracle.verify();
        });
      }
    } finally {
      await watcher.close();
    }
  });
}

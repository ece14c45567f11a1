import { purgeDeletedAccounts } from '../accounts/deletion';
import { purgeMagicLinks } from '../accounts/magicLinks';
import { purgeRateLimits } from '../accounts/rateLimits';
import { purgeIdleSessions } from '../accounts/sessions';
import { purgeMissedReminders } from '../reminders/queries';
import type { Services } from '../services';
import { purgeTombstones } from '../sync/purge';
import { believedTime } from './believedTime';

/** For a step whose loss would last, had the clock leapt ahead by mistake. */
const byBelievedTime =
  (step: (services: Services) => Promise<unknown>) => async (services: Services) => {
    const time = await believedTime(services);
    return step({ ...services, now: () => time });
  };

// Accounts go before links, whose step then removes their stored mail.
const STEPS = {
  purgeRateLimits,
  purgeDeletedAccounts,
  purgeMagicLinks,
  purgeIdleSessions: byBelievedTime(purgeIdleSessions),
  purgeMissedReminders: byBelievedTime(purgeMissedReminders),
  purgeTombstones: byBelievedTime(purgeTombstones),
};

/** Erases all that is no longer needed. Nodes may run it at once, and a failed step stops no other. */
export async function purge(services: Services): Promise<void> {
  for (const [step, run] of Object.entries(STEPS)) {
    await run(services).catch((err: unknown) =>
      services.log.error({ err, step }, 'A purge step failed'),
    );
  }
}

import { createLog } from '../config/log';
import { blameSetting } from '../config/operatorError';
import type { Settings } from '../config/settings';
import { openStorage } from '../database/openStorage';
import { createServices, type Services } from '../services';

/** Opens the database for as long as `work` takes. */
export async function withServices(
  settings: Settings,
  work: (services: Services) => Promise<void>,
) {
  const log = createLog(settings.LOG_LEVEL);
  const storage = await openStorage(settings, log);
  try {
    const setting = settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    await work(
      await blameSetting(setting, () => createServices({ settings, storage, log, now: Date.now })),
    );
  } finally {
    await storage.close();
  }
}

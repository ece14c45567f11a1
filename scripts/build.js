import { buildWebIfStale } from './buildWeb.js';
import { installIfMissing } from './install.js';

installIfMissing();
await buildWebIfStale();
// Imported only now, as it needs the installed packages.
const { buildServer } = await import('./buildServer.js');
await buildServer();

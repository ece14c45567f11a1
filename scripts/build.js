import { buildWebIfStale } from './buildWeb.js';
import { installIfMissing } from './install.js';

installIfMissing();
await buildWebIfStale();

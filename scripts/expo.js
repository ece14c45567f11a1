import { join } from 'node:path';
import { installIfMissing } from './install.js';
import { EXPO_ENV, ROOT, run } from './run.js';

installIfMissing();
run(`npx expo ${process.argv.slice(2).join(' ')}`, { cwd: join(ROOT, 'mobile'), env: EXPO_ENV });

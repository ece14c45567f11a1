// Installs the package in an empty folder, from a tarball and from a git URL of the last commit,
// and uses it. It compiles for minutes, so it is `npm run check:install` and no part of `npm test`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { startBackendProcess } from '../support/backendProcess';
import { httpClient } from '../support/httpClient';
import { NodeDevice } from '../support/nodeDevice';

const root = fileURLToPath(new URL('../..', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'gtd-install-'));
// Without what `npm run` adds, which would tie the installs to this clone.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_local_prefix)/.test(name),
  ),
);
const npm = (cwd: string, ...words: string[]) =>
  execFileSync('npm', words, { cwd, env, stdio: 'inherit' });

const SOURCES: Record<string, () => string> = {
  tarball() {
    npm(root, 'pack', '--loglevel=warn', '--pack-destination', scratch);
    return join(
      scratch,
      readdirSync(scratch).find((name) => name.endsWith('.tgz'))!,
    );
  },
  git: () => `git+${pathToFileURL(root)}`,
};

async function use(folder: string) {
  const backend = await startBackendProcess({
    program: join(folder, 'node_modules/.bin/gtd-organizer'),
  });
  try {
    const http = httpClient(backend);
    const page = await http.get('/inbox', { headers: { accept: 'text/html' } });
    const script = await http.get(/src="(\/_expo\/[^"]+)"/.exec(page.data)![1]);
    const assets = Array.from(
      script.data.matchAll(/"(\/assets\/[^"]+\.\w+)"/g),
      ([, path]) => path,
    );
    assert(
      assets.some((path) => path.endsWith('.ttf')),
      'The app names no font',
    );
    for (const path of assets) assert.equal((await http.get(path)).status, 200, path);

    const desktop = await NodeDevice.start(backend.url);
    const phone = await NodeDevice.start(backend.url, { email: desktop.email });
    const id = await desktop.create('item', { title: 'Call plumber' });
    await phone.until(() => phone.item(id));
    await phone.editItem(id, { kind: 'action' });
    await desktop.until(() => desktop.item(id)?.kind === 'action');
    await Promise.all([desktop.close(), phone.close()]);
  } finally {
    await backend.stop();
  }
}

try {
  for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES)) {
    const folder = join(scratch, name);
    mkdirSync(folder);
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', SOURCES[name]());
    await use(folder);
    console.log(`Installed from ${name}: the app and its assets are served, and two devices sync.`);
  }
} finally {
  rmSync(scratch, { recursive: true });
}

import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { announce, EXPO_ENV, ROOT, run } from './run.js';

const MOBILE = join(ROOT, 'mobile');
const NOT_SOURCE =
  /^(node_modules|dist|tests|android|ios|\.expo|expo-env\.d\.ts)$|\.test\.|\.tsbuildinfo$/;

function filesIn(folder, skip) {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    if (skip?.test(entry.name)) return [];
    const path = join(folder, entry.name);
    return entry.isDirectory() ? filesIn(path, skip) : [path];
  });
}

function fingerprint(settings) {
  const sources = [...filesIn(MOBILE, NOT_SOURCE), ...filesIn(join(ROOT, 'core'), NOT_SOURCE)];
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const path of [...sources, join(ROOT, 'package-lock.json')]) {
    hash.update(relative(ROOT, path)).update(readFileSync(path));
  }
  return hash.digest('hex');
}

async function addServiceWorker(dist) {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: dist,
    globPatterns: ['**/*.{html,js,css,ttf,png,svg,webmanifest}'],
    // By default it skips `node_modules`, which is part of the fonts' addresses.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    swDest: join(dist, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(health|export|openapi\.json)\b/],
    importScripts: ['notificationClicks.js'],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
    mode: 'production',
  });
}

function precompress(dist) {
  for (const path of filesIn(dist).filter((name) => /\.(js|ttf)$/.test(name))) {
    const bytes = readFileSync(path);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params }));
    writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

/** Builds the desktop app into `dist`, unless it is already built from these sources and settings. */
export async function buildWebIfStale({ dist = join(MOBILE, 'dist'), env = {} } = {}) {
  const all = Object.entries({ ...process.env, ...env });
  const settings = all.filter(([name]) => name.startsWith('EXPO_PUBLIC_')).sort();
  const wanted = fingerprint(settings);
  const stamp = join(dist, '.sources');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  announce('Building the desktop app. This takes about a minute.');
  run(`npx expo export --platform web --output-dir "${dist}"`, {
    cwd: MOBILE,
    env: { ...EXPO_ENV, ...env },
  });
  await addServiceWorker(dist);
  precompress(dist);
  writeFileSync(stamp, wanted);
}

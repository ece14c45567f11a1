import { spawnSync } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type Plugin } from 'esbuild';
import { SABOTAGES, type Sabotage } from './sabotage';

// npm run simulate -- [--from 1] [--seeds 1000] [--trace] [--postgres] [--sabotage [--rule TEXT]]
const root = fileURLToPath(new URL('../../..', import.meta.url));
const outfile = join(root, `dist/simulation-${process.pid}.js`);
const options = process.argv.slice(2);

function without({ rule, file, find, put }: Sabotage): Plugin {
  return {
    name: 'sabotage',
    setup(bundler) {
      bundler.onLoad({ filter: new RegExp(`${file}$`) }, async ({ path }) => {
        const source = await readFile(path, 'utf8');
        if (!source.includes(find)) throw new Error(`"${rule}" is no longer found in ${file}.`);
        return { contents: source.replace(find, put), loader: 'ts' };
      });
    },
  };
}

async function bundle(plugins: Plugin[]) {
  await build({
    absWorkingDir: root,
    entryPoints: ['./tests/sync/simulation/simulate.ts'],
    alias: { '@': './mobile', '@gtd/core': './core' },
    packages: 'external',
    bundle: true,
    platform: 'node',
    format: 'esm',
    outfile,
    plugins,
  });
}

if (options.includes('--sabotage')) {
  const wanted = options.includes('--rule') ? options[options.indexOf('--rule') + 1]! : '';
  for (const sabotage of SABOTAGES.filter(({ rule }) => rule.includes(wanted))) {
    await bundle([without(sabotage)]);
    const run = spawnSync(process.execPath, [outfile, ...options]);
    const [finding] = /^Seed .{0,70}/m.exec(String(run.stdout)) ?? [];
    console.log(
      `${finding ? 'caught' : 'MISSED'}  ${sabotage.rule}\n        ${finding ?? run.stderr}`,
    );
    if (!finding) process.exitCode = 1;
  }
} else {
  await bundle([]);
  process.exitCode =
    spawnSync(process.execPath, [outfile, ...options], { stdio: 'inherit' }).status ?? 1;
}
await rm(outfile);

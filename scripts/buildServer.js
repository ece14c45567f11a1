import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { ROOT } from './run.js';

/** Bundles the server into one file, which needs only the two packages with native code. */
export async function buildServer(outfile = join(ROOT, 'dist/server.js')) {
  const { outputFiles, metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['backend/main.ts'],
    bundle: true,
    write: false,
    metafile: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Node keeps the source in memory, at twice the size if any comment goes beyond Latin-1.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'none',
    external: ['better-sqlite3', '@node-rs/argon2', 'pg-native', 'bufferutil', 'utf-8-validate'],
    // Bundled CommonJS packages still call require() for Node's own modules.
    banner: {
      js: "import { createRequire as requireFor } from 'node:module'; const require = requireFor(import.meta.url);",
    },
  });
  // Renamed into place, as a server may be starting from the old file.
  const partial = `${outfile}.${process.pid}`;
  await mkdir(dirname(outfile), { recursive: true });
  await writeFile(partial, outputFiles[0].contents, { mode: 0o755 });
  await rename(partial, outfile);
  await writeFile(`${outfile}.LICENSES.txt`, await licencesOf(Object.keys(metafile.inputs)));
  return outfile;
}

/** The licence texts of the bundled packages, which must travel with their code. */
async function licencesOf(files) {
  const folders = new Set(
    files.flatMap((file) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? []),
  );
  const texts = [];
  for (const folder of [...folders].sort()) {
    const name = (await readdir(join(ROOT, folder))).find((file) => /^licen[cs]e/i.test(file));
    const manifest = JSON.parse(await readFile(join(ROOT, folder, 'package.json'), 'utf8'));
    const text = name ? await readFile(join(ROOT, folder, name), 'utf8') : manifest.license;
    texts.push(`== ${manifest.name} ==\n\n${text}`);
  }
  return texts.join('\n\n');
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildServer();

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { localCertificatePath } from '../../backend/config/certificate';
import { buildServer } from '../../scripts/buildServer.js';
import { freePort } from './proxy';

const inRepository = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));
let bundle: Promise<string> | undefined;

/** The server's bundle, built from the current source. It starts several times faster than tsx. */
export const serverBundle = () => (bundle ??= buildServer(inRepository('backend/dist/server.js')));

/** The environment without any server setting that the developer's shell may hold. */
const CLEAN_ENV = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(PORT|HOST|(DATA|WEB)_DIR|(DATABASE|PUBLIC|SMTP)_URL|TLS_.*|TRUST_PROXY|MAIL_FROM|SIGNUP|REGION|LOG_LEVEL)$/.test(
        name,
      ),
  ),
);

interface BackendOptions {
  /** Settings, over a free PORT, a temporary DATA_DIR and no practical limit on sign-ups. */
  env?: Record<string, string | undefined>;
  /** Another copy of the server to run, such as an installed one. */
  program?: string;
}

/** The real server as a child process, over TLS on loopback. */
export async function startBackendProcess({ env = {}, program }: BackendOptions = {}) {
  const port = Number(env.PORT ?? (await freePort()));
  const dataDir = env.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'gtd-backend-')));
  const hasWebBuild = !program && existsSync(inRepository('mobile/dist/index.html'));
  const settings = {
    ...CLEAN_ENV,
    PORT: String(port),
    DATA_DIR: dataDir,
    WEB_DIR: hasWebBuild ? inRepository('mobile/dist') : undefined,
    AUTH_CALLS_PER_MINUTE: '1000000',
    ...env,
  };
  const script = program ?? (await serverBundle());
  let child: ChildProcess;
  let output = '';
  const killAtExit = () => child.kill('SIGKILL');

  function start(): Promise<void> {
    const from = output.length;
    child = spawn(process.execPath, [script], { env: settings, stdio: ['ignore', 'pipe', 'pipe'] });
    process.once('exit', killAtExit);
    child.once('exit', () => process.off('exit', killAtExit));
    return new Promise((resolve, reject) => {
      let running = false;
      const collect = (chunk: Buffer) => {
        output += chunk;
        running ||= output.includes('is running at', from);
        if (running) resolve();
      };
      child.stdout!.on('data', collect);
      child.stderr!.on('data', collect);
      child.once('close', () => reject(new Error(`The server exited:\n${output.slice(from)}`)));
    });
  }

  /** Ends the process, keeps its data, and gives its exit code. */
  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    if (child.kill(signal)) await once(child, 'close');
    return child.exitCode;
  }

  async function stop() {
    await kill();
    if (!env.DATA_DIR) await rm(dataDir, { recursive: true, force: true });
  }

  await start().catch(async (error) => {
    await stop();
    throw error;
  });
  const isPlain = env.TRUST_PROXY && !env.TLS_CERT;
  return {
    url: isPlain ? `http://127.0.0.1:${port}` : `https://localhost:${port}`,
    port,
    dataDir,
    /** The certificate to trust. */
    ca: isPlain ? undefined : await readFile(env.TLS_CERT ?? localCertificatePath(dataDir), 'utf8'),
    /** Its whole environment, for running a command on the same data. */
    env: settings,
    pid: () => child.pid!,
    /** All that it has printed, over all of its starts. */
    output: () => output,
    kill,
    /** Starts it again after `kill`, on the same port and data. */
    start,
    async restart(signal: NodeJS.Signals = 'SIGTERM') {
      await kill(signal);
      await start();
    },
    /** Ends it for good, and removes its temporary data folder. */
    stop,
  };
}

export type BackendProcess = Awaited<ReturnType<typeof startBackendProcess>>;

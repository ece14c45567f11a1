#!/usr/bin/env node
// First, so that every schema made after it is compiled to plain code when first used.
import 'zod/compile';
import { fileURLToPath } from 'node:url';
import manifest from '../package.json' with { type: 'json' };
import { backup } from './commands/backup';
import { resetPassword } from './commands/resetPassword';
import { restore } from './commands/restore';
import { serve } from './commands/serve';
import { createLog } from './config/log';
import { OperatorError } from './config/operatorError';
import { readSettings } from './config/settings';

const USAGE = `Usage:
  gtd-organizer                        serve the API and the desktop app
  gtd-organizer backup FILE            copy the SQLite database, also while serving
  gtd-organizer restore FILE           put a backup in its place, with the server stopped
  gtd-organizer reset-password EMAIL   print a new password and sign the account out
  gtd-organizer --version

Settings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL,
TLS_CERT, TLS_KEY, TRUST_PROXY, SMTP_URL, MAIL_FROM, SIGNUP, REGION, ACCOUNT_MB.
See docs/self-hosting.md.`;

// The same from backend/main.ts and from its bundle, dist/server.js.
const BUILT_WEB_DIR = fileURLToPath(new URL('../mobile/dist', import.meta.url));

async function run(words: string[]): Promise<void> {
  const [command = 'serve', argument] = words;
  if (words.includes('--help') || words.includes('-h')) return console.log(USAGE);
  if (command === '--version') return console.log(manifest.version);
  if (words.length > 2) throw new OperatorError(USAGE);

  const settings = readSettings(process.env);
  if (command === 'serve' && !argument) return serve(settings, BUILT_WEB_DIR);
  if (command === 'backup' && argument) return backup(settings, argument);
  if (command === 'restore' && argument) return restore(settings, argument);
  if (command === 'reset-password' && argument) return resetPassword(settings, argument);
  throw new OperatorError(USAGE);
}

// Node's own report of a crash prints the error's message, which may quote a user's text.
process.on('uncaughtException', (err) => {
  if (err instanceof OperatorError) console.error(err.message);
  else createLog('fatal', process.stderr).fatal({ err }, 'The server crashed');
  process.exit(1);
});

await run(process.argv.slice(2));

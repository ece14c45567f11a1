import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { prepareDataDir } from '../config/dataDir';
import { isLoopback, type Settings } from '../config/settings';

export interface Mail {
  userId: string;
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Stores the mail, or starts sending it. A relay's speed or failure never shows in a reply. */
  send(mail: Mail): Promise<void>;
  /** Removes the stored mail of the users for whom `isDone` holds. */
  discardStored(isDone: (userId: string) => Promise<boolean>): Promise<void>;
  /** Waits for mail that is on its way. */
  settle(): Promise<void>;
}

/** A link must not cross a network in the clear. A relay on this machine has no name to prove. */
function secureRelayUrl(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const [option, value] = isLoopback(url.hostname)
    ? ['tls.rejectUnauthorized', 'false']
    : ['requireTLS', 'true'];
  if (!url.searchParams.has(option)) url.searchParams.set(option, value);
  return url.href;
}

/** Sends mail through SMTP_URL, or without one writes it to the data folder. */
export function createMailer(settings: Settings, log: Logger): Mailer {
  const folder = join(settings.DATA_DIR, 'mail');
  const from =
    settings.MAIL_FROM ?? `GTD Organizer <no-reply@${new URL(settings.PUBLIC_URL).hostname}>`;
  const relay = settings.SMTP_URL && createTransport(secureRelayUrl(settings.SMTP_URL));
  const onTheirWay = new Set<Promise<unknown>>();

  async function store({ userId, to, subject, text }: Mail) {
    const date = new Date();
    const name = `${date.toISOString().replaceAll(':', '')}_${userId}_${randomUUID().slice(0, 8)}.eml`;
    // Not encoded as for sending, which folds long lines, so that a link can be copied from the file.
    const headers = [
      `From: ${from}`,
      `To: ${to}`,
      `Subject: ${subject}`,
      `Date: ${date.toUTCString()}`,
      'Content-Type: text/plain; charset=utf-8',
    ];
    await prepareDataDir(folder);
    await writeFile(join(folder, name), `${headers.join('\n')}\n\n${text}`, { mode: 0o600 });
    log.info({ file: join(folder, name) }, 'SMTP_URL is not set, so a mail was written to a file');
  }

  return {
    async send(mail) {
      if (!relay) return store(mail);
      const { to, subject, text } = mail;
      const sending = relay
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch((err: unknown) => log.error({ err }, 'A mail could not be sent; check SMTP_URL'))
        .finally(() => onTheirWay.delete(sending));
      onTheirWay.add(sending);
    },
    async discardStored(isDone) {
      for (const name of existsSync(folder) ? await readdir(folder) : []) {
        const userId = /_([\da-f-]{36})_\w+\.eml$/.exec(name)?.[1];
        if (userId && (await isDone(userId))) await rm(join(folder, name), { force: true });
      }
    },
    async settle() {
      await Promise.all(onTheirWay);
    },
  };
}

import { readMagicLink } from '@gtd/core/wire/magicLinks';
import { vi } from 'vitest';
import { sendMagicLink } from '../accounts/magicLinks';
import type { Services } from '../services';

/** Has a magic link mailed, and returns its token. */
export async function mailedToken({ services }: { services: Services }, email: string) {
  const send = vi.spyOn(services.mailer, 'send');
  await sendMagicLink(services, { email });
  return readMagicLink(send.mock.lastCall?.[0].text ?? '').token;
}

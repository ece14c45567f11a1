import { createPublicClient } from '../api/backendClient';
import { CLIENT_CODES, type BackendError } from '../api/backendError';
import { secrets } from '../storage/secrets';
import type { TokenPair } from './savedSession';

const KEY = 'signOuts';
/** Each wait is half a second longer than the last, up to this. */
const LONGEST_WAIT_MS = 60_000;

/**
 * A session that has ended here, and that its backend has yet to hear of. The refresh token is never
 * stored with it: an expired access token can still sign out, but opens nothing for whoever finds it.
 */
interface SignOut extends Partial<TokenPair> {
  backendUrl: string;
  accessToken: string;
}

const underWay = new Set<string>();

const readStored = async (): Promise<SignOut[]> => JSON.parse((await secrets.get(KEY)) ?? '[]');

let lastChange = Promise.resolve();

/** If storage fails, the backend is still told for as long as the app runs. */
function changeStored(change: (stored: SignOut[]) => SignOut[]): Promise<void> {
  return (lastChange = lastChange
    .then(async () => {
      const left = change(await readStored());
      await (left.length > 0 ? secrets.set(KEY, JSON.stringify(left)) : secrets.remove(KEY));
    })
    .catch(() => undefined));
}

const isFinal = ({ status, code }: BackendError) =>
  (status === 400 || status === 410) && code !== CLIENT_CODES.foreignReply;

async function deliver({ backendUrl, ...tokens }: SignOut): Promise<void> {
  if (underWay.has(tokens.accessToken)) return;
  underWay.add(tokens.accessToken);
  const client = createPublicClient(backendUrl);
  for (let tries = 1; !(await client.signOut(tokens).then(() => true, isFinal)); tries++) {
    await new Promise((resume) => setTimeout(resume, Math.min(tries * 500, LONGEST_WAIT_MS)));
  }
  await changeStored((stored) => stored.filter((each) => each.accessToken !== tokens.accessToken));
  underWay.delete(tokens.accessToken);
}

/** Ends a session on its backend as soon as that can be reached. It does not wait for that. */
export async function endOnBackend(backendUrl: string, tokens: TokenPair): Promise<void> {
  await changeStored((stored) => [...stored, { backendUrl, accessToken: tokens.accessToken }]);
  void deliver({ backendUrl, ...tokens });
}

/** Goes on with the sign-outs that an earlier run could not deliver. */
export async function resumeSignOuts(): Promise<void> {
  for (const signOut of await readStored().catch(() => [])) void deliver(signOut);
}

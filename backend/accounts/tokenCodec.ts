import { compactVerify, SignJWT } from 'jose';
import * as z from 'zod';

const session = { sub: z.string(), sid: z.string() };
const claimsSchema = z.discriminatedUnion('use', [
  z.object({ use: z.literal('access'), ...session, exp: z.number() }),
  z.object({ use: z.literal('refresh'), ...session, key: z.string(), generation: z.int() }),
]);

/** What a token says: `sub` is the user, `sid` the session, and `exp` the expiry in seconds. */
export type Claims = z.output<typeof claimsSchema>;

export interface TokenCodec {
  sign(claims: Claims): Promise<string>;
  /** The claims of a token that this server signed, expired or not. */
  read(token: string): Promise<Claims | undefined>;
}

const REMEMBERED_TOKENS = 20_000;

/** Signs and reads JSON Web Tokens. */
export async function createTokenCodec(secret: string): Promise<TokenCodec> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
    'sign',
    'verify',
  ]);
  // Every sync call brings a token, and checking a signature waits on the thread pool.
  const remembered = new Map<string, Claims>();

  return {
    sign: (claims) => new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(key),
    async read(token) {
      const known = remembered.get(token);
      if (known) return known;
      const verified = await compactVerify(token, key, { algorithms: ['HS256'] }).catch(
        () => undefined,
      );
      if (!verified) return undefined;
      const claims = claimsSchema.parse(JSON.parse(Buffer.from(verified.payload).toString()));
      if (remembered.size >= REMEMBERED_TOKENS) remembered.clear();
      if (claims.use === 'access') remembered.set(token, claims);
      return claims;
    },
  };
}

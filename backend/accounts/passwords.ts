import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they spell an accented letter.
const normalize = (password: string) => password.normalize('NFKC');

/** An Argon2id hash, at the library's default cost of 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(normalize(password));

/** Whether a password fits a hash. With no hash it takes as long, and says no. */
export async function passwordMatches(stored: string | null | undefined, password: string) {
  if (stored) return verify(stored, normalize(password));
  await hashPassword(password);
  return false;
}

import { createHash, randomInt } from 'node:crypto';

/** Returns `length` characters of `alphabet` from a cryptographically secure generator. */
export function generateRandomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Hashes a random secret (controller password, refresh token, mailed code) for storage. Not for user passwords. */
export function hashSecret(secret: string | Buffer): string {
  return createHash('sha256').update(secret).digest('hex');
}

import { createHash } from 'node:crypto';

/** Hashes a random secret (controller password, refresh token, mailed code) for storage. Not for user passwords. */
export function hashSecret(secret: string | Buffer): string {
  return createHash('sha256').update(secret).digest('hex');
}

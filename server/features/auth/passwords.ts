import { hash, verify } from '@node-rs/argon2';

// Keyboards encode a letter such as "ü" either composed or decomposed.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Hashes with argon2id, the library's default algorithm. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

/** Takes the same time without a `passwordHash`, so the response time does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}

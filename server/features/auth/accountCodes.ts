import { randomInt } from 'node:crypto';
import { ACCOUNT_CODE_ALPHABET, ACCOUNT_CODE_LENGTH } from '@fanstead/domain/accounts/accountCodes';
import { DomainError } from '@fanstead/domain/errors';

export function generateAccountCode(): string {
  const indexes = Array.from({ length: ACCOUNT_CODE_LENGTH }, () => randomInt(ACCOUNT_CODE_ALPHABET.length));
  return indexes.map((index) => ACCOUNT_CODE_ALPHABET[index]).join('');
}

/** Returns the record that a code belongs to. An unknown, a used and an expired code throw the same error. */
export function requireValidCode<T extends { expiresAt: string }>(record: T | undefined, nowMs: number): T {
  if (record === undefined || Date.parse(record.expiresAt) <= nowMs) {
    throw new DomainError('invalidCode', 'code is unknown, used or expired');
  }
  return record;
}

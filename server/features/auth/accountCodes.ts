import { ACCOUNT_CODE_ALPHABET, ACCOUNT_CODE_LENGTH } from '@fanstead/domain/accounts/accountCodes';
import { DomainError } from '@fanstead/domain/errors';
import { generateRandomText } from '../../secrets';

export function generateAccountCode(): string {
  return generateRandomText(ACCOUNT_CODE_ALPHABET, ACCOUNT_CODE_LENGTH);
}

/** Returns the record that a code belongs to. An unknown, a used and an expired code throw the same error. */
export function requireValidCode<T extends { expiresAt: string }>(record: T | undefined, nowMs: number): T {
  if (record === undefined || Date.parse(record.expiresAt) <= nowMs) {
    throw new DomainError('invalidCode', 'code is unknown, used or expired');
  }
  return record;
}

import { generateRandomText } from '../../secrets';

// An installer types both values into a module's setup page, so there is one case and no look-alike (0/o, 1/i/l).
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const USERNAME_LENGTH = 10;
/** 99 bits. */
const PASSWORD_LENGTH = 20;

export function generateUsername(): string {
  return generateRandomText(ALPHABET, USERNAME_LENGTH);
}

export function generatePassword(): string {
  return generateRandomText(ALPHABET, PASSWORD_LENGTH);
}

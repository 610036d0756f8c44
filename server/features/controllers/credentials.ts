import { randomInt } from 'node:crypto';

// An installer types both values into a module's setup page, so there is one case and no look-alike (0/o, 1/i/l).
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const USERNAME_LENGTH = 10;
/** 99 bits. */
const PASSWORD_LENGTH = 20;

function generateRandomText(length: number): string {
  return Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

export function generateUsername(): string {
  return generateRandomText(USERNAME_LENGTH);
}

export function generatePassword(): string {
  return generateRandomText(PASSWORD_LENGTH);
}

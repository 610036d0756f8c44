// A waiting mail can contain an invitation or reset code, which a database dump must not reveal.
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface MailMessage {
  subject: string;
  text: string;
  html: string;
}

function deriveKey(secret: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', 'mail outbox', KEY_BYTES));
}

/** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
export function encryptMessage(message: MailMessage, secret: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secret), nonce);
  return Buffer.concat([nonce, cipher.update(JSON.stringify(message)), cipher.final(), cipher.getAuthTag()]);
}

/** Returns null if `encryptedMessage` was encrypted with another secret. */
export function decryptMessage(encryptedMessage: Buffer, secret: string): MailMessage | null {
  const decipher = createDecipheriv(ALGORITHM, deriveKey(secret), encryptedMessage.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(encryptedMessage.subarray(-TAG_BYTES));
  const ciphertext = encryptedMessage.subarray(NONCE_BYTES, -TAG_BYTES);
  try {
    return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString());
  } catch {
    return null;
  }
}

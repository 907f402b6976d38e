import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

const sha256 = (text: string): Buffer => createHash('sha256').update(text).digest();

/** The UUID under which to file a secret that only its holder should know. */
export const idOfSecret = (secret: string): string => sha256(secret).toString('hex', 0, 16);

const cipherKeyOf = (secret: string): Buffer => sha256(`cipher\n${secret}`);

export function encrypt(text: string, secret: string): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, cipherKeyOf(secret), iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

export function decrypt(bytes: Buffer, secret: string): string {
  const decipher = createDecipheriv(CIPHER, cipherKeyOf(secret), bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const text = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
  return Buffer.concat([text, decipher.final()]).toString();
}

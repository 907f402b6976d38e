import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { decrypt, encrypt } from '../secrets';

const WORTH_ZIPPING = 2048;
/** How gzip's signature reads in base64. No JSON starts so. */
const ZIPPED = 'H4sI';

/** An answer may hold a secret, so it is encrypted under its key, of which only a hash is kept. */
export async function packAnswer(json: string, key: string): Promise<Buffer> {
  if (json.length < WORTH_ZIPPING) return encrypt(json, key);
  return encrypt((await promisify(gzip)(json)).toString('base64'), key);
}

export async function unpackAnswer(packed: Buffer, key: string): Promise<string> {
  const text = decrypt(packed, key);
  if (!text.startsWith(ZIPPED)) return text;
  return (await promisify(gunzip)(Buffer.from(text, 'base64'))).toString();
}

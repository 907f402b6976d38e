import { createHash, randomInt } from 'node:crypto';

// No 0, 1, I or O, which people mistake for each other.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const group = (): string =>
  Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** 80 random bits, too many to guess, so tries need no limit and the hash needs no key. */
export const newInviteCode = (): string => Array.from({ length: 4 }, group).join('-');

/** Takes the code as a person would type it, or the whole link. */
export function hashInviteCode(typed: string): string {
  const code = URL.parse(typed)?.searchParams.get('code') ?? typed;
  return createHash('sha256').update(code.toUpperCase().replace(/[\s-]/g, '')).digest('base64');
}

import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import { IsText } from '../models';

export const MAX_REQUEST_KEY_LENGTH = 255;

/** Names the fields of a record that a person saw, each with its mark: `state=sent, total=71500`. */
export const SHOWN_HEADER = 'If-Shown';

export type ShownMark = [field: string, mark: string];

const PLAIN = /^[\w.-]{1,40}$/;
const PAIR = /^(\w{1,40})=(~?[\w.-]{1,40})$/;

const withSortedKeys = (_name: string, value: unknown): unknown =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** A figure, day, id or state stands for itself. Anything longer is hashed, to fit in a header. */
export function markOf(value: unknown): string {
  const isSingle = value === null || typeof value !== 'object';
  if (isSingle && PLAIN.test(String(value))) return String(value);
  return `~${bytesToHex(sha256(utf8ToBytes(JSON.stringify(value, withSortedKeys)))).slice(0, 32)}`;
}

/** The header for what was on screen. Given several moments, the record must match them all. */
export function shownHeaderOf(...moments: object[]): string {
  const pairs = moments
    .flatMap((shown) => Object.entries(shown))
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => `${field}=${markOf(value)}`);
  return [...new Set(pairs)].join(', ');
}

/** Undefined for a header that cannot be read. */
export function parseShownHeader(header: string): ShownMark[] | undefined {
  const pairs = header.split(',').map((pair) => PAIR.exec(pair.trim())?.slice(1));
  return pairs.every(Boolean) ? (pairs as ShownMark[]) : undefined;
}

export class OutcomeRequest {
  /** The `Idempotency-Key` of a request whose reply was lost. */
  @IsText({ max: MAX_REQUEST_KEY_LENGTH })
  key!: string;
}

export interface RequestOutcome {
  /** False is final: if the request is still on its way, it will be refused. */
  saved: boolean;
  /** What it answered, or null for 204. Left out once the answer is no longer kept. */
  answer?: Record<string, unknown> | null;
}

import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { sealOfValues, sealVersionOf, shortSeal } from '../billing/seal';
import type { HandoverEntry, HandoverKey, HandoverRecord, PhotoEntry } from './handovers';

// Changing what is sealed breaks every stored seal. To seal more, add a version.
const VERSION = 1;

export const sealOfHandoverEntry = (
  { rentalId, direction }: HandoverKey,
  previous: HandoverEntry | undefined,
  { facts, ...entry }: Omit<HandoverEntry, 'seal'>,
): string =>
  sealOfValues(VERSION, [
    [rentalId, direction, entry.position, previous?.seal ?? null],
    facts && [
      facts.on,
      facts.hourMeter,
      facts.fuelPct,
      facts.signedBy,
      facts.signature,
      facts.terms,
    ],
    [entry.note, entry.photoId, entry.photoSha256, entry.actorName, entry.createdAt],
  ]);

/** Names the terms that a signer was shown. */
export const sealOfTerms = (terms: string): string => sealOfValues(1, [terms]);

export type HandoverCheck = 'intact' | 'broken' | 'needs_update';

export function checkHandover(record: HandoverRecord): HandoverCheck {
  for (const [index, entry] of record.entries.entries()) {
    if (sealVersionOf(entry.seal) > VERSION) return 'needs_update';
    if (entry.seal !== sealOfHandoverEntry(record, record.entries[index - 1], entry))
      return 'broken';
  }
  return 'intact';
}

const VERDICTS: Record<HandoverCheck, string> = {
  intact: 'It can be added to, but not changed.',
  broken: 'This record does not match its seal.',
  needs_update: 'Update Rigyard to check it.',
};

export const describeHandoverSeal = (record: HandoverRecord): string =>
  `Seal ${shortSeal(record.entries.at(-1)?.seal ?? '')} · ${VERDICTS[checkHandover(record)]}`;

export const isSealedPhoto = ({ photoSha256 }: PhotoEntry, bytes: Uint8Array): boolean =>
  bytesToHex(sha256(bytes)) === photoSha256;

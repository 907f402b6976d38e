import {
  checkHeld,
  HELD_KINDS,
  totalHeld,
  type HeldMoney,
  type HeldRecord,
  type HistoryCheck,
} from '@rigyard/core';
import { readSeen, writeSeen, type Seen, type SeenSeal } from '@/lib/money/seen-seals';
import { getHeld, heldPath } from './held';
import { getWholeList } from './pages';

export interface CheckedHeld {
  held: HeldMoney;
  records: HeldRecord[];
  check: HistoryCheck;
  /** What this device remembered when it made the check. */
  seen: Seen;
  /** What it would remember of this history. */
  standing?: SeenSeal;
}

/** Checks the history on this device, against the last seals that this account verified here. */
export async function getCheckedHeld(userId: string, customerId: string): Promise<CheckedHeld> {
  const seen = await readSeen(userId, customerId);
  // In this order no record can seem missing.
  const held = await getHeld(customerId);
  const records = await getWholeList<HeldRecord>(heldPath(customerId));
  const check = checkHeld(held, records, seen.last?.seal.split(' '));
  // The end of every chain is remembered, the newest first, since that one is shown.
  const ends = records.filter(({ seal }) => held.chains.some((chain) => chain.seal === seal));
  const seal = ends
    .map((end) => end.seal)
    .reverse()
    .join(' ');
  const standing = seal
    ? { seal, number: 'the money held', balance: totalHeld(held), currency: held.currency }
    : undefined;
  if (check.status === 'verified' && seal !== seen.last?.seal) {
    await writeSeen(userId, customerId, { ...seen, last: standing });
  }
  return {
    held,
    records: records.filter(({ kind }) => HELD_KINDS.includes(kind)),
    check,
    seen,
    standing,
  };
}

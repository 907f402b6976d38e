import {
  checkHeld,
  HELD_KINDS,
  totalHeld,
  type ApplyHeldRequest,
  type HeldMoney,
  type HeldRecord,
  type HeldTotals,
  type HistoryCheck,
  type Page,
  type PageQuery,
  type Payment,
  type SettleHeldRequest,
} from '@rigyard/core';
import { readSeen, writeSeen, type Seen, type SeenSeal } from '@/lib/money/seen-seals';
import { api, write, type WriteRequest } from './client';
import { customerPath } from './customers';
import { getWholeList } from './invoices';

const heldPath = (customerId: string): string => `${customerPath(customerId)}/held`;

export const getHeld = (customerId: string): Promise<HeldMoney> =>
  api.get(`${heldPath(customerId)}/balance`);

/** A null business gives what is held for the person themselves. */
export const listHeld = (businessId: string | null, query: PageQuery): Promise<Page<HeldMoney>> =>
  api.get(businessId ? `/businesses/${businessId}/held` : '/me/held', query);

export const getHeldTotals = (businessId: string): Promise<HeldTotals> =>
  api.get(`/businesses/${businessId}/held/totals`);

export const applyHeld = (customerId: string, request: ApplyHeldRequest): WriteRequest<Payment> =>
  write.post(`${heldPath(customerId)}/apply`, request);

export const settleHeld = (
  customerId: string,
  request: SettleHeldRequest,
): WriteRequest<HeldMoney> => write.post(`${heldPath(customerId)}/settle`, request);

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

import { sumOf } from '../numbers/totals';
import type { EntryStamp } from './extend-history';
import {
  heldIn,
  totalHeld,
  type HeldChain,
  type HeldContent,
  type HeldMoney,
  type SealedHeld,
} from './held';
import type { HistoryCheck } from './history-check';
import { HELD_KINDS, HELD_MOVEMENTS } from './movements';
import { sealOfValues, sealVersionOf } from './seal';

/** `amount` is given without its sign, which comes from the kind. */
export type NewHeld = Pick<HeldContent, 'kind' | 'amount'> &
  Partial<Omit<HeldContent, 'chainId' | 'position' | keyof EntryStamp>>;

type Holder = Pick<HeldMoney, 'businessId' | 'currency'>;

// Changing the form breaks every seal made with it. To seal more, add a version.
const VERSION = 1;

const sealOfHeld = (holder: Holder, previousSeal: string, record: HeldContent): string =>
  sealOfValues(VERSION, [
    previousSeal,
    [holder.businessId, holder.currency, record.chainId, record.position],
    [record.kind, record.date, record.amount],
    [record.contractId, record.receiptId, record.invoiceId, record.paymentId],
    [record.method, record.reference, record.mistake],
    [record.reason, record.actorName, record.createdAt],
  ]);

const emptyChain = (id: string): HeldChain => ({ id, length: 0, seal: '' });

/** Seals records onto the end of the customer's own chain. Those that a merge brought stay as they are. */
export function extendHeld(
  held: Holder & Pick<HeldMoney, 'customerId' | 'chains'>,
  stamp: EntryStamp,
  added: readonly NewHeld[],
): SealedHeld[] {
  const chain = held.chains.find(({ id }) => id === held.customerId) ?? emptyChain(held.customerId);
  let { seal } = chain;
  return added.map((record, index) => {
    const content: HeldContent = {
      chainId: chain.id,
      position: chain.length + index + 1,
      kind: record.kind,
      date: stamp.date,
      amount: HELD_MOVEMENTS[record.kind].sign * record.amount,
      contractId: record.contractId ?? null,
      receiptId: record.receiptId ?? null,
      invoiceId: record.invoiceId ?? null,
      paymentId: record.paymentId ?? null,
      method: record.method ?? null,
      reference: record.reference ?? '',
      mistake: record.mistake ?? false,
      reason: record.reason ?? '',
      actorName: stamp.actorName,
      createdAt: stamp.createdAt,
    };
    seal = sealOfHeld(held, seal, content);
    return { ...content, seal };
  });
}

export const isNewerHeld = ({ seal, kind }: Pick<SealedHeld, 'seal' | 'kind'>): boolean =>
  sealVersionOf(seal) > VERSION || !HELD_KINDS.includes(kind);

function sealProblems(held: Holder, records: readonly SealedHeld[]): string[] {
  const ends = new Map<string, string>();
  return records.flatMap((record, index) => {
    const previous = ends.get(record.chainId) ?? '';
    ends.set(record.chainId, record.seal);
    return isNewerHeld(record) || sealOfHeld(held, previous, record) === record.seal
      ? []
      : `Record ${index + 1} of the money held does not match its seal.`;
  });
}

function addsUp(held: HeldMoney, records: readonly SealedHeld[]): boolean {
  const sums = new Map<string | null, number>();
  for (const { contractId, amount } of records) {
    sums.set(contractId, (sums.get(contractId) ?? 0) + amount);
  }
  return (
    sumOf([...sums.values()]) === totalHeld(held) &&
    [...sums].every(([contractId, sum]) => heldIn(held, contractId) === sum)
  );
}

/**
 * As `checkHistory`, for the money held. `records` are all the customer's, oldest first, loaded
 * after `held`. `rememberedSeals` are the ends of the chains that this reader last verified.
 */
export function checkHeld(
  held: HeldMoney,
  records: readonly SealedHeld[],
  rememberedSeals: readonly string[] = [],
): HistoryCheck {
  const lengths = new Map(held.chains.map(({ id, length }) => [id, length]));
  const known = records.filter(({ chainId, position }) => position <= (lengths.get(chainId) ?? 0));
  const ends = new Map(known.map(({ chainId, seal }) => [chainId, seal]));
  const problems = sealProblems(held, records);
  if (held.chains.some(({ id, seal }) => ends.get(id) !== seal)) {
    problems.push('The history of the money held does not end where it should.');
  }
  if (!addsUp(held, known)) problems.push('The money held does not follow from its history.');
  if (problems.length > 0) return { status: 'broken', problems };
  const seals = new Set(records.map(({ seal }) => seal));
  if (rememberedSeals.some((seal) => !seals.has(seal))) return { status: 'replaced' };
  if (records.some(isNewerHeld)) return { status: 'needs_update' };
  if (records.length > known.length) return { status: 'invoice_behind' };
  const last = records.at(-1);
  return last ? { status: 'verified', seal: last.seal } : { status: 'unsent' };
}

import { randomUUID } from 'node:crypto';
import {
  CONTRACT_LIMITS,
  LIMITS,
  OVER_AMOUNT_LIMIT,
  totalsOf,
  type Charge,
  type ChargeRequest,
} from '@rigyard/core';
import { invalid, refusalAt } from '../../common/api-error';

const isSame = (a: ChargeRequest, b: Charge): boolean =>
  a.description === b.description && a.qty === b.qty && a.unitPrice === b.unitPrice;

/**
 * A contract's charges after a request. Billed ones stay whether or not they are sent back. One that
 * changes gets a new id, so that no void bill can claim it at its old price.
 */
export function chargesAfter(
  given: ChargeRequest[],
  billed: Charge[] = [],
  unbilled: Charge[] = [],
): Charge[] {
  const before = [...billed, ...unbilled];
  const unnamed = new Set(before.filter(({ id }) => !given.some((charge) => charge.id === id)));
  const known = given.map((charge) => {
    const old = charge.id
      ? before.find(({ id }) => id === charge.id)
      : [...unnamed].find((each) => isSame(charge, each));
    if (old) unnamed.delete(old);
    return old;
  });
  const open = given.flatMap((charge, index): Charge[] => {
    const old =
      known[index] ??
      billed.find((each) => unnamed.has(each) && each.description === charge.description);
    if (old && isSame(charge, old)) return billed.includes(old) ? [] : [old];
    if (old && billed.includes(old)) {
      const message = `${old.description} is already billed. Change or credit its invoice, or keep it and add another charge.`;
      throw refusalAt('wrong_state', `charges.${index}.description`, message);
    }
    return [
      {
        id: randomUUID(),
        description: charge.description,
        qty: charge.qty,
        unitPrice: charge.unitPrice,
      },
    ];
  });
  if (open.length > CONTRACT_LIMITS.unbilledCharges) {
    throw invalid({
      charges: `At most ${CONTRACT_LIMITS.unbilledCharges} charges can wait to be billed.`,
    });
  }
  if (totalsOf(open, 0).total > LIMITS.amount) throw invalid({ charges: OVER_AMOUNT_LIMIT });
  return [...billed, ...open];
}

import type { Rental, Role } from '@rigyard/core';
import { useContract } from '@/hooks/contracts';

/** What a rating waits for, or why there can be none. `role` is the viewer's in the rental's business. */
function whyNotRate(rental: Rental, role: Role | undefined): string | undefined {
  const { state, invoiceState, businessName } = rental;
  if (rental.ratingWithdrawn) return 'The rating was withdrawn. A rental can be rated only once.';
  if (role) return 'Members of a business cannot rate its machines.';
  if (state === 'completed') return undefined;
  if (state !== 'returned') return 'A rental can be rated once it has been returned and paid.';
  return invoiceState === null || invoiceState === 'draft'
    ? `You can rate once ${businessName} has sent the invoice and it is paid.`
    : 'You can rate once the invoice is paid.';
}

/** A counter hire is rated whole, so it waits for its other machines too. */
export function useWhyNotRate(
  rental: Rental | undefined,
  role: Role | undefined,
): string | undefined {
  const reason = rental && whyNotRate(rental, role);
  const mayWait = rental?.origin === 'counter' && !reason && !rental.ratingId;
  const rentals = useContract(rental?.contractId ?? '', mayWait).data?.rentals ?? [];
  return mayWait && rentals.some(({ state }) => state !== 'completed' && state !== 'cancelled')
    ? 'You can rate once every machine on this hire has been returned and paid for.'
    : reason;
}

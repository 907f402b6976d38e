import type { Rental, Role } from '@rigyard/core';

/** What a rating waits for, or why there can be none. `role` is the viewer's in the rental's business. */
export function whyNotRate(rental: Rental, role: Role | undefined): string | undefined {
  const { state, invoiceState, businessName } = rental;
  if (rental.ratingWithdrawn) return 'The rating was withdrawn. A rental can be rated only once.';
  if (role) return 'Members of a business cannot rate its machines.';
  if (state === 'completed') return undefined;
  if (state !== 'returned') return 'A rental can be rated once it has been returned and paid.';
  return invoiceState === null || invoiceState === 'draft'
    ? `You can rate once ${businessName} has sent the invoice and it is paid.`
    : 'You can rate once the invoice is paid.';
}

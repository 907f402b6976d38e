import {
  billThroughDay,
  dueBillingDay,
  hireOf,
  isRentalBooked,
  type Contract,
  type InvoiceSummary,
  type Money,
  type Rental,
} from '@rigyard/core';
import { rentalTitle } from '@/components/rentals/rental-words';
import type { Tone } from '@/constants/theme';

/** What billing it today would draft, with tax. */
export const dueToBill = (contract: Contract): Money =>
  billThroughDay(contract, dueBillingDay(contract, contract.today), contract.today)?.total ?? 0;

export const draftsOf = ({ invoices }: Contract): InvoiceSummary[] =>
  invoices.filter(({ state }) => state === 'draft');

/** Those that came back early while a draft still bills their later days. */
export const overDrafted = (contract: Contract): Rental[] =>
  contract.rentals.filter(({ id, overBilled }) => {
    const { first } = hireOf(contract, id);
    return (
      overBilled > 0 &&
      contract.bills.some(
        ({ state, hire }) =>
          state === 'draft' &&
          hire.some(({ rentalId, amount }) => rentalId === first.id && amount > 0),
      )
    );
  });

export function contractStatus(contract: Contract): { tone: Tone; label: string } {
  const { rentals, owed } = contract;
  const states = new Set(rentals.map(({ state }) => state));
  if (rentals.some(({ overdue }) => overdue)) return { tone: 'red', label: 'Overdue' };
  if (rentals.some(({ atRisk }) => atRisk)) return { tone: 'red', label: 'At risk' };
  if (states.has('active')) return { tone: 'blue', label: 'Out' };
  if (states.has('approved')) return { tone: 'green', label: 'Booked' };
  if (states.has('requested')) return { tone: 'amber', label: 'Requested' };
  if (draftsOf(contract).length > 0 || dueToBill(contract) > 0)
    return { tone: 'amber', label: 'To invoice' };
  if (owed > 0) return { tone: 'amber', label: 'Unpaid' };
  if (states.has('returned')) return { tone: 'amber', label: 'Returned' };
  if (states.has('completed')) return { tone: 'green', label: 'Completed' };
  return { tone: 'grey', label: states.has('declined') ? 'Declined' : 'Cancelled' };
}

/** "Mini digger and 2 more": those that are still booked or out, if any are. */
export function describeMachines({ rentals }: Contract): string {
  const booked = rentals.filter(({ state }) => isRentalBooked(state));
  const [first = '', ...others] = (booked.length > 0 ? booked : rentals).map(rentalTitle);
  return others.length > 0 ? `${first} and ${others.length} more` : first;
}

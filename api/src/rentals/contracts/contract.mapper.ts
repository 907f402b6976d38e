import {
  billedChargeIds,
  countsAsInvoiced,
  earlierOf,
  isRentalCalledOff,
  laterOf,
  sumOf,
  totalsOf,
  type Bill,
  type Contract,
  type Day,
  type RentalSide,
} from '@rigyard/core';
import { toInvoiceSummary } from '../../billing/invoices/invoice.mapper';
import { isOutsider, toRental } from '../rental.mapper';
import type { RentalRow } from '../rental.sql';
import type { BillRow, ContractRow } from './contract-list.repository';

const toBill = ({ invoiceId, state, through, hire, chargeIds, withDeposit }: BillRow): Bill => ({
  invoiceId,
  state,
  through,
  hire: hire.map(({ rentalId, days, amount }) => ({ rentalId, days, amount })),
  chargeIds,
  withDeposit,
});

export function toContract(
  { seq: _seq, running, ...row }: ContractRow,
  parts: { rentals: RentalRow[]; bills: BillRow[] },
  sides: RentalSide[],
  today: Day,
): Contract {
  const isCustomer = isOutsider(sides);
  const rentals = parts.rentals
    .filter(({ deletedByRenter }) => !(isCustomer && deletedByRenter))
    .map((rental) => toRental(rental, sides, today));
  const shown = parts.bills.filter(({ issuedOn }) => issuedOn || !isCustomer);
  const bills = shown.map(toBill);
  const invoices = shown.map((bill) => toInvoiceSummary(bill, today));
  const sent = invoices.filter(countsAsInvoiced);
  const billed = billedChargeIds({ bills });
  const agreed = rentals.filter(({ state }) => !isRentalCalledOff(state));
  const hire = agreed.map(({ subtotal }) => ({ qty: 1, unitPrice: subtotal }));
  return {
    ...row,
    today,
    startDate: parts.rentals.map(({ startDate }) => startDate).reduce(earlierOf),
    endDate: parts.rentals.map(({ endDate }) => endDate).reduce(laterOf),
    ...totalsOf([...hire, ...row.charges], row.taxRatePct),
    rentals,
    charges: row.charges.map((charge) => ({ ...charge, billed: billed.has(charge.id) })),
    bills,
    invoices,
    finished: !running,
    deposit: sumOf(agreed.map(({ deposit }) => deposit)),
    invoiced: sumOf(sent.map(({ total, credited }) => total - credited)),
    owed: sumOf(sent.map(({ balance }) => balance)),
    sides,
  };
}

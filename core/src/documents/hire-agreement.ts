import { dayIn, formatDay, formatDayRange } from '../common/days';
import { countOf } from '../common/text';
import { printedDetailsOf, type CustomerDetails } from '../customers';
import { machineTitle } from '../machines';
import { formatMoney, lineAmount } from '../numbers';
import type { Business } from '../people';
import {
  cheapestMix,
  describeMix,
  describeRates,
  hirePrice,
  type Contract,
  type Rental,
} from '../rentals';
import { isRentalCalledOff } from '../rentals/states';
import { html, type Markup } from './html';
import { describeLine, joined, totalRows } from './money-words';
import { block, moneyDocument, sums, termsBlock, type MoneyDocument } from './parts';

const HOW_IT_IS_CHARGED = {
  counter:
    'The price above is for the dates shown. Each machine is charged from the day it goes out to the day it comes back, both included, at the cheapest mix of its rates.',
  marketplace:
    'The agreed dates are charged, also if the machine comes back early. Days outside them may be charged at the same rates.',
};

const row = (title: string, details: string[], amount: string): Markup =>
  html`<tr>
    <td>
      <b class="written">${title}</b
      >${details.map((detail) => html`<div class="muted">${detail}</div>`)}
    </td>
    <td class="num">${amount}</td>
  </tr>`;

function rentalRow(rental: Rental): Markup {
  const { machineName: name, unitNumber, currency, checkedOutOn, startDate } = rental;
  const title = machineTitle({ name, unitNumber });
  if (rental.pricedWithId)
    return row(title, [`Swapped in on ${formatDay(checkedOutOn ?? startDate)}`], 'Included');
  const days = rental.days + (rental.extraDaysCharged ? rental.extraDays : 0);
  const period = joined(
    formatDayRange(rental),
    countOf(days, 'day'),
    describeMix(cheapestMix(rental, days), currency),
  );
  return row(
    title,
    [period, `Rates: ${describeRates(rental, currency)}`],
    formatMoney(hirePrice(rental, days), currency),
  );
}

const signature = (party: string): Markup =>
  html`<div style="flex: 1">
    <div class="caption">For ${party}</div>
    ${['Signature', 'Name and date'].map((line) => html`<div class="muted" style="margin-top: 30pt; border-top: 1px solid #000">${line}</div>`)}
  </div>`;

/** The contract as it stands, under the yard's present terms, for both sides to sign. */
export function hireAgreementDocument(
  contract: Contract,
  business: Business,
  customer?: CustomerDetails,
): MoneyDocument {
  const { currency, origin, deposit, customerName } = contract;
  const money = (amount: number): string => formatMoney(amount, currency);
  const rentals = contract.rentals.filter(({ state }) => !isRentalCalledOff(state));
  const details = customer
    ? [printedDetailsOf(customer), joined(customer.contactName, customer.phone)]
    : [];
  const held =
    origin === 'counter' && deposit > 0
      ? `${money(deposit)}. It is held apart from the price, and settled after the return.`
      : '';
  return moneyDocument({
    kind: 'Hire agreement',
    number: contract.number,
    mark: rentals.length === 0 ? 'Cancelled' : undefined,
    seller: { ...business, logo: business.logoUrl ? { url: business.logoUrl } : undefined },
    addressedAs: 'Hired to',
    customer: { customerName, customerDetails: details.filter(Boolean).join('\n') },
    facts: [
      ['Booked', formatDay(dayIn(contract.timeZone, contract.createdAt))],
      ['Order number', contract.reference],
      ['Site', contract.site],
    ],
    headline: `${money(contract.total)} for ${formatDayRange(contract)}`,
    body: html`<table>
        <thead>
          <tr>
            <th>Machines and charges</th>
            <th class="num">Amount</th>
          </tr>
        </thead>
        <tbody>
          ${rentals.map(rentalRow)}
          ${contract.charges.map((charge) => row(charge.description, [describeLine(charge, currency)], money(lineAmount(charge))))}
          ${origin === 'marketplace' && deposit > 0 && row('Deposit', ['Billed at the return, and then settled'], money(deposit))}
        </tbody>
      </table>
      ${[
        sums(totalRows(contract, contract.taxRatePct), currency),
        block('Deposit', held),
        block('How the hire is charged', HOW_IT_IS_CHARGED[origin]),
        block('Note', contract.note),
        termsBlock(business.terms),
      ]}
      <div class="row block keep">${[customerName, business.name].map(signature)}</div>`,
  });
}

import fc from 'fast-check';
import {
  addDays,
  daysOutside,
  rentalDateProblems,
  rentalLines,
  rentalTotals,
  sideThatMay,
  workOrderAllows,
} from '../src';

const terms = {
  startDate: '2027-03-10',
  endDate: '2027-03-12',
  dailyRate: 15000,
  deposit: 20000,
  taxRatePct: 10,
};

it('prices the days, any extra days and the deposit', () => {
  expect(rentalTotals(terms)).toEqual({ subtotal: 65000, tax: 6500, total: 71500 });
  expect(rentalTotals(terms, 2).total).toBe(104500);
  expect(rentalLines({ ...terms, deposit: 0 }, 'Digger')).toEqual([
    { kind: 'hire', description: 'Digger, 10 Mar – 12 Mar 2027', qty: 3, unitPrice: 15000 },
  ]);
});

it('counts as extra exactly the days out that were not agreed', () => {
  const span = fc.tuple(fc.nat(20), fc.nat(10));
  const day = (offset) => addDays('2027-03-01', offset);
  fc.assert(
    fc.property(span, span, ([start, agreed], [left, away]) => {
      const daysOut = Array.from({ length: away + 1 }, (_, index) => left + index);
      expect(
        daysOutside(
          { startDate: day(start), endDate: day(start + agreed) },
          day(left),
          day(left + away),
        ),
      ).toBe(daysOut.filter((out) => out < start || out > start + agreed).length);
    }),
    { seed: 7, numRuns: 300 },
  );
});

it.each([
  ['2027-03-10', '2027-03-10', []],
  ['2027-03-10', '2028-03-08', []],
  ['2027-03-10', '2028-03-09', ['endDate']],
  ['2027-03-09', '2027-03-10', ['startDate']],
  ['2027-03-12', '2027-03-11', ['endDate']],
])('on 10 March, %s to %s has problems with %j', (startDate, endDate, fields) => {
  expect(Object.keys(rentalDateProblems({ startDate, endDate }, '2027-03-10') ?? {})).toEqual(
    fields,
  );
});

it('lets only the renter cancel a request, and either side an approved rental', () => {
  expect(sideThatMay('cancel', { state: 'requested', sides: ['owner'] })).toBeUndefined();
  expect(sideThatMay('cancel', { state: 'requested', sides: ['owner', 'renter'] })).toBe('renter');
  expect(sideThatMay('cancel', { state: 'approved', sides: ['owner'] })).toBe('owner');
  expect(sideThatMay('cancel', { state: 'active', sides: ['owner', 'renter'] })).toBeUndefined();
});

it('lets a mechanic work on an order, and an operator only look', () => {
  expect(workOrderAllows('start', 'open', 'mechanic')).toBe(true);
  expect(workOrderAllows('start', 'open', 'operator')).toBe(false);
  expect(workOrderAllows('complete', 'open', 'owner')).toBe(false);
  expect(workOrderAllows('generateInvoice', 'completed', 'mechanic')).toBe(false);
});

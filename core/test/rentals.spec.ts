import fc from 'fast-check';
import {
  addDays,
  cheapestMix,
  daysOutside,
  describeMix,
  hirePrice,
  rentalDateProblems,
  rentalTotals,
  sideThatMay,
  workOrderAllows,
} from '../src';

const terms = {
  startDate: '2027-03-10',
  endDate: '2027-03-12',
  dailyRate: 15000,
  weeklyRate: null,
  monthlyRate: null,
  deposit: 20000,
  taxRatePct: 10,
};

it('prices the days, any extra days and the deposit', () => {
  expect(rentalTotals(terms)).toEqual({ subtotal: 65000, tax: 6500, total: 71500 });
  expect(rentalTotals(terms, 2).total).toBe(104500);
});

const CARD = { dailyRate: 10000, weeklyRate: 30000, monthlyRate: 80000 };

it('takes the cheapest mix, and of equals the closest fit', () => {
  expect([2, 4, 9, 21, 42].map((days) => hirePrice(CARD, days))).toEqual([
    20000, 30000, 50000, 80000, 140000,
  ]);
  expect([3, 9, 42].map((days) => describeMix(cheapestMix(CARD, days), 'USD'))).toEqual([
    '3 days at $100.00',
    '1 week at $300.00 + 2 days at $100.00',
    '1 four-week period at $800.00 + 2 weeks at $300.00',
  ]);
});

it('does not give a hire away for a rate that was left at 0', () => {
  expect(hirePrice({ ...CARD, weeklyRate: 0 }, 5)).toBe(50000);
  expect(hirePrice({ ...CARD, dailyRate: 0 }, 8)).toBe(60000);
  expect(hirePrice({ dailyRate: 0, weeklyRate: null, monthlyRate: null }, 8)).toBe(0);
});

it('prices as a search of every mix does', () => {
  const rate = (max) => fc.option(fc.integer({ min: 1, max }));
  const cards = fc.record({
    dailyRate: fc.integer({ min: 1, max: 100 }),
    weeklyRate: rate(700),
    monthlyRate: rate(2000),
  });
  fc.assert(
    fc.property(cards, fc.nat(400), (card, days) => {
      let least = Infinity;
      for (let months = 0; months <= (card.monthlyRate ? 15 : 0); months++) {
        for (let weeks = 0; weeks <= (card.weeklyRate ? 58 : 0); weeks++) {
          const rest = Math.max(0, days - 28 * months - 7 * weeks);
          least = Math.min(
            least,
            months * card.monthlyRate + weeks * card.weeklyRate + rest * card.dailyRate,
          );
        }
      }
      expect(hirePrice(card, days)).toBe(least);
    }),
    { seed: 7, numRuns: 2000 },
  );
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

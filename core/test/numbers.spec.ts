import fc from 'fast-check';
import {
  countOf,
  formatMoney,
  moneyToText,
  readDecimal,
  readMoney,
  readSignedMoney,
  totalsOf,
} from '../src';

describe('typed amounts', () => {
  it.each([
    ['1,250.00', 'USD', 125000],
    ['1250,50', 'USD', 125050],
    ['1.250,50', 'EUR', 125050],
    ['1 250,50 €', 'EUR', 125050],
    ["chf 1'250.50", 'CHF', 125050],
    ['$ 150', 'USD', 15000],
    ['US$150.', 'USD', 15000],
    ['.5', 'USD', 50],
    ['1,25,000.50', 'INR', 12500050],
    ['1.250.000', 'USD', 125000000],
    ['15,000', 'JPY', 15000],
    ['１５０００', 'JPY', 15000],
    ['0.125', 'KWD', 125],
  ])('reads %s %s', (text, currency, value) => {
    expect(readMoney(text, currency)).toEqual({ ok: true, value });
  });

  it.each([
    ['1.250', 'USD', /two things/],
    ['1,250', 'KWD', /two things/],
    ['1250.505', 'USD', /at most 2 decimals/],
    ['150.5', 'JPY', /whole number/],
    ['-5', 'USD', /zero or more/],
    ['1,2,3', 'USD', /Enter a number/],
    ['12 50', 'USD', /Enter a number/],
    ['1e3', 'USD', /Enter a number/],
    ['', 'USD', /Enter a number/],
    ['10000000000.01', 'USD', /at most \$10,000,000,000\.00/],
  ])('refuses "%s" %s', (text, currency, problem) => {
    expect(readMoney(text, currency)).toEqual({
      ok: false,
      problem: expect.stringMatching(problem),
    });
  });

  it("uses the writer's decimal mark only where one reading is left", () => {
    expect(readMoney('1,250', 'USD', '.')).toEqual({ ok: true, value: 125000 });
    expect(readMoney('1.250', 'USD', '.').ok).toBe(false);
    expect(readMoney('1,250', 'KWD', '.').ok).toBe(false);
    expect(readDecimal('8.875', 3, '.')).toEqual({ ok: true, value: 8.875 });
    expect(readDecimal('8.8750', 3, ',')).toEqual({ ok: true, value: 8.875 });
  });

  it('reads back whatever it shows', () => {
    const amounts = fc.integer({ min: 0, max: 10 ** 12 });
    fc.assert(
      fc.property(amounts, fc.constantFrom('USD', 'JPY', 'KWD', 'SEK'), (value, currency) => {
        for (const text of [formatMoney(value, currency), moneyToText(value, currency)]) {
          expect(readMoney(text, currency, '.')).toEqual({ ok: true, value });
        }
      }),
      { seed: 1 },
    );
  });
});

describe('totals', () => {
  it('rounds tax half up where a float would round down', () => {
    expect(totalsOf([{ qty: 1, unitPrice: 5000 }], 8.87)).toEqual({
      subtotal: 5000,
      tax: 444,
      total: 5444,
    });
  });

  it('rounds each line before adding', () => {
    const line = { qty: 0.33, unitPrice: 2550 };
    expect(totalsOf([line, line], 0).subtotal).toBe(1684);
  });
});

it('groups the thousands of a count, as of an amount', () => {
  expect([1, 999, 12000].map((count) => countOf(count, 'invoice'))).toEqual([
    '1 invoice',
    '999 invoices',
    '12,000 invoices',
  ]);
});

it.each([
  ['-50', -5000],
  ['−$1,250.50', -125050],
  ['$-0.05', -5],
  ['(50)', -5000],
  ['-0', 0],
  ['50', 5000],
  ['5-0', undefined],
  ['--5', undefined],
])('reads the signed amount %s', (text, value) =>
  expect(readSignedMoney(text, 'USD', '.').value).toBe(value),
);

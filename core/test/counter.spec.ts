import { chartRuns, describeRates, hireAgreementDocument } from '../src';

const march = (first, last) => ({ startDate: `2027-03-${first}`, endDate: `2027-03-${last}` });
const RATES = { dailyRate: 10000, weeklyRate: 30000, monthlyRate: null };

test('a chart row has each day once, and the more pressing of two that overlap', () => {
  const spans = [
    { kind: 'returned', ...march('01', 11) },
    { kind: 'booked', ...march(14, 25) },
    { kind: 'workshop', ...march(13, 14) },
  ];
  expect(chartRuns(spans, march(10, 16)).map(({ taken, ...days }) => [taken?.kind, days])).toEqual([
    ['returned', march(10, 10)],
    [undefined, march(11, 11)],
    [undefined, march(12, 12)],
    ['workshop', march(13, 14)],
    ['booked', march(15, 16)],
  ]);
});

test('only the rates that are offered are named', () => {
  expect(describeRates(RATES, 'USD')).toBe('$100.00 a day, $300.00 a week');
  expect(describeRates({ ...RATES, dailyRate: 0, weeklyRate: null }, 'USD')).toBe('No rate');
});

test('a hire agreement has the mix, the deposit and the terms, as text, and nothing private', () => {
  const rental = {
    ...RATES,
    ...march(10, 17),
    days: 8,
    currency: 'USD',
    machineName: 'Digger',
    unitNumber: '14',
    state: 'approved',
  };
  const contract = {
    ...march(10, 17),
    number: 'RC-00001',
    origin: 'counter',
    currency: 'USD',
    timeZone: 'UTC',
    createdAt: '2027-03-09T12:00:00Z',
    customerName: 'Acme',
    reference: 'PO-771',
    site: '',
    note: '',
    taxRatePct: 10,
    subtotal: 45000,
    tax: 4500,
    total: 49500,
    deposit: 20000,
    rentals: [rental, { ...rental, machineName: 'Roller', state: 'cancelled' }],
    charges: [{ description: 'Delivery', qty: 1, unitPrice: 5000 }],
  };
  const yard = { name: 'Test Yard', address: '', taxNumber: '', terms: 'Return it <clean>.' };
  const { source } = hireAgreementDocument(contract, yard, {
    address: '1 Mill Lane',
    notes: 'Slow payer',
  }).markup;
  for (const words of [
    'Unit 14 · Digger',
    '1 week at $300.00 + 1 day at $100.00',
    '$495.00',
    '$200.00. It is held',
    'PO-771',
    '1 Mill Lane',
    'Return it &lt;clean&gt;.',
  ]) {
    expect(source).toContain(words);
  }
  expect(source).not.toMatch(/Roller|Slow payer/);
});

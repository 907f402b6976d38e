import {
  cashMovement,
  creditNoteDocument,
  describePeriod,
  invoiceDocument,
  receiptDocument,
  shortSeal,
  statementDocument,
  type Statement,
} from '@rigyard/core';
import { periodIn, presetsOn } from '@/lib/periods';
import { after, line, paid, paymentOf, sent } from './records';

const wordsOf = ({ markup }) =>
  markup.source
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

const statementOf = ({ invoice, entries }): Statement => ({
  ...invoice,
  from: '2027-03-01',
  to: '2027-03-31',
  asOf: '2027-03-31',
  credit: 0,
  deposits: 0,
  heldRows: [],
  opening: 5000,
  closing: 46500,
  rows: [
    { ...entries[0], invoiceNumber: invoice.number, amount: 71500, balance: 76500 },
    { ...entries[1], invoiceNumber: invoice.number, amount: -30000, balance: 46500 },
  ],
});

const CREDIT = { kind: 'credit', amount: 22000, tax: 2000, deposit: 20000 } as const;

test('50.00 at 8.87% prints a tax of 4.44 and a total of 54.44, and paying it leaves 0', () => {
  const books = sent({ lines: [line(1, 5000)], taxRatePct: 8.87 });
  expect(wordsOf(invoiceDocument(books))).toContain(
    'Subtotal $50.00 Tax (8.87%) $4.44 Total $54.44 Paid $0.00 Balance $54.44',
  );
  expect(wordsOf(invoiceDocument(paid(books, paymentOf(5444))))).toContain(
    'Paid $54.44 Balance $0.00',
  );
});

test('an invoice settled by a test card says so in its headline, and explains a refund', () => {
  const card = paymentOf(71500, { method: 'card', testCard: true, refunded: 22000 });
  const credited = after(paid(sent(), card), CREDIT, { creditNumber: 'CN-00001' });
  const words = wordsOf(invoiceDocument(after(credited, cashMovement('refund', 22000))));
  expect(words).toContain('$715.00 settled, nothing to pay · Test card, no money moved');
  expect(words).toContain('Credited $220.00 Paid, less refunds $495.00 Balance $0.00');
  expect(words).toContain('Deposit: $200.00 back, $0.00 kept');
});

test('each line is rounded by itself', () => {
  const words = wordsOf(invoiceDocument(sent({ lines: [line(0.33, 2550), line(0.33, 2550)] })));
  expect(words).toContain('Hire 0.33 $25.50 $8.42 Hire 0.33 $25.50 $8.42 Subtotal $16.84');
});

test('yen have no decimals', () => {
  const words = wordsOf(invoiceDocument(sent({ currency: 'JPY' })));
  expect(words).toContain('Hire 3 ¥15,000 ¥45,000');
  expect(words).toContain('Total ¥71,500 Paid ¥0 Balance ¥71,500');
});

test('a receipt gives the balance of its moment, its own seal, and says when it was a test', () => {
  const first = paid(sent(), paymentOf(30000, { method: 'card', testCard: true }));
  const books = paid(first, paymentOf(41500));
  const words = wordsOf(receiptDocument(books, books.entries[1]));
  expect(words).toContain('Balance before $715.00 This payment $300.00 Balance after $415.00');
  expect(words).toContain('Test card, no money moved');
  expect(words).toContain(books.entries[1].seal);
});

test('the receipt of a reversed payment says so', () => {
  const payment = paymentOf(3000, { status: 'refunded', reversedAt: '2027-03-10T12:00:00.000Z' });
  const details = { paymentId: payment.id, method: 'cash', reason: 'Mistyped' };
  const books = after(paid(sent(), payment), cashMovement('reversal', 3000), details);
  const words = wordsOf(receiptDocument(books, books.entries[1]));
  expect(words).toContain('$30.00 received on 10 Mar 2027 · Since reversed');
  expect(words).toContain('Reversal · Cash · $30.00 · Mistyped');
});

test('a credit note splits its tax, and says what lowered the balance and what was refunded', () => {
  const creditNumber = 'CN-00001';
  const credited = after(paid(sent(), paymentOf(61500)), CREDIT, { creditNumber });
  const books = after(credited, cashMovement('refund', 12000), { creditNumber, method: 'cash' });
  const words = wordsOf(creditNoteDocument(books, books.entries[2]));
  expect(words).toContain('Subtotal $200.00 Tax (10%) $20.00 Total credit $220.00');
  expect(words).toContain(
    'Taken off the balance · $100.00 Refund · Cash · $120.00 Balance afterwards · $0.00',
  );
});

test('a statement adds up, and carries the seal of each row', () => {
  const books = paid(sent(), paymentOf(30000));
  const words = wordsOf(statementDocument(statementOf(books)));
  expect(words).toContain(
    'Opening balance $50.00 Invoiced $715.00 Credited $0.00 Paid −$300.00 Closing balance $465.00',
  );
  expect(statementDocument(statementOf(books)).title).toBe('Statement 31 Mar 2027, Acme');
  for (const { seal } of books.entries) expect(words).toContain(shortSeal(seal));
});

test('a document does not vouch for a history that failed its check', () => {
  const books = sent();
  expect(wordsOf(invoiceDocument(books))).toContain(`Seal ${shortSeal(books.invoice.seal)}`);
  for (const status of ['broken', 'replaced'] as const) {
    const doubted = { ...books, check: { status, problems: [] } };
    expect(wordsOf(invoiceDocument(doubted))).toContain('did not match its seals');
  }
});

test('whatever a person typed stays text in every document', () => {
  const typed = '"</style></div><script>alert("x")</script>';
  const invoice = sent({
    seller: { name: typed, address: typed, taxNumber: typed, howToPay: typed },
    customerName: typed,
    customerDetails: typed,
    note: typed,
    lines: [line(1, 65000, typed)],
  });
  const books = after(paid(invoice, paymentOf(30000, { reference: typed })), CREDIT, {
    creditNumber: 'CN-00001',
    reason: typed,
    actorName: typed,
  });
  for (const { markup } of [
    invoiceDocument(books),
    receiptDocument(books, books.entries[1]),
    creditNoteDocument(books, books.entries[2]),
    statementDocument(statementOf(books)),
  ]) {
    expect(markup.source).not.toContain('<script');
    expect(markup.source).toContain('&lt;script&gt;');
  }
});

test('date presets hold across the turn of a year', () => {
  expect(presetsOn('2028-01-03').map(describePeriod)).toEqual([
    '3 Jan 2028',
    '28 Dec 2027 – 3 Jan 2028',
    'January 2028',
    'December 2027',
    '1 Jan – 31 Mar 2028',
    '1 Jan – 31 Dec 2028',
    '1 Jan – 31 Dec 2027',
  ]);
});

test('dates in an address are ignored when unreal, and put in order', () => {
  expect(periodIn({ from: '2027-02-30', to: ['x'] })).toEqual({});
  expect(periodIn({ from: '2027-03-09', to: '2027-03-01' })).toEqual({
    from: '2027-03-01',
    to: '2027-03-09',
  });
});

import fc from 'fast-check';
import {
  balanceOf,
  cashMovement,
  checkHistory,
  creditEffect,
  depositEffect,
  draftFigures,
  extendHistory,
  reversalEffect,
  sealOfInvoice,
  shortSeal,
  totalsOf,
  voidEffect,
  whyNotVoid,
} from '../src';

const stamp = {
  actorName: 'Test Owner',
  createdAt: '2027-03-10T12:00:00.000Z',
  date: '2027-03-10',
};
const LINES = [
  { kind: 'hire', description: 'Hire', qty: 3, unitPrice: 15000 },
  { kind: 'deposit', description: 'Deposit', qty: 1, unitPrice: 20000 },
];

/** An invoice as the server would send it, with one cash payment if an amount is given. */
function sent({ paid = 0, lines = LINES, taxRatePct = 10, deposit = 20000 } = {}) {
  const totals = totalsOf(lines, taxRatePct);
  const frozen = {
    ...totals,
    id: 'invoice',
    businessId: 'yard',
    number: 'INV-00001',
    sourceType: 'manual',
    sourceId: null,
    seller: { name: 'Test Yard', address: '', taxNumber: '', howToPay: '' },
    customerUserId: null,
    customerName: 'Acme',
    customerDetails: '',
    currency: 'USD',
    lines,
    taxRatePct,
    note: '',
    dueDate: '2027-03-24',
    issuedAt: stamp.createdAt,
    issuedOn: stamp.date,
  };
  const payment = {
    id: 'payment',
    receiptId: null,
    amount: paid,
    method: 'cash',
    status: 'succeeded',
    receivedOn: stamp.date,
    reference: '',
    testCard: false,
    refunded: 0,
    reversedAt: null,
  };
  const payments = paid > 0 ? [payment] : [];
  const { invoice, entries } = extendHistory(
    {
      ...frozen,
      ...draftFigures(totals.total),
      payments,
      pending: 0,
      seal: sealOfInvoice(frozen),
      entryCount: 0,
    },
    stamp,
    [
      { kind: 'sent', amount: totals.total, tax: totals.tax, deposit },
      ...payments.map(() => ({ ...cashMovement('payment', paid), payment })),
    ],
  );
  return { invoice: { ...invoice, balance: balanceOf(invoice) }, entries };
}

describe('effects', () => {
  it('refunds only what the balance cannot absorb', () => {
    expect(depositEffect(sent({ paid: 60000 }).invoice, 20000)).toMatchObject({
      credit: { amount: 22000, tax: 2000 },
      refunded: 10500,
      balance: 0,
      state: 'paid',
      depositToSettle: 0,
    });
    expect(creditEffect(sent({ paid: 30000 }).invoice, 10000)).toMatchObject({
      refunds: [],
      balance: 30500,
    });
  });

  it('reopens an invoice on a reversal, and clears it on a void', () => {
    const { invoice } = sent({ paid: 71500 });
    expect(reversalEffect(invoice, invoice.payments[0])).toMatchObject({
      state: 'sent',
      balance: 71500,
    });
    expect(whyNotVoid(invoice).message).toContain('$715.00 has been paid');
    expect(voidEffect(sent().invoice)).toMatchObject({
      state: 'void',
      balance: 0,
      depositToSettle: 0,
    });
  });

  it('credits exactly the total, in whatever steps', () => {
    const steps = fc.array(fc.integer({ min: 1, max: 10 ** 9 }), { minLength: 1, maxLength: 8 });
    const property = fc.property(steps, fc.nat(30_000), (amounts, rate) => {
      const lines = amounts.map((unitPrice) => ({ ...LINES[0], qty: 1, unitPrice }));
      const end = amounts.reduce(
        (invoice, amount) => ({ ...invoice, ...creditEffect(invoice, amount) }),
        sent({ lines, taxRatePct: rate / 1000, deposit: 0 }).invoice,
      );
      expect(end).toMatchObject({ credited: end.total, balance: 0, paid: 0 });
    });
    fc.assert(property, { seed: 220 });
  });
});

describe('the history check', () => {
  it('keeps the form of the seal, which stored histories depend on', () => {
    const { invoice, entries } = sent({ paid: 30000 });
    expect(checkHistory(invoice, entries, entries[0].seal)).toEqual({
      status: 'verified',
      seal: invoice.seal,
    });
    expect(shortSeal(invoice.seal)).toBe('65D8 9985 9C55 A63C');
  });

  it('notices a history rewritten whole, by the seal that it remembers', () => {
    const { invoice, entries } = sent({ paid: 100 });
    expect(checkHistory(invoice, entries, sent({ paid: 30000 }).invoice.seal)).toEqual({
      status: 'replaced',
    });
  });

  it.each([{ seal: `v3.${'ab'.repeat(32)}` }, { kind: 'from_the_future' }])(
    'asks for an update at %j, yet still catches a changed entry that it knows',
    (newer) => {
      const { invoice, entries } = sent({ paid: 100 });
      const [first, last] = [entries[0], { ...entries[1], ...newer, amount: 7 }];
      const shown = { ...invoice, seal: last.seal };
      expect(checkHistory(shown, [first, last], first.seal)).toEqual({ status: 'needs_update' });
      expect(checkHistory(shown, [{ ...first, amount: 1 }, last]).status).toBe('broken');
      expect(shortSeal(last.seal)).toMatch(/^([0-9A-F]{4} ?){4}$/);
    },
  );

  it('does not take an older copy of the invoice for tampering', () => {
    expect(checkHistory(sent().invoice, sent({ paid: 100 }).entries).status).toBe('invoice_behind');
  });
});

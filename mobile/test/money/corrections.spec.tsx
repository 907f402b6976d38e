import { periodClosed } from '@rigyard/core';
import {
  BUSINESS,
  cannedApi,
  meAs,
  openApp,
  pageOf,
  press,
  refuse,
  screen,
  sentTo,
  type,
  YARD,
} from '../support';
import { INVOICE_ID, paid, paymentOf, sent } from './records';

const PATH = `/invoices/${INVOICE_ID}`;
const CUSTOMER_ID = '00000000-0000-4000-8000-0000000000c1';
const OLDER = 'an-older-invoice';
const bodiesOf = (route: string) => sentTo(route).map(({ body }) => body);

const openInvoice = ({ invoice, entries }, api = {}) =>
  openApp(PATH, {
    api: { [`GET ${PATH}`]: invoice, [`GET ${PATH}/history`]: pageOf(...entries), ...api },
  });

test('a mistake names the month that it changes, and is counted today once that is closed', async () => {
  const payment = paymentOf(30000, { receivedOn: '2027-02-20' });
  const route = `POST /payments/${payment.id}/reverse`;
  await openInvoice(paid(sent(), payment), {
    [route]: () => refuse('period_closed', periodClosed('2027-02-28').message),
  });
  await press('Reverse');
  await press('Entered by mistake');
  await type('Reason', 'Typo');
  expect(screen.getByText('This changes February 2027: collected falls by $300.00.')).toBeTruthy();

  const me = meAs('owner');
  me.memberships[0].business = { ...BUSINESS, closedThrough: '2027-02-28' };
  cannedApi.answers['GET /me'] = me;
  await press('Reverse payment');
  cannedApi.answers[route] = payment;
  await press('Count it today');
  expect(screen.queryByText(/books are closed/)).toBeNull();
  await press('Reverse payment');
  expect(bodiesOf(route)).toEqual([{ reason: 'Typo', mistake: true }, { reason: 'Typo' }]);
});

test('a sum too large for its invoice goes on account as typed, and pays that invoice first', async () => {
  const route = `POST /customers/${CUSTOMER_ID}/receipts`;
  const record = sent({ customerId: CUSTOMER_ID });
  await openInvoice(record, {
    [`GET /customers/${CUSTOMER_ID}`]: {
      id: CUSTOMER_ID,
      businessId: BUSINESS.id,
      name: 'Acme',
      address: '',
    },
    [`GET /customers/${CUSTOMER_ID}/open-invoices`]: {
      invoices: [
        { id: OLDER, number: 'INV-00000', payable: 80000 },
        { id: INVOICE_ID, number: 'INV-00001', payable: 71500 },
      ],
    },
  });
  await press('Record cash payment');
  await type('Amount', '900');
  await type('Reference', 'Till 2');
  await press('Receive it on account');
  expect(await screen.findByText('Kept as credit')).toBeTruthy();
  cannedApi.answers[route] = () => refuse('wrong_state', 'Not now.');
  await press('Record receipt');
  expect(bodiesOf(route)).toEqual([
    {
      amount: 90000,
      method: 'cash',
      reference: 'Till 2',
      allocations: [
        { invoiceId: INVOICE_ID, amount: 71500 },
        { invoiceId: OLDER, amount: 18500 },
      ],
    },
  ]);
});

test('a bill is paid from its own contract’s deposit', async () => {
  const deposits = [1, 2].map((n) => ({
    contractId: `k${n}`,
    contractNumber: `RC-0000${n}`,
    amount: n * 10000,
  }));
  await openInvoice(sent({ customerId: CUSTOMER_ID }), {
    [`GET /customers/${CUSTOMER_ID}/held/balance`]: {
      customerId: CUSTOMER_ID,
      currency: 'USD',
      credit: 0,
      deposits,
    },
    [`GET /customers/${CUSTOMER_ID}/open-invoices`]: {
      invoices: [{ id: INVOICE_ID, contractId: 'k2' }],
    },
  });
  await press('Apply deposit');
  expect(await screen.findByText('$200.00 is held.')).toBeTruthy();
});

test('Send questions a due date before the invoice date', async () => {
  const unsent = { state: 'draft', issuedAt: null, issuedOn: null, seal: null, entryCount: 0 };
  await openInvoice({
    invoice: { ...sent({ dueDate: '2027-03-01' }).invoice, ...unsent },
    entries: [],
  });
  await press('Send');
  expect(screen.getByText(/due on 1 Mar 2027, before its own date/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Send invoice anyway' })).toBeTruthy();
});

test('a discount is sent below zero, with no minus key', async () => {
  const route = `POST ${YARD}/invoices`;
  await openApp('/invoices/new', { api: { [route]: sent().invoice } });
  await press(/^Type/);
  await press(/^Discount/);
  await type('Description', 'Goodwill');
  await type('Unit price', '50');
  await press('Save draft');
  expect(bodiesOf(route)[0].lines).toEqual([
    { kind: 'charge', description: 'Goodwill', qty: 1, unitPrice: -5000 },
  ]);
});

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
const bodiesOf = (route: string) => sentTo(route).map(({ body }) => body);

const openInvoice = ({ invoice, entries }, api = {}) =>
  openApp(PATH, {
    api: { [`GET ${PATH}`]: invoice, [`GET ${PATH}/history`]: pageOf(...entries), ...api },
  });

test('a mistake names the month that it changes, and is counted today once that is closed', async () => {
  const payment = paymentOf(30000, { receivedOn: '2027-02-20' });
  const route = `POST /payments/${payment.id}/reverse`;
  await openInvoice(paid(sent(), payment), {
    [route]: () => refuse('period_closed', 'The books are closed.'),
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
  await press('Reverse payment');
  expect(bodiesOf(route)).toEqual([{ reason: 'Typo', mistake: true }, { reason: 'Typo' }]);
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

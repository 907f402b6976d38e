import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Print from 'expo-print';
import {
  cannedApi,
  openApp,
  pageOf,
  press,
  refuse,
  screen,
  sentTo,
  settle,
  type,
  USER,
} from '../support';
import { INVOICE_ID, paid, paymentOf, sent } from './records';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

const PATH = `/invoices/${INVOICE_ID}`;
const CHARGE = `POST ${PATH}/card-payments`;
const GOOD_CARD = '4242 4242 4242 4242';

let books: ReturnType<typeof sent>;

async function openInvoice(shown: typeof books, as: 'owner' | 'renter', api = {}) {
  books = shown;
  await openApp(PATH, {
    as,
    api: {
      [`GET ${PATH}`]: () => books.invoice,
      [`GET ${PATH}/history`]: () => pageOf(...books.entries),
      ...api,
    },
  });
}

const bill = (fields = {}) => sent({ customerUserId: USER.id, ...fields });

const cardPayment = (fields = {}) =>
  paymentOf(71500, { method: 'card', testCard: true, ...fields });

async function payWith(number: string) {
  await press('Pay by card');
  await type('Card number', number);
  await press(/^Pay \S*\d/);
}

beforeEach(() => AsyncStorage.clear());

test('a card is asked for 71500 yen, and its number is neither sent nor stored', async () => {
  const stored = jest.mocked(AsyncStorage.multiSet);
  await openInvoice(bill({ currency: 'JPY' }), 'renter', {
    [CHARGE]() {
      books = paid(books, cardPayment({ currency: 'JPY' }));
      return books.invoice.payments[0];
    },
  });
  await payWith(GOOD_CARD);

  expect(sentTo(CHARGE).map(({ body }) => body)).toEqual([{ amount: 71500, cardToken: 'test_ok' }]);
  expect(screen.getByText('¥71,500 paid. Test card, no money moved')).toBeTruthy();
  await settle(5000);
  expect(stored).toHaveBeenCalled();
  expect(JSON.stringify([cannedApi.sent, stored.mock.calls])).not.toMatch(/4242 ?4242 ?4242/);
});

test('a mistyped number, a real card in a trial and an expired card never leave the device', async () => {
  await openInvoice(bill(), 'renter');
  await payWith('4242 4242 4242 4241');
  expect(screen.getByText('Check the long number on the card.')).toBeTruthy();

  await type('Card number', '5555 5555 5555 4444');
  await press('Pay $715.00');
  expect(screen.getByText(/only the test cards work/)).toBeTruthy();

  await type('Card number', GOOD_CARD);
  await type('Expiry', '02/20');
  await press('Pay $715.00');
  expect(screen.getByText('This card has expired.')).toBeTruthy();
  expect(sentTo(CHARGE)).toEqual([]);
});

test('a pending payment is not counted, and its failure is shown when it comes', async () => {
  const withAttempt = (pending: number, fields: object) => {
    const invoice = { ...books.invoice, pending, payments: [cardPayment(fields)] };
    books = { ...books, invoice };
    return invoice.payments[0];
  };
  await openInvoice(bill(), 'renter', {
    [CHARGE]: () => withAttempt(71500, { status: 'pending' }),
  });
  await payWith('4000 0000 0000 0077');
  expect(screen.getByText('Card payment pending')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Pay by card' })).toBeNull();

  withAttempt(0, { status: 'failed', failureReason: 'The card was declined.' });
  await settle(2000);
  expect(screen.getByText('Card payment failed')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Pay by card' })).toBeTruthy();
});

test('with no gateway there is no Pay by card, and the bill says how to pay', async () => {
  const health = { status: 'ok', mode: 'live', cards: 'none', mail: 'none', texts: 'none' };
  await openInvoice(bill(), 'renter', { 'GET /health': health });
  expect(await screen.findByText('Pay Test Yard in cash or by transfer.')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Pay by card' })).toBeNull();
});

test('an old payment given again for a kept key is not passed off as a new one', async () => {
  const earlier = paymentOf(30000);
  await openInvoice(paid(sent(), earlier), 'owner', { [`POST ${PATH}/payments`]: earlier });
  await press('Record cash payment');
  await type('Amount', '300');
  await press('Record payment');
  expect(screen.getByText(/went through earlier.*nothing was added/)).toBeTruthy();
});

test('a history rewritten whole, or an invoice removed, is noticed on the next visit', async () => {
  await openInvoice(paid(sent(), paymentOf(30000)), 'owner');
  expect(await screen.findByText('History verified')).toBeTruthy();

  screen.unmount();
  await openInvoice(paid(sent(), paymentOf(3000)), 'owner');
  expect(await screen.findByText(/An entry that was seen here before is gone/)).toBeTruthy();
  expect(screen.queryByText('History verified')).toBeNull();

  screen.unmount();
  await openInvoice(books, 'owner', { [`GET ${PATH}`]: refuse('not_found') });
  expect(await screen.findByText(/verified here before, and now it is gone/)).toBeTruthy();
});

test('a payment that lands between the two answers raises no false alarm', async () => {
  const stale = [sent().entries];
  await openInvoice(paid(sent(), paymentOf(30000)), 'owner', {
    [`GET ${PATH}/history`]: () => pageOf(...(stale.pop() ?? books.entries)),
  });
  expect(await screen.findByText('History verified')).toBeTruthy();
});

test('Print hands the sealed invoice to the phone', async () => {
  await openInvoice(sent(), 'owner');
  await press('Print or save as PDF');
  await press('Print');
  expect(Print.printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringContaining(books.invoice.seal) }),
  );
});

test('saving a draft sends only what was changed', async () => {
  const draft = { ...sent().invoice, state: 'draft', issuedAt: null, seal: null, entryCount: 0 };
  await openApp(`${PATH}/edit`, {
    api: { [`GET ${PATH}`]: draft, [`GET ${PATH}/history`]: pageOf(), [`PATCH ${PATH}`]: draft },
  });
  await type('Note', 'Gate code 12');
  await press('Save draft');
  expect(sentTo(`PATCH ${PATH}`).map(({ body }) => body)).toEqual([{ note: 'Gate code 12' }]);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Print from 'expo-print';
import { router } from '@/lib/navigation';
import {
  act,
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
import { INVOICE_ID, line, paid, paymentOf, sent } from './records';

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

const bill = (fields = {}) => sent({ customerUserId: USER.id, accountUserId: USER.id, ...fields });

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

test("a suspended yard's customer is told so, and is not asked for a card", async () => {
  await openInvoice(bill({ sellerSuspended: true }), 'renter');
  expect(screen.getByText(/This business is suspended/)).toBeTruthy();
  expect(screen.queryByText('Pay by card')).toBeNull();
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

test('an open invoice is watched only while it is in front', async () => {
  await openInvoice(bill(), 'renter');
  act(() => router.push('/waiting'));
  await settle();
  await settle(30_000);
  expect(sentTo(`GET ${PATH}`)).toHaveLength(1);
  await press('Back');
  cannedApi.sent = [];
  await settle(10_000);
  expect(sentTo(`GET ${PATH}`)).toHaveLength(1);
});

test('with no gateway there is no Pay by card, and the bill says how to pay', async () => {
  const health = { status: 'ok', mode: 'live', cards: 'none', mail: 'none', texts: 'none' };
  await openInvoice(bill(), 'renter', { 'GET /health': health });
  expect(await screen.findByText('Pay Test Yard in cash or by transfer.')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Pay by card' })).toBeNull();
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
  await press('It was a restored backup');
  await press('Accept');
  expect(screen.queryByText('History does not match')).toBeNull();
});

test('after a restore the warning says what was seen, can be accepted, and leaves a trace', async () => {
  const lost = paid(sent(), paymentOf(30000));
  await openInvoice(lost, 'owner');
  await screen.findByText('History verified');

  screen.unmount();
  await openInvoice(sent(), 'owner');
  expect(await screen.findByText(/INV-00001 stood at \$415.00/)).toBeTruthy();
  await press('It was a restored backup');
  await press('Accept');
  expect(screen.queryByText('History does not match')).toBeNull();
  await press(/History verified/);
  expect(screen.getByText(/stood at \$415.00. You accepted a history without it/)).toBeTruthy();
});

test('a seal stored by itself still counts, and a history that fails its seals cannot be accepted', async () => {
  await AsyncStorage.setItem(`rigyard/seals/${USER.id}/${INVOICE_ID}`, '"0123456789abcdef"');
  await openInvoice(sent(), 'owner');
  expect(await screen.findByText(/last saw seal 0123 4567 89AB CDEF\./)).toBeTruthy();

  books = { ...books, entries: [{ ...books.entries[0], amount: 1 }] };
  await settle(10_000);
  expect(screen.getByText(/changed after it was sent/)).toBeTruthy();
  expect(screen.queryByText('It was a restored backup')).toBeNull();
});

test('a bank transfer has a button of its own', async () => {
  await openInvoice(sent({ issuedOn: '2020-01-01' }), 'owner', {
    [`POST ${PATH}/payments`]: paymentOf(71500),
  });
  await press('Record transfer or cheque');
  await press('Record payment');
  expect(sentTo(`POST ${PATH}/payments`)[0].body.method).toBe('bank_transfer');
});

test('a discarded draft does not speak of sending', async () => {
  const unsent = { state: 'void', issuedAt: null, issuedOn: null, seal: null, entryCount: 0 };
  await openInvoice({ invoice: { ...sent().invoice, ...unsent }, entries: [] }, 'owner');
  expect(await screen.findByText('This draft was discarded.')).toBeTruthy();
  expect(screen.queryByText(/sending|is sent/i)).toBeNull();
});

test('a list of deposits to settle gives the amount of each', async () => {
  const invoice = { ...sent().invoice, depositToSettle: 20000 };
  const yard = `/businesses/${invoice.businessId}`;
  await openApp('/invoices?state=deposit', {
    api: {
      [`GET ${yard}/invoices`]: pageOf(invoice),
      [`GET ${yard}/invoice-totals`]: { byCurrency: [] },
    },
  });
  expect(await screen.findByText('Deposit $200.00, before tax')).toBeTruthy();
});

test('a kind of entry from a newer server asks for an update, and raises no alarm', async () => {
  const newer = paid(sent(), paymentOf(30000));
  Object.assign(newer.entries[1], { kind: 'from_the_future' });
  await openInvoice(newer, 'owner');
  expect(await screen.findByText('Update the app')).toBeTruthy();
  expect(screen.queryByText('History does not match')).toBeNull();
  expect(screen.queryByText('History verified')).toBeNull();
});

test('an invoice left open on screen shows a payment made elsewhere', async () => {
  await openInvoice(bill(), 'owner');
  books = paid(books, cardPayment());
  await settle(10_000);
  expect(screen.getByText('Nothing to pay.')).toBeTruthy();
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

async function openDraft(path: string, fields = {}) {
  const { invoice } = sent(fields);
  const draft = { ...invoice, state: 'draft', issuedAt: null, seal: null, entryCount: 0 };
  await openApp(path, {
    api: {
      [`GET ${PATH}`]: draft,
      [`GET ${PATH}/history`]: pageOf(),
      [`PATCH ${PATH}`]: draft,
      [`POST ${PATH}/send`]: invoice,
    },
  });
}

const patches = () => sentTo(`PATCH ${PATH}`).map(({ body }) => body);

test('saving a draft sends only what was changed', async () => {
  await openDraft(`${PATH}/edit`);
  await type('Note', 'Gate code 12');
  await press('Save draft');
  expect(patches()).toEqual([{ note: 'Gate code 12' }]);
});

test('a long draft mounts only the lines being worked on, and saves them all', async () => {
  const lines = Array.from({ length: 8 }, (_, index) => line(1, 100, `Part ${index + 1}`));
  await openDraft(`${PATH}/edit`, { lines });
  expect(screen.queryByLabelText('Description')).toBeNull();
  await press(/^Edit line 2:/);
  await press('Remove line 2');
  await press(/^Edit line 2: Part 3/);
  await type('Qty', '4');
  await press('Add line');
  expect(screen.getByText('4 × $1.00 = $4.00')).toBeTruthy();
  await type('Description', 'Delivery');
  await type('Unit price', '9');
  await press('Save draft');
  expect(patches()).toEqual([
    { lines: [lines[0], line(4, 100, 'Part 3'), ...lines.slice(3), line(1, 900, 'Delivery')] },
  ]);
});

test('Send asks for the customer of a draft that has none', async () => {
  await openDraft(PATH, { customerName: '' });
  await press('Send');
  await press('Send invoice');
  expect(screen.getByText('Add a customer name before sending.')).toBeTruthy();
  await type('Customer name', 'Acme');
  await press('Send invoice');
  expect(patches()).toEqual([{ customerName: 'Acme' }]);
  expect(sentTo(`POST ${PATH}/send`)).toHaveLength(1);
});

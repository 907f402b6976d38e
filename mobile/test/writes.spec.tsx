import AsyncStorage from '@react-native-async-storage/async-storage';
import { SEEN_MS } from '@/components/ui';
import { closeIntents, openIntents } from '@/store/intents';
import { INVOICE_ID, paid, paymentOf, sent } from './money/records';
import {
  cannedApi,
  fireEvent,
  openApp,
  pageOf,
  press,
  refuse,
  screen,
  sentTo,
  settle,
  type,
  USER,
  YARD,
} from './support';

const PATH = `/invoices/${INVOICE_ID}`;
const PAY = `POST ${PATH}/payments`;
const OUTCOME = 'POST /request-outcomes';
const payment = paymentOf(10000);

let books: ReturnType<typeof sent>;

function lose(): never {
  throw new Error('Network Error');
}

const openInvoice = (api = {}) =>
  openApp(PATH, {
    api: {
      [`GET ${PATH}`]: () => books.invoice,
      [`GET ${PATH}/history`]: () => pageOf(...books.entries),
      ...api,
    },
  });

async function recordHundred() {
  await press('Record cash payment');
  await type('Amount', '100');
  await press('Record payment');
}

async function loseTheReply() {
  await openInvoice({ [PAY]: lose, [OUTCOME]: lose });
  await recordHundred();
}

async function closeTheForm() {
  await press('Close');
  await press('Discard');
}

const storedIntents = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes('intents'));

beforeEach(async () => {
  books = sent();
  await AsyncStorage.clear();
});

test('a sheet takes no tap until it has been seen, and two at once send one request', async () => {
  await openInvoice({ [PAY]: payment });
  await press('Record cash payment');
  const tap = () => fireEvent.press(screen.getByRole('button', { name: 'Record payment' }));
  for (const ms of [70, 330, 50]) {
    await settle(ms);
    expect(screen.getByRole('button', { name: 'Record payment' })).toBeDisabled();
  }
  await settle(SEEN_MS);
  tap();
  tap();
  await settle();
  expect(sentTo(PAY)).toHaveLength(1);
});

test('a change that slips into an open sheet is asked about, and the next tap confirms it', async () => {
  await openInvoice({ [PAY]: refuse('edit_conflict', 'It has changed.') });
  await press('Record cash payment');
  await type('Amount', '100');
  books = paid(books, payment);
  await settle(10_000);
  await press('Record payment');
  expect(screen.getByText('It has changed.')).toBeTruthy();
  await press('Record payment');
  expect(sentTo(PAY).map(({ headers }) => headers['If-Shown'].match(/balance=\d+/g))).toEqual([
    ['balance=71500', 'balance=61500'],
    ['balance=61500'],
  ]);
});

describe('after a lost reply', () => {
  test('an edited retry cannot go, and the form ends as saved once that is known', async () => {
    await loseTheReply();
    expect(screen.getByText(/may or may not be saved/)).toBeTruthy();
    await type('Reference', 'Slip 7');
    await press('Record payment');

    cannedApi.answers[OUTCOME] = { saved: true, answer: payment };
    await settle(2000);
    expect(screen.getByText('$100.00 recorded')).toBeTruthy();
    expect(screen.getByText(/payment on INV-00001 went through as sent/)).toBeTruthy();
    expect(sentTo(PAY).map(({ headers }) => ({ key: headers['Idempotency-Key'] }))).toEqual([
      sentTo(OUTCOME).at(-1).body,
    ]);
    expect(await storedIntents()).toEqual([]);
  });

  test('a write that was never saved says so, and goes again under a new key', async () => {
    await openInvoice({ [PAY]: lose, [OUTCOME]: { saved: false } });
    await recordHundred();
    expect(screen.getByText(/^Nothing was saved/)).toBeTruthy();
    cannedApi.answers[PAY] = payment;
    await press('Record payment');
    expect(new Set(sentTo(PAY).map(({ headers }) => headers['Idempotency-Key'])).size).toBe(2);
  });

  test('a new form finds out about the first before it sends anything', async () => {
    await loseTheReply();
    await closeTheForm();
    expect(screen.getByText(/INV-00001 got no answer/)).toBeTruthy();
    await recordHundred();
    expect(screen.getByText('Connect to continue')).toBeTruthy();

    const asked = sentTo(OUTCOME).length;
    while (sentTo(OUTCOME).length === asked) await settle();
    cannedApi.answers[OUTCOME] = { saved: true, answer: payment };
    await press('Record payment');
    expect(screen.getByText(/earlier try went through, so nothing was added/)).toBeTruthy();
    expect(sentTo(PAY)).toHaveLength(1);
  });

  test('the next start finds out, and has kept nothing that was typed', async () => {
    await loseTheReply();
    screen.unmount();
    closeIntents();
    const [[, stored]] = await AsyncStorage.multiGet(await storedIntents());
    expect(stored).toBe('"Recording the payment on INV-00001"');

    await openIntents(USER.id);
    await openInvoice({ [OUTCOME]: { saved: false } });
    await settle(2000);
    expect(screen.getByText(/INV-00001 did not go through. Nothing was saved/)).toBeTruthy();
    await press('Dismiss');
    expect(screen.queryByText(/did not go through/)).toBeNull();
  });
});

test('a refusal is shown even if the change behind it takes the form away', async () => {
  const draft = { ...books.invoice, state: 'draft', issuedAt: null, seal: null, entryCount: 0 };
  await openApp(`${PATH}/edit`, {
    api: { [`GET ${PATH}`]: draft, [`GET ${PATH}/history`]: pageOf() },
  });
  await type('Note', 'Gate 2');
  cannedApi.answers[`GET ${PATH}`] = { ...draft, state: 'void' };
  cannedApi.answers[`PATCH ${PATH}`] = refuse('wrong_state', 'It is void.');
  await press('Save draft');
  expect(screen.getByText('Saving INV-00001 did not go through. It is void.')).toBeTruthy();
});

test('a write fetches again only what it touches', async () => {
  await openApp('/settings', {
    api: { 'GET /notification-settings': { rental: true }, 'PATCH /notification-settings': {} },
  });
  cannedApi.sent = [];
  await press('Rentals', 'switch');
  expect(cannedApi.sent.map(({ route }) => route)).toEqual([
    'PATCH /notification-settings',
    'GET /notification-settings',
  ]);
});

test('the ledger never shows the totals of other filters, and says when they fail', async () => {
  const totals = { currency: 'USD', collected: 33800, received: 33900, reversed: 100, refunded: 0 };
  const TOTALS = `GET ${YARD}/ledger-totals`;
  await openApp('/payments', {
    api: { [`GET ${YARD}/ledger`]: pageOf(), [TOTALS]: { byCurrency: [totals] } },
  });
  expect(screen.getByText('$338.00')).toBeTruthy();

  let answer;
  cannedApi.answers[TOTALS] = () => new Promise((resolve) => (answer = resolve));
  await press('Method');
  await press('Cash');
  expect(screen.queryByText('$338.00')).toBeNull();
  expect(screen.getByLabelText('Loading the totals')).toBeTruthy();
  answer(refuse('internal'));
  await settle();
  expect(screen.getByText('The totals could not be loaded')).toBeTruthy();
});

test("the ledger's Kind narrows its rows and their totals", async () => {
  await openApp('/payments', { api: { [`GET ${YARD}/ledger`]: pageOf() } });
  await press('Kind');
  await press('Refund');
  for (const list of ['ledger', 'ledger-totals'])
    expect(sentTo(`GET ${YARD}/${list}`).at(-1).params.kind).toBe('refund');
  expect(screen.getByRole('button', { name: 'Kind: Refund' })).toBeTruthy();
});

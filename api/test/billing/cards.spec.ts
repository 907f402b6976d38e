import { setTimeout as sleep } from 'node:timers/promises';
import { createApp } from '../../src/app';
import { CardGateways } from '../../src/billing/cards/card-gateways';
import { EndTrialService } from '../../src/billing/cards/end-trial.service';
import { TrialGateway } from '../../src/billing/cards/trial-gateway';
import { Clock } from '../../src/common/clock';
import { Installation } from '../../src/common/installation';
import { readSettings } from '../../src/common/settings';
import { StoredAnswers } from '../../src/common/writes/stored-answers';
import { Database } from '../../src/database/database';
import { allPages } from '../machines/fixtures';
import { clientOf, NOW, ok, refusal, useServer } from '../support';
import { problemsFound, summaryOf, yardWithCustomer } from './books';
import { historyOf, line, payByCard, payCash, reload, reverse } from './fixtures';

const server = useServer();
const WRONG_STATE = [409, 'wrong_state'];
const gateway = () => server.app.get(TrialGateway);
const later = (seconds) =>
  server.setClock(new Date(Date.parse(NOW) + seconds * 1000).toISOString());

/** Another start of the server on the same database. */
async function withNextStart(env, work) {
  const db = server.app.get(Database);
  const settings = readSettings({ DATA_DIR: server.dataDir, ...env });
  const app = await createApp({ settings, db, clock: server.app.get(Clock) });
  try {
    await db.settled();
    await work(app);
  } finally {
    await app.close();
  }
}

let owner, customer, invoice;
beforeEach(async () => {
  const yard = await yardWithCustomer(server);
  ({ owner, customer } = yard);
  invoice = await yard.bill();
});
afterEach(() => jest.restoreAllMocks());

describe('a card payment', () => {
  it('counts when it succeeds, and is charged once for one key', async () => {
    const charge = jest.spyOn(gateway(), 'charge');
    const tap = () => ok(payByCard(customer, invoice, 30000).set('Idempotency-Key', 'tap'));
    const [first, second] = await Promise.all([tap(), tap()]);
    expect(first).toMatchObject({ status: 'succeeded', method: 'card', testCard: true });
    expect([second, await tap()]).toEqual([first, first]);
    expect(charge).toHaveBeenCalledTimes(1);
    expect(await reload(owner, invoice)).toMatchObject({
      paid: 30000,
      pending: 0,
      payments: [first],
    });
    expect(await refusal(reverse(owner, first))).toEqual(WRONG_STATE);
    expect(await server.sql('SELECT FROM payments WHERE card_token IS NOT NULL')).toEqual([]);
  });

  it('gives one answer for one key at two processes', async () => {
    let answer;
    const asked = new Promise<void>((resolve) => {
      jest.spyOn(gateway(), 'charge').mockImplementation(() => {
        resolve();
        return new Promise((given) => (answer = given));
      });
    });
    await withNextStart({}, async (other) => {
      await other.listen(0, '127.0.0.1');
      const there = clientOf({ url: await other.getUrl() }, customer.token);
      const tap = (at) => ok(payByCard(at, invoice, 30000).set('Idempotency-Key', 'tap'));
      const first = tap(customer);
      await asked;
      const lookUp = jest.spyOn(other.get(StoredAnswers), 'find');
      const second = tap(there);
      while (lookUp.mock.calls.length < 2) await sleep(10);
      answer({ status: 'succeeded', processorRef: 'ref' });
      expect(await first).toMatchObject({ status: 'succeeded' });
      expect(await second).toEqual(await first);
      other.getHttpServer().closeAllConnections();
    });
  });

  it.each([
    [{ status: 'succeeded', processorRef: 'ref' }, 71500],
    [{ status: 'failed', reason: 'The bank said no.' }, 0],
  ] as const)('takes the late answer %j once, and tells the payer', async (outcome, paid) => {
    const charge = jest.spyOn(gateway(), 'charge').mockResolvedValue({ status: 'pending' });
    const payment = await ok(payByCard(customer, invoice, 71500));
    const told = async () => (await allPages(customer, '/notifications')).length;
    const toldBefore = await told();
    charge.mockResolvedValue(outcome);
    await server.runJobs();
    await server.runJobs();
    expect(await reload(owner, invoice)).toMatchObject({
      paid,
      pending: 0,
      payments: [{ id: payment.id, status: outcome.status }],
    });
    expect(await told()).toBe(toldBefore + 1);
  });

  it('counts if the gateway had charged it by the time that it was to be cancelled', async () => {
    jest.spyOn(gateway(), 'charge').mockRejectedValue(new Error('Unreachable'));
    jest.spyOn(gateway(), 'cancel').mockResolvedValue({ status: 'succeeded', processorRef: 'ref' });
    await ok(payByCard(customer, invoice, 71500));
    later(1800);
    await server.runJobs();
    expect(await reload(owner, invoice)).toMatchObject({ state: 'paid', pending: 0 });
  });

  it('is shown but not counted when it is declined', async () => {
    expect(await ok(payByCard(customer, invoice, 71500, 'test_declined'))).toMatchObject({
      status: 'failed',
      failureReason: 'The card was declined.',
    });
    expect(await reload(owner, invoice)).toMatchObject({ state: 'sent', paid: 0, pending: 0 });
    expect(await allPages(owner, `${owner.yard}/ledger`)).toEqual([]);
  });

  it('asks the card for whole yen', async () => {
    const charge = jest.spyOn(gateway(), 'charge');
    const japan = await yardWithCustomer(server, { currency: 'JPY' });
    const bill = await japan.bill();
    await ok(payByCard(japan.customer, bill, bill.total));
    expect(charge.mock.calls[0][0]).toMatchObject({ amount: 71500, currency: 'JPY' });
  });

  it('refuses a card number in place of a token', async () => {
    const { status, text } = await payByCard(customer, invoice, 100, '4242424242424242');
    expect(status).toBe(400);
    expect(text).not.toContain('4242');
  });

  it('reserves its amount while pending, and resolves after a restart', async () => {
    expect((await ok(payByCard(customer, invoice, 70000, 'test_slow'))).status).toBe('pending');
    expect(await reload(owner, invoice)).toMatchObject({
      state: 'sent',
      paid: 0,
      pending: 70000,
      balance: 71500,
    });
    expect(await refusal(payCash(owner, invoice, 1501))).toEqual([409, 'exceeds_balance']);
    for (const [action, body] of [
      ['void'],
      ['credits', { amount: 1, reason: 'Late' }],
      ['settle-deposit', { amount: 20000 }],
    ]) {
      expect(await refusal(owner.post(`/invoices/${invoice.id}/${action}`, body))).toEqual(
        WRONG_STATE,
      );
    }
    await ok(payCash(owner, invoice, 1500));

    later(5);
    await withNextStart({}, async () => {
      expect(await reload(owner, invoice)).toMatchObject({
        state: 'paid',
        paid: 71500,
        pending: 0,
      });
    });
  });

  it('expires after 30 minutes, but only once the gateway confirms the cancellation', async () => {
    jest.spyOn(gateway(), 'charge').mockRejectedValue(new Error('Unreachable'));
    const cancel = jest.spyOn(gateway(), 'cancel').mockResolvedValue({ status: 'pending' });
    const payment = await ok(payByCard(customer, invoice, 71500));
    const statusAt = async (seconds) => {
      later(seconds);
      await server.runJobs();
      return (await ok(customer.get(`/payments/${payment.id}`))).status;
    };
    expect([await statusAt(1799), cancel.mock.calls.length]).toEqual(['pending', 0]);
    expect(await statusAt(1800)).toBe('pending');
    cancel.mockResolvedValue({ status: 'failed', reason: 'Cancelled' });
    expect(await statusAt(1801)).toBe('failed');
    expect(await reload(owner, invoice)).toMatchObject({ paid: 0, pending: 0 });
  });

  it('tells the business, as an invoice tells its customer', async () => {
    await ok(payByCard(customer, invoice, 71500));
    expect(await allPages(customer, '/notifications')).toMatchObject([
      { title: 'Invoice INV-00001' },
    ]);
    expect((await allPages(owner, '/notifications'))[0].body).toBe(
      'Acme paid $715.00 by card. The balance is $0.00. Test card, no money moved.',
    );
  });
});

describe('a refund to a card', () => {
  const refundStatus = async () => (await historyOf(customer, invoice)).at(-1).cardRefund;
  async function returnDeposit() {
    await ok(payByCard(customer, invoice, 71500));
    await ok(owner.post(`/invoices/${invoice.id}/settle-deposit`, { amount: 20000 }));
    await server.app.get(Database).settled();
  }

  it('is committed first, and asked for under one key until the gateway answers', async () => {
    const refund = jest.spyOn(gateway(), 'refund').mockRejectedValueOnce(new Error('Unreachable'));
    await returnDeposit();
    expect(await refundStatus()).toBe('pending');
    await server.runJobs();
    await server.runJobs();
    expect(await refundStatus()).toBe('succeeded');
    const asked = refund.mock.calls.map(([request]) => request);
    expect(asked).toEqual([expect.objectContaining({ amount: 22000 }), asked[0]]);
  });

  it('shows as failed when the gateway refuses it', async () => {
    jest.spyOn(gateway(), 'refund').mockResolvedValue('failed');
    await returnDeposit();
    expect(await refundStatus()).toBe('failed');
    expect((await allPages(owner, '/notifications'))[0].title).toBe(
      'Card refund failed on INV-00001',
    );
  });
});

describe('trial and live', () => {
  it('takes test cards only from this machine', async () => {
    const proxied = payByCard(customer, invoice, 100).set('X-Forwarded-For', '203.0.113.9');
    const foreign = () => payByCard(customer, invoice, 100).set('Origin', 'https://yard.example');
    expect([await refusal(proxied), await refusal(foreign())]).toEqual([WRONG_STATE, WRONG_STATE]);
    const health = () => clientOf(server).get('/health');
    const ownPage = health().unset('Origin').set('Sec-Fetch-Site', 'same-origin');
    expect((await ok(ownPage)).cards).toBe('test');
    expect((await ok(health().unset('Origin'))).cards).toBe('none');
    expect(await refusal(payByCard(customer, invoice, 100).unset('Origin'))).toEqual(WRONG_STATE);
    expect((await ok(health().set('Via', '1.1 proxy'))).cards).toBe('none');
  });

  it('does not start live until test payments are reversed, net of their refunds', async () => {
    const yard = await yardWithCustomer(server);
    const waiting = await yard.bill({ lines: [line(1, 1000)] });
    await ok(payByCard(yard.customer, waiting, 1100, 'test_slow'));
    await ok(payByCard(customer, invoice, 71500));
    await ok(owner.post(`/invoices/${invoice.id}/settle-deposit`, { amount: 20000 }));

    const credited = await yard.bill({ lines: [line(1, 1000)] });
    await ok(payByCard(yard.customer, credited, 1100));
    const onAccount = { amount: 1000, reason: 'Goodwill', toCredit: true };
    await ok(yard.owner.post(`/invoices/${credited.id}/credits`, onAccount));

    const LIVE = { PUBLIC_URL: 'https://yard.example' };
    await expect(withNextStart(LIVE, () => undefined)).rejects.toThrow('rigyard end-trial');
    const trial = server.app.get(EndTrialService);
    expect(await trial.endTrial()).toBeGreaterThan(0);
    expect(await trial.endTrial()).toBe(0);
    await withNextStart(LIVE, (live) => {
      const local = { origin: server.url };
      expect(live.get(CardGateways).offeredTo(local)).toBe('none');
      expect(new CardGateways(live.get(Installation), gateway(), gateway()).offeredTo(local)).toBe(
        'gateway',
      );
    });
    expect(await reload(owner, invoice)).toMatchObject({ state: 'sent', paid: 0, balance: 49500 });
    expect(await reload(yard.owner, waiting)).toMatchObject({
      pending: 0,
      payments: [{ status: 'failed' }],
    });
    expect((await reload(yard.owner, credited)).balance).toBe(1100);
    expect((await summaryOf(owner)).collected).toBe(0);
    expect(await problemsFound(server)).toEqual([]);
  });
});

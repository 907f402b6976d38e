import { randomBytes, randomUUID } from 'node:crypto';
import { shownHeaderOf } from '@rigyard/core';
import { draftInvoice, line, payCash, reload, sentInvoice } from '../billing/fixtures';
import { ok, refusal, signUpOwner, useServer } from '../support';

const server = useServer();
let owner;
beforeEach(async () => {
  owner = await signUpOwner(server);
});

const outcomeOf = (key, account = owner) => ok(account.post('/request-outcomes', { key }));
const pay = (invoice, key, amount = 10000) =>
  payCash(owner, invoice, amount).set('Idempotency-Key', key);

describe('what was shown', () => {
  const send = (draft, shown) => owner.post(`/invoices/${draft.id}/send`).set('If-Shown', shown);

  it('refuses a changed record, and says what it now is', async () => {
    const draft = await draftInvoice(owner);
    const edited = await ok(owner.patch(`/invoices/${draft.id}`, { lines: [line(1, 20000)] }));
    const { status, body } = await send(draft, 'state=draft, total=71500');
    expect([status, body]).toEqual([
      409,
      {
        code: 'edit_conflict',
        message: 'INV-00001 has changed. Its total is now $220.00. Check it, then confirm again.',
        details: { theirs: { total: 22000 } },
      },
    ]);
    const stale = shownHeaderOf({ lines: draft.lines }, { lines: edited.lines });
    expect(await refusal(send(draft, stale))).toEqual([409, 'edit_conflict']);
    await ok(send(draft, shownHeaderOf({ lines: edited.lines, note: '', dueDate: null })));
  });

  it('lets one of several who saw the same balance through', async () => {
    const invoice = await sentInvoice(owner);
    const tries = Array.from({ length: 6 }, () =>
      payCash(owner, invoice, 100).set('If-Shown', 'balance=71500'),
    );
    const statuses = (await Promise.all(tries)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([201, 409, 409, 409, 409, 409]);
  });

  it("holds each of several writes in one queue to its own sender's figures", async () => {
    const invoices = [];
    for (const price of [1000, 2000, 3000])
      invoices.push(await sentInvoice(owner, { lines: [line(1, price)] }));
    await Promise.all(
      [...invoices, ...invoices].flatMap((invoice) => [
        ok(payCash(owner, invoice, 1).set('If-Shown', `total=${invoice.total}`)),
        ok(payCash(owner, invoices[0], 1)),
      ]),
    );
    expect((await reload(owner, invoices[0])).paid).toBe(8);
  });

  it('saves nothing if a field cannot be compared', async () => {
    const draft = await draftInvoice(owner);
    for (const shown of ['totl=71500', 'constructor=1', 'total', 'total=7 1']) {
      expect(await refusal(send(draft, shown))).toEqual([400, 'invalid']);
    }
    expect((await reload(owner, draft)).state).toBe('draft');
    const rename = owner.patch('/me', { displayName: 'Other' }).set('If-Shown', 'displayName=A');
    expect(await refusal(rename)).toEqual([400, 'invalid']);
  });

  it('does not hold a repeat to what its first run changed', async () => {
    const invoice = await sentInvoice(owner);
    const tap = () => pay(invoice, 'tap').set('If-Shown', 'balance=71500');
    const [first, second] = [await tap(), await tap()];
    expect([second.status, second.body]).toEqual([201, first.body]);
    expect([first, second].map(({ headers }) => headers['idempotent-replayed'])).toEqual([
      undefined,
      'true',
    ]);
  });
});

describe('the outcome of a request', () => {
  it('holds its answer, for its own account alone', async () => {
    const payment = await ok(pay(await sentInvoice(owner), 'lost'));
    expect(await outcomeOf('lost', await signUpOwner(server))).toEqual({ saved: false });
    expect(await outcomeOf('lost')).toEqual({ saved: true, answer: payment });
    await ok(owner.post('/notifications/read', {}).set('Idempotency-Key', 'bare'));
    expect(await outcomeOf('bare')).toEqual({ saved: true, answer: null });
  });

  it('is final for a request that arrives afterwards', async () => {
    const invoice = await sentInvoice(owner);
    expect(await outcomeOf('late')).toEqual({ saved: false });
    expect(await refusal(pay(invoice, 'late'))).toEqual([409, 'key_reused']);
    expect(await outcomeOf('late')).toEqual({ saved: false });
    expect((await reload(owner, invoice)).paid).toBe(0);
  });

  it('is true for a request that is under way', async () => {
    const invoice = await sentInvoice(owner);
    let saved = 0;
    for (let delayMs = 0; delayMs < 20; delayMs += 1) {
      const key = randomUUID();
      const asked = new Promise((go) => setTimeout(go, delayMs)).then(() => outcomeOf(key));
      const [{ status }, outcome] = await Promise.all([pay(invoice, key, 1), asked]);
      expect(outcome.saved).toBe(status === 201);
      saved += Number(outcome.saved);
    }
    expect((await reload(owner, invoice)).paid).toBe(saved);
  });
});

describe('stored answers', () => {
  const storedBytes = async () =>
    (
      await server.sql(
        `SELECT coalesce(sum(octet_length(encrypted_answer)), 0) AS bytes
         FROM idempotency_keys WHERE user_id = $1`,
        [owner.id],
      )
    )[0].bytes;

  it('expire after a week, and a later retry is still not done twice', async () => {
    const invoice = await sentInvoice(owner);
    const first = await ok(pay(invoice, 'old'));
    server.setClock('2027-03-17T11:59:00Z');
    await server.runJobs();
    expect(await ok(pay(invoice, 'old'))).toEqual(first);

    server.setClock('2027-03-17T12:00:00Z');
    await server.runJobs();
    const { status, headers } = await pay(invoice, 'old');
    expect([status, headers['idempotent-replayed']]).toEqual([204, 'true']);
    expect(await refusal(pay(invoice, 'old', 5))).toEqual([409, 'key_reused']);
    expect(await outcomeOf('old')).toEqual({ saved: true });
    expect([(await reload(owner, invoice)).paid, await storedBytes()]).toEqual([10000, 0]);
  });

  it('stay within 2 MB for small edits of a draft that hardly compresses', async () => {
    const lines = Array.from({ length: 200 }, () =>
      line(1, 1, randomBytes(375).toString('base64')),
    );
    const draft = await draftInvoice(owner, { lines });
    const edit = (turn) =>
      owner.patch(`/invoices/${draft.id}`, { note: `${turn}` }).set('Idempotency-Key', `${turn}`);
    const first = await ok(edit(0));
    for (let turn = 1; turn <= 25; turn += 1) await ok(edit(turn));
    expect(await storedBytes()).toBeLessThanOrEqual(2 * 1024 * 1024);
    expect(await ok(edit(0))).toEqual(first);
    expect((await edit(24)).status).toBe(204);
    expect((await reload(owner, draft)).note).toBe('25');
  });
});

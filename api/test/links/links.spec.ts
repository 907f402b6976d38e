import { checkHistory } from '@rigyard/core';
import { openAccount } from '../billing/accounts';
import { draftInvoice, payCash } from '../billing/fixtures';
import { ok, refusal, signUpOwner, useServer } from '../support';
import { linkTo, visit } from './fixtures';

const server = useServer();
const open = (path) => visit(server, `/api/v1/shared/${path}`);
const GONE = [404, 'not_found'];

let owner, acme, invoice;
beforeEach(async () => {
  owner = await signUpOwner(server);
  acme = await openAccount(owner);
  invoice = await acme.bill(10000);
});
const invoiceLink = ({ id } = invoice) => linkTo(owner, `/invoices/${id}`);

describe('a link', () => {
  it('opens a sent invoice as it now stands, until all its links are revoked', async () => {
    const [first, second] = [await invoiceLink(), await invoiceLink()];
    await ok(payCash(owner, invoice, 4000));
    const shared = await ok(open(first.token));
    expect(shared.invoice.balance).toBe(7000);
    expect(checkHistory(shared.invoice, shared.history).status).toBe('verified');

    expect((await owner.delete(`/invoices/${invoice.id}/link`)).status).toBe(204);
    for (const { token } of [first, second]) expect(await refusal(open(token))).toEqual(GONE);
  });

  it('is refused for a draft, also once it is discarded', async () => {
    const path = `/invoices/${(await draftInvoice(owner)).id}`;
    expect(await refusal(owner.post(`${path}/link`))).toEqual([409, 'wrong_state']);
    await ok(owner.post(`${path}/void`));
    expect(await refusal(owner.post(`${path}/link`))).toEqual([409, 'wrong_state']);
  });

  it('leads from a statement to that customer’s sent invoices alone', async () => {
    const { token } = await linkTo(owner, acme.path);
    const { statement, unpaid } = await ok(open(token));
    expect([statement.closing, unpaid[0].id]).toEqual([11000, invoice.id]);
    expect((await ok(open(`${token}/invoices/${invoice.id}`))).invoice.total).toBe(11000);

    const draft = await draftInvoice(owner, { customerId: acme.id });
    const others = await (await openAccount(owner, 'Rival')).bill(500);
    for (const id of [draft.id, others.id, 'nonsense']) {
      expect(await refusal(open(`${token}/invoices/${id}`))).toEqual(GONE);
    }
    const sibling = `${(await invoiceLink()).token}/invoices/${(await acme.bill(100)).id}`;
    expect(await refusal(open(sibling))).toEqual(GONE);
  });

  it('to either statement is revoked by a merge, while an invoice’s stays', async () => {
    const other = await openAccount(owner, 'Acme Ltd');
    const statements = [await linkTo(owner, acme.path), await linkTo(owner, other.path)];
    const kept = await invoiceLink();
    await ok(owner.post(`${acme.path}/merge`, { intoId: other.id }));
    for (const { token } of statements) expect(await refusal(open(token))).toEqual(GONE);
    await ok(open(kept.token));
    const { statement } = await ok(open((await linkTo(owner, acme.path)).token));
    expect(statement).toMatchObject({ customerName: 'Acme Ltd', closing: 11000 });
  });

  it('of a suspended business still opens, and can be revoked', async () => {
    const { token } = await invoiceLink();
    await server.sql(`UPDATE businesses SET suspended_for = 'Spam' WHERE id = $1`, [
      owner.business.id,
    ]);
    expect(JSON.stringify(await ok(open(token)))).not.toContain('Spam');
    await ok(owner.delete(`/invoices/${invoice.id}/link`));
  });

  it('cannot be read from the database', async () => {
    const { token } = await ok(
      owner.post(`/invoices/${invoice.id}/link`).set('Idempotency-Key', invoice.id),
    );
    const tables = await server.sql(
      'SELECT tablename FROM pg_tables WHERE schemaname = current_schema()',
    );
    const selects = tables.map(({ tablename }) => `SELECT whole::text FROM ${tablename} whole`);
    const everything = JSON.stringify(await server.sql(selects.join(' UNION ALL ')));
    expect(everything).toContain(invoice.id);
    expect(everything).not.toContain(token);
    expect(everything).not.toContain(Buffer.from(token).toString('hex'));
  });

  it('is rate limited for each visitor, guesses included', async () => {
    const { token } = await invoiceLink();
    const guess = (path) => open(path).set('X-Forwarded-For', '127.9.9.9');
    for (let count = 0; count < 120; count++) expect((await guess(count)).status).toBe(404);
    expect(await refusal(guess(token))).toEqual([429, 'too_many_requests']);
    await ok(open(token));
  });
});

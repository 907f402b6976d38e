import { checkHistory } from '@rigyard/core';
import { openAccount } from '../billing/accounts';
import { draftInvoice, line, payCash } from '../billing/fixtures';
import { ok, refusal, signUpOwner, useServer } from '../support';
import { hireBill, linkTo, visit } from './fixtures';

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

describe('what a link shows', () => {
  // Anyone who holds a link reads these. Add a field only if the customer may see it.
  const SELLER = 'name address taxNumber howToPay phone terms';
  const PUBLIC_FIELDS = {
    '': 'invoice history hire statement unpaid',
    invoice: `id businessId businessName number customerId customerUserId accountUserId customerName
      sourceType sourceId state currency subtotal taxRatePct tax total paid credited writtenOff
      creditedSubtotal pending balance depositToSettle dueDate overdue issuedAt issuedOn lines note
      customerDetails customerKey daysToPay seller timeZone payments replaces replacedBy voidedAt
      voidReason seal entryCount createdAt`,
    'invoice.lines': 'kind description qty unitPrice',
    'invoice.seller': SELLER,
    'invoice.payments': `id invoiceId receiptId amount currency method status processorRef receivedOn
      reference refunded reversedAt failureReason testCard createdAt`,
    history: `position kind date amount tax deposit balance paymentId method testCard reference
      receiptId mistake creditNumber reason actorName createdAt seal cardRefund`,
    hire: 'number depositHeld canBeRated',
    statement: `seller customerName customerDetails currency from to asOf opening closing rows credit
      deposits heldRows`,
    'statement.seller': SELLER,
    'statement.rows': `kind date invoiceId invoiceNumber creditNumber broughtForward method testCard
      reference amount balance seal`,
    'statement.heldRows': `kind date amount contractId contractNumber receiptNumber invoiceNumber
      method reference seal balance`,
    unpaid: 'id number dueDate balance',
  };
  const below = (path, name) => (path ? `${path}.${name}` : name);
  const fieldsIn = (value, path = '') =>
    Array.isArray(value)
      ? value.flatMap((item) => fieldsIn(item, path))
      : Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([name, inner]) => [
          below(path, name),
          ...fieldsIn(inner, below(path, name)),
        ]);
  const page = (path) => visit(server, `/s/${path}`);

  it('is these fields and no others, with nothing private in any', async () => {
    await ok(owner.patch(owner.yard, { phone: '555 0100', terms: 'Net 14' }));
    await ok(owner.patch(acme.path, { notes: 'SECRET slow payer', contactName: 'SECRET' }));
    await (await openAccount(owner, 'SECRET rival')).bill(500);
    await draftInvoice(owner, { customerId: acme.id, note: 'SECRET draft' });
    const bill = await hireBill(owner, acme);
    await server.sql(`UPDATE machines SET notes = 'SECRET' WHERE business_id = $1`, [
      owner.business.id,
    ]);
    await ok(acme.receive(50000, { contractId: bill.contractId }));
    await ok(payCash(owner, bill, 1000));
    await ok(owner.post(`/invoices/${bill.id}/credits`, { amount: 500, reason: 'Rain' }));

    const { token } = await linkTo(owner, acme.path);
    const paths = [token, `${token}/invoices/${bill.id}`, (await invoiceLink(bill)).token];
    const answers = await Promise.all(paths.map((path) => ok(open(path))));
    expect([...new Set(fieldsIn(answers))].sort()).toEqual(
      Object.entries(PUBLIC_FIELDS)
        .flatMap(([path, names]) => names.split(/\s+/).map((name) => below(path, name)))
        .sort(),
    );
    const pages = await Promise.all(
      paths.map(async (path) => (await page(path.replace('/invoices', ''))).text),
    );
    expect(pages[0]).toContain(`href="/s/${token}/${bill.id}"`);
    expect(pages[2]).toMatch(/\$500\.00\s+is\s+held/);
    expect(JSON.stringify([answers, pages])).not.toMatch(
      new RegExp(`SECRET|${owner.email}|${owner.id}`, 'i'),
    );
  });

  it('is void once voided, and names its replacement only once that is sent to them', async () => {
    const { token } = await invoiceLink();
    await ok(owner.post(`/invoices/${invoice.id}/void`));
    const { id, number } = await ok(owner.post(`/invoices/${invoice.id}/reissue`));
    const { text } = await page(token);
    expect(text).toContain('Void, nothing to pay');
    expect(text).not.toContain(number);
    await ok(owner.post(`/invoices/${id}/send`));
    expect((await ok(open(token))).invoice.replacedBy).toEqual({ id, number });
  });

  it('is a page that keeps text as text, and itself from caches, referrers and search engines', async () => {
    const markup = '"></div></style><script>alert(1)</script>';
    const { url, token } = await invoiceLink(
      await acme.bill(0, { lines: [line(1, 700, markup)], note: markup }),
    );
    expect(url).toBe(`${server.url}/s/${token}`);
    const { text, headers } = await page(token);
    expect(text).toContain('$7.70 due by 24 Mar 2027');
    expect(text).not.toMatch(/<script>alert|History verified/);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  it('is the same for a revoked link as for an unknown or mangled one', async () => {
    const { token } = await invoiceLink();
    await ok(owner.delete(`/invoices/${invoice.id}/link`));
    const { text } = await page(token);
    expect(text).toContain('Ask the business that sent it');
    for (const path of [token, 'unknown', '%E0%A4%A', 'a/b/c', '']) {
      expect(await page(path)).toMatchObject({ status: 404, text });
    }
  });

  it('stays under 100 KB for a long statement, which leads to its earlier rows', async () => {
    const old = await acme.bill(100, { dueDate: '2027-04-01' });
    server.setClock('2027-03-11T12:00:00Z');
    for (let count = 0; count < 201; count++) await ok(payCash(owner, invoice, 1));
    const { token } = await linkTo(owner, acme.path);
    const [newest, script] = [await page(token), await page('verify.js')];
    const sizes = [newest, script].map(({ headers }) => Number(headers['content-length']));
    expect(script.status).toBe(200);
    expect(sizes[0] + sizes[1]).toBeLessThan(100_000);
    expect(newest.text).toContain('href="?to=2027-03-10"');
    const { statement } = await ok(open(`${token}?to=2027-03-10`));
    expect(statement.rows.map(({ invoiceId }) => invoiceId)).toEqual([invoice.id, old.id]);
  });
});

import { checkHistory, fold } from '@rigyard/core';
import { problemsFound, yardWithCustomer } from '../billing/books';
import {
  draftInvoice,
  historyOf,
  payByCard,
  payCash,
  reload,
  sentInvoice,
} from '../billing/fixtures';
import { allPages } from '../machines/fixtures';
import { addListing, requestRental } from '../rentals/fixtures';
import { ok, PASSWORD, signUp, signUpOwner, useServer } from '../support';
import { addCustomer, merge } from './fixtures';

const server = useServer();

const listed = async (owner, query = {}) =>
  (await ok(owner.get(`${owner.yard}/customers`).query(query))).items;
const names = async (owner, query = {}) => (await listed(owner, query)).map(({ name }) => name);
const statementOf = (owner, customer) =>
  ok(owner.get(`${owner.yard}/statement`).query({ customer }));
const chosen = ({ id }) => ({ customerId: id, customerName: undefined });
const edit = (owner, { id }, changes) => owner.patch(`/invoices/${id}`, changes);
const send = (owner, { id }) => owner.post(`/invoices/${id}/send`);
const refusedAt = async (sent) => {
  const { status, body } = await sent;
  return [status, ...Object.keys(body.error?.fields ?? body.fields ?? {})];
};

it('folds text the same way in core and in the database', async () => {
  const ascii = String.fromCharCode(...Array.from({ length: 383 }, (_, at) => at + 1));
  for (const text of [
    ascii,
    'O’Dell — Paving…',
    'ООО «Ёлка»',
    'ΟΔΟΣ',
    '東京、建機',
    'Nguyễn ﬁ №５ 🚜',
    'شركة',
  ]) {
    const [{ folded }] = await server.sql('SELECT fold($1) AS folded', [text]);
    expect(folded).toBe(fold(text));
  }
  expect(fold('François O’Dell-Søren, Straße 4')).toBe('francoisodellsorenstrasse4');
});

describe('a customer', () => {
  it('is found however its details are typed, and paged by name', async () => {
    const owner = await signUpOwner(server);
    await addCustomer(owner, { name: 'François', phone: '4471 9920 55' });
    await addCustomer(owner, {
      name: "O'Dell Paving",
      email: ' Pat@Example.com ',
      contactName: 'Jo Vale',
    });
    await addCustomer(owner, { name: 'Éclair' });
    for (const q of ['francois', '4471-9920'])
      expect(await names(owner, { q })).toEqual(['François']);
    for (const q of ['O’Dell', 'pat@example', 'vale'])
      expect(await names(owner, { q })).toEqual(["O'Dell Paving"]);
    expect(await names(owner, { q: '%' })).toEqual([]);
    const all = await allPages(owner, `${owner.yard}/customers`, { limit: 1 });
    expect(all.map(({ name }) => name)).toEqual(['Éclair', 'François', "O'Dell Paving"]);

    const similar = async (query) =>
      (await ok(owner.get(`${owner.yard}/similar-customers`).query(query))).items;
    expect(await similar({ name: 'ODell paving Ltd.' })).toMatchObject([{ name: "O'Dell Paving" }]);
    expect(await similar({ name: 'Frank', phone: '+33 4 4719 92055' })).toMatchObject([
      { name: 'François' },
    ]);
    expect(await similar({ name: 'F' })).toEqual([]);
  });

  it('is paged by balance either way, and then by its present name', async () => {
    const owner = await signUpOwner(server);
    const owing = async (customerName, balance) => {
      const invoice = await sentInvoice(owner, { customerName });
      await ok(payCash(owner, invoice, invoice.total - balance));
      return invoice.customerId;
    };
    const renamed = await owing('Alder', 500);
    await owing('Birch', 500);
    await owing('Cedar', 0);
    await owing('Oak', 900);
    await addCustomer(owner, { name: 'Ash' });
    await ok(owner.patch(`/customers/${renamed}`, { name: 'Yew' }));
    const paged = async (query) =>
      (
        await allPages(owner, `${owner.yard}/customers`, { sort: 'balance', limit: 2, ...query })
      ).map(({ name }) => name);
    expect(await paged({})).toEqual(['Oak', 'Birch', 'Yew', 'Ash', 'Cedar']);
    expect(await paged({ direction: 'asc' })).toEqual(['Cedar', 'Ash', 'Yew', 'Birch', 'Oak']);
    expect(await paged({ owing: true })).toEqual(['Oak', 'Birch', 'Yew']);
  });

  it('refuses bad details beside their fields', async () => {
    const owner = await signUpOwner(server);
    const bad = { name: ' ', email: 'nobody', daysToPay: -1, taxRatePct: 31 };
    expect(await refusedAt(owner.post(`${owner.yard}/customers`, bad))).toEqual([
      400,
      ...Object.keys(bad),
    ]);
  });

  it('is deleted if nothing refers to it, and archived otherwise', async () => {
    const owner = await signUpOwner(server);
    const [unused, used] = [await addCustomer(owner), await addCustomer(owner, { name: 'Used' })];
    await sentInvoice(owner, chosen(used));
    for (const { id } of [unused, used]) await ok(owner.delete(`/customers/${id}`));
    expect((await owner.get(`/customers/${unused.id}`)).status).toBe(404);
    expect(await names(owner)).toEqual([]);
    expect(await names(owner, { archived: true })).toEqual(['Used']);
    expect(await names(owner, { owing: true })).toEqual(['Used']);
    const another = () => owner.post(`${owner.yard}/invoices`, { customerId: used.id, lines: [] });
    expect(await refusedAt(another())).toEqual([400, 'customerId']);
    await ok(owner.patch(`/customers/${used.id}`, { archived: false }));
    await ok(another());
  });

  it('is made for an account, listed on approval, and unlinked when the account goes', async () => {
    const owner = await signUpOwner(server);
    const renter = await signUp(server, 'Rita');
    const rental = await requestRental(renter, await addListing(owner));
    expect(await listed(owner)).toEqual([]);
    const bill = owner.post(`${owner.yard}/invoices`, { customerUserId: renter.id, lines: [] });
    expect(await refusedAt(bill)).toEqual([400, 'customerUserId']);
    await ok(owner.post(`/rentals/${rental.id}/approve`));
    expect(await listed(owner)).toMatchObject([
      { name: 'Rita', userId: renter.id, key: renter.id, email: '' },
    ]);
    await ok(renter.post(`/rentals/${rental.id}/cancel`));
    await ok(renter.post('/me/delete', { password: PASSWORD }));
    expect(await listed(owner)).toMatchObject([{ name: 'Rita', userId: null }]);
  });
});

describe('an invoice', () => {
  it("takes an exempt customer's terms, and keeps them when the customer changes", async () => {
    const owner = await signUpOwner(server);
    const school = await addCustomer(owner, {
      name: 'School',
      taxRatePct: 0,
      daysToPay: 30,
      address: '1 Hill Rd',
    });
    const invoice = await sentInvoice(owner, chosen(school));
    expect(invoice).toMatchObject({
      customerId: school.id,
      customerName: 'School',
      customerDetails: '1 Hill Rd',
      tax: 0,
      dueDate: '2027-04-09',
    });
    await ok(
      owner.patch(`/customers/${school.id}`, { name: 'Academy', taxRatePct: null, daysToPay: 7 }),
    );
    expect(await reload(owner, invoice)).toEqual(invoice);
  });

  it("drops one customer's terms when another is chosen", async () => {
    const owner = await signUpOwner(server);
    const school = await addCustomer(owner, {
      name: 'School',
      taxRatePct: 0,
      address: '1 Hill Rd',
    });
    const draft = await draftInvoice(owner, chosen(school));
    const usual = { customerName: 'Acme', customerDetails: '', taxRatePct: 10 };
    expect(await ok(edit(owner, draft, chosen(await addCustomer(owner))))).toMatchObject(usual);
    await ok(edit(owner, draft, chosen(school)));
    expect(await ok(edit(owner, draft, { customerId: null, customerName: 'Acme' }))).toMatchObject(
      usual,
    );
  });

  it('belongs to the chosen record whatever name is typed over it, and never to one of another yard', async () => {
    const owner = await signUpOwner(server);
    const acme = await addCustomer(owner);
    const draft = await draftInvoice(owner, chosen(acme));
    await ok(edit(owner, draft, { customerName: 'Site office' }));
    const theirs = await addCustomer(await signUpOwner(server));
    expect(await refusedAt(edit(owner, draft, chosen(theirs)))).toEqual([400, 'customerId']);
    expect(await refusedAt(merge(owner, acme, theirs))).toEqual([400, 'intoId']);
    expect((await owner.get(`${owner.yard}/statement?customer=${theirs.id}`)).status).toBe(404);
    await ok(send(owner, draft));
    expect(await listed(owner)).toMatchObject([{ name: 'Acme', balance: 71500, invoiceCount: 1 }]);
  });

  it('goes to one customer however the name is typed', async () => {
    const owner = await signUpOwner(server);
    const spellings = ["O'Dell Paving", 'O’Dell paving', 'Ó´DELL  PAVING'];
    await Promise.all(spellings.map((customerName) => sentInvoice(owner, { customerName })));
    expect(await listed(owner)).toMatchObject([{ balance: 214500 }]);
  });

  it('keeps namesakes apart, and will not guess between them', async () => {
    const owner = await signUpOwner(server);
    const [north, south] = [
      await addCustomer(owner, { address: 'North' }),
      await addCustomer(owner, { address: 'South' }),
    ];
    await sentInvoice(owner, chosen(north));
    await ok(payCash(owner, await sentInvoice(owner, chosen(south)), 1500));
    expect(await statementOf(owner, north.id)).toMatchObject({
      customerDetails: 'North',
      closing: 71500,
    });
    expect(await statementOf(owner, south.id)).toMatchObject({
      customerDetails: 'South',
      closing: 70000,
    });
    await addCustomer(owner, { name: 'Aardvark' });
    const byBalance = await allPages(owner, `${owner.yard}/customers`, {
      sort: 'balance',
      limit: 1,
    });
    expect(byBalance.map(({ balance }) => balance)).toEqual([71500, 70000, 0]);
    const owing = { sort: 'balance', owing: true, limit: 1 };
    expect(await allPages(owner, `${owner.yard}/customers`, owing)).toEqual(byBalance.slice(0, 2));
    expect(await refusedAt(send(owner, await draftInvoice(owner)))).toEqual([400, 'customerName']);
  });

  it('questions another name on the reissue of a linked invoice', async () => {
    const { owner, customer, bill } = await yardWithCustomer(server);
    const { id } = await bill();
    await ok(owner.post(`/invoices/${id}/void`, { reason: 'Wrong customer' }));
    const draft = await ok(owner.post(`/invoices/${id}/reissue`));
    expect(await refusedAt(edit(owner, draft, { customerName: 'Other' }))).toEqual([
      400,
      'customerName',
    ]);
    await ok(edit(owner, draft, { customerName: 'Other', customerId: null }));
    expect(await ok(send(owner, draft))).toMatchObject({ customerUserId: null });
    expect((await customer.get(`/invoices/${draft.id}`)).status).toBe(403);
    expect(await statementOf(owner, customer.id)).toMatchObject({
      customerName: 'Test Renter',
      closing: 0,
    });
  });
});

describe('merging', () => {
  it('adds everything up under the survivor, changes no seal, and leads old ids and keys to it', async () => {
    const owner = await signUpOwner(server);
    const invoice = await sentInvoice(owner, { customerName: 'Acme Inc' });
    await ok(payCash(owner, invoice, 1500));
    const [before, history] = [await reload(owner, invoice), await historyOf(owner, invoice)];
    const between = await addCustomer(owner, {
      name: 'A.C.M.E.',
      phone: '555 0100',
      notes: 'Gate 4',
    });
    const survivor = await addCustomer(owner, { notes: 'Pays late' });
    await sentInvoice(owner, chosen(survivor));
    await ok(merge(owner, { id: invoice.customerId }, between));
    const merged = await ok(merge(owner, between, survivor));

    expect(merged).toMatchObject({
      id: survivor.id,
      balance: 141500,
      invoiceCount: 2,
      phone: '555 0100',
      notes: 'Pays late\n\nGate 4',
    });
    expect(await listed(owner)).toEqual([merged]);
    expect(await ok(owner.get(`/customers/${invoice.customerId}`))).toEqual(merged);
    expect(await reload(owner, invoice)).toEqual({ ...before, customerId: survivor.id });
    expect(await historyOf(owner, invoice)).toEqual(history);
    for (const customer of [survivor.id, between.id, invoice.customerId, 'name:acme inc']) {
      expect(await statementOf(owner, customer)).toMatchObject({
        customerName: 'Acme',
        closing: 141500,
      });
      expect(await allPages(owner, `${owner.yard}/invoices`, { customer })).toHaveLength(2);
      expect(await allPages(owner, `${owner.yard}/ledger`, { customer })).toHaveLength(1);
    }
    expect(await sentInvoice(owner, { customerName: 'acme inc' })).toMatchObject({
      customerId: survivor.id,
    });
    expect(await refusedAt(merge(owner, survivor, between))).toEqual([400, 'intoId']);
  });

  it('opens the merged invoices to the account that either had, but never joins two accounts', async () => {
    const { owner, customer, bill } = await yardWithCustomer(server);
    const [linked, walkIn] = [await bill(), await sentInvoice(owner, { customerName: 'Walk-in' })];
    await ok(payCash(owner, walkIn, 1500));
    const survivor = await ok(merge(owner, { id: linked.customerId }, { id: walkIn.customerId }));
    expect(survivor).toMatchObject({
      name: 'Walk-in',
      userId: customer.id,
      accountName: 'Test Renter',
    });
    expect(await allPages(customer, '/invoices')).toHaveLength(2);
    await ok(payByCard(customer, walkIn, 70000));
    expect(await allPages(customer, '/ledger')).toHaveLength(2);
    expect(
      checkHistory(await reload(customer, walkIn), await historyOf(customer, walkIn)).status,
    ).toBe('verified');

    const other = await signUp(server, 'Other');
    await ok(
      owner.post(`/rentals/${(await requestRental(other, await addListing(owner))).id}/approve`),
    );
    const [theirs] = await listed(owner, { q: 'Other' });
    expect(await refusedAt(merge(owner, theirs, survivor))).toEqual([409, 'intoId']);
  });

  it('loses nothing that is sent or paid meanwhile', async () => {
    const owner = await signUpOwner(server);
    const survivor = await addCustomer(owner);
    for (let round = 0; round < 4; round += 1) {
      const merged = await addCustomer(owner);
      const [draft, sent] = [
        await draftInvoice(owner, chosen(merged)),
        await sentInvoice(owner, chosen(merged)),
      ];
      await Promise.all([
        ok(merge(owner, merged, survivor)),
        ok(send(owner, draft)),
        ok(payCash(owner, sent, 71500)),
        sentInvoice(owner, chosen(merged)),
      ]);
    }
    expect(await listed(owner)).toMatchObject([{ invoiceCount: 12, balance: 572000 }]);
    expect(await statementOf(owner, survivor.id)).toMatchObject({ closing: 572000 });
    expect(await problemsFound(server)).toEqual([]);
  });
});

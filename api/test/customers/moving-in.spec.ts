import { createHash } from 'node:crypto';
import { checkHistory, invoiceDocument } from '@rigyard/core';
import sharp from 'sharp';
import request from 'supertest';
import { HeldRecordsService } from '../../src/billing/held/held-records.service';
import { wrongState } from '../../src/common/api-error';
import { problemsFound, summaryOf } from '../billing/books';
import { historyOf, line, payCash, reload, sentInvoice } from '../billing/fixtures';
import { allPages } from '../machines/fixtures';
import { ok, refusal, signUpMember, signUpOwner, useServer } from '../support';
import { addCustomer, merge } from './fixtures';

const server = useServer();

it('numbers invoices from a chosen start, until the first exists', async () => {
  const owner = await signUpOwner(server);
  await ok(owner.patch(owner.yard, { nextInvoiceNumber: 9000 }));
  await ok(owner.patch(owner.yard, { nextInvoiceNumber: 1042 }));
  expect(await sentInvoice(owner)).toMatchObject({ number: 'INV-01042' });
  expect(await refusal(owner.patch(owner.yard, { nextInvoiceNumber: 2000 }))).toEqual([
    409,
    'wrong_state',
  ]);
  expect(await ok(owner.get(owner.yard))).toMatchObject({
    nextInvoiceNumber: 1043,
    numberingLocked: true,
  });
  expect(await problemsFound(server)).toEqual([]);
});

it('freezes and seals the logo, phone and terms at sending', async () => {
  const owner = await signUpOwner(server);
  const plain = await sentInvoice(owner);
  const setLogo = (image: Buffer) =>
    owner.post(`${owner.yard}/logo`).attach('file', image, 'a.png');
  expect(await refusal(setLogo(Buffer.from('<svg/>')))).toEqual([400, 'invalid']);
  const create = { width: 60, height: 20, channels: 3, background: 'red' } as const;
  const { logoUrl } = await ok(setLogo(await sharp({ create }).png().toBuffer()));
  await ok(owner.patch(owner.yard, { phone: '555 0100', terms: 'Fuel <extra>' }));
  const sent = await sentInvoice(owner);
  await ok(owner.patch(owner.yard, { phone: '', terms: 'Other' }));
  await ok(owner.delete(`${owner.yard}/logo`));
  await ok(payCash(owner, sent, 100));

  const [invoice, entries] = [await reload(owner, sent), await historyOf(owner, sent)];
  const { body } = await request(server.url).get(logoUrl).expect(200);
  const logo = { url: logoUrl, sha256: createHash('sha256').update(body).digest('hex') };
  expect(invoice.seller).toMatchObject({ phone: '555 0100', terms: 'Fuel <extra>', logo });
  const { source } = invoiceDocument({
    invoice,
    entries,
    check: checkHistory(invoice, entries),
  }).markup;
  for (const part of [logoUrl, '555 0100', 'Fuel &lt;extra&gt;']) expect(source).toContain(part);
  expect(await reload(owner, plain)).toEqual(plain);
  expect(await problemsFound(server)).toEqual([]);

  for (const each of [invoice, plain]) {
    const altered = { ...each, seller: { ...each.seller, terms: 'No refunds' } };
    expect(checkHistory(altered, await historyOf(owner, each)).status).toBe('broken');
  }
});

it('keeps saved charges, restates them in a new currency, and shows a mechanic only labour and parts', async () => {
  const owner = await signUpOwner(server);
  const path = `${owner.yard}/saved-charges`;
  const labour = await ok(
    owner.post(path, { kind: 'labour', description: 'Shop labour', unitPrice: 9000 }),
  );
  const { id } = await ok(owner.post(path, { description: 'Delivery', unitPrice: 10000 }));
  await ok(owner.patch(`/saved-charges/${id}`, { unitPrice: 12000 }));
  expect(await allPages(await signUpMember(server, owner, 'mechanic'), path)).toEqual([labour]);
  await ok(owner.delete(`/saved-charges/${labour.id}`));
  await ok(owner.patch(owner.yard, { currency: 'JPY' }));
  expect(await allPages(owner, path)).toEqual([
    { id, kind: 'charge', description: 'Delivery', unitPrice: 120 },
  ]);
});

describe('importing customers', () => {
  const send = (owner, text: string, query = {}) =>
    owner
      .post(`${owner.yard}/customers/import`)
      .query(query)
      .attach('file', Buffer.from(text), 'customers.csv');
  const balances = async (owner) =>
    (await allPages(owner, `${owner.yard}/customers`)).map(({ name, balance, credit }) => [
      name,
      balance,
      credit,
    ]);
  const SHEET = `Customer no.,Company,Name,Street,City,Terms,Tax %,Balance,Balance date
17,Acme,Jo Vale,1 Hill Rd,Leeds,Net 30,0,"1,200.50",31/12/2026
18,Acme,,9 Mill Ln,York,,,80,01/02/2027
19,Birch,,,,COD,,(50.00),01/02/2027
20,Cole,,,,,,,
,Total,,,,,,"1,230.50",`;
  afterEach(() => jest.restoreAllMocks());

  it('brings balances forward as untaxed invoices and as credit', async () => {
    const owner = await signUpOwner(server);
    expect(await ok(send(owner, SHEET, { preview: true }))).toMatchObject({
      saved: false,
      asksFirstNumber: true,
      totals: { balance: 128050, credit: 5000 },
      customers: [
        { contactName: 'Jo Vale', address: '1 Hill Rd\nLeeds', daysToPay: 30, taxRatePct: 0 },
        {},
        { daysToPay: 0 },
        {},
      ],
    });
    expect(await balances(owner)).toEqual([]);
    await ok(send(owner, SHEET, { nextInvoiceNumber: 500 }));
    const opening = { sourceType: 'opening_balance', tax: 0, state: 'sent', overdue: true };
    expect(await allPages(owner, `${owner.yard}/invoices`)).toMatchObject([
      {
        ...opening,
        number: 'INV-00501',
        balance: 8000,
        issuedOn: '2027-02-01',
        dueDate: '2027-02-01',
      },
      { ...opening, number: 'INV-00500', balance: 120050, issuedOn: '2026-12-31' },
    ]);
    expect(await balances(owner)).toContainEqual(['Birch', 0, 5000]);
    expect(await summaryOf(owner, { from: '2026-01-01', to: '2027-03-10' })).toMatchObject({
      invoiced: 128050,
      broughtForward: 128050,
      heldImported: 5000,
      tax: 0,
      received: 0,
    });
    expect(await sentInvoice(owner, { customerName: 'cole' })).toMatchObject({
      number: 'INV-00502',
    });
    expect(await problemsFound(server)).toEqual([]);
  });

  it('keeps a reissued balance untaxed, and as old as it was', async () => {
    const owner = await signUpOwner(server);
    await ok(send(owner, 'Name,Balance,Balance date\nAcme,300,2026-12-31'));
    const [wrong] = await allPages(owner, `${owner.yard}/invoices`);
    await ok(owner.post(`/invoices/${wrong.id}/void`));
    const path = `/invoices/${(await ok(owner.post(`/invoices/${wrong.id}/reissue`))).id}`;
    expect(await refusal(owner.patch(path, { taxRatePct: 10 }))).toEqual([400, 'invalid']);
    await ok(owner.patch(path, { lines: [line(1, 35000)] }));
    expect(await ok(owner.post(`${path}/send`))).toMatchObject({
      dueDate: '2026-12-31',
      overdue: true,
    });
    expect(await summaryOf(owner)).toMatchObject({
      broughtForward: 35000,
      outstanding: 35000,
      tax: 0,
    });
  });

  it('doubles nothing: at the same moment, after a rename or merge, or with a detail corrected', async () => {
    const owner = await signUpOwner(server);
    await addCustomer(owner, { name: 'BIRCH' });
    await Promise.all([ok(send(owner, SHEET)), ok(send(owner, SHEET))]);
    await ok(send(owner, SHEET.replace('9 Mill', '19 Mill')));
    const [acme, , birch, cole] = await allPages(owner, `${owner.yard}/customers`);
    await ok(owner.patch(`/customers/${birch.id}`, { name: 'Silver' }));
    await ok(merge(owner, acme, cole));
    const again = await ok(send(owner, SHEET.replace('(50.00)', '-60')));
    expect(again.counts).toMatchObject({ customers: 0, skipped: 4 });
    expect(again.warnings).toContainEqual({
      row: 4,
      message: expect.stringMatching(/50\.00, which stays/),
    });
    expect(await balances(owner)).toHaveLength(3);
    expect(await balances(owner)).toContainEqual(['Silver', 0, 5000]);
    expect(await allPages(owner, `${owner.yard}/invoices`)).toHaveLength(2);
  });

  it('reads a credit however the books write it', async () => {
    const written = [
      '-5',
      '−5.00',
      '$-5',
      '-$5',
      '($5.00)',
      '$ (5)',
      '5.00-',
      '5 CR',
      '5 Dr',
      '5.-',
    ];
    const text = `Name;Balance\n${written.map((amount, at) => `C${at};${amount}`).join('\n')}`;
    const { customers } = await ok(send(await signUpOwner(server), text, { preview: true }));
    expect(customers.map(({ balance, credit }) => balance - credit)).toEqual([
      ...Array(8).fill(-500),
      500,
      500,
    ]);
  });

  it('names each problem by its row, and saves nothing', async () => {
    const owner = await signUpOwner(server);
    const text = `Name,Email,Balance,Date,Tax rate
Good,,5,2027-01-01,
A,nobody,,,
B,,€5,2027-01-01,
C,,5,01/02/2027,
D,,5,2027-04-01,
E,,,,0.2
,,5,2027-01-01,
good,,7,2027-01-01,
F,,TBC,,`;
    const { saved, problems } = await ok(send(owner, text));
    expect([saved, ...problems.map(({ row }) => row)]).toEqual([false, 3, 4, 5, 6, 7, 8, 9, 10]);
    expect(await balances(owner)).toEqual([]);
  });

  it('leaves no customer, money or gap in the numbers when it fails at the end', async () => {
    const owner = await signUpOwner(server);
    await sentInvoice(owner, { customerName: 'Birch' });
    const held = server.app.get(HeldRecordsService);
    const save = held.importCredits.bind(held);
    jest.spyOn(held, 'importCredits').mockImplementation(async (...given) => {
      await save(...given);
      throw wrongState('Cut short');
    });
    expect(
      await refusal(
        send(owner, SHEET.replace('31/12/2026', '10/03/2027').replaceAll('01/02', '21/02')),
      ),
    ).toEqual([409, 'wrong_state']);
    expect(await balances(owner)).toEqual([['Birch', 71500, 0]]);
    expect(await sentInvoice(owner)).toMatchObject({ number: 'INV-00002' });
    expect(await problemsFound(server)).toEqual([]);
  });
});

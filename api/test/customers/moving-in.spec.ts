import { createHash } from 'node:crypto';
import { checkHistory, invoiceDocument } from '@rigyard/core';
import sharp from 'sharp';
import request from 'supertest';
import { problemsFound } from '../billing/books';
import { historyOf, payCash, reload, sentInvoice } from '../billing/fixtures';
import { allPages } from '../machines/fixtures';
import { ok, refusal, signUpMember, signUpOwner, useServer } from '../support';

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

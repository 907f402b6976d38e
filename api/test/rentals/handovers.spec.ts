import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { checkHandover, HANDOVER_LIMITS, isSealedPhoto, LIMITS, sealOfTerms } from '@rigyard/core';
import sharp from 'sharp';
import { backUp } from '../../src/backups/backup';
import { restore } from '../../src/backups/restore';
import { Database } from '../../src/database/database';
import { problemsFound } from '../billing/books';
import { linkTo, visit } from '../links/fixtures';
import { addMaintenance } from '../machines/fixtures';
import {
  clientOf,
  ok,
  PASSWORD,
  refusal,
  signUp,
  signUpMember,
  signUpOwner,
  useServer,
} from '../support';
import { connectToThrowAway } from '../support/databases';
import { startStandIn } from '../support/stand-in';
import { addWorkOrder } from '../work-orders/fixtures';
import { addListing, counterOf, day, rentalIn, sendHandoverPhoto } from './fixtures';

const server = useServer();
const SIGNATURE = 'M40 200L90 80L140 210M10 10L10 10';
const TERMS = 'Return it <b>full</b>.';

let owner, at, image;
beforeEach(async () => {
  owner = await signUpOwner(server);
  at = await counterOf(server, owner);
  image ??= await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
});

const handoversOf = ({ id }, who = owner) => ok(who.get(`/rentals/${id}/handovers`));
const addPhoto = (rental, direction = 'out') =>
  ok(sendHandoverPhoto(owner, rental, direction, image));
const note = (rental, direction, text = 'Scratch') =>
  at.act(rental, 'handovers/notes', { direction, note: text });
const pathOf = ({ photos }) => photos[0].replace('/api/v1', '');
const rentalOut = async () => (await at.out(3)).rentals[0];

async function linkedPage(rental) {
  const { id } = await at.send({ id: (await at.rental(rental)).invoiceId });
  return `/api/v1/shared/${(await linkTo(owner, `/invoices/${id}`)).token}/invoices/${id}/handovers`;
}

describe('a handover', () => {
  it('shows both sides what was noted and added, under the terms as they stood', async () => {
    const renter = await signUp(server);
    const rental = await rentalIn('approved', owner, renter, await addListing(owner));
    await ok(owner.patch(owner.yard, { terms: TERMS }));
    await addPhoto(rental);
    const noted = { hourMeter: 12.5, fuelPct: 100, signedBy: 'Site foreman', signature: SIGNATURE };
    await ok(
      at.act(rental, 'check-out', { ...noted, condition: 'Clean', termsSeal: sealOfTerms(TERMS) }),
    );
    await ok(owner.patch(owner.yard, { terms: 'Other terms' }));
    await at.back(rental, 3, { fuelPct: 0 });
    await ok(note(rental, 'back', 'Cracked <lamp>'));

    const seen = await handoversOf(rental, renter);
    expect(seen).toEqual(await handoversOf(rental));
    expect(seen.out.entries).toMatchObject([
      { position: 1, facts: null, photoId: expect.any(String) },
      { position: 2, facts: { ...noted, on: day(1), terms: TERMS }, note: 'Clean' },
    ]);
    expect(seen.back.entries).toMatchObject([
      { facts: { on: day(3), fuelPct: 0, hourMeter: null, terms: '' } },
      { note: 'Cracked <lamp>' },
    ]);
    expect([seen.out, seen.back].map(checkHandover)).toEqual(['intact', 'intact']);

    const { text } = await visit(server, await linkedPage(rental));
    for (const part of ['Return it &lt;b&gt;full', 'Cracked &lt;lamp&gt;', SIGNATURE, '>0%'])
      expect(text).toContain(part);
  });

  it('prints what was added after the signature below it', async () => {
    const rental = await rentalIn('approved', owner, await signUp(server), await addListing(owner));
    await addPhoto(rental);
    const signed = { condition: 'Spotless', signedBy: 'Site foreman', signature: SIGNATURE };
    await ok(at.act(rental, 'check-out', { ...signed, termsSeal: sealOfTerms('') }));
    await ok(note(rental, 'out', 'Second bucket'));
    await addPhoto(rental);
    await at.back(rental, 3);

    const { text } = await visit(server, await linkedPage(rental));
    const places = ['Spotless', 'photo 1', SIGNATURE, 'Second bucket', 'photo 2'].map((part) =>
      text.indexOf(part),
    );
    expect(places).not.toContain(-1);
    expect(places).toEqual(places.toSorted((a, b) => a - b));
  });

  it('refuses a signature under terms that have changed, or one that is no drawing', async () => {
    const [rental] = (await ok(at.ask([await at.machine()], 3))).rentals;
    const checkOut = (body) => refusal(at.act(rental, 'check-out', body));
    expect(await checkOut({ signature: SIGNATURE, termsSeal: sealOfTerms(TERMS) })).toEqual([
      409,
      'edit_conflict',
    ]);
    expect(await checkOut({ signature: '"/><script>' })).toEqual([400, 'invalid']);
    expect(await refusal(note(rental, 'back'))).toEqual([409, 'wrong_state']);
    expect((await at.rental(rental)).state).toBe('approved');
    expect((await handoversOf(rental)).out.entries).toEqual([]);
  });

  it('is kept for both machines of a swap', async () => {
    const rental = await rentalOut();
    const swap = { machineId: (await at.machine()).id, fuelPct: 90, returned: { fuelPct: 10 } };
    const next = await ok(at.act(rental, 'swap', swap));
    expect((await handoversOf(rental)).back.entries[0].facts.fuelPct).toBe(10);
    expect((await handoversOf(next)).out.entries[0].facts.fuelPct).toBe(90);
  });

  it('puts a charge made at the return on the last bill', async () => {
    const fuel = { description: 'Fuel', qty: 1, unitPrice: 4000 };
    const { id, rentals } = await at.out(1, 1, { charges: [fuel] });
    const request = { rentals: [{ rentalId: rentals[0].id }], charges: [fuel] };
    const { invoices } = await ok(owner.post(`/contracts/${id}/return`, request));
    expect(invoices).toMatchObject([{ total: 19800 }]);
  });

  it('outlasts its renter’s account, its machine and a merge of its customer', async () => {
    const renter = await signUp(server);
    const paid = await rentalIn('completed', owner, renter, await addListing(owner));
    const [neverOut] = (await ok(at.ask([await at.machine()], 3))).rentals;
    const rentals = [paid, neverOut, await rentalOut()];
    for (const rental of rentals) await addPhoto(rental);
    const all = () => Promise.all(rentals.map((rental) => handoversOf(rental)));
    const before = await all();

    await ok(renter.post('/me/delete', { password: PASSWORD }));
    await ok(at.act(neverOut, 'cancel'));
    await ok(owner.delete(`/machines/${neverOut.machineId}`));
    const { id: intoId } = await ok(
      owner.post(`${owner.yard}/customers`, { name: 'Hill Groundworks' }),
    );
    await ok(owner.post(`/customers/${at.customer.id}/merge`, { intoId }));
    await server.runJobs();
    expect(await all()).toEqual(before);
    expect(await problemsFound(server)).toEqual([]);
  });

  it('cannot be changed, and shows a change made behind the triggers', async () => {
    const rental = await rentalOut();
    const record = await ok(note(rental, 'out'));
    for (const statement of [
      `UPDATE handover_entries SET note = ''`,
      'DELETE FROM handover_entries',
      'TRUNCATE handover_entries',
    ])
      await expect(server.sql(statement)).rejects.toThrow('only added to');

    const [first, second] = record.entries;
    const changed = [
      ...Object.keys(first).map((field) => ({ ...first, [field]: 'other' })),
      ...Object.keys(first.facts).map((field) => ({
        ...first,
        facts: { ...first.facts, [field]: 7 },
      })),
      second,
    ];
    for (const entry of changed)
      expect(checkHandover({ ...record, entries: [entry] })).toBe('broken');

    const rewrite = (text) =>
      server.sql(`DO $$ BEGIN
        ALTER TABLE handover_entries DISABLE TRIGGER USER;
        UPDATE handover_entries SET note = '${text}' WHERE seal = '${second.seal}';
        ALTER TABLE handover_entries ENABLE TRIGGER USER; END $$`);
    await rewrite('Dent');
    expect(await problemsFound(server)).toEqual([
      expect.stringContaining('does not match its seal'),
    ]);
    await rewrite(second.note);
  });
});

describe('a handover’s photo', () => {
  it('goes only to the two sides, as a download', async () => {
    const renter = await signUp(server);
    const rental = await rentalIn('active', owner, renter, await addListing(owner));
    const record = await addPhoto(rental);
    const { headers, body } = await renter.get(pathOf(record));
    expect(isSealedPhoto(record.entries[1], body)).toBe(true);
    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': expect.stringContaining('sandbox'),
    });
    expect((await (await signUp(server)).get(pathOf(record))).status).toBe(403);
    expect((await clientOf(server).get(pathOf(record))).status).toBe(401);

    const other = await rentalOut();
    const throughOwnRental = pathOf(await addPhoto(other)).replace(other.id, rental.id);
    expect((await renter.get(throughOwnRental)).status).toBe(404);
    const [{ path }] = await server.sql('SELECT path FROM attachments WHERE owner_id = $1', [
      rental.id,
    ]);
    expect((await renter.get(path.replace('files', '/photos'))).status).toBe(404);
  });

  it('opens through the link of its own contract’s bill, and no other', async () => {
    const [own, other] = [await rentalOut(), await rentalOut()];
    const { entries } = await addPhoto(own);
    for (const rental of [own, other]) await at.back(rental, 1);
    const [page, otherPage] = [await linkedPage(own), await linkedPage(other)];
    const [, href] = /<a href="handovers([^"]+)"/.exec((await visit(server, page)).text);
    expect(isSealedPhoto(entries[1], (await visit(server, page + href)).body)).toBe(true);
    expect((await visit(server, `${page}${href}?small=true`)).type).toBe('image/jpeg');
    const otherToken = `${otherPage.split('/invoices')[0]}/invoices${page.split('/invoices')[1]}`;
    for (const path of [otherPage + href, otherToken, otherToken + href])
      expect((await visit(server, path)).status).toBe(404);
  });

  it('must be a photo, within the limits', async () => {
    const rental = await rentalOut();
    const send = (file) => sendHandoverPhoto(owner, rental, 'out', file);
    expect(await refusal(send(Buffer.from('<html></html>')))).toEqual([400, 'invalid']);
    expect((await send(Buffer.alloc(LIMITS.photoBytes + 1))).body.message).toBe(
      'The limit for a photo is 25 MB.',
    );
    for (let count = 0; count < HANDOVER_LIMITS.photos; count++) await addPhoto(rental);
    expect((await send(image)).body.message).toBe('A handover can have 24 photos.');
  });

  it('is reported when its file is replaced or lost', async () => {
    const { entries } = await addPhoto(await rentalOut());
    const [{ path }] = await server.sql('SELECT path FROM attachments WHERE id = $1', [
      entries[1].photoId,
    ]);
    const file = join(server.dataDir, path);
    const original = readFileSync(file);
    writeFileSync(file, image);
    expect(await problemsFound(server)).toEqual([
      expect.stringContaining('a photo that was changed'),
    ]);
    rmSync(file);
    expect(await problemsFound(server)).toEqual([
      expect.stringContaining('a photo that is missing'),
    ]);
    writeFileSync(file, original);
  });

  it('survives backup and restore', async () => {
    const rental = await rentalOut();
    const record = await addPhoto(rental);
    const lend = (connection) => async () => ({ ...connection, close() {} });
    const file = join(server.dataDir, 'yard.backup');
    await backUp(lend(server.app.get(Database).connection), server.dataDir, file);
    const restored = await startStandIn({}, async ({ DATA_DIR: dataDir }) => {
      const connection = await connectToThrowAway();
      await restore({ connect: lend(connection), databaseName: 'it', dataDir }, file);
      return connection;
    });
    try {
      const { token } = await ok(
        clientOf(restored).post('/auth/sign-in', { email: owner.email, password: PASSWORD }),
      );
      const again = clientOf(restored, token);
      expect((await handoversOf(rental, again)).out).toEqual(record);
      expect(isSealedPhoto(record.entries[1], (await again.get(pathOf(record))).body)).toBe(true);
    } finally {
      await restored.close();
    }
  }, 120_000);
});

it('gives a mechanic the recent work on an order’s machine, and none of its money', async () => {
  const mechanic = await signUpMember(server, owner, 'mechanic');
  const machine = await at.machine({ serial: 'SN-7', dailyRate: 731731, purchasePrice: 731731 });
  for (let count = 1; count <= 6; count++)
    await addMaintenance(owner, machine, {
      date: day(-count),
      description: `Job ${count}`,
      cost: 731731,
    });
  const path = `/work-orders/${(await addWorkOrder(owner, machine, { assigneeUserId: mechanic.id })).id}`;
  const [order, { records }] = [
    await ok(mechanic.get(path)),
    await ok(mechanic.get(`${path}/recent-work`)),
  ];
  expect(order.machine.serial).toBe('SN-7');
  expect(records.map(({ description }) => description)).toEqual(
    [1, 2, 3, 4, 5].map((count) => `Job ${count}`),
  );
  expect(JSON.stringify([order, records])).not.toContain('731731');
  await ok(owner.post(`${path}/cancel`));
  expect(await ok(mechanic.get(`${path}/recent-work`))).toEqual({ records: [] });
});

import { createHash, randomBytes } from 'node:crypto';
import { existsSync, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { photoName, thumbnailOf } from '@rigyard/core';
import express from 'express';
import sharp from 'sharp';
import request from 'supertest';
import { publicUrlOf } from '../../src/attachments/attachment';
import { AttachmentsService } from '../../src/attachments/attachments.service';
import { withBackupLock } from '../../src/common/backup-lock';
import { Database } from '../../src/database/database';
import { ok, refusal, signUpOwner, useServer } from '../support';
import { addMachine } from './fixtures';

const server = useServer();

let owner, machine;
beforeEach(async () => {
  owner = await signUpOwner(server);
  machine = await addMachine(owner);
});
const plain = (width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });
const upload = (file) =>
  owner.post(`/machines/${machine.id}/photos`).attach('file', file, 'photo.jpg');
const addPhoto = async () => (await ok(upload(await plain().png().toBuffer()))).photos.at(-1);
const download = (url) => request(server.url).get(url);
const folder = () => join(server.dataDir, 'photos');

it('stores a 9 MB phone photo upright, resized and without its metadata', async () => {
  const photo = await sharp(randomBytes(4000 * 3000 * 3), {
    raw: { width: 4000, height: 3000, channels: 3 },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg({ quality: 90, optimiseCoding: false })
    .toBuffer();
  expect(photo.length).toBeGreaterThan(9e6);
  const [url] = (await ok(upload(photo))).photos;

  const [full, small] = [await download(url), await download(thumbnailOf(url))];
  expect(full.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': expect.stringContaining('immutable'),
  });
  const { width, height, exif, orientation } = await sharp(full.body).metadata();
  expect([width, height, exif, orientation]).toEqual([1200, 1600, undefined, undefined]);
  expect(await sharp(small.body).metadata()).toMatchObject({ width: 480, height: 640 });
});

it('refuses what is no readable photo, whatever its name', async () => {
  const jpeg = await sharp(randomBytes(30_000), { raw: { width: 100, height: 100, channels: 3 } })
    .jpeg()
    .toBuffer();
  const files = [
    Buffer.concat([Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), Buffer.alloc(400)]),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    jpeg.subarray(0, jpeg.length / 2),
    Buffer.alloc(0),
  ];
  for (const file of files) {
    const { status, body } = await upload(file);
    expect([status, body.message]).toEqual([400, expect.stringContaining('HEIC')]);
  }
  expect(await ok(owner.get(`/machines/${machine.id}`))).toEqual(machine);
});

it('names the limits of size and pixels', async () => {
  const vast = await plain().jpeg().toBuffer();
  // The frame header's height and width.
  const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt16BE(10_001, frame + 5);
  vast.writeUInt16BE(10_000, frame + 7);
  expect((await upload(vast)).body).toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('100 megapixels'),
  });
  expect((await upload(Buffer.alloc(25 * 1024 * 1024 + 1))).body.message).toContain('25 MB');
});

it('refuses by its header a progressive photo that would take too much memory', async () => {
  const vast = await plain().jpeg({ progressive: true }).toBuffer();
  const frame = vast.indexOf(Buffer.from([0xff, 0xc2]));
  vast.writeUInt16BE(9000, frame + 5);
  vast.writeUInt16BE(9000, frame + 7);
  const { status, body } = await upload(vast);
  expect([status, body.message]).toEqual([413, expect.stringContaining('progressive')]);
});

it('takes six photos of seven sent at once, and refuses more without reading them', async () => {
  const png = await plain().png().toBuffer();
  const before = readdirSync(folder()).length;
  const answers = await Promise.all(Array.from({ length: 7 }, () => refusal(upload(png))));
  expect(answers.filter(([status]) => status > 201)).toEqual([[409, 'wrong_state']]);
  expect(readdirSync(folder())).toHaveLength(before + 12);
  expect(await refusal(upload(Buffer.from('no photo')))).toEqual([409, 'wrong_state']);
});

it('erases nothing during a backup, and later sweeps up only its own files', async () => {
  const name = photoName(await addPhoto());
  const foreign = `${'0'.repeat(32)}.jpg`;
  writeFileSync(join(folder(), foreign), 'of another database');
  const present = () => [name, foreign].map((file) => existsSync(join(folder(), file)));
  await withBackupLock(server.dataDir, async () => {
    await ok(owner.delete(`/machines/${machine.id}/photos/${name}`));
    server.setClock('2027-03-10T14:00:00Z');
    await server.runJobs();
  });
  expect(present()).toEqual([true, true]);
  await server.runJobs();
  expect(present()).toEqual([false, true]);
});

it("refuses uploads past a business's quota, and still serves what it has", async () => {
  const png = await plain().png().toBuffer();
  const first = () => ok(upload(png).set('Idempotency-Key', 'first'));
  const [url] = (await first()).photos;
  const before = readdirSync(folder());
  await server.sql('UPDATE attachments SET bytes = $1 WHERE owner_id = $2', [
    50_000 * 2 ** 20 - 10,
    machine.id,
  ]);
  const { status, body } = await upload(png);
  expect([status, body.fields.file]).toEqual([409, expect.stringContaining('50,000 MB')]);
  expect((await first()).photos).toEqual([url]);
  expect([(await download(url)).status, readdirSync(folder())]).toEqual([200, before]);
  await ok(owner.delete(`/machines/${machine.id}/photos/${photoName(url)}`));
  await ok(upload(png));
});

describe('a private file', () => {
  const PDF = '%PDF-1.4\n<script>alert(1)</script>\n%%EOF\n';
  const record = () => ({ kind: 'machine_document', id: machine.id }) as const;
  function store(content) {
    const uploadPath = join(server.dataDir, 'sent');
    writeFileSync(uploadPath, content);
    return server.app.get(AttachmentsService).store(
      { businessId: machine.businessId, owner: record(), uploadPath },
      (work) => server.app.get(Database).transaction(work),
      async (attachment) => attachment,
    );
  }

  it('is stored with its hash, and sent only as a download of its own record', async () => {
    const { id, path, ...stored } = await store(PDF);
    const sha256 = createHash('sha256').update(PDF).digest('hex');
    expect(stored).toMatchObject({ mediaType: 'application/pdf', bytes: PDF.length, sha256 });

    const attachments = server.app.get(AttachmentsService);
    const name = 'Test 3/27 "A".html';
    const route = express().use(async (_, response) =>
      (await attachments.download(record(), id, response, { name })).getStream().pipe(response),
    );
    const { headers, body } = await request(route).get('/').responseType('blob');
    expect(String(body)).toBe(PDF);
    expect(headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename="Test 3-27 \\"A\\".html.pdf"',
      'content-security-policy': expect.stringContaining('sandbox'),
    });
    const other = { ...record(), id: (await addMachine(owner)).id };
    await expect(attachments.download(other, id, undefined, { name })).rejects.toThrow('not found');

    await attachments.release(record());
    await server.runJobs();
    expect(existsSync(join(server.dataDir, path))).toBe(false);
  });

  it('has no public address, and is judged by its content', async () => {
    const photo = await store(await plain().png().toBuffer());
    expect([photo.mediaType, (await download(publicUrlOf(photo))).status]).toEqual([
      'image/jpeg',
      404,
    ]);
    await expect(store(PDF.slice(0, 30))).rejects.toThrow('not a PDF or photo');
    expect(await refusal(upload(Buffer.from(PDF)))).toEqual([400, 'invalid']);
  });
});

it('adds one photo when an upload is replayed', async () => {
  const png = await plain().png().toBuffer();
  const send = () => ok(upload(png).set('Idempotency-Key', 'photo'));
  const [first, second] = await Promise.all([send(), send()]);
  expect([second, await ok(owner.get(`/machines/${machine.id}`))]).toEqual([first, first]);
});

it('keeps no upload once it is answered, and sweeps up those that a crash left', async () => {
  const uploads = join(server.dataDir, 'uploads');
  for (const name of ['crashed', 'arriving']) writeFileSync(join(uploads, name), '');
  utimesSync(join(uploads, 'crashed'), 0, 0);
  await addPhoto();
  await upload(Buffer.from('no photo')).expect(400);
  server.setClock('2027-04-01T00:00:00Z');
  await server.runJobs();
  expect(readdirSync(uploads)).toEqual(['arriving']);
});

it('reorders and removes, and erases the files that nothing uses', async () => {
  const [a, b, c] = [await addPhoto(), await addPhoto(), await addPhoto()];
  const path = `/machines/${machine.id}/photos`;
  expect((await ok(owner.put(path, { photos: [c, '/elsewhere.jpg', a] }))).photos).toEqual([
    c,
    a,
    b,
  ]);
  expect((await ok(owner.delete(`${path}/${photoName(a)}`))).photos).toEqual([c, b]);
  await ok(owner.delete(`/machines/${(await addMachine(owner)).id}/photos/${photoName(b)}`));
  await server.runJobs();
  const statuses = () =>
    Promise.all([a, b, thumbnailOf(c)].map(async (url) => (await download(url)).status));
  expect(await statuses()).toEqual([404, 200, 200]);

  await ok(owner.delete(`/machines/${machine.id}`));
  await server.runJobs();
  expect(await statuses()).toEqual([404, 404, 404]);
  expect((await download(a)).headers['cache-control']).toBe('no-store');
});

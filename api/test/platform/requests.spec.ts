import { AsyncLocalStorage, AsyncResource } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import request from 'supertest';
import { webApp } from '../../src/common/http/web-app';
import { clientOf, ok, refusal, signUp, signUpOwner, useServer } from '../support';

const server = useServer();
const yard = { name: 'North Yard', currency: 'USD', taxRatePct: 8.875, timeZone: 'UTC' };
const businessesOf = async (account) => (await ok(account.get('/me'))).memberships.length;

it('makes requests and responses with the prototypes that Express would give them', async () => {
  let born;
  server.app.getHttpServer().prependOnceListener('request', (...pair) => {
    born = pair.map((made) => [made, Object.getPrototypeOf(made)]);
  });
  await signUp(server);
  expect(born.map(([made, prototype]) => Object.getPrototypeOf(made) === prototype)).toEqual([
    true,
    true,
  ]);
});

it('binds a callback to its context, its object and its arguments as Node does', () => {
  const context = new AsyncLocalStorage();
  function read(...args) {
    return [context.getStore(), this.name, ...args];
  }
  const [free, fixed] = context.run('first', () => [
    AsyncResource.bind(read),
    AsyncResource.bind(read, 'test', { name: 'fixed' }),
  ]);
  const caller = { name: 'caller', free, fixed };
  expect(context.run('second', () => [caller.free(1, 2), caller.fixed()])).toEqual([
    ['first', 'caller', 1, 2],
    ['first', 'fixed'],
  ]);
});

describe('access', () => {
  it('tells no token, not yours and not there apart', async () => {
    const [owner, other] = [await signUpOwner(server), await signUp(server)];
    expect(await refusal(clientOf(server).get(owner.yard))).toEqual([401, 'unauthenticated']);
    expect(await refusal(clientOf(server, 'forged').get(owner.yard))).toEqual([
      401,
      'unauthenticated',
    ]);
    expect(await refusal(other.get(owner.yard))).toEqual([403, 'not_permitted']);
    expect(await refusal(owner.get(`/businesses/${randomUUID()}`))).toEqual([404, 'not_found']);
    expect(await refusal(owner.get('/businesses/7'))).toEqual([404, 'not_found']);
    expect(await refusal(owner.get('/nowhere'))).toEqual([404, 'not_found']);
  });

  it('judges permission before it reads the input', async () => {
    const broken = clientOf(server).post('/businesses').type('json').send('{');
    expect(await refusal(broken)).toEqual([401, 'unauthenticated']);
  });
});

describe('input', () => {
  it('names each bad or unknown field', async () => {
    const { status, body } = await (
      await signUp(server)
    ).post('/businesses', { ...yard, taxRatePct: 31, vat: 1 });
    expect(status).toBe(400);
    expect(body.fields).toEqual({
      taxRatePct: 'Enter at most 30.',
      vat: 'This field is not known.',
    });
  });

  it('refuses broken, oversized and unexpected bodies', async () => {
    const account = await signUp(server);
    expect(await refusal(account.post('/businesses').type('json').send('{'))).toEqual([
      400,
      'invalid',
    ]);
    expect(await refusal(account.post('/businesses', []))).toEqual([400, 'invalid']);
    expect(await refusal(account.post('/auth/sign-out', { all: true }))).toEqual([400, 'invalid']);
    expect(await refusal(account.get('/businesses/%E0'))).toEqual([400, 'invalid']);
    const { status, body } = await account.post('/businesses', { name: 'x'.repeat(1024 * 1024) });
    expect([status, body.message]).toEqual([413, 'The limit for a request is 1 MB.']);
  });
});

describe('idempotency keys', () => {
  const create = (account, body) => account.post('/businesses', body).set('Idempotency-Key', 'one');

  it('gives the first answer again, also at the same moment and in another field order', async () => {
    const account = await signUp(server);
    const reordered = Object.fromEntries(Object.entries(yard).reverse());
    const answers = await Promise.all(
      [yard, reordered, yard, yard].map((body) => create(account, body)),
    );
    expect(answers.map(({ status, body }) => [status, body])).toEqual(
      Array(4).fill([201, answers[0].body]),
    );
    expect(await businessesOf(account)).toBe(1);
  });

  it('refuses the key for another request, but not for another account', async () => {
    const account = await signUp(server);
    await ok(create(account, yard));
    expect(await refusal(create(account, { ...yard, name: 'South' }))).toEqual([409, 'key_reused']);
    expect((await create(await signUp(server), yard)).status).toBe(201);
  });

  it('does not use a key up on a refusal', async () => {
    const account = await signUp(server);
    expect((await create(account, {})).status).toBe(400);
    expect((await create(account, yard)).status).toBe(201);
  });

  it('makes nothing twice after a lost reply', async () => {
    const account = await signUp(server);
    server.setSwitches({ loseReplies: 1 });
    await expect(create(account, yard)).rejects.toThrow('socket hang up');
    await ok(create(account, yard));
    expect(await businessesOf(account)).toBe(1);
  });
});

it('describes its routes and their fields in OpenAPI', async () => {
  const { body } = await request(server.url).get('/api/docs-json');
  expect(body.paths['/api/v1/businesses'].post.security).toEqual([{ bearer: [] }]);
  expect(body.components.schemas.CreateBusinessRequest).toMatchObject({
    required: ['name', 'currency', 'taxRatePct'],
    properties: { taxRatePct: { type: 'number', maximum: 30 } },
  });
});

it("sends the app's page to a browser that holds one of a later date", async () => {
  const build = mkdtempSync(join(tmpdir(), 'rigyard-test-'));
  writeFileSync(join(build, 'index.html'), 'This release');
  const { status, text } = await request(express().use(webApp(build)))
    .get('/invoices')
    .set('If-Modified-Since', 'Fri, 01 Jan 2100 00:00:00 GMT');
  rmSync(build, { recursive: true });
  expect([status, text]).toEqual([200, 'This release']);
});

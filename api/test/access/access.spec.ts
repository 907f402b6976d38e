import { PATH_METADATA } from '@nestjs/common/constants';
import { DiscoveryService } from '@nestjs/core';
import request from 'supertest';
import { ACCESS } from '../../src/common/access/access';
import { ok, useServer } from '../support';
import { CALLERS, ROUTES } from './routes';
import { buildYard, MONEY_FIGURES } from './yard';

const server = useServer();
let yard;
beforeAll(async () => {
  yard = await buildYard(server);
}, 60_000);

/** Permission is judged before input, so a write with an unknown field shows who may, and changes nothing. */
function attempt(caller, { method, path }) {
  const address = path.replace(/:(\w+)/g, (_, name) => yard.ids[name]);
  const body = method === 'GET' ? undefined : { unknownField: true };
  return yard.callers[caller][method.toLowerCase()](address, body);
}

describe('the table of routes', () => {
  const shapeOf = (method, path) =>
    `${method.toUpperCase()} ${path.replace(/^\/api\/v1|\?.*/g, '').replace(/:\w+|{\w+}/g, '*')}`;

  it('has every route that the API describes, and no other', async () => {
    const { paths } = await ok(request(server.url).get('/api/docs-json'));
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => shapeOf(method, path)),
    );
    const listed = new Set(ROUTES.map(({ method, path }) => shapeOf(method, path)));
    expect([...listed].sort()).toEqual(described.sort());
  });

  it('lets a bookkeeper change nothing of the business’s', () => {
    const writes = ROUTES.filter(
      ({ method, allowed }) =>
        method !== 'GET' && allowed.includes('bookkeeper') && !allowed.includes('rival'),
    );
    expect(writes.map(({ path }) => path)).toEqual(['/businesses/:business/leave']);
  });

  it('finds no route that declares no access', () => {
    const handlers = server.app
      .get(DiscoveryService)
      .getControllers()
      .map(({ instance }) => Object.getPrototypeOf(instance))
      .flatMap((controller) =>
        Object.getOwnPropertyNames(controller)
          .filter((name) => name !== 'constructor')
          .map((name) => controller[name]),
      )
      .filter((handler) => Reflect.hasMetadata(PATH_METADATA, handler));
    expect(handlers.length).toBeGreaterThan(100);
    expect(handlers.filter((handler) => !Reflect.hasMetadata(ACCESS, handler))).toEqual([]);
  });
});

it.each(ROUTES)('$method $path', async (route) => {
  const outcomes = async (statusOf) =>
    Object.fromEntries(await Promise.all(CALLERS.map(async (who) => [who, await statusOf(who)])));
  const letIn = route.method === 'GET' ? 200 : 400;
  const refused = (who) => (who === 'nobody' ? 401 : 403);
  expect(await outcomes(async (who) => (await attempt(who, route)).status)).toEqual(
    await outcomes((who) => (route.allowed.includes(who) ? letIn : refused(who))),
  );
});

describe('invoice, payment and earnings figures', () => {
  async function readable(caller) {
    // A link shows its figures to whoever was given it, whatever their role.
    const reads = ROUTES.filter(
      ({ method, path, allowed }) =>
        method === 'GET' && allowed.includes(caller) && !path.startsWith('/shared/'),
    );
    return Promise.all(
      reads.map(async (route) => [route.path, (await attempt(caller, route)).text ?? '']),
    );
  }

  /** In minor units, as JSON has them, or with decimals, as exports and sentences do. */
  const figuresIn = (text) =>
    Object.entries(MONEY_FIGURES)
      .filter(([, amount]) =>
        new RegExp(`(?<![\\w.-])${String(amount).replace(/\d\d$/, '\\.?$&')}(?![\\w-])`).test(text),
      )
      .map(([name]) => name);

  it('reach the owner', async () => {
    expect(figuresIn((await readable('owner')).join())).toEqual(Object.keys(MONEY_FIGURES));
  });

  it.each(['mechanic', 'operator', 'unassigned', 'removed', 'rival'])(
    'never reach the %s',
    async (caller) => {
      const leaks = (await readable(caller)).filter(
        ([, text]) => figuresIn(text).length > 0 || text.includes('INV-'),
      );
      expect(leaks).toEqual([]);
    },
  );

  it('are not in what a mechanic’s own writes answer', async () => {
    const { mechanic } = yard.callers;
    const order = `/work-orders/${await yard.openOrderFor(mechanic)}`;
    const answers = [
      await ok(mechanic.post(`${order}/start`)),
      await ok(mechanic.post(`${order}/complete`)),
    ];
    expect(figuresIn(JSON.stringify(answers))).toEqual([]);
  });
});

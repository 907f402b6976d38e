import fc from 'fast-check';
import request from 'supertest';
import { ok, useServer } from '../support';
import { ROUTES } from './routes';
import { buildYard } from './yard';

const server = useServer();
let yard, openApi;
beforeAll(async () => {
  yard = await buildYard(server);
  openApi = await ok(request(server.url).get('/api/docs-json'));
});

const malformed = fc.oneof(
  fc.constantFrom(
    null,
    '',
    ' ',
    '\u0000',
    '\ud800',
    "'%_\\",
    '2027-02-30',
    '2999-12-31',
    '1900-01-01',
  ),
  fc.constantFrom(-1, 0, 0.0001, 2 ** 31, 10 ** 12, 2 ** 53, 1e308, 'x'.repeat(3000), [[]], {
    constructor: 1,
  }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Mostly what the description asks for, so that a bad value gets past its neighbours. */
function valuesFor(schema) {
  const { $ref, allOf, type, format, example, properties, required = [], items } = schema;
  if (allOf) return valuesFor(allOf[0]);
  if ($ref) return valuesFor(openApi.components.schemas[$ref.split('/').at(-1)]);
  if (properties) {
    const fields = Object.entries(properties).map(([name, field]) => [
      name,
      fc.oneof({ arbitrary: valuesFor(field), weight: 4 }, { arbitrary: malformed, weight: 1 }),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: required });
  }
  if (items) return fc.array(valuesFor(items), { maxLength: 3 });
  if (schema.enum || example) return fc.constantFrom(...(schema.enum ?? [example]));
  if (format === 'date')
    return fc.constantFrom('1900-01-01', '2027-03-10', '2027-03-11', '2999-12-31');
  if (format === 'uuid')
    return fc.constantFrom(yard.ids.machine, yard.ids.invoice, yard.callers.customer.id);
  if (type === 'boolean') return fc.boolean();
  if (type === 'string') return fc.string({ unit: 'grapheme', minLength: 1 });
  return fc.constantFrom(schema.minimum ?? 0, 1, schema.maximum ?? 100);
}

function operationOf({ method, path }) {
  const shapeOf = (address) => address.replace(/^\/api\/v1|\?.*/g, '').replace(/:\w+|{\w+}/g, '*');
  const [, operations] = Object.entries(openApi.paths).find(
    ([address, methods]) => shapeOf(address) === shapeOf(path) && method.toLowerCase() in methods,
  );
  return operations[method.toLowerCase()];
}

// Routes that end an account's access, or remove a record, go last so that they hide nothing.
const turnOf = ({ method, path }) =>
  /sign-out|leave|close|me\/delete/.test(path)
    ? 2
    : Number(method === 'DELETE' || /archive/.test(path));

it.each(ROUTES.toSorted((a, b) => turnOf(a) - turnOf(b)))(
  '$method $path never fails on malformed input',
  async (route) => {
    const { parameters = [], requestBody } = operationOf(route);
    const inQuery = parameters.filter((parameter) => parameter.in === 'query');
    const json = requestBody?.content['application/json'];
    const inputs = fc.record({
      query: valuesFor({
        properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
      }),
      body: json ? valuesFor(json.schema) : fc.constant(undefined),
      file: fc.uint8Array(),
    });
    const address = route.path.split('?')[0].replace(/:(\w+)/g, (_, name) => yard.ids[name]);
    const caller = yard.callers[route.allowed[0]];

    for (const { query, body, file } of fc.sample(inputs, { seed: 1, numRuns: 12 })) {
      const texts = Object.entries(query).map(([name, value]) => [
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]);
      const sent = caller[route.method.toLowerCase()](
        `${address}?${new URLSearchParams(texts)}`,
        body,
      );
      if (requestBody && !json) sent.attach('file', Buffer.from(file), 'broken');
      expect({ query, body, failed: (await sent).status >= 500 }).toEqual({
        query,
        body,
        failed: false,
      });
    }
  },
);

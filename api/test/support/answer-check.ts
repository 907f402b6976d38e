import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Ajv from 'ajv';
import { DOCS_DIR } from '../../src/common/http/openapi';

/** From OpenAPI 3.0 to JSON Schema. Clients must bear new fields, but here each must be declared. */
function strictly(_key, schema) {
  if (schema?.type === 'object' && schema.properties) schema.additionalProperties ??= false;
  if (schema?.nullable !== true) return schema;
  delete schema.nullable;
  return { if: { type: 'null' }, else: schema };
}

const { paths, components } = JSON.parse(
  readFileSync(join(DOCS_DIR, 'openapi.json'), 'utf8').replaceAll('#/components/schemas/', ''),
  strictly,
);

const ajv = new Ajv({
  schemas: components.schemas,
  strict: false,
  validateSchema: false,
  inlineRefs: false,
  code: { optimize: false },
  formats: { int64: true, date: /^\d{4}-\d\d-\d\d$/, 'date-time': /^\d{4}-\d\d-\d\dT[\d:.]+Z$/ },
});

function problemOf({ responses }, response, body) {
  const { statusCode } = response;
  // The document says of all writes at once that a replay may have lost its answer.
  if (statusCode === 204 && response.getHeader('Idempotent-Replayed')) return undefined;
  const declared = responses[statusCode] ?? (statusCode >= 400 && responses.default);
  if (!declared) return 'the status is not declared';
  if (!declared.content) return undefined;
  const [type] = String(response.getHeader('Content-Type')).split(';');
  if (!declared.content[type]) return `${type} is not declared`;
  const { schema } = declared.content[type];
  if (schema.format === 'binary' || ajv.validate(schema, JSON.parse(body))) return undefined;
  return ajv.errors
    .map(
      ({ instancePath, message, params }) => `${instancePath} ${message} ${JSON.stringify(params)}`,
    )
    .join(', or ');
}

/** A request's header, for an answer that an earlier release stored in the shape of its day. */
export const STORED_EARLIER = 'X-Stored-Earlier';

/** Holds every answer of a server against the OpenAPI document. */
export class AnswerCheck {
  private readonly problems = new Set<string>();

  watch(request, response) {
    if (request.get(STORED_EARLIER)) return;
    const { end } = response;
    response.end = (body, ...rest) => {
      const path = String(request.route?.path).replace(/:(\w+)/g, '{$1}');
      const operation = paths[path]?.[request.method.toLowerCase()];
      const { statusCode } = response;
      const problem = operation && statusCode !== 304 && problemOf(operation, response, body);
      if (problem) this.problems.add(`${request.method} ${path} ${statusCode}: ${problem}`);
      return end.call(response, body, ...rest);
    };
  }

  /** Throws if any answer since the last call was not as declared. */
  assertAllFit() {
    const found = [...this.problems].slice(0, 20).join('\n');
    this.problems.clear();
    if (found) throw new Error(`Answers differ from their routes' return types:\n${found}`);
  }
}

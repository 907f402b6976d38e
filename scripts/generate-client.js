// Makes Prisma's client and the query builder's table types, both from api/prisma/schema.
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');

const SCHEMA = 'api/prisma/schema';

// Prisma's type, or its @db type: PostgreSQL's name for it, and what database/row-types.ts reads it as.
const TYPES = {
  String: ['text', 'string'],
  Uuid: ['uuid', 'string'],
  Boolean: ['boolean', 'boolean'],
  SmallInt: ['smallint', 'number'],
  Int: ['integer', 'number'],
  BigInt: ['bigint', 'number'],
  Float: ['double precision', 'number'],
  Decimal: ['numeric', 'number'],
  Date: ['date', 'core.Day'],
  Timestamptz: ['timestamp with time zone', 'core.Instant'],
  Json: ['jsonb', 'unknown'],
  Bytes: ['bytea', 'Buffer'],
};

const MODEL = /^model (\w+) \{$(.*?)^\}/gms;
const FIELD = /^(?: +\/\/\/ @type (.+)\r?\n)? +(\w+) +(\w+)(\[\]|\?)?(.*)$/gm;

function columnOf([, declared, field, prismaType, modifier, attributes]) {
  const [, type = prismaType, size = ''] = /@db\.(\w+)(\(.*?\))?/.exec(attributes) ?? [];
  if (!TYPES[type]) throw new Error(`${field}: use one of ${Object.keys(TYPES).join(', ')}`);
  const [sqlType, usual] = TYPES[type];
  const list = modifier === '[]' ? '[]' : '';
  const orNull = modifier === '?' ? ' | null' : '';
  const read = declared ?? usual;
  const written = { Json: `JsonText<${read}>`, Timestamptz: `${read} | Date` }[type] ?? read;
  return {
    name: /@map\("(\w+)"\)/.exec(attributes)?.[1] ?? field,
    read: `(${read})${list}${orNull}`,
    written: `(${written})${list}${orNull}`,
    definition: {
      type: sqlType + size.replaceAll(' ', '') + list,
      nullable: modifier === '?',
      hasDefault: attributes.includes('@default('),
    },
  };
}

function readTables() {
  const schema = readdirSync(SCHEMA).map((file) => readFileSync(`${SCHEMA}/${file}`, 'utf8'));
  const models = [...schema.join('\n').matchAll(MODEL)];
  const isRelation = ([, , , type]) => models.some(([, model]) => model === type);
  return models.map(([, model, body]) => ({
    name: /@@map\("(\w+)"\)/.exec(body)?.[1] ?? model,
    columns: [...body.matchAll(FIELD)].filter((field) => !isRelation(field)).map(columnOf),
  }));
}

function tablesModule(tables) {
  const listed = (describe) =>
    tables
      .map(({ name, columns }) => {
        const lines = columns.map((column) => `    ${column.name}: ${describe(column)},\n`);
        return `  ${name}: {\n${lines.join('')}  },`;
      })
      .join('\n');
  const typeOf = ({ read, written, definition }) =>
    `ColumnType<${read}, ${written}${definition.hasDefault ? ' | undefined' : ''}, ${written}>`;
  return `// Generated from ${SCHEMA}. Do not edit.
import type * as core from '@rigyard/core';
import type { ColumnType } from 'kysely';

export type JsonText<Shape> = string & { readonly jsonOf: Shape };

export interface Tables {
${listed(typeOf)}
}

export const COLUMN_DEFINITIONS = {
${listed(({ definition }) => JSON.stringify(definition))}
};
`;
}

execFileSync(
  process.execPath,
  [require.resolve('prisma/build/index.js'), 'generate', '--schema', SCHEMA, '--no-hints'],
  {
    stdio: 'inherit',
    // `generate` needs no schema engine, but downloads one unless this names an existing file.
    env: { ...process.env, CHECKPOINT_DISABLE: '1', PRISMA_SCHEMA_ENGINE_BINARY: process.execPath },
  },
);
writeFileSync('api/src/database/generated/tables.ts', tablesModule(readTables()));

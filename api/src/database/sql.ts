import type { Day } from '@rigyard/core';
import {
  expressionBuilder,
  Kysely,
  PostgresDialect,
  sql,
  type AliasableExpression,
  type Expression,
  type ExpressionBuilder,
  type RawBuilder,
  type Selectable,
  type SqlBool,
  type UpdateObject,
} from 'kysely';
import type { Statement } from './compile-once';
import type { JsonText, Tables } from './generated/tables';

export { sql, type Expression, type RawBuilder } from 'kysely';
export { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
export type { JsonText, Tables };

/** Builds queries that are checked against the schema. `Database` runs them. */
export const qb = new Kysely<Tables>({
  dialect: new PostgresDialect({
    pool: () =>
      Promise.reject(new Error('Give the query to Database, which knows the transaction')),
  }),
});

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
export type Changes<Table extends keyof Tables> = UpdateObject<Tables, Table>;
export type Subquery<Shape> = AliasableExpression<Shape>;
export type Condition = Expression<SqlBool>;
export type Value<Type> = Type | Expression<Type>;

/** The row that a select gives, or a query made by `compileOnce`. */
export type RowOf<Query> =
  Query extends Expression<infer Shape>
    ? Shape
    : Query extends (...given: never[]) => Statement<infer Shape>
      ? Shape
      : never;

/** For a piece of SQL outside its query: `aliased<{ i: 'invoices' }>().ref('i.total')`. */
export const aliased = <Aliases extends Record<string, keyof Tables>>(): ExpressionBuilder<
  Tables & { [Alias in keyof Aliases]: Tables[Aliases[Alias]] },
  keyof Aliases
> => expressionBuilder();

/** A value sent beside the statement. */
export const val = <const Type>(value: Type): RawBuilder<Type> => sql.val(value);

/** A constant written into the statement, where a partial index can see it. Never users' input. */
export const lit = <const Type>(constant: Type): RawBuilder<Type> => sql.lit(constant);

/** Constants for `in`, written as `lit` writes them. */
export const oneOf = <const Type>(constants: readonly Type[]): RawBuilder<Type> =>
  sql`(${sql.join(constants.map(lit))})`;

/** For `=`. One statement serves lists of any length, which `in` would not. */
export const anyOf = <Type>(values: Value<readonly Type[]>): RawBuilder<Type> =>
  sql`ANY(${values})`;

/** For a JSON column. The driver would take a bare list for a PostgreSQL array. */
export const json = <Shape>(value: Shape): JsonText<Shape> =>
  JSON.stringify(value) as JsonText<Shape>;

interface Casts {
  bigint: number;
  integer: number;
  'double precision': number;
  text: string;
  uuid: string;
  date: Day;
  timestamptz: string | Date;
}

/** Names a value's type where PostgreSQL cannot tell it, or would pick too narrow a one. */
export const cast = <Name extends keyof Casts, Type extends Casts[Name] | null>(
  value: Value<Type>,
  name: Name,
): RawBuilder<Type> => sql`${value}::${sql.raw(name)}`;

/** Joins the conditions that are present with AND. */
export function allOf(...conditions: (Condition | false | null | undefined | '')[]): Condition {
  const present = conditions.filter((condition) => !!condition);
  return present.length > 0 ? sql`((${sql.join(present, sql`) AND (`)}))` : lit(true);
}

/** A condition as a column, which is false where the condition is null. */
export const isTrue = (condition: Expression<SqlBool | null>): RawBuilder<boolean> =>
  sql`((${condition}) IS TRUE)`;

export const onlyIf = <Type>(
  condition: Condition,
  value: Expression<Type>,
): RawBuilder<Type | null> => sql`CASE WHEN ${condition} THEN ${value} END`;

/** Arithmetic, whose operands must be numbers: calc`${a} - ${b}`. It may be null if they may. */
export const calc = <Operands extends Value<number | null>[]>(
  text: TemplateStringsArray,
  ...operands: Operands
): RawBuilder<Operands extends Value<number>[] ? number : number | null> =>
  sql`(${sql(text, ...operands)})`;

const filter = (condition?: Condition): Expression<unknown> =>
  condition ? sql` FILTER (WHERE ${condition})` : sql``;

/** A sum, which is 0 over no rows. */
export const total = (amount: Expression<number | null>, where?: Condition): RawBuilder<number> =>
  sql`coalesce(sum(${amount})${filter(where)}, 0)`;

export const countAll = (where?: Condition): RawBuilder<number> => sql`count(*)${filter(where)}`;

/** The values of a select of one column, in its order. */
export const arrayOf = <Shape>(select: Subquery<Shape>): RawBuilder<Shape[keyof Shape][]> =>
  sql`ARRAY${select}`;

/** For selects with an order or limit of their own. They must list their columns in the same order. */
export const unionAll = <Selects extends Subquery<object>[]>(
  ...selects: Selects
): RawBuilder<RowOf<Selects[number]>> => sql`(${sql.join(selects, sql` UNION ALL `)})`;

/** For a lateral join. Its LIMIT makes the planner look each row up, and not read the whole table for one page. */
export const lookUp = <Table extends keyof Tables, Column extends keyof Row<Table> & string>(
  table: Table,
  column: Column,
  value: Expression<Row<Table>[Column] | null>,
): Subquery<Row<Table>> =>
  sql`(SELECT * FROM ${sql.table(table)} WHERE ${sql.ref(column)} = ${value} LIMIT 1)`;

/** A LIKE pattern that finds this text anywhere, taking its `%` and `_` as they are. */
export const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Prisma's models carry a DATE as midnight UTC. */
export const dayToDate = (day: Day): Date => new Date(`${day}T00:00:00Z`);

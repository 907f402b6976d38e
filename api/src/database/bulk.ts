import {
  AliasNode,
  ColumnNode,
  expressionBuilder,
  IdentifierNode,
  ReferenceNode,
  type ExpressionBuilder,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type OperationNode,
  type SelectQueryNode,
} from 'kysely';
import type { Statement } from './compile-once';
import {
  anyOf,
  json,
  qb,
  sql,
  type Expression,
  type JsonText,
  type RawBuilder,
  type Row,
  type Tables,
  type Value,
} from './sql';

/** A row to add, with its values as they are read: JSON as objects, and moments as text. */
export type NewRow<Table extends keyof Tables> = {
  [Column in keyof Insertable<Tables[Table]>]: Row<Table>[Column & keyof Row<Table>];
};

/** A select whose columns are named and typed as a table's, with none missing that it requires. */
export type SelectFor<Columns, Shape> = Expression<Shape> & {
  toOperationNode(): SelectQueryNode;
} & NoInfer<Expression<Insertable<Columns> & Record<Exclude<keyof Shape, keyof Columns>, never>>>;

/** A list of a table's rows, or of some of their columns, to select from or join. */
export const recordsOf = <Table extends keyof Tables, Shape extends Partial<Row<Table>>>(
  table: Table,
  rows: Value<JsonText<Shape[]>>,
): RawBuilder<Pick<Row<Table>, keyof Shape & keyof Row<Table>>> =>
  sql`json_populate_recordset(NULL::${sql.table(table)}, ${rows})`;

/** One statement and one value for any number of rows. Give at least one, all with the same columns. */
export function insertMany<Table extends keyof Tables, Shape extends NewRow<Table>>(
  table: Table,
  rows: (Shape & Record<Exclude<keyof Shape, keyof Tables[Table]>, never>)[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  const records = recordsOf(table, json(rows as object[]));
  return qb
    .insertInto(table)
    .columns(columns)
    .expression(sql`SELECT ${sql.join(columns.map((column) => sql.ref(column)))} FROM ${records}`);
}

/** Sets the given columns of the rows with those ids. Give at least one, all with the same columns. */
export function updateMany<Table extends keyof Tables, Shape extends Partial<Row<Table>>>(
  table: Table,
  rows: (Shape & { id: string } & Record<Exclude<keyof Shape, keyof Tables[Table]>, never>)[],
): Statement<never> {
  const target = sql.table(table);
  const changes = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'id')
    .map((column) => sql`${sql.ref(column)} = fresh.${sql.ref(column)}`);
  // The list of ids keeps the planner, which cannot count the rows, from reading the whole table.
  return sql`UPDATE ${target} SET ${sql.join(changes)}
    FROM ${recordsOf(table, json(rows as object[]))} fresh
    WHERE ${target}.id = fresh.id AND ${target}.id = ${anyOf(rows.map(({ id }) => id))}`.compile(
    qb,
  );
}

function nameOf(node: OperationNode): string {
  if (IdentifierNode.is(node)) return node.name;
  if (AliasNode.is(node)) return nameOf(node.alias);
  if (ReferenceNode.is(node) || ColumnNode.is(node)) return nameOf(node.column);
  throw new TypeError('Name each column to insert');
}

/** INSERT … SELECT by the select's names. The builder's own goes by position, and checks nothing. */
export function insertSelect<Known, Table extends keyof Known, Result, Shape>(
  insert: InsertQueryBuilder<Known, Table, Result>,
  build: (eb: ExpressionBuilder<Known, never>) => SelectFor<Known[Table], Shape>,
): InsertQueryBuilder<Known, Table, Result> {
  const select = build(expressionBuilder());
  const { selections = [] } = select.toOperationNode() as SelectQueryNode;
  const columns = selections.map(({ selection }) => nameOf(selection));
  return insert.columns(columns as (keyof Known[Table] & string)[]).expression(select);
}

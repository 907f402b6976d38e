import { sql, type Compilable, type Expression, type RawBuilder } from 'kysely';

/** A query's text and values. */
export interface Statement<Shape> {
  readonly sql: string;
  readonly parameters: readonly unknown[];
  /** Never set: it carries the type. */
  readonly row?: Shape;
}

/** Stand-ins for the values that each call will bring. One that a call leaves out is undefined. */
export type Params<Values> = {
  [Name in keyof Values]:
    RawBuilder<Exclude<Values[Name], undefined>> | Extract<Values[Name], undefined>;
};

type ValueOf<Param> = Param extends Expression<infer Type> ? Type : undefined;
type ValuesOf<Given> = { [Name in keyof Given]: ValueOf<Given[Name]> };

class Slot {
  constructor(readonly name: string) {}
}

/**
 * Building a wide query takes about as long as running it, so this keeps the text. `build` runs
 * once for each set of values that are present, and for each `variant`: a flag or a sort order
 * that changes the text, never users' free text.
 */
export function compileOnce<
  Given extends object,
  Variant extends (string | boolean | undefined)[],
  Shape,
>(
  build: (params: Given, ...variant: Variant) => Compilable<Shape>,
): (values: ValuesOf<Given>, ...variant: Variant) => Statement<Shape> {
  const compiled = new Map<string, Statement<Shape>>();
  return (given, ...variant) => {
    const values: Record<string, unknown> = given;
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const key = `${names.sort().join()}/${variant.join()}`;
    let statement = compiled.get(key);
    if (!statement) {
      const params = Object.fromEntries(names.map((name) => [name, sql.val(new Slot(name))]));
      const built = build(params as Given, ...variant).compile();
      statement = { sql: built.sql, parameters: built.parameters };
      compiled.set(key, statement);
    }
    return {
      sql: statement.sql,
      parameters: statement.parameters.map((part) =>
        part instanceof Slot ? values[part.name] : part,
      ),
    };
  };
}

import type { ReferenceObject, SchemaObject } from '@nestjs/swagger';
import ts from 'typescript';

export type Schema = SchemaObject | ReferenceObject;

// The compiler forgets an alias of a primitive, so these are found by a property's written type.
const ALIASES: Record<string, SchemaObject> = {
  Money: { type: 'integer', format: 'int64' },
  Day: { type: 'string', format: 'date' },
  Instant: { type: 'string', format: 'date-time' },
};

const { TypeFlags } = ts;

const membersOf = (type: ts.Type): ts.Type[] => (type.isUnion() ? type.types : [type]);

export const mayBeAbsent = (type: ts.Type): boolean =>
  membersOf(type).some(({ flags }) => flags & TypeFlags.VoidLike);

// OpenAPI 3.0 ignores whatever stands beside a `$ref`.
const extend = (schema: Schema, more: SchemaObject): SchemaObject =>
  '$ref' in schema ? { type: 'object', allOf: [schema], ...more } : { ...schema, ...more };

function orNull(schema: Schema): Schema {
  const values = 'enum' in schema && schema.enum;
  return extend(schema, { nullable: true, ...(values && { enum: [...values, null] }) });
}

/** Writes types as OpenAPI 3.0 schemas, once the compiler has worked out every `Pick` and `keyof`. */
export class TypeSchemas {
  /** The interfaces met so far. */
  readonly components: Record<string, Schema> = {};
  private readonly named = new Map<string, ts.Type>();

  constructor(private readonly checker: ts.TypeChecker) {}

  of(type: ts.Type, alias?: SchemaObject): Schema {
    const members = membersOf(type).filter(({ flags }) => !(flags & TypeFlags.VoidLike));
    const values = members.filter(({ flags }) => !(flags & TypeFlags.Null));
    const words = values.filter((member) => member.isStringLiteral()).map(({ value }) => value);
    const isFlag = values.some(({ flags }) => flags & TypeFlags.BooleanLiteral);
    const anyOf: Schema[] = [
      ...(words.length > 0 ? [{ type: 'string', enum: words.sort() }] : []),
      ...(isFlag ? [{ type: 'boolean' }] : []),
      ...values
        .filter(({ flags }) => !(flags & (TypeFlags.StringLiteral | TypeFlags.BooleanLiteral)))
        .map((member) => this.ofOne(member, alias)),
    ];
    const schema = anyOf.length > 1 ? { anyOf } : (anyOf[0] ?? { enum: [] });
    return values.length < members.length ? orNull(schema) : schema;
  }

  private ofOne(type: ts.Type, alias?: SchemaObject): Schema {
    if (type.flags & TypeFlags.StringLike) return { ...alias, type: 'string' };
    if (type.flags & TypeFlags.NumberLike) return { type: 'number', ...alias };
    if (type.flags & TypeFlags.Unknown) return {};
    const isRecord = type.flags & (TypeFlags.Object | TypeFlags.Intersection);
    if (!isRecord || type.getCallSignatures().length > 0) {
      throw new Error(`${this.checker.typeToString(type)} is not JSON, or not declared in core.`);
    }
    const item = this.checker.isArrayLikeType(type) && type.getNumberIndexType();
    if (item) return { type: 'array', items: this.of(item, alias) };

    const name = this.nameOf(type);
    if (!name || (this.named.get(name) ?? type) !== type) return this.ofObject(type);
    if (!this.named.has(name)) {
      this.named.set(name, type);
      this.components[name] = this.ofObject(type);
    }
    return { $ref: `#/components/schemas/${name}` };
  }

  /** `Page<Machine>` is PageOfMachine. A class gets no name, which its request model has taken. */
  private nameOf(type: ts.Type): string | undefined {
    const symbol = type.getSymbol();
    if (!symbol || !(symbol.flags & ts.SymbolFlags.Interface)) return undefined;
    const reference = type as ts.TypeReference;
    const parts = reference.target?.typeParameters
      ? this.checker.getTypeArguments(reference).map((argument) => this.nameOf(argument))
      : [];
    return parts.includes(undefined) ? undefined : [symbol.name, ...parts].join('Of');
  }

  private ofObject(type: ts.Type): SchemaObject {
    const fields = type.getProperties();
    const required = fields.filter((field) => !mayBeAbsent(this.checker.getTypeOfSymbol(field)));
    const others = type.getStringIndexType() ?? type.getNumberIndexType();
    return {
      type: 'object',
      properties: Object.fromEntries(fields.map((field) => [field.name, this.ofField(field)])),
      ...(required.length > 0 && { required: required.map(({ name }) => name) }),
      ...(others && { additionalProperties: this.of(others) }),
    };
  }

  private ofField(field: ts.Symbol): Schema {
    const written = field.declarations?.find(ts.isPropertySignature)?.type?.getText() ?? '';
    const alias = ALIASES[written.replace(/\[]| \| null/g, '')];
    const schema = this.of(this.checker.getTypeOfSymbol(field), alias);
    const description = ts.displayPartsToString(field.getDocumentationComment(this.checker));
    return description ? extend(schema, { description }) : schema;
  }
}

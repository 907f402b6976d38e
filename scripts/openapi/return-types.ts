import assert from 'node:assert';
import ts from 'typescript';
import { mayBeAbsent, TypeSchemas, type Schema } from './type-schemas';

export interface Returned {
  /** Left out when the method never returns anything. */
  schema?: Schema;
  mayBeEmpty: boolean;
}

/** What the controllers' methods say that they return. */
export class ReturnTypes {
  readonly schemas: TypeSchemas;
  /** The body of every refusal. */
  readonly error: Schema;
  private readonly checker: ts.TypeChecker;
  private readonly classes: ts.ClassDeclaration[];

  constructor() {
    const controllers = ts.sys.readDirectory('api/src', ['.controller.ts']);
    // Nothing else is read, which is quick, and makes a type from anywhere but core an error.
    const program = ts.createProgram([...controllers, ...ts.sys.readDirectory('core/src')], {
      noResolve: true,
      strict: true,
      module: ts.ModuleKind.CommonJS,
      lib: ['lib.es2022.d.ts'],
      types: [],
      baseUrl: process.cwd(),
      paths: { '@rigyard/core': ['core/src/index.ts'] },
    });
    this.checker = program.getTypeChecker();
    this.schemas = new TypeSchemas(this.checker);
    this.classes = controllers.flatMap(
      (file) => program.getSourceFile(file)?.statements.filter(ts.isClassDeclaration) ?? [],
    );
    const error = program
      .getSourceFiles()
      .flatMap(({ statements }) => statements.filter(ts.isInterfaceDeclaration))
      .find(({ name }) => name.text === 'ErrorBody');
    assert(error);
    this.error = this.schemas.of(this.checker.getTypeAtLocation(error));
  }

  of(controller: string, method: string): Returned {
    const [found, namesake] = this.classes.filter(({ name }) => name?.text === controller);
    if (!found) throw new Error('A controller belongs in a file named *.controller.ts.');
    if (namesake) throw new Error('Two controllers have this name.');
    const written = found.members
      .filter(ts.isMethodDeclaration)
      .find(({ name }) => name.getText() === method)?.type;
    const type = written && this.checker.getAwaitedType(this.checker.getTypeFromTypeNode(written));
    if (!type || type.flags & ts.TypeFlags.Unknown) throw new Error('Declare what it returns.');
    return {
      schema: type.flags & ts.TypeFlags.VoidLike ? undefined : this.schemas.of(type),
      mayBeEmpty: mayBeAbsent(type),
    };
  }
}

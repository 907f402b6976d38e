import { AsyncLocalStorage } from 'node:async_hooks';
import { Logger } from '@nestjs/common';
import { PrismaPg } from '@prisma/adapter-pg';
import type { Compilable, RawBuilder } from 'kysely';
import type { PoolClient } from 'pg';
import type { Statement } from './compile-once';
import type { Connection } from './connection';
import { PrismaClient, type Prisma } from './generated/client';
import { ROW_TYPES } from './row-types';
import { qb } from './sql';

/** Built with `qb`, or by `compileOnce`. */
export type Query<Row> = Compilable<Row> | Statement<Row>;

type Task = () => Promise<unknown>;

interface Scope {
  client?: PoolClient;
  prisma?: Prisma.TransactionClient;
  afterCommit: Task[];
}

// With the defaults, transactions that queue for the embedded database's one connection give up.
const PATIENCE = { maxWait: 120_000, timeout: 3_600_000 };

/** Prisma's models and built queries. Both run in the current transaction, if there is one. */
export class Database {
  private readonly logger = new Logger(Database.name);
  private readonly scopes = new AsyncLocalStorage<Scope>();
  private readonly statementNames = new Map<string, string>();
  private readonly underWay = new Set<Promise<unknown>>();
  private readonly root: PrismaClient;

  constructor(readonly connection: Connection) {
    this.root = new PrismaClient({
      adapter: new PrismaPg(connection.pool),
      transactionOptions: PATIENCE,
    });
    connection.pool.onCheckOut = (client) => {
      const scope = this.scopes.getStore();
      if (scope) scope.client ??= client;
    };
  }

  get prisma(): Prisma.TransactionClient {
    return this.open?.prisma ?? this.root;
  }

  /**
   * Each text is prepared once on a connection. A search is not: its best plan depends on its
   * words, and a prepared statement settles on one plan.
   */
  rows<Row>(query: Query<Row>, { isSearch = false } = {}): Promise<NoInfer<Row>[]> {
    const statement = 'compile' in query ? query.compile() : query;
    return this.send(statement, isSearch ? undefined : this.statementName(statement.sql));
  }

  async row<Row>(query: Query<Row>): Promise<NoInfer<Row> | undefined> {
    return (await this.rows(query))[0];
  }

  /** For a query that always gives a row. */
  async one<Row>(query: Query<Row>): Promise<NoInfer<Row>> {
    const row = await this.row(query);
    if (!row) throw new Error('The query gave no row');
    return row;
  }

  /** Whether the query gives a row. A write needs `returning`. */
  async any(query: Query<Record<string, unknown>>): Promise<boolean> {
    return (await this.rows(query)).length > 0;
  }

  async run(query: Query<unknown>): Promise<void> {
    await this.rows(query);
  }

  /** SQL that the build cannot check: for the catalog, locks and maintenance. It is not prepared. */
  unchecked<Row>(statement: RawBuilder<Row>): Promise<Row[]> {
    return this.send(statement.compile(qb));
  }

  /** Joins the current transaction, or opens one. */
  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.open) return work();
    const scope: Scope = { afterCommit: [] };
    const running = this.scopes.run(scope, () =>
      this.root.$transaction(async (prisma) => {
        scope.prisma = prisma;
        try {
          return await work();
        } finally {
          scope.prisma = undefined;
        }
      }),
    );
    const result = await this.track(running);
    scope.afterCommit.forEach((task) => this.afterCommit(task));
    return result;
  }

  /** Starts `task` once the current transaction has committed. Its failure undoes nothing. */
  afterCommit(task: Task): void {
    if (this.open) return void this.open.afterCommit.push(task);
    this.track(task()).catch((error: unknown) =>
      this.logger.warn(`Work after a commit failed: ${String(error)}`),
    );
  }

  /** Resolves once every transaction, and the work that follows its commit, has ended. */
  async settled(): Promise<void> {
    while (this.underWay.size > 0) await Promise.allSettled(this.underWay);
  }

  async close(): Promise<void> {
    await this.settled();
    await this.root.$disconnect();
    await this.connection.close();
  }

  private async send<Row>({ sql, parameters }: Statement<Row>, name?: string): Promise<Row[]> {
    const runner = this.open?.client ?? this.connection.pool;
    const values = parameters as unknown[];
    return (await runner.query({ name, text: sql, values, types: ROW_TYPES })).rows as Row[];
  }

  private statementName(text: string): string {
    const name = this.statementNames.get(text) ?? `s${this.statementNames.size}`;
    this.statementNames.set(text, name);
    return name;
  }

  private track<Result>(work: Promise<Result>): Promise<Result> {
    const forget = (): boolean => this.underWay.delete(work);
    this.underWay.add(work);
    work.then(forget, forget);
    return work;
  }

  private get open(): Scope | undefined {
    const scope = this.scopes.getStore();
    return scope?.prisma && scope;
  }
}

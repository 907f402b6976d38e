import { addedTo, ENTRY_KINDS, MOVEMENT_SUMS, signIn, type MovementSum } from '@rigyard/core';
import { dayColumnOf } from '../../src/billing/history/entry.sql';
import { Jobs } from '../../src/common/jobs';
import { compileOnce, type Params } from '../../src/database/compile-once';
import { Database } from '../../src/database/database';
import { COLUMN_DEFINITIONS } from '../../src/database/generated/tables';
import { cast, lit, qb, sql } from '../../src/database/sql';
import { NOW, ok, refusal, signUp, useServer } from '../support';

const server = useServer({ REQUESTS_PER_MINUTE: '3' });

it('has the tables, types, nulls and defaults that the Prisma schema declares', async () => {
  const columns = await server.sql(`
    SELECT relname, attname, format_type(atttypid, atttypmod) AS type, NOT attnotnull AS nullable,
      atthasdef OR attidentity <> '' AS "hasDefault"
    FROM pg_attribute JOIN pg_class c ON c.oid = attrelid
    WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND relname <> 'migrations'
      AND attnum > 0 AND NOT attisdropped`);
  const migrated = {};
  for (const { relname, attname, ...definition } of columns) {
    (migrated[relname] ??= {})[attname] = definition;
  }
  expect(migrated).toEqual(COLUMN_DEFINITIONS);
});

it("takes the kinds of entry in core's table, and its trigger sums them by that table's signs", async () => {
  const [{ rule }] = await server.sql(
    `SELECT pg_get_constraintdef(oid) AS rule FROM pg_constraint WHERE conname = 'invoice_entries_kind_check'`,
  );
  expect(rule.match(/(?<=')\w+(?=')/g).sort()).toEqual([...ENTRY_KINDS].sort());
  for (const kind of ENTRY_KINDS) {
    const entry = {
      kind,
      amount: 700,
      tax: signIn('tax', kind) ? 50 : 0,
      deposit: signIn('deposits', kind) ? 3 : 0,
    };
    const [share] = await server.sql(
      'SELECT * FROM day_share($1, $2, $3, $4)',
      Object.values(entry),
    );
    for (const sum of Object.keys(MOVEMENT_SUMS) as MovementSum[]) {
      expect([kind, sum, Number(share[dayColumnOf(sum)])]).toEqual([
        kind,
        sum,
        addedTo(sum, entry),
      ]);
    }
  }
});

it('compiles a query once for each set of values, and prepares it unless it is a search', async () => {
  const db = server.app.get(Database);
  const build = jest.fn(({ n }: Params<{ n?: number }>) =>
    qb.selectNoFrom(cast(n ?? lit(-1), 'integer').as('echoed')),
  );
  const echo = compileOnce(build);
  const answers = await Promise.all([0, 7, undefined].map((n) => db.one(echo({ n }))));
  expect(answers).toEqual([{ echoed: 0 }, { echoed: 7 }, { echoed: -1 }]);
  expect(build).toHaveBeenCalledTimes(2);

  const prepared = await db.transaction(async () => {
    await db.rows(qb.selectNoFrom(lit(1).as('searched')), { isSearch: true });
    await db.rows(qb.selectNoFrom(lit(1).as('listed')));
    return JSON.stringify(await db.unchecked(sql`SELECT statement FROM pg_prepared_statements`));
  });
  expect(prepared).toContain('listed');
  expect(prepared).not.toContain('searched');
});

it('undoes Prisma and SQL writes together, and skips the work that was to follow', async () => {
  const db = server.app.get(Database);
  const after = jest.fn(async () => undefined);
  const failed = db.transaction(async () => {
    await db.prisma.user.create({ data: { displayName: 'Undone', createdAt: NOW } });
    await db.run(qb.insertInto('scheduled_jobs').values({ name: 'undone', next_run_at: NOW }));
    db.afterCommit(after);
    throw new Error('refused');
  });
  await expect(failed).rejects.toThrow('refused');
  expect(
    await server.sql(
      `SELECT FROM users WHERE display_name = 'Undone' UNION ALL SELECT FROM scheduled_jobs WHERE name = 'undone'`,
    ),
  ).toEqual([]);
  expect(after).not.toHaveBeenCalled();
});

it('runs a job once each time that it falls due', async () => {
  const jobs = server.app.get(Jobs);
  const run = jest.fn(async () => undefined);
  jobs.every('counted', 60_000, run);
  await jobs.runDue();
  await jobs.runDue();
  expect(run).toHaveBeenCalledTimes(1);
  server.setClock('2027-03-10T12:01:00Z');
  await jobs.runDue();
  expect(run).toHaveBeenCalledTimes(2);
});

it('limits the requests of one account, and not those of the next', async () => {
  const account = await signUp(server);
  for (let count = 0; count < 3; count++) await ok(account.get('/me'));
  expect(await refusal(account.get('/me'))).toEqual([429, 'too_many_requests']);
  expect((await (await signUp(server)).get('/me')).status).toBe(200);
});

import { Prisma } from '../../src/database/generated/client';
import { Jobs } from '../../src/common/jobs';
import { Database } from '../../src/database/database';
import { sql } from '../../src/database/sql';
import { NOW, ok, refusal, signUp, useServer } from '../support';

const server = useServer({ REQUESTS_PER_MINUTE: '3' });

it.each(Object.values(Prisma.ModelName))("Prisma's %s agrees with the migrations", async (name) => {
  const { prisma } = server.app.get(Database);
  const model = prisma[name[0].toLowerCase() + name.slice(1)];
  const { dbName, fields } = prisma._runtimeDataModel.models[name];
  const columns = await server.sql(
    'SELECT column_name FROM information_schema.columns WHERE table_name = $1',
    [dbName],
  );
  const declared = fields
    .filter(({ kind }) => kind !== 'object')
    .map((field) => field.dbName ?? field.name);
  expect(declared.sort()).toEqual(columns.map((column) => column.column_name).sort());
  await expect(model.findMany()).resolves.toBeInstanceOf(Array);
});

it('undoes Prisma and SQL writes together, and skips the work that was to follow', async () => {
  const db = server.app.get(Database);
  const after = jest.fn(async () => undefined);
  const failed = db.transaction(async () => {
    await db.prisma.user.create({ data: { displayName: 'Undone', createdAt: NOW } });
    await db.rows(sql`INSERT INTO scheduled_jobs VALUES ('undone', ${NOW})`);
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

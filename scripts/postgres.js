// A throw-away PostgreSQL server for tests and benchmarks: the system's own, or that in POSTGRES_BIN.
const { execFileSync, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } = require('node:fs');
const { createServer } = require('node:net');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const DEBIAN = '/usr/lib/postgresql';

/** @returns {Promise<number>} */
async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function runProgram(name, args) {
  const bin =
    process.env.POSTGRES_BIN ??
    (existsSync(DEBIAN) ? join(DEBIAN, readdirSync(DEBIAN).at(-1), 'bin') : '');
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const [command, ...rest] = [...asUser, join(bin, name), ...args];
  execFileSync(command, rest, { cwd: tmpdir(), stdio: ['ignore', 'ignore', 'inherit'] });
}

/** @param {string[]} settings such as `fsync=off` */
async function startPostgres(settings = []) {
  const folder = mkdtempSync(join(tmpdir(), 'rigyard-postgres-'));
  chmodSync(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    ...settings,
  ];
  const control = (...args) =>
    runProgram('pg_ctl', ['-D', data, '-l', join(folder, 'log'), '-w', ...args]);
  const start = () => control('-o', options.map((option) => `-c ${option}`).join(' '), 'start');

  runProgram('initdb', [
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '-N',
  ]);
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    log: join(folder, 'log'),
    start,
    /** As a crash would: with no checkpoint. */
    crash: () => control('-m', 'immediate', 'stop'),
    remove() {
      control('-m', 'immediate', 'stop');
      rmSync(folder, { recursive: true });
    },
  };
}

// As a command: runs its arguments with TEST_DATABASE_URL set to such a server.
if (require.main === module) {
  void startPostgres(['fsync=off', 'max_connections=200']).then((server) => {
    const env = { ...process.env, TEST_DATABASE_URL: server.url };
    const { status } = spawnSync(process.argv[2], process.argv.slice(3), { env, stdio: 'inherit' });
    server.remove();
    process.exit(status ?? 1);
  });
}

module.exports = { freePort, startPostgres };

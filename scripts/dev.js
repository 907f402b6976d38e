// One address for the API, which restarts at a change, and the app, which Metro refreshes in place.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:http');
const { watch } = require('chokidar');
const { context } = require('esbuild');
const { createProxyServer } = require('http-proxy-3');
const { freePort } = require('./postgres');

// Not ./data: a migration that is half written must never reach real books.
const { PORT = '3000', DATA_DIR = '.dev-data' } = process.env;
const children = new Set();
let isQuitting = false;

function run(args, env, options) {
  const child = spawn(process.execPath, args, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, ...env },
    ...options,
  });
  child.stdout.pipe(process.stdout, { end: false });
  children.add(child);
  return child.on('exit', () => children.delete(child));
}

async function stop(child) {
  if (children.has(child) && child.kill()) await once(child, 'exit');
}

async function quit(code) {
  isQuitting = true;
  await Promise.all([...children].map(stop));
  process.exit(code);
}

/** Gives a function that waits until the server is up, or has failed to start. */
function keepServing(port) {
  let server;
  let isQueued = false;
  let schemaChanged = false;

  async function restart() {
    await stop(server);
    isQueued = false;
    if (schemaChanged) {
      schemaChanged = false;
      await once(run(['scripts/generate-client.js']), 'exit');
    }
    if (isQuitting) return;
    server = run(['-r', '@swc-node/register', 'scripts/dev-server.ts'], {
      DATA_DIR,
      PORT: port,
      TRIAL: '1',
    });
    await new Promise((settle) => {
      server.on('exit', settle);
      server.stdout.on('data', (text) => text.includes('is running at') && settle());
    });
  }

  let started = restart();
  watch(['api/src', 'api/prisma', 'core/dist'], {
    ignoreInitial: true,
    ignored: /generated|\.d\.ts$|\.tsbuildinfo$/,
  }).on('all', (_event, path) => {
    schemaChanged ||= /\.(prisma|sql)$/.test(path);
    // However many files change during a start, one more start takes them all.
    if (!isQueued) started = started.then(restart);
    isQueued = true;
  });
  return () => started;
}

async function develop() {
  const [apiPort, metroPort] = await Promise.all([freePort(), freePort()]);
  run([require.resolve('typescript/bin/tsc'), '-p', 'core', '--watch', '--preserveWatchOutput']);
  run(
    [require.resolve('expo/bin/cli'), 'start', '--port', metroPort],
    { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    { cwd: 'mobile' },
  ).on('exit', (code) => code && quit(code));
  // A link's page is judged by its script, so the two must be of the same sources.
  const script = { entryPoints: ['scripts/link-page.ts'], outfile: 'api/data/page/verify.js' };
  await (await context({ ...script, bundle: true })).watch();
  const whenServing = keepServing(apiPort);

  const to = (port) => ({ target: `http://127.0.0.1:${port}` });
  const proxy = createProxyServer().on('error', (_error, _request, answer) => answer.destroy());
  const front = createServer(async (request, response) => {
    if (!/^\/(api|s)\//.test(request.url)) return proxy.web(request, response, to(metroPort));
    // Held during a restart, or the app would think itself offline.
    await whenServing();
    proxy.web(request, response, to(apiPort));
  }).on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, to(metroPort)));
  await once(front.listen(PORT, '127.0.0.1'), 'listening');
  console.log(`Open http://127.0.0.1:${PORT}, not the addresses below. Data is in ${DATA_DIR}.`);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => quit(0));
develop().catch((error) => {
  console.error(error.message);
  return quit(1);
});

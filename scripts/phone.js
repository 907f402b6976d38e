// Opens a trial to the local network, and prints its address as a QR code.
const { spawn } = require('node:child_process');
const { networkInterfaces } = require('node:os');
const { join } = require('node:path');
const { fieldsOf } = require('@rigyard/core');
const qrcode = require('qrcode');
const { Settings } = require('../api/dist/common/settings');

const FOLDER = '.phone-trial';
const port = process.env.PORT || '3000';

// Anyone on the network can use a trial, so no setting may lead it to real books or real mail.
const inherited = Object.entries(process.env).filter(([name]) => !fieldsOf(Settings).has(name));
const trial = { DATA_DIR: FOLDER, HOST: '0.0.0.0', PORT: port, TRIAL: '1' };

const server = spawn(process.execPath, [join(__dirname, '../api/dist/main.js')], {
  stdio: ['ignore', 'pipe', 'inherit'],
  env: { ...Object.fromEntries(inherited), ...trial },
});

async function printAddresses() {
  const urls = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);
  for (const url of urls) {
    const code = await qrcode.toString(url, { type: 'terminal', small: true });
    console.log(`\n${code}On a phone on this network, scan the code or open ${url}`);
  }
  if (urls.length === 0) console.log('This computer is on no network, so no phone can reach it.');
  console.log(
    `Anyone on the network can use this trial. Its records are kept apart, in ${FOLDER}.`,
  );
}

server.stdout.pipe(process.stdout);
server.stdout.once('data', printAddresses);
server.on('exit', (code) => (process.exitCode = code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill());

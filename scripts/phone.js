// Serves the same data on the local network, in trial mode, beside Expo's development server.
const { spawn } = require('node:child_process');
const { networkInterfaces } = require('node:os');

const port = process.env.PORT || '3000';
const run = (args, options, env) =>
  spawn(process.execPath, args, { ...options, env: { ...process.env, ...env } });

const api = run(
  ['api/dist/main.js'],
  { stdio: ['ignore', 'inherit', 'inherit'] },
  { HOST: '0.0.0.0', PORT: port, TRIAL: '1' },
);
const expo = run(
  [require.resolve('expo/bin/cli'), 'start'],
  { cwd: 'mobile', stdio: 'inherit' },
  { EXPO_PUBLIC_API_PORT: port, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
);

for (const { family, internal, address } of Object.values(networkInterfaces()).flat()) {
  if (family === 'IPv4' && !internal)
    console.log(`On a second device, open http://${address}:${port}`);
}

const stop = () => [api, expo].forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
for (const child of [api, expo]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
}

const { writeSync } = require('node:fs');
const { parentPort } = require('node:worker_threads');

const EVERY_MS = 3000;
const STANDARD_ERROR = 2;

const start = Date.now();
let latest;
parentPort.on('message', (text) => (latest = text));

setInterval(() => {
  try {
    // A thread's console passes through the main thread, which may be busy.
    writeSync(STANDARD_ERROR, `${latest} (${Math.round((Date.now() - start) / 1000)} s)\n`);
  } catch {
    // Nobody is reading, which is no reason to stop the work.
  }
}, EVERY_MS);

const { execFileSync } = require('node:child_process');

const prisma = require.resolve('prisma/build/index.js');

execFileSync(
  process.execPath,
  [prisma, 'generate', '--schema', 'api/prisma/schema', '--no-hints'],
  {
    stdio: 'inherit',
    // `generate` needs no schema engine, but downloads one unless this names an existing file.
    env: { ...process.env, CHECKPOINT_DISABLE: '1', PRISMA_SCHEMA_ENGINE_BINARY: process.execPath },
  },
);

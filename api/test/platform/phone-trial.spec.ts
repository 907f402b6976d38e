import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../../../scripts/postgres';

it('keeps the trial for phones away from real books, whatever the settings name', async () => {
  const cwd = mkdtempSync(join(tmpdir(), 'rigyard-test-'));
  const trial = spawn(process.execPath, [join(__dirname, '../../../scripts/phone.js')], {
    cwd,
    env: {
      PORT: String(await freePort()),
      DATA_DIR: 'real',
      DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/real`,
      PUBLIC_URL: 'https://yard.example.com',
    },
  });
  let printed = '';
  trial.stdout.on('data', (text) => (printed += text).includes(' mode.') && trial.kill());
  await once(trial, 'close');

  expect(printed).toContain('in trial mode');
  expect(printed).toMatch(/scan the code or open http:|on no network/);
  expect(readdirSync(cwd)).toEqual(['.phone-trial']);
  rmSync(cwd, { recursive: true });
}, 180_000);

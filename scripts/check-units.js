// Passes the manual's systemd units, as they are printed, through systemd-analyze.
const { spawnSync } = require('node:child_process');
const { mkdtempSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const UNIT = /```ini\n# \/etc\/systemd\/system\/(\S+)\n(.*?)```/gs;

const manual = readFileSync(join(__dirname, '../docs/hosting.md'), 'utf8');
const folder = mkdtempSync(join(tmpdir(), 'rigyard-units-'));
const files = [...manual.matchAll(UNIT)].map(([, name, text]) => {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
});
const { status, stderr, error } = spawnSync('systemd-analyze', ['verify', ...files], {
  encoding: 'utf8',
});
rmSync(folder, { recursive: true });

// An unknown setting is only a warning.
if (status !== 0 || stderr.includes('rigyard')) {
  console.error(error?.message ?? stderr);
  process.exit(1);
}
console.log(`${files.length} units verified.`);

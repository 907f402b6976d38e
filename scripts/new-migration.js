const { readdirSync, writeFileSync } = require('node:fs');

const FOLDER = 'api/prisma/migrations';

const words = process.argv
  .slice(2)
  .join(' ')
  .toLowerCase()
  .match(/[a-z\d]+/g);
if (!words) {
  console.error('Say what it is for, as in: npm run migration -- machine colour');
  process.exit(1);
}

const last = Math.max(...readdirSync(FOLDER).map((file) => parseInt(file, 10) || 0));
const name = [String(last + 1).padStart(4, '0'), ...words].join('_');

// Left empty, a server that restarts would count it as applied before it had been written.
writeFileSync(`${FOLDER}/${name}.sql`, `DO $$ BEGIN RAISE 'Write ${name}.sql first.'; END $$;\n`);
console.log(`Wrote ${FOLDER}/${name}.sql. Replace its one line with your SQL.`);

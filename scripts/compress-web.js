// Compresses the web build once, so that the server need not do it for every visitor.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { gzipSync } = require('node:zlib');

const root = join(__dirname, '../mobile/dist/web');

for (const name of readdirSync(root, { recursive: true })) {
  if (!/\.(js|css|ttf)$/.test(name)) continue;
  const file = join(root, name);
  writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}

// Packs an empty embedded database. Making one takes seconds and 800 MB, so servers unpack this.
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { PGlite } = require('@electric-sql/pglite');
const { create } = require('tar');

const file = join(__dirname, '../api/data/empty-database.tgz');
const folder = mkdtempSync(join(tmpdir(), 'rigyard-empty-'));

void PGlite.create(folder)
  .then((engine) => engine.close())
  .then(() => create({ file, cwd: folder, gzip: true, portable: true }, ['.']))
  .finally(() => rmSync(folder, { recursive: true }));

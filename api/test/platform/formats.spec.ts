import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { restore } from '../../src/backups/restore';
import { VerifyService } from '../../src/billing/verify.service';
import { createApp } from '../../src/app';
import { readSettings } from '../../src/common/settings';
import { connectToEngine, startEngine } from '../../src/database/embedded/engine';
import { openDatabase } from '../../src/database/open';
import { inScratchFolder } from '../../src/backups/archive';
import { tmpdir } from 'node:os';

// Restoring loads the tables of version 1 and then migrates them, so this covers both formats.
it('opens a version 1 backup whole', () =>
  inScratchFolder(tmpdir(), async (dataDir) => {
    const connection = connectToEngine(await startEngine({}));
    await restore(connection, dataDir, join(__dirname, 'formats/version-1.backup'));
    const db = await openDatabase(connection);
    const app = await createApp({ db, settings: readSettings({ DATA_DIR: dataDir }) });

    expect(await app.get(VerifyService).verify()).toMatchObject({ invoices: 2, problems: [] });
    expect(await db.prisma.machine.count()).toBe(3);
    expect(await db.prisma.rental.count()).toBe(3);
    expect(readdirSync(join(dataDir, 'photos'))).toHaveLength(2);
    await app.close();
    await db.close();
  }));

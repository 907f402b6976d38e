import { access, constants, mkdir } from 'node:fs/promises';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';

/** With a PostgreSQL server, a bad folder would otherwise show only at the first photo. */
export async function prepareDataDir({ DATA_DIR }: Settings): Promise<void> {
  try {
    await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
    await access(DATA_DIR, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot write to the folder ${DATA_DIR} (${code}). Check DATA_DIR.`);
  }
}

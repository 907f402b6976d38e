import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { ApiRequest } from '../common/access/actor';
import { sharerOf, Turns } from '../common/turns/turns';
import type { Commit } from '../common/writes/staged';
import { Database } from '../database/database';
import { UndoRepository, type Touched } from './undo.repository';

const ROWS_A_SLICE = 100;

interface Slicing {
  businessId: string;
  touched: Touched;
  size?: number;
}

/**
 * On PostgreSQL an import is one transaction. That would hold the embedded database's only
 * connection, so there each slice commits by itself, with a note of how to undo it. The business's
 * other requests wait meanwhile, and a failure, or the start after a kill, undoes every slice.
 */
@Injectable()
export class ImportWriter implements OnModuleInit {
  constructor(
    private readonly undo: UndoRepository,
    private readonly turns: Turns,
    private readonly db: Database,
  ) {}

  /** On PostgreSQL too, which may have been restored from a backup taken during an import. */
  async onModuleInit(): Promise<void> {
    for (const businessId of await this.undo.businesses()) await this.undoSlices(businessId);
  }

  allOrNothing<Answer>(
    request: ApiRequest,
    commit: Commit,
    work: () => Promise<Answer>,
  ): Promise<Answer> {
    if (!this.db.connection.embedded) return commit(work);
    const businessId = sharerOf(request);
    return this.turns.write(request, async () => {
      // An earlier undoing may itself have failed.
      await this.undoSlices(businessId);
      try {
        const answer = await work();
        return await commit(() => this.undo.forget(businessId).then(() => answer));
      } catch (error) {
        await this.undoSlices(businessId);
        throw error;
      }
    });
  }

  /** `save` may add, change or delete only the rows that `touched` finds by its slice's ids. */
  async inSlices<Row extends { id: string }>(
    { businessId, touched, size = ROWS_A_SLICE }: Slicing,
    rows: Row[],
    save: (slice: Row[]) => Promise<unknown>,
  ): Promise<void> {
    for (let from = 0; from < rows.length; from += size) {
      const slice = rows.slice(from, from + size);
      const ids = slice.map(({ id }) => id);
      await this.db.transaction(async () => {
        if (this.db.connection.embedded) await this.undo.note(businessId, touched, ids);
        await save(slice);
      });
    }
  }

  private async undoSlices(businessId: string): Promise<void> {
    while (await this.undo.undoLatest(businessId));
  }
}

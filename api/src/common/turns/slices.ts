import { AsyncLocalStorage, AsyncResource } from 'node:async_hooks';
import { setTimeout } from 'node:timers/promises';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { Database } from '../../database/database';
import type { ApiRequest, BusinessActor } from '../access/actor';
import type { Commit } from '../writes/staged';
import { giveWay, inBatches } from './batches';
import { Turns } from './turns';
import { UndoRepository, type Slicing } from './undo.repository';

interface SlicedWrite {
  businessId: string;
  commit: Commit;
  isSaved: boolean;
  afterwards: (() => void)[];
}

const RETRY_MS = 1000;

/**
 * On PostgreSQL a long write is one transaction. That would hold the embedded database's only
 * connection, so there each slice commits by itself, with a note of how to undo it. The business's
 * other requests wait meanwhile, and a failure, or the start after a kill, undoes every slice.
 */
@Injectable()
export class Slices implements OnModuleInit {
  private readonly logger = new Logger(Slices.name);
  private readonly storage = new AsyncLocalStorage<SlicedWrite>();
  private readonly underWay = new Set<SlicedWrite>();

  constructor(
    private readonly undo: UndoRepository,
    private readonly turns: Turns,
    private readonly db: Database,
  ) {}

  /** On PostgreSQL too, which may have been restored from a backup taken during such a write. */
  async onModuleInit(): Promise<void> {
    for (const businessId of await this.undo.businesses()) await this.undoSlices(businessId);
  }

  /** Gives the commit of a request whose work writes only through `save` and `finish`. */
  commitOf(request: ApiRequest, commit: Commit): Commit {
    const { business } = request.actor as BusinessActor;
    return (work) =>
      this.turns.write(
        request,
        AsyncResource.bind(() => this.allOrNothing(business.id, commit, work)),
      );
  }

  /** The same for scheduled work. */
  inTurnOf(businessId: string, work: () => Promise<void>): Promise<void> {
    return this.turns.writes.run([businessId], () =>
      this.allOrNothing(businessId, (last) => this.db.transaction(last), work),
    );
  }

  /** `write` may add, change or delete only what `slicing` finds by its slice's ids. */
  save<Row extends string | { id: string }>(
    slicing: Slicing,
    rows: readonly Row[],
    write: (slice: Row[]) => Promise<unknown>,
  ): Promise<void> {
    const { current } = this;
    const noteAndWrite = async (slice: Row[]): Promise<void> => {
      const ids = slice.map((row) => (typeof row === 'string' ? row : row.id));
      if (current) await this.undo.note(current.businessId, slicing, ids);
      await write(slice);
    };
    return inBatches(rows, noteAndWrite, (timed) => this.db.transaction(timed));
  }

  /** The last step, which makes the write whole and so may change anything. It gives the answer. */
  async finish<Answer>(work: () => Promise<Answer>): Promise<Answer> {
    const { current } = this;
    if (!current) return work();
    const answer = await current.commit(async () => {
      const result = await work();
      await this.undo.forget(current.businessId);
      return result;
    });
    current.isSaved = true;
    return answer;
  }

  /** Within a sliced write, puts off what cannot be undone until the write is whole. */
  onceWhole(task: () => void): void {
    if (this.current) this.current.afterwards.push(task);
    else task();
  }

  /** If so, what is read of the business outside its line may be half of a write. */
  isUnderWayIn(businessId: string): boolean {
    return [...this.underWay].some((write) => write.businessId === businessId);
  }

  private async allOrNothing<Answer>(
    businessId: string,
    commit: Commit,
    work: () => Promise<Answer>,
  ): Promise<Answer> {
    if (!this.db.connection.embedded) return commit(work);
    const write: SlicedWrite = { businessId, commit, isSaved: false, afterwards: [] };
    const answer = await this.during(write, async () => {
      try {
        const result = await work();
        return write.isSaved ? result : await this.finish(async () => result);
      } catch (error) {
        await this.undoInTurn(businessId);
        throw error;
      }
    });
    for (const task of write.afterwards) await giveWay().then(task);
    return answer;
  }

  private during<Answer>(write: SlicedWrite, work: () => Promise<Answer>): Promise<Answer> {
    this.underWay.add(write);
    return this.storage.run(write, work).finally(() => {
      this.underWay.delete(write);
      // While it is on, it adds to the cost of every promise.
      if (this.underWay.size === 0) this.storage.disable();
    });
  }

  private get current(): SlicedWrite | undefined {
    const write = this.storage.getStore();
    return write && this.underWay.has(write) ? write : undefined;
  }

  /** Keeps the turn until it succeeds, since a later undoing would erase what was written meanwhile. */
  private async undoInTurn(businessId: string): Promise<void> {
    for (;;) {
      try {
        return await this.undoSlices(businessId);
      } catch (error) {
        this.logger.error(`Undoing a write of ${businessId} failed: ${String(error)}`);
        await setTimeout(RETRY_MS, undefined, { ref: false });
      }
    }
  }

  private async undoSlices(businessId: string): Promise<void> {
    while (await this.undo.undoLatest(businessId)) await giveWay();
  }
}

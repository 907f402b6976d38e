import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { Metrics } from '../../metrics/metrics';
import type { ApiRequest, BusinessActor } from '../access/actor';
import { ApiError } from '../api-error';
import { FairQueue, type Sharer } from './fair-queue';

/** Whose shares a request uses: its caller's, and that of the business that it is about. */
export function sharerOf({ actor }: ApiRequest): Sharer {
  const { userId = '', business, role } = (actor ?? {}) as Partial<BusinessActor>;
  // Kept apart, so that waiting for a busy supplier does not hold up the caller's own yard.
  return business ? [`${userId} as ${role ? 'staff' : 'customer'}`, business.id] : [userId];
}

export function dropIfCallerLeft({ socket }: ApiRequest): void {
  if (socket.destroyed) throw new ApiError('unavailable', 'The caller has left.');
}

const ADMITTED_AT_ONCE = 8;

const eachBusiness = (noun: string, atOnce: number, places: number): FairQueue =>
  new FairQueue(noun, {
    atOnce: { each: atOnce, all: Infinity },
    places: { each: places, all: Infinity },
  });

/** The queues that keep one business or account from holding up the others, in this process. */
@Injectable()
export class Turns {
  readonly writes: FairQueue;
  readonly reads: FairQueue;
  /** `Uploads` bounds this queue, before a file is received. */
  readonly uploads = eachBusiness('uploads', 1, Infinity);
  readonly exports = new FairQueue('exports', {
    atOnce: { each: 1, all: 16 },
    places: { each: 32, all: 512 },
  });
  private readonly admissions = eachBusiness('requests', 4, 2000);
  private readonly beingAdmitted = new Map<string, number>();
  private readonly writing = new WeakSet<ApiRequest>();

  constructor(
    private readonly db: Database,
    metrics: Metrics,
  ) {
    const { embedded } = db.connection;
    // Of PostgreSQL's 16 connections, a business whose work is stuck always leaves some to the rest.
    // On the embedded database's one, a single line also keeps readers from seeing half a write.
    this.writes = eachBusiness('requests', embedded ? 1 : 8, 2000);
    this.reads = embedded ? this.writes : eachBusiness('requests', 6, 2000);
    for (const name of ['writes', 'reads', 'uploads', 'exports'] as const) {
      metrics.gauge(`${name}_queued`, `Running and waiting ${name}`, () => this[name].size);
    }
  }

  /** For the query that finds out whose request it is. Only a crowd of one account's has to queue. */
  async admit<Found>(userId: string, find: () => Promise<Found>): Promise<Found> {
    const others = this.beingAdmitted.get(userId) ?? 0;
    this.beingAdmitted.set(userId, others + 1);
    try {
      return await (others < ADMITTED_AT_ONCE ? find() : this.admissions.run([userId], find));
    } finally {
      const left = (this.beingAdmitted.get(userId) ?? 1) - 1;
      if (left > 0) this.beingAdmitted.set(userId, left);
      else this.beingAdmitted.delete(userId);
    }
  }

  /** A write's transaction, which takes no connection until it is its turn. */
  transaction<Result>(request: ApiRequest, work: () => Promise<Result>): Promise<Result> {
    return this.write(request, () => this.db.transaction(work));
  }

  /** Waits for a turn to write, unless the request has one already. */
  write<Result>(request: ApiRequest, work: () => Promise<Result>): Promise<Result> {
    if (this.writing.has(request)) return work();
    return this.writes.run(sharerOf(request), () => {
      this.writing.add(request);
      return work().finally(() => this.writing.delete(request));
    });
  }
}

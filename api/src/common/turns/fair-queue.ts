import pLimit, { type Limit } from 'p-limit';
import { ApiError } from '../api-error';
import { thenGivingWay } from './batches';

/** The shares that a piece of work counts against: an account's, a business's, or both in that order. */
export type Sharer = readonly string[];

/** For one account or business, and for all of them together. */
export interface Share {
  each: number;
  all: number;
}

/** Counts what each holds of something, and refuses more than its share. */
export class Allowance {
  private readonly held = new Map<string, number>();
  total = 0;

  constructor(
    private readonly noun: string,
    private readonly most: Share,
  ) {}

  /** Returns the function that gives it back. */
  take(sharer: Sharer, amount = 1): () => void {
    const isOver = (share: string): boolean => this.heldBy(share) + amount > this.most.each;
    if (sharer.some(isOver) || this.total + amount > this.most.all) {
      throw new ApiError(
        'too_many_requests',
        `Too many ${this.noun} are waiting. Try again shortly.`,
      );
    }
    this.add(sharer, amount);
    return () => this.add(sharer, -amount);
  }

  heldBy(share: string): number {
    return this.held.get(share) ?? 0;
  }

  private add(sharer: Sharer, amount: number): void {
    this.total += amount;
    for (const share of sharer) {
      this.held.set(share, this.heldBy(share) + amount);
      if (this.heldBy(share) === 0) this.held.delete(share);
    }
  }
}

/**
 * Work waits in its account's line and then in its business's, and only the front of a line joins the
 * next. So businesses go in turn, however much one of them, or one account in many, has waiting.
 */
export class FairQueue {
  private readonly lines = new Map<string, Limit>();
  private readonly common: Limit;
  private readonly places: Allowance;

  constructor(
    noun: string,
    private readonly limits: { atOnce: Share; places: Share },
  ) {
    this.common = pLimit(limits.atOnce.all);
    this.places = new Allowance(noun, limits.places);
  }

  /** Running and waiting. */
  get size(): number {
    return this.places.total;
  }

  async run<Result>(sharer: Sharer, work: () => Promise<Result>): Promise<Result> {
    const leave = this.places.take(sharer);
    const endTurn = await this.turnFor(sharer);
    try {
      return await thenGivingWay(work);
    } finally {
      endTurn();
      leave();
      for (const share of sharer) if (this.places.heldBy(share) === 0) this.lines.delete(share);
    }
  }

  /** The lines never hold the work or its result, since what has stood in one is slow to be collected. */
  private turnFor(sharer: Sharer): Promise<() => void> {
    return new Promise((begin) => {
      const join = ([share, ...later]: Sharer): Promise<void> =>
        share === undefined
          ? this.common(() => new Promise<void>(begin))
          : this.lineOf(share)(() => join(later));
      void join(sharer);
    });
  }

  private lineOf(share: string): Limit {
    const line = this.lines.get(share) ?? pLimit(this.limits.atOnce.each);
    this.lines.set(share, line);
    return line;
  }
}

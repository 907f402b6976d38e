import pLimit, { type Limit } from 'p-limit';
import { ApiError } from '../api-error';

/** For one business, and for all of them together. */
export interface Share {
  each: number;
  all: number;
}

/** Counts what each business holds of something, and refuses more than its share. */
export class Allowance {
  private readonly held = new Map<string, number>();
  total = 0;

  constructor(
    private readonly noun: string,
    private readonly most: Share,
  ) {}

  /** Returns the function that gives it back. */
  take(business: string, amount = 1): () => void {
    if (this.heldBy(business) + amount > this.most.each || this.total + amount > this.most.all) {
      throw new ApiError(
        'too_many_requests',
        `Too many ${this.noun} are waiting. Try again shortly.`,
      );
    }
    this.add(business, amount);
    return () => this.add(business, -amount);
  }

  heldBy(business: string): number {
    return this.held.get(business) ?? 0;
  }

  private add(business: string, amount: number): void {
    this.total += amount;
    this.held.set(business, this.heldBy(business) + amount);
    if (this.heldBy(business) === 0) this.held.delete(business);
  }
}

/**
 * Work waits in its business's own line, and only the front of each line joins the common one. So
 * businesses go in turn, however much one of them has waiting.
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

  async run<Result>(business: string, work: () => Promise<Result>): Promise<Result> {
    const leave = this.places.take(business);
    const line = this.lines.get(business) ?? pLimit(this.limits.atOnce.each);
    this.lines.set(business, line);
    try {
      return await line(() => this.common(work));
    } finally {
      leave();
      if (this.places.heldBy(business) === 0) this.lines.delete(business);
    }
  }
}

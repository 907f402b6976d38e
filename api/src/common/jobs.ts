import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { insertSelect } from '../database/bulk';
import { Database } from '../database/database';
import { qb, val } from '../database/sql';
import { Clock } from './clock';

interface Job {
  everyMs: number;
  run: () => Promise<unknown>;
}

const POLL_MS = 2_000;

/** Scheduled work. A row in the database decides which of several processes takes each turn. */
@Injectable()
export class Jobs implements OnModuleDestroy {
  private readonly logger = new Logger(Jobs.name);
  private readonly jobs = new Map<string, Job>();
  private readonly running = new Map<string, Promise<void>>();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** `run` opens its own transactions. */
  every(name: string, everyMs: number, run: Job['run']): void {
    this.jobs.set(name, { everyMs, run });
  }

  start(): void {
    this.timer = setInterval(() => void this.runDue(), POLL_MS).unref();
    void this.runDue();
  }

  async runDue(): Promise<void> {
    for (const [name, job] of this.jobs) {
      if (this.running.has(name)) continue;
      const turn = this.takeTurn(name, job)
        .catch((error: unknown) => this.logger.error(`Job ${name} failed: ${String(error)}`))
        .finally(() => this.running.delete(name));
      this.running.set(name, turn);
    }
    await Promise.all(this.running.values());
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all(this.running.values());
  }

  private async takeTurn(name: string, { everyMs, run }: Job): Promise<void> {
    const now = this.clock.now();
    const next = new Date(now.getTime() + everyMs);
    const notYet = qb
      .selectFrom('scheduled_jobs')
      .select('name')
      .where('name', '=', name)
      .where('next_run_at', '>', now.toISOString());
    const claim = insertSelect(qb.insertInto('scheduled_jobs'), ({ not, exists }) =>
      qb
        .selectNoFrom([val(name).as('name'), val(next).as('next_run_at')])
        .where(not(exists(notYet))),
    )
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet({ next_run_at: next })
          .where('scheduled_jobs.next_run_at', '<=', now.toISOString()),
      )
      .returning('name');
    if (await this.db.any(claim)) await run();
  }
}

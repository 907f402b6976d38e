import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { insertSelect, recordsOf } from '../database/bulk';
import { Database } from '../database/database';
import { json, qb } from '../database/sql';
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
  private readonly running = new Map<string, Promise<unknown>>();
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
    const idle = [...this.jobs].filter(([name]) => !this.running.has(name));
    let claimed: Promise<string[]> | undefined;
    for (const [name, { run }] of idle) {
      const turn = (claimed ??= this.claim(idle))
        .then((names) => names.includes(name) && run())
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

  /** Takes the turns of those that are due, in one statement and so on one connection. */
  private async claim(jobs: [string, Job][]): Promise<string[]> {
    const now = this.clock.now();
    const turns = jobs.map(([name, { everyMs }]) => ({
      name,
      next_run_at: new Date(now.getTime() + everyMs).toISOString(),
    }));
    const notYet = qb
      .selectFrom('scheduled_jobs')
      .select('name')
      .where('next_run_at', '>', now.toISOString());
    const claim = insertSelect(qb.insertInto('scheduled_jobs'), ({ selectFrom }) =>
      selectFrom(recordsOf('scheduled_jobs', json(turns)).as('turn'))
        .select(['turn.name', 'turn.next_run_at'])
        .where('turn.name', 'not in', notYet)
        .orderBy('turn.name'),
    )
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet(({ ref }) => ({ next_run_at: ref('excluded.next_run_at') }))
          .where('scheduled_jobs.next_run_at', '<=', now.toISOString()),
      )
      .returning('name');
    return (await this.db.rows(claim)).map(({ name }) => name);
  }
}

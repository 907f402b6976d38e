import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Database } from '../database/database';
import { sql } from '../database/sql';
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
    const claimed = await this.db.row(sql`
      INSERT INTO scheduled_jobs AS job (name, next_run_at)
      SELECT ${name}, ${new Date(now.getTime() + everyMs)}::timestamptz
      WHERE NOT EXISTS (SELECT FROM scheduled_jobs WHERE name = ${name} AND next_run_at > ${now})
      ON CONFLICT (name) DO UPDATE SET next_run_at = excluded.next_run_at
      WHERE job.next_run_at <= ${now}
      RETURNING name`);
    if (claimed) await run();
  }
}

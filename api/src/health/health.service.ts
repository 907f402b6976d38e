import { setTimeout } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';

const PATIENCE_MS = 4_000;

@Injectable()
export class HealthService {
  private probe?: Promise<boolean>;

  constructor(private readonly db: Database) {}

  async requireDatabase(): Promise<void> {
    // Anyone may ask, so callers share one query.
    this.probe ??= this.answersInTime().finally(() => (this.probe = undefined));
    if (!(await this.probe)) throw new ApiError('unavailable', 'The database does not answer.');
  }

  private answersInTime(): Promise<boolean> {
    const answered = this.db.connection.pool.query('SELECT').then(
      () => true,
      () => false,
    );
    return Promise.race([answered, setTimeout(PATIENCE_MS, false, { ref: false })]);
  }
}

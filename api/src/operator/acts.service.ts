import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { ActsRepository, type Act, type ActRow } from './acts.repository';

export interface ActResult {
  /** The record that was acted on. */
  subjectId?: string;
  /** For the operator to read. It is not stored. */
  message: string;
}

@Injectable()
export class ActsService {
  constructor(
    private readonly acts: ActsRepository,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** The work and its record are one transaction. */
  record(act: Act, work: () => Promise<ActResult>): Promise<ActResult> {
    return this.db.transaction(async () => {
      const result = await work();
      await this.acts.add(act, result.subjectId, this.clock.now());
      return result;
    });
  }

  list(): Promise<ActRow[]> {
    return this.acts.all();
  }
}

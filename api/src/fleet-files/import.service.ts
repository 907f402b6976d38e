import { Injectable } from '@nestjs/common';
import { countOf, type ImportQuery, type ImportResult } from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireAsShown } from '../common/writes/shown';
import type { Commit } from '../common/writes/staged';
import { ImportWriter } from '../imports/import-writer';
import { MachinesService } from '../machines/machines.service';
import { ImportRepository } from './import.repository';
import { matchFleet, type Matched } from './match-fleet';
import { readFleet, type FleetSheet } from './read-fleet';

const BULK_ROWS = 100;

function toResult(
  sheet: FleetSheet,
  { fresh, skipped, ...matched }: Matched,
  saved: boolean,
  show?: number,
): ImportResult {
  const { problems, columns } = sheet;
  const warnings = [...sheet.warnings, ...matched.warnings].sort((a, b) => a.row - b.row);
  return {
    saved,
    machines: fresh.slice(0, show),
    problems: problems.slice(0, show),
    skipped: skipped.slice(0, show),
    warnings: warnings.slice(0, show),
    columns,
    counts: {
      machines: fresh.length,
      problems: problems.length,
      skipped: skipped.length,
      warnings: warnings.length,
    },
  };
}

@Injectable()
export class ImportService {
  constructor(
    private readonly imports: ImportRepository,
    private readonly writer: ImportWriter,
    private readonly machines: MachinesService,
    private readonly clock: Clock,
  ) {}

  async import(
    actor: BusinessActor,
    path: string,
    { preview, show }: ImportQuery,
    commit: Commit,
  ): Promise<ImportResult> {
    const { business } = actor;
    const sheet = await readFleet(path, {
      business,
      today: this.clock.today(business.timeZone),
      now: this.clock.now(),
    });
    const match = async (): Promise<Matched> =>
      matchFleet(sheet.machines, await this.imports.identities(business.id));
    if (preview || sheet.problems.length > 0) return toResult(sheet, await match(), false, show);

    const result = await commit(async () => {
      const { currency } = await this.imports.lockBusiness(business.id);
      if (currency !== business.currency)
        throw wrongState('The currency has just changed. Import the file again.');
      const matched = await match();
      await requireAsShown(
        () => ({ machines: matched.fresh.length }),
        ({ machines }) =>
          `The fleet has changed. This file now adds ${countOf(machines, 'machine')}.`,
      );
      // Deleting a machine takes its first reading and its history with it.
      await this.writer.inSlices(
        { businessId: business.id, touched: { machines: 'id' } },
        matched.fresh,
        (slice) => this.machines.addImported(slice, actor.userId),
      );
      return toResult(sheet, matched, true, show);
    });
    if (result.counts.machines >= BULK_ROWS) this.imports.analyzeAfterCommit();
    return result;
  }
}

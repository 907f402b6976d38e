import { Injectable } from '@nestjs/common';
import {
  countOf,
  type FleetImportQuery,
  type ImportResult,
  type Machine,
  type RowNote,
} from '@rigyard/core';
import type { BusinessActor, BusinessContext } from '../common/access/actor';
import { wrongState } from '../common/api-error';
import { BusinessLocks } from '../common/business-locks';
import { Clock } from '../common/clock';
import { Slices } from '../common/turns/slices';
import { requireAsShown } from '../common/writes/shown';
import type { Commit } from '../common/writes/staged';
import { toMachine } from '../machines/machine.mapper';
import { MachinesService } from '../machines/machines.service';
import { byRow } from '../sheets/read-rows';
import { compareRow, type Compared } from './compare-row';
import { ImportRepository } from './import.repository';
import { matchFleet } from './match-fleet';
import { readFleet, type FleetSheet } from './read-fleet';

/** What importing a sheet would do to the fleet as it is now. */
interface Plan {
  fresh: Machine[];
  known: Compared[];
  result: ImportResult;
}

const BULK_ROWS = 100;
const COMPARED_AT_ONCE = 500;

const WRITTEN_BY_AN_EDIT = {
  machines: 'id',
  meter_readings: 'machine_id',
  machine_changes: 'machine_id',
  maintenance_plans: 'machine_id',
} as const;

function resultOf(
  sheet: FleetSheet,
  { fresh, known }: Omit<Plan, 'result'>,
  { update, show }: FleetImportQuery,
): ImportResult {
  const notes = (messageOf: (each: Compared) => string | false | undefined): RowNote[] =>
    known.flatMap((each) => {
      const message = messageOf(each);
      return message ? { row: each.row, message } : [];
    });
  const refused = notes(({ difference }) => update && difference?.problem);
  const problems = [...sheet.problems, ...refused].sort(byRow);
  const differences = notes(({ difference }) => difference?.inWords);
  const skipped = notes(
    ({ title, difference }) => !(update && difference) && `Already in the fleet as ${title}.`,
  );
  return {
    saved: false,
    machines: fresh.slice(0, show),
    problems: problems.slice(0, show),
    skipped: skipped.slice(0, show),
    differences: differences.slice(0, show),
    warnings: sheet.warnings.slice(0, show),
    columns: sheet.columns,
    counts: {
      machines: fresh.length,
      problems: problems.length,
      skipped: skipped.length,
      differences: differences.length,
      warnings: sheet.warnings.length,
    },
  };
}

@Injectable()
export class ImportService {
  constructor(
    private readonly imports: ImportRepository,
    private readonly slices: Slices,
    private readonly machines: MachinesService,
    private readonly clock: Clock,
    private readonly businessLocks: BusinessLocks,
  ) {}

  async import(
    actor: BusinessActor,
    path: string,
    query: FleetImportQuery,
    commit: Commit,
  ): Promise<ImportResult> {
    const { business } = actor;
    const sheet = await readFleet(path, query.columns, {
      business,
      today: this.clock.today(business.timeZone),
      now: this.clock.now(),
    });
    if (query.preview || sheet.problems.length > 0) {
      return (await this.plan(business, sheet, query)).result;
    }

    const result = await commit(async () => {
      // Two imports of one file take turns, so that the second sees the first one's machines.
      const { currency } = await this.businessLocks.alone(business.id);
      if (currency !== business.currency)
        throw wrongState('The currency has just changed. Import the file again.');
      const plan = await this.plan(business, sheet, query);
      await requireAsShown(
        () => plan.result.counts,
        ({ machines, differences }) =>
          `The fleet has changed. This file now adds ${countOf(machines, 'machine')}` +
          (query.update ? ` and changes ${differences}.` : '.'),
      );
      if (plan.result.counts.problems > 0) return plan.result;
      await this.add(actor, plan.fresh);
      if (query.update) await this.edit(actor, plan.known);
      return { ...plan.result, saved: true };
    });
    if (result.counts.machines >= BULK_ROWS) this.imports.analyzeAfterCommit();
    return result;
  }

  private async plan(
    business: BusinessContext,
    sheet: FleetSheet,
    query: FleetImportQuery,
  ): Promise<Plan> {
    const matched = await matchFleet(sheet.entries, await this.imports.identities(business.id));
    const ids = [...matched.known.keys()];
    const known: Compared[] = [];
    while (ids.length > 0) {
      for (const kept of await this.imports.machines(ids.splice(0, COMPARED_AT_ONCE))) {
        const entry = matched.known.get(kept.id);
        if (entry) known.push(compareRow(toMachine(kept, business.currency), entry));
      }
    }
    const plan = { fresh: matched.fresh, known: known.sort(byRow) };
    const warnings = [...sheet.warnings, ...matched.warnings].sort(byRow);
    return { ...plan, result: resultOf({ ...sheet, warnings }, plan, query) };
  }

  /** Deleting a machine takes its first reading and its history with it. */
  private add(actor: BusinessActor, fresh: Machine[]): Promise<void> {
    return this.slices.save({ touched: { machines: 'id' } }, fresh, (slice) =>
      this.machines.addImported(slice, actor),
    );
  }

  private edit(actor: BusinessActor, known: Compared[]): Promise<void> {
    return this.slices.save(
      { touched: WRITTEN_BY_AN_EDIT },
      known.flatMap(({ id, difference }) => (difference ? { id, edit: difference.edit } : [])),
      async (slice) => {
        for (const { id, edit } of slice) await this.machines.update(actor, id, edit);
      },
    );
  }
}

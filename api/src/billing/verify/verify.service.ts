import { Injectable } from '@nestjs/common';
import { checkHistory, type SealedEntry } from '@rigyard/core';
import { Checks } from '../../common/checks';
import { Clock } from '../../common/clock';
import { InvoiceHistoryRepository } from '../history/invoice-history.repository';
import { toInvoice } from '../invoices/invoice.mapper';
import { InvoicesRepository, type InvoiceDetailRow } from '../invoices/invoices.repository';
import { RECORD_CHECKS } from './records.checks';
import { BATCH, BEFORE_EVERY_ID, problemsIn } from './seal-checks.service';
import { SUM_CHECKS } from './sums.checks';

const MOST_PROBLEMS = 1000;

export interface Verification {
  invoices: number;
  entries: number;
  /** A line each, for a person: the first 1,000. None means that the books are sound. */
  problems: string[];
}

/** Runs every feature's checks, then goes through each invoice's history. It writes nothing and holds no lock. */
@Injectable()
export class VerifyService {
  constructor(
    private readonly invoices: InvoicesRepository,
    private readonly history: InvoiceHistoryRepository,
    private readonly checks: Checks,
    private readonly clock: Clock,
  ) {
    checks.add(...RECORD_CHECKS, ...SUM_CHECKS);
  }

  async verify(): Promise<Verification> {
    const problems = (await this.checks.problems(MOST_PROBLEMS)).slice(0, MOST_PROBLEMS);
    const result: Verification = { invoices: 0, entries: 0, problems };
    const note = (subject: string, problem: string): void => {
      if (result.problems.length < MOST_PROBLEMS) result.problems.push(`${subject}: ${problem}`);
    };
    let after: string | undefined = BEFORE_EVERY_ID;
    while (after) {
      const rows: InvoiceDetailRow[] = await this.invoices.detailsAfter(after, BATCH);
      const histories = new Map(rows.map(({ id }) => [id, [] as SealedEntry[]]));
      const entries = await this.history.ofInvoices([...histories.keys()]);
      for (const entry of entries) histories.get(entry.invoiceId)?.push(entry);
      for (const row of rows) {
        for (const problem of this.problemsOf(row, histories.get(row.id) ?? [])) {
          note(`${row.businessName}: ${row.number}`, problem);
        }
      }
      result.invoices += rows.length;
      result.entries += entries.length;
      after = rows.at(-1)?.id;
    }
    return result;
  }

  private problemsOf(row: InvoiceDetailRow, entries: SealedEntry[]): string[] {
    // Entries past the row's count came after it was read, or are reported as not counted.
    const counted = entries.slice(0, row.entryCount);
    return problemsIn(checkHistory(toInvoice(row, this.clock.today('UTC')), counted));
  }
}

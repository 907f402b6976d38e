import { Injectable } from '@nestjs/common';
import {
  earningsOf,
  hiresOf,
  isContractFinished,
  isSettled,
  NOTHING_OUTSTANDING,
  standingsOf,
  type Earning,
  type Standing,
} from '@rigyard/core';
import { Checks, type Check, type Finding } from '../../common/checks';
import { Clock } from '../../common/clock';
import type { Database } from '../../database/database';
import { ContractsRepository } from '../contracts/contracts.repository';
import { RentalsRepository } from '../rentals.repository';
import { BooksRepository, type Books } from './books.repository';

const FIELDS = Object.keys(NOTHING_OUTSTANDING) as (keyof Standing)[];

const asText = (earnings: Earning[]): string =>
  earnings
    .map(({ invoiceId, rentalId, date, amount }) => [invoiceId, rentalId, date, amount].join())
    .sort()
    .join();

/** What is stored otherwise than the contract's records now give. */
function driftOf(books: Books): {
  rentals: [string, Standing][];
  earnings?: Earning[];
  running?: boolean;
} {
  const standings = standingsOf(books);
  const earnings = earningsOf(books);
  const running = !isContractFinished(books);
  return {
    rentals: books.rentals.flatMap((rental): [string, Standing][] => {
      const standing = standings.get(rental.id) ?? NOTHING_OUTSTANDING;
      return FIELDS.some((field) => standing[field] !== rental[field])
        ? [[rental.id, standing]]
        : [];
    }),
    earnings: asText(earnings) === asText(books.earnings) ? undefined : earnings,
    running: running === books.running ? undefined : running,
  };
}

function hasDrifted(books: Books): boolean {
  const { rentals, earnings, running } = driftOf(books);
  return rentals.length > 0 || earnings !== undefined || running !== undefined;
}

function readyToComplete(books: Books): Books['rentals'] {
  const settled = hiresOf(books).flatMap((hire) => (isSettled(books, hire) ? hire.rentals : []));
  return books.rentals.filter((rental) => rental.state === 'returned' && settled.includes(rental));
}

/** Keeps what follows from a contract's rentals and bills: their standing, earnings and completion. */
@Injectable()
export class StandingService implements Check {
  constructor(
    private readonly books: BooksRepository,
    private readonly contracts: ContractsRepository,
    private readonly rentals: RentalsRepository,
    private readonly clock: Clock,
    checks: Checks,
  ) {
    checks.add(this);
  }

  /** After any change to the contract, its rentals or its bills. */
  async refresh(contractId: string): Promise<void> {
    await this.keep([await this.books.lock(contractId)]);
  }

  /** For contracts that are locked. One receipt can settle dozens, so they complete in one statement. */
  async keep(contracts: Books[]): Promise<void> {
    for (const books of contracts) {
      const { rentals, earnings, running } = driftOf(books);
      for (const [id, standing] of rentals) await this.rentals.saveStanding(id, standing);
      if (earnings) await this.books.saveEarnings(books, earnings);
      if (running !== undefined) await this.contracts.update(books.id, { running });
    }
    await this.rentals.complete(contracts.flatMap(readyToComplete), this.clock.now());
  }

  async find(_db: Database, limit: number): Promise<Finding[]> {
    const findings: Finding[] = [];
    for await (const books of this.books.all()) {
      if (!hasDrifted(books)) continue;
      const problem = `${books.number}: What it has earned or has left to bill does not follow from its records.`;
      if (findings.push({ businessId: books.businessId, problem }) === limit) break;
    }
    return findings;
  }

  async rebuild(db: Database): Promise<void> {
    for await (const books of this.books.all()) {
      if (hasDrifted(books)) await db.transaction(() => this.refresh(books.id));
    }
  }
}

import { Injectable } from '@nestjs/common';
import {
  earningsOf,
  hiresOf,
  isContractFinished,
  isSettled,
  NOTHING_OUTSTANDING,
  hireFiguresOf,
  type Earning,
  type HireFigures,
} from '@rigyard/core';
import { Checks, type Check, type Finding } from '../../common/checks';
import { Clock } from '../../common/clock';
import type { Database } from '../../database/database';
import { ContractsRepository } from '../contracts/contracts.repository';
import { RentalsRepository } from '../rentals.repository';
import { BilledContractsRepository, type BilledContractRow } from './billed-contracts.repository';

const FIELDS = Object.keys(NOTHING_OUTSTANDING) as (keyof HireFigures)[];

const asText = (earnings: Earning[]): string =>
  earnings
    .map(({ invoiceId, rentalId, date, amount }) => [invoiceId, rentalId, date, amount].join())
    .sort()
    .join();

/** What is stored otherwise than the contract's records now give. */
function driftOf(billedContract: BilledContractRow): {
  rentals: [string, HireFigures][];
  earnings?: Earning[];
  running?: boolean;
} {
  const byRental = hireFiguresOf(billedContract);
  const earnings = earningsOf(billedContract);
  const running = !isContractFinished(billedContract);
  return {
    rentals: billedContract.rentals.flatMap((rental): [string, HireFigures][] => {
      const hireFigures = byRental.get(rental.id) ?? NOTHING_OUTSTANDING;
      return FIELDS.some((field) => hireFigures[field] !== rental[field])
        ? [[rental.id, hireFigures]]
        : [];
    }),
    earnings: asText(earnings) === asText(billedContract.earnings) ? undefined : earnings,
    running: running === billedContract.running ? undefined : running,
  };
}

function hasDrifted(billedContract: BilledContractRow): boolean {
  const { rentals, earnings, running } = driftOf(billedContract);
  return rentals.length > 0 || earnings !== undefined || running !== undefined;
}

function readyToComplete(billedContract: BilledContractRow): BilledContractRow['rentals'] {
  const settled = hiresOf(billedContract).flatMap((hire) =>
    isSettled(billedContract, hire) ? hire.rentals : [],
  );
  return billedContract.rentals.filter(
    (rental) => rental.state === 'returned' && settled.includes(rental),
  );
}

/** Keeps what follows from a contract's rentals and bills: their figures, earnings and completion. */
@Injectable()
export class HireFiguresService implements Check {
  constructor(
    private readonly billedContracts: BilledContractsRepository,
    private readonly contracts: ContractsRepository,
    private readonly rentals: RentalsRepository,
    private readonly clock: Clock,
    checks: Checks,
  ) {
    checks.add(this);
  }

  /** After any change to the contract, its rentals or its bills. */
  async refresh(contractId: string): Promise<void> {
    await this.keep([await this.billedContracts.lock(contractId)]);
  }

  /** For contracts that are locked. One receipt can settle dozens, so they complete in one statement. */
  async keep(contracts: BilledContractRow[]): Promise<void> {
    const figures: [string, HireFigures][] = [];
    for (const billedContract of contracts) {
      const { rentals, earnings, running } = driftOf(billedContract);
      figures.push(...rentals);
      if (earnings) await this.billedContracts.saveEarnings(billedContract, earnings);
      if (running !== undefined) await this.contracts.update(billedContract.id, { running });
    }
    await this.rentals.saveHireFigures(figures);
    const step = { state: 'completed', by: null } as const;
    const completed = contracts.flatMap(readyToComplete).map((rental) => ({ rental, step }));
    await this.rentals.advance(completed, this.clock.now());
  }

  async find(_db: Database, limit: number): Promise<Finding[]> {
    const findings: Finding[] = [];
    for await (const billedContract of this.billedContracts.all()) {
      if (!hasDrifted(billedContract)) continue;
      const problem = `${billedContract.number}: What it has earned or has left to bill does not follow from its records.`;
      if (findings.push({ businessId: billedContract.businessId, problem }) === limit) break;
    }
    return findings;
  }

  async rebuild(db: Database): Promise<void> {
    for await (const billedContract of this.billedContracts.all()) {
      if (hasDrifted(billedContract)) await db.transaction(() => this.refresh(billedContract.id));
    }
  }
}

import { Injectable } from '@nestjs/common';
import {
  countOf,
  earlierOf,
  owedBy,
  STATEMENT_ROW_LIMIT,
  type Money,
  type Statement,
  type StatementQuery,
} from '@rigyard/core';
import type { BusinessContext } from '../common/access/actor';
import { ApiError, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { checkPeriod } from '../common/period';
import { StatementsRepository } from './statements.repository';

function withBalances<Row extends { amount: Money }>(
  opening: Money,
  rows: Row[],
): (Row & { balance: Money })[] {
  let balance = opening;
  return rows.map((row) => Object.assign(row, { balance: (balance += row.amount) }));
}

@Injectable()
export class StatementsService {
  constructor(
    private readonly statements: StatementsRepository,
    private readonly clock: Clock,
  ) {}

  async statement(
    { id, currency, timeZone }: Pick<BusinessContext, 'id' | 'currency' | 'timeZone'>,
    query: StatementQuery,
  ): Promise<Statement> {
    const today = this.clock.today(timeZone);
    const { customer, from, to = today } = query;
    checkPeriod({ from, to });
    const dates = { from: from ?? '-infinity', to };
    const head = await this.statements.head(id, customer, dates);
    if (!head) throw notFound('customer');
    const { customerId, heldOpening, isTooLong, ...figures } = head;
    if (isTooLong) {
      throw new ApiError(
        'too_large',
        `The limit for a statement is ${countOf(STATEMENT_ROW_LIMIT, 'row')}. Choose a shorter period.`,
      );
    }
    const wanted = { ...dates, customerId };
    const [entries, held] = [
      await this.statements.entries(wanted),
      await this.statements.held(wanted),
    ];
    const rows = withBalances(
      head.opening,
      entries.map((entry) => ({ ...entry, amount: owedBy(entry) })),
    );
    return {
      ...figures,
      currency,
      from: from ?? null,
      to,
      asOf: earlierOf(to, today),
      closing: rows.at(-1)?.balance ?? head.opening,
      rows,
      heldRows: withBalances(heldOpening, held),
    };
  }
}

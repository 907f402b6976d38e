import { Injectable } from '@nestjs/common';
import {
  countOf,
  owedBy,
  STATEMENT_ROW_LIMIT,
  type Statement,
  type StatementQuery,
} from '@rigyard/core';
import { checkPeriod } from '../billing/ledger-scope';
import type { BusinessContext } from '../common/access/actor';
import { ApiError, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { StatementsRepository } from './statements.repository';

@Injectable()
export class StatementsService {
  constructor(
    private readonly statements: StatementsRepository,
    private readonly clock: Clock,
  ) {}

  async statement(
    { id, currency, timeZone }: BusinessContext,
    query: StatementQuery,
  ): Promise<Statement> {
    const { customer, from, to = this.clock.today(timeZone) } = query;
    checkPeriod({ from, to });
    const parties = await this.statements.parties(id, customer);
    if (!parties) throw notFound('customer');
    const entries = await this.statements.entries(
      id,
      customer,
      { from, to },
      STATEMENT_ROW_LIMIT + 1,
    );
    if (entries.length > STATEMENT_ROW_LIMIT) {
      throw new ApiError(
        'too_large',
        `The limit for a statement is ${countOf(STATEMENT_ROW_LIMIT, 'row')}. Choose a shorter period.`,
      );
    }
    const opening = from ? await this.statements.owedBefore(id, customer, from) : 0;
    let balance = opening;
    const rows = entries.map((entry) => {
      const amount = owedBy(entry);
      balance += amount;
      return { ...entry, amount, balance };
    });
    return { ...parties, currency, from: from ?? null, to, opening, closing: balance, rows };
  }
}

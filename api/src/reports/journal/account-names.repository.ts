import { Injectable } from '@nestjs/common';
import { DEFAULT_ACCOUNT_NAMES, JOURNAL_ACCOUNTS, type AccountNames } from '@rigyard/core';
import { BusinessLocks } from '../../common/business-locks';
import { insertMany } from '../../database/bulk';
import { Database } from '../../database/database';
import { qb } from '../../database/sql';

@Injectable()
export class AccountNamesRepository {
  constructor(
    private readonly db: Database,
    private readonly businessLocks: BusinessLocks,
  ) {}

  async of(businessId: string): Promise<AccountNames> {
    const renamed = await this.db.rows(
      qb
        .selectFrom('account_names')
        .select(['account', 'name'])
        .where('business_id', '=', businessId),
    );
    const names = { ...DEFAULT_ACCOUNT_NAMES };
    for (const { account, name } of renamed) names[account] = name;
    return names;
  }

  async lock(businessId: string): Promise<AccountNames> {
    await this.businessLocks.alone(businessId);
    return this.of(businessId);
  }

  async rename(businessId: string, names: Partial<AccountNames>): Promise<void> {
    const rows = JOURNAL_ACCOUNTS.filter((account) => names[account] !== undefined).map(
      (account) => ({
        business_id: businessId,
        account,
        name: names[account] || DEFAULT_ACCOUNT_NAMES[account],
      }),
    );
    if (rows.length === 0) return;
    await this.db.run(
      insertMany('account_names', rows).onConflict((conflict) =>
        conflict
          .columns(['business_id', 'account'])
          .doUpdateSet(({ ref }) => ({ name: ref('excluded.name') })),
      ),
    );
  }
}

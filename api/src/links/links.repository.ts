import { Injectable } from '@nestjs/common';
import type { BusinessContext } from '../common/access/actor';
import { insertMany } from '../database/bulk';
import { Database } from '../database/database';
import { countAll, qb } from '../database/sql';

/** What a link opens. */
export interface LinkTarget {
  kind: 'invoice' | 'customer';
  id: string;
}

export interface OpenLink extends LinkTarget {
  business: Pick<BusinessContext, 'id' | 'currency' | 'timeZone'>;
}

@Injectable()
export class LinksRepository {
  constructor(private readonly db: Database) {}

  add(businessId: string, links: { id: string; opens: LinkTarget }[]): Promise<void> {
    const rows = links.map(({ id: hash, opens: { kind, id } }) => ({
      id: hash,
      business_id: businessId,
      invoice_id: kind === 'invoice' ? id : null,
      customer_id: kind === 'customer' ? id : null,
    }));
    return this.db.run(insertMany('shared_links', rows));
  }

  async find(hash: string): Promise<OpenLink | undefined> {
    const row = await this.db.row(
      qb
        .selectFrom('shared_links as l')
        .innerJoin('businesses as b', 'b.id', 'l.business_id')
        .select(['l.invoice_id as invoiceId', 'b.id', 'b.currency', 'b.time_zone as timeZone'])
        .select(({ fn }) => fn.coalesce('l.invoice_id', 'l.customer_id').$notNull().as('recordId'))
        .where('l.id', '=', hash),
    );
    if (!row) return undefined;
    const { invoiceId, recordId, ...business } = row;
    return { kind: invoiceId ? 'invoice' : 'customer', id: recordId, business };
  }

  async count({ kind, id }: LinkTarget): Promise<number> {
    const links = qb.selectFrom('shared_links').where(`${kind}_id`, '=', id);
    return (await this.db.one(links.select(countAll().as('count')))).count;
  }

  remove({ kind, id }: LinkTarget): Promise<void> {
    return this.db.run(qb.deleteFrom('shared_links').where(`${kind}_id`, '=', id));
  }
}

import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { qb, sql, type Row, type Tables } from '../../database/sql';

/**
 * The tables that a slice writes to, parents first, each with the column that holds the slice's ids.
 * To note less than whole rows, list after that column the primary key and the columns that change.
 */
export type Touched = {
  [Table in keyof Tables]?: keyof Row<Table> | readonly (keyof Row<Table>)[];
};

export interface Slicing {
  touched: Touched;
  /** Otherwise its machines are off the marketplace, and its mail waits, until the write is whole. */
  staysInView?: boolean;
}

@Injectable()
export class UndoRepository {
  constructor(private readonly db: Database) {}

  async note(
    businessId: string,
    { touched, staysInView = false }: Slicing,
    ids: string[],
  ): Promise<void> {
    for (const [table, given] of Object.entries<string | readonly string[]>(touched)) {
      await this.db.unchecked(
        sql`SELECT note_import_slice(${businessId}, ${table}, ${[given].flat()}, ${ids}, ${staysInView})`,
      );
    }
  }

  /** False once there is nothing left to undo. */
  undoLatest(businessId: string): Promise<boolean> {
    const latest = qb
      .selectFrom('import_undo')
      .select(({ fn }) => fn.max('seq').as('seq'))
      .where('business_id', '=', businessId);
    return this.db.any(
      qb
        .deleteFrom('import_undo')
        .where('seq', '=', latest)
        .returning(sql`undo_import_slice(import_undo)`.as('undone')),
    );
  }

  forget(businessId: string): Promise<void> {
    return this.db.run(qb.deleteFrom('import_undo').where('business_id', '=', businessId));
  }

  async businesses(): Promise<string[]> {
    const rows = await this.db.rows(qb.selectFrom('import_undo').select('business_id').distinct());
    return rows.map((row) => row.business_id);
  }
}

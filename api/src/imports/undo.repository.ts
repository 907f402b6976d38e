import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { qb, sql, type Row, type Tables } from '../database/sql';

/** The tables that an import writes to, parents first, each with the column that holds its rows' ids. */
export type Touched = { [Table in keyof Tables]?: keyof Row<Table> };

@Injectable()
export class UndoRepository {
  constructor(private readonly db: Database) {}

  async note(businessId: string, touched: Touched, ids: string[]): Promise<void> {
    for (const [table, column] of Object.entries(touched)) {
      await this.db.unchecked(
        sql`SELECT note_import_slice(${businessId}, ${table}, ${column}, ${ids})`,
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

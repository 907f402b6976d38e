import { Injectable } from '@nestjs/common';
import { UNFINISHED_WORK_STATES, type MachineDocument } from '@rigyard/core';
import { insertMany, type NewRow } from '../../database/bulk';
import { Database } from '../../database/database';
import { aliased, allOf, isTrue, oneOf, qb, type RowOf } from '../../database/sql';

const eb = aliased<{ d: 'machine_documents' }>();

/** Of `machine_documents as d`. */
export const IS_RENEWED = eb.exists(
  eb
    .selectFrom('machine_documents as later')
    .select('later.id')
    .whereRef('later.machine_id', '=', 'd.machine_id')
    .whereRef('later.series_id', '=', 'd.series_id')
    .whereRef('later.seq', '>', 'd.seq'),
);

const DOCUMENTS = qb
  .selectFrom('machine_documents as d')
  .select([
    'd.id',
    'd.seq',
    'd.machine_id as machineId',
    'd.series_id as seriesId',
    'd.name',
    'd.expires_on as expiresOn',
    'd.required',
    isTrue(IS_RENEWED).as('renewed'),
    'd.media_type as mediaType',
    'd.created_at as createdAt',
  ]);

export type DocumentRow = RowOf<typeof DOCUMENTS>;

@Injectable()
export class DocumentsRepository {
  constructor(private readonly db: Database) {}

  byId(id: string): Promise<DocumentRow | undefined> {
    return this.db.row(DOCUMENTS.where('d.id', '=', id));
  }

  page(machineId: string, before: number | undefined, take: number): Promise<DocumentRow[]> {
    return this.db.rows(
      DOCUMENTS.where('d.machine_id', '=', machineId)
        .where(allOf(before !== undefined && eb('d.seq', '<', before)))
        .orderBy('d.seq', 'desc')
        .limit(take),
    );
  }

  count(machineId: string): Promise<number> {
    return this.db.prisma.machineDocument.count({ where: { machineId } });
  }

  isWorkingOn(userId: string, machineId: string): Promise<boolean> {
    return this.db.any(
      qb
        .selectFrom('work_orders')
        .select('id')
        .where('machine_id', '=', machineId)
        .where('assignee_user_id', '=', userId)
        .where('state', 'in', oneOf(UNFINISHED_WORK_STATES)),
    );
  }

  insert(row: NewRow<'machine_documents'>): Promise<void> {
    return this.db.run(insertMany('machine_documents', [row]));
  }

  save({ id, name, expiresOn, required }: MachineDocument): Promise<void> {
    return this.db.run(
      qb
        .updateTable('machine_documents')
        .set({ name, expires_on: expiresOn, required })
        .where('id', '=', id),
    );
  }

  delete(id: string): Promise<void> {
    return this.db.run(qb.deleteFrom('machine_documents').where('id', '=', id));
  }
}

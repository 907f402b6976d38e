import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { sql } from '../database/sql';

@Injectable()
export class CodesRepository {
  constructor(private readonly db: Database) {}

  async replace(address: string, codeHash: string, expiresAt: Date): Promise<void> {
    await this.db.rows(sql`
      INSERT INTO codes (address, code_hash, expires_at) VALUES (${address}, ${codeHash}, ${expiresAt})
      ON CONFLICT (address) DO UPDATE
      SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`);
  }

  /** Undefined if the address has no code that is still valid. */
  countTry(address: string, now: Date): Promise<{ codeHash: string; tries: number } | undefined> {
    return this.db.row(sql`
      UPDATE codes SET tries = tries + 1 WHERE address = ${address} AND expires_at > ${now}
      RETURNING code_hash AS "codeHash", tries`);
  }

  /** False if another request used it first. */
  async remove(address: string, codeHash: string): Promise<boolean> {
    const removed = await this.db.row(sql`
      DELETE FROM codes WHERE address = ${address} AND code_hash = ${codeHash} RETURNING tries`);
    return removed !== undefined;
  }

  async removeExpired(now: Date): Promise<void> {
    await this.db.rows(sql`DELETE FROM codes WHERE expires_at <= ${now}`);
  }
}

import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { qb } from '../database/sql';

@Injectable()
export class CodesRepository {
  constructor(private readonly db: Database) {}

  replace(address: string, codeHash: string, expiresAt: Date): Promise<void> {
    const code = { code_hash: codeHash, expires_at: expiresAt, tries: 0 };
    return this.db.run(
      qb
        .insertInto('codes')
        .values({ address, ...code })
        .onConflict((conflict) => conflict.column('address').doUpdateSet(code)),
    );
  }

  /** Undefined if the address has no code that is still valid. */
  countTry(address: string, now: Date): Promise<{ codeHash: string; tries: number } | undefined> {
    return this.db.row(
      qb
        .updateTable('codes')
        .set((eb) => ({ tries: eb('tries', '+', 1) }))
        .where('address', '=', address)
        .where('expires_at', '>', now.toISOString())
        .returning(['code_hash as codeHash', 'tries']),
    );
  }

  /** False if another request used it first. */
  remove(address: string, codeHash: string): Promise<boolean> {
    return this.db.any(
      qb
        .deleteFrom('codes')
        .where('address', '=', address)
        .where('code_hash', '=', codeHash)
        .returning('tries'),
    );
  }

  removeExpired(now: Date): Promise<void> {
    return this.db.run(qb.deleteFrom('codes').where('expires_at', '<=', now.toISOString()));
  }
}

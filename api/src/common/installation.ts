import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { ServerMode } from '@rigyard/core';
import { Database } from '../database/database';
import { qb } from '../database/sql';
import type { Settings } from './settings';

const FORWARDING = /^(x-forwarded-|forwarded$|x-real-ip$|via$)/;

export const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i.test(host);

/** What belongs to this database for good: its signing key, and whether it is a trial. */
export class Installation {
  private constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    readonly signingKey: KeyObject,
    readonly mode: ServerMode,
  ) {}

  static async load(db: Database, settings: Settings): Promise<Installation> {
    const row = await db.one(
      qb
        .insertInto('installation')
        .values({ signing_key: randomBytes(32).toString('hex') })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: true }))
        .returning(['signing_key as key', 'has_been_live as hasBeenLive']),
    );
    const isPrivate = isLoopback(settings.HOST) && !settings.PUBLIC_URL;
    const mode = (settings.TRIAL || isPrivate) && !row.hasBeenLive ? 'trial' : 'live';
    return new Installation(db, settings, createSecretKey(row.key, 'hex'), mode);
  }

  /** Called once the server listens, so that a start that fails leaves a trial a trial. */
  async recordStart(): Promise<void> {
    if (this.mode === 'live')
      await this.db.run(qb.updateTable('installation').set({ has_been_live: true }));
  }

  /** A trial server behind a proxy looks private but is not, so the request must look local too. */
  acceptsTestCards(headers: IncomingHttpHeaders): boolean {
    if (this.mode === 'live') return false;
    if (this.settings.TRIAL) return true;
    const forwarded = Object.keys(headers).some((name) => FORWARDING.test(name));
    return !forwarded && isLoopback(URL.parse(headers.origin ?? '')?.hostname ?? '');
  }
}

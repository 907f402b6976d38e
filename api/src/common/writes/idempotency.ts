import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Injectable } from '@nestjs/common';
import type { Response } from 'express';
import { configure } from 'safe-stable-stringify';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import { qb, type Row } from '../../database/sql';
import type { ApiRequest } from '../access/actor';
import { ApiError, invalid } from '../api-error';
import { readJson } from '../http/body';
import { decrypt, encrypt, idOfSecret } from '../secrets';

export interface StoredAnswer {
  status: number;
  answer: string | null;
}

export interface RequestKey {
  userId: string;
  key: string;
  fingerprint: string;
}

const STORE = compileOnce((row: Params<Omit<Row<'idempotency_keys'>, 'answer'>>) =>
  qb
    .insertInto('idempotency_keys')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('status'),
);

const MAX_KEY_LENGTH = 255;

// A repeat can be refused for what its first run changed, but never for lack of permission.
const REFUSALS_OF_A_REPEAT = [400, 404, 409];

const canonical = configure({ maximumDepth: 8 });

const keyReused = (): ApiError =>
  new ApiError('key_reused', 'This Idempotency-Key was already used for a different request.');

async function fingerprintOf({ method, path, query, body, file }: ApiRequest): Promise<string> {
  // A quick hash of a password would undo the slow one that guards it.
  const withoutPasswords = (name: string, value: unknown): unknown =>
    /password/i.test(name) ? '' : value;
  const hash = createHash('sha256').update(
    canonical([method, path, query, body], withoutPasswords) ?? '',
  );
  if (file) for await (const chunk of createReadStream(file.path)) hash.update(chunk as Buffer);
  return hash.digest('base64');
}

export const isWrite = ({ method }: ApiRequest): boolean => method !== 'GET' && method !== 'HEAD';

function givenKey(request: ApiRequest): Omit<RequestKey, 'fingerprint'> | undefined {
  const key = request.get('Idempotency-Key');
  if (!key || !request.actor || !isWrite(request)) return undefined;
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid({ idempotencyKey: `Use at most ${MAX_KEY_LENGTH} characters.` });
  }
  return { userId: request.actor.userId, key };
}

// An upload is gone by the time that its refusal is looked up, so its key is remembered.
const keys = new WeakMap<ApiRequest, RequestKey>();

/** For a request whose body has been read. */
export async function keyOf(request: ApiRequest): Promise<RequestKey | undefined> {
  const given = givenKey(request);
  if (given && !keys.has(request)) {
    keys.set(request, { ...given, fingerprint: await fingerprintOf(request) });
  }
  return keys.get(request);
}

/**
 * A write runs first and stores its key last, in the same transaction, which costs a new request
 * one statement. A repeat is refused, by the rules or by its key, and then gets the first answer.
 * An answer may hold a secret, so it is encrypted under the key, of which only a hash is kept.
 */
@Injectable()
export class Idempotency {
  constructor(private readonly db: Database) {}

  async store(
    { userId, key, fingerprint }: RequestKey,
    { status, answer }: StoredAnswer,
  ): Promise<void> {
    const stored = await this.db.any(
      STORE({
        user_id: userId,
        key: idOfSecret(key),
        fingerprint,
        status,
        encrypted_answer: answer ? encrypt(answer, key) : null,
      }),
    );
    if (!stored) throw keyReused();
  }

  async amend({ userId, key }: RequestKey, { status, answer }: StoredAnswer): Promise<void> {
    await this.db.run(
      qb
        .updateTable('idempotency_keys')
        .set({ status, encrypted_answer: answer ? encrypt(answer, key) : null })
        .where('user_id', '=', userId)
        .where('key', '=', idOfSecret(key)),
    );
  }

  /** The answer that this request had before, if it is a repeat. */
  async firstAnswer(
    request: ApiRequest,
    response: Response,
    refusal: ApiError,
  ): Promise<StoredAnswer | undefined> {
    const given = REFUSALS_OF_A_REPEAT.includes(refusal.status) && givenKey(request);
    if (!given) return undefined;
    const first = await this.db.row(
      qb
        .selectFrom('idempotency_keys')
        .select(['fingerprint', 'status', 'answer', 'encrypted_answer as encrypted'])
        .where('user_id', '=', given.userId)
        .where('key', '=', idOfSecret(given.key)),
    );
    if (!first) return undefined;
    // The guard refuses before the body is read: a deleted record's upload can only be refused.
    if (request.is('multipart') && !keys.has(request)) return undefined;
    if (request.body === undefined) await readJson(request, response);
    if (first.fingerprint !== (await keyOf(request))?.fingerprint) throw keyReused();
    const { status, answer, encrypted } = first;
    return { status, answer: encrypted ? decrypt(encrypted, given.key) : answer };
  }
}

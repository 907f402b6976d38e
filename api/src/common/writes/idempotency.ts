import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Injectable } from '@nestjs/common';
import { MAX_REQUEST_KEY_LENGTH, type RequestOutcome } from '@rigyard/core';
import type { Response } from 'express';
import { configure } from 'safe-stable-stringify';
import type { ApiRequest } from '../access/actor';
import { ApiError, invalid } from '../api-error';
import { readJson } from '../http/body';
import { StoredAnswers, type OwnKey, type RequestKey, type StoredAnswer } from './stored-answers';

/** Takes the place of a request that had not been saved when its outcome was asked for. */
const CALLED_OFF = { fingerprint: '', status: 0, answer: null };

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
  if (key.length > MAX_REQUEST_KEY_LENGTH) {
    throw invalid({ idempotencyKey: `Use at most ${MAX_REQUEST_KEY_LENGTH} characters.` });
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
 */
@Injectable()
export class Idempotency {
  constructor(private readonly answers: StoredAnswers) {}

  async store(key: RequestKey, answer: StoredAnswer): Promise<void> {
    if (!(await this.answers.add(key, answer))) throw keyReused();
  }

  /** The answer that this request had before, if it is a repeat: 204 once that is no longer kept. */
  async firstAnswer(
    request: ApiRequest,
    response: Response,
    refusal: ApiError,
  ): Promise<StoredAnswer | undefined> {
    const given = REFUSALS_OF_A_REPEAT.includes(refusal.status) && givenKey(request);
    const first = given && (await this.answers.find(given));
    if (!first) return undefined;
    if (first.status === CALLED_OFF.status) {
      throw new ApiError('key_reused', 'This request came too late, and was not saved. Try again.');
    }
    // The guard refuses before the body is read: a deleted record's upload can only be refused.
    if (request.is('multipart') && !keys.has(request)) return undefined;
    if (request.body === undefined) await readJson(request, response);
    if (first.fingerprint !== (await keyOf(request))?.fingerprint) throw keyReused();
    return first.answer === null ? { status: 204, answer: null } : first;
  }

  /** Takes the key if it is free, so that a request still on its way can never be saved. */
  async outcomeOf(key: OwnKey): Promise<RequestOutcome> {
    await this.answers.add({ ...key, ...CALLED_OFF }, CALLED_OFF);
    const { status, answer } = (await this.answers.find(key)) ?? CALLED_OFF;
    if (status === CALLED_OFF.status) return { saved: false };
    if (answer === null && status !== 204) return { saved: true };
    return { saved: true, answer: JSON.parse(answer ?? 'null') as RequestOutcome['answer'] };
  }
}

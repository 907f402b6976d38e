import { createParamDecorator, SetMetadata, type ExecutionContext } from '@nestjs/common';
import type { ApiRequest } from '../access/actor';

/** Runs `work` in the write's transaction, and stores its result as the answer to a repeat. */
export type Commit = <Answer>(work: () => Promise<Answer>) => Promise<Answer>;

export interface StagedRequest extends ApiRequest {
  commit?: Commit;
}

export const STAGED = Symbol('staged');

/**
 * For a write with slow work outside the database (a photo, a password, the card gateway), which
 * must not hold a connection. The handler takes `@Committer() commit` and calls it once. If it then
 * returns something else, that becomes the stored answer.
 */
export const Staged = (): MethodDecorator => SetMetadata(STAGED, true);

export const Committer = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<StagedRequest>().commit,
);

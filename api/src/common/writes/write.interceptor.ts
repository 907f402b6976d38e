import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { RouteParamtypes } from '@nestjs/common/enums/route-paramtypes.enum';
import { ROUTE_ARGS_METADATA } from '@nestjs/common/constants';
import type { Response } from 'express';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { invalid } from '../api-error';
import { readJson } from '../http/body';
import { UPLOAD, Uploads, type UploadRules } from '../http/uploads';
import { Turns } from '../turns/turns';
import { Idempotency, isWrite, keyOf } from './idempotency';
import { Shown } from './shown';
import { STAGED, type Commit, type StagedRequest } from './staged';
import { StoredAnswers, type RequestKey, type StoredAnswer } from './stored-answers';

function takesBody(context: ExecutionContext): boolean {
  const parameters = Reflect.getMetadata(
    ROUTE_ARGS_METADATA,
    context.getClass(),
    context.getHandler().name,
  ) as object | undefined;
  return Object.keys(parameters ?? {}).some((name) => name.startsWith(`${RouteParamtypes.BODY}:`));
}

const toStored = (response: Response, answer: unknown): StoredAnswer =>
  answer === undefined
    ? { status: 204, answer: null }
    : { status: response.statusCode, answer: JSON.stringify(answer) };

/** Reads a write's body once permission is granted, then runs it in one transaction with its key. */
@Injectable()
export class WriteInterceptor implements NestInterceptor {
  private readonly stagedByKey = new Map<string, Promise<unknown>>();

  constructor(
    private readonly idempotency: Idempotency,
    private readonly answers: StoredAnswers,
    private readonly uploads: Uploads,
    private readonly turns: Turns,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<StagedRequest>();
    if (!isWrite(request)) return next.handle();
    return from(this.write(context, next).finally(() => this.uploads.discard(request)));
  }

  private async write(context: ExecutionContext, next: CallHandler): Promise<unknown> {
    const request = context.switchToHttp().getRequest<StagedRequest>();
    const response = context.switchToHttp().getResponse<Response>();
    await this.readBody(context, request, response);

    const key = await keyOf(request);
    const shown = new Shown(request);
    const isStaged = Reflect.hasMetadata(STAGED, context.getHandler());
    const handle = (): Promise<unknown> => shown.during(() => lastValueFrom(next.handle()));
    let committed: { answer: unknown } | undefined;
    const commit: Commit = (work) =>
      this.turns.transaction(request, async () => {
        const answer = await shown.during(work);
        shown.requireAllCompared();
        if (key) await this.idempotency.store(key, toStored(response, answer));
        if (key && isStaged) await this.answers.holdOpen(key);
        committed = { answer };
        return answer;
      });

    let answer: unknown;
    if (isStaged) {
      request.commit = commit;
      answer = await this.inTurn(key, async () => {
        const final = await handle();
        if (key && committed) {
          const isAmended = committed.answer !== final;
          await this.answers.finish(key, isAmended ? toStored(response, final) : undefined);
        }
        return final;
      });
    } else {
      answer = await (request.actor ? commit(handle) : handle());
    }
    if (answer === undefined) response.status(204);
    return answer;
  }

  private async readBody(
    context: ExecutionContext,
    request: StagedRequest,
    response: Response,
  ): Promise<void> {
    const upload = Reflect.getMetadata(UPLOAD, context.getHandler()) as UploadRules | undefined;
    if (upload) return this.uploads.receive(request, response, upload);
    await readJson(request, response);
    const [stray] = takesBody(context) ? [] : Object.keys(request.body as object);
    if (stray !== undefined) throw invalid({ [stray]: 'This field is not known.' });
  }

  /** A repeat waits for the first run's final answer, and not only for its commit. */
  private async inTurn(key: RequestKey | undefined, run: () => Promise<unknown>): Promise<unknown> {
    if (!key) return run();
    const name = `${key.userId} ${key.key}`;
    const turn = this.stagedByKey.get(name)?.then(run, run) ?? run();
    this.stagedByKey.set(name, turn);
    try {
      return await turn;
    } finally {
      if (this.stagedByKey.get(name) === turn) this.stagedByKey.delete(name);
    }
  }
}

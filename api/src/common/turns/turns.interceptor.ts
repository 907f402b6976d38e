import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { Response } from 'express';
import { from, lastValueFrom, type Observable } from 'rxjs';
import type { ApiRequest } from '../access/actor';
import { CsvFile } from '../csv';
import { isWrite } from '../writes/idempotency';
import type { FairQueue } from './fair-queue';
import { dropIfCallerLeft, sharerOf, Turns } from './turns';

type Work = () => Promise<unknown>;

const STALLED_MS = 60_000;

const isExport = ({ route }: ApiRequest): boolean =>
  (route as { path: string }).path.endsWith('.csv');

function untilSent({ socket }: ApiRequest, response: Response): Promise<void> {
  return new Promise((resolve) => {
    if (socket.destroyed) return resolve();
    // A pipelined response is not told when its socket closes.
    socket.setTimeout(STALLED_MS).once('close', resolve);
    response.once('close', () => {
      socket.off('close', resolve);
      resolve();
    });
  });
}

/** A large answer takes memory until its caller has read it, so the turn lasts until then. */
function answerInTurn(
  queue: FairQueue,
  request: ApiRequest,
  response: Response,
  work: Work,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const answer = async (): Promise<void> => {
      dropIfCallerLeft(request);
      resolve(await work());
      await untilSent(request, response);
    };
    queue.run(sharerOf(request), answer).catch(reject);
  });
}

/** Puts signed-in reads, uploads and `.csv` exports in their queues. A write joins its own to commit. */
@Injectable()
export class TurnsInterceptor implements NestInterceptor {
  constructor(private readonly turns: Turns) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<ApiRequest>();
    const response = context.switchToHttp().getResponse<Response>();
    const handle: Work = () => lastValueFrom(next.handle());
    if (request.file) return from(answerInTurn(this.turns.uploads, request, response, handle));
    if (!request.actor || isWrite(request)) return next.handle();
    if (!isExport(request)) return from(this.read(request, handle));

    return from(
      answerInTurn(this.turns.exports, request, response, async () => {
        const file = await this.read(request, handle);
        if (file instanceof CsvFile) file.inTurn = (load) => this.read(request, load);
        return file;
      }),
    );
  }

  private read<Result>(request: ApiRequest, work: () => Promise<Result>): Promise<Result> {
    return this.turns.reads.run(sharerOf(request), () => {
      dropIfCallerLeft(request);
      return work();
    });
  }
}

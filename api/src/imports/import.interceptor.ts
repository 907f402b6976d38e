import {
  applyDecorators,
  Injectable,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { LIMITS } from '@rigyard/core';
import pLimit from 'p-limit';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { Upload } from '../common/http/uploads';
import { Slices } from '../common/turns/slices';
import { dropIfCallerLeft } from '../common/turns/turns';
import { Staged, type Commit, type StagedRequest } from '../common/writes/staged';

// An import holds all its rows in memory. No account or business has two in this line.
const inTurn = pLimit(1);

@Injectable()
class ImportInterceptor implements NestInterceptor {
  constructor(private readonly slices: Slices) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<StagedRequest & { commit: Commit }>();
    const commit = this.slices.commitOf(request, request.commit);
    request.commit = (work) => {
      dropIfCallerLeft(request);
      return commit(work);
    };
    return from(
      inTurn(() => {
        dropIfCallerLeft(request);
        return lastValueFrom(next.handle());
      }),
    );
  }
}

/** The route takes a spreadsheet. It is `@Staged()`, and within its commit it writes only through `Slices`. */
export const Import = (): MethodDecorator =>
  applyDecorators(
    Upload({ noun: 'an import', maxBytes: LIMITS.importBytes }),
    Staged(),
    UseInterceptors(ImportInterceptor),
  );

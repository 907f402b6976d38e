import {
  applyDecorators,
  Injectable,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { Staged, type Commit, type StagedRequest } from '../writes/staged';
import { Slices } from './slices';

@Injectable()
class SlicedInterceptor implements NestInterceptor {
  constructor(private readonly slices: Slices) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<StagedRequest & { commit: Commit }>();
    return from(this.slices.commitOf(request, request.commit)(() => lastValueFrom(next.handle())));
  }
}

/** For a business's write that may take long. It writes only through `Slices`. */
export const Sliced = (): MethodDecorator =>
  applyDecorators(Staged(), UseInterceptors(SlicedInterceptor));

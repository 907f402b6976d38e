import { SetMetadata, type ExecutionContext } from '@nestjs/common';
import {
  accountSuspendedWords,
  businessSuspendedWords,
  NOT_TRADING,
  type Role,
} from '@rigyard/core';
import { ApiError } from '../api-error';
import type { ApiRequest, BusinessContext } from './actor';

const DESPITE_SUSPENSION = Symbol('despite suspension');

/** For a write that the staff of a suspended business may still make. */
export const DespiteSuspension = (): MethodDecorator => SetMetadata(DESPITE_SUSPENSION, true);

export const isOpenToSuspended = (context: ExecutionContext): boolean =>
  ['GET', 'HEAD'].includes(context.switchToHttp().getRequest<ApiRequest>().method) ||
  Reflect.hasMetadata(DESPITE_SUSPENSION, context.getHandler());

/** It is a 401, so that an app signs out and keeps its unsent work. */
export function refuseSuspendedAccount({ suspendedFor }: { suspendedFor: string | null }): void {
  if (suspendedFor === null) return;
  throw new ApiError('unauthenticated', accountSuspendedWords(suspendedFor), {
    details: { suspended: true },
  });
}

/** Only its staff are told the reason. */
export function refuseSuspendedBusiness(business: BusinessContext, role: Role | null): void {
  if (business.suspendedFor === null) return;
  throw new ApiError(
    'suspended',
    role ? businessSuspendedWords(business.suspendedFor) : NOT_TRADING,
  );
}

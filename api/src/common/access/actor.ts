import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Instant, Role } from '@rigyard/core';
import type { Request } from 'express';

/** Whoever is signed in. */
export interface Actor {
  userId: string;
  sessionId: string;
  displayName: string;
  /** When the sign-in was last used, to within a day. */
  seenAt: Instant;
  suspendedFor: string | null;
}

export interface BusinessContext {
  id: string;
  name: string;
  currency: string;
  taxRatePct: number;
  timeZone: string;
  suspendedFor: string | null;
}

/** The caller of an `@InBusiness` or `@OnRecord` route. */
export interface BusinessActor extends Actor {
  /** The business in the address, or the one that the record belongs to. */
  business: BusinessContext;
  /** Null for someone who is not an active member of it. */
  role: Role | null;
  /** The record names the caller: as renter, customer, rater or assignee. */
  isParty: boolean;
}

export interface ApiRequest extends Request {
  actor?: Actor;
}

export const Caller = createParamDecorator(
  (_: unknown, context: ExecutionContext) => context.switchToHttp().getRequest<ApiRequest>().actor,
);

import { Injectable, type ExecutionContext } from '@nestjs/common';
import { AuthGuard } from '@nestjs/passport';
import { DAY_MS, isId } from '@rigyard/core';
import { ApiError, notFound, notPermitted } from '../api-error';
import { Clock } from '../clock';
import { Slices } from '../turns/slices';
import { Turns } from '../turns/turns';
import { ACCESS, isAllowed, type AccessRule, type AccessTarget } from './access';
import { AccessRepository, type RecordAccess } from './access.repository';
import type { Actor, ApiRequest } from './actor';
import { RequestLimit } from './request-limit';
import { isOpenToSuspended, refuseSuspendedAccount, refuseSuspendedBusiness } from './suspension';
import type { TokenClaims } from './token.strategy';

const NO_RECORD = '00000000-0000-0000-0000-000000000000';

const signedOut = (): ApiError => new ApiError('unauthenticated', 'Sign in to continue.');

/** It is how a device learns of a deletion whose reply it never had. */
const accountDeleted = (): ApiError =>
  new ApiError('unauthenticated', 'This account has been deleted.', {
    details: { accountDeleted: true },
  });

/** Every route passes here, and one that declares no access lets nobody in. */
@Injectable()
export class AccessGuard extends AuthGuard('jwt') {
  constructor(
    private readonly access: AccessRepository,
    private readonly limit: RequestLimit,
    private readonly turns: Turns,
    private readonly slices: Slices,
    private readonly clock: Clock,
  ) {
    super();
  }

  override async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = Reflect.getMetadata(ACCESS, context.getHandler()) as AccessRule | undefined;
    if (!rule) throw notPermitted();
    if (rule.kind === 'public') return true;

    await super.canActivate(context);
    const request = context.switchToHttp().getRequest<ApiRequest>();
    const { sub, sid } = request.user as TokenClaims;
    await this.limit.count(sub);

    if (rule.kind === 'signedIn') {
      request.actor = await this.admit(
        sub,
        await this.turns.admit(sub, () => this.access.actor(sid)),
      );
      return true;
    }

    const id = request.params[rule.param];
    const recordId = isId(id) ? id : NO_RECORD;
    const found = await this.admit(sub, await this.actorOn({ sub, sid }, rule.target, recordId));
    request.actor = found;
    if (!found.business) throw notFound(rule.target.noun);
    if (!isAllowed(rule.allowed, found.role, found.isParty)) throw notPermitted();
    // Its customers can still cancel and rate.
    if (found.role && !isOpenToSuspended(context))
      refuseSuspendedBusiness(found.business, found.role);
    // Ids are sealed and compared as text, so they have one spelling.
    request.params[rule.param] = String(id).toLowerCase();
    return true;
  }

  override handleRequest<Claims>(error: unknown, claims: Claims | false): Claims {
    if (error || !claims) throw signedOut();
    return claims;
  }

  /** What was read between the slices of a long write may be undone, so it is read again after that. */
  private async actorOn(
    { sub, sid }: TokenClaims,
    target: AccessTarget,
    id: string,
  ): Promise<RecordAccess | undefined> {
    const find = (): Promise<RecordAccess | undefined> => this.access.actorOn(sid, target, id);
    const found = await this.turns.admit(sub, find);
    const businessId = found?.business?.id;
    // A stranger is refused at once, and takes no place in the business's line.
    const waits =
      businessId && (found.role || found.isParty) && this.slices.isUnderWayIn(businessId);
    return waits ? this.turns.reads.run([businessId], find) : found;
  }

  /** A sign-in that is in use is never swept as idle. */
  private async admit<Found extends Actor>(
    userId: string,
    actor: Found | undefined,
  ): Promise<Found> {
    if (!actor) throw (await this.access.isDeleted(userId)) ? accountDeleted() : signedOut();
    refuseSuspendedAccount(actor);
    const now = this.clock.now();
    if (now.getTime() - Date.parse(actor.seenAt) > DAY_MS) {
      await this.access.markSeen(actor.sessionId, now);
    }
    return actor;
  }
}

import { Injectable, type ExecutionContext } from '@nestjs/common';
import { AuthGuard } from '@nestjs/passport';
import { isId } from '@rigyard/core';
import { ApiError, notFound, notPermitted } from '../api-error';
import { ACCESS, isAllowed, type AccessRule } from './access';
import { AccessRepository } from './access.repository';
import type { ApiRequest } from './actor';
import { RequestLimit } from './request-limit';
import type { TokenClaims } from './token.strategy';

const NO_RECORD = '00000000-0000-0000-0000-000000000000';

const signedOut = (): ApiError => new ApiError('unauthenticated', 'Sign in to continue.');

/** Every route passes here, and one that declares no access lets nobody in. */
@Injectable()
export class AccessGuard extends AuthGuard('jwt') {
  constructor(
    private readonly access: AccessRepository,
    private readonly limit: RequestLimit,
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
      request.actor = await this.access.actor(sid);
      if (!request.actor) throw signedOut();
      return true;
    }

    const id = request.params[rule.param];
    const found = await this.access.actorOn(sid, rule.target.locate(isId(id) ? id : NO_RECORD));
    if (!found) throw signedOut();
    request.actor = found;
    if (!found.business) throw notFound(rule.target.noun);
    if (!isAllowed(rule.allowed, found.role, found.isParty)) throw notPermitted();
    // Ids are sealed and compared as text, so they have one spelling.
    request.params[rule.param] = String(id).toLowerCase();
    return true;
  }

  override handleRequest<Claims>(error: unknown, claims: Claims | false): Claims {
    if (error || !claims) throw signedOut();
    return claims;
  }
}

import { SetMetadata } from '@nestjs/common';
import { can, type Permission, type Role } from '@rigyard/core';
import { cast, lit, qb, type Expression, type Subquery } from '../../database/sql';

/** A select of a record's business, and of the person that it names. */
export type Located = Subquery<{ business_id: string; party_user_id: string | null }>;

/** For a record that names nobody. */
export const NO_PARTY = cast(lit(null), 'uuid').as('party_user_id');

/** How the guard finds a kind of record. */
export interface AccessTarget {
  /** For "That … was not found." */
  noun: string;
  locate: (id: Expression<string>) => Located;
}

/** Any one of these lets a caller in. */
export interface Allowed {
  /** Members whose role has this permission. */
  permission?: Permission;
  /** The person that the record names; with a permission, only while their role has it. */
  party?: true | Permission;
  /** Anyone signed in. */
  anyone?: true;
}

export type AccessRule =
  | { kind: 'public' }
  | { kind: 'signedIn' }
  | { kind: 'record'; param: string; target: AccessTarget; allowed: Allowed };

export const ACCESS = Symbol('access');

const declare = (rule: AccessRule): MethodDecorator => SetMetadata(ACCESS, rule);

const BUSINESS: AccessTarget = {
  noun: 'business',
  locate: (id) => qb.selectNoFrom([cast(id, 'uuid').as('business_id'), NO_PARTY]),
};

/** Needs no token. Such a write gets no transaction and no idempotency key. */
export const Public = (): MethodDecorator => declare({ kind: 'public' });

export const SignedIn = (): MethodDecorator => declare({ kind: 'signedIn' });

/** For routes with `:businessId`. */
export const InBusiness = (permission: Permission | 'anyone'): MethodDecorator =>
  declare({
    kind: 'record',
    param: 'businessId',
    target: BUSINESS,
    allowed: permission === 'anyone' ? { anyone: true } : { permission },
  });

/** For routes whose `:id` is a record of the target's kind. */
export const OnRecord = (target: AccessTarget, allowed: Allowed): MethodDecorator =>
  declare({ kind: 'record', param: 'id', target, allowed });

export function isAllowed(allowed: Allowed, role: Role | null, isParty: boolean): boolean {
  const { permission, party, anyone } = allowed;
  if (anyone || (permission && can(role, permission))) return true;
  return isParty && party !== undefined && (party === true || can(role, party));
}

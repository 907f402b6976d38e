import { Injectable } from '@nestjs/common';
import type {
  ChangeEmailRequest,
  ChangePasswordRequest,
  DeleteAccountRequest,
  Me,
  UpdateProfileRequest,
  User,
} from '@rigyard/core';
import { BusinessesService } from '../businesses/businesses.service';
import type { Actor } from '../common/access/actor';
import { ApiError, invalid, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { Commit } from '../common/writes/staged';
import type { Prisma, User as UserRow } from '../database/generated/client';
import { MembershipsService } from '../memberships/memberships.service';
import { AccountDeleting, DELETED_ACCOUNT_NAME } from './account.events';
import { accountChanged, addressTaken } from './auth.errors';
import { AuthRepository } from './auth.repository';
import { hashPassword, PasswordsService } from './passwords.service';
import { SessionsService } from './sessions.service';
import { toUser } from './user.mapper';

/** A signed-in caller and their network address, by which wrong passwords are counted. */
export type ActorAt = Actor & { source: string };

const EMPTIED = {
  email: null,
  emailVerified: false,
  phone: null,
  passwordHash: null,
  displayName: DELETED_ACCOUNT_NAME,
};

/** What people do to their own account. */
@Injectable()
export class AccountService {
  constructor(
    private readonly accounts: AuthRepository,
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
    private readonly businesses: BusinessesService,
    private readonly memberships: MembershipsService,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async me({ userId }: Actor): Promise<Me> {
    const user = toUser(await this.accounts.byId(userId));
    return { user, memberships: await this.businesses.ofUser(user) };
  }

  updateProfile({ userId }: Actor, { displayName }: UpdateProfileRequest): Promise<User> {
    return this.update(userId, { displayName });
  }

  async changePassword(
    actor: ActorAt,
    { currentPassword, password }: ChangePasswordRequest,
    commit: Commit,
  ): Promise<void> {
    const user = await this.confirm(actor, currentPassword, 'currentPassword');
    if (!user.email) throw wrongState('Add an email address first. A password goes with it.');
    const passwordHash = await hashPassword(password);
    await commit(async () =>
      this.passwords.replace(await this.lock(actor), passwordHash, actor.sessionId),
    );
  }

  async changeEmail(
    actor: ActorAt,
    { email, password }: ChangeEmailRequest,
    commit: Commit,
  ): Promise<User> {
    const user = await this.confirm(actor, password);
    const passwordHash = user.passwordHash ? undefined : await hashPassword(password);
    return commit(async () => {
      const before = await this.lock(actor);
      const holder = await this.accounts.byAddress({ email });
      if (holder && holder.id !== user.id) throw addressTaken('email');
      const emailVerified = before.emailVerified && email === before.email;
      return this.update(user.id, { email, emailVerified, passwordHash });
    });
  }

  async delete(actor: ActorAt, { password }: DeleteAccountRequest, commit: Commit): Promise<void> {
    const { id } = await this.confirm(actor, password);
    await commit(async () => {
      await this.memberships.leaveAll(id);
      await this.events.publish(new AccountDeleting(id));
      if (await this.accounts.hasUnpaidBill(id)) {
        throw new ApiError(
          'in_use',
          'You have an invoice to pay, or one on its way for a rental. Pay it first.',
        );
      }
      await this.lock(actor);
      await this.update(id, { ...EMPTIED, deletedAt: this.clock.now() });
      await this.sessions.endAll(id);
      await this.accounts.forgetRequestsOf(id);
    });
  }

  /** Asks for the account's password, if it has one. */
  async confirm(
    { userId, source }: ActorAt,
    password: string | undefined,
    field = 'password',
  ): Promise<UserRow> {
    const user = await this.accounts.byId(userId);
    if (!user.email) return user;
    if (!password) throw invalid({ [field]: 'Enter your password.' });
    if (await this.passwords.accountFor({ email: user.email, password, source })) return user;
    throw invalid({ [field]: 'That is not your password.' });
  }

  /** Refuses a request that was under way when a new password ended its sign-in. */
  async lock({ userId, sessionId }: Actor): Promise<UserRow> {
    const user = await this.accounts.lock(userId);
    if (!(await this.sessions.stands(sessionId))) throw accountChanged();
    return user;
  }

  async update(id: string, changes: Prisma.UserUpdateManyMutationInput): Promise<User> {
    const user = await this.accounts.update(id, changes);
    if (!user) throw accountChanged();
    return toUser(user);
  }
}

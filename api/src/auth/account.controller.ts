import { Body, Controller, Delete, Get, HttpCode, Ip, Patch, Post, Put } from '@nestjs/common';
import {
  AttachPhoneRequest,
  ChangeEmailRequest,
  ChangePasswordRequest,
  DeleteAccountRequest,
  UpdateProfileRequest,
  VerifyEmailRequest,
  type Me,
  type User,
} from '@rigyard/core';
import { SignedIn } from '../common/access/access';
import { Caller, type Actor } from '../common/access/actor';
import { Committer, Staged, type Commit } from '../common/writes/staged';
import { AccountService } from './account.service';
import { EmailVerificationService } from './email-verification.service';
import { PhoneService } from './phone.service';

@Controller('me')
export class AccountController {
  constructor(
    private readonly account: AccountService,
    private readonly phones: PhoneService,
    private readonly verification: EmailVerificationService,
  ) {}

  @Get()
  @SignedIn()
  me(@Caller() actor: Actor): Promise<Me> {
    return this.account.me(actor);
  }

  @Patch()
  @SignedIn()
  updateProfile(@Caller() actor: Actor, @Body() request: UpdateProfileRequest): Promise<User> {
    return this.account.updateProfile(actor, request);
  }

  @Put('password')
  @SignedIn()
  @Staged()
  changePassword(
    @Caller() actor: Actor,
    @Ip() source: string,
    @Body() request: ChangePasswordRequest,
    @Committer() commit: Commit,
  ): Promise<void> {
    return this.account.changePassword({ ...actor, source }, request, commit);
  }

  @Put('email')
  @SignedIn()
  @Staged()
  changeEmail(
    @Caller() actor: Actor,
    @Ip() source: string,
    @Body() request: ChangeEmailRequest,
    @Committer() commit: Commit,
  ): Promise<User> {
    return this.account.changeEmail({ ...actor, source }, request, commit);
  }

  @Post('email/request')
  @SignedIn()
  requestEmailCode(@Caller() actor: Actor): Promise<void> {
    return this.verification.sendCode(actor);
  }

  @Post('email/verify')
  @HttpCode(200)
  @SignedIn()
  @Staged()
  verifyEmail(
    @Caller() actor: Actor,
    @Body() request: VerifyEmailRequest,
    @Committer() commit: Commit,
  ): Promise<User> {
    return this.verification.verify(actor, request, commit);
  }

  @Put('phone')
  @SignedIn()
  @Staged()
  attachPhone(
    @Caller() actor: Actor,
    @Ip() source: string,
    @Body() request: AttachPhoneRequest,
    @Committer() commit: Commit,
  ): Promise<User> {
    return this.phones.attach({ ...actor, source }, request, commit);
  }

  @Delete('phone')
  @SignedIn()
  detachPhone(@Caller() actor: Actor): Promise<User> {
    return this.phones.detach(actor);
  }

  @Post('delete')
  @SignedIn()
  @Staged()
  delete(
    @Caller() actor: Actor,
    @Ip() source: string,
    @Body() request: DeleteAccountRequest,
    @Committer() commit: Commit,
  ): Promise<void> {
    return this.account.delete({ ...actor, source }, request, commit);
  }
}

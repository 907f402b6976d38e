import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import {
  PhoneCodeRequest,
  PhoneSignInRequest,
  ResetCodeRequest,
  ResetPasswordRequest,
  SignInRequest,
  SignUpRequest,
  type SignedIn as SignInAnswer,
  type SignedInByPhone,
} from '@rigyard/core';
import { Public, SignedIn } from '../common/access/access';
import { Caller, type Actor } from '../common/access/actor';
import { AuthService } from './auth.service';
import { PasswordResetService } from './password-reset.service';
import { PhoneService } from './phone.service';
import { SessionsService } from './sessions.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly phones: PhoneService,
    private readonly resets: PasswordResetService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('sign-up')
  @Public()
  signUp(@Body() request: SignUpRequest, @Ip() source: string): Promise<SignInAnswer> {
    return this.auth.signUp(request, source);
  }

  @Post('sign-in')
  @HttpCode(200)
  @Public()
  signIn(@Body() request: SignInRequest, @Ip() source: string): Promise<SignInAnswer> {
    return this.auth.signIn(request, source);
  }

  @Post('phone/request')
  @Public()
  requestPhoneCode(@Body() request: PhoneCodeRequest, @Ip() source: string): Promise<void> {
    return this.phones.sendCode(request, source);
  }

  @Post('phone/verify')
  @HttpCode(200)
  @Public()
  verifyPhone(@Body() request: PhoneSignInRequest, @Ip() source: string): Promise<SignedInByPhone> {
    return this.phones.signIn(request, source);
  }

  @Post('password/request')
  @Public()
  requestResetCode(@Body() request: ResetCodeRequest): Promise<void> {
    return this.resets.sendCode(request);
  }

  @Post('password/reset')
  @Public()
  resetPassword(@Body() request: ResetPasswordRequest): Promise<void> {
    return this.resets.reset(request);
  }

  @Post('sign-out')
  @SignedIn()
  signOut(@Caller() actor: Actor): Promise<void> {
    return this.sessions.end(actor.sessionId);
  }
}

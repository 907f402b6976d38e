import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import {
  SignInRequest,
  SignUpRequest,
  type Me,
  type SignedIn as SignInAnswer,
} from '@rigyard/core';
import { Public, SignedIn } from '../common/access/access';
import { Caller, type Actor } from '../common/access/actor';
import { AuthService } from './auth.service';

@Controller()
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post('auth/sign-up')
  @Public()
  signUp(@Body() request: SignUpRequest): Promise<SignInAnswer> {
    return this.auth.signUp(request);
  }

  @Post('auth/sign-in')
  @HttpCode(200)
  @Public()
  signIn(@Body() request: SignInRequest): Promise<SignInAnswer> {
    return this.auth.signIn(request);
  }

  @Post('auth/sign-out')
  @SignedIn()
  signOut(@Caller() actor: Actor): Promise<void> {
    return this.auth.signOut(actor);
  }

  @Get('me')
  @SignedIn()
  me(@Caller() actor: Actor): Promise<Me> {
    return this.auth.me(actor);
  }
}

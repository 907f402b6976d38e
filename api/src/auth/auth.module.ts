import { Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import { AttemptsModule } from '../attempts/attempts.module';
import { BusinessesModule } from '../businesses/businesses.module';
import { Installation } from '../common/installation';
import { MembershipsModule } from '../memberships/memberships.module';
import { MessagesModule } from '../messages/messages.module';
import { OperatorModule } from '../operator/operator.module';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { AuthController } from './auth.controller';
import { AuthRepository } from './auth.repository';
import { AuthService } from './auth.service';
import { CodesRepository } from './codes.repository';
import { CodesService } from './codes.service';
import { EmailVerificationService } from './email-verification.service';
import { PasswordResetService } from './password-reset.service';
import { PasswordsService } from './passwords.service';
import { PhoneService } from './phone.service';
import { SessionsRepository } from './sessions.repository';
import { SessionsService } from './sessions.service';

@Module({
  imports: [
    AttemptsModule,
    BusinessesModule,
    MembershipsModule,
    MessagesModule,
    OperatorModule,
    JwtModule.registerAsync({
      inject: [Installation],
      useFactory: ({ signingKey }: Installation) => ({ secret: signingKey }),
    }),
  ],
  controllers: [AuthController, AccountController],
  providers: [
    AccountService,
    AuthRepository,
    AuthService,
    CodesRepository,
    CodesService,
    EmailVerificationService,
    PasswordResetService,
    PasswordsService,
    PhoneService,
    SessionsRepository,
    SessionsService,
  ],
})
export class AuthModule {}

import { Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import { BusinessesModule } from '../businesses/businesses.module';
import { Installation } from '../common/installation';
import { AuthController } from './auth.controller';
import { AuthRepository } from './auth.repository';
import { AuthService } from './auth.service';

@Module({
  imports: [
    BusinessesModule,
    JwtModule.registerAsync({
      inject: [Installation],
      useFactory: ({ signingKey }: Installation) => ({ secret: signingKey }),
    }),
  ],
  controllers: [AuthController],
  providers: [AuthService, AuthRepository],
})
export class AuthModule {}

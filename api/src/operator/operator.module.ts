import { Module } from '@nestjs/common';
import { ActsRepository } from './acts.repository';
import { ActsService } from './acts.service';
import { SignUpsRepository } from './sign-ups.repository';
import { SignUpsService } from './sign-ups.service';
import { SuspensionsRepository } from './suspensions.repository';
import { SuspensionsService } from './suspensions.service';
import { UsageRepository } from './usage.repository';

/** What whoever runs the server can do. It has commands, and no routes. */
@Module({
  providers: [
    ActsRepository,
    ActsService,
    SignUpsRepository,
    SignUpsService,
    SuspensionsRepository,
    SuspensionsService,
    UsageRepository,
  ],
  exports: [SignUpsService],
})
export class OperatorModule {}

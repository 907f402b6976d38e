import { Module } from '@nestjs/common';
import { AttemptsModule } from '../attempts/attempts.module';
import { BusinessesModule } from '../businesses/businesses.module';
import { MessagesModule } from '../messages/messages.module';
import { InvitationsService } from './invitations.service';
import { MembershipsController } from './memberships.controller';
import { MembershipsRepository } from './memberships.repository';
import { MembershipsService } from './memberships.service';

@Module({
  imports: [AttemptsModule, BusinessesModule, MessagesModule],
  controllers: [MembershipsController],
  providers: [InvitationsService, MembershipsService, MembershipsRepository],
  exports: [MembershipsService],
})
export class MembershipsModule {}

import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { Checks } from '../common/checks';
import { HandoversCheck } from './handovers.check';
import { HandoversController } from './handovers.controller';
import { HandoversRepository } from './handovers.repository';
import { HandoversService } from './handovers.service';
import { SharedHandoversService } from './shared-handovers.service';

@Module({
  imports: [AttachmentsModule],
  controllers: [HandoversController],
  providers: [HandoversCheck, HandoversRepository, HandoversService, SharedHandoversService],
  exports: [HandoversService, SharedHandoversService],
})
export class HandoversModule {
  constructor(checks: Checks, check: HandoversCheck) {
    checks.add(check);
  }
}

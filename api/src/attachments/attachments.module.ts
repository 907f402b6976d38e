import { Module } from '@nestjs/common';
import { AttachmentJobs } from './attachment-jobs';
import { AttachmentsRepository } from './attachments.repository';
import { AttachmentsService } from './attachments.service';
import { FileStore } from './file-store';

@Module({
  providers: [AttachmentJobs, AttachmentsRepository, AttachmentsService, FileStore],
  exports: [AttachmentsService, FileStore],
})
export class AttachmentsModule {}

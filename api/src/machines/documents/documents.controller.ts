import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Patch,
  Post,
  Query,
  Res,
  UploadedFile,
  type StreamableFile,
} from '@nestjs/common';
import {
  AddDocumentRequest,
  MAX_DOCUMENT_BYTES,
  PageQuery,
  UpdateDocumentRequest,
  type MachineDocument,
  type Page,
} from '@rigyard/core';
import type { Response } from 'express';
import { OnRecord } from '../../common/access/access';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { Produces } from '../../common/http/openapi';
import { Upload } from '../../common/http/uploads';
import { Committer, Staged, type Commit } from '../../common/writes/staged';
import { DOCUMENT, OnMachine } from '../machine.access';
import { DocumentsService } from './documents.service';

@Controller()
export class MachineDocumentsController {
  constructor(private readonly documents: DocumentsService) {}

  @Get('machines/:id/documents')
  @OnMachine('business.view')
  page(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Query() query: PageQuery,
  ): Promise<Page<MachineDocument>> {
    return this.documents.page(actor, id, query);
  }

  @Post('machines/:id/documents')
  @OnMachine('machines.manage')
  @Upload({ noun: 'a document', maxBytes: MAX_DOCUMENT_BYTES, fields: AddDocumentRequest })
  @Staged()
  add(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: AddDocumentRequest,
    @UploadedFile() file: Express.Multer.File,
    @Committer() commit: Commit,
  ): Promise<MachineDocument> {
    return this.documents.add(actor, id, { ...request, uploadPath: file.path }, commit);
  }

  @Get('documents/:id/file')
  @OnRecord(DOCUMENT, { permission: 'business.view' })
  @Produces('application/pdf', 'image/jpeg')
  file(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    return this.documents.download(actor, id, response);
  }

  @Patch('documents/:id')
  @OnRecord(DOCUMENT, { permission: 'machines.manage' })
  update(
    @Param('id') id: string,
    @Body() request: UpdateDocumentRequest,
  ): Promise<MachineDocument> {
    return this.documents.update(id, request);
  }

  @Delete('documents/:id')
  @OnRecord(DOCUMENT, { permission: 'machines.manage' })
  delete(@Param('id') id: string): Promise<void> {
    return this.documents.delete(id);
  }
}

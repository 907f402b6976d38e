import {
  Body,
  Controller,
  Get,
  Param,
  Post,
  Query,
  Res,
  UploadedFile,
  type StreamableFile,
} from '@nestjs/common';
import {
  HandoverChoice,
  HandoverNoteRequest,
  HandoverPhotoQuery,
  LIMITS,
  type HandoverRecord,
  type RentalHandovers,
} from '@rigyard/core';
import type { Response } from 'express';
import { OnRecord } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { Produces } from '../common/http/openapi';
import { Upload } from '../common/http/uploads';
import { Committer, Staged, type Commit } from '../common/writes/staged';
import { RENTAL } from '../rentals/rentals.access';
import { HandoversService } from './handovers.service';

@Controller('rentals/:id/handovers')
export class HandoversController {
  constructor(private readonly handovers: HandoversService) {}

  @Get()
  @OnRecord(RENTAL, { permission: 'rentals.view', party: true })
  get(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<RentalHandovers> {
    return this.handovers.get(actor, id);
  }

  @Get('photos/:photoId')
  @OnRecord(RENTAL, { permission: 'rentals.view', party: true })
  @Produces('image/jpeg')
  photo(
    @Param('id') id: string,
    @Param('photoId') photoId: string,
    @Query() query: HandoverPhotoQuery,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    return this.handovers.photo(id, photoId, query, response);
  }

  @Post('photos')
  @OnRecord(RENTAL, { permission: 'rentals.manage' })
  @Upload({ noun: 'a photo', maxBytes: LIMITS.photoBytes })
  @Staged()
  addPhoto(
    @Caller() actor: BusinessActor,
    @Param('id') rentalId: string,
    @Query() { direction }: HandoverChoice,
    @UploadedFile() file: Express.Multer.File,
    @Committer() commit: Commit,
  ): Promise<HandoverRecord> {
    return this.handovers.addPhoto(actor, { rentalId, direction }, file.path, commit);
  }

  @Post('notes')
  @OnRecord(RENTAL, { permission: 'rentals.manage' })
  addNote(
    @Caller() actor: BusinessActor,
    @Param('id') rentalId: string,
    @Body() { direction, note }: HandoverNoteRequest,
  ): Promise<HandoverRecord> {
    return this.handovers.addNote(actor, { rentalId, direction }, note);
  }
}

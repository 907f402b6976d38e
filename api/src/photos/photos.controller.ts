import { Body, Controller, Delete, Get, Param, Post, Put, Res, UploadedFile } from '@nestjs/common';
import { LIMITS, OrderPhotosRequest, type Machine } from '@rigyard/core';
import type { Response } from 'express';
import { FOLDERS } from '../attachments/attachment';
import { FileStore } from '../attachments/file-store';
import { Public } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { notFound } from '../common/api-error';
import { Produces } from '../common/http/openapi';
import { Upload } from '../common/http/uploads';
import { Committer, Staged, type Commit } from '../common/writes/staged';
import { OnMachine } from '../machines/machine.access';
import { PhotosService } from './photos.service';

const isPhotoName = (name: string): boolean => /^[0-9a-f]{32}(\.small)?\.jpg$/.test(name);

// An address is never given to other content.
const headers = {
  'Cache-Control': 'public, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

@Controller()
export class PhotosController {
  constructor(
    private readonly photos: PhotosService,
    private readonly files: FileStore,
  ) {}

  @Post('machines/:id/photos')
  @OnMachine('machines.manage')
  @Upload({ noun: 'a photo', maxBytes: LIMITS.photoBytes })
  @Staged()
  add(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @UploadedFile() file: Express.Multer.File,
    @Committer() commit: Commit,
  ): Promise<Machine> {
    return this.photos.add(actor, id, file.path, commit);
  }

  @Put('machines/:id/photos')
  @OnMachine('machines.manage')
  order(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: OrderPhotosRequest,
  ): Promise<Machine> {
    return this.photos.order(actor, id, request.photos);
  }

  @Delete('machines/:id/photos/:name')
  @OnMachine('machines.manage')
  remove(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Param('name') name: string,
  ): Promise<Machine> {
    return this.photos.remove(actor, id, name);
  }

  @Get('photos/:name')
  @Public()
  @Produces('image/jpeg')
  async file(@Param('name') name: string, @Res() response: Response): Promise<void> {
    const options = { root: this.files.locate(FOLDERS.public), headers, acceptRanges: false };
    const failure =
      !isPhotoName(name) ||
      (await new Promise<unknown>((resolve) => response.sendFile(name, options, resolve)));
    if (failure) throw notFound('photo');
  }
}

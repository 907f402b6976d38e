import { Controller, Get, Header, Ip, Param, Query, Res, StreamableFile } from '@nestjs/common';
import { HandoverPhotoQuery } from '@rigyard/core';
import type { Response } from 'express';
import { Public } from '../common/access/access';
import { Produces } from '../common/http/openapi';
import { HandoversService } from '../handovers/handovers.service';
import { SharedHandoversService } from '../handovers/shared-handovers.service';
import { SharedService } from './shared.service';

@Controller('shared/:token/invoices/:id/handovers')
export class SharedHandoversController {
  constructor(
    private readonly shared: SharedService,
    private readonly billed: SharedHandoversService,
    private readonly handovers: HandoversService,
  ) {}

  @Get()
  @Public()
  @Produces('text/html')
  @Header('X-Robots-Tag', 'noindex')
  async page(
    @Param('token') token: string,
    @Ip() address: string,
    @Param('id') id: string,
  ): Promise<StreamableFile> {
    await this.shared.admitToInvoice({ token, address }, id);
    return new StreamableFile(Buffer.from(await this.billed.page(id)), {
      type: 'text/html; charset=utf-8',
    });
  }

  @Get(':rentalId/:photoId')
  @Public()
  @Produces('image/jpeg')
  @Header('X-Robots-Tag', 'noindex')
  async photo(
    @Param('token') token: string,
    @Ip() address: string,
    @Param('id') id: string,
    @Param('rentalId') rentalId: string,
    @Param('photoId') photoId: string,
    @Query() query: HandoverPhotoQuery,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    await this.shared.admitToInvoice({ token, address }, id);
    await this.billed.requireBilled(id, rentalId);
    return this.handovers.photo(rentalId, photoId, query, response);
  }
}

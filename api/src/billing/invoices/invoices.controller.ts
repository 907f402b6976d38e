import { Body, Controller, Get, HttpCode, Param, Patch, Post, Query } from '@nestjs/common';
import {
  CreateInvoiceRequest,
  CreditRequest,
  PageQuery,
  SendInvoiceRequest,
  SettleDepositRequest,
  UpdateInvoiceRequest,
  VoidInvoiceRequest,
  WriteOffRequest,
  type HistoryEntry,
  type Invoice,
  type Page,
} from '@rigyard/core';
import { InBusiness } from '../../common/access/access';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { Events } from '../../common/events';
import { CalledAt } from '../../common/http/called-at';
import { OnInvoice } from '../billing.access';
import { InvoiceToMail } from '../billing.events';
import { CreditsService } from '../payments/credits.service';
import { WriteOffsService } from '../payments/write-offs.service';
import { InvoiceHistoryService } from '../history/invoice-history.service';
import { InvoiceDraftsService } from './invoice-drafts.service';
import { InvoicesService } from './invoices.service';

@Controller()
export class InvoicesController {
  constructor(
    private readonly invoices: InvoicesService,
    private readonly drafts: InvoiceDraftsService,
    private readonly credits: CreditsService,
    private readonly entries: InvoiceHistoryService,
    private readonly writeOffs: WriteOffsService,
    private readonly events: Events,
  ) {}

  @Post('businesses/:businessId/invoices')
  @InBusiness('money.manage')
  create(@Caller() actor: BusinessActor, @Body() request: CreateInvoiceRequest): Promise<Invoice> {
    return this.drafts.create(actor.business.id, request);
  }

  @Get('invoices/:id')
  @OnInvoice('both')
  get(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Invoice> {
    return this.invoices.get(id, actor);
  }

  @Get('invoices/:id/history')
  @OnInvoice('both')
  history(@Param('id') id: string, @Query() query: PageQuery): Promise<Page<HistoryEntry>> {
    return this.entries.page(id, query);
  }

  @Patch('invoices/:id')
  @OnInvoice('office')
  update(@Param('id') id: string, @Body() changes: UpdateInvoiceRequest): Promise<Invoice> {
    return this.drafts.update(id, changes);
  }

  @Post('invoices/:id/send')
  @HttpCode(200)
  @OnInvoice('office')
  async send(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: SendInvoiceRequest,
    @CalledAt() calledAt: string,
  ): Promise<Invoice> {
    const sent = await this.invoices.send(actor, id, request);
    if (request.mail) await this.events.publish(new InvoiceToMail(actor, id, request, calledAt));
    return sent;
  }

  @Post('invoices/:id/void')
  @HttpCode(200)
  @OnInvoice('office')
  void(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: VoidInvoiceRequest,
  ): Promise<Invoice> {
    return this.invoices.void(actor, id, request);
  }

  @Post('invoices/:id/write-off')
  @HttpCode(200)
  @OnInvoice('office')
  writeOff(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() { reason }: WriteOffRequest,
  ): Promise<Invoice> {
    return this.writeOffs.writeOff(actor, id, reason);
  }

  @Post('invoices/:id/undo-write-off')
  @HttpCode(200)
  @OnInvoice('office')
  undoWriteOff(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() { reason }: WriteOffRequest,
  ): Promise<Invoice> {
    return this.writeOffs.undo(actor, id, reason);
  }

  @Post('invoices/:id/reissue')
  @OnInvoice('office')
  reissue(@Param('id') id: string): Promise<Invoice> {
    return this.drafts.reissue(id);
  }

  @Post('invoices/:id/credits')
  @OnInvoice('office')
  credit(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: CreditRequest,
  ): Promise<Invoice> {
    return this.credits.credit(actor, id, request);
  }

  @Post('invoices/:id/settle-deposit')
  @HttpCode(200)
  @OnInvoice('office')
  settleDeposit(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: SettleDepositRequest,
  ): Promise<Invoice> {
    return this.credits.settleDeposit(actor, id, request);
  }
}

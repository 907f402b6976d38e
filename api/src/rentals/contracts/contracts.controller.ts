import { Body, Controller, Get, Param, Patch, Post, Query } from '@nestjs/common';
import {
  BillContractRequest,
  BillContractsRequest,
  CancelContractRequest,
  CheckOutContractRequest,
  ContractQuery,
  CreateContractRequest,
  ExtendContractRequest,
  ReturnContractRequest,
  TakeCreditOfferRequest,
  UpdateContractRequest,
  type Contract,
  type DraftedBills,
  type Invoice,
  type OfferedCredits,
  type Page,
  type Rental,
} from '@rigyard/core';
import { InBusiness, OnRecord } from '../../common/access/access';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { Sliced } from '../../common/turns/sliced.interceptor';
import { BillsService } from '../bills/bills.service';
import { CreditOffersService } from '../bills/credit-offers.service';
import { CONTRACT, RENTAL } from '../rentals.access';
import { ContractEditsService } from './contract-edits.service';
import { ContractStepsService } from './contract-steps.service';
import { ContractsService } from './contracts.service';
import { CounterBookingService } from './counter-booking.service';

@Controller()
export class ContractsController {
  constructor(
    private readonly contracts: ContractsService,
    private readonly counter: CounterBookingService,
    private readonly edits: ContractEditsService,
    private readonly steps: ContractStepsService,
    private readonly bills: BillsService,
    private readonly offers: CreditOffersService,
  ) {}

  @Get('businesses/:businessId/contracts')
  @InBusiness('rentals.view')
  list(@Caller() actor: BusinessActor, @Query() query: ContractQuery): Promise<Page<Contract>> {
    return this.contracts.list(actor, query);
  }

  @Post('businesses/:businessId/contracts')
  @InBusiness('rentals.manage')
  book(@Caller() actor: BusinessActor, @Body() request: CreateContractRequest): Promise<Contract> {
    return this.counter.book(actor, request);
  }

  @Post('businesses/:businessId/contracts/bill')
  @InBusiness('money.manage')
  @Sliced()
  billMany(
    @Caller() actor: BusinessActor,
    @Body() request: BillContractsRequest,
  ): Promise<DraftedBills> {
    return this.bills.billMany(actor.business, request);
  }

  @Get('contracts/:id')
  @OnRecord(CONTRACT, { permission: 'rentals.view', party: true })
  get(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Contract> {
    return this.contracts.get(actor, id);
  }

  @Patch('contracts/:id')
  @OnRecord(CONTRACT, { permission: 'rentals.manage' })
  update(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: UpdateContractRequest,
  ): Promise<Contract> {
    return this.edits.update(actor, id, request);
  }

  @Post('contracts/:id/check-out')
  @OnRecord(CONTRACT, { permission: 'rentals.manage' })
  checkOut(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: CheckOutContractRequest,
  ): Promise<Contract> {
    return this.steps.checkOut(actor, id, request);
  }

  @Post('contracts/:id/return')
  @OnRecord(CONTRACT, { permission: 'rentals.manage' })
  return(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ReturnContractRequest,
  ): Promise<Contract> {
    return this.steps.return(actor, id, request);
  }

  @Post('contracts/:id/extend')
  @OnRecord(CONTRACT, { permission: 'rentals.manage' })
  extend(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ExtendContractRequest,
  ): Promise<Contract> {
    return this.steps.extend(actor, id, request);
  }

  @Post('contracts/:id/cancel')
  @OnRecord(CONTRACT, { permission: 'rentals.manage' })
  cancel(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: CancelContractRequest,
  ): Promise<Contract> {
    return this.steps.cancel(actor, id, request);
  }

  @Post('contracts/:id/bill')
  @OnRecord(CONTRACT, { permission: 'money.manage' })
  bill(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: BillContractRequest,
  ): Promise<Invoice> {
    return this.bills.billThrough(actor.business, id, request.through);
  }

  @Post('contracts/:id/dismiss-deposit')
  @OnRecord(CONTRACT, { permission: 'money.manage' })
  dismissDeposit(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Contract> {
    return this.edits.dismissDeposit(actor, id);
  }

  @Get('rentals/:id/credit-offer')
  @OnRecord(RENTAL, { permission: 'money.view' })
  offer(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<OfferedCredits> {
    return this.offers.get(actor, id);
  }

  @Post('rentals/:id/credit-offer/take')
  @OnRecord(RENTAL, { permission: 'money.manage' })
  takeOffer(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: TakeCreditOfferRequest,
  ): Promise<Rental> {
    return this.offers.take(actor, id, request);
  }

  @Post('rentals/:id/credit-offer/dismiss')
  @OnRecord(RENTAL, { permission: 'money.manage' })
  dismissOffer(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Rental> {
    return this.offers.dismiss(actor, id);
  }
}

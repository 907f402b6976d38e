import { Body, Controller, Delete, Get, Param, Patch, Post, Query } from '@nestjs/common';
import {
  ApproveRentalRequest,
  CheckOutRequest,
  CreateRentalRequest,
  ExtendRequest,
  RentalQuery,
  RentalReasonRequest,
  ReturnRequest,
  SwapRequest,
  UpdateRentalRequest,
  type Invoice,
  type Page,
  type Rental,
} from '@rigyard/core';
import { InBusiness, OnRecord, SignedIn } from '../common/access/access';
import { Caller, type Actor, type BusinessActor } from '../common/access/actor';
import { MachineMovesService } from './machine-moves.service';
import { RentalRequestsService } from './rental-requests.service';
import { RentalStepsService } from './rental-steps.service';
import { RENTAL } from './rentals.access';
import { RentalsService } from './rentals.service';

const ForOwner = OnRecord(RENTAL, { permission: 'rentals.manage' });
const ForRenter = OnRecord(RENTAL, { party: true });
const ForEitherSide = OnRecord(RENTAL, { permission: 'rentals.manage', party: true });

@Controller()
export class RentalsController {
  constructor(
    private readonly rentals: RentalsService,
    private readonly requests: RentalRequestsService,
    private readonly steps: RentalStepsService,
    private readonly moves: MachineMovesService,
  ) {}

  @Get('rentals')
  @SignedIn()
  outgoing(@Caller() actor: Actor, @Query() query: RentalQuery): Promise<Page<Rental>> {
    return this.rentals.outgoing(actor.userId, query);
  }

  @Get('businesses/:businessId/rentals')
  @InBusiness('rentals.view')
  incoming(@Caller() actor: BusinessActor, @Query() query: RentalQuery): Promise<Page<Rental>> {
    return this.rentals.incoming(actor, query);
  }

  @Post('rentals')
  @SignedIn()
  create(@Caller() actor: Actor, @Body() request: CreateRentalRequest): Promise<Rental> {
    return this.requests.create(actor, request);
  }

  @Get('rentals/:id')
  @OnRecord(RENTAL, { permission: 'rentals.view', party: true })
  get(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Rental> {
    return this.rentals.get(actor, id);
  }

  @Patch('rentals/:id')
  @ForRenter
  update(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: UpdateRentalRequest,
  ): Promise<Rental> {
    return this.requests.update(actor, id, request);
  }

  @Delete('rentals/:id')
  @ForRenter
  delete(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<void> {
    return this.rentals.delete(actor, id);
  }

  @Post('rentals/:id/approve')
  @ForOwner
  approve(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ApproveRentalRequest,
  ): Promise<Rental> {
    return this.steps.approve(actor, id, request);
  }

  @Post('rentals/:id/decline')
  @ForOwner
  decline(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: RentalReasonRequest,
  ): Promise<Rental> {
    return this.steps.callOff(actor, id, 'decline', request);
  }

  @Post('rentals/:id/cancel')
  @ForEitherSide
  cancel(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: RentalReasonRequest,
  ): Promise<Rental> {
    return this.steps.callOff(actor, id, 'cancel', request);
  }

  @Post('rentals/:id/check-out')
  @ForOwner
  checkOut(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: CheckOutRequest,
  ): Promise<Rental> {
    return this.moves.checkOut(actor, id, request);
  }

  @Post('rentals/:id/return')
  @ForOwner
  return(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ReturnRequest,
  ): Promise<Rental> {
    return this.moves.return(actor, id, request);
  }

  @Post('rentals/:id/extend')
  @ForOwner
  extend(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ExtendRequest,
  ): Promise<Rental> {
    return this.steps.extend(actor, id, request);
  }

  @Post('rentals/:id/swap')
  @ForOwner
  swap(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: SwapRequest,
  ): Promise<Rental> {
    return this.moves.swap(actor, id, request);
  }

  @Post('rentals/:id/generate-invoice')
  @OnRecord(RENTAL, { permission: 'money.manage' })
  generateInvoice(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Invoice> {
    return this.rentals.generateInvoice(actor, id);
  }

  @Post('rentals/:id/archive')
  @ForEitherSide
  archive(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Rental> {
    return this.rentals.setArchived(actor, id, true);
  }

  @Post('rentals/:id/restore')
  @ForEitherSide
  restore(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Rental> {
    return this.rentals.setArchived(actor, id, false);
  }
}

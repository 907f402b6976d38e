import { Body, Controller, Delete, Get, HttpCode, Param, Patch, Post, Query } from '@nestjs/common';
import {
  AcceptInvitationRequest,
  ChangeRoleRequest,
  InviteRequest,
  MembershipQuery,
  type Invitation,
  type Membership,
  type Page,
} from '@rigyard/core';
import { InBusiness, OnRecord, SignedIn } from '../common/access/access';
import { Caller, type Actor, type BusinessActor } from '../common/access/actor';
import { DespiteSuspension } from '../common/access/suspension';
import { InvitationsService } from './invitations.service';
import { MEMBERSHIP } from './membership.access';
import { MembershipsService } from './memberships.service';

@Controller()
export class MembershipsController {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly invitations: InvitationsService,
  ) {}

  @Get('businesses/:businessId/memberships')
  @InBusiness('team.manage')
  list(@Caller() actor: BusinessActor, @Query() query: MembershipQuery): Promise<Page<Membership>> {
    return this.memberships.list(actor, query);
  }

  @Post('businesses/:businessId/memberships')
  @InBusiness('team.manage')
  invite(@Caller() actor: BusinessActor, @Body() request: InviteRequest): Promise<Invitation> {
    return this.invitations.invite(actor, request);
  }

  @Post('businesses/:businessId/leave')
  @DespiteSuspension()
  @InBusiness('business.view')
  leave(@Caller() { business, userId }: BusinessActor): Promise<void> {
    return this.memberships.leave(business.id, userId);
  }

  @Post('businesses/:businessId/close')
  @InBusiness('business.close')
  close(@Caller() actor: BusinessActor): Promise<void> {
    return this.memberships.closeBusiness(actor);
  }

  @Post('memberships/accept')
  @HttpCode(200)
  @SignedIn()
  accept(@Caller() actor: Actor, @Body() request: AcceptInvitationRequest): Promise<Membership> {
    return this.invitations.accept(actor, request);
  }

  @Get('memberships/:id')
  @OnRecord(MEMBERSHIP, { permission: 'team.manage', party: true })
  get(@Param('id') id: string): Promise<Membership> {
    return this.memberships.get(id);
  }

  @Patch('memberships/:id')
  @OnRecord(MEMBERSHIP, { permission: 'team.manage' })
  changeRole(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ChangeRoleRequest,
  ): Promise<Membership> {
    return this.memberships.changeRole(actor, id, request);
  }

  @Delete('memberships/:id')
  @DespiteSuspension()
  @OnRecord(MEMBERSHIP, { permission: 'team.manage' })
  remove(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Membership> {
    return this.memberships.remove(actor, id);
  }
}

import { Injectable } from '@nestjs/common';
import type { Business, CreateBusinessRequest, Me } from '@rigyard/core';
import type { Actor } from '../common/access/actor';
import { Clock } from '../common/clock';
import { toBusiness, toOwnMembership } from './business.mapper';
import { BusinessesRepository } from './businesses.repository';

@Injectable()
export class BusinessesService {
  constructor(
    private readonly businesses: BusinessesRepository,
    private readonly clock: Clock,
  ) {}

  async create({ userId }: Actor, request: CreateBusinessRequest): Promise<Business> {
    const id = await this.businesses.createWithOwner({
      timeZone: 'UTC',
      ...request,
      ownerUserId: userId,
      createdAt: this.clock.now(),
    });
    return this.get(id);
  }

  async get(id: string): Promise<Business> {
    return toBusiness(await this.businesses.byId(id));
  }

  async ofUser(userId: string): Promise<Me['memberships']> {
    return (await this.businesses.ofUser(userId)).map(toOwnMembership);
  }
}

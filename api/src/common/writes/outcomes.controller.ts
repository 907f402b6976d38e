import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { OutcomeRequest, type RequestOutcome } from '@rigyard/core';
import { SignedIn } from '../access/access';
import { Caller, type Actor } from '../access/actor';
import { Idempotency } from './idempotency';
import { Staged } from './staged';

@Controller('request-outcomes')
export class OutcomesController {
  constructor(private readonly idempotency: Idempotency) {}

  /** Staged, since it may wait for a card gateway's answer to the request in question. */
  @Post()
  @HttpCode(200)
  @SignedIn()
  @Staged()
  decide(@Caller() { userId }: Actor, @Body() { key }: OutcomeRequest): Promise<RequestOutcome> {
    return this.idempotency.outcomeOf({ userId, key });
  }
}

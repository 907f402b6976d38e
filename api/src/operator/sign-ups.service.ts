import { Injectable } from '@nestjs/common';
import { SIGN_UPS_CLOSED } from '@rigyard/core';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import type { ActResult } from './acts.service';
import { SignUpsRepository } from './sign-ups.repository';

const NOT_INVITED =
  'This server is closed to new accounts, and that address has no open invitation. Check it, or ask for a new one.';

@Injectable()
export class SignUpsService {
  constructor(
    private readonly signUps: SignUpsRepository,
    private readonly clock: Clock,
  ) {}

  areOpen(): Promise<boolean> {
    return this.signUps.areOpen();
  }

  async setOpen(open: boolean): Promise<ActResult> {
    await this.signUps.setOpen(open);
    return { message: open ? 'Anyone can sign up.' : 'Only an invited email address can sign up.' };
  }

  /** An invitation lets in its own address, so it makes one account at most. */
  async admit(email?: string): Promise<void> {
    if (await this.areOpen()) return;
    if (email && (await this.signUps.isInvited(email, this.clock.now()))) return;
    throw new ApiError('sign_ups_closed', email ? NOT_INVITED : SIGN_UPS_CLOSED);
  }
}

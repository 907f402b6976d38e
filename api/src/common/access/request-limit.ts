import { Injectable } from '@nestjs/common';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../api-error';
import { Settings } from '../settings';

/** Requests a minute for one account, counted in each process. */
@Injectable()
export class RequestLimit {
  private readonly limiter: RateLimiterMemory;

  constructor(settings: Settings) {
    this.limiter = new RateLimiterMemory({ points: settings.REQUESTS_PER_MINUTE, duration: 60 });
  }

  async count(userId: string): Promise<void> {
    const limit = this.limiter.points;
    if (limit === 0) return;
    await this.limiter.consume(userId).catch(() => {
      throw new ApiError(
        'too_many_requests',
        `The limit is ${limit} requests a minute. Try again shortly.`,
      );
    });
  }
}

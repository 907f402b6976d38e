import { dayIn, type Day } from '@rigyard/core';

/** The one source of time, so that tests can set it. */
export class Clock {
  now(): Date {
    return new Date();
  }

  today(timeZone: string): Day {
    return dayIn(timeZone, this.now());
  }
}

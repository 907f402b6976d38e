import { DAY_MS, type Day, type Instant } from '../common/days';
import { countOf } from '../common/text';
import type { RentalStep } from '../rentals';

/** A track record is of the `latest` requests, and is given once `least` of them count. */
export const TRACK_RECORD_REQUESTS = { least: 5, latest: 100 } as const;

export interface TrackRecord {
  /** Those that were answered, or went a day without an answer. */
  requests: number;
  answered: number;
  /** The median. Null if none was answered. */
  usualMinutesToAnswer: number | null;
  approved: number;
  /** Approved rentals that the yard then cancelled. */
  cancelled: number;
}

/** What anyone signed in may know of a business. */
export interface YardProfile {
  id: string;
  name: string;
  logoUrl: string | null;
  terms: string;
  /** Empty unless the yard has made it public, as is `address`. */
  phone: string;
  address: string;
  counterRatingAvg: number;
  counterRatingCount: number;
  trackRecord: TrackRecord | null;
}

/** All that a yard learns of a renter's dealings elsewhere, while it holds their request. */
export interface RenterFacts {
  joinedOn: Day;
  emailVerified: boolean;
  completedRentals: number;
}

/** From the timelines of marketplace rentals, each of which starts with its request. */
export function trackRecordOf(timelines: RentalStep[][], now: Instant): TrackRecord | null {
  const waits: number[] = [];
  let [ignored, approved, cancelled] = [0, 0, 0];
  for (const [request, next, afterwards] of timelines) {
    if (!request) continue;
    const waited = Date.parse(next?.at ?? now) - Date.parse(request.at);
    if (next?.by === 'owner') waits.push(Math.max(0, waited));
    else if (waited >= DAY_MS) ignored += 1;
    if (next?.state === 'approved') approved += 1;
    if (afterwards?.state === 'cancelled' && afterwards.by === 'owner') cancelled += 1;
  }
  const requests = waits.length + ignored;
  if (requests < TRACK_RECORD_REQUESTS.least) return null;
  const median = waits.sort((a, b) => a - b)[Math.floor(waits.length / 2)];
  const usualMinutesToAnswer = median === undefined ? null : Math.ceil(median / 60_000);
  return { requests, answered: waits.length, usualMinutesToAnswer, approved, cancelled };
}

/** "Within 3 hours". It rounds up, so that it never promises too much. */
export function describeWait(minutes: number): string {
  const hours = Math.max(1, Math.ceil(minutes / 60));
  return `Within ${hours < 24 ? countOf(hours, 'hour') : countOf(Math.ceil(hours / 24), 'day')}`;
}

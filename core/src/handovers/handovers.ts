import { formatDay, formatInstant, type Day, type Instant } from '../common/days';
import { formatHours } from '../machines';
import { IsFlag, IsOneOf, IsText } from '../models';

export const HANDOVER_DIRECTIONS = ['out', 'back'] as const;
export type HandoverDirection = (typeof HANDOVER_DIRECTIONS)[number];

export const HANDOVER_LABELS: Record<HandoverDirection, string> = {
  out: 'Check-out',
  back: 'Return',
};

/** For each direction. */
export const HANDOVER_LIMITS = { photos: 24, notes: 50, noteCharacters: 2000 } as const;

export interface HandoverFacts {
  on: Day;
  hourMeter: number | null;
  fuelPct: number | null;
  signedBy: string;
  /** An SVG path within `SIGNATURE_BOX`, or blank. */
  signature: string;
  /** The yard's terms as they stood. Blank unless someone signed. */
  terms: string;
}

/** The check-out or return itself, which has `facts`, or else one photo or one note. */
export interface HandoverEntry {
  /** From 1, without gaps. */
  position: number;
  facts: HandoverFacts | null;
  note: string;
  photoId: string | null;
  photoSha256: string | null;
  actorName: string;
  createdAt: Instant;
  seal: string;
}

export interface HandoverKey {
  rentalId: string;
  direction: HandoverDirection;
}

export interface HandoverRecord extends HandoverKey {
  /** Oldest first. Photos taken on site may come before a check-out that was entered afterwards. */
  entries: HandoverEntry[];
  /** The addresses of its photos, which need the caller's token. */
  photos: string[];
}

export interface RentalHandovers {
  /** The yard's, in which both sides read the times. */
  timeZone: string;
  out: HandoverRecord;
  back: HandoverRecord;
}

export class HandoverChoice {
  @IsOneOf(HANDOVER_DIRECTIONS)
  direction!: HandoverDirection;
}

export class HandoverNoteRequest extends HandoverChoice {
  @IsText({ max: HANDOVER_LIMITS.noteCharacters, whenMissing: 'Write the note.' })
  note!: string;
}

export class HandoverPhotoQuery {
  @IsFlag({ optional: true })
  small?: boolean;
}

export type PhotoEntry = HandoverEntry & { photoId: string; photoSha256: string };

export const photoEntries = (entries: HandoverEntry[]): PhotoEntry[] =>
  entries.filter((entry): entry is PhotoEntry => entry.photoId !== null);

export const handoverFacts = ({ entries }: HandoverRecord): HandoverFacts | undefined =>
  entries.find(({ facts }) => facts)?.facts ?? undefined;

/** Below the API's address. */
export const handoverPhotoPath = (rentalId: string, photoId: string): string =>
  `/rentals/${rentalId}/handovers/photos/${photoId}`;

/** From when it is the rental's next step. */
export const canAddToHandover = (
  direction: HandoverDirection,
  { state, checkedOutOn }: { state: string; checkedOutOn: Day | null },
): boolean => checkedOutOn !== null || (direction === 'out' && state === 'approved');

/** Those that were noted. */
export function describeHandoverFacts(facts: HandoverFacts): [label: string, value: string][] {
  const { on, hourMeter, fuelPct, signedBy } = facts;
  const rows: [string, string][] = [
    ['Date', formatDay(on)],
    ['Meter', hourMeter === null ? '' : formatHours(hourMeter)],
    ['Fuel level', fuelPct === null ? '' : `${fuelPct}%`],
    ['Signed by', signedBy],
  ];
  return rows.filter(([, value]) => value);
}

export const describeHandoverEntry = (entry: HandoverEntry, timeZone: string): string =>
  `${entry.actorName}, ${formatInstant(entry.createdAt, timeZone)}`;

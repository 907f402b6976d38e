import { Field, IsText } from '../models';
import { wordsOf } from './words';

const IsDegrees = (limit: number): PropertyDecorator =>
  Field({
    schema: { type: 'number', minimum: -limit, maximum: limit },
    problem: (value) =>
      typeof value === 'number' && Math.abs(value) <= limit
        ? undefined
        : `Enter degrees from -${limit} to ${limit}.`,
  });

export class Pin {
  @IsDegrees(90)
  latitude!: number;

  @IsDegrees(180)
  longitude!: number;
}

export class TownQuery {
  @IsText({ max: 200 })
  q!: string;
}

export interface Town {
  name: string;
  /** "Springfield, IL, United States". */
  label: string;
  /** The nearest city, which tells towns of one name apart. */
  near: string | null;
  pin: Pin;
}

/** A small map with the pin at its centre. The path is SVG, in a box of `width` by `height`. */
export interface PlaceMap {
  width: number;
  height: number;
  /** Each country as its own shape, so that its outline draws coasts and borders. */
  land: string;
  towns: { name: string; x: number; y: number }[];
  scale: { kilometres: number; length: number };
}

/** "St. Étienne" and "Saint-Etienne" are one town. */
export const townKey = (name: string): string =>
  wordsOf(name)
    .map((word) => (word === 'st' ? 'saint' : word))
    .join(' ');

/** Whether two texts differ by at most one letter added, dropped or changed. */
function isNearly(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const tails = (text: string): string[] => [text.slice(at), text.slice(at + 1)];
  return tails(a).some((tail) => tails(b).includes(tail));
}

/** Whether a pin still fits its words once they have been added to, or their spelling changed. */
export function isSamePlace(pinned: string, typed: string): boolean {
  if (readPin(pinned)) return false;
  const [before, after] = [wordsOf(pinned), wordsOf(typed)];
  return (
    isNearly(before.join(''), after.join('')) ||
    before.every((word) => after.some((other) => isNearly(word, other)))
  );
}

const DECIMAL = String.raw`([+-]?\d{1,3}[.,]\d+)°?`;
const SEXAGESIMAL = String.raw`(\d{1,3})°\s*(\d{1,2})['′’]\s*(?:(\d{1,2}(?:\.\d+)?)["″”])?`;
const angle = (sides: string): string => String.raw`(?:${DECIMAL}|${SEXAGESIMAL})\s*([${sides}])?`;
const COORDINATES = new RegExp(String.raw`^\(?${angle('NS')}[,;\s]\s*${angle('EW')}\)?$`, 'i');

function degreesOf([decimal, degrees, minutes, seconds, side]: (string | undefined)[]): number {
  const size = decimal
    ? Number(decimal.replace(',', '.'))
    : Number(degrees) + Number(minutes) / 60 + Number(seconds ?? 0) / 3600;
  return Number((/[SW]/i.test(side ?? '') ? -Math.abs(size) : size).toFixed(6));
}

/** Coordinates as maps apps copy them. Any other text gives no pin. */
export function readPin(text: string): Pin | undefined {
  const parts = COORDINATES.exec(text.trim().replace(/−/g, '-').replace(/\s+/g, ' '));
  if (!parts) return undefined;
  const latitude = degreesOf(parts.slice(1, 6));
  const longitude = degreesOf(parts.slice(6));
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? { latitude, longitude }
    : undefined;
}

export const formatPin = ({ latitude, longitude }: Pin): string =>
  `${latitude.toFixed(4)}, ${longitude.toFixed(4)}`;

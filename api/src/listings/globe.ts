import type { Pin } from '@rigyard/core';

/** In metres from the centre of the Earth, where nearness needs no trigonometry and has no date line. */
export type Point = Record<'x' | 'y' | 'z', number>;

const RADIUS = 6_371_000;

export function pointOf({ latitude, longitude }: Pin): Point {
  const [north, east] = [(latitude * Math.PI) / 180, (longitude * Math.PI) / 180];
  return {
    x: Math.round(RADIUS * Math.cos(north) * Math.cos(east)),
    y: Math.round(RADIUS * Math.cos(north) * Math.sin(east)),
    z: Math.round(RADIUS * Math.sin(north)),
  };
}

/** The straight line, in metres, between two places that are this far apart over the ground. */
export const chordOf = (kilometres: number): number =>
  Math.round(2 * RADIUS * Math.sin((kilometres * 1000) / (2 * RADIUS)));

/** Over the ground, to one decimal. */
export function kilometresBetween(from: Pin, to: Pin): number {
  const [a, b] = [pointOf(from), pointOf(to)];
  const half = Math.min(1, Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z) / (2 * RADIUS));
  return Math.round((2 * RADIUS * Math.asin(half)) / 100) / 10;
}

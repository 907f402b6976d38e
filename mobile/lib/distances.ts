import { groupThousands } from '@rigyard/core';
import { deviceRegion } from './device/locale';

const MILE_KM = 1.609344;

/** The unit on the road signs where the device is set to be. */
const unit = (): { name: string; kilometres: number } =>
  ['US', 'GB'].includes(deviceRegion() ?? '')
    ? { name: 'mi', kilometres: MILE_KM }
    : { name: 'km', kilometres: 1 };

export function formatDistance(kilometres: number): string {
  const { name, kilometres: size } = unit();
  return kilometres < size
    ? `Under 1 ${name}`
    : `${groupThousands(Math.round(kilometres / size))} ${name}`;
}

/** Round figures in that unit, as kilometres. */
export const usualDistances = (): number[] =>
  [25, 50, 100, 250].map((distance) => Math.round(distance * unit().kilometres));

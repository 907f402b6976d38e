import type { Pin, PlaceMap, Town } from '@rigyard/core';
import { getMap, suggestTowns } from '@/api/places';
import { useRecord } from './use-record';
import { useTypedText } from './use-typed-text';

/** None while offline, when the text alone is saved. */
export function useTowns(text: string): Town[] {
  const q = useTypedText(text);
  const enabled = text !== '' && q.length >= 2;
  const { data } = useRecord(['towns', { q }], () => suggestTowns(q), {
    enabled,
    keepPrevious: true,
  });
  return (enabled && data?.items) || [];
}

export const usePlaceMap = (pin: Pin): PlaceMap | undefined =>
  useRecord(['map', pin], () => getMap(pin)).data;

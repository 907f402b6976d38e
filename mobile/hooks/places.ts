import type { Pin, PlaceMap, Town } from '@rigyard/core';
import { useEffect, useState } from 'react';
import { getMap, suggestTowns } from '@/api/places';
import { useRecord } from './use-record';

const TYPING_PAUSE_MS = 200;

/** None while offline, when the text alone is saved. */
export function useTowns(text: string): Town[] {
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const enabled = text !== '' && q.length >= 2;
  const { data } = useRecord(['towns', { q }], () => suggestTowns(q), {
    enabled,
    keepPrevious: true,
  });
  return (enabled && data?.items) || [];
}

export const usePlaceMap = (pin: Pin): PlaceMap | undefined =>
  useRecord(['map', pin], () => getMap(pin)).data;

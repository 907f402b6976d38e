import type { Pin } from '@rigyard/core';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Hands a place to the phone's maps app: the pin if there is one, else its words to search for. */
export async function openInMaps(pin: Pin | null, words: string): Promise<void> {
  const point = pin && `${pin.latitude},${pin.longitude}`;
  const text = encodeURIComponent(words);
  await openURL(
    Platform.OS === 'ios'
      ? `maps://?q=${text || point}${point ? `&ll=${point}` : ''}`
      : `geo:${point ?? '0,0'}?q=${point ?? text}`,
  );
}

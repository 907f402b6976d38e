import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  /** A small copy, shown while it loads. */
  preview?: string;
  label: string;
  fit: 'cover' | 'contain';
  onError?: () => void;
}

/** Fills the view that holds it. */
export function Picture({ uri, preview, label, fit, onError }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      placeholder={preview}
      placeholderContentFit={fit}
      recyclingKey={uri}
      accessibilityLabel={label}
      contentFit={fit}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

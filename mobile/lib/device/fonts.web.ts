/// <reference types="expo/types/metro-require" />
import Ionicons from '@expo/vector-icons/Ionicons';
import ALPHABETS from '@fontsource/inter/unicode.json';
import { FONTS } from '@/constants/theme';

const FAMILIES = { 400: FONTS.regular, 600: FONTS.semibold, 800: FONTS.extrabold };

const files = require.context(
  '../../../node_modules/@fontsource/inter/files',
  false,
  /-[468]00-normal\.woff2$/,
);

// A browser fetches an alphabet only when some text needs it.
for (const [weight, family] of Object.entries(FAMILIES)) {
  for (const [alphabet, unicodeRange] of Object.entries(ALPHABETS)) {
    const url = files<string>(`./inter-${alphabet}-${weight}-normal.woff2`);
    document.fonts.add(new FontFace(family, `url("${url}")`, { unicodeRange }));
  }
}

// Until this has begun, an icon takes up no room.
Ionicons.loadFont().catch(() => {});

export const useCanShowText = (): boolean => true;

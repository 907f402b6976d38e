import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '@/constants/theme';

export const useIsDesktop = (): boolean => useWindowDimensions().width >= LAYOUT.desktop;

import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { YardNotice } from '@/components/ui';

/** Shows in a browser's tab, and not once the app has been added. */
export function HomeScreenHint({ phonesOnly }: { phonesOnly?: boolean }): ReactElement | null {
  if (Platform.OS !== 'web' || matchMedia('(display-mode: standalone)').matches) return null;
  if (phonesOnly && !matchMedia('(pointer: coarse)').matches) return null;
  return (
    <YardNotice
      tone="grey"
      title="Add Rigyard to your Home Screen"
      message={
        'iPhone: tap Share, then Add to Home Screen.\n' +
        'Android: open the browser’s menu, then Add to Home screen.'
      }
    />
  );
}

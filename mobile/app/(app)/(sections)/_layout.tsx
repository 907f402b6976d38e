import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { KeptScreens } from '@/components/ui';
import { markSectionsInFront } from '@/lib/navigation';

export default function SectionsLayout(): ReactElement {
  useFocusEffect(markSectionsInFront);
  return <KeptScreens backBehavior="history" tabBar={() => null} />;
}

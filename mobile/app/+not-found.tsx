import type { ReactElement } from 'react';
import { YardEmpty, YardScreen } from '@/components/ui';
import { router } from '@/lib/navigation';

export default function NotFoundScreen(): ReactElement {
  return (
    <YardScreen narrow title="Rigyard">
      <YardEmpty
        icon="help-outline"
        title="Not found"
        message="There is nothing at this address."
        action={{ label: 'Go to Dashboard', onPress: () => router.replace('/') }}
      />
    </YardScreen>
  );
}

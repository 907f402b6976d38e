import type { ReactElement } from 'react';
import { YardIconButton } from '@/components/ui';
import { router } from '@/lib/navigation';

export const ScanButton = (): ReactElement => (
  <YardIconButton
    icon="qr-code-outline"
    label="Scan a label"
    onPress={() => router.push('/scan')}
  />
);

import { useState, type ReactElement } from 'react';
import { YardIconButton, YardRow, YardSheet } from '@/components/ui';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';

export function FleetTools({ onSelect }: { onSelect: () => void }): ReactElement {
  const { can } = useBusiness();
  const [open, setOpen] = useState(false);
  const closing = (next: () => void) => (): void => {
    setOpen(false);
    next();
  };
  return (
    <>
      <YardIconButton
        icon="ellipsis-horizontal"
        label="Fleet tools"
        onPress={() => setOpen(true)}
      />
      <YardSheet open={open} title="Fleet tools" onClose={() => setOpen(false)}>
        <YardRow
          plain
          icon="qr-code-outline"
          title="Scan a label"
          subtitle="Or type a unit number, for a machine’s next step"
          onPress={closing(() => router.push('/scan'))}
        />
        {can('machines.manage') && (
          <YardRow
            plain
            icon="checkbox-outline"
            title="Select machines"
            subtitle="Change rates, list, join a plan or print labels"
            onPress={closing(onSelect)}
          />
        )}
        <YardRow
          plain
          icon="repeat-outline"
          title="Service plans"
          subtitle="Work that comes round by months or hours"
          onPress={closing(() => router.push('/service-plans'))}
        />
        {can('money.view') && (
          <YardRow
            plain
            icon="bar-chart-outline"
            title="Fleet report"
            subtitle="Which machines pay, and which stand idle"
            onPress={closing(() => router.push('/machines/report'))}
          />
        )}
      </YardSheet>
    </>
  );
}

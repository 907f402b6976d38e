import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardButton, YardError, type ButtonProps } from '@/components/ui';
import { useLabels, useServiceHistory } from '@/hooks/fleet-files';
import type { FileTask } from '@/hooks/use-file-task';

export function FileButton({
  task,
  ...button
}: { task: FileTask } & Omit<ButtonProps, 'onPress'>): ReactElement {
  return (
    <View className="gap-3">
      <YardButton variant="outline" busy={task.isBusy} onPress={task.start} {...button} />
      <YardError error={task.error} />
    </View>
  );
}

export function PrintLabelButton({ machineId }: { machineId: string }): ReactElement {
  return (
    <FileButton small task={useLabels([machineId])} icon="qr-code-outline" label="Print QR label" />
  );
}

export function ServiceHistoryButton({ machineId }: { machineId: string }): ReactElement {
  return (
    <FileButton
      small
      task={useServiceHistory(machineId)}
      icon="print-outline"
      label="Service history PDF"
    />
  );
}

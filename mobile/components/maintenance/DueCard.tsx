import { describeDue, describeNextDue, type DueItem } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardLink, YardText } from '@/components/ui';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';
import { dueColor } from './due-color';

interface RowProps {
  machineId: string;
  item: DueItem;
}

export function DueRow({ machineId, item }: RowProps): ReactElement {
  const canRecord = useBusiness().can('machines.manage');
  const isNear = item.overdue || item.dueSoon;
  return (
    <View className="gap-0.5">
      <YardText variant="strong" color={dueColor(item)}>
        {describeDue(item)}
      </YardText>
      <View className="flex-row items-center gap-3">
        <YardText variant="caption" className="flex-1">
          Set for {describeNextDue(item)}
        </YardText>
        {canRecord && isNear && (
          <YardLink
            label="Record"
            className="-my-3"
            onPress={() => router.push(`/maintenance/new?machineId=${machineId}&type=${item.type}`)}
          />
        )}
      </View>
    </View>
  );
}

interface Props {
  machineId: string;
  items: DueItem[];
}

export function DueCard({ machineId, items }: Props): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <YardCard className="gap-4">
      {items.map((item) => (
        <DueRow key={item.type} machineId={machineId} item={item} />
      ))}
    </YardCard>
  );
}

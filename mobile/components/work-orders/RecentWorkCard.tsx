import { formatDay, formatHours, joined, MAINTENANCE_TYPE_LABELS } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NotLoaded, YardCard, YardSection, YardText } from '@/components/ui';
import { useRecentWork } from '@/hooks/work-orders';

export function RecentWorkCard({ orderId }: { orderId: string }): ReactElement | null {
  const recent = useRecentWork(orderId);
  const records = recent.data?.records;
  if (records?.length === 0) return null;
  return (
    <YardSection title="Recent work">
      <YardCard>
        {!records && <NotLoaded state={recent} />}
        {records?.map(({ id, date, type, description, hourMeter }) => (
          <View key={id}>
            <YardText>{description}</YardText>
            <YardText variant="caption">
              {joined(
                formatDay(date),
                MAINTENANCE_TYPE_LABELS[type],
                hourMeter !== null && formatHours(hourMeter),
              )}
            </YardText>
          </View>
        ))}
      </YardCard>
    </YardSection>
  );
}

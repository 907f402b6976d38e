import {
  describeNextDue,
  formatDay,
  formatHours,
  formatMoney,
  MAINTENANCE_TYPE_LABELS,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UnsentChip } from '@/components/offline/UnsentChip';
import { YardCard, YardText } from '@/components/ui';
import type { ShownRecord } from '@/hooks/maintenance';
import { router } from '@/lib/navigation';

interface Props {
  record: ShownRecord;
  currency: string;
  canEdit: boolean;
}

export function RecordCard({ record, currency, canEdit }: Props): ReactElement {
  const { id, type, date, hourMeter, cost, workOrderNumber, unsent } = record;
  const facts = [formatDay(date), hourMeter !== null && formatHours(hourMeter), workOrderNumber];
  const next = describeNextDue(record);
  const opens = canEdit && unsent !== 'deleting';
  return (
    <YardCard
      className="gap-2"
      onPress={opens ? () => router.push(`/maintenance/${id}`) : undefined}
    >
      <View className="gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <YardText variant="strong">{MAINTENANCE_TYPE_LABELS[type]}</YardText>
          {cost > 0 && (
            <YardText variant="strong" tabular>
              {formatMoney(cost, currency)}
            </YardText>
          )}
        </View>
        <YardText variant="caption">{facts.filter(Boolean).join(' · ')}</YardText>
      </View>
      <YardText numberOfLines={opens ? 4 : undefined}>{record.description}</YardText>
      {!!next && <YardText variant="caption">Next: {next}</YardText>}
      <UnsentChip unsent={unsent} />
    </YardCard>
  );
}

import {
  describeNextDue,
  formatDay,
  formatHours,
  formatMoney,
  joined,
  MAINTENANCE_TYPE_LABELS,
  type Machine,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UnsentChip } from '@/components/offline/UnsentChip';
import { YardCard, YardPressable, YardText } from '@/components/ui';
import type { ShownRecord } from '@/hooks/maintenance';
import { router } from '@/lib/navigation';
import { RecordPhotos } from './RecordPhotos';

interface Props {
  record: ShownRecord;
  machine: Machine;
  canEdit: boolean;
}

export function RecordCard({ record, machine, canEdit }: Props): ReactElement {
  const { id, type, date, hourMeter, cost, workOrderNumber, unsent } = record;
  const facts = joined(
    formatDay(date),
    hourMeter !== null && formatHours(hourMeter),
    workOrderNumber,
  );
  const next = describeNextDue(record);
  const opens = canEdit && unsent !== 'deleting';
  const settled = machine.plans.filter((plan) => record.planIds.includes(plan.id));
  const words = (
    <View className="gap-2 p-5">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <YardText variant="strong">{MAINTENANCE_TYPE_LABELS[type]}</YardText>
          {cost > 0 && (
            <YardText variant="strong" tabular>
              {formatMoney(cost, machine.currency)}
            </YardText>
          )}
        </View>
        <YardText variant="caption">{facts}</YardText>
      </View>
      <YardText numberOfLines={opens ? 4 : undefined}>{record.description}</YardText>
      {settled.length > 0 && (
        <YardText variant="caption">Settled: {settled.map(({ name }) => name).join(', ')}</YardText>
      )}
      {!!next && <YardText variant="caption">Next: {next}</YardText>}
      <UnsentChip unsent={unsent} />
    </View>
  );
  return (
    <YardCard flush>
      {opens ? (
        <YardPressable onPress={() => router.push(`/maintenance/${id}`)}>{words}</YardPressable>
      ) : (
        words
      )}
      {record.photos.length > 0 && <RecordPhotos key={id} record={record} />}
    </YardCard>
  );
}

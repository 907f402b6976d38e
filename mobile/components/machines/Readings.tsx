import { formatDay, formatHours, READING_SOURCE_LABELS, type MeterReading } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WriteButton } from '@/components/actions/WriteButton';
import { YardIconButton, YardMoreButton, YardRow, YardText } from '@/components/ui';
import { useDeleteReading } from '@/hooks/machine-details';
import type { PagedList } from '@/hooks/use-paged-list';
import { useBusiness } from '@/hooks/use-session';

function Reading({
  reading,
  canDelete,
}: {
  reading: MeterReading;
  canDelete: boolean;
}): ReactElement {
  const deletion = useDeleteReading();
  const [isAsking, setIsAsking] = useState(false);
  const hours = formatHours(reading.hourMeter);
  return (
    <View className="gap-2">
      <YardRow
        plain
        title={reading.meterReplaced ? `${hours}, on a new meter` : hours}
        subtitle={`${formatDay(reading.readOn)} · ${READING_SOURCE_LABELS[reading.source]}`}
        right={
          canDelete && (
            <YardIconButton
              plain
              icon={isAsking ? 'close' : 'trash-outline'}
              label={`${isAsking ? 'Keep' : 'Delete'} the reading of ${hours}`}
              onPress={() => setIsAsking(!isAsking)}
            />
          )
        }
      />
      {isAsking && (
        <WriteButton
          small
          variant="danger"
          label="Delete reading"
          write={deletion}
          input={reading.id}
        />
      )}
    </View>
  );
}

export function Readings({ list }: { list: PagedList<MeterReading> }): ReactElement {
  const canManage = useBusiness().can('machines.manage');
  return (
    <>
      <YardText variant="caption">
        The latest day’s reading is the machine’s meter. One from maintenance is changed in its
        record.
      </YardText>
      {list.items.map((reading) => (
        <Reading
          key={reading.id}
          reading={reading}
          canDelete={canManage && reading.source !== 'maintenance'}
        />
      ))}
      <YardMoreButton small label="Show earlier readings" list={list} />
    </>
  );
}

import {
  describeStatusReason,
  formatHours,
  formatMoney,
  listingTakenDownWords,
  type StatusReason,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UnsentChip } from '@/components/offline/UnsentChip';
import { YardCard, YardDivider, YardIcon, YardNotice, YardRow, YardText } from '@/components/ui';
import type { ShownMachine } from '@/hooks/machines';
import { useBusiness, useToday } from '@/hooks/use-session';
import { router, type Href } from '@/lib/navigation';
import { FigureRow } from './FigureRow';
import { MachineStatusChip } from './MachineStatusChip';

const addressOf = ({ kind, id }: StatusReason): Href =>
  kind === 'rental' ? `/rentals/${id}` : `/work-orders/${id}`;

function marketOf({ status, listed, takenDownFor }: ShownMachine): string {
  if (status === 'archived' || takenDownFor !== undefined) return 'Off the marketplace';
  return listed ? 'Listed on marketplace' : 'Not listed';
}

export function StatusCard({ machine }: { machine: ShownMachine }): ReactElement {
  const { status, statusReason: reason, dailyRate, currency, locationText } = machine;
  const today = useToday();
  const canOpen = useBusiness().can('machines.manage');
  const figures = {
    'Daily rate': dailyRate > 0 ? formatMoney(dailyRate, currency) : 'Not set',
    'Hour meter': machine.meterReadOn ? formatHours(machine.hourMeter) : 'Not read',
  };
  return (
    <YardCard>
      <View className="flex-row flex-wrap items-center gap-2">
        <MachineStatusChip status={status} />
        <UnsentChip unsent={machine.unsent} />
        <YardText variant="caption" className="grow text-right">
          {marketOf(machine)}
        </YardText>
      </View>
      {machine.takenDownFor !== undefined && (
        <YardNotice tone="amber" message={listingTakenDownWords(machine.takenDownFor)} />
      )}
      <FigureRow figures={figures} />
      {(reason || !!locationText) && <YardDivider />}
      {reason && (
        <YardRow
          plain
          left={
            <YardIcon
              size={18}
              name={reason.kind === 'rental' ? 'calendar-outline' : 'construct-outline'}
            />
          }
          title={describeStatusReason(reason, today)}
          onPress={canOpen ? () => router.push(addressOf(reason)) : undefined}
        />
      )}
      {!!locationText && (
        <YardRow plain left={<YardIcon size={18} name="location-outline" />} title={locationText} />
      )}
    </YardCard>
  );
}

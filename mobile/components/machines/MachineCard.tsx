import {
  describeDue,
  describeModel,
  describeStatusReason,
  dueOf,
  formatHours,
  formatMoney,
  MACHINE_CATEGORY_LABELS,
  thumbnailOf,
  type Day,
} from '@rigyard/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { dueColor } from '@/components/maintenance/due-color';
import { UnsentChip } from '@/components/offline/UnsentChip';
import {
  YardCard,
  YardChip,
  YardIcon,
  YardMachinePhoto,
  YardText,
  type IconName,
} from '@/components/ui';
import type { Color } from '@/constants/theme';
import type { ShownMachine } from '@/hooks/machines';
import { router } from '@/lib/navigation';
import { MACHINE_STATUS_TONES, MachineStatusChip } from './MachineStatusChip';

interface FactProps {
  icon: IconName;
  text: string;
  color?: Color;
}

function Fact({ icon, text, color = 'muted' }: FactProps): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <YardIcon name={icon} size={15} color={color} />
      <YardText variant="caption" color={color} numberOfLines={1} className="shrink">
        {text}
      </YardText>
    </View>
  );
}

interface Props {
  machine: ShownMachine;
  today: Day;
  /** Cards that stand side by side keep one photo height, with a photo or without. */
  isInGrid: boolean;
}

function Card({ machine, today, isInGrid }: Props): ReactElement {
  const { id, name, category, status, statusReason, dailyRate, currency, unsent } = machine;
  const [cover] = machine.photos;
  const [due, ...alsoDue] = dueOf(machine, today);
  const kind = [MACHINE_CATEGORY_LABELS[category], describeModel(machine)].filter(Boolean);
  const chips = [
    <MachineStatusChip status={status} />,
    machine.takenDownFor !== undefined ? (
      <YardChip tone="amber" label="Taken down" />
    ) : (
      machine.listed && status !== 'archived' && <YardChip tone="grey" label="Listed" />
    ),
    unsent && <UnsentChip unsent={unsent} />,
  ];
  return (
    <YardCard flush className="grow" onPress={() => router.push(`/machines/${id}`)}>
      <YardMachinePhoto
        uri={cover && thumbnailOf(cover)}
        category={category}
        className={cover || isInGrid ? 'h-44' : 'h-36'}
      />
      <View className="gap-2.5 px-5 pb-5 pt-4">
        <View className="gap-0.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <YardText variant="heading" numberOfLines={2} className="max-w-full">
              {name}
            </YardText>
            {dailyRate > 0 && (
              <YardText variant="strong" tabular>
                {formatMoney(dailyRate, currency)}
                <YardText variant="caption"> a day</YardText>
              </YardText>
            )}
          </View>
          <YardText variant="caption" numberOfLines={1}>
            {kind.join(' · ')}
          </YardText>
        </View>
        {(machine.meterReadOn || !!machine.locationText) && (
          <View className="flex-row flex-wrap gap-x-4 gap-y-1">
            {machine.meterReadOn && (
              <Fact icon="speedometer-outline" text={formatHours(machine.hourMeter)} />
            )}
            {!!machine.locationText && <Fact icon="location-outline" text={machine.locationText} />}
          </View>
        )}
        {statusReason && (
          <Fact
            icon={statusReason.kind === 'rental' ? 'calendar-outline' : 'construct-outline'}
            text={describeStatusReason(statusReason, today)}
            color={MACHINE_STATUS_TONES[status]}
          />
        )}
        {due && (
          <Fact
            icon="alert-circle"
            text={describeDue(due) + (alsoDue.length > 0 ? ` · ${alsoDue.length} more due` : '')}
            color={dueColor(due)}
          />
        )}
      </View>
      <View className="absolute left-3 right-3 top-3 flex-row flex-wrap gap-1.5">
        {chips.map(
          (chip, index) =>
            chip && (
              // A chip is see-through, and needs a dark ground over a photo.
              <View key={index} className="rounded-full bg-canvas">
                {chip}
              </View>
            ),
        )}
      </View>
    </YardCard>
  );
}

export const MachineCard = memo(Card);

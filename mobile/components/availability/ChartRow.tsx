import {
  chartRuns,
  formatDay,
  formatDayRange,
  joined,
  machineTitle,
  rentalDays,
  type ChartRun,
  type Day,
  type DayRange,
  type MachineAvailability,
  type TakenDays,
} from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { washOf, YardIcon, YardPressable, YardText, type IconName } from '@/components/ui';
import { COLORS, LAYOUT, type Tone } from '@/constants/theme';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { router, type Href } from '@/lib/navigation';

const KINDS: Record<TakenDays['kind'], { word: string; tone: Tone; icon: IconName }> = {
  booked: { word: 'Booked', tone: 'green', icon: 'calendar-outline' },
  out: { word: 'Out', tone: 'blue', icon: 'arrow-forward' },
  overdue: { word: 'Overdue', tone: 'red', icon: 'alert-circle' },
  returned: { word: 'Returned', tone: 'grey', icon: 'checkmark' },
  block: { word: 'Blocked', tone: 'grey', icon: 'ban-outline' },
  workshop: { word: 'Workshop', tone: 'amber', icon: 'construct-outline' },
};

export function ChartKey(): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
      {Object.values(KINDS).map(({ word, tone, icon }) => (
        <View key={word} className="flex-row items-center gap-1">
          <YardIcon name={icon} color={tone} size={13} />
          <YardText variant="caption">{word}</YardText>
        </View>
      ))}
    </View>
  );
}

const NAME_WIDTH = 190;
const THUMB = 44;

/** Whole weeks where they fit, with each day wide enough for a thumb. */
export function daysThatFit(width: number): number {
  const room =
    width >= LAYOUT.desktop ? Math.min(width - LAYOUT.drawer, LAYOUT.content) - NAME_WIDTH : width;
  const days = Math.max(1, Math.floor((room - 2 * LAYOUT.margin) / THUMB));
  return days < 7 ? days : days - (days % 7);
}

/** A name beside its days on a desktop, and above them on a phone. */
function Band({ name, children }: { name?: ReactNode; children: ReactNode }): ReactElement {
  const isDesktop = useIsDesktop();
  return (
    <View className={isDesktop ? 'flex-row items-center' : ''}>
      <View style={isDesktop && { width: NAME_WIDTH, paddingRight: LAYOUT.gap }}>{name}</View>
      <View className={`flex-row ${isDesktop ? 'flex-1' : ''}`}>{children}</View>
    </View>
  );
}

export function ChartHead({ today, ...days }: DayRange & { today: Day }): ReactElement {
  return (
    <View aria-hidden>
      <Band>
        {chartRuns([], days).map(({ startDate: day }) => (
          <View
            key={day}
            className={`flex-1 items-center rounded-lg py-1 ${day === today ? 'bg-ink' : ''}`}
          >
            <YardText variant="label" color={day === today ? 'canvas' : 'faint'}>
              {formatDay(day, 'dd').charAt(0)}
            </YardText>
            <YardText variant="tag" color={day === today ? 'canvas' : 'ink'} tabular>
              {formatDay(day, 'D')}
            </YardText>
          </View>
        ))}
      </Band>
    </View>
  );
}

interface Props extends DayRange {
  machine: MachineAvailability;
  canHire: boolean;
}

function Run({ run, machine, canHire, ...days }: Props & { run: ChartRun }): ReactElement {
  const { taken, startDate } = run;
  const kind = taken && KINDS[taken.kind];
  const length = rentalDays(run);
  const what = taken
    ? joined(kind?.word, taken.label, formatDayRange(taken))
    : `free on ${formatDay(startDate, 'dddd D MMMM')}`;
  const label = `${machineTitle(machine)}: ${what}`;
  let href: Href | undefined;
  if (taken?.rentalId) href = `/rentals/${taken.rentalId}`;
  else if (taken?.kind === 'workshop') href = `/machines/${machine.id}`;
  else if (taken || !canHire) href = `/machines/${machine.id}/rentals`;
  const to: Href = href ?? `/contracts/new?machineId=${machine.id}&from=${startDate}`;
  return (
    <YardPressable
      label={href ? label : `${label}. Start a hire`}
      onPress={() => router.push(to)}
      className="h-11 p-px"
      style={{ width: `${(100 * length) / rentalDays(days)}%` }}
    >
      <View
        className="flex-1 flex-row items-center justify-center gap-1 overflow-hidden rounded-lg border border-line bg-raised px-1"
        style={kind && { backgroundColor: washOf(kind.tone), borderColor: COLORS[kind.tone] }}
      >
        {kind && <YardIcon name={kind.icon} color={kind.tone} size={14} />}
        {kind && length > 1 && (
          <YardText variant="tag" color={kind.tone} numberOfLines={1} className="flex-1">
            {taken.label || kind.word}
          </YardText>
        )}
      </View>
    </YardPressable>
  );
}

export function ChartRow(props: Props): ReactElement {
  const { machine } = props;
  const name = (
    <YardText variant="tag" role="heading" aria-level={2} numberOfLines={2} className="py-1">
      {machineTitle(machine)}
    </YardText>
  );
  return (
    <Band name={name}>
      {chartRuns(machine.taken, props).map((run) => (
        <Run {...props} key={run.startDate} run={run} />
      ))}
    </Band>
  );
}

import {
  addDays,
  addMonths,
  formatDay,
  monthEnd,
  monthStart,
  rangesOverlap,
  type Day,
  type DayRange,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '@/hooks/use-session';
import { YardIconButton } from './YardButton';
import { YardPressable } from './YardPressable';
import { YardText } from './YardText';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

/** Always six weeks from a Monday, so that the arrows stay under the thumb from month to month. */
function weeksOf(month: Day): Day[][] {
  const monday = addDays(month, -((Number(formatDay(month, 'd')) + 6) % 7));
  return Array.from({ length: 6 }, (_, week) =>
    WEEKDAYS.map((_, day) => addDays(monday, week * 7 + day)),
  );
}

interface Props {
  value?: DayRange | null;
  /** Without it the calendar is only for reading. */
  onChange?: (days: DayRange) => void;
  /** A first tap picks one day, and a second, later one stretches it. */
  range?: boolean;
  /** Marked, but not refused: the caller says why a choice clashes. */
  blocked?: readonly DayRange[];
  min?: Day;
  max?: Day;
}

export function YardCalendar({
  value,
  onChange,
  range,
  blocked = [],
  min,
  max,
}: Props): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(
    monthStart(value?.startDate ?? (min && min > today ? min : today)),
  );

  // A single day that came with the form is no first tap.
  const [firstTap, setFirstTap] = useState<Day>();

  function pick(day: Day): void {
    const stretches = range && value && value.startDate === firstTap && day > value.startDate;
    setFirstTap(stretches ? undefined : day);
    onChange?.({ startDate: stretches ? value.startDate : day, endDate: day });
  }

  function arrow(months: number, label: string): ReactElement {
    const target = addMonths(month, months);
    const icons =
      Math.abs(months) > 1
        ? (['play-back', 'play-forward'] as const)
        : (['chevron-back', 'chevron-forward'] as const);
    return (
      <YardIconButton
        plain
        icon={months < 0 ? icons[0] : icons[1]}
        label={label}
        disabled={months < 0 ? !!min && monthEnd(target) < min : !!max && target > max}
        onPress={() => setMonth(target)}
      />
    );
  }

  function cell(day: Day): ReactElement {
    if (monthStart(day) !== month) return <View key={day} className="h-11 flex-1" />;
    const covers = (days: DayRange): boolean =>
      rangesOverlap(days, { startDate: day, endDate: day });
    const isBlocked = blocked.some(covers);
    const isOutside = day < (min ?? day) || day > (max ?? day);
    const isChosen = !!value && covers(value);
    const isEnd = day === value?.startDate || day === value?.endDate;
    const surface = isEnd ? 'bg-ink' : isChosen ? 'bg-ink/20' : isBlocked ? 'bg-blue/10' : '';
    return (
      <YardPressable
        key={day}
        label={formatDay(day, 'dddd D MMMM YYYY') + (isBlocked ? ', booked' : '')}
        selected={isChosen}
        disabled={!onChange || isOutside}
        onPress={() => pick(day)}
        className={`h-11 flex-1 items-center justify-center rounded-xl border ${day === today ? 'border-outline' : 'border-transparent'} ${surface}`}
      >
        <YardText
          tabular
          color={isEnd ? 'canvas' : isBlocked && !isChosen ? 'blue' : isOutside ? 'outline' : 'ink'}
          className={isBlocked ? 'line-through' : ''}
        >
          {Number(day.slice(8))}
        </YardText>
      </YardPressable>
    );
  }

  const jumpsYears = onChange && !range;
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center">
        {jumpsYears && arrow(-12, 'Previous year')}
        {arrow(-1, 'Previous month')}
        <YardText variant="strong" aria-live="polite" className="flex-1 text-center">
          {formatDay(month, 'MMMM YYYY')}
        </YardText>
        {arrow(1, 'Next month')}
        {jumpsYears && arrow(12, 'Next year')}
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS.map((name) => (
          <YardText key={name} variant="label" className="flex-1 text-center">
            {name}
          </YardText>
        ))}
      </View>
      {weeksOf(month).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map(cell)}
        </View>
      ))}
      {blocked.length > 0 && (
        <YardText variant="caption">Days that are struck through are booked.</YardText>
      )}
    </View>
  );
}

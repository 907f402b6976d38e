import { formatDayRange, type DayRange } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { Filter } from '@/components/filters/Filter';
import { YardButton, YardCalendar, YardLink, YardSheet } from '@/components/ui';
import { router } from '@/lib/navigation';

interface Props {
  value: DayRange | undefined;
  onChange: (dates: DayRange | undefined) => void;
}

function Days({ value, onChange }: Props): ReactElement {
  const [dates, setDates] = useState(value);
  return (
    <>
      <YardCalendar range value={dates} onChange={setDates} />
      <YardButton label="Show free machines" disabled={!dates} onPress={() => onChange(dates)} />
      {value && (
        <YardButton variant="outline" label="Any dates" onPress={() => onChange(undefined)} />
      )}
    </>
  );
}

export function FreeDatesFilter({ value, onChange }: Props): ReactElement {
  return (
    <Filter title="Free on" text={value && `Free ${formatDayRange(value)}`}>
      {(sheet) => (
        <YardSheet {...sheet}>
          <Days
            value={value}
            onChange={(dates) => {
              sheet.onClose();
              onChange(dates);
            }}
          />
          <YardLink
            label="See the availability chart"
            className="self-center"
            onPress={() => {
              sheet.onClose();
              router.push('/machines/availability');
            }}
          />
        </YardSheet>
      )}
    </Filter>
  );
}

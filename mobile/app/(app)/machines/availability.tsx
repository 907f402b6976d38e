import {
  addDays,
  formatDayRange,
  isDay,
  MACHINE_CATEGORIES,
  MACHINE_CATEGORY_LABELS,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ChartHead, ChartKey, ChartRow, daysThatFit } from '@/components/availability/ChartRow';
import { ChoiceFilter, Filter } from '@/components/filters/Filter';
import { FilterBar } from '@/components/filters/FilterBar';
import { withPermission } from '@/components/navigation/withPermission';
import {
  optionsOf,
  YardCalendar,
  YardIconButton,
  YardInset,
  YardList,
  YardScreen,
  YardSearch,
  YardSheet,
} from '@/components/ui';
import { useAvailability } from '@/hooks/availability';
import { useBusiness, useToday } from '@/hooks/use-session';
import { router, useParams } from '@/lib/navigation';

function AvailabilityScreen(): ReactElement {
  const canHire = useBusiness().can('rentals.manage');
  const today = useToday();
  const params = useParams<'/machines/availability'>();
  const length = daysThatFit(useWindowDimensions().width);
  const from = isDay(params.from) ? params.from : today;
  const days = { startDate: from, endDate: addDays(from, length - 1) };
  const q = params.q || undefined;
  const category = MACHINE_CATEGORIES.find((known) => known === params.category);
  const list = useAvailability({ from, to: days.endDate, q, category });
  const move = (by: number): void => router.setParams({ from: addDays(from, by) });

  const search = (
    <YardSearch
      label="Search machines"
      value={q ?? ''}
      onChange={(typed) => router.setParams({ q: typed || undefined })}
    />
  );
  return (
    <YardScreen
      title="What is free"
      eyebrow={canHire ? 'Tap a gap to hire' : 'Machines'}
      back="/machines"
      scroll={false}
    >
      <YardInset className="-mb-2 gap-2">
        <FilterBar search={search} isSet={!!category}>
          <ChoiceFilter
            title="Category"
            allLabel="Any category"
            options={optionsOf(MACHINE_CATEGORY_LABELS)}
            value={category}
            onChange={(chosen) => router.setParams({ category: chosen })}
          />
        </FilterBar>
        <View className="flex-row items-center justify-between">
          <YardIconButton icon="chevron-back" label="Earlier days" onPress={() => move(-length)} />
          <Filter title="Start from" text={formatDayRange(days)}>
            {(sheet) => (
              <YardSheet {...sheet}>
                <YardCalendar
                  value={{ startDate: from, endDate: from }}
                  onChange={({ startDate }) => {
                    sheet.onClose();
                    router.setParams({ from: startDate });
                  }}
                />
              </YardSheet>
            )}
          </Filter>
          <YardIconButton icon="chevron-forward" label="Later days" onPress={() => move(length)} />
        </View>
        <ChartHead {...days} today={today} />
      </YardInset>
      <YardList
        list={list}
        spacing="rows"
        renderItem={(machine) => <ChartRow {...days} machine={machine} canHire={canHire} />}
        empty={{
          icon: 'calendar-outline',
          title: (q ?? category) ? 'No machines match' : 'No machines yet',
          message: 'Each machine that is not archived has a row here.',
        }}
      />
      <YardInset className="pb-3">
        <ChartKey />
      </YardInset>
    </YardScreen>
  );
}

export default withPermission('machines.view', AvailabilityScreen);

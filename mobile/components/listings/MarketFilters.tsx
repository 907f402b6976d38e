import {
  formatDayRange,
  formatMoney,
  MACHINE_CATEGORY_LABELS,
  rentalDateProblems,
  searchedDates,
  type DayRange,
  type ListingQuery,
  type ListingSort,
  type Town,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { ChoiceFilter, Filter, FilterRow } from '@/components/filters/Filter';
import {
  optionsOf,
  YardButton,
  YardCalendar,
  YardFilterChips,
  YardNotice,
  YardRow,
  YardSearch,
  YardSheet,
  YardText,
} from '@/components/ui';
import { useTowns } from '@/hooks/places';
import { useToday } from '@/hooks/use-session';
import { formatDistance, usualDistances } from '@/lib/distances';
import { RateLimitForm, type FilterFormProps } from './RateLimitForm';

const CATEGORIES = [{ value: undefined, label: 'All' }, ...optionsOf(MACHINE_CATEGORY_LABELS)];

const SORTS = optionsOf<ListingSort>({ newest: 'Newest first', rating: 'Best rated' });

/** `town` names the place that `near` gives. */
export type MarketChoices = ListingQuery & { town?: string };

interface Props {
  query: MarketChoices;
  onChange: (changes: MarketChoices) => void;
}

function DatesForm({ query, onChange }: FilterFormProps): ReactElement {
  const today = useToday();
  const [dates, setDates] = useState(searchedDates(query));
  const [problem] = Object.values((dates && rentalDateProblems(dates, today)) ?? {});
  const apply = (chosen?: DayRange): void =>
    onChange({ from: chosen?.startDate, to: chosen?.endDate });
  return (
    <>
      <YardText color="muted" aria-live="polite">
        {dates ? formatDayRange(dates) : 'Tap the first day, then the last.'}
      </YardText>
      <YardCalendar range value={dates} min={today} onChange={setDates} />
      {!!problem && <YardNotice tone="red" message={problem} />}
      <YardButton
        label="Show machines"
        disabled={!dates || !!problem}
        onPress={() => apply(dates)}
      />
      {!!query.from && <YardButton variant="outline" label="Any dates" onPress={() => apply()} />}
    </>
  );
}

function TownForm({ query, onChange }: Props): ReactElement {
  const [text, setText] = useState('');
  const towns = useTowns(text);
  const choose = ({ name, pin }: Town): void =>
    onChange({ town: name, near: `${pin.latitude},${pin.longitude}`, sort: undefined });
  return (
    <>
      <YardSearch label="Town" value={text} onChange={setText} pauseMs={0} />
      {towns.map((town) => (
        <YardRow
          plain
          key={JSON.stringify(town)}
          icon="location-outline"
          title={town.label}
          subtitle={town.near && `Near ${town.near}`}
          onPress={() => choose(town)}
        />
      ))}
      {towns.length === 0 && (
        <YardText color="muted">
          Type a town, and pick it. If it is not offered, try a larger one.
        </YardText>
      )}
      {!!query.near && (
        <YardButton
          variant="outline"
          label="Anywhere"
          onPress={() => onChange({ town: undefined, near: undefined, withinKm: undefined })}
        />
      )}
    </>
  );
}

export function MarketFilters({ query, onChange }: Props): ReactElement {
  const { maxDailyRate, currency, near, town } = query;
  const dates = searchedDates(query);
  const limit =
    currency && maxDailyRate !== undefined
      ? `Up to ${formatMoney(maxDailyRate, currency)}`
      : undefined;

  const inSheet = (
    title: string,
    text: string | undefined,
    Form: (props: Props) => ReactElement,
  ): ReactElement => (
    <Filter title={title} text={text}>
      {(sheet) => (
        <YardSheet {...sheet}>
          <Form
            query={query}
            onChange={(changes) => {
              onChange(changes);
              sheet.onClose();
            }}
          />
        </YardSheet>
      )}
    </Filter>
  );

  return (
    <>
      <YardSearch
        label="Search the marketplace"
        value={query.q ?? ''}
        onChange={(q) => onChange({ q: q || undefined })}
      />
      <FilterRow>
        {inSheet('Dates', dates && formatDayRange(dates), DatesForm)}
        {inSheet('Near', town && `Near ${town}`, TownForm)}
        {!!near && (
          <ChoiceFilter
            title="Distance"
            allLabel="Any distance"
            options={usualDistances().map((km) => ({
              value: `${km}`,
              label: `Within ${formatDistance(km)}`,
            }))}
            value={query.withinKm?.toString()}
            onChange={(km) => onChange({ withinKm: km ? Number(km) : undefined })}
          />
        )}
        <ChoiceFilter
          title="Sort"
          allLabel={near ? 'Nearest first' : 'Newest first'}
          options={SORTS.filter(({ value }) => near || value !== 'newest')}
          value={query.sort}
          onChange={(sort) => onChange({ sort })}
        />
        {inSheet('Max daily rate', limit, RateLimitForm)}
      </FilterRow>
      <YardFilterChips
        label="Category"
        options={CATEGORIES}
        value={query.category}
        onChange={(category) => onChange({ category })}
      />
      {query.sort === 'rating' && (
        <YardText variant="caption">
          By each machine’s average. Few ratings can lower its place, never lift it.
        </YardText>
      )}
    </>
  );
}

import {
  CreateRentalRequest,
  rentalDateProblems,
  rentalTotals,
  type Day,
  type DayRange,
  type RentalTerms,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  useFieldValue,
  useRequestForm,
  YardForm,
  YardSubmit,
  YardTextField,
} from '@/components/form';
import { YardMoneyRow, YardScreen } from '@/components/ui';
import type { Href } from '@/lib/navigation';
import { clashProblems, DateRangeField } from './DateRangeField';
import { PriceCard } from './PriceCard';

interface Props {
  title: string;
  machineName: string;
  back: Href;
  submitLabel: string;
  rates: Omit<RentalTerms, keyof DayRange> & { currency: string };
  today: Day;
  booked: readonly DayRange[];
  values: Partial<Record<keyof CreateRentalRequest, unknown>>;
  onSubmit: (request: CreateRentalRequest) => Promise<void>;
}

/** Asks for a machine, or changes the request, with the full price in view. */
export function RequestForm({
  title,
  machineName,
  back,
  submitLabel,
  rates,
  today,
  booked,
  values,
  onSubmit,
}: Props): ReactElement {
  const form = useRequestForm({
    model: CreateRentalRequest,
    values,
    check: (dates) => rentalDateProblems(dates, today) ?? clashProblems(dates, booked),
    onSubmit,
  });
  const startDate = useFieldValue(form, 'startDate');
  const endDate = useFieldValue(form, 'endDate');
  const terms = startDate && endDate ? { ...rates, startDate, endDate } : undefined;

  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        title={title}
        eyebrow={machineName}
        back={back}
        footer={
          <>
            {terms && (
              <YardMoneyRow
                strong
                label="Full price"
                amount={rentalTotals(terms).total}
                currency={rates.currency}
              />
            )}
            <YardSubmit label={submitLabel} />
          </>
        }
      >
        <DateRangeField booked={booked} min={today} />
        {terms && <PriceCard terms={terms} currency={rates.currency} />}
        <YardTextField
          name="note"
          label="Note"
          placeholder="Site, collection time, attachments"
          multiline
        />
      </YardScreen>
    </YardForm>
  );
}

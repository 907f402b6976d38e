import {
  CreateRentalRequest,
  formatDayRange,
  rangesOverlap,
  rentalDateProblems,
  rentalTotals,
  type Day,
  type DayRange,
  type Rental,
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
import { YardMoneyRow, YardNotice, YardScreen } from '@/components/ui';
import { router, type Href } from '@/lib/navigation';
import { DateRangeField } from './DateRangeField';
import { PriceCard } from './PriceCard';

interface Props {
  title: string;
  machineName: string;
  back: Href;
  submitLabel: string;
  rates: Omit<RentalTerms, keyof DayRange> & { currency: string };
  today: Day;
  booked: readonly DayRange[];
  lookAgain: () => void;
  /** One's other requests for this machine. */
  waiting?: readonly Rental[];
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
  lookAgain,
  waiting = [],
  values,
  onSubmit,
}: Props): ReactElement {
  const form = useRequestForm({
    model: CreateRentalRequest,
    values,
    check: (dates) => rentalDateProblems(dates, today),
    onSubmit,
  });
  const startDate = useFieldValue(form, 'startDate');
  const endDate = useFieldValue(form, 'endDate');
  const terms = startDate && endDate ? { ...rates, startDate, endDate } : undefined;
  // While it is being sent, the request may find itself among them.
  const twin =
    terms && !form.formState.isSubmitting && waiting.find((other) => rangesOverlap(other, terms));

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
            {twin && (
              <YardNotice
                tone="amber"
                message={`You have already asked for ${formatDayRange(twin)}. Ask a second time?`}
                action={{
                  label: 'Open that request',
                  onPress: () => router.push(`/rentals/${twin.id}`),
                }}
              />
            )}
            <YardSubmit
              label={twin ? 'Send a second request' : submitLabel}
              variant={twin ? 'outline' : 'primary'}
            />
          </>
        }
      >
        <DateRangeField lookAgain={lookAgain} booked={booked} min={today} />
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

import {
  CONTRACT_LIMITS,
  counterRates,
  describeRates,
  lapsedOf,
  machineTitle,
  rentalDays,
  type CreateContractRequest,
  type DayRange,
  type HireMachineRequest,
  type Machine,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useField, useShownField, YardMoneyField } from '@/components/form';
import { isUnreadable } from '@/components/form/to-request';
import { DueWarning } from '@/components/maintenance/DueWarning';
import { describeClash } from '@/components/rentals/DateRangeField';
import { HandoverFields } from '@/components/rentals/HandoverFields';
import {
  FieldNote,
  YardCard,
  YardGrid,
  YardIconButton,
  YardLink,
  YardMoneyRow,
  YardNotice,
  YardSection,
  YardText,
} from '@/components/ui';
import { useMachine } from '@/hooks/machines';
import { useBookings } from '@/hooks/rentals';
import { useToday } from '@/hooks/use-session';
import { FreeMachines } from './FreeMachines';
import { HirePrice } from './HirePrice';

/** The machine's rates and deposit, with those that have been typed over them. */
export const typedRates = (
  machine: Machine,
  line: HireMachineRequest,
): ReturnType<typeof counterRates> =>
  counterRates(
    machine,
    Object.fromEntries(Object.entries(line).filter(([, value]) => !isUnreadable(value))),
  );

interface Props {
  /** Only the first day, until the last is chosen. */
  dates: DayRange;
  isPriced: boolean;
  canGoOut: boolean;
}

interface LineProps extends Props {
  path: `machines.${number}`;
  line: HireMachineRequest;
  onRemove: () => void;
}

function RateFields({ path, currency }: { path: string; currency: string }): ReactElement {
  return (
    <YardGrid>
      <YardMoneyField name={`${path}.dailyRate`} label="A day" currency={currency} blank={0} />
      <YardMoneyField
        name={`${path}.weeklyRate`}
        label="A week"
        currency={currency}
        placeholder="None"
      />
      <YardMoneyField
        name={`${path}.monthlyRate`}
        label="4 weeks"
        currency={currency}
        placeholder="None"
      />
      <YardMoneyField name={`${path}.deposit`} label="Deposit" currency={currency} blank={0} />
    </YardGrid>
  );
}

function MachineLine({ path, line, dates, isPriced, canGoOut, onRemove }: LineProps): ReactElement {
  const { setValue } = useFormContext<CreateContractRequest>();
  const { error } = useField(`${path}.machineId`);
  const machine = useMachine(line.machineId).data;
  const bookings = useBookings(line.machineId).data?.bookings ?? [];
  const [showsRates, setShowsRates] = useState(false);
  const [wantsHandover, setWantsHandover] = useState(false);
  const today = useToday();
  const needsReason = !!machine && lapsedOf(machine, today).length > 0;
  const showsHandover = wantsHandover || (canGoOut && needsReason);
  const title = machine ? machineTitle(machine) : 'Machine';
  const rates = machine && typedRates(machine, line);
  return (
    <YardCard className="gap-2 p-4">
      <View className="-mr-2 -mt-2 flex-row items-center gap-2">
        <YardText variant="strong" className="flex-1">
          {title}
        </YardText>
        <YardIconButton plain icon="trash-outline" label={`Remove ${title}`} onPress={onRemove} />
      </View>
      <FieldNote error={error ?? describeClash(dates, bookings)} />
      {machine?.status === 'maintenance' && (
        <YardNotice
          tone="amber"
          message="It is in the workshop, and cannot go out until its work order ends."
        />
      )}
      <DueWarning machineId={line.machineId} through={dates.endDate} />
      {rates && (
        <>
          {isPriced ? (
            <HirePrice rates={rates} days={rentalDays(dates)} currency={machine.currency} />
          ) : (
            <YardText variant="caption">{describeRates(rates, machine.currency)}</YardText>
          )}
          {showsRates && <RateFields path={path} currency={machine.currency} />}
          {!showsRates && rates.deposit > 0 && (
            <YardMoneyRow label="Deposit" amount={rates.deposit} currency={machine.currency} />
          )}
          {showsHandover && (
            <HandoverFields direction="out" at={`${path}.handover.`} machineId={machine.id} />
          )}
          <View className="-mb-2 flex-row flex-wrap gap-x-5">
            {!showsRates && (
              <YardLink
                label="Change rates"
                onPress={() => {
                  setValue(path, { ...line, ...rates });
                  setShowsRates(true);
                }}
              />
            )}
            {canGoOut && !showsHandover && (
              <YardLink label="Check-out details" onPress={() => setWantsHandover(true)} />
            )}
          </View>
        </>
      )}
    </YardCard>
  );
}

/** Owns a new hire's `machines`. */
export function HireMachinesField(props: Props): ReactElement {
  const { fields, append, remove } = useFieldArray<CreateContractRequest, 'machines'>({
    name: 'machines',
  });
  const lines = useWatch<CreateContractRequest, 'machines'>({ name: 'machines' });
  const error = useFormState<CreateContractRequest>({ name: 'machines' }).errors.machines;
  useShownField('machines');
  return (
    <YardSection title="Machines">
      {fields.map(({ id, machineId }, index) => (
        <MachineLine
          {...props}
          key={id}
          path={`machines.${index}`}
          line={{ ...lines[index], machineId }}
          onRemove={() => remove(index)}
        />
      ))}
      <FieldNote error={error?.message ?? error?.root?.message} />
      {fields.length < CONTRACT_LIMITS.machines && (
        <FreeMachines
          dates={props.dates}
          besides={fields.map(({ machineId }) => machineId)}
          isQuiet={fields.length > 0}
          onChoose={({ id }) => append({ machineId: id }, { shouldFocus: false })}
        />
      )}
    </YardSection>
  );
}

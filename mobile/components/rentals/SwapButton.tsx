import {
  describeRates,
  laterOf,
  machineTitle,
  SwapRequest,
  type Day,
  type DayRange,
  type Rental,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { FreeMachines } from '@/components/contracts/FreeMachines';
import {
  useField,
  useFieldValue,
  useRequestForm,
  YardDateField,
  YardForm,
} from '@/components/form';
import { sendHandovers } from '@/components/handovers/send-handovers';
import { MeterSubmit } from '@/components/machines/MeterQuestion';
import { DueWarning } from '@/components/maintenance/DueWarning';
import { FieldNote, toast, YardPickerBox, YardRow, YardSection, YardText } from '@/components/ui';
import { useMachine } from '@/hooks/machines';
import { useRentalStep } from '@/hooks/rentals';
import { useMeterQuestion } from '@/hooks/use-meter-question';
import { HandoverFields } from './HandoverFields';
import { rentalTitle } from './rental-words';

function NewMachineField({ rental, dates }: { rental: Rental; dates: DayRange }): ReactElement {
  const { value, onChange, error } = useField('machineId');
  const machine = useMachine(value ?? undefined).data;
  const comingBack = useMachine(rental.machineId ?? undefined).data;
  return machine ? (
    <>
      <YardPickerBox
        label="Machine"
        text={machineTitle(machine)}
        error={error}
        onPress={() => onChange(null)}
      />
      <DueWarning machineId={machine.id} through={dates.endDate} />
      <HandoverFields at="" direction="out" machineId={machine.id} />
    </>
  ) : (
    <>
      <FreeMachines
        dates={dates}
        besides={[rental.machineId]}
        like={comingBack?.typeName}
        onChoose={({ id }) => onChange(id)}
      />
      <FieldNote error={error} />
    </>
  );
}

interface FormProps {
  today: Day;
  onDone: () => void;
}

function SwapForm({ rental, today, onDone }: FormProps & { rental: Rental }): ReactElement {
  const swap = useRentalStep(rental, 'swap');
  const meter = useMeterQuestion();
  const form = useRequestForm({
    model: SwapRequest,
    async onSubmit(request): Promise<void> {
      const replacement = await sendHandovers<Rental>(
        form.getValues(),
        [
          { at: '', direction: 'out', rentalOf: (successor) => successor },
          { at: 'returned.', direction: 'back', rentalOf: () => rental },
        ],
        () => meter.sendEach(request, swap.run),
      );
      toast(`${rentalTitle(replacement)} is out`);
      onDone();
    },
  });
  const on = useFieldValue(form, 'on') ?? today;
  return (
    <YardForm form={form}>
      <YardText color="muted">
        {`The price and the deposit stay as they are (${describeRates(rental, rental.currency)}). Nothing is billed now.`}
      </YardText>
      <YardDateField
        name="on"
        label="Swapped on"
        placeholder="Today"
        min={rental.checkedOutOn ?? undefined}
        max={today}
        clearable
      />
      <YardSection title="Goes out">
        <NewMachineField
          rental={rental}
          dates={{ startDate: on, endDate: laterOf(today, rental.endDate) }}
        />
      </YardSection>
      <YardSection title="Comes back">
        <YardText variant="strong">{rentalTitle(rental)}</YardText>
        <HandoverFields
          at="returned."
          direction="back"
          rentalId={rental.id}
          machineId={rental.machineId}
        />
      </YardSection>
      <MeterSubmit label="Confirm swap" meter={meter} />
    </YardForm>
  );
}

function Swap({ rentals, ...form }: FormProps & { rentals: Rental[] }): ReactElement {
  const [chosenId, setChosenId] = useState(rentals.length === 1 ? rentals[0]?.id : undefined);
  const chosen = rentals.find(({ id }) => id === chosenId);
  if (chosen) return <SwapForm {...form} rental={chosen} />;
  return (
    <YardSection title="Which one comes back?">
      {rentals.map((rental) => (
        <YardRow
          plain
          key={rental.id}
          title={rentalTitle(rental)}
          onPress={() => setChosenId(rental.id)}
        />
      ))}
    </YardSection>
  );
}

/** Swaps one of these rentals' machines for a free one. */
export function SwapButton(props: { rentals: Rental[]; today: Day }): ReactElement {
  return (
    <SheetButton small variant="outline" label="Swap">
      {(close) => <Swap {...props} onDone={close} />}
    </SheetButton>
  );
}

import {
  chargedPeriods,
  closingBill,
  countOf,
  daysIn,
  daysOutside,
  hireOf,
  isContractFinished,
  laterOf,
  returnChanges,
  ReturnContractRequest,
  withRental,
  type Billable,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  isPricedLine,
  MoreFields,
  useFieldValue,
  useRequestForm,
  YardDateField,
  YardForm,
  YardLinesField,
  YardToggleField,
} from '@/components/form';
import { placesOfChosen, sendHandovers } from '@/components/handovers/send-handovers';
import { MeterSubmit } from '@/components/machines/MeterQuestion';
import { HandoverFields } from '@/components/rentals/HandoverFields';
import { YardGrid, YardMoneyRow, YardText } from '@/components/ui';
import { useContractStep } from '@/hooks/contracts';
import { useMeterQuestion } from '@/hooks/use-meter-question';
import { BillPreview } from './BillPreview';
import { allOf, ChosenRentalsField, noneChosen, type StepProps } from './ChosenRentalsField';
import { HirePrice } from './HirePrice';

export function ReturnForm({ contract, rentals, onDone }: StepProps): ReactElement {
  const { today, currency } = contract;
  const meter = useMeterQuestion();
  const form = useRequestForm<ReturnContractRequest>({
    model: ReturnContractRequest,
    values: allOf(rentals),
    check: noneChosen,
    onSubmit: (request): Promise<void> =>
      sendHandovers(form.getValues(), placesOfChosen(request.rentals, rentals, 'back'), () =>
        meter.sendEach(request, takeBack.run),
      ).then(onDone),
  });
  const entered = {
    on: useFieldValue(form, 'on') ?? today,
    billThrough: useFieldValue(form, 'billThrough'),
    chargeExtraDays: useFieldValue(form, 'chargeExtraDays'),
  };
  const added = (useFieldValue(form, 'charges') ?? [])
    .filter(isPricedLine)
    .map((charge, index) => ({ ...charge, id: `new ${index}` }));
  const after = (useFieldValue(form, 'rentals') ?? []).reduce<Billable>(
    (before, { rentalId }) =>
      withRental(before, rentalId, returnChanges(hireOf(before, rentalId), entered, today)),
    { ...contract, charges: [...contract.charges, ...added] },
  );
  const bill = closingBill(after, today);
  const takeBack = useContractStep(contract, 'return', { billTotal: bill?.total ?? 0 });
  const isCounter = contract.origin === 'counter';

  return (
    <YardForm form={form}>
      <ChosenRentalsField rentals={rentals}>
        {({ id, machineId }, at) => {
          const hire = hireOf(after, id);
          const extraDays = daysOutside(
            hire.first,
            hire.first.checkedOutOn ?? entered.on,
            entered.on,
          );
          return (
            <>
              {isCounter && (
                <HirePrice
                  rates={hire.first}
                  days={daysIn(chargedPeriods(hire))}
                  currency={currency}
                />
              )}
              <HandoverFields direction="back" at={at} rentalId={id} machineId={machineId} />
              {!isCounter && extraDays > 0 && (
                <YardToggleField
                  name="chargeExtraDays"
                  label={`Charge ${countOf(extraDays, 'extra day')}`}
                  hint="Outside the agreed dates, at the agreed rates."
                />
              )}
            </>
          );
        }}
      </ChosenRentalsField>
      <MoreFields label="Charge for fuel or damage" names={[]}>
        <YardLinesField
          name="charges"
          label="Fuel or damage"
          addLabel="Add a charge"
          currency={currency}
        />
      </MoreFields>
      <YardGrid minWidth={150}>
        <YardDateField name="on" label="Came back" placeholder="Today" max={today} clearable />
        <YardDateField
          name="billThrough"
          label="Charge up to"
          placeholder={isCounter ? 'The same day' : 'As agreed'}
          max={laterOf(contract.endDate, entered.on)}
          clearable
        />
      </YardGrid>
      {bill && isCounter && <BillPreview contract={contract} bill={bill} />}
      {bill && !isCounter && (
        <YardMoneyRow strong label="Draft invoice" amount={bill.total} currency={currency} />
      )}
      {!bill && (
        <YardText color="muted">
          {isContractFinished(after)
            ? 'Nothing is left to bill, so no invoice is drafted.'
            : 'No invoice is drafted until the last machine is back.'}
        </YardText>
      )}
      <MeterSubmit label="Confirm return" meter={meter} />
    </YardForm>
  );
}

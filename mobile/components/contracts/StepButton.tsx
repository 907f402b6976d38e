import { sideThatMay, type Contract } from '@rigyard/core';
import { useState, type ComponentType, type ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { YardQuery, type ButtonProps } from '@/components/ui';
import type { Loaded } from '@/hooks/use-record';
import { CancelForm } from './CancelForm';
import { CheckOutForm } from './CheckOutForm';
import type { StepProps } from './ChosenRentalsField';
import { ExtendForm } from './ExtendForm';
import { ReturnForm } from './ReturnForm';

const STEPS = {
  checkOut: { label: 'Check out', Form: CheckOutForm },
  return: { label: 'Return', Form: ReturnForm },
  extend: { label: 'Extend', Form: ExtendForm },
  cancel: { label: 'Cancel booking', Form: CancelForm },
} satisfies Record<string, { label: string; Form: ComponentType<StepProps> }>;

export type Step = keyof typeof STEPS;

interface Choice {
  step: Step;
  /** Without it, the step is offered for each rental that can take it. */
  rentalId?: string;
}

/** The machines stay as they were when it opened, so that the server refuses any that has moved on. */
function StepForm({
  step,
  rentalId,
  contract,
  onDone,
}: Choice & Omit<StepProps, 'rentals'>): ReactElement {
  const [ids] = useState(() =>
    rentalId
      ? [rentalId]
      : contract.rentals.filter((rental) => sideThatMay(step, rental)).map(({ id }) => id),
  );
  const { Form } = STEPS[step];
  return (
    <Form
      contract={contract}
      rentals={contract.rentals.filter(({ id }) => ids.includes(id))}
      onDone={onDone}
    />
  );
}

interface Props extends Choice, Pick<ButtonProps, 'small' | 'variant'> {
  query: Loaded<Contract>;
}

export function StepButton({ step, rentalId, query, ...look }: Props): ReactElement {
  return (
    <SheetButton {...look} key={step} label={STEPS[step].label}>
      {(close) => (
        <YardQuery query={query}>
          {(contract) => (
            <StepForm step={step} rentalId={rentalId} contract={contract} onDone={close} />
          )}
        </YardQuery>
      )}
    </SheetButton>
  );
}

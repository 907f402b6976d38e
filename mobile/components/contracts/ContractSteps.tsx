import { daysToJoin, sideThatMay, type Contract } from '@rigyard/core';
import type { ReactElement } from 'react';
import { SwapButton } from '@/components/rentals/SwapButton';
import { YardButton, YardGrid } from '@/components/ui';
import type { Loaded } from '@/hooks/use-record';
import { router } from '@/lib/navigation';
import { AddMachinesButton } from './AddMachinesButton';
import { AgreementButton } from './AgreementButton';
import { BillButton } from './BillForm';
import { draftsOf, dueToBill } from './contract-words';
import { StepButton, type Step } from './StepButton';

interface Props {
  contract: Contract;
  query: Loaded<Contract>;
}

const canTake = (step: Step, { rentals }: Contract): boolean =>
  rentals.some((rental) => sideThatMay(step, rental));

/** The office's main button, or null if nothing waits for it. */
export function mainStepOf({ contract, query }: Props): ReactElement | null {
  const step = (['checkOut', 'return'] as const).find((each) => canTake(each, contract));
  if (step) return <StepButton step={step} query={query} />;
  if (contract.finished && dueToBill(contract) > 0) return <BillButton contract={contract} />;
  const invoice =
    draftsOf(contract)[0] ??
    contract.invoices.find(({ state, balance }) => state !== 'void' && balance > 0);
  return invoice ? (
    <YardButton label="Open invoice" onPress={() => router.push(`/invoices/${invoice.id}`)} />
  ) : null;
}

const MINOR = { small: true, variant: 'outline' } as const;

export function OtherSteps({ contract, query }: Props): ReactElement {
  const out = contract.rentals.filter((rental) => sideThatMay('swap', rental));
  const daysLeft = daysToJoin(contract, contract.today);
  const isRunning = canTake('extend', contract);
  return (
    <YardGrid minWidth={150}>
      {out.length > 0 && canTake('checkOut', contract) && (
        <StepButton {...MINOR} step="return" query={query} />
      )}
      {isRunning && <StepButton {...MINOR} step="extend" query={query} />}
      {out.length > 0 && <SwapButton rentals={out} today={contract.today} />}
      {daysLeft && <AddMachinesButton contract={contract} days={daysLeft} />}
      {isRunning && <BillButton {...MINOR} contract={contract} />}
      <AgreementButton contract={contract} />
      {canTake('cancel', contract) && <StepButton {...MINOR} step="cancel" query={query} />}
    </YardGrid>
  );
}

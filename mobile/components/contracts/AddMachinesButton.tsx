import {
  chosenMachineProblems,
  formatDayRange,
  UpdateContractRequest,
  type Contract,
  type DayRange,
  type HireMachineRequest,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { YardText } from '@/components/ui';
import { useUpdateContract } from '@/hooks/contracts';
import { useKnownFleet } from '@/hooks/machines';
import { HireMachinesField, typedRates } from './HireMachinesField';

interface Props {
  contract: Contract;
  days: DayRange;
}

function AddMachinesForm({ contract, days, onDone }: Props & { onDone: () => void }): ReactElement {
  const update = useUpdateContract(contract);
  const fleet = useKnownFleet().machines;
  function atRatesShown(line: HireMachineRequest): HireMachineRequest {
    const machine = fleet.find(({ id }) => id === line.machineId);
    return { ...line, ...(machine && typedRates(machine, line)) };
  }
  const form = useRequestForm<UpdateContractRequest>({
    model: UpdateContractRequest,
    values: { machines: [] },
    check: ({ machines = [] }) => chosenMachineProblems({ machines }),
    // The last day goes too, so that it is asked again if someone has extended the hire.
    onSubmit: ({ machines = [] }) =>
      update.run({ machines: machines.map(atRatesShown), endDate: contract.endDate }).then(onDone),
  });
  return (
    <YardForm form={form}>
      <YardText color="muted">
        {`For ${formatDayRange(days)}. Each is charged from the day it goes out.`}
      </YardText>
      <HireMachinesField dates={days} isPriced canGoOut={false} />
      <YardSubmit label="Add to the hire" />
    </YardForm>
  );
}

export function AddMachinesButton(props: Props): ReactElement {
  return (
    <SheetButton small variant="outline" label="Add a machine">
      {(close) => <AddMachinesForm {...props} onDone={close} />}
    </SheetButton>
  );
}

import { diffEdit, UpdateContractRequest, type ChargeRequest, type Contract } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { ConflictSheet } from '@/components/actions/ConflictSheet';
import { CustomerField } from '@/components/customers/CustomerField';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { YardScreen, YardText } from '@/components/ui';
import { useUpdateContract } from '@/hooks/contracts';
import { pick } from '@/hooks/use-write';
import { goBack } from '@/lib/navigation';
import { ChargesCard, ContractFacts } from './ContractFacts';
import { HireDatesFields, PaperworkFields } from './ContractFields';

const chargesOf = ({ charges }: Contract, areBilled: boolean): ChargeRequest[] =>
  charges
    .filter(({ billed }) => billed === areBilled)
    .map((charge) => pick(charge, 'id', 'description', 'qty', 'unitPrice'));

export function EditContractForm({ contract }: { contract: Contract }): ReactElement {
  const update = useUpdateContract(contract);
  const back = `/contracts/${contract.id}` as const;
  const [opened] = useState<UpdateContractRequest>({
    ...pick(contract, 'customerId', 'startDate', 'endDate', 'reference', 'site', 'note'),
    charges: chargesOf(contract, false),
  });
  const billed = chargesOf(contract, true);
  const form = useRequestForm({
    model: UpdateContractRequest,
    values: opened,
    async onSubmit(edited) {
      const { changes } = diffEdit(opened, { ...edited });
      // With the billed ones sent too, a second "Fuel" is not taken for a change to the first.
      await update.run({ ...changes, charges: changes.charges && [...changes.charges, ...billed] });
      goBack(back);
    },
  });
  const isCounter = contract.origin === 'counter';
  const hasMoney = contract.invoices.length > 0 || contract.depositReceived > 0;
  const canMove =
    isCounter && !contract.finished && !contract.rentals.some(({ checkedOutOn }) => checkedOutOn);
  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        title="Edit contract"
        eyebrow={contract.number}
        back={back}
        footer={<YardSubmit label="Save" />}
      >
        {isCounter && !hasMoney && <CustomerField businessId={contract.businessId} />}
        {canMove && <HireDatesFields />}
        {billed.length > 0 && (
          <YardText color="muted">
            Charges that are billed already are changed on their invoice.
          </YardText>
        )}
        <PaperworkFields currency={contract.currency} />
      </YardScreen>
      <ConflictSheet title="This contract has changed" write={update}>
        <ContractFacts contract={contract} />
        <ChargesCard contract={contract} />
      </ConflictSheet>
    </YardForm>
  );
}

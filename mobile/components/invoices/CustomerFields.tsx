import { printedDetailsOf, type Customer, type UpdateInvoiceRequest } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { CustomerSheet } from '@/components/customers/CustomerSheet';
import {
  CustomerChoices,
  useTypedField,
  type ChoosingProps,
} from '@/components/customers/SimilarCustomers';
import { useField, YardTextField } from '@/components/form';
import { FieldNote, YardCard, YardIconButton } from '@/components/ui';
import { useCustomer, useSimilarCustomers } from '@/hooks/customers';
import { useBusiness } from '@/hooks/use-session';

type Addressee = Pick<
  UpdateInvoiceRequest,
  'customerId' | 'customerName' | 'customerDetails' | 'taxRatePct'
>;

/** What choosing a customer fills in. */
export const addressedTo = (customer: Customer): Addressee => ({
  customerId: customer.id,
  customerName: customer.name,
  ...(printedDetailsOf(customer) && { customerDetails: printedDetailsOf(customer) }),
  ...(customer.taxRatePct !== null && { taxRatePct: customer.taxRatePct }),
});

function Matches({ businessId, onChoose }: ChoosingProps): ReactElement | null {
  const similar = useSimilarCustomers(businessId, { name: useTypedField('customerName') });
  const offered = similar.filter(({ archived }) => !archived);
  if (offered.length === 0) return null;
  return (
    <YardCard className="px-4 py-2">
      <CustomerChoices customers={offered} onChoose={onChoose} />
    </YardCard>
  );
}

const describeChoice = ({ accountName }: Customer): string =>
  accountName
    ? `The account of ${accountName} sees it once it is sent.`
    : 'Chosen from your customers.';

/** A name is enough. Typing another one lets go of a chosen customer, and of what came with them. */
export function CustomerFields({ businessId }: Pick<ChoosingProps, 'businessId'>): ReactElement {
  const { setValue, formState } = useFormContext();
  const { value: customerId, error } = useField('customerId');
  const chosen = useCustomer(customerId).data;
  const usualRate = useBusiness().business?.taxRatePct;
  const [isOpen, setIsOpen] = useState(false);

  function readdress(addressee: Addressee): void {
    const dropped: Addressee | undefined = customerId && {
      customerId: null,
      customerDetails: '',
      ...(typeof chosen?.taxRatePct === 'number' && { taxRatePct: usualRate }),
    };
    for (const [name, value] of Object.entries({ ...dropped, ...addressee })) {
      setValue(name, value, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    }
  }
  const choose = (customer: Customer): void => readdress(addressedTo(customer));

  return (
    <>
      <YardTextField
        name="customerName"
        label="Customer name"
        kind="name"
        hint={chosen && describeChoice(chosen)}
        onChangeText={(customerName) => readdress({ customerName })}
        trailing={
          <YardIconButton
            plain
            icon="id-card-outline"
            label="Choose or add a customer"
            onPress={() => setIsOpen(true)}
          />
        }
      />
      <FieldNote error={error} />
      {!customerId && <Matches businessId={businessId} onChoose={choose} />}
      <CustomerSheet
        open={isOpen}
        title="Customer"
        businessId={businessId}
        onChoose={choose}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

import { whyNotMerge, type Customer } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { WriteButton } from '@/components/actions/WriteButton';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { toast, YardButton, YardMoneyRow, YardNotice, YardSheet, YardText } from '@/components/ui';
import { useArchiveCustomer, useDeleteCustomer, useMergeCustomer } from '@/hooks/customers';
import { goBack } from '@/lib/navigation';
import type { CustomerProps } from './ContactCard';
import { CustomerSheet } from './CustomerSheet';

interface MergeProps extends CustomerProps {
  survivor: Customer;
  onClose: () => void;
}

function MergeQuestion({ customer, survivor, business, onClose }: MergeProps): ReactElement {
  // The page becomes the survivor's a moment before the sheet closes.
  const [opened] = useState(customer);
  const merged = customer.id === opened.id ? customer : opened;
  const merge = useMergeCustomer(merged, survivor);
  const account = survivor.accountName ?? merged.accountName;
  const refusal = whyNotMerge(merged, survivor);
  if (refusal) return <YardNotice tone="red" message={refusal} />;
  return (
    <>
      {account && (
        <YardNotice
          tone="amber"
          title={`The account of ${account} will see all these invoices`}
          message="Merge only if both are the same customer."
        />
      )}
      <YardText>
        {`The invoices, hires and held money of ${merged.name} move to ${survivor.name}, whose name and terms stay. Sent invoices keep their wording. Shared statement links stop working. This cannot be undone.`}
      </YardText>
      <YardMoneyRow
        strong
        label="Balance together"
        amount={merged.balance + survivor.balance}
        currency={business.currency}
      />
      <WriteButton
        label="Merge customers"
        write={merge}
        onDone={() => {
          toast(`Merged into ${survivor.name}`);
          onClose();
        }}
      />
    </>
  );
}

export function CustomerOptions({ customer, business }: CustomerProps): ReactElement {
  const [asking, setAsking] = useState<'merge' | 'delete'>();
  const [survivor, setSurvivor] = useState<Customer>();
  const close = (): void => setAsking(undefined);
  const endMerge = (): void => setSurvivor(undefined);
  return (
    <>
      <YardButton
        small
        variant="outline"
        icon="git-merge-outline"
        label="Merge into another"
        onPress={() => setAsking('merge')}
      />
      <WriteButton
        small
        variant="outline"
        icon="archive-outline"
        label={customer.archived ? 'Restore' : 'Archive'}
        write={useArchiveCustomer(customer)}
      />
      {customer.invoiceCount === 0 && !customer.archived && (
        <YardButton small variant="danger" label="Delete" onPress={() => setAsking('delete')} />
      )}
      <CustomerSheet
        open={asking === 'merge'}
        title="Which customer stays?"
        businessId={business.id}
        besides={customer}
        onChoose={setSurvivor}
        onClose={close}
      />
      {survivor && (
        <YardSheet open title={`Merge into ${survivor.name}?`} onClose={endMerge}>
          <MergeQuestion
            customer={customer}
            survivor={survivor}
            business={business}
            onClose={endMerge}
          />
        </YardSheet>
      )}
      <WriteSheet
        danger
        open={asking === 'delete'}
        title={`Delete ${customer.name}?`}
        message="This cannot be undone. A customer with a draft, a hire or money held is archived instead."
        confirmLabel="Delete customer"
        write={useDeleteCustomer(customer)}
        onDone={() => goBack('/customers')}
        onClose={close}
      />
    </>
  );
}

import type { Customer } from '@rigyard/core';
import type { ReactElement } from 'react';
import { ConflictSheet } from '@/components/actions/ConflictSheet';
import { CustomerForm } from '@/components/customers/CustomerForm';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { withPermission } from '@/components/navigation/withPermission';
import { useCustomer, useUpdateCustomer } from '@/hooks/customers';
import { useKeptRecord } from '@/hooks/use-kept-record';
import { goBack, useParams } from '@/lib/navigation';

function Editor({ customer }: { customer: Customer }): ReactElement {
  const update = useUpdateCustomer(customer);
  return (
    <CustomerForm
      customer={customer}
      onSave={async (edited) => goBack(`/customers/${(await update.run(edited)).id}`)}
    >
      <ConflictSheet title="The customer has changed" write={update} />
    </CustomerForm>
  );
}

function EditCustomerScreen(): ReactElement {
  const query = useKeptRecord(useCustomer(useParams<'/customers/:id/edit'>().id));
  if (query.data) return <Editor customer={query.data} />;
  return <PendingScreen title="Edit customer" back="/customers" query={query} />;
}

export default withPermission('customers.manage', EditCustomerScreen);

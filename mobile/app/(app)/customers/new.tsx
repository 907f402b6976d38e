import type { ReactElement } from 'react';
import { CustomerForm } from '@/components/customers/CustomerForm';
import { SimilarCustomers } from '@/components/customers/SimilarCustomers';
import { withPermission } from '@/components/navigation/withPermission';
import { useCreateCustomer } from '@/hooks/customers';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';

function NewCustomerScreen(): ReactElement {
  const businessId = useBusiness().business?.id ?? '';
  const create = useCreateCustomer(businessId);
  return (
    <CustomerForm
      onSave={async (request) => router.replace(`/customers/${(await create.run(request)).id}`)}
    >
      <SimilarCustomers
        businessId={businessId}
        onChoose={({ id }) => router.push(`/customers/${id}`)}
      />
    </CustomerForm>
  );
}

export default withPermission('customers.manage', NewCustomerScreen);

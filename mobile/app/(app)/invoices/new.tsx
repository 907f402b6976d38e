import type { ReactElement } from 'react';
import { InvoiceEditor } from '@/components/invoices/InvoiceEditor';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { withPermission } from '@/components/navigation/withPermission';
import { useCustomer } from '@/hooks/customers';
import { useCreateInvoice } from '@/hooks/invoices';
import { useBusiness } from '@/hooks/use-session';
import { router, useParams } from '@/lib/navigation';

function NewInvoiceScreen(): ReactElement | null {
  const { business } = useBusiness();
  const create = useCreateInvoice(business);
  const { customerId } = useParams<'/invoices/new'>();
  const customer = useCustomer(customerId);
  if (customerId && !customer.data)
    return <PendingScreen title="New invoice" back="/invoices" query={customer} />;
  return (
    business && (
      <InvoiceEditor
        business={business}
        customer={customer.data}
        onSave={async (draft) => router.replace(`/invoices/${(await create.run(draft)).id}`)}
      />
    )
  );
}

export default withPermission('money.manage', NewInvoiceScreen);

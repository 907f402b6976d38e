import type { ReactElement } from 'react';
import { InvoiceEditor } from '@/components/invoices/InvoiceEditor';
import { withPermission } from '@/components/navigation/withPermission';
import { useCreateInvoice } from '@/hooks/invoices';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';

function NewInvoiceScreen(): ReactElement | null {
  const { business } = useBusiness();
  const create = useCreateInvoice(business);
  return (
    business && (
      <InvoiceEditor
        business={business}
        onSave={async (draft) => router.replace(`/invoices/${(await create.run(draft)).id}`)}
      />
    )
  );
}

export default withPermission('money.manage', NewInvoiceScreen);

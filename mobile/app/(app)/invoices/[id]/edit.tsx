import { whyNotEditInvoice, type Invoice } from '@rigyard/core';
import type { ReactElement } from 'react';
import { ConflictSheet } from '@/components/actions/ConflictSheet';
import { InvoiceEditor } from '@/components/invoices/InvoiceEditor';
import { InvoiceFacts } from '@/components/invoices/InvoiceFacts';
import { LinesCard } from '@/components/invoices/LinesCard';
import { withPermission } from '@/components/navigation/withPermission';
import { YardEmpty, YardQuery, YardScreen } from '@/components/ui';
import { useInvoice, useUpdateInvoice } from '@/hooks/invoices';
import { useKeptRecord } from '@/hooks/use-kept-record';
import { goBack, useParams } from '@/lib/navigation';

function DraftEditor({ draft }: { draft: Invoice }): ReactElement {
  const { id, businessId, currency, taxRatePct } = draft;
  const update = useUpdateInvoice(draft);
  return (
    <InvoiceEditor
      business={{ id: businessId, currency, taxRatePct }}
      draft={draft}
      onSave={async (edited) => {
        await update.run(edited);
        goBack(`/invoices/${id}`);
      }}
    >
      <ConflictSheet title="The draft has changed" write={update}>
        <LinesCard invoice={draft} />
        <InvoiceFacts invoice={draft} />
      </ConflictSheet>
    </InvoiceEditor>
  );
}

function EditInvoiceScreen(): ReactElement {
  const { id } = useParams<'/invoices/:id/edit'>();
  const query = useKeptRecord(useInvoice(id));
  const invoice = query.data?.invoice;
  const refusal = invoice && whyNotEditInvoice(invoice);

  if (invoice && !refusal) return <DraftEditor draft={invoice} />;
  return (
    <YardScreen narrow back={`/invoices/${id}`} title="Edit draft">
      <YardQuery query={query}>
        {() => (
          <YardEmpty
            icon="lock-closed-outline"
            title="No longer a draft"
            message={refusal?.message ?? ''}
          />
        )}
      </YardQuery>
    </YardScreen>
  );
}

export default withPermission('money.manage', EditInvoiceScreen);

import { invoiceDocument, type InvoiceWithHistory, type SharedLink } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { DocumentSheet } from '@/components/ledger/DocumentSheet';
import { YardError, YardSwitch } from '@/components/ui';
import { useInvoiceRoles } from '@/hooks/invoices';
import { useCreateLink } from '@/hooks/links';

interface Props {
  record: InvoiceWithHistory;
  onClose: () => void;
}

export function PrintInvoiceSheet({ record, onClose }: Props): ReactElement {
  const { invoice } = record;
  const canLink = useInvoiceRoles(invoice).manages && !!invoice.issuedAt;
  const create = useCreateLink({ kind: 'invoice', id: invoice.id });
  const [link, setLink] = useState<SharedLink>();
  return (
    <DocumentSheet document={invoiceDocument(record, link)} onClose={onClose}>
      {canLink && (
        <YardSwitch
          label="Add a QR code"
          hint="It opens the invoice as it stands, with no sign-in."
          value={!!link}
          disabled={create.isPending}
          onChange={(isOn) =>
            isOn ? void create.run({ qr: true }).then(setLink, () => {}) : setLink(undefined)
          }
        />
      )}
      <YardError error={create.failure} />
    </DocumentSheet>
  );
}

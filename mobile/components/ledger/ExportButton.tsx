import { useState, type ReactElement } from 'react';
import { toast, YardIconButton } from '@/components/ui';
import { toFailure } from '@/lib/server/failure';
import { saveServerFile } from '@/lib/files/save-file';

interface Props {
  businessId: string;
  records: 'invoices' | 'ledger';
  /** The filters on screen, so that the file holds what is shown. */
  query: { from?: string; to?: string };
}

export function ExportButton({ businessId, records, query }: Props): ReactElement {
  const [isBusy, setIsBusy] = useState(false);

  async function save(): Promise<void> {
    const name = [records, query.from, query.to].filter(Boolean).join('_');
    setIsBusy(true);
    try {
      await saveServerFile(`/businesses/${businessId}/${records}.csv`, `${name}.csv`, query);
    } catch (error) {
      toast(toFailure(error).message);
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <YardIconButton icon="download-outline" label="Export CSV" disabled={isBusy} onPress={save} />
  );
}

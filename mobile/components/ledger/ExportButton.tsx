import { useState, type ReactElement } from 'react';
import { toast, YardIconButton } from '@/components/ui';
import { saveExport, type MoneyExport } from '@/lib/money/exports';
import { toFailure } from '@/lib/server/failure';

export function ExportButton({
  label = 'Export CSV',
  ...file
}: MoneyExport & { label?: string }): ReactElement {
  const [isBusy, setIsBusy] = useState(false);

  async function save(): Promise<void> {
    setIsBusy(true);
    try {
      await saveExport(file);
    } catch (error) {
      toast(toFailure(error).message);
    } finally {
      setIsBusy(false);
    }
  }

  return <YardIconButton icon="download-outline" label={label} disabled={isBusy} onPress={save} />;
}

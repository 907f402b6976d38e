import { useState, type ReactElement } from 'react';
import { YardButton, YardError, YardSheet } from '@/components/ui';
import type { MoneyDocument } from '@/lib/documents/parts';
import { printDocument, savePdf } from '@/lib/print';

interface Props {
  document: MoneyDocument;
  onClose: () => void;
}

export function DocumentSheet({ document: { title, markup }, onClose }: Props): ReactElement {
  const [error, setError] = useState<unknown>();
  const after = (work: Promise<void>): Promise<void> => work.then(onClose, setError);
  return (
    <YardSheet open title={title} onClose={onClose}>
      <YardError error={error} />
      <YardButton
        icon="download-outline"
        label="Save as PDF"
        onPress={() => after(savePdf(markup, `${title}.pdf`))}
      />
      <YardButton
        variant="outline"
        icon="print-outline"
        label="Print"
        onPress={() => after(printDocument(markup))}
      />
    </YardSheet>
  );
}

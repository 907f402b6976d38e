import type { MoneyDocument } from '@rigyard/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { YardButton, YardError, YardSheet } from '@/components/ui';
import { printDocument, savePdf } from '@/lib/files/print';

interface Props {
  document: MoneyDocument;
  onClose: () => void;
  /** Given where it can be mailed. */
  onMail?: () => void;
  children?: ReactNode;
}

export function DocumentSheet({
  document: { title, markup },
  onClose,
  onMail,
  children,
}: Props): ReactElement {
  const [error, setError] = useState<unknown>();
  // Saving leaves this sheet open: on iOS, closing it would take the share sheet with it.
  return (
    <YardSheet open title={title} onClose={onClose}>
      <YardError error={error} />
      <YardButton
        icon="download-outline"
        label="Save as PDF"
        onPress={() => savePdf(markup, `${title}.pdf`).catch(setError)}
      />
      <YardButton
        variant="outline"
        icon="print-outline"
        label="Print"
        onPress={() => printDocument(markup).then(onClose, setError)}
      />
      {onMail && (
        <YardButton variant="outline" icon="mail-outline" label="Mail it" onPress={onMail} />
      )}
      {children}
    </YardSheet>
  );
}

import type { ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { NotLoaded, YardCard, YardSection, YardText } from '@/components/ui';
import { useDocuments } from '@/hooks/machine-documents';
import { AddDocumentForm } from './AddDocumentForm';
import { DocumentRow } from './DocumentRow';

interface Props {
  machineId: string;
  canChange?: boolean;
}

export function DocumentList({ machineId, canChange = false }: Props): ReactElement | null {
  const documents = useDocuments(machineId);
  const isEmpty = documents.first?.items.length === 0;
  if (isEmpty && !canChange) return null;
  return (
    <YardSection title="Documents">
      <YardCard>
        {!documents.first && <NotLoaded state={documents} />}
        {isEmpty && (
          <YardText color="muted">
            Keep certificates, insurance and manuals here, and be told before they expire.
          </YardText>
        )}
        {documents.items.map((document) => (
          <DocumentRow key={document.id} document={document} canChange={canChange} />
        ))}
        {canChange && (
          <SheetButton small variant="outline" icon="document-attach-outline" label="Add document">
            {(close) => <AddDocumentForm machineId={machineId} onDone={close} />}
          </SheetButton>
        )}
      </YardCard>
    </YardSection>
  );
}

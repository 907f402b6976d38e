import { canAddToHandover, HANDOVER_DIRECTIONS, type Rental } from '@rigyard/core';
import type { ReactElement } from 'react';
import { DocumentSheet } from '@/components/ledger/DocumentSheet';
import { YardButton, YardError, YardGrid, YardSection } from '@/components/ui';
import { useHandoverDocument, useHandovers } from '@/hooks/handovers';
import { HandoverCard } from './HandoverCard';

export function HandoverSection({ rental }: { rental: Rental }): ReactElement | null {
  const handovers = useHandovers(rental.id).data;
  const paper = useHandoverDocument(rental);
  const noted = HANDOVER_DIRECTIONS.filter((direction) => handovers?.[direction].entries.length);
  const shown = HANDOVER_DIRECTIONS.filter(
    (direction) =>
      noted.includes(direction) ||
      (rental.sides.includes('owner') && canAddToHandover(direction, rental)),
  );
  if (shown.length === 0) return null;
  return (
    <YardSection title="Handover">
      <YardGrid minWidth={260}>
        {shown.map((direction) => (
          <HandoverCard key={direction} rental={rental} direction={direction} />
        ))}
      </YardGrid>
      <YardError error={paper.error} />
      {handovers && noted.length > 0 && (
        <YardButton
          small
          variant="outline"
          icon="print-outline"
          label="Print the handover"
          busy={paper.isPending}
          onPress={() => paper.mutate(handovers)}
        />
      )}
      {paper.data && <DocumentSheet document={paper.data} onClose={paper.reset} />}
    </YardSection>
  );
}

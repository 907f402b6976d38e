import type { RowNote } from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { YardCard, YardRow, YardSection, YardText } from '@/components/ui';

interface Props {
  title: string;
  /** How many there are, of which the first are shown. */
  count: number;
  hint?: string;
}

export function PreviewPart({
  title,
  count,
  hint,
  children,
}: Props & { children: ReactNode[] }): ReactElement | null {
  if (count === 0) return null;
  return (
    <YardSection title={`${title} · ${count}`}>
      <YardCard className="gap-2">
        {hint && <YardText variant="caption">{hint}</YardText>}
        {children}
        {count > children.length && (
          <YardText variant="caption">And {count - children.length} more</YardText>
        )}
      </YardCard>
    </YardSection>
  );
}

export const RowNotes = ({ notes, ...part }: Props & { notes: RowNote[] }): ReactElement => (
  <PreviewPart {...part}>
    {notes.map(({ row, message }, index) => (
      <YardRow plain key={index} title={`Row ${row}`} subtitle={message} />
    ))}
  </PreviewPart>
);

import type { ReactElement, ReactNode } from 'react';
import { useSubmission } from '@/components/form';
import { YardConfirmSheet, YardText } from '@/components/ui';
import type { Write } from '@/hooks/use-write';

interface Props {
  title: string;
  write: Pick<Write, 'failure' | 'reset'>;
  /** The record as it now is. Without it, the values that clash are shown. */
  children?: ReactNode;
}

/** Goes in a form that edits a record, whose own fields hide what someone else has saved meanwhile. */
export function ConflictSheet({ title, write, children }: Props): ReactElement {
  const { submit } = useSubmission();
  return (
    <YardConfirmSheet
      danger
      open={write.failure?.code === 'edit_conflict'}
      title={title}
      message="Someone saved this while you were editing. What you changed would take its place."
      confirmLabel="Replace with mine"
      cancelLabel="Keep editing"
      onConfirm={() => void submit()}
      onClose={write.reset}
    >
      {children ?? (
        <YardText>{Object.values(write.failure?.details?.theirs ?? {}).join('\n')}</YardText>
      )}
    </YardConfirmSheet>
  );
}

import { useRef, useState, type ReactElement } from 'react';
import { toFailure } from '@/lib/server/failure';
import { YardButton } from './YardButton';
import { useIsSeen, YardOnceSeen } from './YardOnceSeen';
import { YardOutcome } from './YardOutcome';
import { YardSheet, type SheetProps } from './YardSheet';
import { YardText } from './YardText';

interface Question extends Pick<SheetProps, 'onClose' | 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The sheet closes when this resolves, and shows the error if it throws. */
  onConfirm: () => unknown;
}

export function YardConfirmSheet({
  open,
  title,
  ...question
}: SheetProps & Question): ReactElement {
  return (
    <YardSheet open={open} title={title} onClose={question.onClose}>
      <Confirmation {...question} />
    </YardSheet>
  );
}

function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  danger,
  onConfirm,
  onClose,
  children,
}: Question): ReactElement {
  const [{ busy = false, refusal }, setAttempt] = useState<{ busy?: boolean; refusal?: string }>(
    {},
  );
  const isSeen = useIsSeen(refusal);
  const isRunning = useRef(false);

  async function confirm(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setAttempt({ busy: true });
    try {
      await onConfirm();
      setAttempt({});
      onClose();
    } catch (thrown) {
      setAttempt({ refusal: toFailure(thrown).message });
    } finally {
      isRunning.current = false;
    }
  }

  return (
    <>
      <YardText color="muted">{message}</YardText>
      {children}
      <YardOutcome isSending={busy} refusal={refusal} />
      <YardOnceSeen isSeen={isSeen}>
        <YardButton
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          busy={busy}
          onPress={confirm}
        />
      </YardOnceSeen>
      <YardButton label={cancelLabel} variant="outline" onPress={onClose} />
    </>
  );
}

import { useRef, useState, type ReactElement } from 'react';
import { YardButton } from './YardButton';
import { YardError } from './YardNotice';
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
  const [{ busy, error }, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});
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
      setAttempt({ error: thrown });
    } finally {
      isRunning.current = false;
    }
  }

  return (
    <>
      <YardText color="muted">{message}</YardText>
      {children}
      <YardError error={error} />
      <YardButton
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        busy={busy}
        onPress={confirm}
      />
      <YardButton label={cancelLabel} variant="outline" onPress={onClose} />
    </>
  );
}

import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { YardConfirmSheet } from '@/components/ui';
import type { Write } from '@/hooks/use-write';

interface Props<Input, Result> extends Omit<ComponentProps<typeof YardConfirmSheet>, 'onConfirm'> {
  write: Write<Input, Result>;
  input?: NoInfer<Input>;
  onDone?: (result: Result) => void;
}

/** Asks before it sends a write, which is held to the record as it was when the sheet opened. */
export function WriteSheet<Input, Result>({
  write: { run, markSeen },
  input,
  onDone,
  ...sheet
}: Props<Input, Result>): ReactElement {
  useEffect(() => {
    if (sheet.open) markSeen();
  }, [sheet.open, markSeen]);
  return <YardConfirmSheet {...sheet} onConfirm={() => run(input as Input).then(onDone)} />;
}

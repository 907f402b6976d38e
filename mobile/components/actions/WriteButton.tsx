import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import {
  useIsSeen,
  YardButton,
  YardOnceSeen,
  YardOutcome,
  type ButtonProps,
} from '@/components/ui';
import { useWritesEnded } from '@/hooks/use-outcomes';
import type { Write } from '@/hooks/use-write';

interface Props<Input, Result> extends Omit<ButtonProps, 'onPress' | 'busy'> {
  write: Write<Input, Result>;
  input?: NoInfer<Input>;
  onDone?: (result: Result) => void;
}

export function WriteOutcome({
  write,
}: {
  write: Pick<Write, 'isPending' | 'failure'>;
}): ReactElement {
  return <YardOutcome isSending={write.isPending} refusal={write.failure?.message} />;
}

/** For a row of buttons, which has one `WriteOutcome` above it. */
export function BareWriteButton<Input, Result>({
  write,
  input,
  onDone,
  ...button
}: Props<Input, Result>): ReactElement {
  const isRunning = useRef(false);
  // Any of these can put the button under a finger that was meant for something else.
  const isSeen = useIsSeen(
    JSON.stringify([button.label, write.shown, useWritesEnded(), useIsFocused()]),
  );

  async function send(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    write.markSeen();
    await write.run(input as Input).then(onDone, () => undefined);
    isRunning.current = false;
  }

  return (
    <YardOnceSeen isSeen={isSeen}>
      <YardButton {...button} busy={write.isPending} onPress={send} />
    </YardOnceSeen>
  );
}

/** Sends a write in one tap, and says above itself that it waits or was refused. */
export function WriteButton<Input, Result>(props: Props<Input, Result>): ReactElement {
  return (
    <>
      <WriteOutcome write={props.write} />
      <BareWriteButton {...props} />
    </>
  );
}

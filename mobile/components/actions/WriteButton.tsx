import type { ReactElement } from 'react';
import { YardButton, YardError, type ButtonProps } from '@/components/ui';
import type { Write } from '@/hooks/use-write';

interface Props<Input, Result> extends Omit<ButtonProps, 'onPress' | 'busy'> {
  write: Write<Input, Result>;
  input?: NoInfer<Input>;
  onDone?: (result: Result) => void;
}

/** Sends a write in one tap, and shows a refusal above itself. */
export function WriteButton<Input, Result>({
  write,
  input,
  onDone,
  ...button
}: Props<Input, Result>): ReactElement {
  return (
    <>
      <YardError error={write.failure} />
      <YardButton
        {...button}
        busy={write.isPending}
        onPress={() => void write.run(input as Input).then(onDone, () => undefined)}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { YardError, YardLink, YardNotice, type Action } from '@/components/ui';

interface Props {
  send: () => Promise<void>;
  /** Goes back to correct the address. */
  change?: Action;
}

export function ResendCode({ send, change }: Props): ReactElement {
  const [{ isSent, error }, setOutcome] = useState<{ isSent?: boolean; error?: unknown }>({});
  const resend = (): Promise<void> =>
    send().then(
      () => setOutcome({ isSent: true }),
      (thrown: unknown) => setOutcome({ error: thrown }),
    );
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <YardLink label="Send a new code" onPress={resend} />
        {change && <YardLink {...change} />}
      </View>
      <YardError error={error} />
      {isSent && <YardNotice tone="green" message="Use the new code. The old one has ended." />}
    </>
  );
}

import type { ReactElement } from 'react';
import { useIsAwaitingOutcome } from '@/hooks/use-outcomes';
import { NOT_SAVED, OFFLINE, toFailure } from '@/lib/server/failure';
import { useIsOffline } from '@/store/connection';
import { YardNotice } from './YardNotice';

/** One that waited for a connection says when it can be tried again. */
function Refusal({ message }: { message: string }): ReactElement {
  const isOffline = useIsOffline();
  if (message !== OFFLINE.message && message !== NOT_SAVED.message) {
    return <YardNotice tone="red" message={message} />;
  }
  if (isOffline) return <YardNotice tone="red" message={OFFLINE.message} />;
  const outcome = message === NOT_SAVED.message ? `${message} ` : '';
  return (
    <YardNotice
      tone="amber"
      title={OFFLINE.message}
      message={`${outcome}The connection is back. Try again.`}
    />
  );
}

export function YardError({ error }: { error: unknown }): ReactElement | null {
  return error ? <Refusal message={toFailure(error).message} /> : null;
}

function Waiting(): ReactElement | null {
  const isOffline = useIsOffline();
  if (!useIsAwaitingOutcome()) return null;
  return (
    <YardNotice
      tone="amber"
      title={isOffline ? OFFLINE.message : 'Waiting for the server'}
      message="No answer came, so this may or may not be saved. Rigyard tells you as soon as it knows."
    />
  );
}

interface Props {
  isSending: boolean;
  refusal: string | undefined;
}

/** Goes above the button that sends a write. Says that it is waiting, or why it was refused. */
export function YardOutcome({ isSending, refusal }: Props): ReactElement | null {
  if (isSending) return <Waiting />;
  return refusal ? <Refusal message={refusal} /> : null;
}

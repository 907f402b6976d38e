import type { PhoneProofRequest, SignedIn } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { NameForm } from '@/components/account/NameForm';
import { PhoneProof } from '@/components/account/PhoneProof';
import { YardScreen } from '@/components/ui';
import { startNamedSession, verifyPhone } from '@/hooks/sign-in';
import { startSession } from '@/hooks/use-session';

export default function PhoneScreen(): ReactElement {
  const [newcomer, setNewcomer] = useState<SignedIn>();

  async function verify(proof: PhoneProofRequest): Promise<void> {
    const signedIn = await verifyPhone(proof);
    if (signedIn.needsName) setNewcomer(signedIn);
    else await startSession(signedIn);
  }

  return newcomer ? (
    <YardScreen narrow eyebrow="Rigyard" title="Welcome" subtitle="What should we call you?">
      <NameForm
        submitLabel="Continue"
        onSubmit={(profile) => startNamedSession(newcomer, profile)}
      />
    </YardScreen>
  ) : (
    <YardScreen
      narrow
      back="/sign-in"
      eyebrow="Rigyard"
      title="Your phone"
      subtitle="Sign in with a code by text. A new number gets a new account."
    >
      <PhoneProof onProof={verify} />
    </YardScreen>
  );
}

import { SignInRequest } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ArrivalNotice } from '@/components/account/ArrivalNotice';
import { HomeScreenHint } from '@/components/device/HomeScreenHint';
import {
  useFieldValue,
  useRequestForm,
  YardForm,
  YardPasswordField,
  YardSubmit,
  YardTextField,
} from '@/components/form';
import { YardButton, YardLink, YardMachinePhoto, YardScreen, YardText } from '@/components/ui';
import { signInWithPassword } from '@/hooks/sign-in';
import { useHealth } from '@/hooks/use-session';
import { router } from '@/lib/navigation';

// On a shorter screen the pictures would push Sign up out of sight.
const ROOMY_HEIGHT = 780;

function Fleet(): ReactElement | null {
  if (useWindowDimensions().height < ROOMY_HEIGHT) return null;
  return (
    <View className="flex-row gap-3 py-2">
      {(['excavator', 'crane', 'loader'] as const).map((category) => (
        <YardMachinePhoto key={category} category={category} className="h-28 flex-1 rounded-card" />
      ))}
    </View>
  );
}

export default function SignInScreen(): ReactElement {
  const form = useRequestForm({ model: SignInRequest, onSubmit: signInWithPassword });
  const email = useFieldValue(form, 'email');
  const sendsTexts = useHealth()?.texts !== 'none';
  return (
    <YardForm form={form}>
      <YardScreen
        narrow
        eyebrow="Rigyard"
        title="Sign in"
        subtitle="Keep your machines, rent them out and get paid. Or find one for the job."
      >
        <Fleet />
        <ArrivalNotice />
        <YardTextField name="email" kind="email" label="Email" />
        <YardPasswordField name="password" label="Password" />
        <YardLink
          label="Forgot password?"
          href={{ pathname: '/reset-password', params: { email } }}
          className="-my-2 self-end"
        />
        <YardSubmit label="Sign in" />
        {sendsTexts && (
          <YardButton
            variant="outline"
            icon="phone-portrait-outline"
            label="Use a phone number"
            onPress={() => router.navigate('/phone')}
          />
        )}
        <View className="flex-row flex-wrap items-center justify-center gap-x-2">
          <YardText color="muted">New to Rigyard?</YardText>
          <YardLink label="Sign up" href="/sign-up" />
        </View>
        <HomeScreenHint phonesOnly />
      </YardScreen>
    </YardForm>
  );
}

import { sealOfTerms } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { useField } from '@/components/form';
import {
  FieldNote,
  YardButton,
  YardFullScreen,
  YardGrid,
  YardLink,
  YardScroll,
  YardText,
} from '@/components/ui';
import { useBusiness } from '@/hooks/use-session';
import { Signature, SignaturePad } from './Signature';

interface SigningProps {
  onSigned: (path: string, terms: string) => void;
  onClose: () => void;
}

/** What the customer is handed. */
function Signing({ onSigned, onClose }: SigningProps): ReactElement {
  const { business } = useBusiness();
  const [terms] = useState(business?.terms ?? '');
  const [path, setPath] = useState('');
  return (
    <YardFullScreen title="Sign for this machine" onClose={onClose}>
      <View className="w-full max-w-[560px] flex-1 self-center">
        <YardScroll>
          {!!terms && (
            <>
              <YardText variant="label">{`Terms of ${business?.name}`}</YardText>
              <YardText>{terms}</YardText>
            </>
          )}
        </YardScroll>
        <View className="gap-3 p-6 pt-3">
          <YardText variant="caption">
            {terms ? 'Sign in the box to accept these terms.' : 'Sign in the box.'}
          </YardText>
          <SignaturePad path={path} onChange={setPath} />
          <YardGrid minWidth={120}>
            <YardButton variant="outline" label="Clear" onPress={() => setPath('')} />
            <YardButton
              label="Use signature"
              disabled={!path}
              onPress={() => onSigned(path, terms)}
            />
          </YardGrid>
        </View>
      </View>
    </YardFullScreen>
  );
}

export function SignatureField({ at }: { at: string }): ReactElement {
  const { value, onChange, error } = useField(`${at}signature`);
  const { setValue } = useFormContext();
  const [isSigning, setIsSigning] = useState(false);
  return (
    <>
      {!!value && (
        <View className="flex-row items-center justify-between">
          <View className="w-40">
            <Signature path={value} />
          </View>
          <YardLink
            label="Remove signature"
            onPress={() => {
              setValue(`${at}termsSeal`, null);
              onChange(null);
            }}
          />
        </View>
      )}
      <FieldNote error={error} />
      <YardButton
        small
        variant="outline"
        icon="create-outline"
        label={value ? 'Sign again' : 'Take a signature'}
        onPress={() => setIsSigning(true)}
      />
      {isSigning && (
        <Signing
          onClose={() => setIsSigning(false)}
          onSigned={(path, terms) => {
            setValue(`${at}termsSeal`, sealOfTerms(terms));
            onChange(path);
            setIsSigning(false);
          }}
        />
      )}
    </>
  );
}

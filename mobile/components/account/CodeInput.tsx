import { CODE_DIGITS } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { useField, useSubmitOnEnter } from '@/components/form';
import { FieldNote, YardText } from '@/components/ui';

/** The form's `code` field, a box for each digit. */
export function CodeInput({ onFilled }: { onFilled?: () => void }): ReactElement {
  const { value = '', onChange, ref, error } = useField('code');
  const submitOnEnter = useSubmitOnEnter();
  const border = (isFocused: boolean): string =>
    isFocused ? 'border-ink' : error ? 'border-red' : 'border-outline';

  function change(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_DIGITS);
    onChange(digits);
    if (digits.length === CODE_DIGITS && digits !== value) onFilled?.();
  }

  return (
    <View className="gap-1.5">
      <CodeField
        ref={ref}
        autoFocus
        aria-label="Code"
        aria-invalid={!!error}
        value={value}
        cellCount={CODE_DIGITS}
        // A pasted code may come with spaces.
        maxLength={undefined}
        inputMode="numeric"
        textContentType="oneTimeCode"
        keyboardAppearance="dark"
        onChangeText={change}
        onSubmitEditing={submitOnEnter}
        rootStyle={{ gap: 8, maxWidth: 400 }}
        // Safari zooms in on a field with smaller text.
        textInputStyle={{ fontSize: 16, color: 'transparent' }}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            className={`h-16 flex-1 items-center justify-center rounded-[14px] border bg-card ${border(isFocused)}`}
          >
            <YardText variant="headline">{symbol}</YardText>
          </View>
        )}
      />
      <FieldNote error={error} />
    </View>
  );
}

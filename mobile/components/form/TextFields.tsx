import { characterCount, searchAmong } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { Platform, View, type TextInputProps } from 'react-native';
import {
  YardFilterChips,
  YardIconButton,
  YardInput,
  YardReveal,
  YardText,
  type FieldText,
  type InputProps,
} from '@/components/ui';
import { useField, useSubmission } from './YardForm';

export interface FieldProps extends Omit<FieldText, 'error'> {
  /** The field's path in the request. */
  name: string;
}

/** Enter sends a form from a desk keyboard. On a phone it only puts the keyboard away. */
export function useSubmitOnEnter(): (() => void) | undefined {
  const { submit } = useSubmission();
  return Platform.OS === 'web' ? submit : undefined;
}

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} as const satisfies Record<string, TextInputProps>;

const MOST_SUGGESTIONS = 6;

interface TextProps extends FieldProps, Omit<InputProps, 'value' | 'error' | 'ref'> {
  kind?: keyof typeof KINDS;
  suggestions?: readonly string[];
  /** Shows a live count towards this many characters. */
  limit?: number;
}

export function YardTextField({
  name,
  kind,
  suggestions = [],
  limit,
  ...input
}: TextProps): ReactElement {
  const { value, onChange, ref, error } = useField(name);
  const submitOnEnter = useSubmitOnEnter();
  const [wasFocused, setWasFocused] = useState(false);
  const text: string = value ?? '';
  const offered = suggestions.includes(text)
    ? []
    : searchAmong(suggestions, { q: text }, (suggestion) => [suggestion]);
  const count = characterCount(text.trim());

  return (
    <View className="gap-2">
      <YardInput
        ref={ref}
        value={text}
        error={error}
        onChangeText={onChange}
        onFocus={() => setWasFocused(true)}
        onSubmitEditing={input.multiline ? undefined : submitOnEnter}
        {...(kind && KINDS[kind])}
        {...input}
      />
      {limit !== undefined && (
        <YardText
          variant="caption"
          color={count > limit ? 'red' : 'muted'}
          tabular
          className="px-1 text-right"
        >
          {`${count} / ${limit}`}
        </YardText>
      )}
      {wasFocused && offered.length > 0 && (
        <YardReveal>
          <YardFilterChips
            label="Suggestions"
            options={offered.slice(0, MOST_SUGGESTIONS).map((label) => ({ label, value: label }))}
            value={null}
            onChange={onChange}
          />
        </YardReveal>
      )}
    </View>
  );
}

export function YardPasswordField({
  isNew,
  ...field
}: FieldProps & { isNew?: boolean }): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <YardTextField
      {...field}
      {...VERBATIM}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <YardIconButton
          plain
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide typing' : 'Show typing'}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}

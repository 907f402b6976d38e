import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { COLORS } from '@/constants/theme';
import { YardText } from './YardText';

export interface FieldText {
  label: string;
  hint?: string;
  error?: string;
  placeholder?: string;
}

export const fieldBox = (error: string | undefined, focused = false): string =>
  `min-h-[62px] flex-row items-center gap-2 rounded-control border bg-card px-4 ${error ? 'border-red' : focused ? 'border-ink' : 'border-outline'}`;

/** The line under a field: its error, or else its hint. */
export function FieldNote({ error, hint }: Pick<FieldText, 'error' | 'hint'>): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <YardText
      variant="caption"
      color={error ? 'red' : 'muted'}
      role={error ? 'alert' : undefined}
      aria-live="polite"
      className="px-1"
    >
      {error || hint}
    </YardText>
  );
}

export interface InputProps extends FieldText, TextInputProps {
  /** A unit or a button at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<{ focus: () => void }>;
}

export function YardInput({
  label,
  hint,
  error,
  trailing,
  ref,
  onFocus,
  onBlur,
  ...input
}: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const textInput = useRef<TextInput>(null);
  const focus = (): void => textInput.current?.focus();
  useImperativeHandle(ref, () => ({ focus }), []);

  return (
    <View className="gap-1.5">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focus}
        className={fieldBox(error, focused)}
      >
        <View className="flex-1 gap-0.5 py-2.5">
          <YardText variant="label" aria-hidden>
            {label}
          </YardText>
          <TextInput
            ref={textInput}
            aria-label={label}
            aria-invalid={!!error}
            placeholderTextColor={COLORS.faint}
            keyboardAppearance="dark"
            textAlignVertical={input.multiline ? 'top' : 'center'}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            className={`p-0 font-regular text-[16px] text-ink ${input.multiline ? 'min-h-[88px]' : 'min-h-[24px]'}`}
            {...input}
          />
        </View>
        {typeof trailing === 'string' ? (
          <YardText color="muted" className="pt-4">
            {trailing}
          </YardText>
        ) : (
          trailing
        )}
      </Pressable>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

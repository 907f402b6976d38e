import { formatDay, type Day } from '@rigyard/core';
import { useState, type ReactElement, type Ref } from 'react';
import { Keyboard, View } from 'react-native';
import { YardButton } from './YardButton';
import { YardCalendar } from './YardCalendar';
import type { Option } from './YardChoices';
import { YardChoiceSheet } from './YardChoiceSheet';
import { YardIcon, type IconName } from './YardIcon';
import { fieldBox, FieldNote, type FieldText } from './YardInput';
import { YardPressable } from './YardPressable';
import { YardSheet } from './YardSheet';
import { YardText } from './YardText';

interface BoxProps extends FieldText {
  ref?: Ref<View>;
}

/** Looks like a field, and opens a sheet. */
export function YardPickerBox({
  label,
  hint,
  error,
  placeholder = 'Choose',
  text,
  icon = 'chevron-down',
  onPress,
  ref,
}: BoxProps & { text?: string; icon?: IconName; onPress: () => void }): ReactElement {
  return (
    <View className="gap-1.5">
      <YardPressable
        ref={ref}
        label={`${label}: ${text ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={fieldBox(error)}
      >
        <View className="flex-1 gap-1 py-2.5">
          <YardText variant="label">{label}</YardText>
          <YardText color={text ? 'ink' : 'faint'} numberOfLines={1}>
            {text ?? placeholder}
          </YardText>
        </View>
        <YardIcon name={icon} size={18} color="muted" />
      </YardPressable>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

interface SelectProps<Value> extends BoxProps {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
}

export function YardSelect<Value>({
  options,
  value,
  onChange,
  ...box
}: SelectProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <YardPickerBox
        {...box}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <YardChoiceSheet
        open={open}
        title={box.label}
        options={options}
        value={value}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export interface DateLimits {
  min?: Day;
  max?: Day;
}

interface DateProps extends BoxProps, DateLimits {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  /** Offers "Clear date". */
  onClear?: () => void;
}

export function YardDateInput({
  value,
  onChange,
  onClear,
  min,
  max,
  ...box
}: DateProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <YardPickerBox
        {...box}
        icon="calendar-outline"
        text={value ? formatDay(value) : undefined}
        onPress={() => setOpen(true)}
      />
      <YardSheet open={open} title={box.label} onClose={() => setOpen(false)}>
        <YardCalendar
          value={value ? { startDate: value, endDate: value } : null}
          min={min}
          max={max}
          onChange={({ startDate }) => {
            setOpen(false);
            onChange(startDate);
          }}
        />
        {onClear && !!value && (
          <YardButton
            variant="outline"
            label="Clear date"
            onPress={() => {
              setOpen(false);
              onClear();
            }}
          />
        )}
      </YardSheet>
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  FieldNote,
  YardDateInput,
  YardSegments,
  YardSelect,
  YardSwitch,
  type DateLimits,
  type Option,
} from '@/components/ui';
import type { FieldProps } from './TextFields';
import { useField } from './YardForm';

interface SelectProps extends FieldProps {
  options: readonly Option<unknown>[];
  /** Adds a first choice that leaves the field empty, such as "Nobody". */
  clearLabel?: string;
}

export function YardSelectField({ name, options, clearLabel, ...text }: SelectProps): ReactElement {
  const { value, onChange, ref, error } = useField(name);
  const choices = clearLabel ? [{ value: null, label: clearLabel }, ...options] : options;
  return (
    <YardSelect
      {...text}
      ref={ref}
      error={error}
      options={choices}
      value={value ?? null}
      onChange={onChange}
    />
  );
}

export function YardSegmentsField({
  name,
  ...choices
}: Pick<SelectProps, 'name' | 'label' | 'options'>): ReactElement {
  const { value, onChange } = useField(name);
  return <YardSegments {...choices} value={value} onChange={onChange} />;
}

export function YardDateField({
  name,
  clearable,
  ...input
}: FieldProps & DateLimits & { clearable?: boolean }): ReactElement {
  const { value, onChange, ref, error } = useField(name);
  return (
    <YardDateInput
      {...input}
      ref={ref}
      error={error}
      value={value}
      onChange={onChange}
      onClear={clearable ? () => onChange(null) : undefined}
    />
  );
}

export function YardToggleField({ name, label, hint }: FieldProps): ReactElement {
  const { value, onChange, error } = useField(name);
  return (
    <View className="gap-1.5">
      <YardSwitch label={label} hint={hint} value={value === true} onChange={onChange} />
      <FieldNote error={error} />
    </View>
  );
}

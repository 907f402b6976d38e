import {
  currencyDecimals,
  currencySign,
  moneyToText,
  readDecimal,
  readMoney,
  readSignedMoney,
  restateAmount,
  type DecimalMark,
  type Reading,
} from '@rigyard/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { YardInput } from '@/components/ui';
import { deviceDecimalMark } from '@/lib/device/locale';
import { useSubmitOnEnter, type FieldProps } from './TextFields';
import { isUnreadable, type Unreadable } from './to-request';
import { useField } from './YardForm';

interface NumberProps extends FieldProps {
  unit?: string;
  /** What an empty field stands for. */
  blank?: number;
}

interface Notation {
  decimals: number;
  read: (text: string, mark: DecimalMark) => Reading;
  write: (value: number) => string;
}

type Held = number | null | Unreadable;

/** The form holds the number and the field its text, which gives way when the number is set from outside. */
function NumberField({
  name,
  unit,
  blank,
  decimals,
  read,
  write,
  ...text
}: NumberProps & Notation): ReactElement {
  const { value, onChange, ref, error } = useField(name);
  const [typed, setTyped] = useState<{ text: string; held: Held }>();
  const mark = deviceDecimalMark();

  function type(entered: string): void {
    const reading = entered.trim() === '' ? undefined : read(entered, mark);
    const held = !reading
      ? (blank ?? null)
      : reading.ok
        ? reading.value
        : { unreadable: reading.problem };
    setTyped({ text: entered, held });
    onChange(held);
  }

  const isAsTyped = typed && (typed.held === value || isUnreadable(value));
  const written =
    typeof value === 'number' && value !== blank ? write(value).replace('.', mark) : '';
  return (
    <YardInput
      {...text}
      ref={ref}
      error={error}
      value={isAsTyped ? typed.text : written}
      onChangeText={type}
      onSubmitEditing={useSubmitOnEnter()}
      inputMode={decimals === 0 ? 'numeric' : 'decimal'}
      trailing={unit}
    />
  );
}

interface MoneyProps extends NumberProps {
  currency: string;
  /** `either` takes a typed minus. With `minus` the amount is below zero, typed so or not. */
  sign?: 'either' | 'minus';
}

function readAmount(
  text: string,
  mark: DecimalMark,
  { currency, sign }: Pick<MoneyProps, 'currency' | 'sign'>,
): Reading {
  const reading = (sign ? readSignedMoney : readMoney)(text, currency, mark);
  return reading.ok && sign === 'minus' && reading.value > 0
    ? { ok: true, value: -reading.value }
    : reading;
}

export function YardMoneyField({ currency, sign, ...field }: MoneyProps): ReactElement {
  const { getValues, setValue } = useFormContext();
  const typedIn = useRef(currency);
  // The business may change its currency under an open form.
  useEffect(() => {
    const amount: unknown = getValues(field.name);
    if (typedIn.current !== currency && typeof amount === 'number') {
      setValue(field.name, restateAmount(amount, typedIn.current, currency));
    }
    typedIn.current = currency;
  }, [currency, field.name, getValues, setValue]);
  return (
    <NumberField
      unit={currencySign(currency)}
      placeholder={moneyToText(0, currency).replace('.', deviceDecimalMark())}
      {...field}
      decimals={currencyDecimals(currency)}
      read={(text, mark) => readAmount(text, mark, { currency, sign })}
      write={(amount) => moneyToText(amount, currency)}
    />
  );
}

export function YardDecimalField(field: NumberProps & { decimals: number }): ReactElement {
  return (
    <NumberField
      {...field}
      read={(text, mark) => readDecimal(text, field.decimals, mark)}
      write={String}
    />
  );
}

export function YardWholeField(field: NumberProps): ReactElement {
  return <YardDecimalField {...field} decimals={0} />;
}

import {
  formatMoney,
  LIMITS,
  lineAmount,
  QUANTITY_DECIMALS,
  totalsOf,
  type PricedLine,
} from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { get, useFieldArray, useFormState, useWatch, type FieldError } from 'react-hook-form';
import { View } from 'react-native';
import {
  FieldNote,
  YardButton,
  YardCard,
  YardIconButton,
  YardMoneyRow,
  YardSection,
  YardText,
} from '@/components/ui';
import { YardDecimalField, YardMoneyField } from './NumberFields';
import { YardTextField } from './TextFields';
import { useShownField } from './YardForm';

interface Props {
  name: string;
  label?: string;
  currency: string;
  /** What a new line holds besides its description, quantity and price. */
  newLine?: object;
  /** One more field for each line, given the line's path. */
  extra?: (path: string) => ReactNode;
  /** Adds tax and total under the subtotal. */
  taxRatePct?: number;
}

const isPriced = (line: Partial<PricedLine> | undefined): line is PricedLine =>
  typeof line?.qty === 'number' && typeof line.unitPrice === 'number';

function LineAmount({ path, currency }: { path: string; currency: string }): ReactElement {
  const line: Partial<PricedLine> | undefined = useWatch({ name: path });
  return (
    <YardText variant="strong" tabular className="flex-1 text-right">
      {isPriced(line) && formatMoney(lineAmount(line), currency)}
    </YardText>
  );
}

function LineTotals({ name, currency, taxRatePct }: Props): ReactElement {
  const lines: Partial<PricedLine>[] = useWatch({ name }) ?? [];
  const { subtotal, tax, total } = totalsOf(lines.filter(isPriced), taxRatePct ?? 0);
  return (
    <YardCard>
      <YardMoneyRow
        label="Subtotal"
        amount={subtotal}
        currency={currency}
        strong={taxRatePct === undefined}
      />
      {taxRatePct !== undefined && (
        <>
          <YardMoneyRow label={`Tax (${taxRatePct}%)`} amount={tax} currency={currency} />
          <YardMoneyRow strong label="Total" amount={total} currency={currency} />
        </>
      )}
    </YardCard>
  );
}

export function YardLinesField(props: Props): ReactElement {
  const { name, label = 'Lines', currency, newLine, extra } = props;
  const { fields, append, remove } = useFieldArray({ name });
  const error = get(useFormState({ name }).errors, name) as FieldError | undefined;
  useShownField(name);

  return (
    <YardSection title={label}>
      {fields.map(({ id }, index) => {
        const path = `${name}.${index}`;
        return (
          <YardCard key={id} className="p-4">
            <View className="-mr-2 -mt-2 flex-row items-center gap-2">
              <YardText variant="label">{`Line ${index + 1}`}</YardText>
              <LineAmount path={path} currency={currency} />
              <YardIconButton
                plain
                icon="trash-outline"
                label={`Remove line ${index + 1}`}
                onPress={() => remove(index)}
              />
            </View>
            {extra?.(path)}
            <YardTextField name={`${path}.description`} label="Description" />
            <View className="flex-row gap-3">
              <View className="flex-[2]">
                <YardDecimalField name={`${path}.qty`} label="Qty" decimals={QUANTITY_DECIMALS} />
              </View>
              <View className="flex-[3]">
                <YardMoneyField name={`${path}.unitPrice`} label="Unit price" currency={currency} />
              </View>
            </View>
          </YardCard>
        );
      })}
      <FieldNote
        error={error?.message ?? error?.root?.message}
        hint={fields.length >= LIMITS.lines ? `The limit is ${LIMITS.lines} lines.` : undefined}
      />
      <YardButton
        variant="outline"
        icon="add"
        label="Add line"
        disabled={fields.length >= LIMITS.lines}
        onPress={() =>
          append(
            { description: '', qty: 1, unitPrice: null, ...newLine },
            { focusName: `${name}.${fields.length}.description` },
          )
        }
      />
      {fields.length > 0 && <LineTotals {...props} />}
    </YardSection>
  );
}

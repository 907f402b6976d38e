import {
  describeLine,
  formatMoney,
  LIMITS,
  lineAmount,
  QUANTITY_DECIMALS,
  taxLabel,
  totalsOf,
  type PricedLine,
  type SavedCharge,
} from '@rigyard/core';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import {
  get,
  useFieldArray,
  useFormContext,
  useFormState,
  useWatch,
  type FieldError,
} from 'react-hook-form';
import { View } from 'react-native';
import {
  FieldNote,
  YardButton,
  YardCard,
  YardIcon,
  YardIconButton,
  YardMoneyRow,
  YardPressable,
  YardSection,
  YardText,
} from '@/components/ui';
import { YardDecimalField, YardMoneyField } from './NumberFields';
import { SavedChargeButton } from './SavedChargeButton';
import { YardTextField } from './TextFields';
import { useShownField } from './YardForm';

interface Props {
  name: string;
  label?: string;
  addLabel?: string;
  currency: string;
  /** What a new line holds besides its description, quantity and price. */
  newLine?: object;
  /** The kind that a saved charge takes if it is neither labour nor a part. */
  chargeKind?: string;
  /** One more field for each line, given the line's path. */
  extra?: (path: string) => ReactNode;
  /** A price may be below zero. On a line marked `takesOff` it is, however it is typed. */
  takesDiscounts?: boolean;
  /** Adds tax and total under the subtotal. */
  taxRatePct?: number;
}

export const isPricedLine = (line: Partial<PricedLine> | undefined): line is PricedLine =>
  typeof line?.qty === 'number' && typeof line.unitPrice === 'number';

function LineAmount({ path, currency }: { path: string; currency: string }): ReactElement {
  const line: Partial<PricedLine> | undefined = useWatch({ name: path });
  return (
    <YardText variant="strong" tabular className="flex-1 text-right">
      {isPricedLine(line) && formatMoney(lineAmount(line), currency)}
    </YardText>
  );
}

function LineTotals({ name, currency, taxRatePct }: Props): ReactElement {
  const lines: Partial<PricedLine>[] = useWatch({ name }) ?? [];
  const { subtotal, tax, total } = totalsOf(lines.filter(isPricedLine), taxRatePct ?? 0);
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
          <YardMoneyRow label={taxLabel(taxRatePct)} amount={tax} currency={currency} />
          <YardMoneyRow strong label="Total" amount={total} currency={currency} />
        </>
      )}
    </YardCard>
  );
}

// Every mounted field listens to every keystroke, so a longer list shows finished lines as text.
const MOST_UNFOLDED = 5;

interface LineProps extends Pick<Props, 'currency' | 'extra' | 'takesDiscounts'> {
  path: string;
  index: number;
  count: number;
  hasError: boolean;
  read: (path: string) => (Partial<PricedLine> & { description?: string }) | undefined;
  onRemove: (index: number) => void;
}

function UnitPrice({ path, currency, takesDiscounts }: LineProps): ReactElement {
  const sign = useWatch({ name: `${path}.takesOff` }) ? 'minus' : 'either';
  return (
    <YardMoneyField
      name={`${path}.unitPrice`}
      label="Unit price"
      currency={currency}
      sign={takesDiscounts ? sign : undefined}
    />
  );
}

/** A line that was opened stays open until one is added or removed. */
const Line = memo(function Line(props: LineProps): ReactElement {
  const { path, index, count, hasError, read, onRemove, currency, extra } = props;
  const [openedAtCount, setOpenedAtCount] = useState<number>();
  const line = read(path);
  const description = line?.description;

  if (count > MOST_UNFOLDED && openedAtCount !== count) {
    if (description && isPricedLine(line) && !hasError) {
      const amount = formatMoney(lineAmount(line), currency);
      return (
        <YardPressable
          label={`Edit line ${index + 1}: ${description}, ${amount}`}
          onPress={() => setOpenedAtCount(count)}
          className="flex-row items-center gap-3 rounded-control border border-line bg-card px-4 py-3"
        >
          <View className="flex-1 gap-0.5">
            <YardText numberOfLines={1}>{`${index + 1}. ${description}`}</YardText>
            <YardText variant="caption" tabular>
              {`${describeLine(line, currency)} = ${amount}`}
            </YardText>
          </View>
          <YardIcon name="chevron-down" size={18} color="muted" />
        </YardPressable>
      );
    }
    setOpenedAtCount(count);
  }
  return (
    <YardCard className="p-4">
      <View className="-mr-2 -mt-2 flex-row items-center gap-2">
        <YardText variant="label">{`Line ${index + 1}`}</YardText>
        <LineAmount path={path} currency={currency} />
        <YardIconButton
          plain
          icon="trash-outline"
          label={`Remove line ${index + 1}`}
          onPress={() => onRemove(index)}
        />
      </View>
      {extra?.(path)}
      <YardTextField name={`${path}.description`} label="Description" />
      <View className="flex-row gap-3">
        <View className="flex-[2]">
          <YardDecimalField name={`${path}.qty`} label="Qty" decimals={QUANTITY_DECIMALS} />
        </View>
        <View className="flex-[3]">
          <UnitPrice {...props} />
        </View>
      </View>
    </YardCard>
  );
});

export function YardLinesField(props: Props): ReactElement {
  const { name, label = 'Lines', addLabel = 'Add line', currency, newLine, extra } = props;
  const { fields, append, remove } = useFieldArray({ name });
  const { getValues } = useFormContext();
  const error = get(useFormState({ name }).errors, name) as FieldError | undefined;
  useShownField(name);

  /** It takes the place of a last line that was never filled in. */
  function addSaved({ kind, description, unitPrice }: SavedCharge): void {
    const last = getValues(`${name}.${fields.length - 1}`);
    if (last && !last.description && last.unitPrice === null) remove(fields.length - 1);
    const line = {
      description,
      qty: 1,
      unitPrice,
      kind: (kind === 'charge' && props.chargeKind) || kind,
    };
    append({ ...newLine, ...line }, { shouldFocus: false });
  }

  return (
    <YardSection title={label}>
      {fields.map(({ id }, index) => (
        <Line
          key={id}
          path={`${name}.${index}`}
          index={index}
          count={fields.length}
          hasError={!!get(error, String(index))}
          read={getValues}
          onRemove={remove}
          currency={currency}
          extra={extra}
          takesDiscounts={props.takesDiscounts}
        />
      ))}
      <FieldNote
        error={error?.message ?? error?.root?.message}
        hint={fields.length >= LIMITS.lines ? `The limit is ${LIMITS.lines} lines.` : undefined}
      />
      <YardButton
        variant="outline"
        icon="add"
        label={addLabel}
        disabled={fields.length >= LIMITS.lines}
        onPress={() =>
          append(
            { description: '', qty: 1, unitPrice: null, ...newLine },
            { focusName: `${name}.${fields.length}.description` },
          )
        }
      />
      {fields.length < LIMITS.lines && (
        <SavedChargeButton currency={currency} onChoose={addSaved} />
      )}
      {fields.length > 0 && <LineTotals {...props} />}
    </YardSection>
  );
}

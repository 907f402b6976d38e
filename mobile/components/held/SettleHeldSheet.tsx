import {
  heldIn,
  SettleHeldForm,
  sumAllocated,
  whyNotDraw,
  type HeldMoney,
  type OpenInvoice,
  type RecordedMethod,
} from '@rigyard/core';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  useFieldValue,
  useRequestForm,
  YardForm,
  YardMoneyField,
  YardSubmit,
} from '@/components/form';
import { Preview } from '@/components/payments/EffectPreview';
import { useSteady } from '@/components/payments/MoneySheet';
import { MethodField, ReferenceField } from '@/components/payments/PaymentFields';
import { allocate, shareProblems, SharesField } from '@/components/receipts/SharesField';
import { toast, YardMoneyRow, YardQuery, YardSheet } from '@/components/ui';
import { useHeld, useSettleHeld } from '@/hooks/held';
import { useOpenInvoices } from '@/hooks/receipts';

interface Props {
  customerId: string;
  /** Whose deposit is settled. Without it, the customer's credit is. */
  contractId?: string;
  /** Suggests handing back what the invoices do not take. */
  returnsRest?: boolean;
  /** How the money came, which is how it usually goes back. */
  cameBy?: RecordedMethod;
  onClose: () => void;
}

function SettleForm({
  held,
  open,
  contractId,
  returnsRest,
  cameBy = 'cash',
  onClose,
}: Props & { held: HeldMoney; open: OpenInvoice[] }): ReactElement {
  const { currency } = held;
  const settle = useSettleHeld(held, contractId, open);
  const available = useSteady(heldIn(held, contractId), settle);
  const steady = useSteady(open, settle);
  // A deposit goes by itself only to its own contract's bills.
  const own = steady.filter((invoice) => !contractId || invoice.contractId === contractId);
  const invoices = [...new Set([...own, ...steady])];
  const form = useRequestForm({
    model: SettleHeldForm,
    values: { method: cameBy },
    check({ shares, returned = 0 }) {
      const tooMuch = whyNotDraw(
        held,
        sumAllocated(allocate(available, shares, own)) + returned,
        contractId,
      );
      return {
        ...shareProblems(shares, invoices, currency),
        ...(tooMuch && { returned: tooMuch.message }),
      };
    },
    async onSubmit({ shares, returned = 0, method = cameBy, reference }) {
      await settle.run({
        allocations: allocate(available, shares, own),
        returned,
        method,
        reference,
      });
      toast(contractId ? 'Deposit settled' : 'Credit settled');
      onClose();
    },
  });
  const allocations = allocate(available, useFieldValue(form, 'shares'), own);
  const applied = sumAllocated(allocations);
  const returned = useFieldValue(form, 'returned') ?? 0;
  const left = available - applied - returned;

  const { getValues, setValue } = form;
  const rest = Math.max(0, available - applied);
  const suggested = useRef<number>(undefined);
  // It follows the shares until another amount is typed.
  useEffect(() => {
    if (returnsRest && getValues('returned') === suggested.current)
      setValue('returned', (suggested.current = rest));
  }, [returnsRest, rest, getValues, setValue]);

  return (
    <YardForm form={form}>
      <SharesField invoices={invoices} allocations={allocations} currency={currency} />
      <YardMoneyField
        name="returned"
        label="Hand back"
        currency={currency}
        hint="You pay this out yourself."
      />
      {returned > 0 && <MethodField />}
      {returned > 0 && <ReferenceField />}
      <Preview>
        <YardMoneyRow label="Held now" amount={available} currency={currency} />
        <YardMoneyRow label="To invoices" amount={-applied} currency={currency} />
        <YardMoneyRow label="Handed back" amount={-returned} currency={currency} />
        <YardMoneyRow
          strong
          label="Still held"
          color={left < 0 ? 'red' : undefined}
          amount={left}
          currency={currency}
        />
      </Preview>
      <YardSubmit label="Confirm settlement" />
    </YardForm>
  );
}

/** Puts held money towards invoices, hands it back, or some of each. `children` stand above the form. */
export function SettleHeldSheet({
  children,
  ...props
}: Props & { children?: ReactNode }): ReactElement {
  const held = useHeld(props.customerId);
  const open = useOpenInvoices(props.customerId);
  return (
    <YardSheet
      open
      title={props.contractId ? 'Settle the deposit' : 'Use their credit'}
      onClose={props.onClose}
    >
      {children}
      <YardQuery query={held}>
        {(money) => (
          <YardQuery query={open}>
            {({ invoices }) => <SettleForm {...props} held={money} open={invoices} />}
          </YardQuery>
        )}
      </YardQuery>
    </YardSheet>
  );
}

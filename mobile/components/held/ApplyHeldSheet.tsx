import {
  ApplyHeldRequest,
  describeHeldPart,
  formatMoney,
  heldIn,
  payableOn,
  paymentEffect,
  totalHeld,
  whyNotDraw,
  whyNotPay,
  type HeldMoney,
  type Invoice,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { useFieldValue, useRequestForm, YardMoneyField, YardSubmit } from '@/components/form';
import { EffectPreview } from '@/components/payments/EffectPreview';
import {
  besideField,
  MoneySheet,
  useSteady,
  type MoneySheetProps,
} from '@/components/payments/MoneySheet';
import { toast, YardFilterChips, YardMoneyRow, YardNotice } from '@/components/ui';
import { useApplyHeld, useHeld } from '@/hooks/held';
import { useOpenInvoices } from '@/hooks/receipts';

/** On an invoice that money held for its customer could pay. */
export function HeldOffer({
  invoice,
  onApply,
}: {
  invoice: Invoice;
  onApply: () => void;
}): ReactElement | null {
  const held = useHeld(whyNotPay(invoice) ? null : invoice.customerId).data;
  if (!held || totalHeld(held) === 0) return null;
  const [amount, kind] = held.credit > 0 ? [held.credit, 'credit'] : [totalHeld(held), 'deposit'];
  return (
    <YardNotice
      tone="blue"
      message={`You hold ${formatMoney(amount, held.currency)} of ${kind} for ${held.customerName}.`}
      action={{ label: `Apply ${kind}`, onPress: onApply }}
    />
  );
}

function ApplyForm({
  invoice,
  held,
  ownContractId,
  onClose,
}: MoneySheetProps & { held: HeldMoney; ownContractId?: string | null }): ReactElement {
  const { currency } = invoice;
  const apply = useApplyHeld(held, invoice);
  const shown = useSteady(invoice, apply);
  const before = useSteady(held, apply);
  const sources = [
    ...(before.credit > 0 ? [{ value: undefined, label: 'Credit' }] : []),
    ...before.deposits.map((deposit) => ({
      value: deposit.contractId,
      label: describeHeldPart(deposit),
    })),
  ];
  const first =
    before.credit > 0
      ? undefined
      : (sources.find(({ value }) => value === ownContractId) ?? sources[0])?.value;
  const mostFrom = (source?: string): number => Math.min(heldIn(held, source), payableOn(invoice));
  const form = useRequestForm({
    model: ApplyHeldRequest,
    values: {
      invoiceId: invoice.id,
      contractId: first,
      amount: mostFrom(first),
    },
    check: ({ amount, contractId }) =>
      besideField(whyNotDraw(held, amount, contractId) ?? whyNotPay(invoice, amount)),
    async onSubmit(request) {
      await apply.run(request);
      toast(`${formatMoney(request.amount, currency)} applied`);
      onClose();
    },
  });
  const amount = useFieldValue(form, 'amount');
  const source = useFieldValue(form, 'contractId');
  const available = heldIn(before, source);

  function choose(chosen?: string): void {
    form.setValue('contractId', chosen);
    form.setValue('amount', mostFrom(chosen));
  }

  return (
    <MoneySheet
      title={`Pay ${invoice.number} from their ${source ? 'deposit' : 'credit'}?`}
      form={form}
      onClose={onClose}
    >
      {before.deposits.length > 0 && (
        <YardFilterChips label="From" options={sources} value={source} onChange={choose} />
      )}
      <YardMoneyField
        name="amount"
        label="Amount"
        currency={currency}
        hint={`${formatMoney(available, currency)} is held.`}
      />
      {!!amount && amount <= available && !whyNotPay(shown, amount) && (
        <EffectPreview invoice={shown} effect={paymentEffect(shown, amount)}>
          <YardMoneyRow
            label="Still held afterwards"
            amount={available - amount}
            currency={currency}
          />
        </EffectPreview>
      )}
      <YardSubmit label="Apply it" />
    </MoneySheet>
  );
}

/** It starts with credit, or else with the deposit of the invoice's own contract. */
export function ApplyHeldSheet(props: MoneySheetProps): ReactElement | null {
  const { id, customerId } = props.invoice;
  const held = useHeld(customerId).data;
  const hasSeveral = !!held && held.deposits.length > 1;
  const open = useOpenInvoices(hasSeveral ? held.customerId : undefined);
  if (!held || (hasSeveral && open.isLoading)) return null;
  const own = open.data?.invoices.find((invoice) => invoice.id === id);
  return <ApplyForm {...props} held={held} ownContractId={own?.contractId} />;
}

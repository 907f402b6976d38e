import {
  creditableOn,
  creditEffect,
  CreditRequest,
  depositEffect,
  formatMoney,
  PAYMENT_METHOD_LABELS,
  SettleDepositRequest,
  TEST_CARD_NOTE,
  whyNotCredit,
  whyNotSettleDeposit,
  type CreditEffect,
  type Invoice,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  useFieldValue,
  useRequestForm,
  YardMoneyField,
  YardSubmit,
  YardTextField,
} from '@/components/form';
import { toast, YardDivider, YardMoneyRow, YardText } from '@/components/ui';
import { useCreditInvoice, useSettleDeposit } from '@/hooks/invoices';
import { joined, taxLabel } from '@/lib/money-words';
import { EffectPreview } from './EffectPreview';
import { besideField, MoneySheet, useAsOpened, type MoneySheetProps } from './MoneySheet';

interface PreviewProps {
  invoice: Invoice;
  effect: CreditEffect;
}

function CreditPreview({ invoice, effect }: PreviewProps): ReactElement {
  const { credit, refunds } = effect;
  const row = (label: string, amount: number, key = label): ReactElement => (
    <YardMoneyRow key={key} label={label} amount={amount} currency={invoice.currency} />
  );
  const beforeTax = credit.amount - credit.tax;
  const kept = credit.deposit - beforeTax;
  return (
    <EffectPreview invoice={invoice} effect={effect}>
      {kept > 0 && row('Deposit kept', kept)}
      {credit.kind === 'credit' && [
        row(credit.deposit > 0 ? 'Deposit given back' : 'Credit', beforeTax),
        row(taxLabel(invoice.taxRatePct), credit.tax),
        row('Credit note, with tax', credit.amount),
      ]}
      {refunds.map(({ payment, amount }) =>
        row(joined('Refund', PAYMENT_METHOD_LABELS[payment.method]), amount, payment.id),
      )}
      {refunds.some(({ payment }) => payment.method !== 'card') && (
        <YardText variant="caption">You pay a cash or bank refund back yourself.</YardText>
      )}
      {refunds.some(({ payment }) => payment.testCard) && (
        <YardText variant="caption" color="amber">
          {TEST_CARD_NOTE}
        </YardText>
      )}
      <YardDivider />
    </EffectPreview>
  );
}

export function CreditSheet({ invoice, onClose }: MoneySheetProps): ReactElement {
  const { currency } = invoice;
  const opened = useAsOpened(invoice);
  const credit = useCreditInvoice(opened);
  const form = useRequestForm({
    model: CreditRequest,
    check: ({ amount }) => besideField(whyNotCredit(opened, amount)),
    async onSubmit(request) {
      await credit.run(request);
      toast('Credit note issued');
      onClose();
    },
  });
  const amount = useFieldValue(form, 'amount');
  const shown = credit.isPending ? opened : invoice;
  return (
    <MoneySheet title="Credit note" form={form} refusal={whyNotCredit(opened)} onClose={onClose}>
      <YardMoneyField
        name="amount"
        label="Amount before tax"
        currency={currency}
        hint={`Up to ${formatMoney(creditableOn(shown), currency)}. It lowers the balance first, and the rest is refunded.`}
      />
      <YardTextField name="reason" label="Reason" hint="The customer sees this." />
      {!!amount && !whyNotCredit(shown, amount) && (
        <CreditPreview invoice={shown} effect={creditEffect(shown, amount)} />
      )}
      <YardSubmit label="Issue credit note" />
    </MoneySheet>
  );
}

export function DepositSheet({ invoice, onClose }: MoneySheetProps): ReactElement {
  const opened = useAsOpened(invoice);
  const { currency, depositToSettle: deposit } = opened;
  const settle = useSettleDeposit(invoice.id);
  const form = useRequestForm({
    model: SettleDepositRequest,
    values: { amount: deposit },
    check: (request) => besideField(whyNotSettleDeposit(opened, request)),
    async onSubmit(request) {
      await settle.run(request);
      toast('Deposit settled');
      onClose();
    },
  });
  const amount = useFieldValue(form, 'amount');
  const shown = settle.isPending ? opened : invoice;
  return (
    <MoneySheet title="Deposit" form={form} refusal={whyNotSettleDeposit(opened)} onClose={onClose}>
      <YardMoneyField
        name="amount"
        label="Amount to give back"
        currency={currency}
        hint={`All, part or none of ${formatMoney(deposit, currency)}, before tax. A deposit is settled once.`}
      />
      <YardTextField name="reason" label="Reason" placeholder="Needed if any is kept" />
      {amount !== undefined && amount <= deposit && !whyNotSettleDeposit(shown) && (
        <CreditPreview invoice={shown} effect={depositEffect(shown, amount)} />
      )}
      <YardSubmit label="Confirm settlement" />
    </MoneySheet>
  );
}

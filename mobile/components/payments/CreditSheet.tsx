import {
  creditableOn,
  creditEffect,
  CreditRequest,
  depositEffect,
  formatMoney,
  SettleDepositRequest,
  whyNotCredit,
  whyNotSettleDeposit,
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
import { toast } from '@/components/ui';
import { useCreditInvoice, type CreditKind } from '@/hooks/invoices';
import { CreditPreview } from './CreditPreview';
import { besideField, MoneySheet, useSteady, type MoneySheetProps } from './MoneySheet';
import { ToCreditField } from './PaymentFields';

const KINDS = {
  credit: {
    model: CreditRequest,
    mostOf: creditableOn,
    effectOf: creditEffect,
    whyNot: (invoice: Invoice, request?: SettleDepositRequest) =>
      whyNotCredit(invoice, request?.amount),
    title: 'Credit note',
    amountLabel: 'Amount before tax',
    amountHint: (most: string) => `Up to ${most}. It lowers the balance; any rest is refunded.`,
    reasonPlaceholder: 'The customer sees this',
    confirm: 'Issue credit note',
    done: 'Credit note issued',
  },
  deposit: {
    model: SettleDepositRequest,
    mostOf: ({ depositToSettle }: Invoice) => depositToSettle,
    effectOf: depositEffect,
    whyNot: whyNotSettleDeposit,
    title: 'Deposit',
    amountLabel: 'Amount to give back',
    amountHint: (most: string) => `All, part or none of ${most}, before tax. It is settled once.`,
    reasonPlaceholder: 'Needed if any is kept',
    confirm: 'Confirm settlement',
    done: 'Deposit settled',
  },
} satisfies Record<CreditKind, object>;

/** Settling a deposit is a credit of the deposit line, which alone may be for nothing. */
export function CreditSheet({
  invoice,
  kind,
  onClose,
}: MoneySheetProps & { kind: CreditKind }): ReactElement {
  const { model, mostOf, effectOf, whyNot, ...words } = KINDS[kind];
  const credit = useCreditInvoice(invoice, kind);
  const form = useRequestForm<SettleDepositRequest>({
    model,
    values: kind === 'deposit' ? { amount: mostOf(invoice) } : {},
    check: (request) => besideField(whyNot(invoice, request)),
    async onSubmit(request) {
      await credit.run(request);
      toast(words.done);
      onClose();
    },
  });
  const amount = useFieldValue(form, 'amount');
  const toCredit = useFieldValue(form, 'toCredit');
  const shown = useSteady(invoice, credit);
  const least = kind === 'deposit' ? 0 : 1;
  const fits = amount !== undefined && amount >= least && amount <= mostOf(shown);
  const effect = fits && !whyNot(shown) ? effectOf(shown, amount) : undefined;

  return (
    <MoneySheet title={words.title} form={form} refusal={whyNot(shown)} onClose={onClose}>
      <YardMoneyField
        name="amount"
        label={words.amountLabel}
        currency={invoice.currency}
        hint={words.amountHint(formatMoney(mostOf(shown), invoice.currency))}
      />
      <YardTextField name="reason" label="Reason" placeholder={words.reasonPlaceholder} />
      {effect?.refunds.some(({ payment }) => payment.method !== 'held') && <ToCreditField />}
      {effect && <CreditPreview invoice={shown} effect={effect} toCredit={toCredit} />}
      <YardSubmit label={words.confirm} />
    </MoneySheet>
  );
}

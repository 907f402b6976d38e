import { formatMoney, whyNotPay, type Invoice, type Money, type MoneyRefusal } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { YardNotice } from '@/components/ui';

interface Moments {
  opened: Invoice;
  invoice: Invoice;
}

/**
 * An amount that fitted when the form opened goes to the server. If the first try's reply was
 * lost, the balance is lower because of that very payment, and only the server can tell.
 */
export const whyNotTryPaying = (
  { opened, invoice }: Moments,
  amount: Money,
): MoneyRefusal | undefined => whyNotPay(opened, amount) && whyNotPay(invoice, amount);

export function PaidMeanwhile({ opened, invoice }: Moments): ReactElement | null {
  const { isSubmitting } = useFormState();
  const [newest] = invoice.payments.filter(({ status }) => status !== 'failed');
  if (isSubmitting || !newest || opened.payments.some(({ id }) => id === newest.id)) return null;
  const money = (amount: Money): string => formatMoney(amount, invoice.currency);
  return (
    <YardNotice
      tone="amber"
      message={
        `A payment of ${money(newest.amount)} reached this invoice while the form was open. ` +
        `The balance is now ${money(invoice.balance)}.`
      }
    />
  );
}

import { formatMoney, voidEffect, VoidInvoiceRequest, whyNotVoid } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardSubmit, YardTextField } from '@/components/form';
import { EffectPreview } from '@/components/payments/EffectPreview';
import { MoneySheet, useSteady, type MoneySheetProps } from '@/components/payments/MoneySheet';
import { toast, YardConfirmSheet, YardText } from '@/components/ui';
import { useReissueInvoice, useVoidInvoice } from '@/hooks/invoices';
import { router } from '@/lib/navigation';

export function VoidSheet({ invoice, onClose }: MoneySheetProps): ReactElement {
  const write = useVoidInvoice(invoice);
  const shown = useSteady(invoice, write);
  const form = useRequestForm({
    model: VoidInvoiceRequest,
    async onSubmit(request) {
      await write.run(request);
      toast(`${invoice.number} voided`);
      onClose();
    },
  });
  return (
    <MoneySheet
      title={`Void ${invoice.number}`}
      form={form}
      refusal={whyNotVoid(shown)}
      onClose={onClose}
    >
      <YardText color="muted">
        {shown.state === 'draft'
          ? 'The draft is discarded, and its number stays on record.'
          : 'It stays on record, marked void. You can then reissue it with corrections.'}
      </YardText>
      <YardTextField name="reason" label="Reason" placeholder="Optional" />
      <EffectPreview invoice={shown} effect={voidEffect(shown)} />
      <YardSubmit label="Void invoice" variant="danger" />
    </MoneySheet>
  );
}

export function ReissueSheet({ invoice, onClose }: MoneySheetProps): ReactElement {
  const reissue = useReissueInvoice(invoice);

  async function startCorrecting(): Promise<void> {
    const { id, state } = await reissue.run();
    // The new invoice lies under its editor, so that saving leads to Send.
    router.push(`/invoices/${id}`);
    if (state === 'draft') router.push(`/invoices/${id}/edit`);
  }

  return (
    <YardConfirmSheet
      open
      title={`Reissue ${invoice.number}`}
      message={
        `This makes a draft for ${formatMoney(invoice.total, invoice.currency)} with a new number ` +
        `and the same lines, which you can correct before sending. ${invoice.number} stays void.`
      }
      confirmLabel="Make the draft"
      onConfirm={startCorrecting}
      onClose={onClose}
    />
  );
}

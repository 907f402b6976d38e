import {
  effectOf,
  formatMoney,
  totalHeld,
  undoWriteOffMovement,
  whyNotUndoWriteOff,
  whyNotWriteOff,
  writeOffMovement,
  WriteOffRequest,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardSubmit, YardTextField } from '@/components/form';
import { toast, YardNotice, YardText } from '@/components/ui';
import { useHeld } from '@/hooks/held';
import { useWriteOff, type WriteOffStep } from '@/hooks/invoices';
import { EffectPreview } from './EffectPreview';
import { MoneySheet, useSteady, type MoneySheetProps } from './MoneySheet';

const STEPS = {
  writeOff: {
    whyNot: whyNotWriteOff,
    movementOf: writeOffMovement,
    title: 'Write off the balance',
    about:
      'For a balance that you no longer expect. It counts today. No money moves, the tax stays, and you can undo it.',
    confirm: 'Write it off',
    done: 'written off',
  },
  undoWriteOff: {
    whyNot: whyNotUndoWriteOff,
    movementOf: undoWriteOffMovement,
    title: 'Undo the write-off',
    about: 'The amount is owed again from today, and can then be paid or credited.',
    confirm: 'Make it owed again',
    done: 'is owed again',
  },
} satisfies Record<WriteOffStep, object>;

export function WriteOffSheet({
  invoice,
  step,
  onClose,
}: MoneySheetProps & { step: WriteOffStep }): ReactElement {
  const { whyNot, movementOf, ...words } = STEPS[step];
  const write = useWriteOff(invoice, step);
  const shown = useSteady(invoice, write);
  const held = useHeld(step === 'writeOff' ? invoice.customerId : null).data;
  const form = useRequestForm({
    model: WriteOffRequest,
    async onSubmit(request) {
      await write.run(request);
      toast(`${invoice.number} ${words.done}`);
      onClose();
    },
  });
  return (
    <MoneySheet title={words.title} form={form} refusal={whyNot(shown)} onClose={onClose}>
      <YardText color="muted">{words.about}</YardText>
      {held && totalHeld(held) > 0 && (
        <YardNotice
          tone="amber"
          message={`You hold ${formatMoney(totalHeld(held), held.currency)} of their money, which you could apply first.`}
        />
      )}
      <YardTextField name="reason" label="Reason" placeholder="The customer sees this" />
      <EffectPreview invoice={shown} effect={effectOf(shown, movementOf(shown))} />
      <YardSubmit label={words.confirm} />
    </MoneySheet>
  );
}

import type { FieldProblems, Invoice, MoneyRefusal } from '@rigyard/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { YardForm, type RequestForm } from '@/components/form';
import { YardButton, YardNotice, YardSheet } from '@/components/ui';
import type { Write } from '@/hooks/use-write';

export interface MoneySheetProps {
  invoice: Invoice;
  onClose: () => void;
}

/** The record as it is, but held still during a write, whose effect a preview would count twice. */
export function useSteady<Shape>(record: Shape, { isPending }: Pick<Write, 'isPending'>): Shape {
  const [steady, setSteady] = useState(record);
  if (!isPending && steady !== record) setSteady(record);
  return isPending ? steady : record;
}

/** Puts a refusal beside its field. One about the invoice itself is left for the server to give. */
export const besideField = (refusal: MoneyRefusal | undefined): FieldProblems | undefined =>
  refusal?.field ? { [refusal.field]: refusal.message } : undefined;

interface Props<Request extends FieldValues> {
  title: string;
  form: RequestForm<Request>;
  /** Shown in place of the form. */
  refusal?: MoneyRefusal;
  onClose: () => void;
  children: ReactNode;
}

export function MoneySheet<Request extends FieldValues>({
  title,
  form,
  refusal,
  onClose,
  children,
}: Props<Request>): ReactElement {
  return (
    <YardSheet open title={title} onClose={onClose}>
      {refusal ? (
        <>
          <YardNotice tone="red" message={refusal.message} />
          <YardButton variant="outline" label="Back to the invoice" onPress={onClose} />
        </>
      ) : (
        <YardForm form={form}>{children}</YardForm>
      )}
    </YardSheet>
  );
}

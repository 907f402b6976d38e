import { WORK_LINE_KIND_LABELS } from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  YardDateField,
  YardLinesField,
  YardSegmentsField,
  YardSelectField,
  YardTextField,
} from '@/components/form';
import { optionsOf } from '@/components/ui';
import { useAssignees } from './use-assignees';

export const NEW_WORK_LINE = { kind: 'labour', description: '', qty: 1, unitPrice: null };

const KINDS = optionsOf(WORK_LINE_KIND_LABELS);

export function JobFields(): ReactElement {
  return (
    <>
      <YardTextField name="title" label="Title" placeholder="What needs doing" />
      <YardTextField name="description" label="Job description" multiline />
      <YardSelectField
        name="assigneeUserId"
        label="Assignee"
        options={useAssignees()}
        clearLabel="Unassigned"
      />
      <YardDateField name="dueDate" label="Due date" clearable />
    </>
  );
}

export function WorkLinesField({ currency }: { currency: string }): ReactElement {
  return (
    <YardLinesField
      name="lines"
      label="Labour and parts"
      currency={currency}
      chargeKind="part"
      newLine={NEW_WORK_LINE}
      extra={(path) => (
        <YardSegmentsField name={`${path}.kind`} label="Kind of line" options={KINDS} />
      )}
    />
  );
}

import type { ImportColumn } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardChip, YardChoiceSheet, YardRow, YardText } from '@/components/ui';
import type { SheetImport } from '@/hooks/use-import';
import { PreviewPart } from './PreviewPart';

const LEFT_OUT = 'Left out';

interface Props<Field extends string> {
  columns: ImportColumn<Field>[];
  labels: Record<Field, string>;
  sheet: Pick<SheetImport<unknown>, 'choose' | 'sent'>;
}

export function ColumnChooser<Field extends string>({
  columns,
  labels,
  sheet,
}: Props<Field>): ReactElement {
  const [open, setOpen] = useState<ImportColumn<Field>>();
  const fields = Object.entries<string>(labels).map(([value, label]) => ({ value, label }));
  return (
    <>
      <PreviewPart
        title="Columns"
        count={columns.length}
        hint="Tap a column to change how it is read."
      >
        {columns.map((column) => (
          <YardRow
            plain
            key={column.place}
            title={column.heading || 'No heading'}
            subtitle={column.example.slice(0, 80)}
            right={
              <YardChip
                tone={column.field ? 'green' : 'grey'}
                label={column.field ? labels[column.field] : LEFT_OUT}
              />
            }
            onPress={() => sheet.sent === undefined && setOpen(column)}
          />
        ))}
      </PreviewPart>
      <YardChoiceSheet
        open={!!open}
        title="Read this column as"
        options={[{ value: '', label: LEFT_OUT }, ...fields]}
        value={open?.field ?? ''}
        onChoose={(field) => open && sheet.choose(open.place, field || null)}
        onClose={() => setOpen(undefined)}
      >
        <YardText color="muted" numberOfLines={2}>
          {[open?.heading, open?.example].filter(Boolean).join(': ')}
        </YardText>
      </YardChoiceSheet>
    </>
  );
}

import {
  countOf,
  describeModel,
  formatHours,
  formatMoney,
  IMPORT_FIELD_LABELS,
  MACHINE_CATEGORY_LABELS,
  type ImportResult,
  type Machine,
  type RowNote,
} from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { YardCard, YardChip, YardNotice, YardRow, YardSection, YardText } from '@/components/ui';

const MACHINES_SHOWN = 5;

interface PartProps {
  title: string;
  /** How many there are, of which the children are the first. */
  count: number;
  children: ReactNode[];
}

function Part({ title, count, children }: PartProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <YardSection title={`${title} · ${count}`}>
      <YardCard className="gap-2">
        {children}
        {count > children.length && (
          <YardText variant="caption">And {count - children.length} more</YardText>
        )}
      </YardCard>
    </YardSection>
  );
}

const noteRows = (notes: RowNote[]): ReactElement[] =>
  notes.map(({ row, message }, index) => (
    <YardRow plain key={index} title={`Row ${row}`} subtitle={message} />
  ));

const factsOf = (machine: Machine): string =>
  [
    MACHINE_CATEGORY_LABELS[machine.category],
    describeModel(machine),
    machine.meterReadOn && formatHours(machine.hourMeter),
    machine.dailyRate > 0 && `${formatMoney(machine.dailyRate, machine.currency)} a day`,
    machine.listed && 'Listed',
  ]
    .filter(Boolean)
    .join(' · ');

function Verdict({ counts }: Pick<ImportResult, 'counts'>): ReactElement {
  if (counts.problems > 0) {
    const message =
      'Nothing is imported until every row is right. Fix them in the file, then choose it again.';
    return <YardNotice tone="red" title={countOf(counts.problems, 'problem')} message={message} />;
  }
  if (counts.machines === 0) {
    const message =
      counts.skipped > 0
        ? 'The fleet already has every machine in this file.'
        : 'This file has no rows below its headings.';
    return <YardNotice tone="amber" title="Nothing new to import" message={message} />;
  }
  return (
    <YardNotice
      tone="green"
      title={`${countOf(counts.machines, 'machine')} ready`}
      message="Check how the file was read. Nothing is saved yet."
    />
  );
}

export function ImportPreview({ result }: { result: ImportResult }): ReactElement {
  const { counts, columns, machines } = result;
  return (
    <>
      <Verdict counts={counts} />
      <Part title="Problems" count={counts.problems}>
        {noteRows(result.problems)}
      </Part>
      <Part title="Machines" count={counts.machines}>
        {machines.slice(0, MACHINES_SHOWN).map((machine) => (
          <YardRow plain key={machine.id} title={machine.name} subtitle={factsOf(machine)} />
        ))}
      </Part>
      <Part title="To check" count={counts.warnings}>
        {noteRows(result.warnings)}
      </Part>
      <Part title="Columns" count={columns.length}>
        {columns.map(({ heading, field, example }, index) => (
          <YardRow
            plain
            key={index}
            title={heading || 'No heading'}
            subtitle={example}
            right={
              <YardChip
                tone={field ? 'green' : 'grey'}
                label={field ? IMPORT_FIELD_LABELS[field] : 'Ignored'}
              />
            }
          />
        ))}
      </Part>
      <Part title="Left out" count={counts.skipped}>
        {noteRows(result.skipped)}
      </Part>
    </>
  );
}

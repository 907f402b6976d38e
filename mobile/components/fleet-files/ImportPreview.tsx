import {
  countOf,
  describeModel,
  formatHours,
  formatMoney,
  IMPORT_FIELD_LABELS,
  joined,
  MACHINE_CATEGORY_LABELS,
  machineTitle,
  type ImportResult,
  type Machine,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { ColumnChooser } from '@/components/imports/ColumnChooser';
import { PreviewPart, RowNotes } from '@/components/imports/PreviewPart';
import { YardCard, YardNotice, YardRow, YardSwitch } from '@/components/ui';
import type { FleetImport } from '@/hooks/fleet-files';

const MACHINES_SHOWN = 5;

const factsOf = (machine: Machine): string =>
  joined(
    machine.typeName || MACHINE_CATEGORY_LABELS[machine.category],
    describeModel(machine),
    machine.meterReadOn && formatHours(machine.hourMeter),
    machine.dailyRate > 0 && `${formatMoney(machine.dailyRate, machine.currency)} a day`,
    !!machine.weeklyRate && `${formatMoney(machine.weeklyRate, machine.currency)} a week`,
    !!machine.monthlyRate && `${formatMoney(machine.monthlyRate, machine.currency)} for 4 weeks`,
    machine.listed && 'Listed',
  );

function Verdict({ counts }: Pick<ImportResult, 'counts'>): ReactElement | null {
  if (counts.problems > 0) return null;
  if (counts.machines === 0 && counts.differences > 0) {
    const title = `${countOf(counts.differences, 'machine differs', 'machines differ')} from this file`;
    return (
      <YardNotice tone="amber" title={title} message="It has no new ones. Nothing is saved yet." />
    );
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

export function ImportPreview({ sheet }: { sheet: FleetImport }): ReactElement | null {
  if (!sheet.result) return null;
  const { counts, columns, machines, differences, warnings, skipped } = sheet.result;
  return (
    <>
      <Verdict counts={counts} />
      <PreviewPart title="Machines" count={counts.machines}>
        {machines.slice(0, MACHINES_SHOWN).map((machine) => (
          <YardRow
            plain
            key={machine.id}
            title={machineTitle(machine)}
            subtitle={factsOf(machine)}
          />
        ))}
      </PreviewPart>
      {counts.differences > 0 && (
        <YardCard>
          <YardSwitch
            label="Apply the differences"
            hint="Machines in the fleet take the file's values. An empty cell clears nothing."
            value={!!sheet.options.update}
            disabled={sheet.sent !== undefined}
            onChange={(update) => sheet.setOptions({ update })}
          />
        </YardCard>
      )}
      <RowNotes title="Differences" count={counts.differences} notes={differences} />
      <RowNotes title="To check" count={counts.warnings} notes={warnings} />
      <ColumnChooser columns={columns} labels={IMPORT_FIELD_LABELS} sheet={sheet} />
      <RowNotes title="Already in the fleet" count={counts.skipped} notes={skipped} />
    </>
  );
}

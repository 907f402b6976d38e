import {
  describeDue,
  describeModel,
  describeStatusReason,
  dueOf,
  formatHours,
  formatMoney,
  joined,
  MACHINE_CATEGORY_LABELS,
  machineTitle,
  thumbnailOf,
  type Day,
  type MachineSort,
} from '@rigyard/core';
import { dueColor } from '@/components/maintenance/due-color';
import { UnsentChip } from '@/components/offline/UnsentChip';
import { YardChip, YardMachinePhoto, type Table } from '@/components/ui';
import type { ShownMachine } from '@/hooks/machines';
import { MachineStatusChip } from './MachineStatusChip';

const kindOf = (machine: ShownMachine): string =>
  joined(machine.typeName || MACHINE_CATEGORY_LABELS[machine.category], describeModel(machine));

const listingOf = ({ listed, status, takenDownFor }: ShownMachine): string =>
  listed && status !== 'archived' && takenDownFor === undefined ? 'Listed' : '';

export function machineTable(today: Day): Table<ShownMachine, MachineSort> {
  const reasonOf = ({ statusReason }: ShownMachine): string =>
    statusReason ? describeStatusReason(statusReason, today) : '';
  return {
    label: 'Machines',
    hrefOf: ({ id }) => `/machines/${id}`,
    thumbnail: ({ photos: [cover], category }, className) => (
      <YardMachinePhoto
        uri={cover && thumbnailOf(cover)}
        category={category}
        className={className}
      />
    ),
    columns: [
      {
        title: 'Machine',
        place: 'title',
        sort: 'name',
        share: 3.4,
        text: machineTitle,
        under: kindOf,
      },
      {
        title: 'Status',
        place: 'status',
        sort: 'status',
        share: 1.5,
        chips: ({ status, takenDownFor, unsent }) => (
          <>
            <MachineStatusChip status={status} />
            {takenDownFor !== undefined && <YardChip tone="amber" label="Taken down" />}
            <UnsentChip unsent={unsent} />
          </>
        ),
        under: reasonOf,
      },
      {
        title: 'Service',
        place: 'detail',
        share: 1.5,
        text: (machine) => dueOf(machine, today).map((due) => describeDue(due))[0],
        color: (machine) => dueOf(machine, today).map((due) => dueColor(due))[0],
        under(machine) {
          const others = dueOf(machine, today).length - 1;
          return others > 0 && `${others} more due`;
        },
      },
      {
        title: 'Location',
        place: 'detail',
        optional: true,
        text: ({ locationText }) => locationText,
        inRow: (machine) =>
          joined(reasonOf(machine), listingOf(machine), kindOf(machine), machine.locationText),
      },
      {
        title: 'Hours',
        sort: 'hours',
        numeric: true,
        share: 0.8,
        text: ({ meterReadOn, hourMeter }) => meterReadOn && formatHours(hourMeter),
      },
      {
        title: 'Daily rate',
        place: 'figure',
        sort: 'rate',
        text: ({ dailyRate, currency }) => dailyRate > 0 && formatMoney(dailyRate, currency),
        under: listingOf,
      },
    ],
  };
}

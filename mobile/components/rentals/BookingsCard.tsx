import {
  blockDateProblems,
  CreateBlockRequest,
  formatDayRange,
  type Booking,
  type BookingCalendar,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import {
  YardCalendar,
  YardCard,
  YardColumns,
  YardConfirmSheet,
  YardIconButton,
  YardRow,
} from '@/components/ui';
import { useBlockDates, useBookings, useUnblockDates } from '@/hooks/rentals';
import { router } from '@/lib/navigation';
import { DateRangeField } from './DateRangeField';
import { SheetButton } from '@/components/actions/SheetButton';

interface Props {
  machineId: string;
  calendar: BookingCalendar;
}

function BlockForm({
  machineId,
  calendar: { today, bookings },
  onDone,
}: Props & { onDone: () => void }): ReactElement {
  const { refresh } = useBookings(machineId);
  const block = useBlockDates(machineId);
  const form = useRequestForm({
    model: CreateBlockRequest,
    check: (dates) => blockDateProblems(dates, today),
    onSubmit: (request) => block.run(request).then(onDone),
  });
  return (
    <YardForm form={form}>
      <DateRangeField lookAgain={refresh} booked={bookings} min={today} />
      <YardTextField
        name="reason"
        label="Reason"
        placeholder="Our own job"
        hint="Renters see only that the days are taken."
      />
      <YardSubmit label="Block these dates" />
    </YardForm>
  );
}

function BookingRow({
  booking,
  onUnblock,
}: {
  booking: Booking;
  onUnblock?: () => void;
}): ReactElement {
  const { kind, reason, rentalId, renterName } = booking;
  const title = formatDayRange(booking);
  if (kind === 'rental') {
    const open = rentalId ? () => router.push(`/rentals/${rentalId}`) : undefined;
    return (
      <YardRow
        title={title}
        subtitle={renterName ? `Rental: ${renterName}` : 'Rental'}
        onPress={open}
      />
    );
  }
  const remove = onUnblock && (
    <YardIconButton plain icon="trash-outline" label={`Unblock ${title}`} onPress={onUnblock} />
  );
  return <YardRow title={title} subtitle={`Blocked: ${reason}`} right={remove} />;
}

export function BookingsCard({
  canManage,
  ...props
}: Props & { canManage: boolean }): ReactElement {
  const { today, bookings } = props.calendar;
  const [unblocking, setUnblocking] = useState<Booking>();
  const unblock = useUnblockDates();
  return (
    <>
      <YardColumns
        main={
          <YardCard className="p-3">
            <YardCalendar blocked={bookings} min={today} />
          </YardCard>
        }
        side={
          <>
            {canManage && (
              <SheetButton variant="outline" icon="ban-outline" label="Block dates">
                {(close) => <BlockForm {...props} onDone={close} />}
              </SheetButton>
            )}
            {bookings.map((booking) => (
              <BookingRow
                key={booking.id}
                booking={booking}
                onUnblock={canManage ? () => setUnblocking(booking) : undefined}
              />
            ))}
          </>
        }
      />
      {unblocking && (
        <YardConfirmSheet
          open
          title="Unblock these dates?"
          message={`Renters will be able to request ${formatDayRange(unblocking)}.`}
          confirmLabel="Unblock"
          onConfirm={() => unblock.run(unblocking.id)}
          onClose={() => setUnblocking(undefined)}
        />
      )}
    </>
  );
}

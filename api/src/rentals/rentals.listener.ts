import { Injectable, type OnModuleInit } from '@nestjs/common';
import { countOf } from '@rigyard/core';
import { AccountDeleting } from '../auth/account.events';
import { InvoicePaid } from '../billing/billing.events';
import { ApiError, wrongState } from '../common/api-error';
import { Events } from '../common/events';
import { requireAsShown } from '../common/writes/shown';
import { MachineArchiving, MachineDeleting } from '../machines/machine.events';
import { RentalProgressService } from './rental-progress.service';
import { RentalsRepository, type RentalRow } from './rentals.repository';

/** What a change elsewhere does to rentals. */
@Injectable()
export class RentalsListener implements OnModuleInit {
  constructor(
    private readonly events: Events,
    private readonly rentals: RentalsRepository,
    private readonly progress: RentalProgressService,
  ) {}

  onModuleInit(): void {
    this.events.on(InvoicePaid, (event) => this.complete(event));
    this.events.on(MachineArchiving, (event) => this.clearForArchiving(event));
    this.events.on(MachineDeleting, (event) => this.clearForDeleting(event));
    this.events.on(AccountDeleting, (event) => this.clearForLeaving(event));
  }

  private async complete({ sourceType, sourceId }: InvoicePaid): Promise<void> {
    if (sourceType !== 'rental' || !sourceId) return;
    const rental = await this.progress.lock(sourceId);
    // An invoice is paid a second time after a reversal, which leaves the rental alone.
    if (rental.state === 'returned')
      await this.progress.advance(rental, { state: 'completed', by: null });
  }

  private async clearForArchiving({
    machineId,
    actorUserId,
    cancelApproved,
  }: MachineArchiving): Promise<void> {
    const running = await this.rentals.lockRunning({ machineId });
    if (running.some(({ state }) => state === 'active')) {
      throw wrongState('This machine is out on a rental. Archive it once it has been returned.');
    }
    const approvedRentals = running.filter(({ state }) => state === 'approved').length;
    const message = `Archiving this machine cancels ${countOf(approvedRentals, 'approved rental')}.`;
    if (approvedRentals > 0 && !cancelApproved) {
      throw new ApiError('wrong_state', message, { details: { approvedRentals } });
    }
    await requireAsShown(
      () => ({ approvedRentals }),
      () => message,
    );
    await this.withdraw(running, actorUserId);
  }

  private async clearForDeleting({ machineId, actorUserId }: MachineDeleting): Promise<void> {
    const running = await this.rentals.lockRunning({ machineId });
    if (running.some(({ state }) => state !== 'requested')) {
      throw new ApiError(
        'in_use',
        'This machine has an approved or active rental, so it cannot be deleted.',
      );
    }
    await this.withdraw(running, actorUserId);
  }

  private async clearForLeaving({ userId }: AccountDeleting): Promise<void> {
    const running = await this.rentals.lockRunning({ renterUserId: userId });
    const booked = running.find(({ state }) => state !== 'requested');
    if (booked) {
      const step =
        booked.state === 'active'
          ? `Return ${booked.machineName}`
          : `Cancel your rental of ${booked.machineName}`;
      throw new ApiError('in_use', `You have a running rental. ${step} first.`);
    }
    for (const rental of running) {
      await this.progress.callOff(
        rental,
        'cancelled',
        { side: 'renter', userId },
        'The account was deleted.',
      );
    }
  }

  private async withdraw(rentals: RentalRow[], userId: string): Promise<void> {
    for (const rental of rentals) {
      const state = rental.state === 'requested' ? 'declined' : 'cancelled';
      await this.progress.callOff(
        rental,
        state,
        { side: 'owner', userId },
        'The machine is no longer for rent.',
      );
    }
  }
}

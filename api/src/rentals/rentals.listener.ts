import { Injectable, type OnModuleInit } from '@nestjs/common';
import { countOf } from '@rigyard/core';
import { AccountDeleting } from '../auth/account.events';
import { ApiError, wrongState } from '../common/api-error';
import { Events } from '../common/events';
import { requireAsShown } from '../common/writes/shown';
import { MachineArchiving, MachineDeleting, MachineToBeArchived } from '../machines/machine.events';
import { ContractsRepository } from './contracts/contracts.repository';
import { RentalProgressService } from './rental-progress.service';
import type { RentalRow } from './rental.sql';
import { RentalsRepository } from './rentals.repository';

/** What a change elsewhere does to rentals. */
@Injectable()
export class RentalsListener implements OnModuleInit {
  constructor(
    private readonly events: Events,
    private readonly rentals: RentalsRepository,
    private readonly contracts: ContractsRepository,
    private readonly progress: RentalProgressService,
  ) {}

  onModuleInit(): void {
    // Cancelling its bookings may draft what their contracts have left to bill.
    this.events.on(MachineToBeArchived, ({ businessId, machineId }) =>
      this.contracts.lockCustomersOf(businessId, { machineId }),
    );
    this.events.on(MachineArchiving, (event) => this.clearForArchiving(event));
    this.events.on(MachineDeleting, (event) => this.clearForDeleting(event));
    this.events.on(AccountDeleting, (event) => this.clearForLeaving(event));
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
    if (await this.rentals.hasTraded(machineId)) {
      throw new ApiError(
        'in_use',
        'This machine has been hired out or billed. Archive it instead.',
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
    const unbilled = await this.rentals.firstToInvoice(userId);
    if (unbilled) {
      throw new ApiError(
        'in_use',
        `${unbilled.businessName} has yet to bill your rental of ${unbilled.machineName}. Settle that first.`,
      );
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

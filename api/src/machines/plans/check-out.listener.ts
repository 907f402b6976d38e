import { Injectable, type OnModuleInit } from '@nestjs/common';
import { describeDue, lapsedOf, machineTitle } from '@rigyard/core';
import { ApiError } from '../../common/api-error';
import { Events } from '../../common/events';
import { MachineHandedOver, type Handover } from '../../rentals/rental.events';
import { MachineHistoryService } from '../history/machine-history.service';
import { MachineStateService } from '../machine-state.service';

/** Lets a machine out with a required plan overdue, or a required document expired, only for a reason. */
@Injectable()
export class CheckOutListener implements OnModuleInit {
  constructor(
    private readonly state: MachineStateService,
    private readonly history: MachineHistoryService,
    private readonly events: Events,
  ) {}

  onModuleInit(): void {
    this.events.on(MachineHandedOver, ({ content }) => this.requireReason(content));
  }

  private async requireReason({
    direction,
    machine: { id },
    handover,
    actor,
  }: Handover): Promise<void> {
    if (direction !== 'out') return;
    // With the reading just taken, and as of today, which an earlier check-out day must not get round.
    const machine = await this.state.lock(id);
    const lapsed = lapsedOf(machine, machine.today);
    if (lapsed.length === 0) return;
    const what = lapsed.map(describeDue).join('; ');
    if (!handover.overrideReason) {
      const message = `${machineTitle(machine)}: ${what}. Give a reason to check it out anyway.`;
      throw new ApiError('needs_attention', message, { details: { machineId: id, lapsed } });
    }
    await this.history.add(
      machine,
      [{ field: 'override', from: what, to: handover.overrideReason }],
      actor.userId,
    );
  }
}

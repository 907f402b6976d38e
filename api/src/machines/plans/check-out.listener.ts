import { Injectable, type OnModuleInit } from '@nestjs/common';
import { describeDue, lapsedOf, machineTitle } from '@rigyard/core';
import { ApiError } from '../../common/api-error';
import { Events } from '../../common/events';
import { MachinesHandedOver } from '../../rentals/rental.events';
import type { Change } from '../history/machine-history.repository';
import { MachineHistoryService } from '../history/machine-history.service';
import { MachineStateService, type LockedMachine } from '../machine-state.service';
import { judgeEach } from '../naming-machine';

function overridesOf(machine: LockedMachine, reason?: string): Change[] {
  const lapsed = lapsedOf(machine, machine.today);
  if (lapsed.length === 0) return [];
  const what = lapsed.map(describeDue).join('; ');
  if (reason) return [{ field: 'override', from: what, to: reason }];
  const message = `${machineTitle(machine)}: ${what}. Give a reason to check it out anyway.`;
  throw new ApiError('needs_attention', message, { details: { machineId: machine.id, lapsed } });
}

/** Lets a machine out with a required plan overdue, or a required document expired, only for a reason. */
@Injectable()
export class CheckOutListener implements OnModuleInit {
  constructor(
    private readonly state: MachineStateService,
    private readonly history: MachineHistoryService,
    private readonly events: Events,
  ) {}

  onModuleInit(): void {
    this.events.on(MachinesHandedOver, (event) => this.requireReasons(event));
  }

  private async requireReasons({ actor, direction, handovers }: MachinesHandedOver): Promise<void> {
    if (direction !== 'out') return;
    // With the readings just taken, and as of today, which an earlier check-out day must not get round.
    const now = await this.state.lockAll(
      actor.business.id,
      handovers.map(({ machine }) => machine.id),
    );
    const overridden = await judgeEach(handovers, ({ machine, handover }) => ({
      machine,
      changes: overridesOf(now.get(machine.id) ?? machine, handover.overrideReason),
    }));
    await this.history.add(overridden, actor.userId);
  }
}

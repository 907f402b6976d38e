import type { CheckOutRequest, Day } from '@rigyard/core';
import type { Actor } from '../common/access/actor';
import type { LockedMachine } from '../machines/machine-state.service';

export interface Handover {
  direction: 'out' | 'back';
  rentalId: string;
  /** As it was before the handover's reading. */
  machine: LockedMachine;
  on: Day;
  handover: CheckOutRequest;
  actor: Actor;
}

/**
 * Published for every check-out and return, a swap's too, with the machine and the rental locked
 * and the meter read. A listener refuses by throwing.
 */
export class MachineHandedOver {
  constructor(readonly content: Handover) {}
}

import type { CheckOutRequest, Day } from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import type { LockedMachine } from '../machines/machine-state.service';
import type { Named } from '../machines/naming-machine';

export interface Handover extends Named {
  rental: { id: string };
  /** As it was before the handover's reading. */
  machine: LockedMachine;
  on: Day;
  handover: CheckOutRequest;
}

/**
 * Published for every check-out and return, a swap's too, with the machines and their contract locked
 * and the meters read. A listener refuses by throwing, within `judgeEach`.
 */
export class MachinesHandedOver {
  constructor(
    readonly actor: BusinessActor,
    readonly direction: 'out' | 'back',
    readonly handovers: Handover[],
  ) {}
}

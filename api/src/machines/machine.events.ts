/** Published before the machine is locked, for the locks that have to come first. */
export class MachineToBeArchived {
  constructor(
    readonly businessId: string,
    readonly machineId: string,
  ) {}
}

/** Published with the machine locked, before it changes. A listener refuses by throwing. */
export class MachineArchiving {
  constructor(
    readonly machineId: string,
    readonly actorUserId: string,
    readonly cancelApproved: boolean,
  ) {}
}

/** Published with the machine locked, before it goes. A listener refuses by throwing. */
export class MachineDeleting {
  constructor(
    readonly machineId: string,
    readonly actorUserId: string,
  ) {}
}

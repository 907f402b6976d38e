import { fold } from '../common/fold';

/** "EX-14" and "ex 14" are one unit number. "1-12" and "11-2" are two. */
export const unitKey = (unitNumber: string): string =>
  unitNumber
    .split(/(?<=\d)[^\p{L}\p{N}]+(?=\d)/u)
    .map(fold)
    .join('-') || unitNumber;

/** "Unit 14", or "EX-14" where the number has letters of its own in front. */
export const describeUnit = (unitNumber: string): string =>
  /^\d/.test(unitNumber) ? `Unit ${unitNumber}` : unitNumber;

/** How staff know a machine: "Unit 14 · Mini digger". */
export const machineTitle = (machine: { name: string; unitNumber?: string | null }): string =>
  machine.unitNumber ? `${describeUnit(machine.unitNumber)} · ${machine.name}` : machine.name;

/** The host is passed over, so that labels outlast a move of the server. */
export const machineIdOnLabel = (text: string): string | undefined =>
  /\/machines\/([\da-f-]{36})$/.exec(text.trim().toLowerCase())?.[1];

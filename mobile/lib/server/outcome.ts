import { countOf } from '@rigyard/core';

/** What has become of a change. Only `saved` means that the server has it. */
export type Outcome = 'saved' | 'sending' | 'waiting' | 'refused';

const UNFINISHED: Record<Exclude<Outcome, 'saved'>, string> = {
  sending: 'Sending…',
  waiting: 'Waiting to send. It is kept on this device.',
  refused: 'Not saved. It needs your decision.',
};

/** `done` is what to say once it is true: "Record saved", "Machine deleted". */
export const describeOutcome = (outcome: Outcome, done: string): string =>
  outcome === 'saved' ? done : UNFINISHED[outcome];

export const needsDecision = (count: number): string =>
  `${countOf(count, 'change needs', 'changes need')} your decision`;

export const changesWaiting = (count: number): string => `${countOf(count, 'change')} waiting`;

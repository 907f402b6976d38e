import { describeEstimate, describeNextDue, joined, type DueItem } from '@rigyard/core';

/** The line under what is due: "Set for 1,250 h (about 3 May 2027, estimated…) · Required". */
export function dueDetail(item: DueItem): string {
  const estimate = item.likelyDate ? ` (${describeEstimate(item.likelyDate)})` : '';
  const when = `${item.documentId ? 'Valid through' : 'Set for'} ${describeNextDue(item)}`;
  return joined(when + estimate, item.required && 'Required');
}

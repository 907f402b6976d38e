import type { HistoryEntry, Payment } from '@rigyard/core';

/** What Invoice Detail has open in a sheet. */
export type InvoiceTask =
  | { name: 'send' | 'record' | 'card' | 'credit' | 'deposit' | 'void' | 'reissue' | 'print' }
  | { name: 'transfer' | 'applyHeld' | 'writeOff' | 'undoWriteOff' }
  | { name: 'reverse'; payment: Payment }
  | { name: 'receipt' | 'creditNote' | 'mailEntry'; entry: HistoryEntry };

export type StartTask = (task: InvoiceTask) => void;

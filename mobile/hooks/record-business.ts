import type { Path } from '@/lib/navigation/addresses';
import { useContract } from './contracts';
import { useCustomer } from './customers';
import { useHeldHistory } from './held';
import { useInvoice } from './invoices';
import { useMachine } from './machines';
import { useMaintenanceRecord } from './maintenance';
import { useReceipt } from './receipts';
import { useRental } from './rentals';
import { usePlan } from './service-plans';
import type { Loaded } from './use-record';
import { useWorkOrder } from './work-orders';

type RecordPath = Extract<Path, `${string}/:id`>;

/** Loads a record as its screens do, and gives the id of its business. */
type UseBusinessId = (id: string) => Loaded<string>;

const by = <Data>(
  useLoaded: (id: string) => Loaded<Data>,
  businessIdOf: (data: Data) => string,
): UseBusinessId =>
  function useBusinessId(id) {
    const record = useLoaded(id);
    return { ...record, data: record.data ? businessIdOf(record.data) : undefined };
  };

function useMaintainedMachine(id: string): ReturnType<typeof useMachine> {
  const record = useMaintenanceRecord(id);
  const machine = useMachine(record.data?.machineId);
  return record.data ? machine : { ...record, data: undefined };
}

/** A new kind of record does not compile until it is here. Null: it is public, and seen in no role. */
const RECORDS: Record<RecordPath, UseBusinessId | null> = {
  '/businesses/:id': null,
  '/contracts/:id': by(useContract, ({ businessId }) => businessId),
  '/customers/:id': by(useCustomer, ({ businessId }) => businessId),
  '/held/:id': by(useHeldHistory, ({ held }) => held.businessId),
  '/invoices/:id': by(useInvoice, ({ invoice }) => invoice.businessId),
  '/listings/:id': null,
  '/machines/:id': by(useMachine, ({ businessId }) => businessId),
  '/maintenance/:id': by(useMaintainedMachine, ({ businessId }) => businessId),
  '/ratings/:id': null,
  '/receipts/:id': by(useReceipt, ({ businessId }) => businessId),
  '/rentals/:id': by(useRental, ({ ownerBusinessId }) => ownerBusinessId),
  '/service-plans/:id': by(usePlan, ({ businessId }) => businessId),
  '/work-orders/:id': by(useWorkOrder, ({ businessId }) => businessId),
};

/** Names after the `?` by which the form for something new says what it is for. */
const NAMED_RECORDS: Record<string, RecordPath> = {
  customerId: '/customers/:id',
  machineId: '/machines/:id',
};

export interface AddressedRecord {
  id: string;
  useBusinessId: UseBusinessId;
}

/** The record that a screen is about, given its path as the route table has it. */
export function recordAt(
  path: string,
  params: Partial<Record<string, string>>,
): AddressedRecord | undefined {
  const ownPath = /^.*?\/:id/.exec(path)?.[0] as RecordPath | undefined;
  for (const [name, kind] of Object.entries(ownPath ? { id: ownPath } : NAMED_RECORDS)) {
    const [id, useBusinessId] = [params[name], RECORDS[kind]];
    if (id && useBusinessId) return { id, useBusinessId };
  }
  return undefined;
}

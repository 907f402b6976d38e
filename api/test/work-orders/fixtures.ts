import { ok, type Owner } from '../support/accounts';

export const LABOUR = { kind: 'labour', description: 'Fit new hose', qty: 2, unitPrice: 4000 };

/** Open, with one labour line of 2 × 40.00. */
export const addWorkOrder = (owner: Owner, machine: { id: string }, fields = {}) =>
  ok(
    owner.post(`${owner.yard}/work-orders`, {
      machineId: machine.id,
      title: 'Leaking hose',
      lines: [LABOUR],
      ...fields,
    }),
  );

export async function completedWorkOrder(owner: Owner, machine: { id: string }, fields = {}) {
  const { id } = await addWorkOrder(owner, machine, fields);
  await ok(owner.post(`/work-orders/${id}/start`));
  return ok(owner.post(`/work-orders/${id}/complete`));
}

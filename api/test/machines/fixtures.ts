import { ok, type Owner } from '../support/accounts';

export const addMachine = (owner: Owner, fields = {}) =>
  ok(
    owner.post(`${owner.yard}/machines`, { name: 'Mini digger', category: 'excavator', ...fields }),
  );

export const addMaintenance = (owner: Owner, machine: { id: string }, fields: object) =>
  ok(
    owner.post(`/machines/${machine.id}/maintenance`, {
      type: 'service',
      description: 'Oil and filters',
      ...fields,
    }),
  );

/** Every row of a list, a page at a time. */
export async function allPages(account: Pick<Owner, 'get'>, path: string, query = {}) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await ok(account.get(path).query({ ...query, cursor }));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export const addPlan = (owner: Owner, machines: { id: string }[], fields: object) =>
  ok(
    owner.post(`${owner.yard}/service-plans`, {
      name: 'Oil service',
      type: 'service',
      machineIds: machines.map(({ id }) => id),
      ...fields,
    }),
  );

export const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

export const sendDocument = (owner: Owner, machine: { id: string }, fields = {}, file = PDF) =>
  owner
    .post(`/machines/${machine.id}/documents`)
    .field({ name: 'Lifting certificate', ...fields })
    .attach('file', file, 'scan.pdf');

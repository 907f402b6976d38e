import { addMachine, addMaintenance, allPages } from '../machines/fixtures';
import { ok, refusal, signUpMember, signUpOwner, useServer } from '../support';
import { addWorkOrder, completedWorkOrder, LABOUR } from './fixtures';

const server = useServer();
const WRONG_STATE = [409, 'wrong_state'];
const NOT_PERMITTED = [403, 'not_permitted'];

let owner, mechanic, operator, machine;
beforeAll(async () => {
  owner = await signUpOwner(server);
  [mechanic, operator] = [
    await signUpMember(server, owner, 'mechanic'),
    await signUpMember(server, owner, 'operator'),
  ];
});
beforeEach(async () => {
  machine = await addMachine(owner, { serial: 'SN-1', hourMeter: 500 });
});

const add = (fields = {}) => addWorkOrder(owner, machine, fields);
const path = ({ id }) => `/work-orders/${id}`;
const act = (order, step, body?, who = owner) => who.post(`${path(order)}/${step}`, body);
const machineNow = () => ok(owner.get(`/machines/${machine.id}`));
const records = () => allPages(owner, `/machines/${machine.id}/maintenance`);
const listed = async (who, query = {}) =>
  (
    await allPages(who, `${owner.yard}/work-orders`, { machineId: machine.id, limit: 2, ...query })
  ).map(({ id }) => id);

describe('the work', () => {
  it('becomes one draft invoice, linked to its order', async () => {
    const order = await completedWorkOrder(owner, machine);
    const invoices = await Promise.all([1, 2, 3].map(() => ok(act(order, 'generate-invoice'))));
    expect(new Set(invoices.map(({ id }) => id)).size).toBe(1);
    expect(invoices[0]).toMatchObject({
      state: 'draft',
      subtotal: 8000,
      sourceType: 'work_order',
      sourceId: order.id,
    });
    expect((await ok(owner.get(path(order)))).invoiceId).toBe(invoices[0].id);
  });

  it('goes from open to in progress to completed, with at least one line', async () => {
    const order = await add({ lines: [] });
    expect(await refusal(act(order, 'complete'))).toEqual(WRONG_STATE);
    await ok(act(order, 'start'));
    expect((await machineNow()).status).toBe('maintenance');
    expect(await refusal(act(order, 'complete'))).toEqual(WRONG_STATE);
    expect(await refusal(act(order, 'generate-invoice'))).toEqual(WRONG_STATE);
    const part = { kind: 'part', description: 'Oil', qty: 0.33, unitPrice: 2550 };
    expect((await ok(owner.patch(path(order), { lines: [part, part] }))).subtotal).toBe(1684);
    await ok(act(order, 'complete'));
    expect((await machineNow()).status).toBe('available');
    expect(await refusal(act(order, 'cancel'))).toEqual(WRONG_STATE);
    expect(await refusal(owner.patch(path(order), { lines: [] }))).toEqual(WRONG_STATE);
  });

  it('writes one maintenance record, however often it is completed', async () => {
    const order = await add();
    await ok(act(order, 'start'));
    expect(await refusal(act(order, 'complete', { hourMeter: 5100 }))).toEqual([
      409,
      'meter_doubtful',
    ]);
    await Promise.all([1, 2, 3].map(() => act(order, 'complete', { hourMeter: 510 })));
    expect(await records()).toMatchObject([
      { type: 'repair', cost: 8000, hourMeter: 510, workOrderId: order.id },
    ]);
  });

  it('changes what is due only when given a next date or hours', async () => {
    await addMaintenance(owner, machine, { date: '2027-01-05', nextDueDate: '2027-03-01' });
    const isDue = async () =>
      (await allPages(owner, `${owner.yard}/maintenance-due`)).some(
        ({ machineId }) => machineId === machine.id,
      );
    for (const [nextDueDate, due] of [
      [undefined, true],
      ['2027-09-01', false],
    ]) {
      const order = await add();
      await ok(act(order, 'start'));
      await ok(act(order, 'complete', { type: 'service', nextDueDate }));
      expect(await isDue()).toBe(due);
    }
  });

  it('takes a machine out of service in one step, until its last order ends', async () => {
    const takeOut = () =>
      owner.post(`/machines/${machine.id}/take-out-of-service`, { title: 'Cracked boom' });
    const answers = await Promise.all([takeOut(), takeOut()]);
    expect(answers.map(({ status }) => status < 300 || status).sort()).toEqual([409, true]);
    const {
      items: [first, ...others],
    } = await ok(owner.get(`${owner.yard}/work-orders?machineId=${machine.id}`));
    expect(others).toEqual([]);
    const second = await ok(act(await addWorkOrder(owner, machine), 'start'));
    expect(first.state).toBe('in_progress');
    await ok(act(first, 'cancel'));
    expect((await machineNow()).status).toBe('maintenance');
    await ok(owner.delete(path(second)));
    expect((await machineNow()).status).toBe('available');
  });
});

describe('an order', () => {
  it('is numbered within its business, with no twins', async () => {
    const fresh = await signUpOwner(server);
    const own = await addMachine(fresh);
    const orders = await Promise.all([1, 2, 3].map(() => addWorkOrder(fresh, own)));
    expect(orders.map(({ number }) => number).sort()).toEqual(['WO-00001', 'WO-00002', 'WO-00003']);
  });

  it("refuses a stranger's machine, a stranger, and lines past the limits", async () => {
    const stranger = await signUpOwner(server);
    for (const fields of [
      { machineId: (await addMachine(stranger)).id },
      { assigneeUserId: stranger.id },
      { lines: Array(201).fill(LABOUR) },
      { lines: [{ ...LABOUR, unitPrice: 10 ** 12 }] },
    ]) {
      const { status, body } = await owner.post(`${owner.yard}/work-orders`, {
        machineId: machine.id,
        title: 'Check',
        ...fields,
      });
      expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(fields)]);
    }
  });

  it('is found by state and assignee, and marked once overdue', async () => {
    const [late, done] = [
      await add({ assigneeUserId: mechanic.id, dueDate: '2027-03-09' }),
      await completedWorkOrder(owner, machine),
    ];
    const open = await add({ dueDate: '2027-03-10' });
    expect([late.overdue, open.overdue]).toEqual([true, false]);
    expect(await listed(owner)).toEqual([open.id, done.id, late.id]);
    expect(await listed(owner, { state: 'completed' })).toEqual([done.id]);
    expect(await listed(owner, { view: 'unfinished' })).toEqual([open.id, late.id]);
    expect(await listed(owner, { assigneeUserId: mechanic.id })).toEqual([late.id]);
  });

  it('is deleted until invoiced, and archived after', async () => {
    const [plain, billed] = [
      await completedWorkOrder(owner, machine),
      await completedWorkOrder(owner, machine),
    ];
    await ok(owner.delete(path(plain)));
    expect(await records()).toHaveLength(2);
    await ok(owner.post(`/invoices/${(await ok(act(billed, 'generate-invoice'))).id}/void`));
    expect(await refusal(owner.delete(path(billed)))).toEqual([409, 'in_use']);
    await ok(act(billed, 'archive'));
    expect([await listed(owner), await listed(owner, { view: 'archived' })]).toEqual([
      [],
      [billed.id],
    ]);
    await ok(act(billed, 'restore'));
    expect(await listed(owner)).toEqual([billed.id]);
  });

  it("keeps its prices' face value when the currency changes", async () => {
    const fresh = await signUpOwner(server);
    const order = await addWorkOrder(fresh, await addMachine(fresh));
    await ok(fresh.patch(fresh.yard, { currency: 'JPY' }));
    expect(await ok(fresh.get(path(order)))).toMatchObject({ currency: 'JPY', subtotal: 80 });
  });
});

describe('the team', () => {
  it('lets a mechanic work on their own orders, and see nothing of the invoice', async () => {
    const [own, others] = [await add({ assigneeUserId: mechanic.id }), await add()];
    expect(await listed(mechanic)).toEqual([own.id]);
    expect(await listed(mechanic, { assigneeUserId: owner.id })).toEqual([]);
    expect((await ok(mechanic.get('/notifications'))).items[0].link).toBe(path(own));
    expect(await refusal(mechanic.get(path(others)))).toEqual(NOT_PERMITTED);
    expect(await refusal(mechanic.patch(path(own), { title: 'Mine' }))).toEqual(NOT_PERMITTED);
    expect(await refusal(mechanic.delete(path(own)))).toEqual(NOT_PERMITTED);
    await ok(mechanic.patch(path(own), { lines: [LABOUR, LABOUR] }));
    await ok(act(own, 'start', {}, mechanic));
    await ok(act(own, 'complete', {}, mechanic));
    expect(await refusal(act(own, 'generate-invoice', {}, mechanic))).toEqual(NOT_PERMITTED);
    await ok(act(own, 'generate-invoice'));
    const seen = await ok(mechanic.get(path(own)));
    expect(seen.machine).toEqual({
      name: machine.name,
      unitNumber: '',
      serial: 'SN-1',
      hourMeter: 500,
      meterReadOn: '2027-03-10',
    });
    expect(JSON.stringify(seen)).not.toMatch(/invoice/i);
  });

  it("does not save the office's lines over a mechanic's newer ones", async () => {
    const order = await add({ assigneeUserId: mechanic.id });
    const change = (who, lines) => who.patch(path(order), { lines, expectedLines: order.lines });
    await ok(change(mechanic, [LABOUR, LABOUR]));
    expect(await refusal(change(owner, []))).toEqual([409, 'edit_conflict']);
    expect((await ok(owner.get(path(order)))).lines).toEqual([LABOUR, LABOUR]);
  });

  it('lets an operator only read', async () => {
    const order = await add({ assigneeUserId: operator.id });
    expect((await ok(operator.get(path(order)))).id).toBe(order.id);
    expect(await refusal(act(order, 'start', {}, operator))).toEqual(NOT_PERMITTED);
    expect(await refusal(operator.patch(path(order), { lines: [] }))).toEqual(NOT_PERMITTED);
  });

  it('unassigns the unfinished orders of someone who is removed', async () => {
    const leaver = await signUpMember(server, owner, 'mechanic');
    const assigned = { assigneeUserId: leaver.id };
    const [open, done] = [await add(assigned), await completedWorkOrder(owner, machine, assigned)];
    await ok(owner.delete(`/memberships/${leaver.membership.id}`));
    expect((await ok(owner.get(path(open)))).assigneeUserId).toBeNull();
    expect((await ok(owner.get(path(done)))).assigneeUserId).toBe(leaver.id);
    expect(await refusal(leaver.get(path(done)))).toEqual(NOT_PERMITTED);
  });
});

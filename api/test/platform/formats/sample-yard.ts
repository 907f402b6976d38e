import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { ok, PASSWORD, signUp, signUpMember, signUpOwner } from '../../support/accounts';

const line = (unitPrice, qty = 1) => ({ description: 'Haulage', qty, unitPrice });

/** One of everything that a migration could get wrong. `on` moves the server's clock to a day. */
export async function fillSampleYard(server, on: (day: string) => void) {
  on('2026-10-01');
  const owner = await signUpOwner(server, {
    name: 'Sample Yard',
    timeZone: 'America/Chicago',
    address: '1 Quarry Road',
    taxNumber: 'TX-1',
    howToPay: 'By transfer',
  });
  const callers = {
    owner,
    manager: await signUpMember(server, owner, 'manager'),
    mechanic: await signUpMember(server, owner, 'mechanic'),
    operator: await signUpMember(server, owner, 'operator'),
    renter: await signUp(server, 'Ridge Civil'),
    secondRenter: await signUp(server, 'Besançon Terrassement'),
    neverApproved: await signUp(server, 'Hopeful Homes'),
    yenOwner: await signUpOwner(server, { name: 'Yen Yard', currency: 'JPY', taxRatePct: 8 }),
  };
  const { renter, secondRenter, mechanic, yenOwner } = callers;
  const leaver = await signUp(server, 'Gone Groundworks');
  const { yard } = owner;
  const post = (path, body?) => ok(owner.post(path, body));

  const keyedWrites = [];
  async function keyed(caller, path, body) {
    const key = randomUUID();
    const answer = await ok(callers[caller].post(path, body).set('Idempotency-Key', key));
    keyedWrites.push({ caller, path, body, key, answer });
    return answer;
  }

  const machines: Record<string, string> = {};
  for (const category of ['excavator', 'loader', 'crane', 'truck', 'generator', 'other']) {
    const fields = { dailyRate: 15000, deposit: 20000, hourMeter: 100, listed: true };
    const name = `Sample ${category}`;
    machines[category] = (await post(`${yard}/machines`, { name, category, ...fields })).id;
  }
  const { excavator, loader, crane, truck, generator, other } = machines;
  await ok(
    owner.patch(`/machines/${loader}`, { deposit: 0, pin: { latitude: 41, longitude: -93 } }),
  );
  for (const background of ['orange', 'teal']) {
    const image = sharp({ create: { width: 32, height: 24, channels: 3, background } }).png();
    await ok(
      owner.post(`/machines/${excavator}/photos`).attach('file', await image.toBuffer(), 'a.png'),
    );
  }
  const service = { date: '2026-10-01', type: 'service', description: 'Oil', cost: 12000 };
  await keyed('owner', `/machines/${excavator}/maintenance`, {
    ...service,
    hourMeter: 101,
    nextDueHours: 351,
  });
  await post(`/machines/${crane}/maintenance`, {
    ...service,
    type: 'inspection',
    nextDueDate: '2026-12-01',
  });

  const rentals: Record<string, string> = {};
  const invoices: Record<string, string> = {};
  const step = (name, action, body?) => post(`/rentals/${rentals[name]}/${action}`, body);
  const bill = (name, action, body?) => post(`/invoices/${invoices[name]}/${action}`, body);
  async function ask(name, caller, machineId, startDate, endDate) {
    rentals[name] = (
      await keyed(caller, '/rentals', { machineId, startDate, endDate, note: name })
    ).id;
  }
  async function goOut(name, account, machineId, startDate, endDate) {
    on(startDate);
    rentals[name] = (
      await ok(account.post('/rentals', { machineId, startDate, endDate, note: name }))
    ).id;
    await step(name, 'approve');
    await step(name, 'check-out');
  }
  async function comeBack(name, day, body?) {
    on(day);
    invoices[name] = (await step(name, 'return', body)).invoiceId;
  }
  async function sendAndPay(name) {
    const { total } = await bill(name, 'send');
    return bill(name, 'payments', { amount: total, method: 'bank_transfer', reference: 'TR 7' });
  }
  const rate = (name, account, stars) =>
    ok(account.post(`/rentals/${rentals[name]}/rating`, { stars, comment: `${stars} stars` }));

  await goOut('depositSettled', renter, excavator, '2026-10-02', '2026-10-04');
  await comeBack('depositSettled', '2026-10-04', { hourMeter: 120 });
  await bill('depositSettled', 'send');
  const first = `/invoices/${invoices.depositSettled}`;
  await keyed('owner', `${first}/payments`, { amount: 30000, method: 'cash' });
  await ok(renter.post(`${first}/card-payments`, { amount: 41500, cardToken: 'test_declined' }));
  await keyed('renter', `${first}/card-payments`, { amount: 41500, cardToken: 'test_ok' });
  await bill('depositSettled', 'settle-deposit', { amount: 15000, reason: 'A cracked lamp' });
  const rating = await rate('depositSettled', renter, 4);
  await ok(owner.put(`/ratings/${rating.id}/reply`, { text: 'Thank you' }));

  await goOut('extraDaysCharged', secondRenter, excavator, '2026-10-06', '2026-10-08');
  await comeBack('extraDaysCharged', '2026-10-10', { chargeExtraDays: true });
  await sendAndPay('extraDaysCharged');
  const edited = await rate('extraDaysCharged', secondRenter, 2);
  await ok(secondRenter.patch(`/ratings/${edited.id}`, { stars: 3 }));

  await goOut('extraDaysWaived', renter, excavator, '2026-10-12', '2026-10-13');
  await comeBack('extraDaysWaived', '2026-10-15', { chargeExtraDays: false });
  await bill('extraDaysWaived', 'send');
  await bill('extraDaysWaived', 'payments', { amount: 10000, method: 'cash' });

  await goOut('renterDeleted', leaver, loader, '2026-10-16', '2026-10-17');
  await comeBack('renterDeleted', '2026-10-17');
  await sendAndPay('renterDeleted');
  await rate('renterDeleted', leaver, 5);
  await ok(leaver.post('/me/delete', { password: PASSWORD }));

  await goOut('backEarly', renter, loader, '2026-10-20', '2026-10-29');
  await comeBack('backEarly', '2026-10-22');
  await sendAndPay('backEarly');
  await bill('backEarly', 'credits', { amount: 30000, reason: 'Back early' });
  await ok(renter.delete(`/ratings/${(await rate('backEarly', renter, 1)).id}`));
  await step('backEarly', 'archive');

  await goOut('reissued', secondRenter, crane, '2026-11-02', '2026-11-03');
  await comeBack('reissued', '2026-11-03');
  await bill('reissued', 'send');
  invoices.replaced = (await bill('reissued', 'void', { reason: 'Wrong address' })).id;
  invoices.reissued = (await bill('replaced', 'reissue')).id;
  await bill('reissued', 'send');

  await goOut('voided', renter, crane, '2026-11-05', '2026-11-06');
  await comeBack('voided', '2026-11-06');
  await bill('voided', 'void');

  await goOut('discounted', renter, loader, '2026-11-09', '2026-11-12');
  await comeBack('discounted', '2026-11-12');
  const lines = [{ kind: 'hire', description: 'Hire', qty: 4, unitPrice: 12500 }, line(5000)];
  await ok(owner.patch(`/invoices/${invoices.discounted}`, { lines }));
  await sendAndPay('discounted');

  await goOut('paidThenReversed', secondRenter, loader, '2026-11-20', '2026-11-21');
  await comeBack('paidThenReversed', '2026-11-21');
  const bounced = await sendAndPay('paidThenReversed');

  async function draft(name, customer, ...lines) {
    invoices[name] = (await keyed('owner', `${yard}/invoices`, { ...customer, lines })).id;
  }
  await draft(
    'straightApostrophe',
    { customerName: "O'Dell Paving", customerDetails: '2 Mill Lane' },
    line(10000),
  );
  await draft('curlyApostrophe', { customerName: 'O’Dell paving' }, line(3333, 1.5));
  await draft('fullyCredited', { customerName: "o'dell  PAVING" }, line(4000));
  await draft('linkedByHand', { customerUserId: renter.id }, line(7000));
  await draft('namesakeOfAccount', { customerName: 'Ridge Civil', taxRatePct: 0 }, line(900));
  for (const name of Object.keys(invoices).slice(-5)) await bill(name, 'send');
  await bill('fullyCredited', 'credits', { amount: 4000, reason: 'Not delivered' });
  await draft('draftToNewName', { customerName: 'Unsent Works' }, line(100));
  await draft('blankDraft', {});
  const inYen = { customerName: "O'Dell Paving", lines: [line(12345)] };
  invoices.inYen = (await ok(yenOwner.post(`${yenOwner.yard}/invoices`, inYen))).id;
  await ok(yenOwner.post(`/invoices/${invoices.inYen}/send`));

  await goOut('drafted', renter, excavator, '2026-12-01', '2026-12-02');
  await comeBack('drafted', '2026-12-02');
  await post(`/payments/${bounced.id}/reverse`, { reason: 'Recalled by the bank' });
  await goOut('overdue', secondRenter, crane, '2026-12-03', '2026-12-05');
  await ask('lapsed', 'neverApproved', loader, '2026-12-04', '2026-12-05');
  await goOut('active', renter, excavator, '2026-12-09', '2026-12-15');
  await ask('approved', 'renter', loader, '2026-12-20', '2026-12-22');
  await ask('requested', 'neverApproved', loader, '2026-12-22', '2026-12-24');
  await ask('declined', 'neverApproved', truck, '2026-12-20', '2026-12-21');
  await ask('cancelledByYard', 'renter', truck, '2026-12-26', '2026-12-27');
  await ask('machineDeleted', 'renter', other, '2026-12-26', '2026-12-27');
  await step('approved', 'approve');
  await step('declined', 'decline', { reason: 'In the workshop' });
  await step('cancelledByYard', 'approve');
  await step('cancelledByYard', 'cancel', { reason: 'No driver' });
  await ok(renter.post(`/rentals/${rentals.machineDeleted}/cancel`));
  await ok(owner.delete(`/machines/${other}`));
  await ok(owner.patch(`/machines/${excavator}`, { dailyRate: 17500 }));
  await post(`/machines/${generator}/archive`);
  await post(`/machines/${loader}/blocks`, {
    startDate: '2027-01-04',
    endDate: '2027-01-05',
    reason: 'Paint',
  });

  const workOrders: Record<string, string> = {};
  for (const [title, actions] of Object.entries({
    invoiced: ['start', 'complete', 'generate-invoice'],
    completed: ['start', 'complete'],
    cancelled: ['cancel'],
    inProgress: ['start'],
    open: [],
  })) {
    const lines = [
      { kind: 'labour', description: 'Fitting', qty: 2, unitPrice: 4000 },
      { kind: 'part', description: 'Hose', qty: 1, unitPrice: 2599 },
    ];
    const order = { machineId: truck, title, assigneeUserId: mechanic.id, lines };
    workOrders[title] = (await post(`${yard}/work-orders`, order)).id;
    for (const action of actions) await post(`/work-orders/${workOrders[title]}/${action}`);
  }

  on('2026-12-10');
  const businesses = { business: owner.business.id, yenBusiness: yenOwner.business.id };
  return { callers, keyedWrites, ids: { ...businesses, machines, rentals, invoices, workOrders } };
}

import fc from 'fast-check';
import { problemsFound } from '../billing/books';
import { ok, refusal, signUp, signUpOwner, useServer } from '../support';
import { addListing, CARD, counterOf, day, rentalIn } from './fixtures';

const server = useServer();
const WRONG_STATE = [409, 'wrong_state'];
const INVALID = [400, 'invalid'];
const DELIVERY = { description: 'Delivery', qty: 1, unitPrice: 10000 };

let owner, at;
beforeEach(async () => {
  owner = await signUpOwner(server);
  at = await counterOf(server, owner);
});

const invoice = ({ id }, step, body?) => owner.post(`/invoices/${id}/${step}`, body);
const billOf = ({ invoiceId }) => ok(owner.get(`/invoices/${invoiceId}`));
const isLive = ({ state }) => state !== 'void';
const subtotals = async (contract) =>
  (await at.contract(contract)).invoices.filter(isLive).map(({ subtotal }) => subtotal);
const listed = async (view) =>
  (await ok(owner.get(`${owner.yard}/rentals`).query({ view }))).items.map(({ id }) => id);
const sum = (amounts) => amounts.reduce((a, b) => a + b, 0);

describe('a counter hire', () => {
  it('is billed in cycles, each for what the others left', async () => {
    const contract = await at.out(42, 1, { reference: 'PO 7' });
    expect(await ok(at.bill(contract, 9))).toMatchObject({
      note: 'Contract RC-00001\nOrder number: PO 7',
      lines: [
        {
          kind: 'hire',
          description: 'Mini digger, 10 Mar – 18 Mar 2027, weekly rate',
          qty: 1,
          unitPrice: 30000,
        },
        {
          kind: 'hire',
          description: 'Mini digger, 10 Mar – 18 Mar 2027, daily rate',
          qty: 2,
          unitPrice: 10000,
        },
      ],
    });
    expect((await ok(at.bill(contract, 28))).lines[0].description).toBe(
      'Mini digger, 10 Mar – 6 Apr 2027: 1 four-week period at $800.00, less $500.00 billed before',
    );
    expect(await refusal(at.bill(contract, 28))).toEqual(WRONG_STATE);
    for (const through of [27, 43])
      expect(await refusal(at.bill(contract, through))).toEqual(INVALID);
    await at.back(contract.rentals[0], 42);
    expect(await subtotals(contract)).toEqual([50000, 30000, 60000]);
  });

  it('has its hire and charges freed by a void', async () => {
    const contract = await at.out(42, 1, { charges: [DELIVERY] });
    const first = await ok(at.bill(contract, 9));
    await ok(invoice(first, 'void'));
    expect((await ok(at.bill(contract, 10))).subtotal).toBe(70000);
    expect(await refusal(invoice(first, 'reissue'))).toEqual(WRONG_STATE);
  });

  it('does not take back a discount', async () => {
    const contract = await at.out(42);
    const first = await ok(at.bill(contract, 9));
    await ok(
      owner.patch(`/invoices/${first.id}`, { lines: [{ ...first.lines[0], unitPrice: 45000 }] }),
    );
    await at.back(contract.rentals[0], 10);
    expect(await subtotals(contract)).toEqual([45000, 10000]);
  });

  it('is claimed again by a reissue, once', async () => {
    const contract = await at.out(42);
    const first = await ok(at.bill(contract, 9));
    await ok(at.bill(contract, 28));
    await ok(invoice(first, 'void'));
    expect((await ok(invoice(first, 'reissue'))).id).toBe((await ok(invoice(first, 'reissue'))).id);
    await at.back(contract.rentals[0], 42);
    expect(await subtotals(contract)).toEqual([30000, 50000, 60000]);
  });

  it('is reissued past a later invoice that is void too, but never beside it', async () => {
    const contract = await at.out(42);
    const voided = async (through) => ok(invoice(await ok(at.bill(contract, through)), 'void'));
    const [first, second] = [await voided(9), await voided(10)];
    await ok(invoice(first, 'reissue'));
    expect(await refusal(invoice(second, 'reissue'))).toEqual(WRONG_STATE);
    await at.back(contract.rentals[0], 10);
    expect(await subtotals(contract)).toEqual([50000, 10000]);
  });

  it('drafts what is left when its last rental is cancelled, at the figure shown', async () => {
    const machines = [await at.machine(), await at.machine()];
    const contract = await ok(at.ask(machines, 9, { charges: [DELIVERY] }));
    const [used, unwanted] = contract.rentals;
    await ok(at.act(used, 'check-out'));
    await at.back(used, 2);
    const cancel = (shown) => at.act(unwanted, 'cancel').set('If-Shown', `billTotal=${shown}`);
    expect(await refusal(cancel(0))).toEqual([409, 'edit_conflict']);
    expect(await subtotals(contract)).toEqual([]);
    await ok(cancel(33000));
    expect(await subtotals(contract)).toEqual([30000]);
    await at.pay(await billOf(await at.rental(used)));
    expect((await at.contract(contract)).rentals).toMatchObject([
      { state: 'completed' },
      { state: 'cancelled', invoiced: 0 },
    ]);
  });

  it('completes with no draft when nothing is left', async () => {
    const contract = await at.out(28);
    const prepaid = await ok(at.bill(contract, 21));
    await at.pay(prepaid);
    const returned = await at.back(contract.rentals[0], 28);
    expect(returned).toMatchObject({
      state: 'completed',
      invoiceId: prepaid.id,
      invoiced: 88000,
      owed: 0,
    });
    expect((await ok(at.act(returned, 'generate-invoice'))).id).toBe(prepaid.id);
    expect(await refusal(at.bill(contract, 28))).toEqual(WRONG_STATE);
  });

  it('is charged to the day that it came back, or to the day named', async () => {
    const contract = await at.out(9, 2);
    const [late, waived] = contract.rentals;
    expect(await at.back(late, 3, { on: day(2) })).toMatchObject({
      returnedOn: day(2),
      toBill: 20000,
      invoiceId: null,
    });
    expect(await listed('unsent')).toEqual([late.id]);
    expect(await refusal(owner.delete(`/machines/${late.machineId}`))).toEqual([409, 'in_use']);
    for (const last of [0, 10])
      expect(await refusal(at.act(waived, 'return', { billThrough: day(last) }))).toEqual(INVALID);
    await at.back(waived, 3, { billThrough: day(1) });
    expect(await subtotals(contract)).toEqual([30000]);
  });

  it("takes its customer's tax rate, terms and address, and never bills its deposit", async () => {
    const exempt = await counterOf(server, owner, {
      taxRatePct: 0,
      daysToPay: 30,
      address: '1 Mill Lane',
    });
    const { rentals } = await ok(
      exempt.ask([await at.machine({ deposit: 50000 })], 2, { checkOut: true }),
    );
    const draft = await billOf(await at.back(rentals[0], 2));
    expect(await at.send(draft)).toMatchObject({
      tax: 0,
      total: 20000,
      dueDate: day(32),
      customerDetails: '1 Mill Lane',
    });
  });

  it('bills each charge once, whether or not the billed ones are sent back', async () => {
    const contract = await at.out(9, 1, { charges: [DELIVERY] });
    const edit = (...charges) => owner.patch(`/contracts/${contract.id}`, { charges });
    const fuel = { description: 'Fuel', qty: 2, unitPrice: 2500 };
    await ok(at.bill(contract, 9));
    expect(await refusal(edit({ ...DELIVERY, unitPrice: 1 }))).toEqual(WRONG_STATE);
    for (const charges of [[DELIVERY, fuel], [fuel]]) {
      expect((await ok(edit(...charges))).charges).toMatchObject([
        { ...DELIVERY, billed: true },
        { ...fuel, billed: false },
      ]);
    }
    const second = await ok(at.bill(contract, 9));
    expect(second.subtotal).toBe(5000);
    await ok(invoice(second, 'void'));
    await ok(edit({ ...fuel, qty: 3 }));
    expect(await refusal(invoice(second, 'reissue'))).toEqual(WRONG_STATE);
  });
});

describe('what was billed beyond the price', () => {
  async function prepaid(count) {
    const contract = await at.out(28, count);
    const bill = await ok(at.bill(contract, 28));
    await at.pay(bill);
    return { ...contract, bill };
  }

  it('is offered once, and not set against a machine that was late', async () => {
    const contract = await prepaid(2);
    const [early, late] = contract.rentals;
    expect(await at.back(early, 7)).toMatchObject({ overBilled: 50000, creditOffer: 50000 });
    await at.back(late, 35);
    expect([await subtotals(contract), await listed('overBilled')]).toEqual([
      [160000, 30000],
      [early.id],
    ]);
    expect((await ok(owner.get(`/rentals/${early.id}/credit-offer`))).credits).toMatchObject([
      { invoice: { id: contract.bill.id, paid: 176000 }, amount: 50000 },
    ]);
    expect(await ok(at.act(early, 'credit-offer/take'))).toMatchObject({
      overBilled: 50000,
      creditOffer: 0,
    });
    expect(await billOf({ invoiceId: contract.bill.id })).toMatchObject({
      credited: 55000,
      paid: 121000,
    });
    expect(await refusal(at.act(early, 'credit-offer/take'))).toEqual(WRONG_STATE);
    expect(await listed('overBilled')).toEqual([]);
  });

  it('is settled by a dismissal, or by an ordinary credit of that amount', async () => {
    const { rentals, bill } = await prepaid(2);
    for (const rental of rentals) await at.back(rental, 7);
    await ok(invoice(bill, 'credits', { amount: 50000, reason: 'Back early' }));
    expect(await listed('overBilled')).toEqual([rentals[1].id]);
    await ok(at.act(rentals[1], 'credit-offer/dismiss'));
    expect(await listed('overBilled')).toEqual([]);
  });

  it('goes back for each cancelled machine, up to what was really invoiced', async () => {
    const contract = await ok(at.ask([await at.machine(), await at.machine()], 28));
    const bill = await ok(at.bill(contract, 28));
    await ok(
      owner.patch(`/invoices/${bill.id}`, {
        lines: bill.lines.map((line) => ({ ...line, unitPrice: 60000 })),
      }),
    );
    await at.send(bill);
    await ok(invoice(bill, 'credits', { amount: 20000, reason: 'Goodwill' }));
    for (const rental of contract.rentals) {
      expect(await ok(at.act(rental, 'cancel'))).toMatchObject({
        overBilled: 80000,
        creditOffer: 50000,
      });
      await ok(at.act(rental, 'credit-offer/take'));
    }
    expect((await at.contract(contract)).owed).toBe(0);
  });
});

describe('a swap', () => {
  it.each([undefined, 4, 9])(
    'is one price, shared by days, when billed through day %s first',
    async (through) => {
      const contract = await at.out(9);
      const [first] = contract.rentals;
      if (through) await at.pay(await ok(at.bill(contract, through)));
      at.onDay(5);
      const second = await ok(
        at.act(first, 'swap', {
          machineId: (await at.machine({ dailyRate: 99900, deposit: 1 })).id,
        }),
      );
      expect(second).toMatchObject({
        state: 'active',
        checkedOutOn: day(5),
        ...CARD,
        deposit: 0,
        contractId: contract.id,
      });
      expect([(await at.rental(first)).state, (await subtotals(contract)).length]).toEqual([
        'returned',
        through ? 1 : 0,
      ]);
      const returned = await at.back(second, 9);
      if (returned.invoiceState === 'draft') await at.pay({ id: returned.invoiceId });
      expect(sum(await subtotals(contract))).toBe(50000);
      expect([await at.earned(first), await at.earned(second)]).toEqual([22222, 27778]);
      expect((await at.contract(contract)).rentals.map(({ state }) => state)).toEqual([
        'completed',
        'completed',
      ]);
    },
  );

  it.each([
    ['Lift', /^Lift, \d/],
    ['Boom', /^Lift, then Boom, \d/],
  ])('of a Lift for a %s gives each name once on the bill', async (name, described) => {
    const contract = await ok(at.ask([await at.machine({ name: 'Lift' })], 9, { checkOut: true }));
    await ok(at.act(contract.rentals[0], 'swap', { machineId: (await at.machine({ name })).id }));
    expect((await ok(at.bill(contract, 1))).lines[0].description).toMatch(described);
  });

  it('for a machine that is taken changes nothing', async () => {
    const [first] = (await at.out(9)).rentals;
    const [{ machineId }] = (await ok(at.ask([await at.machine()], 9))).rentals;
    expect(await refusal(at.act(first, 'swap', { machineId }))).toEqual([409, 'date_conflict']);
    expect((await at.rental(first)).state).toBe('active');
  });
});

describe('a marketplace rental', () => {
  const rent = async (state, fields = {}) =>
    rentalIn(state, owner, await signUp(server), await addListing(owner, fields));

  it('can be prepaid to its end, and its deposit goes on the draft made at return', async () => {
    const active = await rent('active', CARD);
    const contract = { id: active.contractId };
    at.onDay(9);
    expect(await refusal(at.bill(contract, 4))).toEqual(INVALID);
    await ok(at.bill(contract, 3));
    const returned = await at.back(active, 9, { chargeExtraDays: true });
    expect([returned.subtotal, await subtotals(contract)]).toEqual([70000, [30000, 40000]]);
  });

  it('that is prepaid in full is not due to bill, and completes with no bill for its deposit', async () => {
    const active = await rent('active', CARD);
    const contract = { id: active.contractId };
    await ok(at.act(active, 'extend', { endDate: day(7) }));
    await at.pay(await ok(at.bill(contract, 4)));
    at.onDay(40);
    expect(await listed('dueToBill')).toEqual([]);
    expect((await at.back(active, 40)).state).toBe('completed');
    expect(await subtotals(contract)).toEqual([30000]);
  });

  it('bills its deposit less the receipts that stand, and what is held waits on Today', async () => {
    const active = await rent('active');
    const { contractId, customerId } = active;
    const receive = (amount) =>
      ok(owner.post(`/customers/${customerId}/receipts`, { amount, method: 'cheque', contractId }));
    await receive(15000);
    await ok(owner.post(`/receipts/${(await receive(5000)).id}/reverse`, { reason: 'Bounced' }));
    const waiting = async () => (await ok(owner.get(`${owner.yard}/today`))).depositsHeld;
    expect(await waiting()).toBe(0);
    expect((await billOf(await at.back(active, 3))).subtotal).toBe(50000);
    expect(await waiting()).toBe(1);
    expect((await ok(owner.get(`${owner.yard}/contracts?view=depositHeld`))).items).toMatchObject([
      { id: contractId, held: 15000 },
    ]);
    await ok(owner.post(`/contracts/${contractId}/dismiss-deposit`));
    expect(await waiting()).toBe(0);
  });

  it('keeps its earnings when a kept deposit is given back by credit', async () => {
    const rental = await rent('completed');
    const bill = { id: rental.invoiceId };
    await ok(invoice(bill, 'settle-deposit', { amount: 0, reason: 'Dent' }));
    await ok(invoice(bill, 'credits', { amount: 20000, reason: 'The dent was old' }));
    expect(await at.earned(rental)).toBe(45000);
  });

  it('says what is owed after a reversal, and is listed again after a void', async () => {
    const rental = await rent('completed');
    const bill = await billOf(rental);
    await ok(owner.post(`/payments/${bill.payments[0].id}/reverse`, { reason: 'Bounced' }));
    expect(await at.rental(rental)).toMatchObject({ invoiced: 71500, owed: 71500 });
    await ok(invoice(bill, 'void'));
    expect(await at.rental(rental)).toMatchObject({ invoiced: 0, toBill: 45000, total: 71500 });
    expect([await listed('unsent'), await at.earned(rental)]).toEqual([[rental.id], 0]);
  });
});

it('bills no day twice and misses none, whatever happens in whatever order', async () => {
  const prices = [0];
  for (let days = 1; days <= 200; days++) {
    const after = (block) => prices[Math.max(0, days - block)];
    prices.push(Math.min(after(1) + 10000, after(7) + 30000, after(28) + 80000));
  }
  const kinds = [
    'wait',
    'wait',
    'bill',
    'bill',
    'bill',
    'void',
    'void',
    'reissue',
    'reissue',
    'swap',
    'extend',
    'return',
    'check-out',
    'cancel',
  ];
  const statesFor = {
    'check-out': ['approved'],
    cancel: ['approved'],
    extend: ['approved', 'active'],
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(11)), {
    minLength: 14,
    maxLength: 14,
  });
  const done = new Set();

  const property = fc.asyncProperty(fc.integer({ min: 1, max: 40 }), steps, async (last, walk) => {
    let today = 1;
    at.onDay(today);
    let contract = await ok(
      at.ask([await at.machine(), await at.machine()], last, { charges: [DELIVERY] }),
    );
    await ok(at.act(contract.rentals[0], 'check-out'));
    for (const [kind, n] of walk) {
      contract = await at.contract(contract);
      const oneOf = (records, ...states) => {
        const fit = records.filter(({ state }) => states.includes(state));
        return fit[n % fit.length];
      };
      const rental = oneOf(contract.rentals, ...(statesFor[kind] ?? ['active']));
      const bill = oneOf(contract.invoices, kind === 'void' ? 'draft' : 'void');
      let request;
      if (kind === 'wait') at.onDay((today += n));
      else if (kind === 'bill') request = at.bill(contract, today + (n % 3) * n);
      else if (kind === 'void' || kind === 'reissue') request = bill && invoice(bill, kind);
      else if (kind === 'swap')
        request = rental && at.act(rental, kind, { machineId: (await at.machine()).id });
      else
        request =
          rental && at.act(rental, kind, kind === 'extend' ? { endDate: day(last + n) } : {});
      const status = (await request)?.status ?? 0;
      expect(status).toBeLessThan(500);
      if (request && status < 300) done.add(kind);
    }

    for (const rental of (await at.contract(contract)).rentals) {
      if (rental.state === 'active') await ok(at.act(rental, 'return'));
      if (rental.state === 'approved') await ok(at.act(rental, 'cancel'));
    }
    await ok(at.act(contract.rentals[0], 'generate-invoice'));
    for (const draft of (await at.contract(contract)).invoices.filter(isLive)) await at.pay(draft);
    for (const rental of (await at.contract(contract)).rentals) {
      if (rental.creditOffer > 0) await ok(at.act(rental, 'credit-offer/take'));
    }

    const { rentals, invoices } = await at.contract(contract);
    const daysOut = ({ id, checkedOutOn }) => {
      const { returnedOn } = rentals.findLast((each) => (each.pricedWithId ?? each.id) === id);
      return returnedOn ? (Date.parse(returnedOn) - Date.parse(checkedOutOn)) / 86_400_000 + 1 : 0;
    };
    expect(
      sum(
        invoices
          .filter(isLive)
          .map(({ subtotal, creditedSubtotal }) => subtotal - creditedSubtotal),
      ),
    ).toBe(DELIVERY.unitPrice + sum(rentals.slice(0, 2).map((rental) => prices[daysOut(rental)])));
    expect(rentals.filter(({ state }) => state !== 'completed' && state !== 'cancelled')).toEqual(
      [],
    );
  });
  await fc.assert(property, { seed: 17, numRuns: 15, endOnFailure: true });
  expect([...done, 'wait'].sort()).toEqual([...new Set(kinds)].sort());
  expect(await problemsFound(server)).toEqual([]);
}, 240_000);

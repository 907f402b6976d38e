import request from 'supertest';
import { runTask } from '../../src/cli/tasks';
import { clientOf, ok, PASSWORD } from '../support';
import { STORED_EARLIER } from '../support/answer-check';
import { RELEASES, useRelease } from './formats/releases';

const STORED = RELEASES.flatMap((version) => [
  ['backup', version] as const,
  ['data folder', version] as const,
]);

describe.each(STORED)('the %s of %s', (form, version) => {
  const { server, callers, ids, answers, keyedWrites } = useRelease(version, form);

  const expectToVerify = async () =>
    expect(await runTask(server.app, { name: 'verify', argument: '' })).toMatchObject({ ok: true });

  it('knows the repeat of a write that was made before the upgrade', async () => {
    expect(keyedWrites.length).toBeGreaterThan(10);
    for (const { caller, path, body, key, answer } of keyedWrites) {
      const headers = { 'Idempotency-Key': key, [STORED_EARLIER]: version };
      const again = await ok(callers[caller].post(path, body).set(headers));
      expect(again.id).toBe(answer.id);
    }
  });

  it('gives every figure and seal that the release gave', async () => {
    expect(answers.length).toBeGreaterThan(100);
    // Read at 100 h and then 101 h on its first day. These releases counted from the lower one.
    const corrected = {
      [`/machines/${ids.machines.excavator}/figures`]: { hoursRun: 19, costPerHour: 632 },
      // One of its invoices has a charge of 50.00, which these releases counted as hire.
      [`/machines/${ids.machines.loader}/figures`]: {
        last12Months: { daysOnHire: 11, hireBilled: 230000, maintenanceCost: 0 },
      },
    };
    for (const { caller, path, body } of answers)
      expect({ [path]: await ok(callers[caller].get(path)) }).toMatchObject({
        [path]: corrected[path] ? { ...body, ...corrected[path] } : body,
      });
  });

  it('keeps passwords and photos', async () => {
    const { owner } = callers;
    await ok(clientOf(server).post('/auth/sign-in', { email: owner.email, password: PASSWORD }));
    const { photos } = await ok(owner.get(`/machines/${ids.machines.excavator}`));
    expect(photos).toHaveLength(2);
    for (const photo of photos)
      await request(server.url)
        .get(photo)
        .expect(200)
        .expect('Content-Type', /^image/);
  });

  it('verifies', expectToVerify);

  it('bills a rental that was out at its agreed price, under the next number', async () => {
    const { owner, renter } = callers;
    const { count } = (await ok(owner.get(`/businesses/${ids.business}/invoice-totals`)))
      .byCurrency[0];
    const rental = `/rentals/${ids.rentals.active}`;
    const invoice = `/invoices/${(await ok(owner.post(`${rental}/return`))).invoiceId}`;
    expect(await ok(owner.post(`${invoice}/send`))).toMatchObject({
      number: `INV-000${count + 1}`,
      total: 137500,
    });
    await ok(owner.post(`${invoice}/payments`, { amount: 137500, method: 'cash' }));
    await ok(renter.post(`${rental}/rating`, { stars: 5 }));
    await expectToVerify();
  });

  it('adds to a history that the release sealed', async () => {
    const invoice = `/invoices/${ids.invoices.extraDaysWaived}`;
    await ok(callers.owner.post(`${invoice}/payments`, { amount: 45000, method: 'cash' }));
    await ok(callers.owner.post(`${invoice}/settle-deposit`, { amount: 20000 }));
    const rental = await ok(callers.renter.get(`/rentals/${ids.rentals.extraDaysWaived}`));
    expect(rental.state).toBe('completed');
    await expectToVerify();
  });
});

import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { JwtService } from '@nestjs/jwt';
import { AccountService } from '../../src/auth/account.service';
import { PasswordResetService } from '../../src/auth/password-reset.service';
import { MIGRATIONS_DIR } from '../../src/database/migrate';
import { clientOf, NOW, ok, PASSWORD, refusal, signUp, signUpOwner, useServer } from '../support';
import { newPhone, printedCode } from './fixtures';

const server = useServer();
const post = (path, body) => clientOf(server).post(path, body);
const after = (minutes) => server.setClock(new Date(Date.parse(NOW) + minutes * 60_000).toJSON());
const statuses = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, send))).map(({ status }) => status).sort();
const times = (count, status) => Array(count).fill(status);
const signIn = (email, password, from = '127.0.0.9') =>
  post('/auth/sign-in', { email, password }).set('X-Forwarded-For', from);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function textedCode(phone) {
  await post('/auth/phone/request', { phone }).expect(204);
  return printedCode(server, phone);
}

describe('email and password', () => {
  it('ignores case and outer spaces in an address, and refuses it a second time', async () => {
    const account = { email: ' Ann@Example.COM ', password: PASSWORD, displayName: 'Ann' };
    const { user } = await ok(post('/auth/sign-up', account));
    expect(Object.keys(user)).toEqual([
      'id',
      'email',
      'emailVerified',
      'displayName',
      'phone',
      'createdAt',
    ]);
    expect(user.email).toBe('ann@example.com');
    expect((await ok(signIn('ANN@example.com', PASSWORD))).user).toEqual(user);
    expect(await refusal(post('/auth/sign-up', account))).toEqual([409, 'already_exists']);
  });

  it.each([
    ['seven77', 400],
    ['eight888', 201],
    ['é'.repeat(36), 201],
    [`${'é'.repeat(36)}a`, 400],
    ['with a \u0000 in it', 400],
  ])('answers a new password %j with %i', async (password, status) => {
    const email = `${randomUUID()}@example.com`;
    expect((await post('/auth/sign-up', { email, password, displayName: 'A' })).status).toBe(
      status,
    );
  });

  it('answers alike for a wrong password and an unknown address', async () => {
    const { email } = await signUp(server);
    const wrong = await signIn(email, 'not the password').expect(401);
    expect((await signIn('nobody@example.com', PASSWORD).expect(401)).body).toEqual(wrong.body);
  });

  it('signs out one device only', async () => {
    const account = await signUp(server);
    const { token } = await ok(signIn(account.email, PASSWORD));
    await account.post('/auth/sign-out').expect(204);
    expect(await refusal(account.get('/me'))).toEqual([401, 'unauthenticated']);
    await clientOf(server, token).get('/me').expect(200);
  });

  it('takes no token made from what the database holds', async () => {
    const { id: sub } = await signUp(server);
    const [{ id: sid }] = await server.sql('SELECT id FROM sessions WHERE user_id = $1', [sub]);
    await clientOf(server, server.app.get(JwtService).sign({ sub, sid })).get('/me').expect(401);
  });

  it('ends a sign-in that has not been used for 180 days', async () => {
    const [idle, active] = [await signUp(server), await signUp(server)];
    after(180 * 24 * 60);
    await server.runJobs();
    await active.get('/notifications').expect(200);
    after(181 * 24 * 60);
    await server.runJobs();
    await idle.get('/me').expect(401);
    await active.get('/me').expect(200);
  });

  it('allows 10 misses in 15 minutes for one account from one address, also in a burst', async () => {
    const { email } = await signUp(server);
    expect(await statuses(13, () => signIn(email, 'a guess'))).toEqual([
      ...times(10, 401),
      ...times(3, 429),
    ]);
    expect((await signIn(email, PASSWORD).expect(429)).body.message).toMatch(/10 .* 15 minutes/);
    await signIn(email, PASSWORD, '127.0.0.10').expect(200);
    after(15);
    expect(await statuses(11, () => signIn(email, PASSWORD))).toEqual(times(11, 200));
  });

  it('allows 60 sign-ups a minute from one address', async () => {
    await server.sql(
      `INSERT INTO attempts VALUES ('signUps', '', '127.0.0.60', array_fill($1::timestamptz, '{58}'), $1)`,
      [NOW],
    );
    const signUpFromThere = () =>
      post('/auth/sign-up', {
        email: `${randomUUID()}@example.com`,
        password: PASSWORD,
        displayName: 'A',
      }).set('X-Forwarded-For', '127.0.0.60');
    expect(await statuses(4, signUpFromThere)).toEqual([201, 201, 429, 429]);
    after(1);
    await signUpFromThere().expect(201);
  });
});

it('keeps the sign-ins and request keys of version 1 through the upgrade', async () => {
  const owner = await signUpOwner(server);
  const [sid, key] = [randomUUID(), 'Key 1'];
  const send = (by) =>
    by
      .post(`${owner.yard}/memberships`, { inviteEmail: 'crew@example.com', role: 'operator' })
      .set('Idempotency-Key', key);
  const first = await ok(send(owner));
  const upgrade = readdirSync(MIGRATIONS_DIR).find((name) => name.includes('secrets_at_rest'));
  await server.sql(`
    ALTER TABLE sessions DROP seen_at;
    ALTER TABLE idempotency_keys DROP encrypted_answer, ALTER key TYPE text;
    UPDATE sessions SET id = '${sid}' WHERE user_id = '${owner.id}';
    UPDATE idempotency_keys SET key = '${key}', answer = '${JSON.stringify(first)}'
    WHERE user_id = '${owner.id}';
    ${readFileSync(join(MIGRATIONS_DIR, upgrade), 'utf8')}`);
  const token = server.app.get(JwtService).sign({ sub: owner.id, sid });
  expect(await ok(send(clientOf(server, token)))).toEqual(first);
});

describe('phone and code', () => {
  const verify = (phone, code, more = {}) => post('/auth/phone/verify', { phone, code, ...more });

  it('makes the account once, however the number is written', async () => {
    const phone = '+442079460123';
    const first = await ok(verify(phone, await textedCode(phone), { displayName: 'Bo' }));
    expect(first).toMatchObject({ isNew: true, user: { phone, email: null, displayName: 'Bo' } });
    const again = await ok(verify('0044 (0)20 7946-0123', await textedCode(phone)));
    expect(again).toMatchObject({ isNew: false, user: first.user });
  });

  it('asks for a name at each sign-in until one is given', async () => {
    const phone = newPhone();
    const signInByPhone = async () => ok(verify(phone, await textedCode(phone)));
    await signInByPhone();
    const again = await signInByPhone();
    expect(again).toMatchObject({ isNew: false, needsName: true });
    await ok(clientOf(server, again.token).patch('/me', { displayName: 'Di' }));
    expect((await signInByPhone()).needsName).toBe(false);
  });

  it.each(['2025550123', '+1202555', '+9991234567', 'call me', 12025550123])(
    'refuses the number %j',
    async (phone) => {
      const { body } = await post('/auth/phone/request', { phone }).expect(400);
      expect(body.fields.phone).toMatch(/country code/);
    },
  );

  it('keeps no code in the clear, and takes each once', async () => {
    const phone = newPhone();
    const code = await textedCode(phone);
    const [stored] = await server.sql('SELECT code_hash FROM codes WHERE address = $1', [phone]);
    expect(stored.code_hash).not.toContain(code);
    expect(await statuses(3, () => verify(phone, code))).toEqual([200, 400, 400]);
  });

  it('takes a code for 10 minutes, and for its own number only', async () => {
    const [phone, late] = [newPhone(), newPhone()];
    const [code, lateCode] = [await textedCode(phone), await textedCode(late)];
    await verify(newPhone(), code).expect(400);
    after(9.99);
    await verify(phone, code).expect(200);
    after(10);
    await verify(late, lateCode).expect(400);
  });

  it('allows 5 tries a code, also in a burst', async () => {
    const phone = newPhone();
    const code = await textedCode(phone);
    expect(await statuses(8, () => verify(phone, otherThan(code)))).toEqual([
      ...times(5, 400),
      ...times(3, 429),
    ]);
    await verify(phone, code).expect(429);
    const fresh = await textedCode(phone);
    await statuses(4, () => verify(phone, otherThan(fresh)));
    await verify(phone, fresh).expect(200);
  });

  it('sends 5 codes an hour and 10 a day', async () => {
    const phone = newPhone();
    const ask = () => post('/auth/phone/request', { phone });
    expect(await statuses(7, ask)).toEqual([...times(5, 204), 429, 429]);
    after(60);
    expect(await statuses(6, ask)).toEqual([...times(5, 204), 429]);
    after(120);
    await server.runJobs();
    expect((await ask().expect(429)).body.message).toMatch('10 codes a day');
    after(24 * 60);
    await ask().expect(204);
  });

  it('adds a number to an account only with its code, and never takes it from another', async () => {
    const [account, other, phone] = [await signUp(server), await signUp(server), newPhone()];
    const code = await textedCode(phone);
    await account.put('/me/phone', { phone, code: otherThan(code) }).expect(400);
    await account.put('/me/phone', { phone, code }).expect(200);
    expect((await ok(verify(phone, await textedCode(phone)))).user.id).toBe(account.id);
    const taken = other.put('/me/phone', { phone, code: await textedCode(phone) });
    expect(await refusal(taken)).toEqual([409, 'already_exists']);
    expect((await ok(account.delete('/me/phone'))).phone).toBeNull();
  });

  it('adds a number on a device left signed in only with the password', async () => {
    const [account, phone] = [await signUp(server), newPhone()];
    after(5);
    const proof = { phone, code: await textedCode(phone) };
    for (const password of [undefined, 'a guess']) {
      const { body } = await account.put('/me/phone', { ...proof, password }).expect(400);
      expect(Object.keys(body.fields)).toEqual(['password']);
    }
    await account.put('/me/phone', { ...proof, password: PASSWORD }).expect(200);
  });

  it('keeps a way in: the number can go only once there is an email address', async () => {
    const phone = newPhone();
    const account = clientOf(server, (await ok(verify(phone, await textedCode(phone)))).token);
    expect(await refusal(account.delete('/me/phone'))).toEqual([409, 'wrong_state']);
    await account.put('/me/email', { email: 'cy@example.com', password: PASSWORD }).expect(200);
    expect((await ok(signIn('cy@example.com', PASSWORD))).user.phone).toBe(phone);
  });
});

describe('verifying an email address', () => {
  async function mailedCode(account) {
    await account.post('/me/email/request').expect(204);
    return printedCode(server, account.email);
  }
  const moveTo = (account, email = `${randomUUID()}@example.com`) =>
    ok(account.put('/me/email', { email, password: PASSWORD }));

  it('takes its code, which resets no password, and lasts until the address changes', async () => {
    const account = await signUp(server);
    const { email, user } = account;
    const code = await mailedCode(account);
    expect(user.emailVerified).toBe(false);
    await post('/auth/password/reset', { email, code, password: PASSWORD }).expect(400);
    await account.post('/me/email/verify', { code: otherThan(code) }).expect(400);
    expect((await ok(account.post('/me/email/verify', { code }))).emailVerified).toBe(true);
    await account.post('/me/email/request').expect(409);
    expect((await moveTo(account, email)).emailVerified).toBe(true);
    expect((await moveTo(account)).emailVerified).toBe(false);
  });

  it('proves no other address, and mails 10 codes a day for one account', async () => {
    const account = await signUp(server);
    const code = await mailedCode(account);
    await moveTo(account);
    await account.post('/me/email/verify', { code }).expect(400);
    const ask = () => account.post('/me/email/request');
    expect(await statuses(6, ask)).toEqual([...times(5, 204), 429]);
    await moveTo(account);
    expect(await statuses(5, ask)).toEqual([...times(4, 204), 429]);
  });
});

describe('a new password', () => {
  const password = 'a newer password';

  it('by code ends every sign-in, and lifts the limit on misses', async () => {
    const account = await signUp(server);
    const { email } = account;
    await statuses(10, () => signIn(email, 'a guess'));
    await post('/auth/password/request', { email }).expect(204);
    const code = await printedCode(server, email);
    await post('/auth/password/reset', { email, code, password }).expect(204);
    await post('/auth/password/reset', { email, code, password }).expect(400);
    await account.get('/me').expect(401);
    await signIn(email, PASSWORD).expect(401);
    await signIn(email, password).expect(200);
  });

  async function resetByCode(email) {
    await post('/auth/password/request', { email }).expect(204);
    const code = await printedCode(server, email);
    await post('/auth/password/reset', { email, code, password }).expect(204);
    return password;
  }
  const resetByOperator = (email) => server.app.get(PasswordResetService).resetByOperator(email);

  it.each([
    ['by code', resetByCode, true],
    ['from the operator', resetByOperator, false],
  ])('%s shuts out a phone that someone else added', async (_name, reset, emailVerified) => {
    const [squatter, phone] = [await signUp(server), newPhone()];
    await ok(squatter.put('/me/phone', { phone, code: await textedCode(phone) }));
    const { user } = await ok(signIn(squatter.email, await reset(squatter.email)));
    expect(user).toMatchObject({ id: squatter.id, phone: null, emailVerified });
    const byPhone = await ok(post('/auth/phone/verify', { phone, code: await textedCode(phone) }));
    expect(byPhone.user.id).not.toBe(squatter.id);
  });

  it.each(['phone', 'email', 'password'])(
    'refuses a change of %s that was under way',
    async (part) => {
      const [squatter, phone] = [await signUp(server), newPhone()];
      const requests = {
        phone: { phone, code: await textedCode(phone) },
        email: { email: 'squatter@example.com' },
        password: { currentPassword: PASSWORD },
      };
      const account = server.app.get(AccountService);
      const confirm = account.confirm.bind(account);
      jest
        .spyOn(account, 'confirm')
        .mockImplementationOnce((...given) =>
          confirm(...given).finally(() => resetByCode(squatter.email)),
        );
      await squatter.put(`/me/${part}`, { ...requests[part], password: PASSWORD }).expect(401);
      expect((await ok(signIn(squatter.email, password))).user.phone).toBeNull();
    },
  );

  it('is asked for and refused alike for an unknown address, to which nothing is sent', async () => {
    const answersFor = async (email) => {
      const answers = [];
      for (let turn = 0; turn < 6; turn++)
        answers.push(await post('/auth/password/request', { email }));
      await server.sql(`UPDATE codes SET code_hash = 'no code fits' WHERE address = $1`, [email]);
      for (let turn = 0; turn < 6; turn++) {
        answers.push(await post('/auth/password/reset', { email, code: '123456', password }));
      }
      return answers.map(({ status, text }) => [status, text]);
    };
    const known = await answersFor((await signUp(server)).email);
    expect(await answersFor('stranger@example.com')).toEqual(known);
    expect((await server.printed()).join()).not.toContain('stranger');
  });

  it('from Settings needs the old one, and ends the other sign-ins', async () => {
    const account = await signUp(server);
    const elsewhere = clientOf(server, (await ok(signIn(account.email, PASSWORD))).token);
    const wrong = await account.put('/me/password', { currentPassword: 'a guess', password });
    expect(wrong.body.fields).toEqual({ currentPassword: 'That is not your password.' });
    await account.put('/me/password', { currentPassword: PASSWORD, password }).expect(204);
    await elsewhere.get('/me').expect(401);
    await account.get('/me').expect(200);
    await signIn(account.email, password).expect(200);
  });

  it('from the operator is random, and ends every sign-in', async () => {
    const account = await signUp(server);
    const resets = server.app.get(PasswordResetService);
    const given = await resets.resetByOperator(account.email.toUpperCase());
    await account.get('/me').expect(401);
    await signIn(account.email, given).expect(200);
    await expect(resets.resetByOperator('nobody@example.com')).rejects.toThrow('No account');
  });
});

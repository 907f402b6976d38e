import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { createServer, globalAgent } from 'node:https';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { backUp } from '../../src/backups/backup';
import { Database } from '../../src/database/database';
import { Courier } from '../../src/messages/courier';
import { Mailer } from '../../src/messages/mailer';
import { needsTls, Smtp } from '../../src/messages/smtp';
import { Texter } from '../../src/messages/texter';
import { clientOf, NOW, ok, refusal, signUp, signUpOwner, useServer } from '../support';
import { anotherProcess } from '../support/another-process';
import { codeIn, markVerified, newPhone } from './fixtures';
import { selfSigned, startMailServer, useOutsideServers } from './outside-servers';

const PUBLIC_URL = 'https://yard.example';
const DAY = 86_400;

const outside = useOutsideServers();
const server = useServer(() => ({ PUBLIC_URL, LOG_LEVEL: 'error', ...outside.settings }));
const post = (path, body) => clientOf(server).post(path, body);
const settled = async () => expect(await server.printed()).toEqual([]);
const received = () => settled().then(() => outside.smtp.mails.map(({ raw }) => raw));
const setSeconds = (seconds) =>
  server.setClock(new Date(Date.parse(NOW) + seconds * 1000).toJSON());
const runAt = (seconds) => (setSeconds(seconds), server.runJobs());
const invite = (owner, inviteEmail = `${randomUUID()}@example.com`) =>
  ok(owner.post(`${owner.yard}/memberships`, { inviteEmail, role: 'mechanic' }));
const mailOf = async (owner, { id }) => {
  await settled();
  const { status, problem } = (await ok(owner.get(`/memberships/${id}`))).inviteMail;
  return [status, problem];
};

/** The mail server takes in the mails that match, and says nothing until it is released. */
function stall(matches) {
  const stalled = {};
  const released = new Promise((release) => (stalled.release = release));
  stalled.reached = new Promise((reached) => {
    outside.smtp.reply = (mail) => matches(mail) && (reached(), released);
  });
  return stalled;
}

afterEach(() => settled().then(() => server.sql('DELETE FROM mails')));

describe('the mail queue', () => {
  it('mails an invitation’s link, with a typed name kept out of the headers', async () => {
    const owner = await signUpOwner(server, { name: 'Yard\r\nBcc: spy@example.com' });
    const invitation = await invite(owner, 'crew@example.com');
    expect(invitation.inviteMail).toMatchObject({ to: 'crew@example.com', status: 'queued' });
    const [mail] = await received();
    expect(mail).toContain('From: Rigyard <rigyard@yard.example>');
    expect(mail).toContain(`${PUBLIC_URL}/join?code=${invitation.inviteCode}`);
    expect(mail.split('\r\n\r\n')[0]).not.toMatch(/^Bcc/m);
    expect(outside.smtp.mails.map(({ to }) => to)).toEqual([['crew@example.com']]);
    expect(await mailOf(owner, invitation)).toEqual(['sent', null]);
  });

  it('takes a 550 as final, tells the sender, and keeps the invitation', async () => {
    const owner = await signUpOwner(server);
    outside.smtp.reply = () => 550;
    const invitation = await invite(owner);
    expect(await mailOf(owner, invitation)).toEqual([
      'failed',
      'The mail server refused it (550).',
    ]);
    await runAt(3600);
    expect(outside.smtp.tries).toBe(1);
    const { items } = await ok(owner.get(`${owner.yard}/memberships`));
    expect(items.map(({ inviteMail }) => inviteMail?.status)).toEqual(['failed', undefined]);
    await ok((await signUp(server)).post('/memberships/accept', { code: invitation.inviteCode }));
  });

  it('retries a 451 with growing pauses, and sends it once', async () => {
    const owner = await signUpOwner(server);
    outside.smtp.reply = () => 451;
    const invitation = await invite(owner);
    expect(await mailOf(owner, invitation)).toEqual([
      'queued',
      'The mail server put it off (451).',
    ]);
    const tries = [];
    for (const seconds of [14, 15, 44, 45, 104, 105]) {
      await runAt(seconds);
      tries.push(outside.smtp.tries);
    }
    expect(tries).toEqual([1, 2, 2, 3, 3, 4]);
    outside.smtp.reply = () => undefined;
    await runAt(2 * DAY - 1);
    await runAt(3 * DAY);
    expect(await received()).toHaveLength(1);
    expect(await mailOf(owner, invitation)).toEqual(['sent', null]);
  });

  it('gives up after two days, and sends no withdrawn invitation or expired code', async () => {
    const owner = await signUpOwner(server);
    outside.smtp.reply = () => 451;
    const [kept, withdrawn] = [await invite(owner), await invite(owner)];
    await post('/auth/password/request', { email: owner.email }).expect(204);
    await settled();
    await ok(owner.delete(`/memberships/${withdrawn.id}`));
    outside.smtp.reply = ({ to }) => to[0] === kept.inviteEmail && 451;
    await runAt(600);
    outside.smtp.reply = () => undefined;
    await runAt(2 * DAY);
    expect(await received()).toEqual([]);
    expect(await mailOf(owner, kept)).toEqual(['failed', expect.stringContaining('in time')]);
  });

  it('sends only the newest of the codes that waited', async () => {
    const { email } = await signUp(server);
    outside.smtp.reply = () => 451;
    for (let count = 0; count < 2; count++)
      await post('/auth/password/request', { email }).then(settled);
    outside.smtp.reply = () => undefined;
    await runAt(60);
    const [mail, ...others] = await received();
    expect(others).toEqual([]);
    const reset = { email, code: codeIn(mail), password: 'another one' };
    await post('/auth/password/reset', reset).expect(204);
  });

  it('sends a code while other mail is stuck', async () => {
    const owner = await signUpOwner(server);
    let first;
    const stalled = stall(({ to }) => {
      if (to[0] !== owner.email) return true;
      first = outside.smtp.mails.length === 0;
      stalled.release();
    });
    for (let count = 0; count < 8; count++) await invite(owner);
    await post('/auth/password/request', { email: owner.email }).expect(204);
    expect([(await received()).length, first]).toEqual([9, true]);
  });

  it('keeps codes and links out of the database and its backup, whose mail is not sent elsewhere', async () => {
    const owner = await signUpOwner(server);
    outside.smtp.reply = () => 451;
    const invitation = await invite(owner);
    await post('/auth/password/request', { email: owner.email }).then(settled);
    const [file, keyFile] = ['yard.backup', 'mail.key'].map((name) => join(server.dataDir, name));
    const connect = async () => ({ ...server.app.get(Database).connection, close: async () => {} });
    await backUp(connect, server.dataDir, file);
    const backup = gunzipSync(readFileSync(file)).toString();
    expect(backup).toContain('resetCode');
    for (const secret of [
      invitation.inviteCode,
      'Enter code',
      readFileSync(keyFile, 'utf8').trim(),
    ]) {
      expect(backup).not.toContain(secret);
      expect(backup).not.toContain(Buffer.from(secret).toString('hex'));
    }
    rmSync(keyFile);
    await runAt(60);
    expect(outside.smtp.tries).toBe(2);
    expect(await mailOf(owner, invitation)).toEqual(['failed', expect.stringContaining('backup')]);
  });

  it('is shared by two processes, which send each mail once', async () => {
    const [owner, second] = [await signUpOwner(server), await anotherProcess(server)];
    outside.smtp.reply = () => 451;
    const addresses = Array.from({ length: 12 }, (_, index) => `crew${index}@example.com`);
    for (const address of addresses) await invite(owner, address);
    await settled();
    outside.smtp.reply = () => undefined;
    setSeconds(60);
    for (const app of [server.app, second]) app.get(Courier).wake('others');
    await settled().finally(() => second.close());
    expect(outside.smtp.mails.flatMap(({ to }) => to).sort()).toEqual(addresses.sort());
  });

  it('lets a process stop behind a silent mail server, and another sends its mail', async () => {
    const [owner, stopping] = [await signUpOwner(server), await anotherProcess(server)];
    const stalled = stall(() => true);
    const mail = { to: owner.email, subject: 'Kept', text: 'Kept' };
    await stopping.get(Mailer).queueNotices(owner.business.id, [mail]);
    await stalled.reached;
    await stopping.close();
    outside.smtp.reply = () => undefined;
    await runAt(15);
    expect(await received()).toEqual([expect.stringContaining('Subject: Kept')]);
  });

  it('mails one address 20 invitations a day, whoever sends them', async () => {
    const [owner, other] = [await signUpOwner(server), await signUpOwner(server)];
    for (let count = 0; count < 20; count++) await invite(owner, 'busy@example.com').then(settled);
    const over = await invite(other, 'busy@example.com');
    expect(await mailOf(other, over)).toEqual(['failed', expect.stringContaining('limit of 20')]);
    expect(await received()).toHaveLength(20);
  });
});

describe('mail to customers', () => {
  const mailer = () => server.app.get(Mailer);
  const queue = (owner, ...mails) =>
    server.app.get(Database).transaction(() =>
      mailer().queueToCustomers(
        { businessId: owner.business.id, userId: owner.id },
        mails.map((mail) => ({
          kind: 'invoice',
          about: [],
          to: 'site@example.com',
          subject: 'Invoice',
          text: 'Owed',
          ...mail,
        })),
      ),
    );
  const verifiedOwner = async () => markVerified(server, await signUpOwner(server));

  it('needs a verified sender, carries HTML and a reply address, and shows on its records', async () => {
    const owner = await signUpOwner(server);
    const [invoiceId, customerId] = [randomUUID(), randomUUID()];
    const replyTo = { name: 'North Yard', address: 'office@example.com' };
    const mail = { about: [invoiceId, customerId], html: '<b>Owed</b>', replyTo };
    await expect(queue(owner, mail)).rejects.toThrow('Verify your email address');
    await queue(await markVerified(server, owner), mail);
    const [raw] = await received();
    for (const part of ['Reply-To: North Yard <office@example.com>', 'text/plain', '<b>Owed</b>']) {
      expect(raw).toContain(part);
    }

    outside.smtp.reply = () => 451;
    await queue(owner, { kind: 'reminder', about: [customerId] }).then(settled);
    const shownOn = async (id) =>
      (await mailer().listAbout(id, {})).items.map(({ status }) => status);
    expect([await shownOn(invoiceId), await shownOn(customerId)]).toEqual([
      ['sent'],
      ['queued', 'sent'],
    ]);
    const reminded = await mailer().latestAbout('reminder', [invoiceId, customerId]);
    expect([...reminded]).toEqual([[customerId, expect.objectContaining({ createdAt: NOW })]]);
  });

  it('is refused whole past the business’s daily quota', async () => {
    const owner = await verifiedOwner();
    await server.sql(
      `INSERT INTO mails (kind, recipient, business_id, status, rank, next_try_at, expires_at, created_at)
       SELECT 'invoice', n, $1, 'sent', n, $2, $2, $2 FROM generate_series(1, 9999) n`,
      [owner.business.id, NOW],
    );
    await expect(queue(owner, {}, {})).rejects.toThrow(/10,000 mails a day .* room for 1 mail\./);
    await queue(owner, {});
    const request = { inviteEmail: 'crew@example.com', role: 'mechanic' };
    expect(await refusal(owner.post(`${owner.yard}/memberships`, request))).toEqual([
      429,
      'too_many_requests',
    ]);
    await queue(await verifiedOwner(), {}).then(settled);
    setSeconds(DAY);
    await queue(owner, {});
    expect(await received()).toHaveLength(3);
  });

  it('takes businesses in turn', async () => {
    const [busy, quiet] = [await verifiedOwner(), await verifiedOwner()];
    outside.smtp.reply = () => 451;
    await queue(busy, ...Array(9).fill({}));
    await queue(quiet, { subject: 'Quiet' }).then(settled);
    outside.smtp.reply = () => undefined;
    await runAt(60);
    expect((await received()).slice(0, 3).join()).toContain('Subject: Quiet');
  });
});

describe('the connection', () => {
  const tls = selfSigned();
  const trust = `tls.ca=${encodeURIComponent(tls.cert)}`;
  const UNREACHED = { isFinal: false, problem: 'The mail server could not be reached.' };
  const refused = (code) => ({ isFinal: true, problem: `The mail server refused it (${code}).` });
  const sendBy = (SMTP_URL) => {
    const smtp = new Smtp({ SMTP_URL });
    return smtp
      .send('id', 'to@example.com', { subject: 'A', text: 'B' })
      .finally(() => smtp.close());
  };

  it.each([
    [
      'uses TLS from the start',
      { ...tls, secure: true },
      `smtps://HOST?${trust}`,
      undefined,
      ['encrypted'],
    ],
    ['uses STARTTLS', tls, `smtp://HOST?${trust}`, undefined, ['encrypted']],
    ['distrusts a certificate', { ...tls, secure: true }, 'smtps://HOST', UNREACHED, []],
    ['distrusts it after STARTTLS', tls, 'smtp://HOST', UNREACHED, []],
    ['keeps its password without TLS', undefined, 'smtp://HOST?requireTLS=true', refused(500), []],
    ['reports a wrong login', undefined, 'smtp://not-HOST', refused(535), ['plain']],
  ])('to the mail server %s', async (_name, options, url, failure, logins) => {
    const smtp = await startMailServer(options);
    expect(await sendBy(url.replace('HOST', smtp.address)).finally(smtp.close)).toEqual(failure);
    expect([smtp.logins, smtp.mails.length]).toEqual([logins, failure ? 0 : 1]);
  });

  it('to a mail server that is down is worth another try', async () => {
    const smtp = await startMailServer();
    await smtp.close();
    expect(await sendBy(`smtp://${smtp.address}`)).toEqual(UNREACHED);
  });

  it.each([
    ['smtp://yard:secret@mail.example:587', true],
    ['smtp://yard:secret@mail.example:587?requireTLS=false', false],
    ['smtp://yard:secret@localhost', false],
    ['smtp://mail.example', false],
  ])('insists on TLS for %s: %s', (url, isNeeded) => {
    expect(needsTls(new URL(url))).toBe(isNeeded);
  });

  it('to the text webhook checks its certificate', async () => {
    const taken = jest.fn((_request, response) => response.end());
    const webhook = createServer(tls, taken).listen(0, '127.0.0.1');
    await once(webhook, 'listening');
    const SMS_WEBHOOK_URL = `https://127.0.0.1:${webhook.address().port}`;
    const send = () =>
      new Texter({ SMS_WEBHOOK_URL }, { deliveryBy: () => 'sent' }).send(newPhone(), 'A');
    try {
      await expect(send()).rejects.toThrow('could not be sent');
      globalAgent.options.ca = tls.cert;
      await send();
      expect(taken).toHaveBeenCalledTimes(1);
    } finally {
      delete globalAgent.options.ca;
      webhook.close().closeAllConnections();
    }
  });
});

describe('a text', () => {
  const ask = (phone) => post('/auth/phone/request', { phone });

  it('that fails ends no earlier code, and spends no limit', async () => {
    const phone = newPhone();
    await ask(phone).expect(204);
    const [{ url, login, body }] = outside.texts;
    expect([url, login, body.to]).toEqual(['/texts?key=k', `Basic ${btoa('yard:secret')}`, phone]);
    for (outside.textStatus of [302, 400, 401, 429, 500, 502]) {
      expect(await refusal(ask(phone))).toEqual([503, 'unavailable']);
    }
    await post('/auth/phone/verify', { phone, code: codeIn(body.text) }).expect(200);
    outside.textStatus = 204;
    for (const status of [204, 204, 204, 204, 429]) await ask(phone).expect(status);
  });

  it('can be asked for 60 times an hour from one address', async () => {
    await server.sql(
      `INSERT INTO attempts VALUES ('texts', '', '127.0.0.60', array_fill($1::timestamptz, '{59}'), $1)`,
      [NOW],
    );
    const askFromThere = () => ask(newPhone()).set('X-Forwarded-For', '127.0.0.60');
    await askFromThere().expect(204);
    expect((await askFromThere().expect(429)).body.message).toMatch('60 texts an hour');
  });
});

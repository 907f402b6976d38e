import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { md, pki } from 'node-forge';
import { SMTPServer } from 'smtp-server';

async function portOf(listening) {
  await once(listening, 'listening');
  return listening.address().port;
}

/** A key, and a certificate for 127.0.0.1 that no authority has signed. */
export function selfSigned() {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = privateKey.export({ type: 'pkcs1', format: 'pem' });
  const signer = pki.privateKeyFromPem(key);
  const certificate = pki.createCertificate();
  const name = [{ name: 'commonName', value: 'Test server' }];
  certificate.publicKey = pki.setRsaPublicKey(signer.n, signer.e);
  certificate.validity.notAfter = new Date(Date.now() + 86_400_000);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
  certificate.sign(signer, md.sha256.create());
  return { key, cert: pki.certificateToPem(certificate) };
}

/** On loopback, with a login. It keeps each mail, unless `reply` gives a code to refuse it with. */
export async function startMailServer(options: object = { disabledCommands: ['STARTTLS'] }) {
  const box = { mails: [], tries: 0, logins: [], reply: (_mail) => undefined };
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, { secure }, done) {
      box.logins.push(secure ? 'encrypted' : 'plain');
      done(null, { user: username === 'yard' && password === 'p@ss' ? username : undefined });
    },
    async onData(stream, { envelope }, done) {
      // Undoes quoted-printable, which is all that these mails need.
      const raw = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      const mail = { to: envelope.rcptTo.map(({ address }) => address), raw };
      box.tries += 1;
      const responseCode = await box.reply(mail);
      if (responseCode) return done(Object.assign(new Error(`No ${mail.to}`), { responseCode }));
      box.mails.push(mail);
      done();
    },
    ...options,
  });
  // A client that distrusts the certificate hangs up.
  smtp.on('error', () => {});
  const address = `yard:p%40ss@127.0.0.1:${await portOf(smtp.listen(0, '127.0.0.1'))}`;
  return Object.assign(box, { address, close: () => new Promise((closed) => smtp.close(closed)) });
}

/** A mail server and a text webhook for the file, emptied before each test. */
export function useOutsideServers() {
  const outside = { smtp: undefined, texts: [], textStatus: 204, settings: {} };
  const webhook = createServer(async (request, response) => {
    const { url, headers } = request;
    const body = await json(request);
    if (outside.textStatus === 204) outside.texts.push({ url, body, login: headers.authorization });
    response.writeHead(outside.textStatus).end();
  });

  beforeAll(async () => {
    outside.smtp = await startMailServer();
    const port = await portOf(webhook.listen(0, '127.0.0.1'));
    outside.settings = {
      SMTP_URL: `smtp://${outside.smtp.address}`,
      SMS_WEBHOOK_URL: `http://yard:secret@127.0.0.1:${port}/texts?key=k`,
    };
  });
  beforeEach(() => {
    Object.assign(outside, { texts: [], textStatus: 204 });
    Object.assign(outside.smtp, { mails: [], tries: 0, reply: () => undefined });
  });
  afterAll(async () => {
    webhook.close().closeAllConnections();
    await outside.smtp.close();
  });
  return outside;
}

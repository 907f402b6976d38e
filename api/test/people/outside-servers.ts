import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server and a text webhook on loopback, which keep what they get. Both can be made to refuse. */
export function useOutsideServers() {
  const outside = { mails: [], texts: [], refusing: false, settings: {} };
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: username === 'yard' && password === 'p@ss' ? username : undefined }),
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      // Undoes quoted-printable, which is all that these mails need.
      const raw = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      if (outside.refusing) return done(new Error('Mailbox full'));
      outside.mails.push({ to: envelope.rcptTo.map(({ address }) => address), raw });
      done();
    },
  });
  const webhook = createServer(async (request, response) => {
    const body = await json(request);
    if (!outside.refusing) outside.texts.push({ url: request.url, body });
    response.writeHead(outside.refusing ? 502 : 204).end();
  });

  beforeAll(async () => {
    const portOf = async (listening) => {
      await once(listening, 'listening');
      return listening.address().port;
    };
    outside.settings = {
      SMTP_URL: `smtp://yard:p%40ss@127.0.0.1:${await portOf(smtp.listen(0, '127.0.0.1'))}`,
      SMS_WEBHOOK_URL: `http://127.0.0.1:${await portOf(webhook.listen(0, '127.0.0.1'))}/texts?key=k`,
    };
  });
  beforeEach(() => void Object.assign(outside, { mails: [], texts: [], refusing: false }));
  afterAll(async () => {
    webhook.close().closeAllConnections();
    await new Promise((closed) => smtp.close(closed));
  });
  return outside;
}

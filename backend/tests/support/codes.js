import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { freePort } from './ports.js';
import { startTestServer } from './server.js';

/** A real SMTP server on loopback. `mails` holds each `{ to, raw, code }`. It knows no mailbox at unknown.example. */
async function startMailServer() {
  const port = await freePort();
  const mails = [];
  let smtp;
  const options = {
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === 'mail secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@unknown.example') ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      const to = envelope.rcptTo.map(({ address }) => address).join();
      mails.push({ to, raw, code: /\r\n\r\n.*?\b(\d{6})\b/s.exec(raw)?.[1] });
      done();
    },
  };
  const mailServer = {
    env: {
      SMTP_URL: `smtp://codes:mail%20secret@127.0.0.1:${port}`,
      MAIL_FROM: 'Elections <codes@example.org>',
    },
    mails,
    mailsTo: (address) => mails.filter(({ to }) => to === address),
    start: () => once((smtp = new SMTPServer(options)).listen(port, '127.0.0.1'), 'listening'),
    stop: () => promisify(smtp.close).call(smtp),
  };
  await mailServer.start();
  return mailServer;
}

/** A test server that mails its codes to `mail`. `confirm(client)` confirms that person's address as they would. */
export async function startServerWithCodes({ env, ...options } = {}) {
  const mail = await startMailServer();
  const server = await startTestServer({ env: { ...mail.env, ...env }, ...options });

  async function codeFor(address) {
    await server.runJobs();
    return mail.mailsTo(address).at(-1)?.code;
  }
  async function confirm(client) {
    const { pending } = await client.sendConfirmation({ channel: 'email' });
    return client.checkConfirmation({ channel: 'email', code: await codeFor(pending.contact) });
  }
  return { ...server, mail, codeFor, confirm, close: () => server.close().then(mail.stop) };
}

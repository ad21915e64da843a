import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { freePort } from './ports.js';
import { restartable, scratchFolder } from './processes.js';

export const FAKE_SMSC = '/usr/lib/kannel/test/fakesmsc';

const settingsFor = ([admin, boxes, centre, http]) => `
group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = admin
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${centre}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${http}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = codes
password = secret
max-messages = 4
concatenation = true
`;

// The fake centre prints a 7-bit text as it is, and any other as percent-encoded UTF-16.
function readPart([, to, kind, content]) {
  if (kind === 'text') return { to, text: content };
  const encoded = content.split(' ').at(-1).replaceAll('+', ' ');
  return { to, text: Buffer.from(unescape(encoded), 'latin1').swap16().toString('utf16le') };
}

/** Debian's Kannel with its fake SMS centre. `smsbox` is the part that takes requests. */
export async function startKannel() {
  const folder = await scratchFolder();
  const ports = [await freePort(), await freePort(), await freePort(), await freePort()];
  const [admin, , centrePort, http] = ports;
  const file = path.join(folder.path, 'kannel.conf');
  await writeFile(file, settingsFor(ports));

  const status = async () => (await fetch(`http://127.0.0.1:${admin}/status.txt?password=admin`)).text();
  const says = (pattern) => async () => pattern.test(await status());
  const bearerbox = restartable('/usr/sbin/bearerbox', [file], {}, says(/FAKE/));
  const centre = restartable(
    FAKE_SMSC,
    ['-H', '127.0.0.1', '-r', centrePort, '-m', 0, '1 2 text -'],
    {},
    says(/FAKE.*online/),
  );
  const smsbox = restartable('/usr/sbin/smsbox', [file], {}, says(/smsbox:/));
  const started = [];
  async function stop() {
    for (const program of started) await program.stop('SIGKILL');
    await folder.remove();
  }
  try {
    for (const program of [bearerbox, centre, smsbox]) {
      started.unshift(program);
      await program.start();
    }
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    url: `http://127.0.0.1:${http}/cgi-bin/sendsms?username=codes&password=secret&from=Elections`,
    smsbox,
    stop,
    /** All that reached this number, joined. */
    textTo(phone) {
      const parts = [...centre.output.matchAll(/Got message \d+: <\S+ (\S+) (\S+) (.*)>/g)].map(readPart);
      return parts
        .filter(({ to }) => to === phone)
        .map(({ text }) => text)
        .join('');
    },
  };
}

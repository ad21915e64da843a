import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { refused } from '../support/client.js';
import { FAKE_SMSC, startKannel } from '../support/kannel.js';
import { eventually } from '../support/ports.js';
import { startTestServer } from '../support/server.js';

const channel = 'phone';
const skip = !existsSync(FAKE_SMSC) && !process.env.CI && "Needs Debian's kannel and kannel-extras";

test('codes go by text through Kannel', { skip }, async (t) => {
  const kannel = await startKannel();
  t.after(kannel.stop);
  const server = await startTestServer({ env: { SMS_GATEWAY_URL: kannel.url, SMS_COUNTRIES: 'pk, GB' } });
  t.after(server.close);
  const admin = await server.admin();
  const codeTo = ({ user }) =>
    eventually('a text', () => /(\d{6}) is your code.*nobody\.$/.exec(kannel.textTo(user.phone))[1], 20);

  await t.test("a text confirms a number in the operator's countries, and none goes elsewhere", async () => {
    const person = await server.person({ phone: '+923001234567' });
    await person.sendConfirmation({ channel });
    assert.equal(
      (await person.checkConfirmation({ channel, code: await codeTo(person) })).phoneConfirmed,
      true,
    );
    await refused(
      (await server.person({ phone: '+2348031234567' })).sendConfirmation({ channel }),
      'sms_country',
    );
  });

  await t.test('Urdu and the marks of a URL arrive as written', async () => {
    const name = 'الیکشن کمیشن &to=1 +%';
    await admin.saveOperator({ name });
    const person = await server.person({ phone: '+923001234568' });
    await person.sendConfirmation({ channel });
    await codeTo(person);
    assert.ok(kannel.textTo(person.user.phone).includes(name));
  });

  await t.test(
    'a gateway that is down shows on the overview, and the code follows when it is back',
    async () => {
      const person = await server.person({ phone: '+447400123456' });
      const isDown = async () => (await admin.getAdminOverview()).gateways.channels[0].down;
      await kannel.smsbox.stop('SIGKILL');
      await person.sendConfirmation({ channel });
      await server.runJobs();
      assert.equal(await isDown(), true);
      await kannel.smsbox.start();
      await person.checkConfirmation({ channel, code: await codeTo(person) });
      assert.equal(await isDown(), false);
    },
  );
});

import path from 'node:path';
import { clientFor } from '../backend/tests/support/client.js';
import { emptyDeployment } from '../backend/tests/support/deployment.js';
import { runCommand, serverProcess } from '../backend/tests/support/processes.js';
import { button, describeProblem, photos, reviewAndSend } from './support/complaints.js';
import { takeAction } from './support/inbox.js';
import { test as base, expect, shot, shown } from './support/test.js';

const password = 'a long test password';
const sample = (name) => path.join(process.env.REAL_DATA_DIR, name);

// The server as an operator sets it up: an empty folder and the command line.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async server({}, provide) {
    const { env, remove } = await emptyDeployment(null, { ADMIN_PASSWORD: password });
    const run = async (line, ...more) => (await runCommand([...line.split(' '), ...more], env)).stdout.trim();
    const server = await serverProcess(env);
    await run('admin create --email admin@example.org --name Administrator');
    const election = await run(
      'election create --title UK --level national --date 2024-07-04 --time-zone Europe/London',
    );
    const columns = '--column code=PCON24CD --column name=PCON24NM';
    await run(
      `import --election ${election} --kind constituencies ${columns}`,
      sample('uk-2024/boundaries.geojson'),
    );
    await provide(server);
    await server.stop();
    await remove();
  },
});

test.skip(!process.env.REAL_DATA_DIR, 'REAL_DATA_DIR is not set');

async function choose(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(files.map(sample));
}

async function pickHendon(page, field) {
  await page.getByRole('button', { name: field }).click();
  await page.getByRole('dialog').locator('input').fill('hendon');
  await page.getByRole('radio', { name: /^Hendon/ }).click();
}

async function registerInHendon(open, name) {
  const page = await open(null, '/register');
  await page.getByRole('textbox', { name: /name/i }).fill(name);
  await page.getByRole('textbox', { name: /e-mail/i }).fill(`${name}@example.org`);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pickHendon(page, /^Home constituency/);
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
  await button(page, 'Create my account').click();
  await expect(shown(page, `Hello, ${name}`)).toBeVisible();
  return page;
}

test('a complaint in Hendon gathers 50 supports and is answered by an approved candidate', async ({
  server,
  open,
}) => {
  const visitor = clientFor(server.url);
  const author = await registerInHendon(open, 'Amara');
  await author.goto('/complaints/new');
  await describeProblem(author);
  await choose(author, 'Add photos', ['photos/Landscape_6.jpg', 'photos/HMD_Nokia_8.3_5G.jpg']);
  await button(author, 'Remove photo 2').waitFor();
  await reviewAndSend(author);
  await expect(shown(author, '0 supports', { exact: true })).toBeVisible();
  await expect.poll(async () => (await visitor.listComplaints()).items[0]?.photoUrls.length).toBe(2);

  const [{ id: complaintId, constituencyId }] = (await visitor.listComplaints()).items;
  for (let count = 0; count < 50; count++) {
    const { token } = await visitor.register({
      name: 'Neighbour',
      email: `${count}@example.org`,
      password,
      constituencyId,
      acceptTerms: true,
    });
    await clientFor(server.url, token).supportComplaint({ complaintId });
  }
  await expect(shown(author, 'Petition', { exact: true }).first()).toBeVisible();

  const candidate = await registerInHendon(open, 'Miriam');
  await candidate.goto('/role-request');
  await candidate.getByRole('radio', { name: /^Candidate/ }).click();
  await pickHendon(candidate, /^Constituency that you stand in/);
  await choose(candidate, 'Add a file', ['photos/Portrait_8.jpg']);
  await button(candidate, 'Send my request').click();
  await expect(shown(candidate, 'Your request is sent')).toBeVisible();

  const admin = await open(
    await visitor.login({ email: 'admin@example.org', password }),
    '/admin/role-requests',
  );
  await admin.getByRole('link', { name: 'Miriam' }).click();
  await button(admin, 'Approve').click();
  await expect(shown(admin, 'No requests are waiting')).toBeVisible();

  await candidate.goto('/inbox');
  await candidate.getByRole('link', { name: /Burst water main/ }).click();
  await takeAction(candidate, 'Respond', { 'Your response': 'A crew comes on Friday.' }, 'Send response');
  await expect(shown(author, 'A crew comes on Friday.')).toBeVisible();
  await expect(photos(author)).toHaveCount(2);
  await shot(author, 'hendon');
});

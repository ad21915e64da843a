// Installs the package outside the checkout, from a packed file and from a git URL, and does the main job with each.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import { translator } from '../backend/src/platform/words.js';
import { clientFor } from '../backend/tests/support/client.js';
import { samplePhoto } from '../backend/tests/support/fixtures.js';
import { eventually } from '../backend/tests/support/ports.js';
import { scratchFolder, serverProcess } from '../backend/tests/support/processes.js';
import playwrightConfig from '../playwright.config.js';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const password = 'long enough';
const scratch = await scratchFolder();
const npm = (cwd, ...args) =>
  execFileSync('npm', args, {
    cwd,
    env: { ...process.env, JOBS: 'max' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

async function doMainJob(url, admin) {
  const visitor = clientFor(url);
  const { id: electionId } = await admin.createElection({
    title: 'Council',
    level: 'local',
    date: '2090-05-04',
    timeZone: 'UTC',
  });
  await admin.importFile({ electionId, kind: 'constituencies', file: 'code,name\nM1,Mill Ward' });
  const [{ id: constituencyId }] = (await visitor.listConstituencies({ electionId })).items;
  const { demoCode } = await visitor.getCodeChannels();
  async function register(name) {
    const account = { name, email: `${name}@example.org`, password, constituencyId, acceptTerms: true };
    const person = clientFor(url, (await visitor.register(account)).token);
    if (demoCode) {
      await person.sendConfirmation({ channel: 'email' });
      await eventually('the code', async () => (await person.getConfirmation()).pending.state === 'sent');
      await person.checkConfirmation({ channel: 'email', code: demoCode });
    }
    return person;
  }

  const [author, candidate] = [await register('author'), await register('candidate')];
  const proof = await candidate.uploadMedia({ purpose: 'proof', file: '%PDF-1.4' });
  const { id: requestId } = await candidate.requestRole({
    role: 'candidate',
    orgName: 'Independent',
    docUrls: [proof.url],
    constituencyId,
  });
  await admin.approveRoleRequest({ requestId });
  const photo = await author.uploadMedia({ purpose: 'complaint', file: await samplePhoto() });
  const { id: complaintId } = await author.createComplaint({
    title: 'Burst water main',
    body: 'No water.',
    category: 'water',
    photoUrls: [photo.url],
    constituencyId,
  });
  for (let count = 0; count < 50; count++)
    await (await register(`neighbour${count}`)).supportComplaint({ complaintId });
  assert.equal((await visitor.getComplaint({ complaintId })).status, 'petition');
  await candidate.respondToPetition({ complaintId, action: 'respond', text: 'A crew comes tomorrow.' });
  assert.equal((await author.listComplaints({ constituencyId })).items[0].id, complaintId);
  return complaintId;
}

async function readInUrdu(url, complaintId) {
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  try {
    const page = await browser.newPage({ locale: 'ur-PK' });
    await page.goto(`${url}/complaints/${complaintId}`);
    await page.getByText('A crew comes tomorrow.').first().waitFor();
    await page.getByText(translator('ur')('complaints:category.water')).first().waitFor();
    const fonts = await page.evaluate(
      'Promise.all([...document.fonts].map((font) => font.load().then(() => font.family)))',
    );
    assert.ok(fonts.length, 'The page has no fonts');
  } finally {
    await browser.close();
  }
}

const signIns = {
  serve: async (server) => {
    const code = await eventually('the set-up link', () => /\/setup\S*[#=]([\w-]+)/.exec(server.output)?.[1]);
    return clientFor(server.url).setUpAdmin({
      code,
      name: 'Operator',
      email: 'operator@example.org',
      password,
      acceptTerms: true,
    });
  },
  demo: async (server) => {
    const [, email, printed] = await eventually('the sign-ins', () =>
      /administrator +(\S+) +(\S+)/.exec(server.output),
    );
    return clientFor(server.url).login({ email, password: printed });
  },
};

function checkFiles(installed) {
  const contract = path.join(installed, 'node_modules/@election-platform');
  const namesIn = (...parts) => readdirSync(path.join(...parts), { recursive: true }).sort();
  assert.deepEqual(namesIn(installed, 'backend/src'), namesIn(ROOT, 'backend/src'));
  assert.deepEqual(namesIn(contract, 'contract/locales'), namesIn(ROOT, 'contract/locales'));
  assert.deepEqual(namesIn(installed, 'native/dist/assets'), namesIn(ROOT, 'native/dist/assets'));
}

async function checkInstall(name, source) {
  const folder = path.join(scratch.path, name);
  mkdirSync(folder);
  writeFileSync(path.join(folder, 'package.json'), '{}');
  console.log(`Installing from ${name}…`);
  npm(folder, 'install', source);
  assert.ok(!existsSync(path.join(folder, 'node_modules/expo')), "The app's build tools were installed too");
  checkFiles(path.join(folder, 'node_modules/election-platform'));

  for (const [command, signIn] of Object.entries(signIns)) {
    const env = { DATA_DIR: path.join(folder, 'data'), DEMO_DIR: path.join(folder, 'demo') };
    const server = await serverProcess(env, {
      launch: [path.join(folder, 'node_modules/.bin/election-platform'), command],
    });
    try {
      const admin = clientFor(server.url, (await signIn(server)).token);
      await readInUrdu(server.url, await doMainJob(server.url, admin));
    } finally {
      await server.stop();
    }
    console.log(`✔ ${name}: a petition is answered under "election-platform ${command}"`);
  }
}

try {
  npm(ROOT, 'pack', '--pack-destination', scratch.path);
  await checkInstall('pack', path.join(scratch.path, readdirSync(scratch.path)[0]));
  await checkInstall('git', `git+${pathToFileURL(ROOT)}`);
} finally {
  await scratch.remove();
}

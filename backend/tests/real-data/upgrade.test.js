import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { PETITION_THRESHOLD } from '@election-platform/contract/complaint-rules';
import { clientFor } from '../support/client.js';
import { PASSWORD, samplePhoto } from '../support/fixtures.js';
import { eventually } from '../support/ports.js';
import { scratchFolder, serverProcess } from '../support/processes.js';
import { UK_FILES } from '../support/real-files.js';

const RELEASE = '39ff078';
const ROOT = path.join(import.meta.dirname, '../../..');
const skip = !process.env.REAL_DATA_DIR && 'REAL_DATA_DIR is not set';
const run = promisify(execFile);

/** Takes the released server from git's history, with its own packages, and gives the command that serves. */
async function installRelease(folder) {
  await run('git', ['archive', '--output', path.join(folder, 'release.tar'), RELEASE], { cwd: ROOT });
  await run('tar', ['-xf', 'release.tar'], { cwd: folder });
  const serverOnly = ['--omit=dev', '--workspace=contract', '--include-workspace-root'];
  await run(
    'npm',
    ['ci', ...serverOnly, '--ignore-scripts', '--prefer-offline', '--no-audit', '--prefix', folder],
    { cwd: folder },
  );
  // Compiling these again would take over a minute.
  for (const compiled of ['node_modules/better-sqlite3', 'node_modules/argon2']) {
    await rm(path.join(folder, compiled), { recursive: true });
    await symlink(path.join(ROOT, compiled), path.join(folder, compiled));
  }
  return [process.execPath, path.join(folder, 'backend/src/cli.js'), 'serve'];
}

async function signUp({ url }, name, more, call = 'register') {
  const account = {
    name,
    email: `${name.replace(' ', '')}@example.org`,
    password: PASSWORD,
    acceptTerms: true,
  };
  return clientFor(url, (await clientFor(url)[call]({ ...account, ...more })).token);
}

async function fillWithTheUk(server) {
  const [, code] = /setup\?code=(\S+)/.exec(server.output);
  const admin = await signUp(server, 'The Administrator', { code }, 'setUpAdmin');
  const { id: electionId } = await admin.createElection({
    title: 'General election',
    level: 'national',
    date: '2024-07-04',
    timeZone: 'Europe/London',
  });
  for (const [kind, name, options] of UK_FILES)
    await admin.importFile({
      electionId,
      kind,
      options,
      file: await readFile(path.join(process.env.REAL_DATA_DIR, name)),
    });

  const [{ id: constituencyId }] = (await admin.listAreas({ q: 'Ynys Mon' })).items;
  const candidate = await signUp(server, 'The Candidate');
  const { url } = await candidate.uploadMedia({ purpose: 'proof', file: await samplePhoto() });
  const request = await candidate.requestRole({
    role: 'candidate',
    orgName: 'Independent',
    docUrls: [url],
    constituencyId,
  });
  await admin.approveRoleRequest({ requestId: request.id });
  const author = await signUp(server, 'The Author', { constituencyId });
  const { id: complaintId } = await author.createComplaint({
    title: 'The bridge is closed again',
    category: 'roads',
    constituencyId,
  });
  const { summary } = await admin.getElection({ electionId });
  return { electionId, constituencyId, complaintId, summary, tokens: [author.token, candidate.token] };
}

test(
  'in the UK’s 650 constituencies as the release stored them, a complaint becomes a petition and is answered',
  { skip },
  async (t) => {
    const [code, data] = [await scratchFolder(), await scratchFolder()];
    let server;
    t.after(async () => {
      await server?.stop();
      await Promise.all([code.remove(), data.remove()]);
    });
    server = await serverProcess({ DATA_DIR: data.path }, { launch: await installRelease(code.path) });
    await eventually('the set-up link', () => server.output.includes('works once'));
    const { electionId, constituencyId, complaintId, summary, tokens } = await fillWithTheUk(server);
    await server.stop();

    server = await serverProcess({ DATA_DIR: data.path });
    const [author, candidate] = tokens.map((token) => clientFor(server.url, token));
    const upgraded = (await author.getElection({ electionId })).summary;
    assert.deepEqual([upgraded.totalVotes, upgraded.turnout], [summary.totalVotes, summary.turnout]);
    assert.equal(
      upgraded.parties.reduce((sum, { seats }) => sum + seats, 0),
      650,
    );
    assert.equal(
      (await author.locateConstituency({ electionId, lat: 53.26, lng: -4.31 })).constituency.id,
      constituencyId,
    );

    for (let number = 0; number < PETITION_THRESHOLD; number++)
      await (
        await signUp(server, `Neighbour ${number}`, { constituencyId })
      ).supportComplaint({ complaintId });
    assert.equal((await author.getComplaint({ complaintId })).status, 'petition');
    await candidate.respondToPetition({ complaintId, action: 'respond', text: 'Repairs start on Monday.' });
    assert.equal(
      (await author.getComplaint({ complaintId })).responses.at(-1).text,
      'Repairs start on Monday.',
    );
    assert.ok((await author.listNotifications()).items.some(({ subjectId }) => subjectId === complaintId));
  },
);

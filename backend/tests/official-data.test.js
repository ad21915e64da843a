import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { refused } from './support/client.js';
import { electionOffice } from './support/imports.js';

const office = electionOffice();

test('everyone can read who runs the service once an administrator has said', async () => {
  const { server, admin } = office;
  assert.equal((await server.visitor.getOperator()).name, null);
  const operator = { name: 'Open Verrin', isAuthority: false, contact: 'hello@example.org', url: null };
  await admin.saveOperator(operator);
  assert.deepEqual(
    [await server.visitor.getOperator(), (await admin.getAdminOverview()).operator],
    [operator, operator],
  );
});

test('an election needs a real time zone, and can be postponed', async () => {
  assert.deepEqual(
    Object.keys((await refused(office.election({ timeZone: 'Mars/Olympus' }), 'invalid_input')).fields),
    ['timeZone'],
  );
  const { id: electionId, title, level, timeZone } = await office.election();
  await office.admin.updateElection({
    electionId,
    title,
    level,
    timeZone,
    date: '2099-01-01',
    schedule: 'postponed',
  });
  const { status, schedule } = await office.server.visitor.getElection({ electionId });
  assert.deepEqual([status, schedule], ['upcoming', 'postponed']);
});

test('a race can be entered and corrected by hand, under the rules of an import', async () => {
  const { admin } = office;
  const election = await office.election({ level: 'bar' });
  const details = { electionId: election.id, code: 'BAR', name: 'The Bar', seats: 2, registeredVoters: 100 };
  const { id: constituencyId } = await admin.addConstituency(details);
  await refused(admin.addConstituency(details), 'constituency_code_taken');
  const lines = [
    { name: 'Ann', party: 'Reform Slate', votes: 80, isWinner: true },
    { name: 'Bo', votes: 70, isWinner: true },
    { name: 'Cy', votes: 5 },
  ];
  const { results } = await admin.saveBallot({ constituencyId, results: lines });

  await refused(
    admin.updateConstituency({ ...details, constituencyId, registeredVoters: 50 }),
    'impossible_figures',
  );
  await refused(
    admin.saveBallot({ constituencyId, results: results.slice(0, 2) }),
    'correction_needs_reason',
  );
  await admin.saveBallot({ constituencyId, results: results.slice(0, 2), reason: 'Cy withdrew' });
  const race = await election.race('The Bar');
  assert.deepEqual(
    [race.results.map(({ party }) => party), race.corrections[0].reason],
    [['Reform Slate', null], 'Cy withdrew'],
  );
  await refused(admin.saveBallot({ constituencyId, results, reason: 'Stale' }), 'ballot_changed');

  await admin.deleteConstituency({ constituencyId, reason: 'A trial' });
  assert.equal((await election.summary()).constituencyCount, 0);
});

test('stations can be added, changed and deleted by hand', async () => {
  const { admin } = office;
  const election = await office.election();
  const { id: constituencyId } = await admin.addConstituency({
    electionId: election.id,
    code: 'A',
    name: 'Alder',
  });
  const { version, doubts, ...station } = await admin.addStation({
    constituencyId,
    code: '1',
    name: 'Hall',
    lat: 50,
    lng: 10,
  });
  await refused(admin.addStation({ constituencyId, code: '1', name: 'Chapel' }), 'station_code_taken');
  await admin.updateStation({ ...station, stationId: station.id, opens: '07:00' });
  assert.deepEqual(await election.stations('Alder'), [{ ...station, opens: '07:00' }]);
  assert.equal((await admin.getElectionSetup({ electionId: election.id })).counts.stations, 1);
  await admin.deleteStation({ stationId: station.id });
  assert.deepEqual(await election.stations('Alder'), []);
});

test('the command line creates an election and imports into it, naming bad rows', async () => {
  const { dataDir, databaseUrl } = office.server.ctx.config;
  const cli = fileURLToPath(new URL('../src/cli.js', import.meta.url));
  const env = { ...process.env, DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? '' };
  const run = async (line, ...more) =>
    (await promisify(execFile)(process.execPath, [cli, ...line.split(' '), ...more], { env })).stdout;
  const electionId = (
    await run('election create --title Union --level union --date 2030-01-01 --time-zone UTC')
  ).trim();
  const file = path.join(dataDir, 'branches.csv');
  await writeFile(file, 'No,Branch\n1,Docks\n,Rail');

  const command = `import --election ${electionId} --kind constituencies --column code=No --column name=Branch`;
  await assert.rejects(run(command, file), { stderr: /Row 3: This row has no code/ });
  assert.match(await run(`${command} --skip-rejected`, file), /Imported 1: 1 new/);
  assert.equal((await office.server.visitor.listConstituencies({ electionId })).items[0].name, 'Docks');
});

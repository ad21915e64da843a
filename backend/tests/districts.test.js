import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from './support/client.js';
import { boundariesFile, electionOffice, problemsByRow, square } from './support/imports.js';

const office = electionOffice();
const STATIONS = 'code,name,constituency\n1,Boys’ School,A\n2,Girls’ School,A\n1,Chapel,B\n9,Barn,B';
const DISTRICTS = `code,name,constituency,station,registeredVoters
AA,Mill Lane and Čertovka,A,1,900
AB,Orchard,A,2,
AA,,A,2,
AB,Millpond,B,1,400`;

async function withStations() {
  const election = await office.election();
  const seats = [
    [{ code: 'A', name: 'Alder' }, square(10, 50)],
    [{ code: 'B', name: 'Birch' }, square(11, 50)],
  ];
  await election.load('constituencies', boundariesFile(...seats));
  await election.load('stations', STATIONS);
  const ask = (call, input) => office.server.visitor[call]({ electionId: election.id, ...input });
  const mine = (district, more) => ask('getMyStation', { district, ...more });
  const servedBy = async (...input) => (await mine(...input)).stations.map(({ name }) => name);
  const search = async (q) => (await ask('listDistricts', { q })).items.map(({ name }) => name);
  return { ...election, ask, mine, servedBy, search };
}

test('a district’s code, in any case, or its locality leads to its own stations', async () => {
  const election = await withStations();
  assert.equal((await election.load('districts', DISTRICTS)).imported, 3);
  const { district } = await election.mine(' a a ');
  assert.deepEqual(
    [district.code, district.constituencyName, district.registeredVoters],
    ['AA', 'Alder', 900],
  );
  assert.deepEqual(await election.servedBy('AA'), ['Boys’ School', 'Girls’ School']);
  assert.deepEqual(await election.search('mill'), ['Mill Lane and Čertovka', 'Millpond']);
  assert.deepEqual(await election.search('certov mill'), ['Mill Lane and Čertovka']);
  assert.deepEqual([(await election.mine('ZZ')).district, await election.search('%')], [null, []]);
  assert.equal((await election.load('districts', DISTRICTS)).changes.unchanged, 3);
});

test('a code that two constituencies use names no station until one is chosen', async () => {
  const election = await withStations();
  await election.load('districts', DISTRICTS);
  const { district, stations, choices } = await election.mine('AB');
  assert.deepEqual(
    [district, stations, choices.map((each) => each.constituencyName)],
    [null, [], ['Alder', 'Birch']],
  );
  assert.deepEqual(await election.servedBy('AB', { constituencyId: choices[1].constituencyId }), ['Chapel']);
});

test('boundaries and stations may come in separate files, and a position then finds the station', async () => {
  const election = await withStations();
  const ring = [...square(11.1, 50.1, 0.6), ...square(11.3, 50.3, 0.2)];
  const drawn = boundariesFile([{ code: 'RING' }, ring], [{ code: 'CORE' }, square(11.3, 50.3, 0.2)]);
  assert.match((await election.load('districts', drawn)).warnings.join(), /no station yet: RING, CORE/);
  await election.load('districts', 'code,station\nRING,9\nCORE,1');
  const at = async (lat, lng) => {
    const { district, stations } = await election.ask('locateMyStation', { lat, lng });
    return [district?.code, ...stations.map(({ name }) => name)];
  };
  assert.deepEqual(
    [await at(50.2, 11.2), await at(50.4, 11.4), await at(50.9, 11.9)],
    [['RING', 'Barn'], ['CORE', 'Chapel'], [undefined]],
  );
  assert.equal((await election.load('districts', drawn)).changes.unchanged, 2);
});

test('a later file moves and renames a district, and a withdrawn station serves nobody', async () => {
  const election = await withStations();
  await election.load('districts', DISTRICTS);
  assert.equal((await election.servedBy('AA')).length, 2);
  await election.load('districts', 'code,name,constituency,station\nAA,Weir,A,Girls’ School');
  assert.deepEqual([await election.servedBy('AA'), await election.search('lane')], [['Girls’ School'], []]);
  await election.load('constituencies', 'code,name\nA,Alder Vale');
  assert.equal((await election.mine('AA')).district.constituencyName, 'Alder Vale');
  await office.admin.deleteStation({ stationId: (await election.mine('AA')).stations[0].id });
  assert.deepEqual(await election.servedBy('AA'), []);
  await office.admin.deleteElection({ electionId: election.id, reason: 'A trial' });
  const keys = office.server.ctx.db.read.selectFrom('districtKeys').selectAll();
  assert.deepEqual(await keys.where('electionId', '=', election.id).execute(), []);
});

test('a mistaken district is deleted by its own officer, and a wrong file’s by an administrator', async () => {
  const election = await withStations();
  const electionId = election.id;
  await election.load('districts', DISTRICTS);
  const [alder, birch] = (await election.mine('AB')).choices;
  const officer = await office.server.person();
  await office.admin.appointOfficer({
    electionId,
    userId: officer.id,
    constituencyIds: [alder.constituencyId],
  });
  await refused(officer.deleteDistrict(birch), 'not_allowed');
  await Promise.all([officer.deleteDistrict(alder), officer.deleteDistrict(alder)]);
  assert.deepEqual([await election.servedBy('AB'), await election.search('orchard')], [['Chapel'], []]);

  const wrong = Array.from({ length: 600 }, (_, n) => `X${n},Elsewhere,B,9`);
  await election.load('districts', ['code,name,constituency,station', ...wrong].join('\n'));
  await office.admin.deleteDistricts({ electionId, reason: 'Last year’s file' });
  assert.deepEqual(
    [await election.servedBy('AB'), (await election.ask('getElectionDay')).hasDistricts],
    [[], false],
  );
  assert.equal((await election.load('districts', DISTRICTS)).changes.added, 3);
});

test('with no script, a code gives the stations and a locality gives the districts to choose from', async () => {
  const election = await withStations();
  const page = async (query) =>
    (await fetch(`${office.server.url}/plain/elections/${election.id}/my-station${query}`)).text();
  assert.doesNotMatch(await page('?q=AA'), /Your polling station/);
  await election.load('districts', DISTRICTS);
  assert.match(await page('?q=aa'), /Your polling station.*Boys’ School.*Girls’ School/);
  const [, query] = /my-station(\?[^"]*)" dir="auto">Millpond/.exec(await page('?q=mill&lang=en'));
  assert.match(query, /lang=en/);
  assert.match(await page(query.replaceAll('&amp;', '&')), /Your polling station.*Chapel/);
});

test('a file with an unknown station or a clashing row is refused whole', async () => {
  const election = await withStations();
  const file = `${DISTRICTS}\nAC,Hill,A,9,\nAB,Elsewhere,A,1,\nAD,Lost,,1,`;
  const problems = problemsByRow(await election.attempt('districts', file));
  assert.match(problems[6], /Alder has no station with the code or name “9”/);
  assert.match(problems[7], /Row 3 gives this district another name/);
  assert.match(problems[8], /its constituency/);
  assert.equal((await election.mine('AA')).district, null);
  assert.equal((await election.load('districts', file, { skipRejected: true })).imported, 3);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from './support/client.js';
import { electionOffice } from './support/imports.js';
import { byStation, MOST_VOTES, racesOf, table, votesOf } from './support/races.js';
import { dayIn } from './support/voting.js';

const office = electionOffice();
const { readyToCount } = racesOf(office);

const EARLY = byStation('A,1,Ann,30', 'A,1,Bo,20', 'A,1,Spoilt,2');
const FINAL = table('A,Ann,Red,100', 'A,Bo,Blue,110');
const live = ({ id }) => office.server.visitor.getLiveResults({ electionId: id });
const get = (path, options) => fetch(office.server.url + path, options);
const textOf = async (path) => (await get(path)).text();

test('the live page tells wins from leads, and nobody leads a tie or through "None of the above"', async () => {
  const election = await office.election({ date: dayIn(-1) });
  await election.load('constituencies', 'code,name,seats\nA,Alder,1\nB,Birch,2\nC,Cedar,1\nD,Dale,1');
  await election.load('results', FINAL, MOST_VOTES);
  const rows = [
    'B,None of the above,,90',
    'B,Cy,Red,50',
    'B,Di,Red,40',
    'B,Ed,Blue,10',
    'C,Fay,Red,7',
    'C,Gus,Blue,7',
  ];
  await election.load('results', table(...rows), { stage: 'provisional' });

  const { seats, parties, provisional, latest, closest } = await live(election);
  assert.deepEqual([seats, provisional], [{ total: 5, declared: 1, leading: 2 }, true]);
  assert.deepEqual(
    parties.slice(0, 2).map((party) => [party.name, party.seats, party.leading]),
    [
      ['Red', 0, 2],
      ['Blue', 1, 0],
    ],
  );
  assert.deepEqual(
    latest.map(({ name }) => name),
    ['Birch', 'Cedar', 'Alder'],
  );
  assert.deepEqual(
    closest.map(({ name, margin }) => [name, margin]),
    [
      ['Cedar', 0],
      ['Birch', 30],
      ['Alder', 10],
    ],
  );
  assert.deepEqual(
    (await office.server.visitor.getHome()).counting.map(({ id }) => id),
    [election.id],
  );
});

test('a watcher is told of new figures, and then reads them', async () => {
  const election = await readyToCount();
  const socket = await office.server.socket();
  socket.send({ type: 'watch', subjectId: election.id });
  await socket.settled();
  assert.equal((await live(election)).figuresAt, null);
  await election.load('stationResults', EARLY);
  await socket.next('results.updated');
  while (!(await live(election)).figuresAt) await socket.next('results.updated');
  assert.deepEqual((await live(election)).stations, { total: 4, counted: 1 });
});

test('following a race brings one notice, when it is declared, and none for a count or a correction', async () => {
  const election = await readyToCount();
  const { id: constituencyId } = await election.constituency('Alder');
  const [follower, leaver] = [await office.server.person(), await office.server.person()];
  await Promise.all([follower, follower, leaver].map((person) => person.followRace({ constituencyId })));
  await leaver.unfollowRace({ constituencyId });
  async function noticesOf(person) {
    await office.server.runJobs();
    return (await person.listNotifications()).items.map(({ kind, title }) => [kind, title]);
  }

  await election.load('stationResults', EARLY);
  assert.deepEqual(await noticesOf(follower), []);
  await election.load('results', FINAL, MOST_VOTES);
  await election.load('results', table('A,Ann,Red,120', 'A,Bo,Blue,110'), {
    ...MOST_VOTES,
    reason: 'Recount',
  });
  assert.deepEqual([await noticesOf(follower), await noticesOf(leaver)], [[['race.declared', 'Alder']], []]);
  await refused(leaver.followRace({ constituencyId }), 'race_declared');
  assert.match(
    await textOf(`/plain/constituencies/${constituencyId}`),
    /Recount.*Votes for Ann: was 100, now 120/,
  );
});

test('provisional figures say so on every script-free page and in every export', async () => {
  const election = await readyToCount();
  await election.load('stationResults', EARLY);
  const race = `/constituencies/${(await election.constituency('Alder')).id}`;
  for (const path of [`/plain${race}`, `/embed${race}`]) {
    const page = await textOf(path);
    assert.match(page, /Provisional figures.*1 of 3 stations counted/);
    assert.doesNotMatch(page, /Turnout|Elected|<script/);
  }
  for (const start of ['/plain', '/embed'])
    assert.match(
      await textOf(`${start}/elections/${election.id}`),
      /Provisional figures.*0 of 2 seats declared/,
    );
  for (const file of ['results.csv', 'station-results.csv', 'boundaries.geojson'])
    assert.match(await textOf(`/api/elections/${election.id}/${file}`), /Alder.*provisional/);
});

test('a download of a count under way loads elsewhere without declaring its provisional races', async () => {
  const [source, copy] = [await readyToCount(), await readyToCount()];
  await source.load('stationResults', EARLY);
  await source.load('results', table('B,Cy,Red,9', 'B,Di,Blue,4'), MOST_VOTES);
  await copy.load('results', await textOf(`/api/elections/${source.id}/results.csv`), MOST_VOTES);
  assert.deepEqual((await live(copy)).seats, { total: 2, declared: 1, leading: 1 });
});

test('a race that is cancelled during its count says so in the download, and is not waited for', async () => {
  const election = await readyToCount();
  await election.load('stationResults', byStation('B,1,Cy,3'));
  await election.load('results', FINAL, MOST_VOTES);
  const { id: constituencyId, code, name } = await election.constituency('Birch');
  await office.admin.updateConstituency({ constituencyId, code, name, schedule: 'cancelled' });
  assert.equal((await live(election)).provisional, false);
  assert.match(await textOf(`/api/elections/${election.id}/results.csv`), /Birch,Cy.*cancelled/);
});

test('an election without parties is framed by its races, and names who won each', async () => {
  const bar = await office.election({ level: 'bar' });
  await bar.load('constituencies', 'code,name\nB,The Bar');
  const rows = [
    'President,Ann,9,y',
    'President,Bo,4,',
    'Committee,Cy,8,y',
    'Committee,Di,7,y',
    'Committee,Ed,2,',
  ];
  await bar.load('results', ['office,name,votes,isWinner', ...rows].join('\n'), {
    set: { constituency: 'B' },
  });
  for (const start of ['/plain', '/embed']) {
    const page = await textOf(`${start}/elections/${bar.id}`);
    assert.match(page, /President.*Ann<\/bdi> · <b>Elected/);
    assert.doesNotMatch(page, /No party/);
  }
  const committee = await bar.constituency('The Bar · Committee');
  assert.match(await textOf(`/embed/constituencies/${committee.id}`), /Lead for the last seat\D*5/);
});

test('the file by station loads into another election as it is', async () => {
  const [source, copy] = [await readyToCount(), await readyToCount()];
  for (const election of [source, copy]) await election.load('stations', 'constituency,name\nA,Barn');
  await source.load('stationResults', `${EARLY}\nA,Barn,Ann,5\nA,Barn,Bo,0`);
  const file = String(await office.server.visitor.downloadStationResults({ electionId: source.id }));
  assert.match(file, /A,Alder,,1,Chapel,Ann,Red,,30,provisional,scheduled/);
  await copy.load('stationResults', file);
  const race = await copy.race('Alder');
  assert.deepEqual(
    [votesOf(race), race.stationsCounted, race.atStations.spoiltBallots],
    [{ Ann: 35, Bo: 20 }, 2, 2],
  );
});

test('other sites can read what a visitor can and frame a result, and nothing more', async () => {
  const { id } = await readyToCount();
  const opens = async (path, options) =>
    (await get(`/api${path}`, options)).headers.get('access-control-allow-origin');
  const signedIn = { headers: { authorization: `Bearer ${office.admin.token}` } };
  const asking = (method) => ({ method: 'OPTIONS', headers: { 'access-control-request-method': method } });
  for (const path of ['/elections', `/elections/${id}/live`, `/elections/${id}/results.csv`, '/complaints'])
    assert.equal(await opens(path), '*');
  const closed = [
    ['/me', signedIn],
    ['/complaints', signedIn],
    ['/me', asking('GET')],
    ['/complaints', asking('POST')],
    ['/auth/login', { method: 'POST' }],
  ];
  for (const request of closed) assert.equal(await opens(...request), null);
  const { headers: allowed } = await get('/api/complaints', asking('GET'));
  assert.doesNotMatch(allowed.get('access-control-allow-headers'), /authorization|\*/i);

  async function framing(path) {
    const { headers } = await get(path);
    return [
      /frame-ancestors ([^;]*)/.exec(headers.get('content-security-policy'))[1],
      headers.has('x-frame-options'),
    ];
  }
  assert.deepEqual(await framing(`/embed/elections/${id}`), ['*', false]);
  for (const path of ['/embed/anything-else', '/delete-account', '/settings'])
    assert.deepEqual(await framing(path), ["'none'", true]);
});

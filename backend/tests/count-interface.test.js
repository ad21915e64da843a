import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newElection } from './support/imports.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);

async function ask({ token }, path, body) {
  const reply = await fetch(`${server.url}/api${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  assert.ok(reply.ok, `${path} answered ${reply.status}`);
  return reply.json();
}

test('an outside program counts with no set-up, and its counts outlive new official files', async () => {
  const election = await newElection(server, await server.admin());
  const stations = 'code,name,constituency\nS1,Mill School,W\nS2,Town Hall,W';
  await election.load('constituencies', 'code,name\nW,Westfield');
  await election.load('results', 'constituency,name,votes\nW,Amara Joss,1\nW,Zofia Pell,0');
  await election.load('stations', stations);
  const [owner, member] = [await server.person({ roles: ['observer'] }), await server.person()];
  const { id: constituencyId } = await election.constituency('Westfield');
  const [mill, hall] = (await ask(owner, `/constituencies/${constituencyId}/stations`)).items;
  const [joss, pell] = (await ask(owner, `/constituencies/${constituencyId}/results`)).results;
  const team = `/teams/${(await ask(owner, '/teams', { name: 'Vote Watch' })).id}`;
  const read = (what) => ask(owner, `${team}/counts/${what}?constituencyId=${constituencyId}`);
  async function totals() {
    const { stationsCounted, stationsDisputed, results } = await read('totals');
    return [stationsCounted, stationsDisputed, ...results.map(({ votes }) => votes)];
  }
  assert.deepEqual([await totals(), (await read('differences')).items], [[0, 0, 0, 0], []]);

  const seat = await ask(owner, `${team}/members`, {
    name: 'Ada',
    email: 'ada@example.org',
    areaName: 'Mill',
  });
  await ask(owner, `${team}/postings`, { memberId: seat.id, stationId: mill.id });
  await ask(member, '/teams/join', { code: seat.joinCode });
  const votes = { [joss.id]: 120, [pell.id]: 80 };
  await ask(member, `${team}/counts`, { stationId: mill.id, votes });
  await ask(owner, `${team}/counts`, { stationId: hall.id, votes });
  await election.load('stations', stations);
  const official = ['S1,Amara Joss,120', 'S1,Zofia Pell,80', 'S2,Amara Joss,20', 'S2,Zofia Pell,180'];
  await election.load('stationResults', ['constituency,station,name,votes', ...official].join('\nW,'));
  assert.deepEqual(await totals(), [2, 0, 240, 160]);
  assert.deepEqual(
    (await read('differences')).items.map(({ stationId }) => stationId),
    [hall.id],
  );
});

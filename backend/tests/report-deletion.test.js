import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { refused } from './support/client.js';
import { PASSWORD } from './support/fixtures.js';
import { attachPhoto, report } from './support/reports.js';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const leave = (person) => person.deleteMe({ password: PASSWORD });

async function tracesOf(reportId) {
  const holders = { reports: 'id', media: 'subjectId', searchTerms: 'subjectId', searchTexts: 'subjectId' };
  const queries = Object.entries(holders).map(([table, column]) =>
    server.ctx.db.read.selectFrom(table).select(column).where(column, '=', reportId).execute(),
  );
  return (await Promise.all(queries)).flat().length;
}

test('when a worker deletes their account their reports stay, without name, photo or position', async () => {
  const { teamId, lead, worker } = await smallTeam(server);
  const { id: reportId } = await report(worker, teamId, { lat: 9.05, lng: 7.49 });
  await attachPhoto(worker, reportId);
  await leave(worker);
  const { senderName, senderPhone, photoUrls, lat, text } = await lead.getReport({ reportId });
  assert.deepEqual([senderName, senderPhone, photoUrls, lat, text], [null, null, [], null, 'All is calm']);
});

test('a team’s reports go with the team, or with its owner', async () => {
  for (const end of [({ owner, teamId }) => owner.deleteTeam({ teamId }), ({ owner }) => leave(owner)]) {
    const team = await smallTeam(server);
    const { id } = await report(team.worker, team.teamId);
    await attachPhoto(team.worker, id);
    assert.ok(await tracesOf(id));
    await end(team);
    assert.equal(await tracesOf(id), 0);
  }
});

test('a gig opens again when its worker goes, and goes with its poster', async () => {
  const [poster, worker] = [await server.person({ roles: ['observer'] }), await server.person()];
  const { id: gigId } = await poster.createGig({
    area: 'North',
    task: 'Count',
    fee: 5,
    currency: 'USD',
    slots: 1,
  });
  await worker.applyForGig({ gigId });
  await poster.acceptGigApplication({ gigId, userId: worker.id });
  const { id } = await report(worker, null, { gigId });

  await leave(worker);
  const { status, acceptedCount } = await poster.getGig({ gigId });
  assert.deepEqual([status, acceptedCount], ['open', 0]);
  await leave(poster);
  await refused((await server.person()).getGig({ gigId }), 'not_found');
  assert.equal(await tracesOf(id), 0);
});

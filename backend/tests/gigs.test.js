import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { refused } from './support/client.js';
import { PASSWORD } from './support/fixtures.js';
import { startTestServer } from './support/server.js';
import { publishedSurvey } from './support/surveys.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const GIG = { area: 'North ward', task: 'Count the queue at noon', fee: '25.50', currency: 'usd', slots: 1 };

async function postedGig(applicants = 0, fields = {}) {
  const poster = await server.person({ roles: ['observer'] });
  const { id: gigId } = await poster.createGig({ ...GIG, ...fields });
  const workers = await server.people(applicants);
  for (const worker of workers) await worker.applyForGig({ gigId });
  return { poster, gigId, workers };
}

test('an observer posts a gig with an exact fee, and a citizen cannot', async () => {
  const { poster, gigId } = await postedGig(0, { fee: '999999999999.105' });
  const citizen = await server.person();
  const gig = (await citizen.listGigs()).items.find(({ id }) => id === gigId);
  assert.deepEqual([gig.fee, gig.currency, gig.status], ['999999999999.105', 'USD', 'open']);
  assert.equal((await poster.createGig({ ...GIG, fee: 19.99 })).fee, '19.99');
  await refused(citizen.createGig(GIG), 'not_allowed');

  const { fields } = await refused(
    poster.createGig({ ...GIG, fee: -1, currency: '$', slots: 0 }),
    'invalid_input',
  );
  assert.deepEqual(Object.keys(fields), ['fee', 'currency', 'slots']);
});

test('a gig and a survey go out under the approved organisation, but a candidate signs their own', async () => {
  const [admin, poster] = [await server.admin(), await server.person({ name: 'Pat Poster' })];
  const { id: requestId } = await poster.requestRole({ role: 'observer', orgName: 'Poll Watch' });
  await admin.approveRoleRequest({ requestId });
  await poster.requestRole({ role: 'news', orgName: 'Not approved yet' });
  const names = async () => [
    (await poster.createGig(GIG)).posterName,
    (await publishedSurvey(server, poster)).ownerName,
  ];
  assert.deepEqual(await names(), ['Poll Watch', 'Poll Watch']);

  await admin.setUserRole({ userId: poster.id, role: 'candidate', held: true, reason: 'Now standing' });
  assert.deepEqual(await names(), ['Pat Poster', 'Pat Poster']);
});

test('a person applies once, never for their own gig, and a replay changes nothing', async () => {
  const { poster, gigId } = await postedGig();
  const worker = await server.person();
  const input = { gigId, id: randomUUID() };
  assert.deepEqual(await worker.applyForGig(input), await worker.applyForGig(input));
  await refused(worker.applyForGig({ gigId }), 'already_applied');
  await refused(poster.applyForGig({ gigId }), 'own_gig');
  assert.equal((await poster.listGigApplications({ gigId })).items.length, 1);
  assert.deepEqual(
    (await worker.listGigs({ show: 'applied' })).items.map((gig) => gig.myApplication),
    ['applied'],
  );
});

test('32 simultaneous acceptances for one slot admit one', async () => {
  const { poster, gigId, workers } = await postedGig(32);
  const replies = await Promise.all(
    workers.map(({ id: userId }) => poster.attempt('acceptGigApplication', { gigId, userId })),
  );
  assert.equal(replies.filter(({ status }) => status === 200).length, 1);
  assert.equal(
    replies.filter(({ status, body }) => status === 409 && body.error.code === 'gig_filled').length,
    31,
  );

  const { items } = await poster.listGigApplications({ gigId, limit: 100 });
  assert.equal(items.filter(({ status }) => status === 'accepted').length, 1);
  const gig = await poster.getGig({ gigId });
  assert.deepEqual([gig.status, gig.acceptedCount], ['filled', 1]);
  await refused((await server.person()).applyForGig({ gigId }), 'gig_filled');
});

test('accepting one applicant twice takes one slot', async () => {
  const { poster, gigId, workers } = await postedGig(1, { slots: 2 });
  await poster.acceptGigApplication({ gigId, userId: workers[0].id });
  await refused(poster.acceptGigApplication({ gigId, userId: workers[0].id }), 'application_decided');
  assert.equal((await poster.getGig({ gigId })).status, 'open');
});

test('only the poster sees and answers applicants, and contacts are shared only on acceptance', async () => {
  const { poster, gigId, workers } = await postedGig(2);
  const [chosen, other] = workers;
  const stranger = await server.person({ roles: ['observer'] });
  await refused(stranger.listGigApplications({ gigId }), 'not_gig_poster');
  await refused(stranger.acceptGigApplication({ gigId, userId: chosen.id }), 'not_gig_poster');
  await refused(stranger.closeGig({ gigId }), 'not_gig_poster');

  const accepted = await poster.acceptGigApplication({ gigId, userId: chosen.id });
  const declined = await poster.declineGigApplication({ gigId, userId: other.id });
  assert.deepEqual([accepted.contact.email, declined.contact], [chosen.user.email, null]);
  assert.equal((await chosen.getGig({ gigId })).posterContact.email, poster.user.email);
  assert.equal((await other.getGig({ gigId })).posterContact, null);
});

test('a closed gig leaves the list and takes nobody', async () => {
  const { poster, gigId, workers } = await postedGig(1);
  assert.equal((await poster.closeGig({ gigId })).status, 'closed');
  await refused(poster.acceptGigApplication({ gigId, userId: workers[0].id }), 'gig_closed');
  assert.ok(!(await workers[0].listGigs()).items.some(({ id }) => id === gigId));
  assert.equal((await poster.listGigs({ show: 'posted' })).items[0].id, gigId);
});

const noticesOf = async (person) => (await person.listNotifications()).items.map(({ kind }) => kind);

test('a fee may have a decimal comma, but no mark that could mean thousands, and needs a real currency', async () => {
  const { poster } = await postedGig();
  for (const fee of ['25,50', '٢٥٫٥٠']) assert.equal((await poster.createGig({ ...GIG, fee })).fee, '25.50');
  for (const fee of ['1,500', '1.500,50']) await refused(poster.createGig({ ...GIG, fee }), 'invalid_input');
  await refused(poster.createGig({ ...GIG, fee: '1.500', currency: 'EUR' }), 'bad_fee');
  const { id: gigId } = await poster.createGig({ ...GIG, fee: '1.500', currency: 'KWD' });
  await refused(poster.updateGig({ gigId, currency: 'CLP' }), 'bad_fee');
  assert.ok((await refused(poster.createGig({ ...GIG, currency: 'ZZZ' }), 'bad_currency')).fields.currency);
});

test('applicants who were not chosen are told when the gig fills, and when it closes', async () => {
  const { poster, gigId, workers } = await postedGig(2);
  const [chosen, other] = workers;
  await poster.acceptGigApplication({ gigId, userId: chosen.id });
  assert.deepEqual(await noticesOf(other), ['gig.filled']);
  await poster.closeGig({ gigId });
  assert.ok((await noticesOf(other)).includes('gig.closed'));
  assert.equal((await other.getGig({ gigId })).myApplication, 'declined');
  assert.deepEqual(await noticesOf(chosen), ['gig.accepted']);
  await chosen.withdrawFromGig({ gigId });
  assert.equal((await poster.getGig({ gigId })).status, 'closed');
});

test('withdrawing, being released and deleting the account each free the slot', async () => {
  const { poster, gigId, workers } = await postedGig(2);
  const leaver = await server.person();
  await leaver.applyForGig({ gigId });
  for (const [worker, leave] of [
    [workers[0], () => workers[0].withdrawFromGig({ gigId })],
    [workers[1], () => poster.releaseGigWorker({ gigId, userId: workers[1].id })],
    [leaver, () => leaver.deleteMe({ password: PASSWORD }).then(() => server.runJobs())],
  ]) {
    await poster.acceptGigApplication({ gigId, userId: worker.id });
    await leave();
    const { status, acceptedCount } = await poster.getGig({ gigId });
    assert.deepEqual([status, acceptedCount], ['open', 0]);
  }
  assert.ok((await noticesOf(poster)).includes('gig.left'));
  assert.ok((await noticesOf(workers[1])).includes('gig.released'));
  assert.equal((await workers[1].getGig({ gigId })).posterContact, null);
  await refused(workers[1].withdrawFromGig({ gigId }), 'application_decided');
  await refused(workers[1].applyForGig({ gigId }), 'already_applied');
  assert.equal((await workers[0].applyForGig({ gigId })).status, 'applied');
});

test('several applicants are accepted together or not at all', async () => {
  const { poster, gigId, workers } = await postedGig(3, { slots: 2 });
  const userIds = workers.map(({ id }) => id);
  await refused(poster.acceptGigApplications({ gigId, userIds }), 'too_few_slots');
  const input = { id: randomUUID(), gigId, userIds: [userIds[0], userIds[1], userIds[0]] };
  const gig = await poster.acceptGigApplications(input);
  assert.deepEqual([gig.status, gig.acceptedCount], ['filled', 2]);
  assert.deepEqual(await poster.acceptGigApplications(input), gig);
});

test('a gig can change until the first application, and nobody applies on terms that they did not read', async () => {
  const { poster, gigId } = await postedGig();
  const worker = await server.person();
  const { version } = await worker.getGig({ gigId });
  const changed = await poster.updateGig({ gigId, version, fee: '5' });
  assert.deepEqual([changed.fee, changed.task], ['5', GIG.task]);
  await refused(poster.updateGig({ gigId, version, slots: 2 }), 'stale_form');
  await refused(worker.applyForGig({ gigId, version }), 'gig_changed');
  await worker.applyForGig({ gigId, version: changed.version, note: 'I live next door.' });
  assert.equal((await poster.listGigApplications({ gigId })).items[0].note, 'I live next door.');
  await refused(poster.updateGig({ gigId, fee: '1' }), 'gig_has_applicants');
});

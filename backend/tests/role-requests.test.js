import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { representatives } from '../src/services/profiles/candidacies.js';
import { refused } from './support/client.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);
const { db } = server.ctx;
const admin = await server.admin();
const area = await server.area();
const PDF = Buffer.from('%PDF-1.4\n%%EOF');
const seatsOf = ({ id }) => representatives(db.read).where('profiles.userId', '=', id).execute();

test('approving a candidate grants the role, a verified profile and the candidacy, once', async () => {
  const person = await server.person();
  const { id: requestId } = await person.requestRole({ role: 'candidate', constituencyId: area.id });
  await refused(person.approveRoleRequest({ requestId }), 'not_allowed');
  assert.deepEqual(await seatsOf(person), []);

  const { status, reviewedBy } = await admin.approveRoleRequest({ requestId, holdsOffice: true });
  assert.deepEqual([status, reviewedBy], ['approved', admin.id]);
  assert.deepEqual((await person.getMe()).roles, ['citizen', 'candidate']);
  assert.deepEqual(
    (await seatsOf(person)).map((seat) => [seat.areaId, seat.holdsOffice]),
    [[area.id, 1]],
  );
  await refused(admin.rejectRoleRequest({ requestId, reason: 'Too late' }), 'role_request_decided');
});

test('one request for a role waits at a time; after a rejection the person reads why and can ask again', async () => {
  const person = await server.person();
  assert.ok((await refused(person.requestRole({ role: 'observer' }), 'invalid_input')).fields.orgName);
  const input = { role: 'observer', orgName: 'Poll Watch' };
  const id = randomUUID();
  assert.deepEqual(await person.requestRole({ ...input, id }), await person.requestRole({ ...input, id }));
  await refused(person.requestRole(input), 'role_request_waiting');
  assert.ok((await admin.listRoleRequests()).items.some((request) => request.id === id));

  await admin.rejectRoleRequest({ requestId: id, reason: 'No accreditation' });
  assert.deepEqual(
    (await person.listMyRoleRequests()).items.map(({ reason }) => reason),
    ['No accreditation'],
  );
  assert.deepEqual((await person.getMe()).roles, ['citizen']);
  await admin.approveRoleRequest({ requestId: (await person.requestRole(input)).id });
  await refused(person.requestRole(input), 'role_already_held');
});

test('a proof opens for its owner and administrators only', async () => {
  const [owner, other] = await server.people(2);
  const { url } = await owner.uploadMedia({ purpose: 'proof', file: PDF });
  const input = { role: 'news', orgName: 'Daily Dial', docUrls: [url] };
  await refused(other.requestRole(input), 'unknown_media');
  assert.deepEqual((await owner.requestRole(input)).pdfUrls, [url]);
  const mediaId = url.slice(-36);
  for (const reader of [owner, admin]) assert.deepEqual(await reader.getMedia({ mediaId }), PDF);
  for (const reader of [other, server.visitor]) await refused(reader.getMedia({ mediaId }), 'not_found');
});

test('of two claims to an imported profile, one can be approved', async () => {
  const profileId = randomUUID();
  const profile = { id: profileId, name: 'On Ballot', sortName: 'on ballot', createdAt: 0 };
  await db.write((tx) => tx.insertInto('profiles').values(profile).execute());
  const people = await server.people(2);
  const claim = { role: 'candidate', profileId, constituencyId: area.id };
  const requests = await Promise.all(people.map((person) => person.requestRole(claim)));
  const attempts = await Promise.all(
    requests.map(({ id }) => admin.attempt('approveRoleRequest', { requestId: id })),
  );
  assert.deepEqual(attempts.map(({ status }) => status).sort(), [200, 409]);
  const seats = (await Promise.all(people.map(seatsOf))).flat();
  assert.deepEqual(
    seats.map((seat) => seat.profileId),
    [profileId],
  );
  await refused((await server.person()).requestRole(claim), 'profile_already_claimed');
});

async function approved(request, name) {
  const person = await server.person({ name });
  await admin.approveRoleRequest({ requestId: (await person.requestRole(request)).id });
  return person;
}

test("the party typed in a request is on the candidate's profile, and makes no official party", async () => {
  const party = await admin.createParty({ name: 'River League', shortName: 'RL', bio: '' });
  async function partyOf(orgName) {
    const { profile } = await (await approved({ role: 'candidate', orgName })).getMyProfile();
    return [profile.partyId, profile.partyName];
  }
  for (const typed of ['river league', 'rl']) assert.deepEqual(await partyOf(typed), [party.id, party.name]);
  assert.deepEqual(await partyOf('Dockers First'), [null, 'Dockers First']);
  assert.deepEqual((await server.visitor.listParties({ q: 'dockers' })).items, []);
});

test("an organisation's profile carries its name and is found by it, for as long as the role is held", async () => {
  const person = await approved({ role: 'news', orgName: 'Harbour Gazette' }, 'Ines Pell');
  const found = async () =>
    (await server.visitor.listProfiles({ q: 'gazette' })).items.map(({ orgName }) => orgName);
  await refused(
    person.saveMyProfile({ experience: [{ role: 'Editor', from: 2010, to: 2150 }] }),
    'invalid_input',
  );
  await refused(person.saveMyProfile({ experience: [{ role: 'Editor', from: 2150 }] }), 'invalid_input');
  await person.saveMyProfile({ bio: 'We print the news.' });
  assert.deepEqual(await found(), ['Harbour Gazette']);
  await admin.setUserRole({ userId: person.id, role: 'news', held: false, reason: 'Left the paper' });
  assert.deepEqual(await found(), []);
});

test('someone whose candidate role is switched off is told once, and is no longer verified', async () => {
  const candidate = await server.candidate({ area });
  const isVerified = async () =>
    (await server.visitor.getProfile({ profileId: candidate.profileId })).verified;
  const setRole = (held) =>
    admin.setUserRole({ userId: candidate.id, role: 'candidate', held, reason: 'Withdrew' });
  await setRole(false);
  await setRole(false);
  assert.equal(await isVerified(), false);
  assert.deepEqual(
    (await candidate.listNotifications()).items.map(({ kind }) => kind),
    ['role.changed'],
  );
  await setRole(true);
  assert.equal(await isVerified(), true);
});

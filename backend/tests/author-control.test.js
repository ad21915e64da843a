import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { refused } from './support/client.js';
import { filedComplaint, gatherSupport, uploadPhoto, WATER_MAIN } from './support/complaints.js';
import { act, contestedSeat } from './support/inbox.js';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

const LOCATED = { place: 'Quarry Steps', lat: 10, lng: 10 };

let server;
let admin;
before(async () => {
  server = await startTestServer();
  admin = await server.admin();
});
after(() => server.close());

const asContent = ({ complaintId }) => ({ kind: 'complaint', subjectId: complaintId });
const decide = (content, decision) => admin.moderateContent({ ...content, decision, reason: 'A reason' });
const foundBy = async (q, area) =>
  (await server.visitor.listComplaints({ q, constituencyId: area.id })).items;

async function withPhoto(fields) {
  const filed = await filedComplaint(server, fields);
  const url = await uploadPhoto(filed.author);
  await filed.author.addComplaintPhotos({ ...filed.ref, photoUrls: [url] });
  return {
    ...filed,
    photo: { kind: 'photo', subjectId: url.slice(-36) },
    fetchPhoto: (headers) => fetch(server.url + url, { headers }),
  };
}

test('an author deletes a complaint that nobody has joined, with its photos and reports', async () => {
  const { ref, area, author, fetchPhoto } = await withPhoto();
  await author.postComplaintUpdate({ ...ref, text: 'Still leaking' });
  await admin.reportContent({ ...asContent(ref), reason: 'other' });
  const deletion = { ...ref, id: randomUUID() };
  for (const input of [deletion, deletion])
    assert.deepEqual(await author.deleteComplaint(input), { outcome: 'deleted' });

  await refused(author.getComplaint(ref), 'not_found');
  assert.deepEqual(
    [await foundBy('water', area), (await fetchPhoto()).status, (await admin.listModerationCases()).items],
    [[], 404, []],
  );
});

test('a discarded complaint is gone whether the filing or the discarding arrives first', async () => {
  const { area, author } = await filedComplaint(server);
  const file = (id) =>
    author.attempt('createComplaint', { ...WATER_MAIN, id, title: 'A mistake', constituencyId: area.id });
  const discard = (complaintId) => author.deleteComplaint({ complaintId, unsent: true });
  const orders = [
    (id) => file(id).then(() => discard(id)),
    (id) => discard(id).then(() => file(id)),
    (id) => Promise.all([file(id), discard(id)]),
  ];
  for (const order of orders) await order(randomUUID());
  assert.deepEqual(await foundBy('mistake', area), []);
});

test('once it has support it is disowned: the words stay, and the name, photos and place go', async () => {
  const { ref, area, author, fetchPhoto } = await withPhoto(LOCATED);
  await author.postComplaintUpdate({ ...ref, text: 'Still leaking' });
  await gatherSupport(server, ref, 1);
  const update = { kind: 'response', subjectId: (await author.getComplaint(ref)).responses[0].id };
  await admin.reportContent({ ...update, reason: 'other' });
  await refused(author.deleteComplaint({ ...ref, only: 'deleted' }), 'removal_changed');
  assert.deepEqual(await author.deleteComplaint(ref), { outcome: 'disowned' });

  const page = await author.getComplaint(ref);
  assert.deepEqual(
    [page.title, page.supportCount, page.lat, page.viewer.isAuthor],
    [WATER_MAIN.title, 1, null, false],
  );
  const seen = JSON.stringify([page, await admin.listModerationCases()]);
  for (const trace of ['Amara', author.id, 'Quarry']) assert.ok(!seen.includes(trace), trace);
  assert.deepEqual([await foundBy('quarry', area), (await fetchPhoto()).status], [[], 404]);
});

test('the position and the place can each be removed after it has frozen and closed', async () => {
  const { ref, area, author } = await filedComplaint(server, LOCATED);
  await gatherSupport(server, ref, 1);
  await author.resolveOwnComplaint({ ...ref, text: 'Mended' });
  await author.removeComplaintLocation({ ...ref, part: 'position' });
  assert.deepEqual(
    (await foundBy('quarry', area)).map(({ lat, lng }) => [lat, lng]),
    [[null, null]],
  );
  await author.removeComplaintLocation({ ...ref, part: 'place' });
  assert.deepEqual(await foundBy('quarry', area), []);
});

test('suspending over a nameless item stops nameless posting alone, and shows on no account', async () => {
  const { ref, area, author } = await filedComplaint(server, { hideName: true });
  const file = (hideName) => author.createComplaint({ ...WATER_MAIN, constituencyId: area.id, hideName });
  const hide = ({ id }) => author.hideComplaintName({ complaintId: id, hideName: true });
  const earlier = await file(false);
  const accounts = () => Promise.all([admin.listUsers({ limit: 100 }), admin.getUser({ userId: author.id })]);
  const untouched = await accounts();
  await admin.suspendAccount({ content: asContent(ref), reason: 'Threats', voidSupports: true });

  assert.deepEqual(await accounts(), untouched);
  const seen = JSON.stringify([await admin.listSuspensions(), await admin.listAuditEntries()]);
  for (const secret of ['Amara', author.id]) assert.ok(!seen.includes(secret));
  assert.equal((await author.listModerationNotices()).namelessSuspension.reason, 'Threats');
  await refused(file(true), 'nameless_posting_stopped');
  await refused(author.postComplaintUpdate({ ...ref, text: 'More' }), 'nameless_posting_stopped');
  await refused(hide(await file(false)), 'nameless_posting_stopped');
  await hide(earlier);

  await admin.suspendAccount({ userId: author.id, reason: 'Something else' });
  const [byName, nameless] = (await admin.listSuspensions()).items;
  assert.deepEqual([byName.name, nameless.name, nameless.reason], ['Amara Lindo', null, 'Threats']);
  const suspended = await accounts();
  await admin.liftSuspension({ suspensionId: nameless.id, reason: 'Served' });
  assert.deepEqual(await accounts(), suspended);
});

test("a hidden complaint's title leaves tasks and alerts, and returns when it is restored", async () => {
  const { ref, miriam } = await contestedSeat(server);
  const { worker } = await smallTeam(server, miriam);
  await act(miriam, ref, 'assign', { assignedMemberId: worker.memberId });
  const showsTitle = async () =>
    JSON.stringify([
      await worker.listTasks(),
      await worker.listNotifications(),
      await miriam.listNotifications(),
    ]).includes('Burst water');
  await decide(asContent(ref), 'hide');
  assert.equal(await showsTitle(), false);
  await decide(asContent(ref), 'restore');
  assert.equal(await showsTitle(), true);
});

test('a hidden photo leaves a browser’s cache at once, and frees its slot', async () => {
  const { ref, author, photo, fetchPhoto } = await withPhoto();
  const { headers } = await fetchPhoto();
  assert.match(headers.get('cache-control'), /no-cache/);
  const cached = { 'If-None-Match': headers.get('etag') };
  assert.equal((await fetchPhoto(cached)).status, 304);
  await decide(photo, 'hide');
  assert.equal((await fetchPhoto(cached)).status, 404);
  const photoUrls = await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(author)));
  assert.deepEqual((await author.addComplaintPhotos({ ...ref, photoUrls })).photoUrls, photoUrls);
});

test('hiding a photo that its author already removed says so, and tells nobody', async () => {
  const { ref, author, photo } = await withPhoto();
  await admin.reportContent({ ...photo, reason: 'privacy' });
  await author.removeComplaintPhoto({ ...ref, mediaId: photo.subjectId });
  assert.equal((await decide(photo, 'hide')).outcome, 'gone');
  assert.deepEqual((await author.listNotifications()).items, []);
});

test('an author gets one appeal, and administrators hear of the report and of the appeal', async () => {
  const { ref, author } = await filedComplaint(server);
  const caseId = ref.complaintId;
  const appeal = { caseId, reason: 'Every word is true' };
  const lastEvent = async (client) =>
    (await client.listNotifications()).items.find(({ subjectId }) => subjectId === caseId).detail.event;
  await server.visitor.reportContent({ ...asContent(ref), reason: 'untrue' });
  assert.equal(await lastEvent(admin), 'report');
  await decide(asContent(ref), 'hide');
  await author.appealDecision(appeal);

  assert.equal(await lastEvent(admin), 'appeal');
  assert.equal(
    (await admin.listModerationCases()).items.find(({ id }) => id === caseId).appeal,
    appeal.reason,
  );
  await refused(server.visitor.getComplaint(ref), 'not_found');
  await decide(asContent(ref), 'uphold');
  assert.equal(await lastEvent(author), 'uphold');
  await refused(author.appealDecision(appeal), 'already_appealed');
});

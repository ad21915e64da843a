import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { refused } from './support/client.js';
import { filedComplaint, gatherSupport } from './support/complaints.js';
import { PASSWORD, samplePhoto } from './support/fixtures.js';
import { act, contestedSeat } from './support/inbox.js';
import { startTestServer } from './support/server.js';

let server;
let admin;
beforeEach(async () => {
  server = await startTestServer();
  admin = await server.admin();
});
afterEach(() => server.close());

const asContent = ({ complaintId }) => ({ kind: 'complaint', subjectId: complaintId });
const decide = (content, decision) =>
  admin.moderateContent({ ...content, decision, reason: 'Names a child' });
const statusAt = async (path) => (await fetch(server.url + path)).status;
const idsSeenBy = async (client, input) => (await client.listComplaints(input)).items.map(({ id }) => id);
const upload = async (client) =>
  (await client.uploadMedia({ purpose: 'complaint', file: await samplePhoto() })).url;

test('reports gather in one case for an administrator, once a person, and hide nothing by themselves', async () => {
  const { ref, author } = await filedComplaint(server);
  const report = { ...asContent(ref), reason: 'abuse', note: 'Insults a neighbour' };
  const reporters = await server.people(20);
  await Promise.all(
    [...reporters, ...reporters, server.visitor].map((client) => client.reportContent(report)),
  );

  assert.deepEqual(await idsSeenBy(server.visitor), [ref.complaintId]);
  const [found, ...others] = (await admin.listModerationCases()).items;
  assert.deepEqual(
    [found.reportCount, found.reports.length, found.author.name, others],
    [21, 5, 'Amara Lindo', []],
  );
  await refused(author.listModerationCases(), 'not_allowed');
  await refused(author.moderateContent({ ...report, decision: 'keep' }), 'not_allowed');

  await decide(asContent(ref), 'keep');
  await reporters[0].reportContent(report);
  assert.deepEqual((await admin.listModerationCases()).items, []);
  await (await server.person()).reportContent(report);
  assert.equal((await admin.listModerationCases()).items.length, 1);
});

test('a hidden complaint leaves lists, search, the inbox, its share page and its photos until it is restored', async () => {
  const { author, miriam, file } = await contestedSeat(server);
  const photo = await upload(author);
  const ref = await file({ title: 'Noisy generator', photoUrls: [photo] });
  const reach = async () => [
    (await idsSeenBy(server.visitor, { q: 'generator' })).length,
    (await miriam.listInbox({ q: 'generator' })).items.length,
    (await miriam.attempt('getComplaint', ref)).status,
    await statusAt(`/p/${ref.complaintId}`),
    await statusAt(photo),
  ];
  assert.deepEqual(await reach(), [1, 1, 200, 200, 200]);

  await refused(admin.moderateContent({ ...asContent(ref), decision: 'hide' }), 'invalid_input');
  await decide(asContent(ref), 'hide');
  assert.deepEqual(await reach(), [0, 0, 404, 404, 404]);
  await refused(act(miriam, ref, 'respond'), 'not_found');
  assert.equal((await author.getComplaint(ref)).hiddenReason, 'Names a child');
  assert.equal((await author.listNotifications()).items[0].kind, 'content.moderated');

  await decide(asContent(ref), 'restore');
  assert.deepEqual(await reach(), [1, 1, 200, 200, 200]);
  await refused(decide(asContent(ref), 'restore'), 'content_is_not_hidden');
  const log = (await admin.listAuditEntries()).items;
  assert.deepEqual(
    log.map(({ action, actorName, subjectName }) => [action, actorName, subjectName]),
    ['complaint.restore', 'complaint.hide'].map((action) => [
      action,
      'Test Administrator',
      'Noisy generator',
    ]),
  );
});

test('one photo, a response or a profile can be hidden alone, and its author reads why', async () => {
  const { author, miriam, file } = await contestedSeat(server);
  const photoUrls = [await upload(author), await upload(author)];
  const ref = await file({ photoUrls });
  const response = await act(miriam, ref, 'respond');
  await decide({ kind: 'photo', subjectId: photoUrls[0].slice(-36) }, 'hide');
  await decide({ kind: 'response', subjectId: response.id }, 'hide');
  await decide({ kind: 'profile', subjectId: miriam.profileId }, 'hide');

  const seen = await server.visitor.getComplaint(ref);
  assert.deepEqual([seen.photoUrls, seen.responses[0].text], [[photoUrls[1]], null]);
  assert.deepEqual(await Promise.all(photoUrls.map(statusAt)), [404, 200]);
  const noticesOf = async (client) =>
    (await client.listModerationNotices()).items.map(
      ({ kind, reason, page }) => `${kind} on ${page.kind}: ${reason}`,
    );
  assert.deepEqual(await noticesOf(author), ['photo on complaint: Names a child']);
  assert.deepEqual(await noticesOf(miriam), [
    'profile on profile: Names a child',
    'response on complaint: Names a child',
  ]);
  assert.equal((await admin.listModerationCases({ status: 'hidden' })).items.length, 3);
});

test('a profile loses a hidden photo until it is restored, and the case of a replaced photo can be closed', async () => {
  const { miriam } = await contestedSeat(server);
  async function setPhoto() {
    const { url } = await miriam.uploadMedia({ purpose: 'profile', file: await samplePhoto() });
    await miriam.saveMyProfile({ photoUrl: url });
    return url;
  }
  const shownPhoto = async () => (await server.visitor.getProfile({ profileId: miriam.profileId })).photoUrl;
  const url = await setPhoto();
  const photo = { kind: 'photo', subjectId: url.slice(-36) };
  await decide(photo, 'hide');
  assert.deepEqual([await shownPhoto(), await statusAt(url)], [null, 404]);
  await decide(photo, 'restore');
  assert.equal(await shownPhoto(), url);

  await server.visitor.reportContent({ ...photo, reason: 'abuse' });
  await setPhoto();
  await decide(photo, 'keep');
  assert.deepEqual((await admin.listModerationCases()).items, []);
});

test('a private upload cannot be reported into the queue', async () => {
  const person = await server.person();
  const subjectId = (await upload(person)).slice(-36);
  await refused(admin.reportContent({ kind: 'photo', subjectId, reason: 'other' }), 'not_found');
});

test('blocking never reveals who wrote a complaint without a name', async () => {
  const { ref: signed, author, file } = await contestedSeat(server);
  const [unsigned, another] = [await file({ hideName: true }), await file({ hideName: true })];
  const update = await author.postComplaintUpdate({ ...unsigned, text: 'Still leaking' });
  const [first, second] = await server.people(2);

  assert.deepEqual(await first.blockAuthor({ kind: 'response', subjectId: update.responses[0].id }), {
    itemOnly: true,
  });
  assert.deepEqual(await idsSeenBy(first), [another.complaintId, signed.complaintId]);
  assert.equal((await first.listBlocks()).items[0].name, null);

  await second.blockAuthor(asContent(signed));
  assert.deepEqual(await idsSeenBy(second), [another.complaintId, unsigned.complaintId]);
  const [{ id: blockId, name }] = (await second.listBlocks()).items;
  assert.equal(name, 'Amara Lindo');
  await first.unblock({ blockId });
  assert.equal((await idsSeenBy(second)).length, 2);
  await second.unblock({ blockId });
  assert.equal((await idsSeenBy(second)).length, 3);
  await refused(author.blockAuthor(asContent(signed)), 'cannot_block_yourself');
});

test("a candidate's block hides a complaint from the inbox, but not a petition", async () => {
  const { ref, miriam, promote } = await contestedSeat(server);
  await miriam.blockAuthor(asContent(ref));
  assert.equal((await miriam.listInbox()).items.length, 0);
  await promote(ref);
  assert.equal((await miriam.listInbox()).items.length, 1);
});

test('a suspended account reads but cannot write, and voiding its supports moves no status back', async () => {
  const { ref } = await filedComplaint(server);
  const [puppet] = await gatherSupport(server, ref, 50);
  const suspension = { userId: puppet.id, reason: 'Fake account', voidSupports: true };
  assert.deepEqual(await admin.suspendAccount(suspension), { voidedSupports: 1 });

  const { status, supportCount } = await puppet.getComplaint(ref);
  assert.deepEqual([status, supportCount], ['petition', 49]);
  await refused(puppet.supportComplaint(ref), 'account_suspended');
  assert.equal((await puppet.listModerationNotices()).suspension.reason, 'Fake account');
  await refused(admin.suspendAccount({ ...suspension, userId: admin.id }), 'cannot_suspend_admin');

  const [{ id: suspensionId }] = (await admin.listSuspensions()).items;
  await admin.liftSuspension({ suspensionId, reason: 'A real person after all' });
  assert.equal((await puppet.supportComplaint(ref)).supportCount, 50);
});

test('every list still loads after a reported and blocked user deletes their account', async () => {
  const { ref, author, miriam } = await contestedSeat(server);
  await miriam.reportContent({ ...asContent(ref), reason: 'abuse' });
  await miriam.blockAuthor(asContent(ref));
  await admin.suspendAccount({ userId: author.id, reason: 'Threats' });
  await author.deleteMe({ password: PASSWORD });

  assert.equal((await admin.listModerationCases()).items[0].author, null);
  assert.equal((await admin.listAuditEntries()).items.at(-1).subjectName, null);
  assert.deepEqual([(await admin.listSuspensions()).items, (await miriam.listBlocks()).items], [[], []]);
  assert.equal((await miriam.listInbox()).items.length, 1);
  assert.equal((await miriam.getComplaint(ref)).authorName, null);
});

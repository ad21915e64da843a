import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { refused } from './support/client.js';
import { filedComplaint } from './support/complaints.js';
import { samplePhoto } from './support/fixtures.js';
import { act, contestedSeat, finishOnlyTask } from './support/inbox.js';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const statusOf = async (ref) => (await server.visitor.getComplaint(ref)).status;
const assign = (client, ref, worker) => act(client, ref, 'assign', { assignedMemberId: worker.memberId });

async function petition(options) {
  const seat = await contestedSeat(server, options);
  await seat.promote(seat.ref);
  return seat;
}

test('a petition moves forward through public actions, each under the name of the candidate who took it', async () => {
  const { ref, miriam, stefan } = await petition();
  const { worker } = await smallTeam(server, miriam);

  assert.equal((await miriam.respondToPetition({ ...ref, action: 'acknowledge' })).status, 'acknowledged');
  await refused(act(miriam, ref, 'acknowledge'), 'already_acknowledged');
  assert.equal((await assign(miriam, ref, worker)).status, 'in_progress');
  assert.equal((await act(stefan, ref, 'acknowledge')).status, 'in_progress');
  await act(miriam, ref, 'resolve');
  await refused(act(stefan, ref, 'reject'), 'complaint_closed');
  await act(stefan, ref, 'respond');

  const { status, responses } = await server.visitor.getComplaint(ref);
  assert.equal(status, 'resolved');
  assert.deepEqual(
    responses.map(({ action, authorName }) => `${authorName.split(' ')[0]} ${action}`),
    ['Miriam acknowledge', 'Miriam assign', 'Stefan acknowledge', 'Miriam resolve', 'Stefan respond'],
  );
});

test('only a verified candidate who is linked to the constituency right now can act', async () => {
  const { ref, area, author, miriam, stefan } = await petition();
  const outsider = await server.candidate({ area: await server.area() });
  const unlinked = await server.person({ area, roles: ['candidate'] });
  const aide = await (await smallTeam(server, miriam)).join({ readsInbox: true });
  await server.ctx.db.write(async (tx) => {
    await tx.updateTable('profiles').set({ verified: 0 }).where('id', '=', stefan.profileId).execute();
    await tx.deleteFrom('candidacies').where('profileId', '=', miriam.profileId).execute();
  });

  for (const client of [author, outsider, unlinked, aide, stefan, miriam, await server.admin()])
    await refused(act(client, ref, 'respond'), 'not_a_representative');
  await refused(act(server.visitor, ref, 'respond'), 'sign_in_needed');
  await refused(act(outsider, { complaintId: randomUUID() }, 'respond'), 'not_found');
});

test('a missing reason or member is refused by its field', async () => {
  const { ref, miriam, stefan } = await contestedSeat(server);
  const { worker } = await smallTeam(server, stefan);
  const fieldsOf = async (input, code = 'invalid_input') =>
    Object.keys((await refused(miriam.respondToPetition({ ...ref, ...input }), code)).fields);

  assert.deepEqual(await fieldsOf({ action: 'reject', text: '  ' }), ['text']);
  assert.deepEqual(await fieldsOf({ action: 'assign' }), ['assignedMemberId']);
  assert.deepEqual(await fieldsOf({ action: 'ignore' }), ['action']);
  const rivalsWorker = { action: 'assign', assignedMemberId: worker.memberId };
  assert.deepEqual(await fieldsOf(rivalsWorker, 'unknown_member'), ['assignedMemberId']);
});

test('a complaint under 50 stays open while it is handled, and can still become a petition', async () => {
  const { ref, miriam, promote } = await contestedSeat(server);
  await act(miriam, ref, 'respond');
  assert.equal((await assign(miriam, ref, (await smallTeam(server, miriam)).worker)).status, 'open');
  await refused(act(miriam, ref, 'acknowledge'), 'petitions_only');
  await refused(act(miriam, ref, 'reject'), 'petitions_only');
  await refused(act(miriam, ref, 'resolve'), 'not_yours_to_resolve');
  assert.equal(await statusOf(await promote(ref)), 'petition');
});

test('the office-holder, a sole candidate or the author can resolve a complaint under 50', async () => {
  const held = await contestedSeat(server, { holdsOffice: true });
  assert.equal((await act(held.miriam, held.ref, 'resolve')).status, 'resolved');
  assert.equal((await act(held.author, await held.file(), 'resolve')).status, 'resolved');
  const { ref, area } = await filedComplaint(server);
  assert.equal((await act(await server.candidate({ area }), ref, 'resolve')).status, 'resolved');
});

test("the public follows an assignment without learning the worker's name, and the candidate is asked to resolve", async () => {
  const { ref, author, miriam } = await petition();
  const { worker } = await smallTeam(server, miriam);
  await assign(miriam, ref, worker);
  await finishOnlyTask(worker);

  const seen = await author.getComplaint(ref);
  assert.deepEqual([seen.responses[0].assignedArea, seen.responses[0].taskStatus], ['North ward', 'done']);
  for (const secret of ['Wale', worker.id, worker.memberId])
    assert.ok(!JSON.stringify(seen).includes(secret));
  const asked = (await miriam.listNotifications()).items.filter(({ detail }) => detail.event === 'workDone');
  assert.deepEqual(
    asked.map(({ subjectId }) => subjectId),
    [ref.complaintId],
  );
  assert.equal((await miriam.getInboxItem(ref)).workDone, true);
});

test('an unfinished task says that its petition was closed, until the author reopens it', async () => {
  const { ref, author, miriam } = await petition();
  const { worker } = await smallTeam(server, miriam);
  await assign(miriam, ref, worker);
  const isClosed = async () => (await worker.listTasks()).items[0].complaintClosed;

  assert.equal(await isClosed(), false);
  await act(miriam, ref, 'resolve');
  assert.equal(await isClosed(), true);
  await author.reopenComplaint({ ...ref, text: 'It still leaks.' });
  assert.equal(await isClosed(), false);
});

test('an action that is sent again, even at the same moment, has one effect and the first reply', async () => {
  const { ref, miriam } = await petition();
  const { worker } = await smallTeam(server, miriam);
  const input = { ...ref, id: randomUUID(), action: 'assign', assignedMemberId: worker.memberId };
  const replies = await Promise.all([1, 2, 3].map(() => miriam.respondToPetition(input)));
  await act(miriam, ref, 'resolve');
  for (const reply of replies) assert.deepEqual(reply, await miriam.respondToPetition(input));
  assert.equal((await worker.listTasks()).items.length, 1);
});

test('a response takes photos at once or later, and only from its own candidate', async () => {
  const { ref, miriam, stefan } = await contestedSeat(server);
  const upload = async (client) => [
    (await client.uploadMedia({ purpose: 'complaint', file: await samplePhoto() })).url,
  ];
  const { id: responseId } = await act(miriam, ref, 'respond', { photoUrls: await upload(miriam) });
  await miriam.addResponsePhotos({ responseId, photoUrls: await upload(miriam) });
  await refused(
    stefan.addResponsePhotos({ responseId, photoUrls: await upload(stefan) }),
    'not_a_representative',
  );

  const [{ photoUrls }] = (await server.visitor.getComplaint(ref)).responses;
  assert.equal(photoUrls.length, 2);
  assert.equal((await fetch(server.url + photoUrls[1])).status, 200);
});

test('a duplicate links to its original and moves no support, and two items never point at each other', async () => {
  const { ref, miriam, stefan, file } = await petition();
  const mark = (client, item, original) =>
    act(client, item, 'duplicate', { duplicateOfId: original.complaintId });
  const twin = await file();
  await refused(mark(miriam, twin, twin), 'bad_original');
  await refused(mark(miriam, twin, (await filedComplaint(server)).ref), 'bad_original');
  await mark(miriam, twin, ref);
  const [copy, original] = await Promise.all([twin, ref].map((item) => server.visitor.getComplaint(item)));
  assert.deepEqual([copy.duplicateOfId, copy.supportCount, original.supportCount], [ref.complaintId, 0, 50]);

  const [a, b] = [await file(), await file()];
  const race = await Promise.allSettled([mark(miriam, a, b), mark(stefan, b, a)]);
  assert.deepEqual(race.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
});

test('an action on a selection changes what it can and lists the rest, also when it is sent again', async () => {
  const { ref, miriam, file, promote } = await petition();
  const [second, small] = [await promote(await file()), await file()];
  const complaintIds = [ref, second, small].map(({ complaintId }) => complaintId);
  const input = { id: randomUUID(), action: 'acknowledge', complaintIds };

  const { status, body } = await miriam.attempt('respondToPetitions', input);
  assert.equal(status, 409);
  assert.deepEqual(body.refused, [{ ...small, code: 'petitions_only' }]);
  assert.deepEqual((await miriam.attempt('respondToPetitions', input)).body, body);
  assert.deepEqual(await Promise.all([ref, second, small].map(statusOf)), [
    'acknowledged',
    'acknowledged',
    'open',
  ]);
  assert.deepEqual(await miriam.respondToPetitions({ action: 'respond', text: 'On it', complaintIds }), {
    count: 3,
  });
});

test('a duplicate mark needs a reason, hides nothing, and is removed by its maker or the author', async () => {
  const { ref, area, author, miriam, stefan, file } = await contestedSeat(server);
  const copy = await file();
  const mark = { ...copy, action: 'duplicate', duplicateOfId: ref.complaintId };
  await refused(miriam.respondToPetition(mark), 'invalid_input');

  for (const remover of [miriam, author]) {
    await miriam.respondToPetition({ ...mark, text: 'The same pipe' });
    const similar = await stefan.findSimilarComplaints({
      constituencyId: area.id,
      title: 'Burst water main',
    });
    assert.equal(similar.items.length, 2);
    await refused(stefan.removeDuplicateMark(copy), 'not_your_mark');
    await remover.removeDuplicateMark(copy);
    assert.deepEqual((await server.visitor.getComplaint(ref)).duplicates, []);
  }
});

test('"Passed to" shows the body and its reference, and an aide can draft it', async () => {
  const { ref, miriam } = await petition();
  const aide = await (await smallTeam(server, miriam)).join({ readsInbox: true });
  await refused(act(miriam, ref, 'pass'), 'invalid_input');
  await aide.draftInboxAction({ ...ref, action: 'pass', passedTo: 'Water Board', reference: 'WB/41' });
  const [{ id: draftId, ...draft }] = (await miriam.getInboxItem(ref)).drafts;
  await miriam.respondToPetition({ ...ref, ...draft, draftId });

  const { status, responses, recipients } = await server.visitor.getComplaint(ref);
  assert.deepEqual(
    [status, responses[0].passedTo, responses[0].reference, recipients[0].stance],
    ['petition', 'Water Board', 'WB/41', 'passed'],
  );
});

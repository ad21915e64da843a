import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '@election-platform/contract/limits';
import { publicRecordOf } from '../src/services/profiles/public-record.js';
import { linkCandidacy } from '../src/services/profiles/candidacies.js';
import { refused } from './support/client.js';
import { filedComplaint } from './support/complaints.js';
import { act, contestedSeat } from './support/inbox.js';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const titlesIn = async (client, input) => (await client.listInbox(input)).items.map(({ title }) => title);

test('a candidate sees their own constituencies by tab, status, category, assignee, words and order', async () => {
  const { miriam, file, promote } = await contestedSeat(server);
  const { worker } = await smallTeam(server, miriam);
  const elsewhere = await filedComplaint(server, { title: 'In the next seat' });
  const lights = await promote(await file({ title: 'Dark café street', category: 'power' }));
  const clinic = await promote(await file({ title: 'Clinic is shut', category: 'health' }));
  await (await server.person()).supportComplaint(clinic);
  await act(miriam, lights, 'assign', { assignedMemberId: worker.memberId });

  assert.deepEqual(await titlesIn(miriam, { tab: 'petitions' }), ['Dark café street', 'Clinic is shut']);
  for (const sort of ['supported', 'newest'])
    assert.equal((await titlesIn(miriam, { sort }))[0], 'Clinic is shut');
  assert.deepEqual(await titlesIn(miriam, { tab: 'complaints' }), ['Burst water main on Mill Lane']);
  for (const filter of [
    { status: 'in_progress' },
    { category: 'power' },
    { assigneeId: worker.memberId },
    { q: 'CAFE' },
  ])
    assert.deepEqual(await titlesIn(miriam, filter), ['Dark café street']);

  await act(miriam, clinic, 'reject');
  assert.deepEqual(await titlesIn(miriam, { tab: 'petitions' }), ['Dark café street']);
  assert.deepEqual(await titlesIn(miriam, { status: 'rejected' }), ['Clinic is shut']);

  const next = { constituencyId: elsewhere.area.id };
  await refused(miriam.listInbox(next), 'no_inbox');
  await server.ctx.db.write((tx) =>
    linkCandidacy(tx, { profileId: miriam.profileId, areaId: elsewhere.area.id }),
  );
  assert.deepEqual(await titlesIn(miriam, next), ['In the next seat']);
});

test("one candidate's handling hides nothing from a rival, and an item is overdue after 14 days without an answer", async () => {
  const { ref, miriam, stefan, promote } = await contestedSeat(server);
  const stateFor = async (client) => {
    const { items, counts } = await client.listInbox({ tab: 'petitions' });
    return [items[0].daysWaiting, counts.unhandled, counts.overdue];
  };
  await act(miriam, ref, 'respond');
  server.clock.advance(DAY);
  await promote(ref);
  assert.deepEqual(await stateFor(miriam), [0, 1, 0]);

  await act(miriam, ref, 'acknowledge');
  server.clock.advance(13.9 * DAY);
  assert.deepEqual(await stateFor(miriam), [13, 0, 0]);
  server.clock.advance(0.1 * DAY);
  assert.deepEqual(await stateFor(miriam), [14, 0, 1]);
  await act(miriam, ref, 'respond');
  assert.deepEqual(await stateFor(miriam), [14, 0, 0]);
  assert.deepEqual(await stateFor(stefan), [14, 1, 1]);
  assert.equal((await titlesIn(stefan, { view: 'unhandled' })).length, 1);
  assert.deepEqual(await titlesIn(miriam, { view: 'unhandled' }), []);
});

test('400 open petitions page through once each, in every order, and export whole', async () => {
  const area = await server.area();
  const miriam = await server.candidate({ area });
  for (const author of await server.people(8)) {
    const fields = { title: '=1+1 potholes', category: 'roads', constituencyId: area.id };
    await Promise.all(Array.from({ length: 50 }, () => author.createComplaint(fields)));
  }
  const promoted = { status: 'petition', promotedAt: server.clock.now(), supportCount: 50 };
  await server.ctx.db.write((tx) =>
    tx.updateTable('complaints').set(promoted).where('areaId', '=', area.id).execute(),
  );

  for (const sort of ['waiting', 'supported', 'newest']) {
    const ids = [];
    let cursor = null;
    do {
      const page = await miriam.listInbox({ tab: 'petitions', sort, cursor, limit: 100 });
      if (!cursor) assert.equal(page.counts.petitions, 400);
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    assert.deepEqual([ids.length, new Set(ids).size], [400, 400]);
  }
  const lines = String(await miriam.exportInbox())
    .trim()
    .split('\r\n');
  assert.equal(lines.length, 401);
  assert.match(lines[1], /,'=1\+1 potholes,Riverside,roads,petition,50,/);
});

test('an aide keeps notes and drafts that only their own office sees, and the candidate sends the draft', async () => {
  const { ref, author, miriam, stefan } = await contestedSeat(server);
  const { teamId, join, worker } = await smallTeam(server, miriam);
  const aide = await join({ name: 'Ada Aide', readsInbox: true });
  await aide.addInboxNote({ ...ref, text: 'Rang the water board' });
  await aide.draftInboxAction({
    ...ref,
    action: 'assign',
    assignedMemberId: worker.memberId,
    text: 'Inspect it',
  });

  for (const outsider of [worker, author]) await refused(outsider.getInboxItem(ref), 'no_inbox');
  await refused(stefan.getInboxItem({ ...ref, profileId: miriam.profileId }), 'no_inbox');
  assert.deepEqual((await stefan.getInboxItem(ref)).notes, []);
  assert.deepEqual((await author.getComplaint(ref)).responses, []);
  assert.equal((await miriam.listNotifications()).items[0].detail.event, 'draft');
  assert.equal((await miriam.listInbox()).counts.drafted, 1);

  const { notes, drafts } = await miriam.getInboxItem(ref);
  assert.deepEqual([notes[0].authorName, drafts[0].memberName], ['Ada Aide', 'Wale Worker']);
  await refused(stefan.deleteInboxNote({ noteId: notes[0].id }), 'no_inbox');
  await act(miriam, ref, 'assign', { assignedMemberId: worker.memberId, draftId: drafts[0].id });
  const later = await aide.getInboxItem(ref);
  assert.deepEqual([later.notes.length, later.drafts.length], [1, 0]);

  await miriam.updateMember({ teamId, memberId: aide.memberId, readsInbox: false });
  await refused(aide.listInbox(), 'no_inbox');
});

test("a draft cannot name a rival's member, and an aide cannot delete another's note", async () => {
  const { ref, miriam, stefan } = await contestedSeat(server);
  const aide = await (await smallTeam(server, miriam)).join({ readsInbox: true });
  const assignedMemberId = (await smallTeam(server, stefan)).worker.memberId;
  await refused(aide.draftInboxAction({ ...ref, action: 'assign', assignedMemberId }), 'unknown_member');
  await miriam.addInboxNote({ ...ref, text: 'Mine' });
  const [{ id: noteId }] = (await aide.getInboxItem(ref)).notes;
  await refused(aide.deleteInboxNote({ noteId }), 'not_allowed');
  await miriam.deleteInboxNote({ noteId });
});

test('saved replies belong to one office, and neither a second of that name nor a stale edit overwrites one', async () => {
  const { miriam, stefan } = await contestedSeat(server);
  await miriam.saveReply({ title: 'Thanks', text: 'Thanks' });
  await refused(miriam.saveReply({ title: 'Thanks', text: 'Other words' }), 'reply_name_taken');
  const [{ id: replyId, title, version }] = (await miriam.listSavedReplies()).items;
  await miriam.editSavedReply({ replyId, title, version, text: 'Thank you' });
  await refused(miriam.editSavedReply({ replyId, title, version, text: 'Ta' }), 'stale_form');
  assert.equal((await miriam.listSavedReplies()).items[0].text, 'Thank you');
  await refused(stefan.deleteSavedReply({ replyId }), 'no_inbox');
  await miriam.deleteSavedReply({ replyId });
  assert.deepEqual((await miriam.listSavedReplies()).items, []);
});

test('the dashboard counts by week from Monday, and the public record treats rivals alike', async () => {
  server.clock.set('2031-03-09T12:00:00Z');
  const { ref, area, miriam, stefan, file, promote } = await contestedSeat(server);
  server.clock.advance(DAY);
  await promote(ref);
  const road = await promote(await file({ category: 'roads', lat: 6.5, lng: 3.4 }));
  server.clock.advance(2 * DAY);
  await act(miriam, ref, 'resolve');
  await act(stefan, road, 'acknowledge');
  server.clock.advance(2 * DAY);
  await act(miriam, road, 'respond');

  const { weeks, firstResponse, places } = await miriam.getInboxDashboard();
  const [before, current] = weeks.slice(-2);
  assert.deepEqual([before.start, before.complaints.water, before.supports.water], ['2031-03-03', 1, 0]);
  assert.deepEqual([current.complaints.roads, current.supports.water, current.supports.roads], [1, 50, 50]);
  assert.deepEqual(firstResponse, { filed: 2, responded: 2, medianHours: 84 });
  assert.deepEqual(
    places.map(({ id }) => id),
    [road.complaintId],
  );
  assert.match(String(await miriam.exportInboxTrend()), /2031-03-10,roads,1,50/);

  const latecomer = await server.candidate({ area });
  const ids = [miriam, stefan, latecomer].map(({ profileId }) => profileId);
  assert.deepEqual(ids.map(await publicRecordOf(server.ctx.db.read, ids)), [
    { received: 2, answered: 2, resolved: 1, medianDaysToAnswer: 3 },
    { received: 2, answered: 0, resolved: 0, medianDaysToAnswer: null },
    { received: 1, answered: 0, resolved: 0, medianDaysToAnswer: null },
  ]);
});

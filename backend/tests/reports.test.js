import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { HOUR } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { attachPhoto, feedOf, noticesAbout, report } from './support/reports.js';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

test('a report notifies the nearest lead, and shows live in the feed of every lead above', async () => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const [peer, otherLead] = [await join({ under: lead }), await join()];
  const [ownerSocket, peerSocket] = [await server.socket(owner), await server.socket(peer)];
  const { id } = await report(worker, teamId);

  assert.equal((await ownerSocket.next('report.created')).subjectId, id);
  assert.deepEqual([await noticesAbout(lead, id), await noticesAbout(owner, id)], [['report.created'], []]);
  for (const reader of [worker, lead, owner]) assert.deepEqual(await feedOf(reader, teamId), [id]);
  for (const other of [peer, otherLead]) {
    assert.deepEqual(await feedOf(other, teamId), []);
    assert.deepEqual(await feedOf(other, teamId, { memberId: worker.memberId }), []);
    await refused(other.getReport({ reportId: id }), 'not_found');
    await refused(other.commentOnReport({ reportId: id, text: 'Hello' }), 'not_found');
  }
  await peerSocket.settled();
  assert.deepEqual(
    peerSocket.events.filter(({ subjectId }) => subjectId === id),
    [],
  );
});

test('a report passes a lead who has not joined, and a top-level member reports to the owner', async () => {
  const { teamId, owner, lead, invite, join } = await smallTeam(server);
  const worker = await join({ under: await invite({ under: lead }) });
  assert.deepEqual(await noticesAbout(lead, (await report(worker, teamId)).id), ['report.created']);
  assert.deepEqual(await noticesAbout(owner, (await report(lead, teamId)).id), ['report.created']);
  await refused(report(owner, teamId), 'nobody_above');
  await refused(report(await server.person(), teamId), 'not_in_team');
});

test('a report sent three times at once is one report, with the time written beside the time received', async () => {
  const { teamId, lead, worker } = await smallTeam(server);
  const writtenAt = new Date(server.clock.now() - HOUR).toISOString();
  const input = { id: randomUUID(), writtenAt };
  const replies = await Promise.all([1, 2, 3].map(() => report(worker, teamId, input)));
  assert.deepEqual(
    replies.map((reply) => [reply.id, reply.writtenAt]),
    Array(3).fill([input.id, writtenAt]),
  );
  assert.deepEqual(await noticesAbout(lead, input.id), ['report.created']);

  const early = await report(worker, teamId, { writtenAt: '2999-01-01T00:00:00Z' });
  assert.equal(early.writtenAt, early.createdAt);
});

test('old reports stay with the leads who had them when their sender moves', async () => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const newLead = await join();
  const old = await report(worker, teamId);
  await owner.updateMember({ teamId, memberId: worker.memberId, parentMemberId: newLead.memberId });
  const recent = await report(worker, teamId);
  assert.deepEqual([await feedOf(lead, teamId), await feedOf(newLead, teamId)], [[old.id], [recent.id]]);
});

test('each report sent while its sender is moved reaches exactly one of the two leads', async () => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const newLead = await join();
  const send = () => Array.from({ length: 8 }, () => report(worker, teamId));
  const earlier = send();
  const move = owner.updateMember({ teamId, memberId: worker.memberId, parentMemberId: newLead.memberId });
  const [sent] = await Promise.all([Promise.all([...earlier, ...send()]), move]);
  const received = [...(await feedOf(lead, teamId)), ...(await feedOf(newLead, teamId))];
  assert.deepEqual(received.sort(), sent.map(({ id }) => id).sort());
});

test('a manager reads what the owner does, for as long as they manage', async () => {
  const { teamId, owner, worker, join } = await smallTeam(server);
  const { id } = await report(worker, teamId);
  const manager = await join({ isManager: true });
  assert.deepEqual(await feedOf(manager, teamId), [id]);
  await owner.updateMember({ teamId, memberId: manager.memberId, isManager: false });
  await refused(manager.getReport({ reportId: id }), 'not_found');
});

test('a photo follows its report, and opens only to those who may read it', async () => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const { id: reportId } = await report(worker, teamId);
  const { url, mediaId } = await attachPhoto(worker, reportId);
  assert.deepEqual((await lead.getReport({ reportId })).photoUrls, [url]);
  for (const reader of [worker, lead, owner]) await reader.getMedia({ mediaId });
  for (const other of [server.visitor, await join({ under: lead }), await server.admin()])
    await refused(other.getMedia({ mediaId }), 'not_found');
  await refused(attachPhoto(lead, reportId), 'not_report_sender');
});

test('a feed is filtered, searched and paged, newest first', async () => {
  const { teamId, owner, lead, worker } = await smallTeam(server);
  const send = (sender, fields) => (server.clock.advance(1000), report(sender, teamId, fields));
  const calm = await send(worker, { text: 'All calm at the café' });
  const crowd = await send(worker, { type: 'situation', text: 'A crowd at the gate', lat: 9.05, lng: 7.49 });
  const own = await send(lead, { text: 'Lunch has arrived' });
  await lead.escalateReport({ reportId: crowd.id });

  for (const reader of [lead, owner]) {
    assert.deepEqual(await feedOf(reader, teamId, { limit: 1 }), [own.id, crowd.id, calm.id]);
    assert.deepEqual(await feedOf(reader, teamId, { q: 'CAFE cal' }), [calm.id]);
    assert.deepEqual(await feedOf(reader, teamId, { memberId: worker.memberId }), [crowd.id, calm.id]);
    for (const filter of [{ type: 'situation' }, { located: true }, { only: 'escalated' }])
      assert.deepEqual(await feedOf(reader, teamId, filter), [crowd.id]);
  }
  assert.deepEqual(await feedOf(lead, teamId, { only: 'sent' }), [own.id]);
  assert.deepEqual(await feedOf(lead, teamId, { only: 'unread' }), [calm.id]);
});

test('opening a report leaves a receipt, and clearing the marks leaves none', async () => {
  const { teamId, owner, lead, worker } = await smallTeam(server);
  const { id: reportId, createdAt } = await report(worker, teamId);
  await lead.markReportRead({ reportId });
  await owner.clearUnreadReports({ teamId, upTo: createdAt });
  server.clock.advance(1000);
  const later = await report(worker, teamId);

  const { readBy, receipts } = await worker.getReport({ reportId });
  assert.deepEqual([readBy, receipts.map(({ name }) => name)], [[lead.id], ['Lena Lead']]);
  for (const reader of [lead, owner]) {
    assert.deepEqual(await feedOf(reader, teamId, { only: 'unread' }), [later.id]);
    assert.deepEqual(
      (await reader.listTeamReports({ teamId })).items.map(({ unread }) => unread),
      [true, false],
    );
  }
});

test('a lead escalates one level, once, and comments reach those involved', async () => {
  const { teamId, owner, lead, worker: middle, join } = await smallTeam(server);
  const sender = await join({ under: middle });
  const { id: reportId } = await report(sender, teamId);
  assert.equal((await middle.getReport({ reportId })).viewer.escalatesTo, 'Lena Lead');
  await middle.escalateReport({ reportId });
  await refused(middle.escalateReport({ reportId }), 'already_escalated');
  await refused(owner.escalateReport({ reportId }), 'nobody_above');
  await refused(sender.escalateReport({ reportId }), 'not_allowed');

  const comment = { id: randomUUID(), reportId, text: 'On my way' };
  await lead.commentOnReport(comment);
  const { events, commentCount } = await lead.commentOnReport(comment);
  assert.deepEqual([events.map(({ kind }) => kind), commentCount], [['escalated', 'comment'], 1]);
  assert.deepEqual(await noticesAbout(lead, reportId), ['report.escalated']);
  assert.deepEqual(await noticesAbout(sender, reportId), ['report.commented']);
  assert.deepEqual(await noticesAbout(owner, reportId), []);
});

test('an export holds the caller’s feed alone, and no formula', async () => {
  const { teamId, lead, worker, join } = await smallTeam(server);
  await report(worker, teamId, { text: '=HYPERLINK("x"),\nsecond line', lat: -1.5, lng: 36.8 });
  await report(await join(), teamId);
  const rows = parse(await lead.exportReports({ teamId }), { bom: true, columns: true });
  assert.deepEqual(
    rows.map((row) => [row.Sender, row.Report, row.Latitude, row.Photos]),
    [['Wale Worker', `'=HYPERLINK("x"),\nsecond line`, '-1.5', '0']],
  );
  await refused((await server.person()).exportReports({ teamId }), 'not_in_team');
});

test('an accepted worker reports to a gig’s poster, and sees only their own reports', async () => {
  const poster = await server.person({ roles: ['observer'] });
  const { id: gigId } = await poster.createGig({
    area: 'North',
    task: 'Count',
    fee: 5,
    currency: 'USD',
    slots: 2,
  });
  const [first, second, waiting] = await server.people(3);
  for (const person of [first, second, waiting]) await person.applyForGig({ gigId });
  for (const person of [first, second]) await poster.acceptGigApplication({ gigId, userId: person.id });

  const { id } = await report(first, null, { gigId });
  const seenBy = async (person) => (await person.listGigReports({ gigId })).items.map((item) => item.id);
  assert.deepEqual([await seenBy(poster), await seenBy(first), await seenBy(second)], [[id], [id], []]);
  assert.deepEqual(await noticesAbout(poster, id), ['report.created']);
  await refused(second.getReport({ reportId: id }), 'not_found');
  await refused(waiting.listGigReports({ gigId }), 'not_gig_worker');
  await refused(report(waiting, null, { gigId }), 'not_gig_worker');
  await refused(report(first, null, { gigId, type: 'emergency' }), 'invalid_input');
});

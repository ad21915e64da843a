import { startSession } from '../../../src/services/accounts/sessions.js';
import { FEEDS_ON_LOOPBACK, rssOf, startFeedSite } from '../feed-site.js';
import { boundariesFile, newElection, square } from '../imports.js';
import { startTestServer } from '../server.js';
import { assembleCast } from './cast.js';
import { expectationFiles } from './expectations.js';
import { ELECTION, GUIDE_PART, KEY_DATE, makersFor, mediaIdOf, REASON, upload } from './makers.js';

// These tests make thousands of calls a minute from one account. The rates have tests of their own.
const NO_RATES = {
  spend: async () => {},
  refund: async () => {},
  guessing: (_subject, attempt) => attempt(),
};

async function addOfficialData(server, typed) {
  const admin = await server.admin();
  const source = { sourceName: typed('The authority'), sourceUrl: 'https://example.org/?"><xss>' };
  const details = { ...ELECTION, ...source, title: typed(ELECTION.title), date: '2020-05-01' };
  const { id: electionId, load, constituency } = await newElection(server, admin, details);
  await load('constituencies', boundariesFile([{ code: 'R1', name: typed('Riverside') }, square(0, 0)]));
  const { id: constituencyId, areaId } = await constituency('R1');

  const ballot = (votes) => [
    { name: typed('Ada Winner'), party: typed('River Party'), votes, isWinner: true },
  ];
  const { results } = await admin.saveBallot({ constituencyId, results: ballot(10) });
  const corrected = [{ ...ballot(12)[0], id: results[0].id }];
  await admin.saveBallot({ constituencyId, results: corrected, reason: typed('A recount') });
  const place = { name: typed('School'), address: typed('1 Mill Lane'), accessibility: typed('A ramp') };
  const station = await admin.addStation({ constituencyId, ...place, lat: 0.5, lng: 0.5 });

  await admin.saveOperator({ name: typed('Civic Trust') });
  await admin.addKeyDate({
    electionId,
    ...KEY_DATE,
    date: '2020-04-01',
    title: typed('Rolls close'),
    note: typed('Be early'),
  });
  await admin.publishGuidePart({ electionId, ...GUIDE_PART, ...source, body: typed(GUIDE_PART.body) });
  await admin.saveGuideDraft({ electionId, topic: 'count', body: 'Private guide draft' });
  const [party] = (await admin.listParties()).items;
  return { electionId, constituencyId, areaId, stationId: station.id, partyId: party.id };
}

async function addRecords({ server, cast, team, make, typed, feedSite }) {
  const { admin, aide, author, candidate, freelancer, lead, observer, worker } = cast;
  const photos = {
    complaint: await upload(author, 'complaint'),
    report: await upload(worker, 'report'),
    proof: await upload(cast.citizen, 'proof'),
    unattached: await upload(author, 'complaint'),
  };
  const complaint = await make.complaint({ photoUrls: [photos.complaint] });
  await freelancer.supportComplaint(complaint);
  await author.postComplaintUpdate({ ...complaint, text: typed('It is getting worse.') });
  const assignment = { action: 'assign', assignedMemberId: worker.memberId, text: typed('We are on it.') };
  await candidate.respondToPetition({ ...complaint, ...assignment });
  await aide.addInboxNote({ ...complaint, text: 'Private note' });
  await aide.saveReply({ title: 'Thanks', text: 'Private saved reply' });
  await cast.citizen.reportContent({
    kind: 'complaint',
    subjectId: complaint.complaintId,
    reason: 'other',
    note: 'Private objection',
  });

  const report = await make.report({ type: 'emergency', photoUrls: [photos.report], lat: 0.5, lng: 0.5 });
  await lead.commentOnReport({ ...report, text: 'Private comment' });
  const application = await make.application();
  await observer.acceptGigApplication(application);
  await freelancer.createReport({ gigId: application.gigId, type: 'status', text: 'Private gig work' });
  const target = { targetKind: 'subtree', targetId: lead.memberId };
  const alert = await candidate.sendAlert({ ...target, text: 'Private alert' });
  const request = await cast.citizen.requestRole({
    role: 'news',
    orgName: 'Private request',
    docUrls: [photos.proof],
  });
  await admin.addNewsSource({ name: 'Herald', feedUrl: `${feedSite.url}/herald` });
  await server.runJobs();

  return {
    ...complaint,
    ...report,
    ...(await make.task()),
    ...(await make.survey()),
    ...(await make.voter()),
    teamId: team.teamId,
    gigId: application.gigId,
    alertId: alert.id,
    requestId: request.id,
    articleId: (await admin.listArticles()).items[0].id,
    profileId: candidate.profileId,
    media: Object.fromEntries(Object.entries(photos).map(([kind, url]) => [kind, mediaIdOf(url)])),
  };
}

/**
 * A server with the `cast` of readers, a record of every kind in `ids`, and `make` to add more. `typed` changes
 * each text that a person types, and `prepare(scene)` runs once the cast exists.
 */
export async function startScene({ env, typed = (text) => text, prepare } = {}) {
  const feedSite = await startFeedSite({ '/herald': rssOf([['Polls open', 'https://example.org/polls']]) });
  const server = await startTestServer({ env: { ...FEEDS_ON_LOOPBACK, ...env }, parts: { rates: NO_RATES } });
  const official = await addOfficialData(server, typed);
  const area = { id: official.areaId };
  const scene = { server, area, typed, feedSite, ...(await assembleCast(server, area, typed)) };
  const { admin, candidate, exMember, suspended } = scene.cast;
  await prepare?.(scene);
  scene.make = makersFor(scene);
  scene.ids = { ...official, ...(await addRecords(scene)) };
  for (const { addToScene } of expectationFiles) Object.assign(scene.ids, await addToScene?.(scene));
  await candidate.removeMember({ teamId: scene.team.teamId, memberId: exMember.memberId });
  await admin.suspendAccount({ userId: suspended.id, ...REASON });

  return {
    ...scene,
    anotherSession: async ({ id }) =>
      server.as((await server.ctx.db.write((tx) => startSession(tx, id))).token),
    close: () => server.close().then(feedSite.close),
  };
}

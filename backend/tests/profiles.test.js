import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { samplePhoto } from './support/fixtures.js';
import { newElection } from './support/imports.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);

const { visitor } = server;
const [area, admin] = [await server.area(), await server.admin()];

test('a candidate publishes their own words and photo, which an administrator cannot rewrite', async () => {
  const candidate = await server.candidate({ area, name: 'Zoë Varga' });
  const { profileId } = candidate;
  const upload = async () =>
    (await candidate.uploadMedia({ purpose: 'profile', file: await samplePhoto() })).url;
  const [first, second] = [await upload(), await upload()];
  await candidate.saveMyProfile({
    bio: 'A nurse.',
    photoUrl: first,
    experience: [{ role: 'Councillor', from: '٢٠١٠' }],
  });
  await candidate.saveMyProfile({ photoUrl: second });

  const { bio, experience, selfPublished, photoUrl, record } = await visitor.getProfile({ profileId });
  assert.deepEqual(
    [bio, experience, selfPublished, photoUrl],
    ['A nurse.', [{ role: 'Councillor', from: 2010, to: null }], true, second],
  );
  assert.deepEqual(record, { received: 0, answered: 0, resolved: 0, medianDaysToAnswer: null });
  assert.ok((await visitor.getMedia({ mediaId: second.slice(-36) })).length > 0);
  await refused(visitor.getMedia({ mediaId: first.slice(-36) }), 'not_found');
  assert.deepEqual(
    (await visitor.listProfiles({ q: 'zoe' })).items.map(({ id, place }) => [id, place]),
    [[profileId, area.name]],
  );
  await refused(admin.updateProfile({ profileId, bio: 'Something else' }), 'own_words');
  await refused((await server.person()).saveMyProfile({ bio: 'Me too' }), 'not_allowed');
});

test('ending a candidacy cuts its powers at once', async () => {
  const candidate = await server.candidate({ area });
  const author = await server.person({ area });
  const complaint = await author.createComplaint({
    title: 'Dark street',
    body: 'No lamps.',
    category: 'power',
    constituencyId: area.id,
  });
  const respond = () =>
    candidate.attempt('respondToPetition', {
      complaintId: complaint.id,
      action: 'respond',
      text: 'We will look.',
    });
  assert.equal((await respond()).status, 200);
  const [{ id: candidacyId }] = (await visitor.getProfile({ profileId: candidate.profileId })).candidacies;
  await admin.endCandidacy({ candidacyId });
  assert.equal((await respond()).status, 403);
});

test('imported candidates stand side by side, with their contests and their party', async () => {
  const { id: electionId } = await admin.createElection({
    title: 'Council',
    level: 'local',
    date: '2020-05-07',
    timeZone: 'UTC',
  });
  await admin.importFile({ electionId, kind: 'constituencies', file: 'code,name\nW1,Mill Ward' });
  const file =
    'constituency,name,party,partyShort,votes,isWinner\nW1,Uma Pell,River Party,RP,300,yes\nW1,Idris Joss,Hill Party,HP,100,no';
  await admin.importFile({ electionId, kind: 'results', file });
  const [{ id: constituencyId }] = (await visitor.listConstituencies({ electionId })).items;

  const { items } = await visitor.compareCandidates({ constituencyId });
  assert.deepEqual(
    items.map(({ name, contests }) => [name, contests[0].share, contests[0].isWinner]),
    [
      ['Idris Joss', 0.25, false],
      ['Uma Pell', 0.75, true],
    ],
  );
  const [{ id: partyId }] = (await visitor.listParties({ q: 'rp' })).items;
  await admin.updateParty({ partyId, colour: '#AA3300' });
  const { colour, contests } = await visitor.getParty({ partyId });
  assert.deepEqual([colour, contests[0].seats, contests[0].votes], ['#aa3300', 1, 300]);
});

test('someone with a profile who claims an imported one keeps their words, and gains its ballots and office', async () => {
  const candidate = await server.candidate({ area, name: 'Ida Marsh' });
  await candidate.saveMyProfile({ bio: 'A farmer.' });
  const election = await newElection(server, admin);
  await election.load('constituencies', 'code,name\nF,Fenland');
  await election.load('results', 'constituency,name,party,votes,isWinner\nF,MARSH Ida,Reed Party,90,yes');
  const [{ candidateProfileId: profileId }] = (await election.race('Fenland')).results;
  const claim = { role: 'candidate', profileId };
  const [own, rival] = [await candidate.requestRole(claim), await (await server.person()).requestRole(claim)];
  await admin.approveRoleRequest({ requestId: own.id });

  const { bio, partyName, contests, candidacies } = await visitor.getProfile({
    profileId: candidate.profileId,
  });
  assert.deepEqual([bio, partyName, contests.map(({ votes }) => votes)], ['A farmer.', 'Reed Party', [90]]);
  assert.equal(candidacies.find((link) => link.constituencyName === 'Fenland').holdsOffice, true);
  assert.equal((await visitor.listProfiles({ q: 'Marsh' })).items.length, 1);
  await refused(admin.approveRoleRequest({ requestId: rival.id }), 'profile_already_claimed');
});

test('a party or profile made by mistake is deleted, unless a ballot or an account has it', async () => {
  const reason = 'Typed twice';
  const election = await newElection(server, admin);
  await election.load('constituencies', 'code,name\nG,Glen');
  await election.load('results', 'constituency,name,party\nG,Una Best,Glen Party');
  const [{ candidateProfileId, partyId }] = (await election.race('Glen')).results;
  await refused(admin.deleteParty({ partyId, reason }), 'on_a_ballot');
  await refused(admin.deleteProfile({ profileId: candidateProfileId, reason }), 'on_a_ballot');
  const { profileId } = await server.candidate({ area });
  await refused(admin.deleteProfile({ profileId, reason }), 'profile_has_account');

  const party = await admin.createParty({ name: 'Glen Patry' });
  const profile = await admin.createProfile({ name: 'Una Bset', partyId: party.id });
  await admin.deleteParty({ partyId: party.id, reason });
  assert.equal((await visitor.getProfile({ profileId: profile.id })).partyName, null);
  await admin.deleteProfile({ profileId: profile.id, reason });
  await refused(visitor.getProfile({ profileId: profile.id }), 'not_found');
});

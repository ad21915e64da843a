import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { refused } from './support/client.js';
import { electionOffice } from './support/imports.js';
import { MOST_VOTES, racesOf, table } from './support/races.js';

const office = electionOffice();
const { twoSeats, candidaciesIn } = racesOf(office);
const reason = 'Spelt in two ways';
const idOf = async (list, q) => (await office.admin[list]({ q })).items.find(({ name }) => name === q)?.id;
const entriesFor = async (action) =>
  (await office.admin.listAuditEntries()).items.filter((entry) => entry.action === action);

test('merging parties corrects each final result once, and the same file does not bring the old party back', async () => {
  const { admin } = office;
  const election = await twoSeats();
  const file = table('A,Ann,Rivr Party,60', 'A,Bo,Hill,40', 'B,Cy,River Party,70', 'B,Di,Hill,30');
  await election.load('results', file, MOST_VOTES);
  const uncounted = await twoSeats();
  await uncounted.load('results', table('A,Eve,Rivr Party,', 'A,Flo,Hill,'));
  const pair = {
    partyId: await idOf('listParties', 'Rivr Party'),
    intoId: await idOf('listParties', 'River Party'),
  };
  await admin.updateParty({ partyId: pair.partyId, colour: '#1d70b8' });
  assert.deepEqual((await admin.previewPartyMerge(pair)).counts, {
    ballots: 2,
    profiles: 2,
    corrections: 1,
    sharedRaces: 0,
  });
  assert.deepEqual((await election.race('Alder')).corrections, []);

  const input = { ...pair, id: randomUUID(), reason };
  await admin.mergeParty(input);
  await admin.mergeParty(input);
  await election.load('results', file, MOST_VOTES);

  assert.equal(await idOf('listParties', 'Rivr Party'), undefined);
  const { colour, contests } = await admin.getParty({ partyId: pair.intoId });
  assert.deepEqual([colour, Math.max(...contests.map(({ seats }) => seats))], ['#1d70b8', 2]);
  assert.deepEqual(
    await admin.getParty({ partyId: pair.partyId }),
    await admin.getParty({ partyId: pair.intoId }),
  );
  const { corrections } = await election.race('Alder');
  assert.deepEqual(
    corrections.map((each) => [
      each.reason,
      each.changes.map(({ name, before, after }) => [name, before, after]),
    ]),
    [[reason, [['Ann', 'Rivr Party', 'River Party']]]],
  );
  assert.deepEqual((await uncounted.race('Alder')).corrections, []);
  assert.deepEqual(
    (await entriesFor('party.merged')).map((entry) => [entry.subjectName, entry.reason]),
    [['River Party', `Rivr Party: ${reason}`]],
  );
});

test('merging profiles moves ballots and offices, but never joins rivals or removes an account’s profile', async () => {
  const { admin, server } = office;
  const election = await twoSeats();
  const file = table('A,G Green,Red,60', 'A,Hal,Blue,40', 'B,Gus Green,Red,10', 'B,Ida,Blue,30');
  await election.load('results', file, MOST_VOTES);
  const [profileId, intoId, rivalId] = await Promise.all(
    ['G Green', 'Gus Green', 'Hal'].map((name) => idOf('listProfiles', name)),
  );
  const claimed = await server.candidate({ area: await server.area() });
  await refused(admin.mergeProfile({ profileId, intoId: rivalId, reason }), 'merge_same_ballot');
  await refused(admin.mergeProfile({ profileId, intoId: profileId, reason }), 'merge_with_itself');
  await refused(admin.mergeProfile({ profileId: claimed.profileId, intoId, reason }), 'merge_has_account');
  assert.deepEqual((await admin.previewProfileMerge({ profileId, intoId })).counts, {
    ballots: 1,
    candidacies: 1,
  });

  await admin.updateProfile({ profileId, bio: 'A baker.' });
  await admin.mergeProfile({ profileId, intoId, reason });
  await election.load('results', file, MOST_VOTES);

  const { bio, contests } = await admin.getProfile({ profileId: intoId });
  assert.deepEqual([bio, contests.length], ['A baker.', 2]);
  assert.equal(await idOf('listProfiles', 'G Green'), undefined);
  assert.deepEqual(await candidaciesIn(election, 'Alder'), { 'Gus Green': 1 });
  assert.equal((await entriesFor('profile.merged')).length, 1);
});

test('a link to a merged profile leads to the one that stayed, through later merges, until that is deleted', async () => {
  const { admin, server } = office;
  const [first, second, third] = await Promise.all(
    ['J Oak', 'Jo Oak', 'Joanna Oak'].map((name) => admin.createProfile({ name })),
  );
  const link = { profileId: first.id };
  await admin.mergeProfile({ ...link, intoId: second.id, reason });
  assert.equal((await server.visitor.getProfile(link)).id, second.id);
  await admin.mergeProfile({ profileId: second.id, intoId: third.id, reason });
  assert.equal((await server.visitor.getProfile(link)).name, 'Joanna Oak');
  await admin.deleteProfile({ profileId: third.id, reason });
  await refused(server.visitor.getProfile(link), 'not_found');
});

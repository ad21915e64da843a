import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../src/db/rows.js';
import { hashPassword, hashToken } from '../src/platform/secrets.js';
import { refused } from './support/client.js';
import { startServerWithCodes } from './support/codes.js';
import { upgradedFrom } from './support/first-release.js';
import { PASSWORD as password } from './support/fixtures.js';

const EMAILS = ['a.b@gmail.com', 'ab@gmail.com', 'ab+2@googlemail.com'];
const ids = EMAILS.map(() => newId());
const [profileId, constituencyId, teamId] = [newId(), newId(), newId()];

async function rowsOfFirstRelease() {
  const [setId, areaId, electionId, createdAt] = [newId(), newId(), newId(), 1];
  const passwordHash = await hashPassword(password);
  const north = { code: 'N', name: 'North', sortName: 'north' };
  const [userId] = ids;
  return {
    users: EMAILS.map((email, index) => ({
      id: ids[index],
      name: 'Ada',
      email,
      phone: `+234803999000${index}`,
      passwordHash,
      createdAt,
    })),
    sessions: ids.map((id) => ({ id: hashToken(id), userId: id, createdAt })),
    userRoles: { userId, role: 'news' },
    roleRequests: { id: newId(), userId, role: 'news', orgName: 'Gazette', status: 'approved', createdAt },
    profiles: { id: profileId, userId, name: 'Ada', sortName: 'ada', verified: 1, createdAt },
    areaSets: { id: setId, name: 'Assembly', createdAt },
    areas: { id: areaId, setId, ...north },
    elections: {
      id: electionId,
      setId,
      title: 'Assembly',
      level: 'national',
      date: '2030-01-01',
      timeZone: 'UTC',
      createdAt,
      updatedAt: 1,
    },
    constituencies: { id: constituencyId, electionId, areaId, ...north },
    results: { id: newId(), constituencyId, name: 'Gone Candidate' },
    teams: { id: teamId, ownerId: userId, name: 'Desk', seatsMade: 1, createdAt },
    teamMembers: {
      id: newId(),
      teamId,
      userId: ids[1],
      path: '000000',
      name: 'Ada',
      sortName: 'ada',
      phone: '+2348031110001',
      areaName: '',
      areaKey: '',
      invitedAt: 1,
      joinedAt: 1,
      createdAt,
    },
  };
}

const server = await upgradedFrom(await rowsOfFirstRelease(), startServerWithCodes);
const { visitor } = server;

test('a team gets the number that a member changed to, and its sheet still knows them by the old one', async () => {
  const file = 'Name,Phone\nAda,+2348031110001';
  const owner = await server.person({ roles: ['news'] });
  await server.ctx.db.write((tx) => tx.updateTable('teams').set({ ownerId: owner.id }).execute());
  assert.equal((await owner.listMembers({ teamId })).items[0].phone, '+2348039990001');
  assert.equal((await owner.importMembers({ teamId, file })).alreadyInTeam, 1);
});

test('old profiles follow their roles, and a ballot line that lost its profile is compared again', async () => {
  const [{ id, verified }] = (await visitor.listProfiles({ q: 'gazette' })).items;
  assert.deepEqual([id, verified], [profileId, false]);
  assert.equal((await visitor.compareCandidates({ constituencyId })).items[0].name, 'Gone Candidate');
});

test('old accounts that share a mailbox all stay signed in, one confirms it, and no more can join them', async () => {
  const [oldest, second, third] = ids.map(server.as);
  for (const [index, email] of EMAILS.entries())
    assert.equal((await visitor.login({ email, password })).user.id, ids[index]);
  await second.changeContacts({ email: EMAILS[1], phone: '+447400123456', password });
  assert.equal((await server.confirm(second)).confirmed, true);
  await refused(server.confirm(third), 'contact_confirmed_elsewhere');
  assert.equal((await third.getMe()).email, EMAILS[2]);

  await oldest.deleteMe({ password });
  await refused(
    visitor.register({ name: 'Ada', email: 'ab+3@gmail.com', password, acceptTerms: true }),
    'contact_taken',
  );
});

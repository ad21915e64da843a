import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '@election-platform/contract/limits';
import { gatherSupport } from './support/complaints.js';
import { act, contestedSeat } from './support/inbox.js';
import { startTestServer } from './support/server.js';
import { emptyTeam } from './support/teams.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 20300501);
const RUNS = Number(process.env.PROPERTY_RUNS ?? 30);
const RANK = { open: 0, petition: 1, acknowledged: 2, in_progress: 3, resolved: 4, rejected: 4 };
const LINKED = ['miriam', 'stefan'];
const UNLINKED = ['outsider', 'unverified', 'aide', 'admin'];
const LATECOMERS = 6;

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const latecomer = fc.nat(LATECOMERS - 1);
const step = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const anyStep = fc.oneof(
  step(6, 'support', { who: latecomer }),
  step(7, 'act', {
    who: fc.constantFrom(...LINKED, ...LINKED, ...LINKED, ...UNLINKED),
    action: fc.constantFrom('acknowledge', 'assign', 'respond', 'resolve', 'reject'),
  }),
  step(3, 'reopen'),
  step(1, 'ownSupport'),
  step(1, 'ownResolve'),
  step(1, 'void', { who: latecomer }),
);
// The steps of one round are sent at the same moment.
const anyRound = fc.record({
  daysLater: fc.constantFrom(0, 0, 0, 1, 15),
  steps: fc.array(anyStep, { minLength: 1, maxLength: 6 }),
});

async function setScene(supports, holdsOffice) {
  const seat = await contestedSeat(server, { holdsOffice });
  const unverified = await server.candidate({ area: seat.area });
  await server.ctx.db.write((tx) =>
    tx.updateTable('profiles').set({ verified: 0 }).where('id', '=', unverified.profileId).execute(),
  );
  const members = {};
  for (const name of LINKED)
    members[name] = await (await emptyTeam(server, seat[name])).join({ readsInbox: true });
  await gatherSupport(server, seat.ref, supports);
  return {
    ...seat,
    members,
    unverified,
    aide: members.miriam,
    outsider: await server.candidate({ area: await server.area() }),
    latecomers: await server.people(LATECOMERS, { area: seat.area }),
  };
}

const STEPS = {
  support: ({ latecomers, ref }, { who }) => latecomers[who].supportComplaint(ref),
  ownSupport: ({ author, ref }) => author.supportComplaint(ref),
  ownResolve: ({ author, ref }) => author.resolveOwnComplaint({ ...ref, text: 'Fixed' }),
  reopen: ({ author, ref }) => author.reopenComplaint({ ...ref, text: 'Not fixed' }),
  void: ({ admin, latecomers }, { who }) =>
    admin.suspendAccount({ userId: latecomers[who].id, reason: 'Fake', voidSupports: true }),
  act(scene, { who, action }) {
    const assignedMemberId = action === 'assign' ? (scene.members[who] ?? scene.aide).memberId : undefined;
    return act(scene[who], scene.ref, action, { assignedMemberId });
  },
};

/** Gives the steps that the server accepted. Any answer but success or a refusal by rule fails the test. */
async function play(scene, steps) {
  const outcomes = await Promise.allSettled(steps.map((each) => STEPS[each.kind](scene, each)));
  for (const { reason } of outcomes) if (reason && ![403, 409].includes(reason.status)) throw reason;
  return steps.filter((_, index) => outcomes[index].status === 'fulfilled');
}

async function checkRound(scene, earlier, accepted) {
  const now = await server.visitor.getComplaint(scene.ref);
  const rows = await server.ctx.db.read
    .selectFrom('supports')
    .selectAll()
    .where('complaintId', '=', now.id)
    .execute();
  assert.equal(now.supportCount, rows.length);
  assert.equal(now.residentCount, rows.filter(({ isResident }) => isResident).length);
  assert.ok(rows.every(({ userId }) => userId !== scene.author.id));

  if (earlier.promotedAt) assert.equal(now.promotedAt, earlier.promotedAt);
  if (now.supportCount >= 50) assert.ok(now.promotedAt);
  if (now.status !== 'resolved') assert.equal(now.status === 'open', now.promotedAt === null);

  if (!accepted.some(({ kind }) => kind === 'reopen')) {
    assert.ok(RANK[now.status] >= RANK[earlier.status], `${earlier.status} became ${now.status}`);
    if (RANK[earlier.status] === RANK.resolved) assert.equal(now.status, earlier.status);
  }
  return now;
}

async function checkHistory(scene, complaint, accepted) {
  const countOf = (...actions) => complaint.responses.filter(({ action }) => actions.includes(action)).length;
  assert.ok(countOf('reopen') <= 1);
  assert.equal(
    countOf('resolve', 'reject', 'settle'),
    countOf('reopen') + Number(RANK[complaint.status] === RANK.resolved),
  );

  const actors = accepted.filter(({ kind }) => kind === 'act').map(({ who }) => who);
  assert.deepEqual(
    actors.filter((who) => !LINKED.includes(who)),
    [],
  );
  const signers = complaint.responses.map(({ profileId }) => profileId).filter(Boolean);
  assert.deepEqual(signers.sort(), actors.map((who) => scene[who].profileId).sort());

  // Unread notices merge into one, which counts those that it stands for.
  const [notice] = (await scene.author.listNotifications()).items;
  const byOthers = complaint.responses.filter(({ byAuthor }) => !byAuthor).length;
  assert.equal(notice ? notice.earlierCount + 1 : 0, byOthers + (complaint.promotedAt ? 1 : 0));
}

test(`whatever people do at once, a petition keeps its count, its one promotion and its order (seed ${SEED})`, async () => {
  const reached = new Set();
  const rounds = fc.array(anyRound, { minLength: 3, maxLength: 8 });
  const property = fc.asyncProperty(
    fc.integer({ min: 46, max: 49 }),
    fc.boolean(),
    rounds,
    async (supports, holdsOffice, story) => {
      const scene = await setScene(supports, holdsOffice);
      let complaint = await server.visitor.getComplaint(scene.ref);
      const history = [];
      for (const { daysLater, steps } of story) {
        server.clock.advance(daysLater * DAY);
        // An administrator's session does not outlast these waits.
        scene.admin = await server.admin();
        await server.runJobs();
        const accepted = await play(scene, steps);
        history.push(...accepted);
        complaint = await checkRound(scene, complaint, accepted);
        reached.add(complaint.status).add(complaint.reopenedAt ? 'reopened' : complaint.status);
      }
      await checkHistory(scene, complaint, history);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true });
  assert.deepEqual(
    [...reached].sort(),
    [...Object.keys(RANK), 'reopened'].sort(),
    'The stories must reach every state',
  );
});

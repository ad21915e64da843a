import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { isClosed } from '@election-platform/contract/complaint-rules';
import { DAY } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { filedComplaint, gatherSupport } from './support/complaints.js';
import { act, contestedSeat, finishOnlyTask } from './support/inbox.js';
import { startTestServer } from './support/server.js';
import { emptyTeam } from './support/teams.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 20300501);

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const pageOf = (ref) => server.visitor.getComplaint(ref);
const resolvedBy = (...candidates) =>
  Promise.all(
    candidates.map(
      async ({ profileId }) => (await server.visitor.listRecordPetitions({ profileId })).record.resolved,
    ),
  );

/** The status, then where Miriam and Stefan stand. */
async function stateOf(ref) {
  const { status, recipients } = await pageOf(ref);
  return [status, ...recipients.map(({ stance }) => stance)];
}

async function petition(options) {
  const seat = await contestedSeat(server, options);
  await seat.promote(seat.ref);
  return seat;
}

async function reopenedPetition(options) {
  const seat = await petition(options);
  await act(seat.miriam, seat.ref, 'resolve');
  await seat.author.reopenComplaint({ ...seat.ref, text: 'It still leaks' });
  return seat;
}

async function putToWork(candidate, ref) {
  const worker = await (await emptyTeam(server, candidate)).join();
  await act(candidate, ref, 'assign', { assignedMemberId: worker.memberId });
  return worker;
}

async function daysPass(days) {
  server.clock.advance(days * DAY);
  await server.runJobs();
}

test('after a reopening, a rejection is only "declined by" until every rival has declined', async () => {
  const { ref, miriam, stefan } = await reopenedPetition({ holdsOffice: true });
  await act(miriam, ref, 'respond');
  assert.equal((await miriam.getInboxItem(ref)).effects.reject, 'decline');
  await act(stefan, ref, 'reject', { text: 'No.' });
  assert.deepEqual(await stateOf(ref), ['petition', 'answered', 'declined']);
  await refused(act(stefan, ref, 'reject'), 'already_declined');
  assert.equal((await act(miriam, ref, 'reject')).status, 'rejected');
});

test('a petition that a rival has taken up is closed by no rejection but the office-holder’s', async () => {
  const { ref, miriam, stefan } = await petition({ holdsOffice: true });
  for (const candidate of [miriam, stefan]) await act(candidate, ref, 'acknowledge');
  assert.equal((await act(stefan, ref, 'reject')).status, 'acknowledged');
  assert.equal((await act(miriam, ref, 'reject')).status, 'rejected');
});

test('finished work holds a petition for 3 days, and keeps the credit whoever resolves it', async () => {
  const { ref, author, miriam, stefan } = await petition();
  await finishOnlyTask(await putToWork(miriam, ref));
  await refused(act(stefan, ref, 'resolve'), 'rival_at_work');
  await daysPass(3);
  await act(stefan, ref, 'resolve');
  assert.deepEqual(await stateOf(ref), ['resolved', 'credited', 'claimed']);
  assert.deepEqual(await resolvedBy(miriam, stefan), [1, 0]);
  await author.reopenComplaint({ ...ref, text: 'It leaks again' });
  assert.deepEqual(await resolvedBy(miriam, stefan), [0, 0]);
});

test('unfinished work holds it for 14 days however often it is assigned, and never against the office-holder', async () => {
  const { ref, miriam, stefan } = await petition({ holdsOffice: true });
  const worker = await putToWork(miriam, ref);
  await putToWork(stefan, ref);
  await daysPass(13);
  await act(miriam, ref, 'assign', { assignedMemberId: worker.memberId });
  await refused(act(stefan, ref, 'resolve'), 'rival_at_work');
  assert.equal((await miriam.getInboxItem(ref)).blockers.resolve, null);
  await daysPass(1);
  await act(stefan, ref, 'resolve');
  assert.deepEqual(await resolvedBy(miriam, stefan), [0, 1]);
});

test('"says it is fixed" stays open if the author disputes it, and closes when they agree', async () => {
  const { ref, author, miriam, stefan } = await reopenedPetition();
  assert.equal((await act(miriam, ref, 'resolve')).effect, 'claim');
  assert.equal((await pageOf(ref)).claim.name, 'Miriam Okafell');
  const dispute = { ...ref, id: randomUUID(), isFixed: false };
  await author.voteOnFix(dispute);
  await author.voteOnFix(dispute);
  await daysPass(15);
  assert.equal((await pageOf(ref)).status, 'petition');

  await act(stefan, ref, 'resolve');
  await author.voteOnFix({ ...ref, isFixed: true });
  assert.deepEqual([(await pageOf(ref)).status, ...(await resolvedBy(miriam, stefan))], ['resolved', 0, 1]);
});

test('a suspended author, named or not, can still reopen what one rival closed', async () => {
  const admin = await server.admin();
  const { author, stefan, file, promote } = await contestedSeat(server);
  for (const ref of [await file({ hideName: true }), await file()]) {
    await promote(ref);
    await admin.suspendAccount({
      content: { kind: 'complaint', subjectId: ref.complaintId },
      reason: 'Rude',
    });
    await act(stefan, ref, 'reject');
    assert.equal((await author.reopenComplaint({ ...ref, text: 'Still dry' })).status, 'petition');
  }
});

test('an undisputed claim closes after 14 days, and no sooner', async () => {
  const { ref, stefan } = await reopenedPetition();
  await act(stefan, ref, 'resolve');
  await daysPass(13.875);
  assert.deepEqual(await stateOf(ref), ['petition', 'silent', 'claimed']);
  await daysPass(0.125);
  assert.deepEqual(await stateOf(ref), ['resolved', 'silent', 'credited']);
});

test('with no author, most supporters who answer decide a claim', async () => {
  const { ref, author, miriam } = await contestedSeat(server);
  const supporters = await gatherSupport(server, ref, 50);
  await author.deleteComplaint(ref);
  for (const [answers, status] of [
    [[false, false, true], 'petition'],
    [[false, true], 'resolved'],
  ]) {
    await act(miriam, ref, 'resolve');
    for (const [index, isFixed] of answers.entries()) await supporters[index].voteOnFix({ ...ref, isFixed });
    await daysPass(14);
    assert.equal((await pageOf(ref)).status, status);
  }
});

test('a sole candidate closes at once, and blocking them leaves that closing on the page', async () => {
  const { ref, area, author } = await filedComplaint(server);
  const sole = await server.candidate({ area });
  await gatherSupport(server, ref, 50);
  await act(sole, ref, 'reject');
  await author.reopenComplaint({ ...ref, text: 'Please look again' });
  await act(sole, ref, 'respond');
  assert.equal((await act(sole, ref, 'reject')).status, 'rejected');
  await author.blockAuthor({ kind: 'profile', subjectId: sole.profileId });
  assert.deepEqual(
    (await author.getComplaint(ref)).responses.map(({ action }) => action),
    ['reject', 'reopen', 'reject'],
  );
});

const anyMove = fc.record({
  who: fc.constantFrom('miriam', 'stefan', 'stefan'),
  action: fc.constantFrom('acknowledge', 'assign', 'respond', 'resolve', 'resolve', 'reject', 'reject'),
  daysLater: fc.constantFrom(0, 0, 4, 13),
});

test(`no one rival can end a petition for good against an author who objects in time (seed ${SEED})`, async () => {
  const reached = new Set();
  const story = fc.array(anyMove, { minLength: 5, maxLength: 10 });
  const property = fc.asyncProperty(fc.boolean(), story, async (holdsOffice, moves) => {
    const seat = await petition({ holdsOffice });
    const { ref, author } = seat;
    const workers = {};
    const refusers = new Set();
    for (const { who, action, daysLater } of moves) {
      if (action === 'assign') workers[who] ??= await (await emptyTeam(server, seat[who])).join();
      const assignedMemberId = action === 'assign' ? workers[who].memberId : undefined;
      const { status, body } = await seat[who].attempt('respondToPetition', {
        ...ref,
        action,
        text: 'No.',
        assignedMemberId,
      });
      assert.ok([200, 409].includes(status));
      reached.add(body.effect);
      if (status === 200 && action === 'reject') refusers.add(who);

      await daysPass(daysLater);
      const page = await author.getComplaint(ref);
      if (page.claim) await author.voteOnFix({ ...ref, isFixed: false });
      else if (!page.viewer.reopenBlocker) {
        await author.reopenComplaint({ ...ref, text: 'Not fixed' });
        refusers.clear();
      } else if (isClosed(page)) {
        assert.deepEqual([page.status, refusers.size], ['rejected', 2]);
        reached.add('declined by all');
      }
    }
  });
  await fc.assert(property, {
    seed: SEED,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 20),
    endOnFailure: true,
  });
  for (const state of ['resolve', 'reject', 'claim', 'decline', 'declined by all'])
    assert.ok(reached.has(state), `The stories must reach "${state}"`);
});

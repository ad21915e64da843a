import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { feedOf } from './support/reports.js';
import { startTestServer } from './support/server.js';
import { lineOf, outcomesOf, readableIn } from './support/team-model.js';
import { emptyTeam } from './support/teams.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 600),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 25),
};
const STARTING_LEADS = [null, 0, 1, 2, null, 4];

const pick = fc.noBias(fc.nat(999));
const randomStep = fc.record({
  kind: fc.noBias(
    fc.constantFrom('report', 'report', 'report', 'move', 'move', 'add', 'add', 'remove', 'manage'),
  ),
  seat: pick,
  under: fc.option(pick, { freq: 6 }),
  flag: fc.boolean(),
  type: fc.constantFrom('status', 'emergency'),
});
const randomRounds = fc.array(fc.array(randomStep, { minLength: 2, maxLength: 5 }), {
  minLength: 4,
  maxLength: 8,
});

function perform({ teamId, owner, holders }, { kind, id, seat, under, flag, type }) {
  const [client, name, input] = {
    add: [owner, 'addMember', { id, name: 'New Member', email: `${id}@example.org`, parentMemberId: under }],
    move: [owner, 'updateMember', { memberId: seat, parentMemberId: under }],
    manage: [owner, 'updateMember', { memberId: seat, isManager: flag }],
    remove: [owner, 'removeMember', { memberId: seat }],
    report: [holders.get(seat) ?? server.visitor, 'createReport', { id, type, text: 'Seen at the station' }],
  }[kind];
  return client.attempt(name, { teamId, ...input });
}

async function seatsOnServer({ teamId, owner }) {
  const { items } = await owner.listMembers({ teamId, limit: 100 });
  const seats = Object.fromEntries(
    items.map((seat) => [
      seat.id,
      { parent: seat.parentMemberId, joined: Boolean(seat.userId), manager: seat.isManager },
    ]),
  );
  for (const { id, level } of items) assert.equal(lineOf(seats, id).length, level);
  return seats;
}

const feedOrNothing = (reader, teamId) =>
  feedOf(reader, teamId).then(
    (ids) => ids.sort(),
    (error) => (error.status === 403 ? [] : Promise.reject(error)),
  );

/** Sends a round's steps at once, and gives the models that explain every reply, the tree and everyone's feed. */
async function playRound(team, models, round) {
  const known = [...team.everySeat];
  const steps = round.map((step) => ({
    ...step,
    id: randomUUID(),
    seat: known[step.seat % known.length],
    under: step.under === null ? null : known[step.under % known.length],
  }));
  for (const [index, reply] of (await Promise.all(steps.map((step) => perform(team, step)))).entries()) {
    assert.ok(reply.status < 500, JSON.stringify(reply.body));
    Object.assign(steps[index], { accepted: reply.status === 200, joinCode: reply.body.joinCode });
  }

  const seats = await seatsOnServer(team);
  let possible = models
    .flatMap((model) => outcomesOf(model, steps))
    .filter((model) => isDeepStrictEqual(model.seats, seats));
  assert.ok(possible.length, 'No order of the steps gives this tree');
  for (const [seat, reader] of team.holders) {
    const feed = await feedOrNothing(reader, team.teamId);
    possible = possible.filter((model) => isDeepStrictEqual(readableIn(model, seat), feed));
    assert.ok(possible.length, 'No order of the steps gives this feed');
  }

  for (const { id, joinCode, flag } of steps.filter((step) => step.joinCode)) {
    team.everySeat.push(id);
    if (!flag) continue;
    team.holders.set(id, await server.person());
    await team.holders.get(id).joinTeam({ code: joinCode });
    for (const model of possible) model.seats[id].joined = true;
  }
  return possible.filter(
    (model, index) => possible.findIndex((other) => isDeepStrictEqual(other, model)) === index,
  );
}

test('under random simultaneous changes the tree stays a tree, and each report has just its rightful readers', async () => {
  const property = fc.asyncProperty(randomRounds, async (rounds) => {
    const { teamId, owner, join } = await emptyTeam(server);
    const people = [];
    for (const lead of STARTING_LEADS) people.push(await join({ under: people[lead] }));
    const holders = new Map([[null, owner], ...people.map((person) => [person.memberId, person])]);
    const team = { teamId, owner, holders, everySeat: people.map((person) => person.memberId) };

    let models = [{ seats: await seatsOnServer(team), reports: {}, emergencies: {} }];
    for (const round of rounds) models = await playRound(team, models, round);

    for (const [seat, reader] of holders) {
      const readable = readableIn(models[0], seat);
      for (const reportId of Object.keys(models[0].reports)) {
        const { status } = await reader.attempt('getReport', { reportId });
        assert.equal(status, readable.includes(reportId) ? 200 : 404);
      }
    }
  });
  await fc.assert(property, OPTIONS);
});

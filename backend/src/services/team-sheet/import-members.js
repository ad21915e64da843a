import { chunksOf } from '../../db/rows.js';
import { once } from '../../platform/once.js';
import { Refusal } from '../../platform/refusal.js';
import { errorText, languageOf } from '../../platform/words.js';
import { notify } from '../notifications/notify.js';
import { moveBranch } from '../team-changes/moves.js';
import { teamNotice } from '../team-changes/notices.js';
import { announceAbove, announceTo } from '../teams/announce.js';
import { firstCodes, joinLinksOf } from '../teams/join-codes.js';
import { findSeat, lockMembership, reaches, requireMembership } from '../teams/membership.js';
import { changeSeat, insertSeats, refuseIfFull, seatsWith } from '../teams/seats.js';
import { contactsOf } from './matching.js';
import { planSheet } from './plan.js';
import { readPeople } from './rows.js';
import { findStations, postToStations } from './stations.js';
import { namesakeWarnings, summaryOf } from './summary.js';

const ADDED_PER_STEP = 100;
const CHANGED_PER_STEP = 20;

// Each step plans its rows again, since the team may have changed after the whole sheet was. It sees no other
// rows, so a lead who was found among them is now named by a contact of their seat.
const forStep = (person) => ({
  ...person,
  leadName: null,
  leadContact: person.lead ? contactsOf(person.lead)[0] : null,
});

/** Adds some of a sheet's people, whose leads are among them or already in the team. Gives their seats. */
async function addPeople(tx, sheet, id, people, req) {
  const membership = await lockMembership(tx, sheet.teamId, sheet.user);
  let rejected = [];
  const rowOf = await once(tx, sheet.user, id, 'team.import', async () => {
    const plan = await planSheet(tx, membership, people.map(forStep), sheet);
    rejected = plan.rejected;
    await announceAbove(tx, membership.team, await insertSeats(tx, membership, plan.added));
    return Object.fromEntries(plan.added.map((person) => [person.id, person.row]));
  });
  const seats = await seatsWith(tx, sheet.teamId, 'id', Object.keys(rowOf));
  const numbered = seats
    .filter((seat) => reaches(membership, seat))
    .map((seat) => ({ ...seat, row: rowOf[seat.id] }));
  return { rejected, seats: await firstCodes(tx, req, numbered) };
}

/** Gives some members their new leads and areas, and gives back those who could not have them. */
async function changePeople(tx, sheet, people) {
  const { teamId, user, language } = sheet;
  const membership = await lockMembership(tx, teamId, user);
  const { team } = membership;
  const { changed, rejected } = await planSheet(tx, membership, people.map(forStep), sheet);
  const seats = changed.map(({ seat }) => seat);
  await announceAbove(tx, team, seats);
  announceTo(
    tx,
    team,
    seats.map(({ userId }) => userId),
  );
  for (const person of changed) {
    // Each move changes the paths that the next one reads.
    const fresh = (seat) => seat && findSeat(tx, teamId, seat.id);
    try {
      if (person.hasNewLead)
        await moveBranch(tx, team, await fresh(person.seat), await fresh(person.lead), user.id);
      if (person.hasNewArea) await changeSeat(tx, person.seat, { areaName: person.areaName });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      rejected.push({ ...person, problems: [errorText(error.code, error.values, language)] });
    }
  }
  return rejected;
}

/** Each step is a write of its own, so others get their turn. An interrupted import is finished by sending it again. */
async function applyPlan({ db }, sheet, plan, id, req) {
  // A sheet sent again takes the same steps, though its people are now found in the team.
  const rows = await db.write((tx) =>
    once(tx, sheet.user, id, 'team.sheet', () => plan.added.map(({ row }) => row)),
  );
  const personAt = new Map(plan.people.map((person) => [person.row, person]));
  const [seats, rejected] = [[], [...plan.rejected]];
  for (const step of chunksOf(rows, ADDED_PER_STEP)) {
    const some = step.map((row) => personAt.get(row)).filter(Boolean);
    const done = await db.write((tx) => addPeople(tx, sheet, id && `${id} ${step[0]}`, some, req));
    seats.push(...done.seats);
    rejected.push(...done.rejected);
  }
  for (const step of chunksOf(plan.changed, CHANGED_PER_STEP))
    rejected.push(...(await db.write((tx) => changePeople(tx, sheet, step))));

  const settled = new Set([...rows, ...rejected.map(({ row }) => row)]);
  const isLeft = ({ row }) => !settled.has(row);
  seats.sort((a, b) => a.row - b.row);
  return {
    ...plan,
    seats,
    rejected,
    changed: plan.changed.filter(isLeft),
    seated: plan.seated.filter(isLeft),
  };
}

export async function importMembers(ctx, user, input, req) {
  const { db, config } = ctx;
  const [{ teamId }, language] = [input, languageOf(req)];
  const membership = await requireMembership(db.read, teamId, user);
  const { people: rows, warnings, ...reading } = await readPeople(config, user, input, language);
  const sheet = {
    teamId,
    user,
    language,
    warnings,
    isPreview: input.dryRun,
    namesLeads: rows.some((row) => row.leadContact || row.leadName),
  };
  const stations = await findStations(ctx, sheet, rows);
  const plan = await planSheet(db.aside, membership, rows, sheet);
  await refuseIfFull(db.read, membership, plan.added.length);
  warnings.push(...(await namesakeWarnings(db.aside, membership, plan, language)));

  if (input.dryRun) {
    const posted = [...plan.added, ...plan.seated].filter(({ row }) => stations.has(row)).length;
    return { ...summaryOf(plan), ...reading, warnings, posted, members: [], linksFile: '' };
  }
  // Skipping somebody shows that they are in the team, so it never happens behind the owner's back.
  if (plan.seated.some(({ seat }) => !reaches(membership, seat))) {
    const { team } = membership;
    await db.write((tx) => notify(tx, [team.ownerId], teamNotice(team, 'overlap')));
  }
  const done = await applyPlan(ctx, sheet, plan, input.id, req);
  return {
    ...summaryOf(done),
    ...reading,
    imported: done.seats.length,
    posted: await postToStations(ctx, sheet, [...done.seats, ...done.seated], stations),
    warnings,
    ...(await joinLinksOf(ctx, req, done.seats)),
  };
}

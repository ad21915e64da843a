import { chunksOf, groupBy } from '../../db/rows.js';
import { once } from '../../platform/once.js';
import { languageOf } from '../../platform/words.js';
import { announceTo } from './announce.js';
import { firstCodes, joinLinksOf } from './join-codes.js';
import { insertSeats, refuseIfFull } from './seats.js';
import { contactsOf, planSeats } from './sheet-plan.js';
import { readPeople } from './sheet-rows.js';
import { lockMembership, reaches, requireMembership } from './membership.js';

const SAMPLE_ROWS = 5;
const PEOPLE_PER_STEP = 100;

async function seatsWith(q, membership, column, values) {
  const seats = [];
  for (const chunk of chunksOf(values)) {
    seats.push(...(await q.selectFrom('teamMembers').selectAll().where(column, 'in', chunk).execute()));
  }
  return seats.filter((seat) => seat.teamId === membership.team.id && reaches(membership, seat));
}

async function planFor(q, membership, user, people, req) {
  const named = [...new Set(people.flatMap((person) => [...contactsOf(person), person.leadContact]))].filter(
    Boolean,
  );
  const seats = [
    ...(await seatsWith(
      q,
      membership,
      'email',
      named.filter((contact) => contact.includes('@')),
    )),
    ...(await seatsWith(
      q,
      membership,
      'phone',
      named.filter((contact) => !contact.includes('@')),
    )),
  ];
  const top = membership.manages ? null : membership.member;
  const ownContacts = membership.isOwner || top ? contactsOf(user) : [];
  return planSeats(people, { seats, top, ownContacts, language: languageOf(req) });
}

function summaryOf({ added, seated, rejected }) {
  return {
    imported: added.length,
    alreadyInTeam: seated.length,
    rejectedRows: rejected.map(({ row, name, problems }) => ({ row, name, problems })),
    levels: [...groupBy(added, 'level')]
      .map(([level, { length }]) => ({ level, count: length }))
      .sort((a, b) => a.level - b.level),
    sample: added
      .toSorted((a, b) => a.row - b.row)
      .slice(0, SAMPLE_ROWS)
      .map(({ row, name, phone, email, areaName, lead }) => ({
        row,
        name,
        areaName,
        contact: phone ?? email,
        leadName: lead?.name ?? null,
      })),
  };
}

/** Adds some of a sheet's people, whose leads are among them or already in the team. Gives their seats. */
async function addPeople(tx, user, { id, teamId }, people, req) {
  const membership = await lockMembership(tx, teamId, user);
  let rejected = [];
  const rowOf = await once(tx, user, id, 'team.import', async () => {
    // Planned again, since the team may have changed after the whole sheet was.
    const plan = await planFor(tx, membership, user, people, req);
    rejected = plan.rejected;
    await insertSeats(tx, membership.team, plan.added);
    return Object.fromEntries(plan.added.map((person) => [person.id, person.row]));
  });
  const seats = await seatsWith(tx, membership, 'id', Object.keys(rowOf));
  const numbered = seats.map((seat) => ({ ...seat, row: rowOf[seat.id] }));
  return { rejected, seats: await firstCodes(tx, req, numbered) };
}

/** Each step is a write of its own, so others get their turn. An interrupted import is finished by sending it again. */
export async function importMembers(ctx, user, input, req) {
  const { db, config } = ctx;
  const { id, teamId } = input;
  const membership = await requireMembership(db.read, teamId, user);
  const { people, ...reading } = await readPeople(config, user, input, languageOf(req));
  const plan = await planFor(db.aside, membership, user, people, req);
  await refuseIfFull(db.read, membership.team, plan.added.length);
  if (input.dryRun) return { ...summaryOf(plan), ...reading, members: [], linksFile: '' };

  // A sheet sent again takes the same steps, though its people are now found in the team.
  const rows = await db.write((tx) =>
    once(tx, user, id, 'team.sheet', () => plan.added.map(({ row }) => row)),
  );
  const personAt = new Map(people.map((person) => [person.row, person]));
  const seats = [];
  for (const step of chunksOf(rows, PEOPLE_PER_STEP)) {
    const some = step.map((row) => personAt.get(row)).filter(Boolean);
    const done = await db.write((tx) =>
      addPeople(tx, user, { id: id && `${id} ${step[0]}`, teamId }, some, req),
    );
    seats.push(...done.seats);
    plan.rejected.push(...done.rejected);
  }
  await db.write((tx) => announceTo(tx, membership.team, [user.id, membership.team.ownerId]));

  const addedRows = new Set(rows);
  const seated = plan.seated.filter((person) => !addedRows.has(person.row));
  seats.sort((a, b) => a.row - b.row);
  return {
    ...summaryOf({ ...plan, seated }),
    ...reading,
    imported: seats.length,
    ...(await joinLinksOf(ctx, req, seats)),
  };
}

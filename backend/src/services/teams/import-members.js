import { chunksOf, groupBy } from '../../db/rows.js';
import { once } from '../../platform/once.js';
import { announceTo } from './announce.js';
import { firstCodes, joinLinksOf } from './join-codes.js';
import { insertSeats, refuseIfFull } from './seats.js';
import { contactsOf, planSeats } from './sheet-plan.js';
import { readPeople } from './sheet-rows.js';
import { lockStanding, reaches, requireStanding } from './standing.js';

const SAMPLE_ROWS = 5;

async function seatsWith(q, standing, column, values) {
  const seats = [];
  for (const chunk of chunksOf(values)) {
    seats.push(...(await q.selectFrom('teamMembers').selectAll().where(column, 'in', chunk).execute()));
  }
  return seats.filter((seat) => seat.teamId === standing.team.id && reaches(standing, seat));
}

async function planFor(q, standing, user, people) {
  const named = [...new Set(people.flatMap((person) => [...contactsOf(person), person.leadContact]))].filter(
    Boolean,
  );
  const seats = [
    ...(await seatsWith(
      q,
      standing,
      'email',
      named.filter((contact) => contact.includes('@')),
    )),
    ...(await seatsWith(
      q,
      standing,
      'phone',
      named.filter((contact) => !contact.includes('@')),
    )),
  ];
  const top = standing.manages ? null : standing.member;
  const ownContacts = standing.isOwner || top ? contactsOf(user) : [];
  return planSeats(people, { seats, top, ownContacts });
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

async function addPeople(tx, user, { id, teamId }, people, req) {
  const standing = await lockStanding(tx, teamId, user);
  const plan = await planFor(tx, standing, user, people);
  const rowOf = await once(tx, user, id, 'team.import', async () => {
    await insertSeats(tx, standing.team, plan.added);
    announceTo(tx, standing.team, [user.id, standing.team.ownerId]);
    return Object.fromEntries(plan.added.map((person) => [person.id, person.row]));
  });
  const seats = await seatsWith(tx, standing, 'id', Object.keys(rowOf));
  // When the sheet is sent again, the people that it added are found in the team.
  const addedRows = new Set(Object.values(rowOf));
  const seated = plan.seated.filter((person) => !addedRows.has(person.row));
  const numbered = seats.map((seat) => ({ ...seat, row: rowOf[seat.id] })).sort((a, b) => a.row - b.row);
  return {
    summary: { ...summaryOf({ ...plan, seated }), imported: seats.length },
    seats: await firstCodes(tx, req, numbered),
  };
}

export async function importMembers(ctx, user, input, req) {
  const { db, config } = ctx;
  const standing = await requireStanding(db.read, input.teamId, user);
  const people = await readPeople(config, input.file);
  if (input.dryRun) {
    const plan = await planFor(db.read, standing, user, people);
    await refuseIfFull(db.read, standing.team, plan.added.length);
    return { ...summaryOf(plan), members: [], linksFile: '' };
  }
  const { summary, seats } = await db.write((tx) => addPeople(tx, user, input, people, req));
  return { ...summary, ...(await joinLinksOf(ctx, req, seats)) };
}

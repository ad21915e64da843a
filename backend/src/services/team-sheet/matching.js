import { fold } from '@election-platform/contract/text';
import { chunksOf, groupBy, newId } from '../../db/rows.js';
import { errorText } from '../../platform/words.js';
import { reaches } from '../teams/membership.js';
import { seatsWith } from '../teams/seats.js';
import { ownerOf } from '../teams/tree.js';
import { cellProblem } from './rows.js';

export const contactsOf = ({ phone, email, invitedPhone }) => [phone, email, invitedPhone].filter(Boolean);

/** The seat for each contact. Later entries win: a present number over a former one, the caller's branch over others. */
async function seatsByContact(q, membership, rows, isPreview) {
  const named = rows.flatMap((row) => [row.phone, row.email, row.leadContact]).filter(Boolean);
  const entries = [];
  for (const column of ['invitedPhone', 'phone', 'email']) {
    const values = named.filter((contact) => contact.includes('@') === (column === 'email'));
    for (const seat of await seatsWith(q, membership.team.id, column, values))
      entries.push([seat[column], seat]);
  }
  const own = entries.filter(([, seat]) => reaches(membership, seat));
  // A preview leaves no trace, so it must not tell a member who else is in the team.
  return new Map(isPreview ? own : [...entries, ...own]);
}

/** The seats of the caller's branch that have one of these names, and that no row of the sheet stands for. */
export async function unlistedNamesakes(q, membership, people, names) {
  const listed = new Set(people.map(({ seat }) => seat?.id));
  const inTeam = q.selectFrom('teamMembers').selectAll().where('teamId', '=', membership.team.id);
  const seats = [];
  for (const chunk of chunksOf([...new Set(names.map(fold))]))
    seats.push(...(await inTeam.where('sortName', 'in', chunk).execute()));
  return seats.filter((seat) => reaches(membership, seat) && !listed.has(seat.id));
}

// Every field is named from the start: adding them to 10,000 spread copies takes several times as long.
const personOf = ({ row, name, phone, email, areaName, leadName, leadContact, problems }, seat) => ({
  id: seat?.id ?? newId(),
  row,
  name,
  sortName: fold(name ?? ''),
  phone,
  email,
  areaName,
  leadName,
  leadContact,
  problems: [...problems],
  seat,
  lead: undefined,
  leadRow: undefined,
  level: undefined,
});

/** The first row to give each contact. A later row for the same person gets a problem. */
function firstRows(people, language) {
  const rows = new Map();
  for (const person of people) {
    const keys = [person.id, ...contactsOf(person)];
    const first = keys.map((key) => rows.get(key)).find(Boolean);
    if (first) person.problems.push(errorText('contact_repeated', { row: first.row }, language));
    for (const key of keys) if (!rows.has(key)) rows.set(key, first ?? person);
  }
  return rows;
}

/**
 * Finds who each row is. A person gains the `seat` that they already have, if any, and their `lead`: a seat, a new
 * person of the sheet, null for the top level, or undefined with a problem.
 */
export async function matchPeople(q, membership, rows, { user, language, isPreview }) {
  const seats = await seatsByContact(q, membership, rows, isPreview);
  const people = rows.map((row) => personOf(row, seats.get(row.phone) ?? seats.get(row.email)));
  const byContact = firstRows(people, language);
  const leadNames = people.flatMap(({ leadName }) => leadName ?? []);

  const top = membership.manages ? null : membership.member;
  const head = top ?? (await ownerOf(q, membership.team));
  const others = await unlistedNamesakes(q, membership, people, leadNames);
  const byName = groupBy([...people, ...others], 'sortName');

  // A row for the caller, or for the head of their branch, stands for that person and not for a new seat.
  function ownPlace(contacts) {
    if (contacts.includes(head.phone)) return [top];
    return contactsOf(user).some((contact) => contacts.includes(contact)) ? [membership.member] : null;
  }
  function candidatesFor({ leadName, leadContact }) {
    if (leadContact)
      return (
        ownPlace([leadContact]) ?? [seats.get(leadContact) ?? byContact.get(leadContact)].filter(Boolean)
      );
    if (!leadName) return [top];
    const named = byName.get(fold(leadName))?.flatMap((lead) => ownPlace(contactsOf(lead)) ?? [lead]);
    return named ?? (fold(leadName) === fold(head.name) ? [top] : []);
  }

  for (const person of people) {
    const leads = candidatesFor(person)
      .map((lead) => lead?.seat ?? lead)
      .filter((lead) => !lead?.path || reaches(membership, lead));
    if (leads.length === 1) [person.lead] = leads;
    else {
      const code = leads.length ? 'lead_ambiguous' : 'unknown_lead';
      person.problems.push(cellProblem('lead', person.leadName ?? person.leadContact, code, language));
    }
  }
  return people;
}

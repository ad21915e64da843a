import { TEAM_LIMITS } from '@election-platform/contract/teams';
import { groupBy, newId } from '../../db/rows.js';
import { errorText } from '../../platform/words.js';
import { levelOf } from './paths.js';
import { contactProblem } from './sheet-rows.js';

export const contactsOf = ({ phone, email }) => [phone, email].filter(Boolean);

const levelUnder = (lead) => 1 + (lead ? (lead.level ?? levelOf(lead.path.length)) : 0);

// Every field is named from the start: adding them to 10,000 spread copies takes several times as long.
const unplaced = ({ row, name, phone, email, areaName, leadContact, problems }) => ({
  id: newId(),
  row,
  name,
  phone,
  email,
  areaName,
  leadContact,
  problems: [...problems],
  seated: false,
  lead: undefined,
  leadRow: undefined,
  level: undefined,
});

/** Who holds each contact: a seat, else the first row to give it. Marks later rows as repeats or as `seated`. */
function holdersOf(people, seats, language) {
  const holders = new Map(seats.flatMap((seat) => contactsOf(seat).map((contact) => [contact, seat])));
  for (const person of people) {
    const holder = contactsOf(person)
      .map((contact) => holders.get(contact))
      .find(Boolean);
    if (holder?.row) person.problems.push(errorText('contact_repeated', { row: holder.row }, language));
    else person.seated = Boolean(holder);
    for (const contact of contactsOf(person))
      if (!holders.has(contact)) holders.set(contact, holder ?? person);
  }
  return holders;
}

function leadsBackToItself(person) {
  let lead = person.lead;
  for (let step = 0; lead?.row && lead !== person && step < TEAM_LIMITS.levels; step++) lead = lead.lead;
  return lead === person;
}

/**
 * Works out where a sheet's people go. `seats` are those of the caller's branch that the sheet names. A row whose
 * lead is blank, or one of `ownContacts`, goes under `top`. Gives the new seats with each lead before their members,
 * and the rows that are already in the team or cannot be added.
 */
export function planSeats(rows, { seats, top, ownContacts, language }) {
  const people = rows.map(unplaced);
  const holders = holdersOf(people, seats, language);
  const newcomers = people.filter((person) => !person.seated);
  for (const person of newcomers) {
    const { leadContact } = person;
    person.lead = !leadContact || ownContacts.includes(leadContact) ? top : holders.get(leadContact);
    if (person.lead === undefined)
      person.problems.push(contactProblem('lead', leadContact, 'unknown_lead', language));
    person.leadRow = person.lead?.row;
  }

  const byLeadRow = groupBy(newcomers, 'leadRow');
  const added = [];
  const waiting = [...(byLeadRow.get(undefined) ?? [])];
  for (const person of waiting) {
    person.level = levelUnder(person.lead);
    if (person.level > TEAM_LIMITS.levels) person.problems.push(errorText('team_too_deep', {}, language));
    if (person.problems.length) continue;
    added.push(person);
    waiting.push(...(byLeadRow.get(person.row) ?? []));
  }

  // What the walk never reached hangs under a bad row or in a circle.
  for (const person of newcomers.filter(({ level }) => !level)) {
    person.problems.push(
      errorText(
        leadsBackToItself(person) ? 'lead_cycle' : 'lead_rejected',
        { row: person.leadRow },
        language,
      ),
    );
  }
  return {
    added,
    seated: people.filter((person) => person.seated),
    rejected: newcomers.filter((person) => person.problems.length),
  };
}

import { TEAM_LIMITS } from '@election-platform/contract/teams';
import { groupBy } from '../../db/rows.js';
import { errorText } from '../../platform/words.js';
import { reaches } from '../teams/membership.js';
import { inBranch, levelOf, pathsAbove } from '../teams/paths.js';
import { matchPeople } from './matching.js';

const isGood = (person) => !person.problems.length;
const upFrom = (path) => [path, ...pathsAbove(path)];

/** The paths of the seats that the caller may not move. A lead rearranges only those in which nobody has joined. */
async function fixedPaths(q, { manages, branch }) {
  if (manages) return new Set();
  const joined = q
    .selectFrom('teamMembers')
    .select('path')
    .where(inBranch(branch))
    .where('userId', 'is not', null);
  return new Set((await joined.execute()).flatMap(({ path }) => upFrom(path)));
}

function leadsBackToItself(person, personAt) {
  let above = personAt.get(person.leadRow);
  for (let step = 0; above && above !== person && step < TEAM_LIMITS.levels; step++)
    above = personAt.get(above.leadRow);
  return above === person;
}

/** Orders those who are added or moved so that each lead is in place first. The rest get a problem. */
function inPlacingOrder(people, language) {
  const personAt = new Map(people.map((person) => [person.row, person]));
  const moverAt = new Map(people.filter(({ seat }) => seat).map((person) => [person.seat.path, person]));
  // A stored lead's place depends on the nearest seat, at or above it, that the sheet moves.
  const carrierOf = (lead) =>
    lead?.path
      ? upFrom(lead.path)
          .map((path) => moverAt.get(path))
          .find(Boolean)
      : lead;
  function levelOfLead(lead) {
    if (!lead?.path) return lead?.level ?? 0;
    const carrier = carrierOf(lead);
    return (carrier?.level ?? 0) + levelOf(lead.path.length - (carrier?.seat.path.length ?? 0));
  }

  for (const person of people) person.leadRow = carrierOf(person.lead)?.row;
  const byLeadRow = groupBy(people, 'leadRow');
  const waiting = [...(byLeadRow.get(undefined) ?? [])];
  for (const person of waiting) {
    person.level = levelOfLead(person.lead) + 1;
    if (person.level > TEAM_LIMITS.levels) person.problems.push(errorText('team_too_deep', {}, language));
    if (isGood(person)) waiting.push(...(byLeadRow.get(person.row) ?? []));
  }

  // What the walk never reached hangs under a bad row or in a circle.
  for (const person of people.filter(({ level }) => !level)) {
    const code = leadsBackToItself(person, personAt) ? 'lead_cycle' : 'lead_rejected';
    person.problems.push(errorText(code, { row: person.leadRow }, language));
  }
  return waiting.filter(isGood);
}

/**
 * Works out what a sheet's rows do: who is `added` or `changed`, each lead before their members, who is `seated`
 * already, and who is `rejected`. A sheet that names no lead at all moves nobody.
 */
export async function planSheet(q, membership, rows, sheet) {
  const matched = await matchPeople(q, membership, rows, sheet);
  // Other branches are not a lead's to change, and nor is their own seat.
  const isOthers = ({ seat }) =>
    seat && !membership.manages && (!reaches(membership, seat) || seat.id === membership.member.id);
  const people = matched.filter((person) => !isOthers(person));

  const hasNewLead = ({ seat, lead }) =>
    seat && sheet.namesLeads && (lead?.id ?? null) !== seat.parentMemberId;
  const hasNewArea = ({ seat, areaName }) => Boolean(seat && areaName) && areaName !== seat.areaName;
  const movers = people.filter((person) => isGood(person) && hasNewLead(person));
  const fixed = movers.length > 0 && (await fixedPaths(q, membership));
  for (const { seat, problems } of movers)
    if (fixed.has(seat.path)) problems.push(errorText('move_needs_manager', {}, sheet.language));

  const placed = inPlacingOrder(
    [...people.filter(({ seat }) => !seat), ...movers.filter(isGood)],
    sheet.language,
  );
  const staying = people.filter((person) => isGood(person) && hasNewArea(person) && !hasNewLead(person));
  return {
    people,
    added: placed.filter(({ seat }) => !seat),
    changed: [...placed.filter(({ seat }) => seat), ...staying].map((person) => ({
      ...person,
      hasNewLead: hasNewLead(person),
      hasNewArea: hasNewArea(person),
    })),
    seated: matched.filter((person) => person.seat && (isGood(person) || isOthers(person))),
    rejected: people.filter((person) => !isGood(person)),
  };
}

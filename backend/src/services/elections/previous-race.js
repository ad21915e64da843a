import { isIndependent } from '@election-platform/contract/ballot-rules';
import { countRace } from '@election-platform/contract/election-rules';
import { fold } from '@election-platform/contract/text';
import { candidatesIn } from './candidates.js';
import { isDecided } from './queries.js';

const winnersOf = (results) => results.filter(({ isWinner }) => isWinner);

/** What makes two candidates the same side: their party, or for an independent, the person. */
const linksOf = ({ party }) =>
  isIndependent(party) ? ['candidateProfileId'] : ['partyId', 'candidateProfileId'];

function isHeld(now, then) {
  if (now.length !== 1 || then.length !== 1) return null;
  const [link] = linksOf(now[0]);
  return now[0][link] !== null && now[0][link] === then[0][link];
}

/** The area's last race for the same office that took place and is final, or null. */
export async function previousRace(ctx, { areaId, office }, { date }, current) {
  const earlier = await ctx.db.read
    .selectFrom('constituencies')
    .innerJoin('elections', 'elections.id', 'constituencies.electionId')
    .selectAll('constituencies')
    .select(['title', 'date'])
    .where((eb) => eb.and({ areaId, stage: 'final' }))
    .where('date', '<', date)
    .where('constituencies.schedule', '!=', 'cancelled')
    .where('elections.schedule', '!=', 'cancelled')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('results')
          .select('results.id')
          .whereRef('constituencyId', '=', 'constituencies.id')
          .where(isDecided),
      ),
    )
    .orderBy('date', 'desc')
    .execute();
  const row = earlier.find((race) => fold(race.office) === fold(office));
  if (!row) return null;
  const candidates = await candidatesIn(ctx, [row]);
  const { turnout, results } = countRace(row, candidates, true);
  const winners = winnersOf(candidates);
  const held = isHeld(winnersOf(current), winners);
  return {
    results,
    view: { constituencyId: row.id, title: row.title, date: row.date, turnout, winners, held },
  };
}

/** A share is compared with the party's last time, if it ran one candidate in both races, or else with the person's own. */
export function changeOf(candidate, current, earlier) {
  const sharing = (results, field) =>
    results.filter((other) => other[field] && other[field] === candidate[field]);
  const field = linksOf(candidate).find(
    (link) => sharing(current, link).length === 1 && sharing(earlier, link).length === 1,
  );
  const before = field ? sharing(earlier, field)[0].share : null;
  return before === null || candidate.share === null ? null : candidate.share - before;
}

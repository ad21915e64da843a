import { countRace } from '@election-platform/contract/election-rules';
import { candidatesIn } from './candidates.js';
import { correctionsOf } from './corrections.js';
import { anyRow, countRows, isDecided } from './queries.js';
import { constituencyRow, electionRow, viewOfConstituency, viewOfElection } from './views.js';

async function previousRace(ctx, { areaId }, { date }) {
  const row = await ctx.db.read
    .selectFrom('constituencies')
    .innerJoin('elections', 'elections.id', 'constituencies.electionId')
    .selectAll('constituencies')
    .select(['title', 'date'])
    .where('areaId', '=', areaId)
    .where('date', '<', date)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('results')
          .select('results.id')
          .whereRef('constituencyId', '=', 'constituencies.id')
          .where(isDecided),
      ),
    )
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) return null;
  const candidates = await candidatesIn(ctx, [row]);
  const { turnout, results } = countRace(row, candidates, true);
  const winners = candidates.filter(({ isWinner }) => isWinner);
  return { results, view: { constituencyId: row.id, title: row.title, date: row.date, turnout, winners } };
}

/** A share is compared with the party's last time, if it ran one candidate in both races, or else with the person's own. */
function changeOf(candidate, current, earlier) {
  const sharing = (results, field) =>
    results.filter((other) => other[field] && other[field] === candidate[field]);
  const field = ['partyId', 'candidateProfileId'].find(
    (link) => sharing(current, link).length === 1 && sharing(earlier, link).length === 1,
  );
  const before = field ? sharing(earlier, field)[0].share : null;
  return before === null || candidate.share === null ? null : candidate.share - before;
}

export async function getResults(ctx, _visitor, { constituencyId }) {
  const q = ctx.db.read;
  const constituency = viewOfConstituency(await constituencyRow(q, constituencyId));
  const election = viewOfElection(await electionRow(q, constituency.electionId), ctx.clock.now());
  const wasHeld =
    election.status === 'past' && [election, constituency].every(({ schedule }) => schedule === 'scheduled');
  const race = countRace(constituency, await candidatesIn(ctx, [constituency]), wasHeld);
  const previous = await previousRace(ctx, constituency, election);
  const own = (table) => q.selectFrom(table).where('constituencyId', '=', constituencyId);
  return {
    election,
    constituency,
    ...race,
    results: race.results.map((result) => ({
      ...result,
      change: changeOf(result, race.results, previous?.results ?? []),
    })),
    previous: previous?.view ?? null,
    corrections: await correctionsOf(q, constituencyId),
    stationCount: await countRows(own('stations')),
    hasBoundary: await anyRow(own('boundaries')),
  };
}

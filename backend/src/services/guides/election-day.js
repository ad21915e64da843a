import { candidatesIn } from '../elections/candidates.js';
import { upcomingElections } from '../elections/elections.js';
import { areaIdsOf, constituencyIn } from '../elections/map-start.js';
import { electionRow, viewOfElection } from '../elections/views.js';
import { publishedParts } from './guide.js';

const MOST_CHOICES = 8;

export async function getElectionDay(ctx, _visitor, { constituencyIds, electionId }) {
  const q = ctx.db.read;
  const areaIds = await areaIdsOf(q, constituencyIds);
  const upcoming = await upcomingElections(ctx, { areaIds, limit: MOST_CHOICES });
  const election = electionId
    ? viewOfElection(await electionRow(q, electionId), ctx.clock.now())
    : upcoming[0];
  if (!election) return { election: null, upcoming, constituency: null, candidates: [], checklist: null };

  const constituency = await constituencyIn(q, election.id, areaIds);
  return {
    election,
    upcoming,
    constituency,
    candidates: await candidatesIn(ctx, constituency ? [constituency] : []),
    checklist: (await publishedParts(q, election.id)).find(({ topic }) => topic === 'checklist') ?? null,
  };
}

import { findArea } from '../areas/areas.js';
import { candidatesIn } from '../elections/candidates.js';
import { upcomingElections } from '../elections/elections.js';
import { constituencyIn } from '../elections/map-start.js';
import { electionRow, viewOfElection } from '../elections/views.js';
import { publishedParts } from './guide.js';

const MOST_CHOICES = 8;

export async function getElectionDay(ctx, _visitor, { constituencyId, electionId }) {
  const q = ctx.db.read;
  const area = constituencyId && (await findArea(q, constituencyId));
  const upcoming = await upcomingElections(ctx, { areaIds: area ? [area.id] : [], limit: MOST_CHOICES });
  const election = electionId
    ? viewOfElection(await electionRow(q, electionId), ctx.clock.now())
    : upcoming[0];
  if (!election) return { election: null, upcoming, constituency: null, candidates: [], checklist: null };

  const constituency = await constituencyIn(q, election.id, area?.id);
  return {
    election,
    upcoming,
    constituency,
    candidates: await candidatesIn(ctx, constituency ? [constituency] : []),
    checklist: (await publishedParts(q, election.id)).find(({ topic }) => topic === 'checklist') ?? null,
  };
}

import { areaIdsOf } from '../areas/areas.js';
import { hasDistricts } from '../districts/published.js';
import { candidatesIn } from '../elections/candidates.js';
import { upcomingElections } from '../elections/elections.js';
import { electionRow, viewOfConstituency, viewOfElection } from '../elections/views.js';
import { publishedParts } from './guide.js';

const MOST_CHOICES = 8;

/** The names on one ballot, with the pictures that help someone who cannot read them. */
async function picturedCandidates(ctx, race) {
  const pictures = await ctx.db.read
    .selectFrom('results')
    .leftJoin('parties', 'parties.id', 'results.partyId')
    .leftJoin('profiles', (join) =>
      join.onRef('profiles.id', '=', 'results.candidateProfileId').on('profiles.hiddenAt', 'is', null),
    )
    .select(['results.id', 'symbolUrl', 'photoUrl'])
    .where('constituencyId', '=', race.id)
    .execute();
  const byId = new Map(pictures.map((row) => [row.id, row]));
  const none = { symbolUrl: null, photoUrl: null };
  return (await candidatesIn(ctx, [race])).map((candidate) => ({
    ...candidate,
    ...(byId.get(candidate.id) ?? none),
  }));
}

/** Every race held in these areas on an election's day, its own first. A postponed election has no day to share. */
async function ballotsBeside(ctx, election, areaIds) {
  if (!areaIds.length) return [];
  const q = ctx.db.read;
  const isOwn = (eb) => eb('elections.id', '=', election.id);
  const isThatDay = (eb) => eb('date', '=', election.date).and('elections.schedule', '=', 'scheduled');
  const races = await q
    .selectFrom('constituencies')
    .innerJoin('elections', 'elections.id', 'constituencies.electionId')
    .selectAll('constituencies')
    .where('areaId', 'in', areaIds)
    .where((eb) => (election.schedule === 'scheduled' ? eb.or([isOwn(eb), isThatDay(eb)]) : isOwn(eb)))
    .orderBy(isOwn, 'desc')
    .orderBy('elections.id')
    .orderBy('constituencies.id')
    .execute();
  // A person votes in one area of an election: the first of theirs that it has.
  const areaIn = (electionId) =>
    areaIds.find((areaId) => races.some((race) => race.electionId === electionId && race.areaId === areaId));
  const ballotOf = async (race) => ({
    election: viewOfElection(await electionRow(q, race.electionId), ctx.clock.now()),
    constituency: viewOfConstituency(race),
    candidates: await picturedCandidates(ctx, race),
  });
  return Promise.all(races.filter((race) => race.areaId === areaIn(race.electionId)).map(ballotOf));
}

export async function getElectionDay(ctx, _visitor, { constituencyIds, electionId }) {
  const q = ctx.db.read;
  const areaIds = await areaIdsOf(q, constituencyIds);
  const upcoming = await upcomingElections(ctx, { areaIds, limit: MOST_CHOICES });
  const election = electionId
    ? viewOfElection(await electionRow(q, electionId), ctx.clock.now())
    : upcoming[0];
  const ballots = election ? await ballotsBeside(ctx, election, areaIds) : [];
  const first = ballots.find(
    (ballot) => ballot.election.id === election.id && !ballot.constituency.firstRaceId,
  );
  const parts = election ? await publishedParts(q, election.id) : [];
  return {
    election: election ?? null,
    upcoming,
    constituency: first?.constituency ?? null,
    candidates: first?.candidates ?? [],
    ballots,
    hasDistricts: Boolean(election) && (await hasDistricts(q, election.id)),
    checklist: parts.find(({ topic }) => topic === 'checklist') ?? null,
  };
}

import { groupBy } from '../../db/rows.js';
import { versionOfFields } from '../../platform/versions.js';
import { publicRecordOf } from './public-record.js';

function placeOf(eb) {
  const linked = eb
    .selectFrom('candidacies')
    .innerJoin('areas', 'areas.id', 'candidacies.areaId')
    .select('areas.name')
    .whereRef('profileId', '=', 'profiles.id')
    .orderBy('candidacies.createdAt', 'desc');
  const contested = eb
    .selectFrom('results')
    .innerJoin('constituencies', 'constituencies.id', 'results.constituencyId')
    .innerJoin('elections', 'elections.id', 'constituencies.electionId')
    .select('constituencies.name')
    .whereRef('candidateProfileId', '=', 'profiles.id')
    .orderBy('elections.date', 'desc');
  return eb.fn.coalesce(linked.limit(1), contested.limit(1)).as('place');
}

export const profileRows = (q) =>
  q
    .selectFrom('profiles')
    .leftJoin('parties', 'parties.id', 'profiles.partyId')
    .selectAll('profiles')
    .select((eb) => ['parties.name as partyName', placeOf(eb)]);

export const versionOfProfile = (row) =>
  versionOfFields(row, ['name', 'partyId', 'photoUrl', 'bio', 'experience']);

export function summaryOf({
  id,
  name,
  orgName,
  partyId,
  partyName,
  typedParty,
  photoUrl,
  verified,
  place,
  hiddenAt,
}) {
  return {
    id,
    name,
    orgName,
    partyId,
    partyName: partyName ?? typedParty,
    place,
    photoUrl: hiddenAt ? null : photoUrl,
    verified: Boolean(verified),
  };
}

async function contestsOf(q, profileIds) {
  const rows = await q
    .selectFrom('results')
    .innerJoin('constituencies', 'constituencies.id', 'results.constituencyId')
    .innerJoin('elections', 'elections.id', 'constituencies.electionId')
    .leftJoin('parties', 'parties.id', 'results.partyId')
    .select([
      'candidateProfileId as profileId',
      'electionId',
      'title as electionTitle',
      'date',
      'constituencyId',
      'constituencies.name as constituencyName',
      'parties.name as partyName',
      'votes',
      'isWinner',
      'stage',
      'otherVotes',
    ])
    .select((eb) =>
      eb.or({ 'constituencies.schedule': 'cancelled', 'elections.schedule': 'cancelled' }).as('cancelled'),
    )
    .select((eb) =>
      eb
        .selectFrom('results as race')
        .select((race) => race.fn.sum('race.votes').as('total'))
        .whereRef('race.constituencyId', '=', 'results.constituencyId')
        .as('total'),
    )
    .where('candidateProfileId', 'in', profileIds)
    .orderBy('date', 'desc')
    .execute();
  return groupBy(rows, 'profileId');
}

async function candidaciesOf(q, profileIds) {
  const rows = await q
    .selectFrom('candidacies')
    .innerJoin('areas', 'areas.id', 'candidacies.areaId')
    .select([
      'candidacies.id',
      'profileId',
      'areaId as constituencyId',
      'areas.name as constituencyName',
      'holdsOffice',
    ])
    .where('profileId', 'in', profileIds)
    .orderBy('areas.sortName')
    .execute();
  return groupBy(rows, 'profileId');
}

/** A hidden profile keeps its name and record, which are public facts. Its words show to its owner and administrators alone. */
export async function viewsOfProfiles(q, rows, user) {
  if (!rows.length) return [];
  const ids = rows.map(({ id }) => id);
  const [contests, candidacies, recordOf] = [
    await contestsOf(q, ids),
    await candidaciesOf(q, ids),
    await publicRecordOf(q, ids),
  ];
  return rows.map((row) => {
    const isInsider = Boolean(user) && (user.id === row.userId || user.roles.includes('admin'));
    const showsWords = !row.hiddenAt || isInsider;
    return {
      ...summaryOf(row),
      userId: row.userId,
      selfPublished: Boolean(row.selfPublished),
      hidden: Boolean(row.hiddenAt),
      version: versionOfProfile(row),
      bio: showsWords ? row.bio : '',
      experience: showsWords ? JSON.parse(row.experience) : [],
      candidacies: (candidacies.get(row.id) ?? []).map(({ profileId, ...link }) => ({
        ...link,
        holdsOffice: Boolean(link.holdsOffice),
      })),
      contests: (contests.get(row.id) ?? []).map(({ profileId, total, otherVotes, stage, ...contest }) => ({
        ...contest,
        share: total && contest.votes !== null ? contest.votes / (total + otherVotes) : null,
        provisional: stage === 'provisional',
        cancelled: Boolean(contest.cancelled),
        isWinner: Boolean(contest.isWinner),
      })),
      record: row.userId && candidacies.has(row.id) ? recordOf(row.id) : null,
    };
  });
}

export async function viewOfProfile(q, column, value, user) {
  const rows = await profileRows(q).where(`profiles.${column}`, '=', value).execute();
  return (await viewsOfProfiles(q, rows, user))[0];
}

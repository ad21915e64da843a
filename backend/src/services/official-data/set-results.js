/** Every name on a ballot in the elections that share a set of areas, earliest first. */
export function resultsOfSet(q, setId) {
  return q
    .selectFrom('results')
    .innerJoin('constituencies', 'constituencies.id', 'results.constituencyId')
    .innerJoin('elections', 'elections.id', 'constituencies.electionId')
    .leftJoin('profiles', 'profiles.id', 'results.candidateProfileId')
    .selectAll('results')
    .select(['areaId', 'office', 'date', 'userId'])
    .select(['profiles.name as profileName', 'profiles.partyId as profilePartyId'])
    .where('setId', '=', setId)
    .orderBy('date')
    .orderBy('results.id');
}

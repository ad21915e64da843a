/** A screen about one station, in the same round as the scope. */
export const stationHref = ({ teamId, rehearsal }, stationId) =>
  `/polling/${teamId}/stations/${stationId}${rehearsal ? '?rehearsal=true' : ''}`;

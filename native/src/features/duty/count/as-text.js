/** A count as the lines of a text message, in the order of the ballot. */
export function countAsText(t, { station, rehearsalId }, ballot, count) {
  const line = (name, figure) => `${name}: ${figure ?? '-'}`;
  return [
    rehearsalId && t('polling:rehearsal.title'),
    [station.code, station.name, ballot.name, count.booth && t('counts:booth', { number: count.booth })]
      .filter(Boolean)
      .join(', '),
    ...ballot.candidates.map(({ id, name }) => line(name, count.votes[id])),
    line(t('counts:spoiltBallots'), count.spoiltBallots),
    line(t('counts:ballotsCast'), count.ballotsCast),
  ]
    .filter(Boolean)
    .join('\n');
}

export const SMALLEST_SAMPLE = 30;
const HIGH_TURNOUT = 0.95;
const LANDSLIDE = 0.98;

export const sumOf = (figures) => figures.reduce((sum, figure) => sum + (figure ?? 0), 0);
export const validVotes = ({ votes }) => sumOf(Object.values(votes));

const verdict = (holds, otherwise = 'failed') => (holds ? 'passed' : otherwise);

function checkSum({ votes, spoiltBallots, ballotsCast }, seats, isWhole) {
  if (ballotsCast == null) return 'unknown';
  const marks = validVotes({ votes });
  const valid = ballotsCast - (spoiltBallots ?? 0);
  if (marks > valid * seats || Object.values(votes).some((figure) => figure > valid)) return 'failed';
  if (marks >= valid) return 'passed';
  // The ballots that are left over may be the ones that a blank stands for.
  return spoiltBallots == null || !isWhole ? 'unknown' : 'failed';
}

/**
 * Each check of a result sheet, as `passed`, `unknown`, `flagged` or `failed`. A blank is null, never zero.
 * `registeredVoters` is the station's own figure, and `mostVoters` the most that could vote there.
 */
export function checkSheet(sheet, { seats, registeredVoters, mostVoters }) {
  const figures = Object.values(sheet.votes);
  const isWhole = figures.every((figure) => figure != null);
  const marks = sumOf(figures);
  const most = Math.max(0, ...figures);
  const fewestBallots = Math.max(most, Math.ceil(marks / seats)) + (sheet.spoiltBallots ?? 0);
  const ballots = Math.max(sheet.ballotsCast ?? 0, fewestBallots);
  return {
    blanks: verdict(isWhole),
    sum: checkSum(sheet, seats, isWhole),
    voters: mostVoters ? verdict(ballots <= mostVoters) : 'unknown',
    turnout: registeredVoters ? verdict(ballots <= registeredVoters * HIGH_TURNOUT, 'flagged') : 'unknown',
    landslide: verdict(figures.length < 2 || !marks || most < marks * LANDSLIDE, 'flagged'),
  };
}

export const hasFault = (checks) => Object.values(checks).includes('failed');

/** Two sheets agree when all their votes do, and any other figure that both give. */
export function sheetsAgree(one, other) {
  const candidates = Object.keys({ ...one.votes, ...other.votes });
  return (
    candidates.every((id) => (one.votes[id] ?? null) === (other.votes[id] ?? null)) &&
    ['spoiltBallots', 'ballotsCast'].every(
      (name) => one[name] == null || other[name] == null || one[name] === other[name],
    )
  );
}

/**
 * A candidate's share in a random sample of stations, each given as `[their votes, all valid votes]`, with its margin
 * of error at 95%. Stations are what was sampled, so this is the variance of a ratio, not of a poll of voters.
 */
export function estimateShare(stations, allStations) {
  const counted = stations.length;
  const valid = sumOf(stations.map(([, all]) => all));
  if (!valid) return { share: null, margin: null };
  const share = sumOf(stations.map(([own]) => own)) / valid;
  if (counted < SMALLEST_SAMPLE) return { share, margin: null };
  const spread = sumOf(stations.map(([own, all]) => (own - share * all) ** 2));
  const variance =
    ((1 - counted / allStations) * spread) / (counted * (counted - 1) * (valid / counted) ** 2);
  return { share, margin: 1.96 * Math.sqrt(variance) };
}

const STEP = 6;
// Sorts after every character of a step.
export const PAST_THE_END = '~';

/** The path of a team's nth seat under a lead. The owner's path is empty. */
export const pathUnder = (leadPath, seatNumber) => leadPath + seatNumber.toString(36).padStart(STEP, '0');

export const levelOf = (pathLength) => pathLength / STEP;
export const leadPathOf = (path) => path.slice(0, -STEP);

/** The paths of everyone above, nearest first. */
export function pathsAbove(path) {
  const above = levelOf(path.length) - 1;
  return Array.from({ length: Math.max(above, 0) }, (_, index) => path.slice(0, (above - index) * STEP));
}

/** A branch as a prepared query can take it. */
export const rangeOfBranch = ({ teamId, path }) => ({ teamId, path, pathsEnd: path + PAST_THE_END });

/** A `where` condition for a seat and everyone under it. The empty path gives the whole team. */
export const inBranch =
  ({ teamId, path, pathsEnd = path + PAST_THE_END }, table = 'teamMembers') =>
  (eb) =>
    eb.and([
      eb(`${table}.teamId`, '=', teamId),
      eb(`${table}.path`, '>=', path),
      eb(`${table}.path`, '<', pathsEnd),
    ]);

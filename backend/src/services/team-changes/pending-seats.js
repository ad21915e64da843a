import { sql } from 'kysely';
import { forgetWords } from '../../platform/search.js';
import { handOverTasks } from '../tasks/hand-over.js';
import { announceAbove } from '../teams/announce.js';
import { outdateBranches } from '../teams/branch-tag.js';
import { lockMembership, seatInReach } from '../teams/membership.js';
import { PAST_THE_END } from '../teams/paths.js';
import { searchScope } from '../teams/seats.js';
import { chainAbove } from '../teams/tree.js';

const SEATS_PER_STEP = 50;

/** A branch's pending seats just before the path `last`, members ahead of their leads, less those above anyone who stays. */
function emptySeatsBefore(tx, { teamId, path }, last) {
  // The branch may have moved since the last step.
  const before = last?.startsWith(path) ? last : path + PAST_THE_END;
  const staying = (eb) =>
    eb
      .selectFrom('teamMembers as below')
      .select('below.id')
      .whereRef('below.teamId', '=', 'seat.teamId')
      .whereRef('below.path', '>', 'seat.path')
      .where('below.path', '<', sql`seat.path || ${sql.lit(PAST_THE_END)}`)
      .where((row) => row('below.userId', 'is not', null).or('below.path', '>=', before));
  const anyTask = (eb) =>
    eb.selectFrom('tasks').select('tasks.id').whereRef('assigneeId', '=', 'seat.id').limit(1);
  return tx
    .selectFrom('teamMembers as seat')
    .select((eb) => ['id', 'teamId', 'path', anyTask(eb).as('taskId')])
    .where('teamId', '=', teamId)
    .where('path', '>', path)
    .where('path', '<', before)
    .where('joinedAt', 'is', null)
    .where((eb) => eb.not(eb.exists(staying(eb))))
    .orderBy('path', 'desc')
    .limit(SEATS_PER_STEP)
    .execute();
}

async function removeSome(tx, user, { teamId, under }, last) {
  const membership = await lockMembership(tx, teamId, user);
  const { team } = membership;
  const branch = under ? await seatInReach(tx, membership, under, 'under') : membership.branch;
  const seats = await emptySeatsBefore(tx, branch, last);
  if (!seats.length) return seats;

  await announceAbove(tx, team, seats);
  for (const seat of seats.filter(({ taskId }) => taskId))
    await handOverTasks(tx, seat, (await chainAbove(tx, team, seat))[0], user.id);
  const ids = seats.map(({ id }) => id);
  await tx.deleteFrom('teamMembers').where('id', 'in', ids).execute();
  await forgetWords(tx, searchScope(teamId), ids);
  outdateBranches(tx, teamId);
  return seats;
}

export async function removePendingSeats({ db }, user, input) {
  let removed = 0;
  let seats = [];
  do {
    const last = seats.at(-1)?.path;
    seats = await db.write((tx) => removeSome(tx, user, input, last));
    removed += seats.length;
  } while (seats.length === SEATS_PER_STEP);
  return { removed };
}

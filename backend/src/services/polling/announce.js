import { prepared } from '../../db/prepared.js';
import { tellUsers } from '../../platform/live.js';
import { notify } from '../notifications/notify.js';
import { chainAbove, managersOf, seatsAboveAny } from '../teams/tree.js';

/** Refreshes the screens of these seats, of everyone above them, and of the managers. */
export async function refreshBoards(tx, team, seats) {
  const people = [...seats, ...(await managersOf(tx, team.id)), ...(await seatsAboveAny(tx, team.id, seats))];
  const userIds = new Set([team.ownerId, ...people.map(({ userId }) => userId)]);
  tellUsers(tx, [...userIds].filter(Boolean), { type: 'posting.changed', subjectId: team.id });
}

const seatsAt = prepared((q, { workId, deploymentId, stationId }) => {
  const present = q.selectFrom('visits').select('memberId').where('workId', '=', workId);
  const posted = q
    .selectFrom('postings')
    .select('memberId')
    .where((eb) => eb.and({ deploymentId, stationId }));
  return q.selectFrom('teamMembers').selectAll().where('id', 'in', present.unionAll(posted));
});

/** The same for everyone who is posted to a station or has reported from it. */
export async function announceWork(tx, { membership, deployment, work }) {
  const seats = await seatsAt(tx, {
    workId: work.id,
    deploymentId: deployment.id,
    stationId: work.stationId,
  });
  await refreshBoards(tx, membership.team, seats);
}

/** A notice that opens a station. In a rehearsal it says so instead of saying what happened. */
export function noticeAbout({ deployment, work }, kind, event) {
  const rehearsal = work.roundId !== deployment.id;
  const detail = { stationId: work.stationId, rehearsal, event: rehearsal ? 'rehearsal' : event };
  return { kind, subjectId: deployment.teamId, detail };
}

/** Tells the nearest lead who is above all these paths that a station needs them. */
export async function callForLead(tx, place, paths, event) {
  const { team } = place.membership;
  const chains = [];
  for (const path of paths) chains.push(await chainAbove(tx, team, { teamId: team.id, path: path ?? '' }));
  const lead = chains[0].find(({ userId }) =>
    chains.every((chain) => chain.some((link) => link.userId === userId)),
  );
  await notify(tx, [lead.userId], noticeAbout(place, 'posting.attention', event));
}

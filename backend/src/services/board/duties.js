import { daysUntil } from '@election-platform/contract/election-rules';
import { metresBetween } from '@election-platform/contract/geo';
import { isoTime } from '../../db/rows.js';
import { checklistsOf } from '../checklists/editing.js';
import { repliesAt, viewOfReply } from '../checklists/replies.js';
import { ballotsAt } from '../counts/ballots.js';
import { countsAt, viewOfCount } from '../counts/records.js';
import { readingsOf, viewOfReading } from '../polling/attendance.js';
import { deploymentsOf, electionOf } from '../polling/deployments.js';
import { directoryOf, viewOfWorkStation } from '../polling/directory.js';

const NEIGHBOURS = 20;
const DAYS_KEPT = 14;

/** The nearest stations of the same constituency, found in one pass since it may have thousands. */
function neighboursOf(station, directory) {
  const nearest = [];
  for (const other of directory.byPlace.get(station.constituencyId)) {
    const metres =
      station.lat === null || other.lat === null ? Number.MAX_VALUE : metresBetween(station, other);
    if (nearest.length > NEIGHBOURS && metres >= nearest.at(-1).metres) continue;
    nearest.push({ other, metres });
    nearest.sort((a, b) => a.metres - b.metres).splice(NEIGHBOURS + 1);
  }
  return nearest.map(({ other }) => other);
}

async function progressOf(q, deployment, memberId) {
  const everyVisit = await q
    .selectFrom('visits')
    .innerJoin('stationWork', 'stationWork.id', 'workId')
    .select(['visits.id', 'workId', 'stationId', 'roundId', 'arrivedAt'])
    .where('memberId', '=', memberId)
    .orderBy('visits.id')
    .execute();
  const visits = everyVisit.filter(({ roundId }) =>
    [deployment.id, deployment.rehearsalId].includes(roundId),
  );
  if (!visits.length) return [];
  const workIds = visits.map(({ workId }) => workId);
  const counts = (await countsAt(q, workIds)).filter(({ standing }) => standing !== 'replaced');
  const replies = (await repliesAt(q, workIds)).filter(({ isLatest }) => isLatest);
  const readings = await readingsOf(q).where('memberId', '=', memberId).execute();
  return visits.map(({ id, stationId, roundId, arrivedAt }) => {
    const own = (records) => records.filter(({ visitId }) => visitId === id);
    return {
      stationId,
      rehearsalId: roundId === deployment.id ? null : roundId,
      arrivedAt: isoTime(arrivedAt),
      replies: own(replies).map(viewOfReply),
      turnout: own(readings).map(viewOfReading)[0] ?? null,
      counts: own(counts).map(viewOfCount),
    };
  });
}

async function dutyOf(ctx, deployment, memberId, extraStationId) {
  const q = ctx.db.read;
  const directory = await directoryOf(ctx, deployment.electionId);
  const postings = await q
    .selectFrom('postings')
    .select('stationId')
    .where((eb) => eb.and({ memberId, deploymentId: deployment.id }))
    .orderBy('createdAt')
    .execute();
  const progress = await progressOf(q, deployment, memberId);
  const stationsOf = (rows) => rows.flatMap(({ stationId }) => directory.byId.get(stationId) ?? []);
  const own = stationsOf([...postings, ...progress, { stationId: extraStationId }]);
  const placeIds = [...new Set(own.map(({ constituencyId }) => constituencyId))];
  return {
    teamId: deployment.teamId,
    election: electionOf(deployment),
    rehearsalId: deployment.rehearsalId,
    postedIds: stationsOf(postings).map(({ id }) => id),
    stations: [...new Set([...own, ...(own.length ? neighboursOf(own[0], directory) : [])])].map(
      viewOfWorkStation,
    ),
    ballots: (await Promise.all(placeIds.map((placeId) => ballotsAt(ctx, placeId)))).flat(),
    checklists: await checklistsOf(q, deployment.teamId),
    progress,
  };
}

export async function listDuties(ctx, user, { stationId }) {
  const q = ctx.db.read;
  const now = ctx.clock.now();
  const items = [];
  for (const seat of await q
    .selectFrom('teamMembers')
    .select(['id', 'teamId'])
    .where('userId', '=', user.id)
    .execute()) {
    for (const deployment of await deploymentsOf(q, seat.teamId, now))
      if (daysUntil(deployment, now) >= -DAYS_KEPT)
        items.push(await dutyOf(ctx, deployment, seat.id, stationId));
  }
  return { items, nextCursor: null };
}

import { prepared } from '../../db/prepared.js';
import { groupBy, isoTime } from '../../db/rows.js';
import { isWithin, withVisitor } from '../polling/visits.js';

const visitsIn = (q) =>
  q.selectFrom('visits').innerJoin('stationWork', 'stationWork.id', 'workId').select('stationId');

const postedAt = prepared((q, { deploymentId, stationIds }) =>
  q
    .selectFrom('postings')
    .innerJoin('teamMembers', 'teamMembers.id', 'memberId')
    .select(['stationId', 'memberId', 'name as senderName', 'phone', 'path', 'userId as memberUserId'])
    .where('deploymentId', '=', deploymentId)
    .where('stationId', 'in', stationIds),
);

const presentAt = prepared((q, { roundId, stationIds }) =>
  withVisitor(visitsIn(q))
    .select(['seat.phone', 'arrivedAt', 'arrivalReceivedAt', 'metres'])
    .where('roundId', '=', roundId)
    .where('stationId', 'in', stationIds),
);

const unpostedVisits = prepared((q, { deploymentId, memberIds }) => {
  const posting = q
    .selectFrom('postings')
    .select('postings.memberId')
    .where('deploymentId', '=', deploymentId)
    .whereRef('postings.stationId', '=', 'stationWork.stationId')
    .whereRef('postings.memberId', '=', 'visits.memberId');
  return visitsIn(q)
    .select(['memberId', 'roundId'])
    .where('memberId', 'in', memberIds)
    .where((eb) => eb.not(eb.exists(posting)));
});

/** Gives a function from a member's id to a station that they reported from without being posted there. */
async function strayStations(q, { roundId, deployment, directory }, memberIds) {
  if (!memberIds.length) return () => undefined;
  const rows = await unpostedVisits(q, { deploymentId: deployment.id, memberIds });
  return (memberId) =>
    directory.byId.get(rows.find((row) => row.memberId === memberId && row.roundId === roundId)?.stationId);
}

const UNKNOWN = { memberId: null, name: null, phone: null, metres: null, elsewhereName: null };

/** Gives a function from each of these stations' ids to those who are posted there or have reported from it. */
export async function peopleAt(q, scope, stationIds) {
  if (!stationIds.length) return () => [];
  const { membership, deployment, roundId } = scope;
  const posted = await postedAt(q, { deploymentId: deployment.id, stationIds });
  const present = await presentAt(q, { roundId, stationIds });
  const keyOf = ({ stationId, memberId }) => stationId + memberId;
  const [postedKeys, presentKeys] = [posted, present].map((rows) => new Set(rows.map(keyOf)));
  const absent = posted.filter((row) => !presentKeys.has(keyOf(row)));
  const strayStationOf = await strayStations(
    q,
    scope,
    absent.map(({ memberId }) => memberId),
  );

  function viewOf(row) {
    const isOutside = !isWithin(membership, row);
    const isPresent = presentKeys.has(keyOf(row));
    return {
      memberId: row.memberId,
      name: row.senderName,
      phone: row.phone,
      isOutside,
      isPresent,
      isPosted: postedKeys.has(keyOf(row)),
      hasJoined: row.memberUserId !== null,
      arrivedAt: isoTime(row.arrivedAt),
      arrivalReceivedAt: isoTime(row.arrivalReceivedAt),
      metres: row.metres ?? null,
      elsewhereName: (!isPresent && strayStationOf(row.memberId)?.name) || null,
      ...(isOutside && UNKNOWN),
    };
  }
  const byStation = groupBy([...present, ...absent], 'stationId');
  return (stationId) => byStation.get(stationId)?.map(viewOf) ?? [];
}

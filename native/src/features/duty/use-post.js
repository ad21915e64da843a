import { daysUntil } from '@election-platform/contract/election-rules';
import { useDuties } from '@/features/station-picker/use-duties';
import { sendOrQueue, useOutbox } from '@/lib/outbox';
import { useReceipts } from '@/lib/outbox/receipts';
import { useCall } from '@/lib/query';

const STATUS_OF_ITEM = { pending: 'waiting', refused: 'refused' };

/** The stations that a member is posted to or has really reported from. */
export const ownStationIds = ({ postedIds, progress }) => [
  ...new Set([
    ...postedIds,
    ...progress.filter(({ rehearsalId }) => !rehearsalId).map(({ stationId }) => stationId),
  ]),
];

export const DAYS_OF_COUNTING = 3;
export const daysLeft = (duty) => daysUntil(duty.election, Date.now());

/** What the server holds of a visit, in the shape of the writes that made it. */
function storedRecords({ arrivedAt, replies = [], turnout, counts = [] } = {}) {
  const as = (call) => (record) => ({ ...record, call, status: 'received' });
  return [
    ...(arrivedAt ? [{ writtenAt: arrivedAt }] : []).map(as('reportArrival')),
    ...replies.map(as('answerChecklist')),
    ...(turnout ? [turnout] : []).map(as('reportTurnout')),
    ...counts.map(as('sendCount')),
  ];
}

/** What this phone has written since the server's reply: delivered, or still in the queue. */
function useLocalRecords(teamId, since) {
  const delivered = useReceipts((store) => store.receipts).filter(({ deliveredAt }) => deliveredAt >= since);
  const queued = useOutbox((item) => item.receipt && item.state !== 'photos');
  return [...delivered, ...queued]
    .map(({ call, input, reply, state }) => ({
      ...input,
      ...reply,
      call,
      status: STATUS_OF_ITEM[state] ?? 'received',
    }))
    .filter((record) => record.teamId === teamId);
}

/**
 * A member at one station, by default the one that they last reported from or else their first. Gives the `query`, their
 * `duty`, and the `post`, whose `records` are all that they wrote there, oldest first, each with its `call` and `status`.
 */
export function usePost({ teamId, electionId, stationId, rehearsal }) {
  const kept = useDuties();
  const holdsStation = (duty) => duty.teamId === teamId && duty.stations.some(({ id }) => id === stationId);
  const isFar = Boolean(stationId && kept.data && !kept.data.items.some(holdsStation));
  const far = useCall('listDuties', { stationId: stationId ?? null }, { enabled: isFar });
  const query = isFar ? far : kept;
  const local = useLocalRecords(teamId, query.dataUpdatedAt);

  const duties = (query.data?.items ?? [])
    .filter((each) => each.teamId === teamId && (!electionId || each.election.id === electionId))
    .sort((a, b) => Math.abs(daysLeft(a)) - Math.abs(daysLeft(b)));
  const duty = stationId
    ? duties.find(holdsStation)
    : (duties.find((each) => each.stations.length) ?? duties[0]);
  if (!duty) return { query };

  const rehearsalId = String(rehearsal) === 'true' ? duty.rehearsalId : null;
  // Practice figures must never slide into the real day.
  if (String(rehearsal) === 'true' && !rehearsalId) return { query, duty, isOver: true };
  const inRound = (record) => (record.rehearsalId ?? null) === rehearsalId;
  const find = (id) => duty.stations.find((each) => each.id === id);
  const visited = [...duty.progress, ...local].filter((record) => inRound(record) && find(record.stationId));
  const station = find(stationId ?? visited.at(-1)?.stationId ?? duty.postedIds[0]);
  if (!station) return { query, duty };

  const isHere = (record) => inRound(record) && record.stationId === station.id;
  const post = {
    duty,
    station,
    teamId,
    rehearsalId,
    ballots: duty.ballots.filter(({ placeId }) => placeId === station.constituencyId),
    records: [...storedRecords(duty.progress.find(isHere)), ...local.filter(isHere)],
  };
  return { query, duty, post };
}

export const recordsOf = (post, call, fields = {}) =>
  post.records.filter(
    (record) =>
      record.call === call && Object.entries(fields).every(([name, value]) => record[name] === value),
  );

/** The member's latest count of a race for the whole station, and for each booth. */
export function countsOf(post, ballot) {
  const ofRace = recordsOf(post, 'sendCount').filter(({ votes }) =>
    ballot.candidates.some(({ id }) => id in votes),
  );
  return [...new Map(ofRace.map((count) => [count.booth ?? 0, count])).values()];
}

export const hrefAt = ({ teamId, station, rehearsalId }, screen, params) => ({
  pathname: `/polling/${teamId}/${screen}`,
  params: { stationId: station.id, ...(rehearsalId && { rehearsal: 'true' }), ...params },
});

/** Queues a record of a station with the time on the phone. */
export const sendFrom = ({ teamId, station, rehearsalId }, call, input, options) =>
  sendOrQueue(
    call,
    { stationId: station.id, ...input, teamId, rehearsalId, writtenAt: new Date().toISOString() },
    { label: station.name, receipt: !input.memberId, ...options },
  );

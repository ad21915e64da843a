import { electionStatus } from '@election-platform/contract/election-rules';
import { isoTime } from '../../db/rows.js';
import { found } from '../../platform/refusal.js';

const rowOf = async (q, table, id) =>
  found(await q.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst());

export const electionRow = (q, id) => rowOf(q, 'elections', id);
export const constituencyRow = (q, id) => rowOf(q, 'constituencies', id);
export const stationRow = (q, id) => rowOf(q, 'stations', id);

export function viewOfElection(row, now) {
  const { id, setId, title, level, date, timeZone, schedule, sourceName, sourceUrl } = row;
  const status = electionStatus(row, now);
  return {
    id,
    setId,
    title,
    level,
    date,
    timeZone,
    status,
    schedule,
    sourceName,
    sourceUrl,
    updatedAt: isoTime(row.updatedAt),
  };
}

export function viewOfConstituency(row) {
  const {
    id,
    electionId,
    areaId,
    code,
    name,
    registeredVoters,
    ballotsCast,
    spoiltBallots,
    seats,
    schedule,
  } = row;
  return {
    id,
    electionId,
    areaId,
    code,
    name,
    registeredVoters,
    ballotsCast,
    spoiltBallots,
    seats,
    schedule,
  };
}

export function viewOfStation(row) {
  const { id, constituencyId, code, name, address, lat, lng, booths, opens, closes, accessibility } = row;
  return { id, constituencyId, code, name, address, lat, lng, booths, opens, closes, accessibility };
}

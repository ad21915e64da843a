import { daysUntil, electionStatus } from '@election-platform/contract/election-rules';
import { fold } from '@election-platform/contract/text';
import { groupBy, newId } from '../../db/rows.js';
import { createChanges, differ } from './changes.js';

/** A constituency that is not stored yet. On a new area, the two share an id. */
export function draftConstituency(election, area) {
  const id = newId();
  const { code, name, sortName } = area;
  const figures = {
    registeredVoters: null,
    ballotsCast: null,
    spoiltBallots: null,
    statedSeats: null,
    seats: 1,
  };
  return {
    id,
    electionId: election.id,
    areaId: area.id ?? id,
    code,
    name,
    sortName,
    schedule: 'scheduled',
    ...figures,
  };
}

/** An election with its constituencies and its set's areas, and the changes being planned for them. */
export async function loadWorkspace(q, row, now) {
  const election = { ...row, status: electionStatus(row, now) };
  const constituencies = await q
    .selectFrom('constituencies')
    .selectAll()
    .where('electionId', '=', row.id)
    .execute();
  const areas = await q.selectFrom('areas').selectAll().where('setId', '=', row.setId).execute();
  const onArea = new Map(constituencies.map((constituency) => [constituency.areaId, constituency]));
  const areasById = new Map(areas.map((area) => [area.id, area]));
  return {
    election,
    now,
    hasBegun: daysUntil(row, now) <= 0,
    constituencies: new Map(constituencies.map((constituency) => [constituency.id, constituency])),
    areas: areasById,
    changes: createChanges(),
    /** This election's constituency on an area of its set, drafted if it has none yet. */
    constituencyOn(areaId) {
      if (!onArea.has(areaId)) onArea.set(areaId, draftConstituency(election, areasById.get(areaId)));
      return onArea.get(areaId);
    },
  };
}

/** Gives `find(text)`: the constituencies with that code or name, drafting one for an area that lacks it. */
export function constituencyFinder({ constituencies, areas, constituencyOn }, matchBy) {
  const keyed = (rows) =>
    groupBy(
      rows.map((row) => ({ row, key: fold(row[matchBy]) })),
      'key',
    );
  const [own, shared] = [constituencies, areas].map((rows) => keyed([...rows.values()]));
  return (text) => {
    const key = fold(text);
    const found =
      own.get(key)?.map(({ row }) => row) ?? shared.get(key)?.map(({ row }) => constituencyOn(row.id)) ?? [];
    const exact = found.filter((row) => row[matchBy] === text);
    return exact.length ? exact : found;
  };
}

/** Plans to store a constituency, and its area if that is new or was named after it. Says whether it changed. */
export function putConstituency({ election, constituencies, areas, changes }, constituency) {
  const stored = constituencies.get(constituency.id);
  if (!differ('constituencies', stored, constituency)) return false;
  changes.put('constituencies', constituency);

  const { areaId, code, name, sortName } = constituency;
  const area = areas.get(areaId);
  if (!area) changes.put('areas', { id: areaId, setId: election.setId, code, name, sortName });
  else if (stored?.name === area.name && name !== area.name)
    changes.put('areas', { ...area, name, sortName });
  return true;
}

/** The newest boundary that any election of the set has for each of these areas, by area. */
export async function latestBoundaries(q, { election }, areaIds) {
  const wanted = new Set(areaIds);
  if (!wanted.size) return new Map();
  const rows = await q
    .selectFrom('boundaries')
    .innerJoin('constituencies', 'constituencies.id', 'boundaries.constituencyId')
    .innerJoin('elections', 'elections.id', 'constituencies.electionId')
    .selectAll('boundaries')
    .select('areaId')
    .where('setId', '=', election.setId)
    .$if(wanted.size === 1, (query) => query.where('areaId', '=', areaIds[0]))
    .orderBy((eb) => eb('electionId', '=', election.id))
    .orderBy('date')
    .execute();
  return new Map(rows.filter(({ areaId }) => wanted.has(areaId)).map((row) => [row.areaId, row]));
}

/** A constituency newly drawn on a known area starts with that area's boundary. */
export async function inheritBoundaries(q, workspace) {
  const planned = Object.fromEntries(workspace.changes.byTable());
  const drawn = new Set(planned.boundaries.map(({ constituencyId }) => constituencyId));
  const bare = planned.constituencies.filter(
    ({ id, areaId }) => !workspace.constituencies.has(id) && !drawn.has(id) && workspace.areas.has(areaId),
  );
  const boundaries = await latestBoundaries(
    q,
    workspace,
    bare.map(({ areaId }) => areaId),
  );
  for (const { id, areaId } of bare) {
    if (boundaries.has(areaId))
      workspace.changes.put('boundaries', { ...boundaries.get(areaId), constituencyId: id });
  }
}

import { placeNameOf } from '@election-platform/contract/ballot-rules';
import { electionStatus } from '@election-platform/contract/election-rules';
import { fold, plainSpelling } from '@election-platform/contract/text';
import { groupBy, newId } from '../../db/rows.js';
import { createChanges, differ } from './changes.js';

const BLANK_RACE = {
  office: '',
  firstRaceId: null,
  schedule: 'scheduled',
  registeredVoters: null,
  ballotsCast: null,
  spoiltBallots: null,
  otherVotes: null,
  statedSeats: null,
  seats: 1,
  stage: null,
  stationsCounted: 0,
  stationsReported: 0,
  stationSpoilt: null,
};

/** A constituency that is not stored yet. On a new area, the two share an id. */
export function draftConstituency(election, area) {
  const id = newId();
  const { code, name, sortName } = area;
  return { id, electionId: election.id, areaId: area.id ?? id, code, name, sortName, ...BLANK_RACE };
}

/**
 * An election with its constituencies and its set's areas, and the changes being planned for them. `t` words its
 * problems, `areaId` narrows it to one area, and `scope` is an officer's. `moved` gathers the races to announce.
 */
export async function loadWorkspace(q, row, { now, t, areaId, scope }) {
  const election = { ...row, status: electionStatus(row, now) };
  const load = (table, values) =>
    q
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.and(values))
      .execute();
  const constituencies = await load('constituencies', { electionId: row.id, areaId });
  const areas = await load('areas', { setId: row.setId, id: areaId });
  const onArea = new Map(
    constituencies.filter(({ firstRaceId }) => !firstRaceId).map((first) => [first.areaId, first]),
  );
  const areasById = new Map(areas.map((area) => [area.id, area]));
  return {
    election,
    ...{ now, t, areaId, scope },
    moved: { changed: [], declared: [], recounted: [] },
    constituencies: new Map(constituencies.map((constituency) => [constituency.id, constituency])),
    areas: areasById,
    changes: createChanges(),
    /** This election's first race on an area of its set, drafted if it has none yet. */
    constituencyOn(id) {
      if (!onArea.has(id)) onArea.set(id, draftConstituency(election, areasById.get(id)));
      return onArea.get(id);
    },
  };
}

/** Gives `find(text)`: the first race of each area with that code or name, drafted if the area lacks one. */
export function constituencyFinder({ constituencies, areas, constituencyOn }, matchBy) {
  const textOf = (row) => (matchBy === 'name' ? placeNameOf(row) : row.code);
  const keyed = (rows) =>
    groupBy(
      rows.filter((row) => !row.firstRaceId).map((row) => ({ row, key: plainSpelling(textOf(row)) })),
      'key',
    );
  const [own, shared] = [constituencies, areas].map((rows) => keyed([...rows.values()]));
  return (text) => {
    const key = plainSpelling(text);
    const found =
      own.get(key)?.map(({ row }) => row) ?? shared.get(key)?.map(({ row }) => constituencyOn(row.id)) ?? [];
    const exact = found.filter((row) => textOf(row) === text);
    return exact.length ? exact : found;
  };
}

/** Plans to store a constituency, and its area if that is new or was named after it. Says whether it changed. */
export function putConstituency({ election, constituencies, areas, changes }, constituency) {
  const stored = constituencies.get(constituency.id);
  if (!differ('constituencies', stored, constituency)) return false;
  changes.put('constituencies', constituency);

  const { areaId, code } = constituency;
  const name = placeNameOf(constituency);
  const sortName = fold(name);
  const area = areas.get(areaId);
  if (!area) changes.put('areas', { id: areaId, setId: election.setId, code, name, sortName });
  else if (stored && placeNameOf(stored) === area.name && name !== area.name)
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
    ({ id, areaId, firstRaceId }) =>
      !firstRaceId && !workspace.constituencies.has(id) && !drawn.has(id) && workspace.areas.has(areaId),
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

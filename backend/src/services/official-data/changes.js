import { sql } from 'kysely';
import { insertRows } from '../../db/rows.js';
import { invalidate } from '../../platform/cache.js';
import { reindexWords } from '../../platform/search.js';

const RESULT = [
  'id',
  'constituencyId',
  'candidateProfileId',
  'candidateCode',
  'partyId',
  'name',
  'votes',
  'stationVotes',
  'isWinner',
];
const FIGURES = ['registeredVoters', 'ballotsCast', 'spoiltBallots', 'statedSeats', 'seats', 'otherVotes'];
const RACE = ['id', 'electionId', 'areaId', 'firstRaceId', 'code', 'name', 'sortName', 'office', 'schedule'];
const COUNT = ['stage', 'stationsCounted', 'stationsReported', 'stationSpoilt', 'figuresAt', 'declaredAt'];

/** The columns that imports and edits write, with each table after those that it refers to. */
export const COLUMNS = {
  areas: ['id', 'setId', 'code', 'name', 'sortName'],
  constituencies: [...RACE, ...FIGURES, ...COUNT],
  boundaries: ['constituencyId', 'geometry', 'west', 'south', 'east', 'north'],
  parties: ['id', 'name', 'sortName', 'shortName', 'importedName', 'importedShortName'],
  profiles: ['id', 'partyId', 'name', 'sortName', 'createdAt'],
  candidacies: ['id', 'profileId', 'areaId', 'holdsOffice', 'createdAt'],
  results: RESULT,
  corrections: ['id', 'constituencyId', 'reason', 'previous', 'corrected', 'createdAt'],
  countSteps: ['id', 'constituencyId', 'stationsCounted', 'votes', 'createdAt'],
};
const KEYS = { boundaries: ['constituencyId'], candidacies: ['profileId', 'areaId'] };
export const SEARCHED = {
  areas: { scope: 'area', entryOf: ({ id, name, code }) => [id, `${name} ${code}`] },
  profiles: { scope: 'profile', entryOf: ({ id, name }) => [id, name] },
};

/** Makes an insert replace the row that is there already. */
export function replacing(table) {
  const key = KEYS[table] ?? ['id'];
  const changed = COLUMNS[table].filter((column) => ![...key, 'id', 'createdAt'].includes(column));
  const values = Object.fromEntries(changed.map((column) => [column, sql.ref(`excluded.${column}`)]));
  return (insert) => insert.onConflict((conflict) => conflict.columns(key).doUpdateSet(values));
}

/** Gathers the rows that a plan writes, by table. A later row replaces an earlier one with the same key. */
export function createChanges() {
  const tables = Object.fromEntries(Object.keys(COLUMNS).map((table) => [table, new Map()]));
  return {
    put(table, row) {
      const stored = Object.fromEntries(COLUMNS[table].map((column) => [column, row[column] ?? null]));
      tables[table].set(row.id ?? row.constituencyId, stored);
    },
    byTable: () => Object.entries(tables).map(([table, rows]) => [table, [...rows.values()]]),
  };
}

export const differ = (table, before, after) =>
  !before || COLUMNS[table].some((column) => (before[column] ?? null) !== (after[column] ?? null));

/** Writes a small plan at once. An import stages its rows instead. */
export async function writeChanges(tx, changes) {
  for (const [table, rows] of changes.byTable()) {
    await insertRows(tx, table, rows, replacing(table));
    if (table === 'boundaries' && rows.length) invalidate(tx, 'boundaries');
    const { scope, entryOf } = SEARCHED[table] ?? {};
    if (scope) await reindexWords(tx, scope, rows.map(entryOf));
  }
}

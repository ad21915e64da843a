import { sql } from 'kysely';
import { prepared } from '../../db/prepared.js';
import { groupBy } from '../../db/rows.js';

// A subquery for each row keeps both engines on the index, even while a growing table's statistics are stale.
const entriesAt = prepared((q, { ownerId, places }) => {
  const rows = sql.join(places.map((place) => sql`(${sql.join(place)})`));
  const ids = sql`(select (
      select id from voters
      where "areaId" = column1 and "ownerId" = ${ownerId} and block = column2 and "serialNo" = column3
    ) from (values ${rows}) as places)`;
  return q.selectFrom('voters').selectAll().where('id', 'in', ids);
});

const entriesNamed = prepared((q, { ownerId, sortNames }) =>
  q.selectFrom('voters').selectAll().where('ownerId', '=', ownerId).where('sortName', 'in', sortNames),
);

const placeOf = ({ areaId, block, serialNo }) => [areaId, block, serialNo];
const keyOf = (voter) => placeOf(voter).join('\n');

export const SEVERAL_ENTRIES = Symbol('several entries');

/**
 * The stored entry, if any, for each of a file's voters: the one in the same constituency and block with the same
 * serial number. Where the file or the entry names no block, the same number and name make the same person, so a
 * roll that gains or loses its block column does not double. If that fits people in several blocks, it is SEVERAL_ENTRIES.
 */
export async function storedEntries(q, ownerId, voters) {
  const atPlaces = await entriesAt(q, { ownerId, places: voters.map(placeOf) });
  const byKey = new Map(atPlaces.map((entry) => [keyOf(entry), entry]));
  const entries = voters.map((voter) => byKey.get(keyOf(voter)));
  if (entries.every(Boolean)) return entries;

  const sortNames = voters.map(({ sortName }) => sortName);
  const namesakes = groupBy(await entriesNamed(q, { ownerId, sortNames }), 'sortName');
  const used = new Set(entries.map((entry) => entry?.id));
  return voters.map(({ areaId, serialNo, block }, at) => {
    const isSame = (entry) =>
      entry.areaId === areaId && entry.serialNo === serialNo && !(entry.block && block);
    if (entries[at]) return entries[at];
    const [entry, another] =
      namesakes.get(sortNames[at])?.filter((other) => isSame(other) && !used.has(other.id)) ?? [];
    if (another) return SEVERAL_ENTRIES;
    used.add(entry?.id);
    return entry;
  });
}

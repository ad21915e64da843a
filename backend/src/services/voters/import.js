import { fold } from '@election-platform/contract/text';
import { prepared } from '../../db/prepared.js';
import { groupBy, newId } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { readTable } from '../../platform/tables/read-table.js';
import { representatives } from '../profiles/candidacies.js';
import { openList } from './access.js';
import { sortNameOf } from './entries.js';

const MOST_ROWS_LISTED = 1000;

const FIELDS = {
  name: { required: true, max: 200, headers: ['full name', 'voter name'] },
  serialNo: { required: true, max: 50, headers: ['serial', 'serial number'] },
  constituencyCode: { required: true, max: 200, headers: ['constituency'] },
};

/** Finds the areas that a code can mean: the owner's own constituencies first, then every current one. */
async function areaFinder(q, ownerId) {
  const linked = new Set(
    (await representatives(q).where('profiles.userId', '=', ownerId).execute()).map(({ areaId }) => areaId),
  );
  const areas = await q.selectFrom('areas').select(['id', 'code', 'retired']).execute();
  const byCode = groupBy(
    areas.map((area) => ({ ...area, code: fold(area.code) })),
    'code',
  );
  const seen = new Map();
  return (code) => {
    if (!seen.has(code)) {
      const all = byCode.get(fold(code)) ?? [];
      const own = all.filter(({ id }) => linked.has(id));
      seen.set(code, own.length ? own : all.filter(({ retired }) => !retired));
    }
    return seen.get(code);
  };
}

function rowChecker(findAreas) {
  const firstRows = new Map();
  return ({ row, values: { name, serialNo, constituencyCode }, problems }) => {
    const areas = constituencyCode ? findAreas(constituencyCode) : null;
    if (areas?.length === 0) problems.push(`No constituency has the code "${constituencyCode}".`);
    if (areas?.length > 1)
      problems.push(
        `Several constituencies have the code "${constituencyCode}", and it is unclear which is meant.`,
      );
    if (problems.length) return null;

    const areaId = areas[0].id;
    if (!firstRows.has(areaId)) firstRows.set(areaId, new Map());
    const earlier = firstRows.get(areaId).get(serialNo);
    if (earlier) {
      problems.push(`The serial number "${serialNo}" is already on row ${earlier}.`);
      return null;
    }
    firstRows.get(areaId).set(serialNo, row);
    return { areaId, name, serialNo };
  };
}

// Tags and contact status stay as they are.
const addOrRename = prepared((tx, rows) =>
  tx
    .insertInto('voters')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['ownerId', 'areaId', 'serialNo'])
        .doUpdateSet((eb) => ({ name: eb.ref('excluded.name'), sortName: eb.ref('excluded.sortName') }))
        .whereRef('voters.name', '!=', 'excluded.name'),
    ),
);

/** Each chunk is a write of its own, so others get their turn. An interrupted import is finished by sending it again. */
export async function importVoters({ db }, user, input) {
  const { ownerId } = await openList(db.read, user, input.ownerId);
  const checkRow = rowChecker(await areaFinder(db.read, ownerId));
  const outcome = { imported: 0, rejected: 0, rejectedRows: [], warnings: [] };

  for await (const records of readTable(input.file.path, {
    fields: FIELDS,
    encoding: input.encoding,
    account: user.id,
  })) {
    const rows = [];
    for (const record of records) {
      const voter = checkRow(record);
      if (voter) rows.push({ id: newId(), ownerId, ...voter, sortName: sortNameOf(voter) });
      else if (++outcome.rejected <= MOST_ROWS_LISTED)
        outcome.rejectedRows.push({ row: record.row, problems: record.problems });
    }
    if (rows.length) await db.write((tx) => addOrRename(tx, rows));
    outcome.imported += rows.length;
  }
  return outcome.rejected ? refuse('voter_rows_rejected', { extra: outcome }) : outcome;
}

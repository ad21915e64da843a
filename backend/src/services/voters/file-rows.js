import { plainSpelling } from '@election-platform/contract/text';
import { groupBy } from '../../db/rows.js';
import { representatives } from '../profiles/candidacies.js';

// Spreadsheets, and our own export, put an apostrophe before what would be taken for a formula or a number.
const KEPT_AS_TEXT = /^'(?=[-+=@\d])/;
// How a spreadsheet saves a long number, whose last digits are then lost.
const ROUNDED = /^\d([.,]\d+)?e\+?\d+$/i;

/** Finds the areas that a code can mean: the owner's own constituencies first, then every current one. */
async function areaFinder(q, ownerId) {
  const linked = new Set(
    (await representatives(q).where('profiles.userId', '=', ownerId).execute()).map(({ areaId }) => areaId),
  );
  const areas = await q.selectFrom('areas').select(['id', 'code', 'retired']).execute();
  const byCode = groupBy(
    areas.map((area) => ({ ...area, code: plainSpelling(area.code) })),
    'code',
  );
  const seen = new Map();
  return (code) => {
    if (!seen.has(code)) {
      const all = byCode.get(plainSpelling(code)) ?? [];
      const own = all.filter(({ id }) => linked.has(id));
      seen.set(code, own.length ? own : all.filter(({ retired }) => !retired));
    }
    return seen.get(code);
  };
}

/** Gives a function that adds to a file's record its `areaId`, or more `problems`. */
export async function rowChecker(q, ownerId, t) {
  const findAreas = await areaFinder(q, ownerId);
  const firstRows = new Map();
  return (record) => {
    const { row, values, problems } = record;
    for (const field in values) values[field] &&= values[field].replace(KEPT_AS_TEXT, '');
    const { serialNo: serial, constituencyCode: code, phone } = values;
    for (const typed of [serial, phone])
      if (typed && ROUNDED.test(typed)) problems.push(t('voters:problems.rounded', { typed }));
    const areas = code ? findAreas(code) : null;
    if (areas && areas.length !== 1)
      problems.push(t(areas.length ? 'voters:problems.sharedCode' : 'voters:problems.unknownCode', { code }));
    if (problems.length) return;

    record.areaId = areas[0].id;
    const roll = `${record.areaId} ${values.block ?? ''}`;
    if (!firstRows.has(roll)) firstRows.set(roll, new Map());
    const earlier = firstRows.get(roll).get(serial);
    if (earlier) problems.push(t('voters:problems.repeatedSerial', { serial, row: earlier }));
    else firstRows.get(roll).set(serial, row);
  };
}

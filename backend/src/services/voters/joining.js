import { plainSpelling } from '@election-platform/contract/text';
import { VOTER_DETAILS } from '@election-platform/contract/voters';
import { changeRow, chunksOf, findRow } from '../../db/rows.js';
import { searchColumnsOf } from './views.js';

const PLACE = ['ownerId', 'block', 'serialNo'];
const WEIGHTIEST_FIRST = ['do_not_contact', 'contacted', 'unreachable', 'not_contacted'];
const BLANKS = {
  name: '',
  tags: '[]',
  contactStatus: 'not_contacted',
  ...Object.fromEntries(VOTER_DETAILS.map((field) => [field, ''])),
};

/** The entries in one area that say something which the entry with their number in the other does not. */
function clashesBetween(tx, from, to) {
  const adds = (eb, [field, blank]) =>
    eb(`going.${field}`, '<>', blank).and(`going.${field}`, '<>', eb.ref(`staying.${field}`));
  return tx
    .selectFrom(['voters as going', 'voters as staying'])
    .selectAll('going')
    .select('staying.id as stayingId')
    .where('going.areaId', '=', from)
    .where('staying.areaId', '=', to)
    .where((eb) => eb.and(PLACE.map((field) => eb(`going.${field}`, '=', eb.ref(`staying.${field}`)))))
    .where((eb) => eb.or(Object.entries(BLANKS).map((entry) => adds(eb, entry))))
    .execute();
}

const changeEntry = (tx, entry, changes) =>
  changeRow(tx, 'voters', entry.id, { ...changes, ...searchColumnsOf({ ...entry, ...changes }) });

const combine = (tx, going, staying) =>
  changeEntry(tx, staying, {
    ...Object.fromEntries(VOTER_DETAILS.map((field) => [field, staying[field] || going[field]])),
    tags: JSON.stringify([...new Set([staying, going].flatMap(({ tags }) => JSON.parse(tags)))]),
    contactStatus: WEIGHTIEST_FIRST.find((status) =>
      [going.contactStatus, staying.contactStatus].includes(status),
    ),
  });

async function renumber(tx, entry, areaIds, copy = 2) {
  const serialNo = `${entry.serialNo} (${copy})`;
  const holder = await tx
    .selectFrom('voters')
    .select('id')
    .where('areaId', 'in', areaIds)
    .where((eb) => eb.and({ ownerId: entry.ownerId, block: entry.block, serialNo }))
    .executeTakeFirst();
  return holder ? renumber(tx, entry, areaIds, copy + 1) : changeEntry(tx, entry, { serialNo });
}

/**
 * Readies lists that have one serial number in both areas of a `[from, to]` pair, for the areas to be joined. One
 * person's two entries are combined. Of two people, the one who moves gets a number of their own.
 */
export async function reconcileVoters(tx, pairs) {
  for (const some of chunksOf(pairs)) {
    const entries = tx.selectFrom('voters').select('areaId').whereRef('areaId', '=', 'areas.id');
    const areas = await tx
      .selectFrom('areas')
      .select('id')
      .where('id', 'in', some.flat())
      .where((eb) => eb.exists(entries))
      .execute();
    const listed = new Set(areas.map(({ id }) => id));
    for (const pair of some.filter((ids) => ids.every((id) => listed.has(id)))) {
      for (const going of await clashesBetween(tx, ...pair)) {
        const staying = await findRow(tx, 'voters', going.stayingId);
        const isOnePerson = plainSpelling(going.name) === plainSpelling(staying.name);
        await (isOnePerson ? combine(tx, going, staying) : renumber(tx, going, pair));
      }
    }
  }
}

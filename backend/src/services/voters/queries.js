import { sql } from 'kysely';
import { fold } from '@election-platform/contract/text';

const MOST_WORDS = 8;

const contains = (column, text) =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

// The literal conditions in this file let either engine choose the partial indexes.
export const isFilled = (eb, column) => eb(column, '<>', sql.lit(column === 'tags' ? '[]' : ''));
export const wasApproached = (eb) => eb('contactStatus', '<>', sql.lit('not_contacted'));

const isAmong = (column, names) => (eb) => eb.and([isFilled(eb, column), eb(column, 'in', names)]);

function isInPart(eb, { blocks, stations }) {
  const parts = Object.entries({ block: blocks, station: stations }).filter(([, names]) => names.length);
  return eb.or(parts.map((part) => isAmong(...part)(eb)));
}

/** The entries of an opened list that its reader may see and that pass the filters. */
export function votersOf(db, list, { q, contactStatus, tag, block, station } = {}) {
  let query = db.selectFrom('voters').where('ownerId', '=', list.ownerId);
  if (list.access === 'part') query = query.where((eb) => isInPart(eb, list));
  for (const word of q ? fold(q).split(' ', MOST_WORDS) : [])
    query = query.where((eb) => eb.or([contains('sortName', word), contains('details', word)]));
  if (contactStatus) query = query.where('contactStatus', '=', contactStatus);
  if (contactStatus && contactStatus !== 'not_contacted') query = query.where(wasApproached);
  if (tag) query = query.where((eb) => isFilled(eb, 'tags')).where(contains('tags', JSON.stringify(tag)));
  if (block) query = query.where(isAmong('block', [block]));
  return station ? query.where(isAmong('station', [station])) : query;
}

export const BY_NAME = { by: ['sortName', 'id'], direction: 'asc' };

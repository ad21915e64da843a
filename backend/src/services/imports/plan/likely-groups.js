import { kindOfLine } from '@election-platform/contract/ballot-rules';
import { groupBy } from '../../../db/rows.js';
import { headerKey } from '../../../platform/tables/headers.js';

const PARTS = { votes: /votes?/, party: /party/, name: /candidate|name/ };

/** Columns such as "Candidate 1, Party 1, Votes 1" or "win_name, win_party, win_votes", again and again. */
function repeatedGroups(headers) {
  const parts = headers.map((header) => {
    const key = headerKey(header);
    const field = Object.keys(PARTS).find((name) => PARTS[name].test(key));
    return { header, field, place: key.replace(/votes?|party|candidate|name/g, '') };
  });
  return [
    ...groupBy(
      parts.filter(({ field }) => field),
      'place',
    ),
  ]
    .map(([place, own]) => ({
      columns: Object.fromEntries(own.map(({ field, header }) => [field, [header]])),
      set: /^(win|elected)/.test(place) ? { isWinner: 'yes' } : {},
    }))
    .filter(({ columns }) => columns.votes && (columns.name || columns.party));
}

/** Columns headed by a known candidate or party, with those of spoilt ballots and others beside them. */
function namedColumns(headers, { candidates, parties }) {
  const keysOf = (names) => new Set(names.filter(Boolean).map(headerKey));
  const names = {
    name: keysOf(candidates.map(({ name }) => name)),
    party: keysOf(parties.flatMap(Object.values)),
  };
  const fieldOf = (header) => Object.keys(names).find((field) => names[field].has(headerKey(header)));
  if (!headers.some(fieldOf)) return [];
  return headers
    .filter((header) => fieldOf(header) || !['candidate', 'remark'].includes(kindOfLine(header)))
    .map((header) => ({ columns: { votes: [header] }, set: { [fieldOf(header) ?? 'name']: header } }));
}

/** The `wide` option for a file whose rows each seem to hold several candidates, or an empty list. */
export function likelyGroups(headers, known) {
  const repeated = repeatedGroups(headers);
  return repeated.length > 1 ? repeated : namedColumns(headers, known);
}

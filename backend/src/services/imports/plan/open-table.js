import { CANDIDATE_FIELDS, IMPORT_FIELDS } from '@election-platform/contract/imports';
import { refuse } from '../../../platform/refusal.js';
import { headerKey } from '../../../platform/tables/headers.js';
import { openRecords } from '../../../platform/tables/records.js';

const NOBODY = /^(n\/?a|null|[-–—])$/i;

const numbered = (values, index) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [`${name} ${index + 1}`, value]));

/** A column that was chosen for one field is not also read as the field that it is named after. */
function withoutTakenHeaders(fields, columns) {
  const taken = new Set(Object.values(columns).flat().filter(Boolean).map(headerKey));
  const isTaken = ([name, { required, headers = [] }]) =>
    !required && [name, ...headers].some((header) => taken.has(headerKey(header)));
  return {
    ...Object.fromEntries(
      Object.entries(fields)
        .filter(isTaken)
        .map(([name]) => [name, null]),
    ),
    ...columns,
  };
}

const open = (path, fields, options) =>
  openRecords(path, { ...options, fields, columns: withoutTakenHeaders(fields, options.columns) });

/** A record for each candidate of a wide row. An empty place in the row is nobody. */
async function* narrowed(records, shared, wide) {
  const places = wide.map((_, index) => CANDIDATE_FIELDS.map((name) => [name, `${name} ${index + 1}`]));
  for await (const { row, values, problems } of records) {
    const common = Object.fromEntries(shared.map((name) => [name, values[name]]));
    if (problems.length) {
      yield { row, values: common, problems };
      continue;
    }
    for (const [index, place] of places.entries()) {
      const own = { ...common };
      for (const [name, key] of place) own[name] = values[key] ?? null;
      const isNamedByRow = wide[index].columns.name && own.name && !NOBODY.test(own.name);
      const isNamed = wide[index].columns.name ? own.votes > 0 : own.votes !== null;
      if (isNamedByRow || isNamed) yield { row, values: own, problems: [] };
    }
  }
}

/** Refuses a file without this column, although its cells may be blank. */
export function needColumn({ present, headers }, column) {
  if (!present.includes(column))
    refuse('missing_column', { field: 'file', values: { column, headers: headers.join(', ') } });
}

/** Opens an import's file. With `wide`, whose rows each hold several candidates, it reads as if it had a row for each. */
export async function openTable(path, kind, { wide, ...options }) {
  const fields = IMPORT_FIELDS[kind];
  if (!wide.length) return open(path, fields, options);

  const isShared = (name) => !CANDIDATE_FIELDS.includes(name);
  const part = (values, test) => Object.fromEntries(Object.entries(values).filter(([name]) => test(name)));
  const own = Object.fromEntries(
    CANDIDATE_FIELDS.map((name) => [name, { ...IMPORT_FIELDS.results[name], required: false, headers: [] }]),
  );
  const unread = Object.fromEntries(CANDIDATE_FIELDS.map((name) => [name, null]));
  const spread = (shared, each) =>
    Object.assign(part(shared, isShared), ...wide.map((group, index) => numbered(each(group), index)));
  const table = await open(
    path,
    spread(fields, () => own),
    {
      ...options,
      columns: spread(options.columns, ({ columns }) => ({ ...unread, ...columns })),
      set: spread(options.set, ({ set }) => set),
    },
  );
  const present = [...new Set(table.present.map((name) => name.split(' ')[0]))];
  return { ...table, present, records: narrowed(table.records, present.filter(isShared), wide) };
}

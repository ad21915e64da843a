import { CANDIDATE_FIELDS, IMPORT_FIELDS } from '@election-platform/contract/imports';

const FIGURES = ['votes', 'isWinner', 'validVotes', 'otherVotes', 'stationsCounted', 'stage'];

const mapValues = (values, change) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, change(value)]));
const asLists = (columns) => mapValues(columns, (headers) => headers && [headers].flat());

function layoutOf(wide) {
  if (!wide.length) return 'rows';
  if (wide.some(({ columns }) => columns.name || columns.party)) return 'groups';
  return wide.some(({ set }) => set.party) ? 'party' : 'name';
}

/** The choices that the screen starts from: those made for the last such file, or else the server's guesses. */
export function firstChoices(table) {
  const {
    columns,
    wide,
    matchBy,
    set = {},
    winners = 'column',
    stage = 'final',
    ...rows
  } = { ...table, ...table.remembered };
  const filters = ['only', 'except'].flatMap((mode) =>
    Object.entries(rows[mode] ?? {}).flatMap(([header, values]) =>
      [values].flat().map((value) => ({ mode, header, value: String(value) })),
    ),
  );
  return {
    columns: { ...asLists({ ...table.columns, ...columns }), ...mapValues(set, () => null) },
    wide: wide.map((group) => ({ ...group, columns: asLists(group.columns) })),
    set: mapValues(set, String),
    ...{ layout: layoutOf(wide), matchBy, winners, stage, filters },
  };
}

/** The fields that are mapped once for the whole file. */
export const fieldsToMap = (kind, { layout, stage }) =>
  Object.keys(IMPORT_FIELDS[kind]).filter(
    (name) =>
      (layout === 'rows' || !CANDIDATE_FIELDS.includes(name)) &&
      (stage !== 'candidates' || !FIGURES.includes(name)),
  );

export function unreadHeaders({ headers }, kind, choices) {
  const read = [
    ...fieldsToMap(kind, choices).map((name) => choices.columns[name]),
    ...choices.wide.flatMap(({ columns }) => Object.values(columns)),
    ...choices.filters.map(({ header }) => header),
  ].flat();
  return [...new Set(headers)].filter((header) => header && !read.includes(header));
}

/** The choices as the API takes them. */
export function optionsOf({ columns, wide, set, matchBy, winners, stage, filters }) {
  const rows = { only: {}, except: {} };
  for (const { mode, header, value } of filters) rows[mode][header] = [...(rows[mode][header] ?? []), value];
  const given = Object.entries(set).filter(([, value]) => value.trim());
  const counted = stage === 'candidates' ? { candidatesOnly: true } : { stage };
  return { columns, wide, set: Object.fromEntries(given), matchBy, winners, ...counted, ...rows };
}

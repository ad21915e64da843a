import * as z from 'zod';
import { flag, id, optional, replayId, text, time } from './fields.js';
import { LIMITS } from './limits.js';

const count = { kind: 'integer', min: 0, max: 2_000_000_000 };

/** The fields of each kind of file, as the table reader takes them. `headers` are read with no column chosen. */
export const IMPORT_FIELDS = {
  constituencies: {
    code: { headers: ['constituency code'] },
    name: { headers: ['constituency name'] },
    registeredVoters: count,
    ballotsCast: count,
    spoiltBallots: count,
    seats: { kind: 'integer', min: 1, max: 1000 },
  },
  results: {
    constituency: { required: true, headers: ['constituency code'] },
    candidateCode: {},
    name: { required: true, headers: ['candidate name', 'candidate'] },
    party: { headers: ['party name'] },
    partyShort: { max: 40 },
    votes: count,
    isWinner: { kind: 'yesNo' },
  },
  stations: {
    code: { headers: ['station code'] },
    name: { required: true, headers: ['station name'] },
    address: { max: 500 },
    constituency: { headers: ['constituency code'] },
    lat: { kind: 'decimal', headers: ['latitude'] },
    lng: { kind: 'decimal', headers: ['longitude', 'lon', 'long'] },
    booths: { kind: 'integer', min: 0, max: 10_000 },
    opens: { kind: 'time' },
    closes: { kind: 'time' },
    accessibility: { max: 500 },
  },
};

export const IMPORT_KINDS = Object.keys(IMPORT_FIELDS);

const header = text(1, 200);
const cell = z.union([text(0, 500), z.number(), z.boolean()]);
const filter = z.record(header, z.union([cell, z.array(cell)])).default({});
const Columns = z.record(z.string(), z.union([header, z.array(header).min(1).max(8)]).nullable());
const matchBy = z.enum(['code', 'name']);

const Options = z.strictObject({
  columns: Columns.default({}),
  matchBy: matchBy.default('code'),
  winners: z.enum(['column', 'most-votes']).default('column'),
  only: filter,
  except: filter,
  set: z.record(z.string(), cell).default({}),
  dryRun: flag.default(false),
  skipRejected: flag.default(false),
  reason: optional(text(1, 500)),
});

// Multipart fields are text, so the options arrive as JSON inside one.
function fromJson(value, context) {
  try {
    return typeof value === 'string' ? JSON.parse(value || '{}') : (value ?? {});
  } catch {
    context.addIssue({ code: 'custom', message: 'options_not_json' });
    return z.NEVER;
  }
}

function checkFieldNames({ kind, options }, context) {
  const params = { choices: Object.keys(IMPORT_FIELDS[kind]).join(', ') };
  for (const option of ['columns', 'set']) {
    for (const name of Object.keys(options[option])) {
      if (Object.hasOwn(IMPORT_FIELDS[kind], name)) continue;
      context.addIssue({ code: 'custom', message: 'not_a_choice', path: ['options', option, name], params });
    }
  }
}

const target = { electionId: id, kind: z.enum(IMPORT_KINDS) };
const Changes = z.object({ added: z.int(), updated: z.int(), unchanged: z.int(), corrected: z.int() });

export const calls = {
  importFile: {
    route: 'POST /admin/imports',
    summary: 'Import constituencies, results or stations from a CSV, XLSX or GeoJSON file, all or nothing',
    access: ['admin'],
    upload: LIMITS.importBytes,
    input: z
      .object({ id: replayId, ...target, options: z.preprocess(fromJson, Options).prefault({}) })
      .superRefine(checkFieldNames),
    output: z.object({
      imported: z.int(),
      rejectedRows: z.array(z.object({ row: z.int(), problems: z.array(z.string()) })),
      rejectedCount: z.int(),
      warnings: z.array(z.string()),
      changes: Changes,
      examples: z.array(z.string()),
    }),
  },
  inspectImport: {
    route: 'POST /admin/imports/inspect',
    summary: "Give a file's headers, its first rows and the columns that seem to hold each field",
    access: ['admin'],
    upload: LIMITS.importBytes,
    input: z.object(target),
    output: z.object({
      format: z.enum(['csv', 'xlsx', 'geojson']),
      total: z.int(),
      headers: z.array(z.string()),
      rows: z.array(z.array(z.string())),
      columns: Columns,
      matchBy,
    }),
  },
  getImportProgress: {
    route: 'GET /admin/imports/:importId',
    summary: 'Say how far the import sent with this id has come, from 0 to 1',
    access: ['admin'],
    output: z.object({ progress: z.number() }),
  },
};

export const PastImport = z.object({
  id,
  kind: target.kind,
  fileName: z.string(),
  changes: Changes,
  at: time,
});

export const errors = {
  import_running: [409, 'A file is being imported. Try again when it has finished.'],
  import_rejected: [422, 'Nothing was imported, because {{count}} of the rows need another look.'],
  nothing_to_import: [422, 'No row is left to import. Check which rows you chose to take or leave.'],
  options_not_json: [422, 'The options are not valid JSON.'],
  no_boundaries: [
    422,
    'Choose the column that names each station’s constituency, or import boundaries first.',
  ],
  too_many_rows: [413, 'That file has too many rows. The limit is {{limit}}.'],
  workbook_too_large: [413, 'That workbook is over the limit of {{limit}}. Save it as CSV.'],
  file_too_heavy: [
    413,
    'That file needs more than the limit of 1 GB or 2 minutes to read. Split it, or save it as CSV.',
  ],
  unreadable_file: [422, 'That file could not be read. Save it as CSV (UTF-8) or XLSX, with no password.'],
  not_unicode: [
    422,
    'This file is not UTF-8, so it was read as {{encoding}}, which gives “{{example}}”. If that is misspelt, save the file as “CSV UTF-8” and import it again.',
  ],
  not_geojson: [422, 'That file is not a complete GeoJSON FeatureCollection.'],
  empty_file: [422, 'That file has no rows below its header.'],
  missing_column: [422, 'The file has no column “{{column}}”. Its columns are: {{headers}}.'],
  repeated_column: [422, 'The file has two columns named “{{column}}”. Rename or remove one.'],
  too_many_cells: [
    422,
    'This row has more cells than the header. Put quotes around text that holds a separator.',
  ],
  unclosed_quote: [422, 'A quote opens here and never closes, so the rest of the file could not be read.'],
  not_yes_or_no: [422, 'Enter yes or no.'],
  not_a_clock_time: [422, 'Enter a time of day, such as 07:00 or 7 pm.'],
};

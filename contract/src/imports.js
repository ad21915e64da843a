import * as z from 'zod';
import { STAGES } from './election-records.js';
import { flag, id, optional, replayId, text, time } from './fields.js';
import { LIMITS } from './limits.js';
import { Columns, encoding, fromJson } from './tables.js';

const count = { kind: 'integer', min: 0, max: 2_000_000_000 };
const office = { max: 100 };

/** The fields of each kind of file, as the table reader takes them. `headers` are read with no column chosen. */
export const IMPORT_FIELDS = {
  constituencies: {
    code: { headers: ['constituency code'] },
    name: { headers: ['constituency name'] },
    registeredVoters: count,
    ballotsCast: count,
    spoiltBallots: count,
    seats: { kind: 'integer', min: 1, max: 1000 },
    office,
  },
  results: {
    constituency: { required: true, headers: ['constituency code'] },
    candidateCode: {},
    name: { required: true, headers: ['candidate name', 'candidate'] },
    party: { headers: ['party name'] },
    partyShort: { max: 40 },
    votes: count,
    isWinner: { kind: 'yesNo' },
    office,
    validVotes: count,
    otherVotes: count,
    stationsCounted: count,
    stage: {},
  },
  stationResults: {
    constituency: { required: true, headers: ['constituency code'] },
    station: { required: true, headers: ['station code', 'polling station'] },
    candidateCode: {},
    name: { headers: ['candidate name', 'candidate'] },
    party: { headers: ['party name'] },
    votes: count,
    office,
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
  districts: {
    code: { required: true, headers: ['district code', 'polling district'] },
    name: { max: 500, headers: ['district name', 'locality'] },
    constituency: { headers: ['constituency code'] },
    station: { headers: ['station code', 'polling station'] },
    registeredVoters: count,
  },
};

export const IMPORT_KINDS = Object.keys(IMPORT_FIELDS);
export const RESULT_KINDS = ['results', 'stationResults'];
/** The fields that each candidate of a wide row has for itself. */
export const CANDIDATE_FIELDS = ['candidateCode', 'name', 'party', 'partyShort', 'votes', 'isWinner'];

const header = text(1, 200);
const cell = z.union([text(0, 500), z.number(), z.boolean()]);
const filter = z.record(header, z.union([cell, z.array(cell)])).default({});
const ofCandidate = (value) => z.partialRecord(z.enum(CANDIDATE_FIELDS), value).default({});
const Wide = z
  .array(z.strictObject({ columns: ofCandidate(Columns.valueType), set: ofCandidate(cell) }))
  .max(500);
const matchBy = z.enum(['code', 'name']);

const Options = z.strictObject({
  columns: Columns.default({}),
  matchBy: matchBy.default('code'),
  winners: z.enum(['column', 'most-votes']).default('column'),
  stage: z.enum(STAGES).default('final'),
  candidatesOnly: flag.default(false),
  wide: Wide.default([]),
  encoding,
  only: filter,
  except: filter,
  set: z.record(z.string(), cell).default({}),
  dryRun: flag.default(false),
  skipRejected: flag.default(false),
  reason: optional(text(1, 500)),
});

function checkFieldNames({ kind, options }, context) {
  const params = { choices: Object.keys(IMPORT_FIELDS[kind]).join(', ') };
  if (options.wide.length && !RESULT_KINDS.includes(kind))
    context.addIssue({ code: 'custom', message: 'wrong_value', path: ['options', 'wide'] });
  for (const option of ['columns', 'set']) {
    for (const name of Object.keys(options[option])) {
      if (Object.hasOwn(IMPORT_FIELDS[kind], name)) continue;
      context.addIssue({ code: 'custom', message: 'not_a_choice', path: ['options', option, name], params });
    }
  }
}

const access = ['admin', 'officer'];
const target = { electionId: id, kind: z.enum(IMPORT_KINDS) };
const Changes = z.object({ added: z.int(), updated: z.int(), unchanged: z.int(), corrected: z.int() });

export const calls = {
  importFile: {
    route: 'POST /admin/imports',
    summary: 'Import official data from a CSV, XLSX or boundary file, all or nothing',
    access,
    upload: LIMITS.importBytes,
    input: z
      .object({ id: replayId, ...target, options: z.preprocess(fromJson, Options).prefault({}) })
      .superRefine(checkFieldNames),
    output: z.object({
      imported: z.int(),
      rejectedRows: z.array(z.object({ row: z.int(), problems: z.array(z.string()) })),
      rejectedCount: z.int(),
      warnings: z.array(z.string()),
      unreadColumns: z.array(z.string()),
      changes: Changes,
      examples: z.array(z.string()),
    }),
  },
  inspectImport: {
    route: 'POST /admin/imports/inspect',
    summary: "Give a file's headers, its first rows and the columns that seem to hold each field",
    access,
    upload: LIMITS.importBytes,
    input: z.object({ ...target, encoding }),
    output: z.object({
      format: z.enum(['csv', 'xlsx', 'geojson']),
      total: z.int(),
      headers: z.array(z.string()),
      rows: z.array(z.array(z.string())),
      columns: Columns,
      wide: Wide,
      matchBy,
      byStation: z.boolean().describe('Whether a file of results seems to have rows for each station'),
      remembered: z
        .looseObject({})
        .nullable()
        .describe('The options last used for a file with these headers'),
    }),
  },
  getImportProgress: {
    route: 'GET /admin/imports/:importId',
    summary: 'Say how far the import sent with this id has come, from 0 to 1',
    access,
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
  import_running: 409,
  import_rejected: 422,
  nothing_to_import: 422,
  options_not_json: 422,
  looks_like_station_results: 422,
  no_boundaries: 422,
};

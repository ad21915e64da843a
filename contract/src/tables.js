import * as z from 'zod';
import { optional, text } from './fields.js';

/** The code pages that a person is offered, each with its script. `encoding` takes others too. */
export const CODE_PAGES = {
  'windows-1252': 'western',
  'windows-1250': 'central',
  'windows-1251': 'cyrillic',
  'windows-1256': 'arabic',
  'windows-1254': 'turkish',
  'windows-1253': 'greek',
  'windows-1255': 'hebrew',
  'windows-1257': 'baltic',
  'windows-1258': 'vietnamese',
  'windows-874': 'thai',
  gb18030: 'chinese',
  big5: 'chinese',
  shift_jis: 'japanese',
  'euc-kr': 'korean',
  macintosh: 'western',
  cp850: 'western',
  'iso-8859-2': 'central',
};

export const encoding = optional(text(1, 40));

const header = text(1, 200);
export const Columns = z.record(z.string(), z.union([header, z.array(header).min(1).max(8)]).nullable());

/** Multipart fields are text, so an object arrives as JSON inside one. */
export function fromJson(value, context) {
  try {
    return typeof value === 'string' ? JSON.parse(value || '{}') : (value ?? {});
  } catch {
    context.addIssue({ code: 'custom', message: 'options_not_json' });
    return z.NEVER;
  }
}

/** What a call that reads a member's spreadsheet takes, and what it says of the file. */
export const sheetInput = { encoding, columns: z.preprocess(fromJson, Columns).prefault({}) };
export const sheetOutput = {
  headers: z.array(z.string()),
  columns: z.record(z.string(), z.array(z.string())),
  unreadColumns: z.array(z.string()),
  warnings: z.array(z.string()),
};

export const calls = {};

export const errors = {
  too_many_rows: 413,
  too_many_columns: 413,
  row_too_long: 413,
  workbook_too_large: 413,
  archive_too_large: 413,
  file_too_heavy: 413,
  unreadable_file: 422,
  other_spreadsheet: 422,
  unknown_archive: 422,
  not_unicode: 422,
  unknown_encoding: 422,
  not_geojson: 422,
  shapefile_not_zipped: 422,
  shapefile_part_missing: 422,
  empty_file: 422,
  missing_column: 422,
  repeated_column: 422,
  too_many_cells: 422,
  unclosed_quote: 422,
  not_yes_or_no: 422,
  not_a_clock_time: 422,
};

import { errorText, translator } from '../words.js';
import { cellText, readCell } from './cells.js';
import { columnOf, headerKey } from './headers.js';
import { openSource } from './open-source.js';
import { refuseFile } from './refuse-file.js';

const CHUNK_ROWS = 500;
const LONGEST_QUOTE = 40;
const MOST_NAMED = 60;

const listed = (names) => names.slice(0, MOST_NAMED).join(', ') + (names.length > MOST_NAMED ? ', …' : '');
const refuseMissing = (column, headers, extra) =>
  refuseFile('missing_column', { column, headers: listed(headers.filter(Boolean)) }, extra);
const namesOf = ([name, field]) => [name, ...(field.headers ?? [])];

function namedColumn(headers, header) {
  const column = columnOf(headers, header);
  if (column >= 0) return column;
  return refuseMissing(header, headers);
}

function columnsOfField(headers, [name, field], { columns = {}, set = {} }) {
  if (name in set) return [];
  if (name in columns) return [columns[name] ?? []].flat().map((header) => namedColumn(headers, header));
  const header = namesOf([name, field]).find((candidate) => columnOf(headers, candidate) >= 0);
  if (!header) return [];
  if (headers.filter((other) => headerKey(other) === headerKey(header)).length > 1)
    refuseFile('repeated_column', { column: header });
  return [columnOf(headers, header)];
}

function readersFor(headers, fields, options) {
  return Object.entries(fields).flatMap(([name, field]) => {
    const at = columnsOfField(headers, [name, field], options);
    const label = at.map((column) => headers[column]).join(' + ') || name;
    const joined = (cells) => at.map((column) => cellText(cells[column])).join(' ');
    if (at.length)
      return { name, field, label, at, cellOf: at.length > 1 ? joined : (cells) => cells[at[0]] };
    if (name in (options.set ?? {})) return { name, field, label, at, cellOf: () => options.set[name] };
    return [];
  });
}

function rowFilter(headers, { only = {}, except = {} }) {
  const tests = (wanted) =>
    Object.entries(wanted).map(([header, value]) => {
      const column = namedColumn(headers, header);
      const values = [value].flat().map(cellText);
      return (cells) => values.includes(cellText(cells[column]));
    });
  const [taken, left] = [tests(only), tests(except)];
  // Files joined end to end repeat their header.
  const isHeader = (cells) =>
    headers.length > 1 && headers.every((header, at) => header === cellText(cells[at]));
  return (cells) =>
    taken.every((test) => test(cells)) && !left.some((test) => test(cells)) && !isHeader(cells);
}

function recordOf({ row, cells, geometry, problem }, { readers, width, language }) {
  const record = { row, values: {}, problems: [] };
  if (geometry) record.geometry = geometry;
  if (cells.length > width && cells.slice(width).some(cellText))
    record.problems.push(errorText('too_many_cells', {}, language));
  for (const { name, field, label, cellOf } of readers) {
    const cell = cellOf(cells);
    const read = readCell(cell, field);
    record.values[name] = read.value ?? null;
    if (!read.problem) continue;
    const typed = cellText(cell).slice(0, LONGEST_QUOTE).toWellFormed();
    const gaps = { column: label, typed, problem: errorText(read.problem, read, language) };
    record.problems.push(translator(language)(typed ? 'tables:badCell' : 'tables:blankCell', gaps));
  }
  // The cells of a broken row serve only to recognise it by.
  if (problem) record.problems = [errorText(problem, {}, language)];
  return record;
}

function unreadOf(headers, readers, { only, except, alsoRead = [] }) {
  const named = [...Object.keys({ ...only, ...except }), ...alsoRead];
  const read = new Set([...readers.flatMap(({ at }) => at), ...named.map((name) => columnOf(headers, name))]);
  return headers.filter((header, at) => header && !read.has(at));
}

function wordNote({ key, names, ...values }, language) {
  return translator(language)(`tables:${key}`, { ...values, count: names.length, names: listed(names) });
}

/**
 * Opens a file in this process. `readTable` describes the options; `alsoRead` adds headers that the caller reads
 * by other means. `present` lists the fields that the file has, and `columns` the headers of each field.
 */
export async function openRecords(path, { fields, language, ...options }) {
  const chosen = Object.values(options.columns ?? {}).flat();
  const expected = [...Object.entries(fields).flatMap(namesOf), ...chosen.filter(Boolean)];
  const { format, headers, total, rows, notes } = await openSource(path, expected, options);
  const readers = readersFor(headers, fields, options);
  const isWanted = rowFilter(headers, options);
  const reading = { readers, language, width: format === 'csv' ? headers.length : Infinity };
  const present = readers.map(({ name }) => name);
  const columns = Object.fromEntries(readers.map(({ name, at }) => [name, at.map((n) => headers[n])]));
  const missing = Object.keys(fields).find((name) => fields[name].required && !present.includes(name));
  if (missing) refuseMissing(missing, headers, options.tablesOnly && { headers, columns });

  const unreadColumns = unreadOf(headers, readers, options);
  if (unreadColumns.length) notes.push({ key: 'unreadColumns', names: unreadColumns });
  const warnings = notes.map((note) => wordNote(note, language));

  async function* records() {
    for await (const row of rows) {
      const isFilled = row.geometry || row.cells.some(cellText);
      if (row.problem || (isFilled && isWanted(row.cells))) yield recordOf(row, reading);
    }
  }
  return { format, headers, total, warnings, present, columns, unreadColumns, records: records() };
}

export async function* recordChunks({ path, ...options }) {
  const { records, headers, columns, unreadColumns, warnings } = await openRecords(path, options);
  yield { headers, columns, unreadColumns, warnings };
  let chunk = [];
  for await (const record of records) {
    if (chunk.push(record) < CHUNK_ROWS) continue;
    yield chunk;
    chunk = [];
  }
  if (chunk.length) yield chunk;
}

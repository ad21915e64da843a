import { refuse } from '../refusal.js';
import { cellText, readCell } from './cells.js';
import { columnOf, headerKey } from './headers.js';
import { openSource } from './open-source.js';
import { errorText } from '../words.js';

const CHUNK_ROWS = 500;
const LONGEST_QUOTE = 40;

const refuseColumn = (code, values) => refuse(code, { field: 'file', values });
const namesOf = ([name, field]) => [name, ...(field.headers ?? [])];

function namedColumn(headers, header) {
  const column = columnOf(headers, header);
  if (column >= 0) return column;
  return refuseColumn('missing_column', { column: header, headers: headers.slice(0, 40).join(', ') });
}

function columnsOfField(headers, [name, field], { columns = {}, set = {} }) {
  if (name in set) return [];
  if (name in columns) return [columns[name] ?? []].flat().map((header) => namedColumn(headers, header));
  const header = namesOf([name, field]).find((candidate) => columnOf(headers, candidate) >= 0);
  if (!header) return [];
  if (headers.filter((other) => headerKey(other) === headerKey(header)).length > 1)
    refuseColumn('repeated_column', { column: header });
  return [columnOf(headers, header)];
}

function readersFor(headers, fields, options) {
  return Object.entries(fields).flatMap(([name, field]) => {
    const at = columnsOfField(headers, [name, field], options);
    const label = at.map((column) => headers[column]).join(' + ') || name;
    const joined = (cells) => at.map((column) => cellText(cells[column])).join(' ');
    if (at.length) return { name, field, label, cellOf: at.length > 1 ? joined : (cells) => cells[at[0]] };
    if (name in (options.set ?? {})) return { name, field, label, cellOf: () => options.set[name] };
    return field.required
      ? refuseColumn('missing_column', { column: name, headers: headers.join(', ') })
      : [];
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

function recordOf({ row, cells, geometry, problem }, readers, width) {
  const record = {
    row,
    values: {},
    problems: problem ? [errorText(problem)] : [],
    ...(geometry && { geometry }),
  };
  if (problem) return record;
  if (cells.slice(width).some(cellText)) record.problems.push(errorText('too_many_cells'));
  for (const { name, field, label, cellOf } of readers) {
    const cell = cellOf(cells);
    const { value = null, problem: code, ...gaps } = readCell(cell, field);
    record.values[name] = value;
    if (!code) continue;
    const typed = cellText(cell).slice(0, LONGEST_QUOTE);
    record.problems.push(`${label}${typed && ` “${typed}”`}: ${errorText(code, gaps)}`);
  }
  return record;
}

/** Opens a table in this thread, as `{ format, headers, total, warnings, present, records }`. `readTable` describes the options. */
export async function openRecords(path, { fields, tablesOnly, ...options }) {
  const chosen = Object.values(options.columns ?? {}).flat();
  const expected = [...Object.entries(fields).flatMap(namesOf), ...chosen.filter(Boolean)];
  const { format, headers, total, rows, warnings } = await openSource(path, expected, tablesOnly);
  const readers = readersFor(headers, fields, options);
  const isWanted = rowFilter(headers, options);
  const width = format === 'csv' ? headers.length : Infinity;

  async function* records() {
    for await (const row of rows) {
      const isFilled = row.geometry || row.cells.some(cellText);
      if (row.problem || (isFilled && isWanted(row.cells))) yield recordOf(row, readers, width);
    }
  }
  return { format, headers, total, warnings, present: readers.map(({ name }) => name), records: records() };
}

export async function* recordChunks({ path, ...options }) {
  const { records, warnings } = await openRecords(path, options);
  let chunk = [];
  for await (const record of records) {
    if (warnings.length) record.warnings = warnings.splice(0);
    if (chunk.push(record) < CHUNK_ROWS) continue;
    yield chunk;
    chunk = [];
  }
  if (chunk.length) yield chunk;
}

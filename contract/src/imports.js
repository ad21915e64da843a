export const calls = {};

export const errors = {
  too_many_rows: [413, 'That file has too many rows. The limit is {{limit}}.'],
  workbook_too_large: [413, 'That workbook unpacks to more than the limit of {{limit}} MB. Save it as CSV.'],
  file_too_heavy: [
    413,
    'That file needs more than the limit of 1 GB of memory. Split it, or save it as CSV.',
  ],
  unreadable_file: [422, 'That file could not be read. Save it as CSV (UTF-8) or XLSX, with no password.'],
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

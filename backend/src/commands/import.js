import path from 'node:path';
import { Option } from 'commander';
import { calls } from '@election-platform/contract/calls';
import { STAGES } from '@election-platform/contract/election-records';
import { IMPORT_KINDS } from '@election-platform/contract/imports';
import { parseInput, UsageError } from '../platform/refusal.js';
import { importFile } from '../services/imports/import-file.js';
import { withContext } from './with-context.js';

/** Gathers a repeated `--option key=value`. A key given twice gets a list. */
function pairs(text, earlier = {}) {
  const [, key, value] = /^([^=]+)=(.*)$/s.exec(text) ?? [];
  if (!key) throw new UsageError(`Write "${text}" as name=value.`);
  return { ...earlier, [key]: key in earlier ? [earlier[key], value].flat() : value };
}

function parseOptions(json) {
  try {
    return JSON.parse(json);
  } catch {
    throw new UsageError('--options is not valid JSON.');
  }
}

function printProblems({ rejectedRows = [], rejectedCount, warnings = [], encodings = [] }) {
  for (const { encoding, sample } of encodings) console.error(`--encoding ${encoding} reads “${sample}”`);
  for (const { row, problems } of rejectedRows) console.error(`Row ${row}: ${problems.join(' ')}`);
  if (rejectedCount > rejectedRows.length)
    console.error(`…and ${rejectedCount - rejectedRows.length} more rows.`);
  for (const warning of warnings) console.error(`Warning: ${warning}`);
}

async function run(file, { election, kind, options, column, ...flags }) {
  const values = {
    electionId: election,
    kind,
    options: { ...options, ...flags, ...(column && { columns: column }) },
  };
  const input = {
    ...parseInput(calls.importFile.input, values),
    file: { path: file, name: path.basename(file) },
  };
  const report = await withContext((ctx) => importFile(ctx, null, input)).catch((error) => {
    if (error.extra) printProblems(error.extra);
    throw error;
  });
  printProblems(report);
  const { added, updated, unchanged, corrected } = report.changes;
  for (const example of report.examples) console.log(example);
  console.log(
    `${input.options.dryRun ? 'Would import' : 'Imported'} ${report.imported}: ` +
      `${added} new, ${updated} changed, ${unchanged} the same. Corrections: ${corrected}.`,
  );
}

export function addCommand(program) {
  program
    .command('import')
    .description('import official data from a CSV, XLSX or boundary file')
    .argument('<file>')
    .requiredOption('--election <id>', 'from "election list"')
    .addOption(new Option('--kind <kind>').choices(IMPORT_KINDS).makeOptionMandatory())
    .option('--column <field=header>', 'the column that holds a field; give a field twice to join two', pairs)
    .addOption(new Option('--match-by <way>', 'how a row finds its constituency').choices(['code', 'name']))
    .addOption(new Option('--winners <way>').choices(['column', 'most-votes']))
    .addOption(new Option('--stage <stage>', 'of results').choices(STAGES))
    .option('--candidates-only', 'take the names from a file of results, without its votes')
    .option('--encoding <page>', 'the code page of a file that is not Unicode, such as windows-1250')
    .option('--only <header=value>', 'take just these rows', pairs)
    .option('--except <header=value>', 'leave these rows out', pairs)
    .option('--set <field=value>', 'a value for every row', pairs)
    .option('--dry-run', 'report without writing')
    .option('--skip-rejected', 'take the good rows')
    .option('--reason <text>', 'why published figures change')
    .option('--options <json>', 'the same options as the API takes', parseOptions)
    .action(run);
}
